import { useCallback, useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { addMonths, getMonthRange } from '../../domain/days';
import { EFFORTS } from '../../domain/entries';
import {
  getEffortDirection,
  getMonthlyTrend,
  listMonths,
} from '../../domain/monthlyTrend';
import { getFirstDay } from '../../domain/streaks';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import Section from '../common/Section';
import Surface from '../common/Surface';
import TrendCharts from './TrendCharts';

const MAX_MONTH_COUNT = 12;
const MIN_MONTH_COUNT = 4;

const MonthlyTrend = ({ habit, summary, today }) => {
  const { t } = useTranslation();
  const { historyService } = useRuntime();
  const { formatMonth } = useDateFormatter();
  const [isText, setIsText] = useState(false);
  const first = addMonths(getMonthRange(today).first, 1 - MAX_MONTH_COUNT);
  const readEntries = useCallback(
    () => historyService.readEntries(habit.id, { first, last: today }),
    [historyService, habit.id, first, today],
  );
  const entries = useAsyncResult(readEntries, summary);
  if (!entries) {
    return null;
  }

  const firstDay = getFirstDay(habit, summary);
  const months = listMonths(first, MAX_MONTH_COUNT).filter(
    (month, index) =>
      month.last >= firstDay || index >= MAX_MONTH_COUNT - MIN_MONTH_COUNT,
  );
  const trend = getMonthlyTrend(habit, summary, entries, months, today);
  const change = getEffortDirection(trend);
  const lines = trend.map(({ monthStart, count, effort }) => {
    const line = t(`detail.calendar.monthSummary.${habit.kind}`, {
      month: formatMonth(monthStart),
      count,
    });
    return effort === null
      ? line
      : t('detail.trend.withEffort', {
          summary: line,
          effort: t(`day.efforts.${EFFORTS[Math.round(effort)]}`),
        });
  });

  return (
    <Section title={t('detail.trend.title')}>
      <Surface>
        {isText ? (
          lines.map(line => <AppText key={line}>{line}</AppText>)
        ) : (
          <TrendCharts
            habit={habit}
            trend={trend}
            description={lines.join('. ')}
          />
        )}
        <AppText color="textSecondary">
          {change
            ? t(`detail.trend.direction.${change.direction}`, {
                month: formatMonth(change.sinceMonth),
              })
            : t('detail.trend.noEffort')}
        </AppText>
        <PillButton
          variant="secondary"
          label={t(isText ? 'detail.trend.showChart' : 'detail.trend.showText')}
          onPress={() => setIsText(!isText)}
        />
      </Surface>
    </Section>
  );
};

export default MonthlyTrend;
