import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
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
      style={[styles.cell, isLarge ? styles.largeCell : styles.mark]}
      onPress={() => openDay(habitId, day)}
    >
      {isLarge ? (
        <View style={styles.mark}>
          <NumberedMark {...mark} />
        </View>
      ) : (
        <NumberedMark {...mark} />
      )}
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

const styles = StyleSheet.create({
  cell: { flex: 1, paddingVertical: 2 },
  mark: { alignItems: 'center', justifyContent: 'center' },
  largeCell: { minHeight: 84, alignItems: 'center' },
  note: { paddingHorizontal: 1 },
});

export default memo(CalendarDay);
