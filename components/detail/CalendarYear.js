import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../context/TranslationContext';
import { isEditableDay } from '../../domain/days';
import { countMonthDays, listMonths } from '../../domain/monthlyTrend';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import MiniMonth from './MiniMonth';

/** The year at a glance. Each month's label is its text equivalent. */
const CalendarYear = ({ habitState, yearStart, onOpenMonth }) => {
  const { t } = useTranslation();
  const { formatMonth, formatShortMonth } = useDateFormatter();
  const { habit, summary, today, settings } = habitState;

  const describeMonth = month =>
    settings.hideNumbers
      ? formatMonth(month.first)
      : t(`detail.calendar.monthSummary.${habit.kind}`, {
          month: formatMonth(month.first),
          count: countMonthDays(habit, summary, month, today),
        });

  return (
    <View style={styles.year}>
      {listMonths(yearStart, 12).map((month, index) => (
        <Touchable
          key={index}
          aria-label={describeMonth(month)}
          disabled={!isEditableDay(month.first, today)}
          style={styles.month}
          onPress={() => onOpenMonth(month.first)}
        >
          <AppText
            variant="gridBold"
            color={
              today >= month.first && today <= month.last ? 'text' : 'textMuted'
            }
          >
            {formatShortMonth(month.first)}
          </AppText>
          <MiniMonth habitState={habitState} monthStart={month.first} />
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  year: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', alignItems: 'center', gap: 4, paddingVertical: 4 },
});

export default CalendarYear;
