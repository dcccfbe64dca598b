import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDayControls } from '../../hooks/useDayControls';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectCardLayout, selectHabit } from '../../store/selectors';
import CardDays from './CardDays';
import CardHeader from './CardHeader';
import CardSurface from './CardSurface';
import DragHandle from './DragHandle';

/** The dots and the numbers subscribe to the habit's days themselves, so a tap redraws only them. */
const HabitCard = ({ habitId, isSelected, onOpen, onReorder }) => {
  const habit = useStoreValue(state => selectHabit(state, habitId));
  const cardLayout = useStoreValue(state => selectCardLayout(state, habitId));
  const controls = useDayControls(habitId);
  if (!habit) {
    return null;
  }
  return (
    <CardSurface
      testID="habit-card"
      habit={habit}
      isSelected={isSelected}
      style={styles.card}
    >
      <CardHeader
        habit={habit}
        cardLayout={cardLayout}
        handle={
          <DragHandle habitId={habitId} name={habit.name} onTap={onReorder} />
        }
        onOpen={onOpen}
      />
      <GestureDetector gesture={controls.gesture} touchAction="pan-y">
        <View collapsable={false}>
          <CardDays habit={habit} cardLayout={cardLayout} controls={controls} />
        </View>
      </GestureDetector>
    </CardSurface>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: 8 } });

export default memo(HabitCard);
