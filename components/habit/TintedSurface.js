import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { useHabitTones } from '../../hooks/useHabitTones';
import { RADIUS } from '../../theme/metrics';

/** A card in the habit's tint, or a plain one if the habit has none. */
const TintedSurface = ({ habit, style, ...props }) => {
  const { Gradient } = useRuntime().views;
  const { tintStart, tintEnd } = useHabitTones(habit);
  const surfaceStyle = [useStyles().surface, style];
  return habit.tinted ? (
    <Gradient colors={[tintStart, tintEnd]} style={surfaceStyle} {...props} />
  ) : (
    <View style={surfaceStyle} {...props} />
  );
};

const useStyles = defineStyles(({ colors }) => ({
  surface: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
}));

export default TintedSurface;
