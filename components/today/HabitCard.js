import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDayControls } from '../../hooks/useDayControls';
import { useHabit } from '../../hooks/useHabit';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectCardLayout } from '../../store/selectors';
import CardDays from './CardDays';
import CardHeader from './CardHeader';
import CardSurface from './CardSurface';
import DragHandle from './DragHandle';

/** Subscribes to one habit, so a tap redraws this card only. */
const HabitCard = ({ habitId, isSelected, onOpen, onReorder }) => {
  const habitState = useHabit(habitId);
  const cardLayout = useStoreValue(state => selectCardLayout(state, habitId));
  const controls = useDayControls(habitId);
  const { habit } = habitState;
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
        habitState={habitState}
        cardLayout={cardLayout}
        handle={
          <DragHandle habitId={habitId} name={habit.name} onTap={onReorder} />
        }
        onOpen={onOpen}
      />
      <GestureDetector gesture={controls.gesture} touchAction="pan-y">
        <View collapsable={false}>
          <CardDays
            habitState={habitState}
            cardLayout={cardLayout}
            controls={controls}
          />
        </View>
      </GestureDetector>
    </CardSurface>
  );
};

const styles = StyleSheet.create({ card: { marginBottom: 8 } });

export default memo(HabitCard);
