import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useHabitTones } from '../../hooks/useHabitTones';
import { drawCircle } from '../../utils/svgPaths';

const RADIUS = 14.5;
const TODAY_RADIUS = 18.25;
const NOTE_RADIUS = 4;
const NOTE_OFFSET = 11.5;

// Glyphs are relative to the centre of their day.
const GLYPHS = { build: 'm-6 .5l4.2 4.2 8-8.6', break: 'm-5.5 0h11' };
const MOON = 'm5.6 2.2a6.2 6.2 0 0 1-7.8-7.8 6.2 6.2 0 1 0 7.8 7.8z';

const GLYPH_STROKE = {
  strokeWidth: 2.4,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** Returns each layer's paint, from bottom to top. */
const getLayerPaints = (color, tone, colors) => ({
  today: { stroke: tone, strokeWidth: 2 },
  blank: { stroke: colors.outline, strokeWidth: 1.5 },
  done: { fill: color, stroke: color, strokeWidth: 1.5 },
  planned: { stroke: color, strokeWidth: 2, strokeDasharray: '4.5 3.1' },
  rest: {
    fill: colors.control,
    stroke: colors.outline,
    strokeWidth: 1.5,
    strokeDasharray: '0.1 3.7',
    strokeLinecap: 'round',
  },
  doneGlyph: { ...GLYPH_STROKE, stroke: colors.onHabit },
  plannedGlyph: { ...GLYPH_STROKE, stroke: color },
  restGlyph: { fill: colors.textMuted },
  note: { fill: colors.text, stroke: colors.card, strokeWidth: 2 },
});

const buildLayerPaths = (marks, glyph) => {
  const paths = {};
  const addShape = (layer, shape) => {
    paths[layer] = (paths[layer] ?? '') + shape;
  };
  for (const { x, y, state, isToday, hasNote } of marks) {
    addShape(state, drawCircle(x, y, RADIUS));
    if (glyph && state !== 'blank') {
      addShape(`${state}Glyph`, `M${x} ${y}${state === 'rest' ? MOON : glyph}`);
    }
    if (isToday) {
      addShape('today', drawCircle(x, y, TODAY_RADIUS));
    }
    if (hasNote) {
      addShape(
        'note',
        drawCircle(x + NOTE_OFFSET, y - NOTE_OFFSET, NOTE_RADIUS),
      );
    }
  }
  return paths;
};

/**
 * Draws days, each centred on its mark's `x` and `y`. Shapes that look alike
 * share one path. Without `hasGlyphs` the centres stay free for the dates.
 */
const DayMarks = ({ habit, marks, hasGlyphs, ...svgProps }) => {
  const { colors } = useTheme();
  const { tone } = useHabitTones(habit);
  // A slip is neutral, so it never takes the habit's colour.
  const color = habit.kind === 'break' ? colors.textMuted : tone;
  const paths = buildLayerPaths(marks, hasGlyphs && GLYPHS[habit.kind]);
  return (
    <Svg {...svgProps}>
      {Object.entries(getLayerPaints(color, tone, colors)).map(
        ([layer, paint]) =>
          paths[layer] && (
            <Path key={layer} d={paths[layer]} fill="none" {...paint} />
          ),
      )}
    </Svg>
  );
};

export default DayMarks;
