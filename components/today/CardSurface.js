import { StyleSheet } from 'react-native';
import { useHabitTones } from '../../hooks/useHabitTones';
import TintedSurface from '../habit/TintedSurface';

const CardSurface = ({ habit, isSelected, style, ...props }) => {
  const { tone } = useHabitTones(habit);
  return (
    <TintedSurface
      habit={habit}
      style={[styles.card, isSelected && { borderColor: tone }, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: 8, paddingBottom: 4, paddingHorizontal: 4 },
});

export default CardSurface;
