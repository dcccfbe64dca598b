import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOpenDay } from '../../context/DaySheetContext';
import { toDateKey } from '../../domain/days';
import { useDayCellStyles } from '../../hooks/useDayCellStyles';
import { TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import DayNumber from '../day/DayNumber';

/**
 * A date that opens Day Detail. The larger calendar passes `note`, and the
 * effort as it is spoken and as it is shown.
 */
const CalendarDay = ({
  habitId,
  day,
  number,
  state,
  label,
  isToday,
  isLarge,
  isEditable,
  note,
  effortLabel,
  effortText,
}) => {
  const cellStyles = useDayCellStyles();
  const openDay = useOpenDay();
  const date = <DayNumber number={number} state={state} isToday={isToday} />;
  return (
    <Touchable
      testID={`calendar-${toDateKey(day)}`}
      aria-label={[label, note, effortLabel].filter(Boolean).join(', ')}
      disabled={!isEditable}
      style={isLarge ? cellStyles.large : cellStyles.numbered}
      pressedStyle={cellStyles.pressed}
      onPress={() => openDay(habitId, day)}
    >
      {isLarge ? <View style={styles.date}>{date}</View> : date}
      {effortText && (
        <AppText variant="cell" color="accentText">
          {effortText}
        </AppText>
      )}
      {note && (
        <AppText
          variant="cell"
          isCentered
          numberOfLines={3}
          style={styles.note}
        >
          {note}
        </AppText>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  date: { height: TOUCH_TARGET, justifyContent: 'center' },
  note: { paddingHorizontal: 1 },
});

export default memo(CalendarDay);
