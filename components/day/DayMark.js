import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

export const MARK_SIZE = 40;

const CENTER = MARK_SIZE / 2;
const RADIUS = 14.5;
const GLYPHS = { build: 'M14 20.5l4.2 4.2 8-8.6', break: 'M14.5 20h11' };
const MOON = 'M25.6 22.2a6.2 6.2 0 0 1-7.8-7.8 6.2 6.2 0 1 0 7.8 7.8z';

const getCircleProps = (state, color, colors) => {
  switch (state) {
    case 'done':
      return { fill: color, stroke: color, strokeWidth: 1.5 };
    case 'planned':
      return {
        fill: 'none',
        stroke: color,
        strokeWidth: 2,
        strokeDasharray: '4.5 3.1',
      };
    case 'rest':
      return {
        fill: colors.control,
        stroke: colors.outline,
        strokeWidth: 1.5,
        strokeDasharray: '0.1 3.7',
        strokeLinecap: 'round',
      };
    default:
      return { fill: 'none', stroke: colors.outline, strokeWidth: 1.5 };
  }
};

/** Draws one day. With `hasGlyph` false the centre stays free for the date's number. */
const DayMark = ({
  state,
  kind,
  tone,
  isToday,
  hasNote,
  hasGlyph = true,
  size = MARK_SIZE,
}) => {
  const { colors } = useTheme();
  // A slip is neutral, so it never takes the habit's colour.
  const color = kind === 'break' ? colors.textMuted : tone;
  const isMarked = state === 'done' || state === 'planned';
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {isToday && (
        <Circle
          cx={CENTER}
          cy={CENTER}
          r={18.25}
          fill="none"
          stroke={tone}
          strokeWidth={2}
        />
      )}
      <Circle
        cx={CENTER}
        cy={CENTER}
        r={RADIUS}
        {...getCircleProps(state, color, colors)}
      />
      {hasGlyph && isMarked && (
        <Path
          d={GLYPHS[kind]}
          fill="none"
          stroke={state === 'done' ? colors.onHabit : color}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {hasGlyph && state === 'rest' && (
        <Path d={MOON} fill={colors.textMuted} />
      )}
      {hasNote && (
        <Circle
          cx={31.5}
          cy={8.5}
          r={4}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </Svg>
  );
};

export default DayMark;
