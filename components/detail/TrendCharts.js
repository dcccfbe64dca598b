import { useState } from 'react';
import { View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { EFFORTS } from '../../domain/entries';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useHabitTones } from '../../hooks/useHabitTones';
import { FONTS } from '../../theme/metrics';
import AppText from '../common/AppText';

const CHART_HEIGHT = 170;
const AXIS_FONT_SIZE = 11;
const MAX_AXIS_SCALE = 1.3;

/** Draws the result of getMonthlyTrend. Screen readers get `description` instead. */
const TrendCharts = ({ habit, trend, description }) => {
  const { t } = useTranslation();
  const { colors, fontScale } = useTheme();
  const { formatShortMonth } = useDateFormatter();
  const { tone } = useHabitTones(habit);
  const [width, setWidth] = useState(0);

  const chartProps = {
    data: trend.map(month => ({
      ...month,
      label: formatShortMonth(month.monthStart),
    })),
    xKey: 'label',
    width,
    height: CHART_HEIGHT,
    legend: false,
    showHorizontalGridLines: true,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.divider,
      axis: colors.divider,
      text: colors.textSecondary,
      mutedText: colors.textMuted,
      series: [tone],
      typography: {
        fontFamily: FONTS.regular,
        axisLabelSize: AXIS_FONT_SIZE * Math.min(fontScale, MAX_AXIS_SCALE),
      },
    },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <View aria-hidden>
        <AppText variant="bodyBold">
          {t(`detail.trend.days.${habit.kind}`)}
        </AppText>
        {width > 0 && (
          <BarChart
            {...chartProps}
            yKey="count"
            yDomain={[0, 31]}
            yTickCount={4}
            barRadius={4}
          />
        )}
        {width > 0 && trend.some(month => month.effort !== null) && (
          <>
            <AppText variant="bodyBold">{t('detail.trend.effort')}</AppText>
            <LineChart
              {...chartProps}
              yKey="effort"
              yDomain={[-0.5, EFFORTS.length - 1]}
              connectNulls
              labelStrategy="skip"
              formatYLabel={level =>
                EFFORTS[level] ? t(`day.efforts.${EFFORTS[level]}`) : ''
              }
            />
          </>
        )}
      </View>
    </View>
  );
};

export default TrendCharts;
