import { StyleSheet, View } from 'react-native';
import { useHabitTones } from '../../hooks/useHabitTones';
import { RADIUS } from '../../theme/metrics';
import AppText from '../common/AppText';

const TILE_ALPHA_HEX = '2E';

const EmojiTile = ({ habit }) => {
  const { tone } = useHabitTones(habit);
  return (
    <View
      aria-hidden
      style={[styles.tile, { backgroundColor: tone + TILE_ALPHA_HEX }]}
    >
      <AppText variant="emoji">{habit.emoji}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
  },
});

export default EmojiTile;
