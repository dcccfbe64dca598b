import { HABIT_COLORS } from '../../domain/habitColors';
import { COLORS } from '../../theme/colors';
import { getHabitTones } from '../../theme/habitTones';

const getLuminance = hex => {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hex.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** Returns the lowest WCAG contrast ratio of any foreground on any background. */
const getLowestContrast = (foregrounds, backgrounds) =>
  Math.min(
    ...foregrounds.flatMap(foreground =>
      backgrounds.map(background => {
        const luminances = [foreground, background].map(getLuminance);
        return (
          (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
        );
      }),
    ),
  );

describe.each(
  ['light', 'dark'].flatMap(scheme =>
    Object.keys(HABIT_COLORS).map(name => [name, scheme]),
  ),
)('%s in %s', (name, scheme) => {
  const colors = COLORS[scheme];
  const { tone, tintStart, tintEnd } = getHabitTones(
    HABIT_COLORS[name],
    scheme,
  );
  const surfaces = [tintStart, tintEnd, colors.card];

  test('text on a card reaches 4.5:1', () => {
    const textColors = [
      colors.text,
      colors.textSecondary,
      colors.textMuted,
      colors.accentText,
    ];
    expect(getLowestContrast(textColors, surfaces)).toBeGreaterThanOrEqual(4.5);
  });

  test('the number in a filled dot reaches 4.5:1', () => {
    expect(
      getLowestContrast([colors.onHabit], [tone, colors.textMuted]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  test('dots and rings reach 3:1', () => {
    expect(
      getLowestContrast([tone, colors.outline], surfaces),
    ).toBeGreaterThanOrEqual(3);
  });
});
