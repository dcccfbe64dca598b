import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useOpenDay } from '../../context/DaySheetContext';
import { toDateKey } from '../../domain/days';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import NumberedMark from '../day/NumberedMark';

/** A date that opens Day Detail. The larger calendar passes `note` and `effortLabel`. */
const CalendarDay = ({
  habitId,
  day,
  label,
  isLarge,
  isEditable,
  note,
  effortLabel,
  ...mark
}) => {
  const openDay = useOpenDay();
  return (
    <Touchable
      testID={`calendar-${toDateKey(day)}`}
      aria-label={[label, note, effortLabel].filter(Boolean).join(', ')}
      disabled={!isEditable}
      style={isLarge ? styles.largeCell : styles.cell}
      onPress={() => openDay(habitId, day)}
    >
      <NumberedMark {...mark} />
      {effortLabel && (
        <AppText variant="cell" color="accentText" numberOfLines={1}>
          {effortLabel}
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

const cell = { flex: 1, alignItems: 'center', paddingVertical: 2 };

const styles = StyleSheet.create({
  cell,
  largeCell: { ...cell, minHeight: 96 },
  note: { paddingHorizontal: 1 },
});

export default memo(CalendarDay);
