import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { listMonthWeeks } from '../../domain/days';
import { getDayState } from '../../domain/summary';
import { useHabitTones } from '../../hooks/useHabitTones';
import { drawCircle } from '../../utils/svgPaths';

const PITCH = 12;
const RADII = { done: 4.6, planned: 4, rest: 2.6, blank: 1.2 };

/** A month of small dots. All days of one state share a path, which keeps a year cheap to draw. */
const MiniMonth = ({
  habitState: { habit, summary, today, settings },
  monthStart,
}) => {
  const { colors } = useTheme();
  const { tone } = useHabitTones(habit);
  const color = habit.kind === 'break' ? colors.textMuted : tone;
  const paths = { done: '', planned: '', rest: '', blank: '' };
  listMonthWeeks(monthStart, settings.weekStart).forEach((days, row) =>
    days.forEach((day, column) => {
      if (day !== null) {
        const state = getDayState(summary, day, today);
        paths[state] += drawCircle(
          (column + 0.5) * PITCH,
          (row + 0.5) * PITCH,
          RADII[state],
        );
      }
    }),
  );
  return (
    <Svg width={PITCH * 7} height={PITCH * 6}>
      <Path d={paths.blank} fill={colors.outline} />
      <Path d={paths.rest} fill="none" stroke={colors.outline} />
      <Path d={paths.planned} fill="none" stroke={color} strokeWidth={1.4} />
      <Path d={paths.done} fill={color} />
    </Svg>
  );
};

export default MiniMonth;
