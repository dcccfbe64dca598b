import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import EmojiTile from '../habit/EmojiTile';
import GoalProgress from './GoalProgress';
import StreakCount from './StreakCount';

/** Without `onOpen` the title is not pressable. */
const CardHeader = ({ habit, cardLayout, handle, onOpen }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const hideNumbers = useStoreValue(state => state.settings.hideNumbers);
  const showsDaysFree =
    habit.kind === 'break' && cardLayout !== 'streak' && !hideNumbers;
  const title = (
    <>
      <EmojiTile habit={habit} />
      <View style={styles.text}>
        <AppText testID={onOpen && 'habit-name'} variant="label">
          {habit.name}
        </AppText>
        {!hideNumbers && <GoalProgress habit={habit} />}
      </View>
    </>
  );
  return (
    <>
      <View style={styles.header}>
        {onOpen ? (
          <Touchable
            accessibilityHint={t('habit.openHint')}
            style={styles.title}
            onPress={() => onOpen(habit.id)}
          >
            {title}
          </Touchable>
        ) : (
          <View style={styles.title}>{title}</View>
        )}
        {showsDaysFree && !isLargeText && <StreakCount habit={habit} />}
        {handle ?? <View style={styles.spacer} />}
      </View>
      {showsDaysFree && isLargeText && (
        <StreakCount habit={habit} isProminent />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 6 },
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
  spacer: { width: 8 },
});

export default CardHeader;
