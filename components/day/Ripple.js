import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useHabitTones } from '../../hooks/useHabitTones';
import { DAY_MARK_SIZE } from '../../theme/metrics';

const DURATION_MS = 360;

const ANIMATION = {
  animationName: {
    from: { opacity: 0.4, transform: [{ scale: 0.75 }] },
    to: { opacity: 0, transform: [{ scale: 1.3 }] },
  },
  animationDuration: DURATION_MS,
  animationTimingFunction: 'ease-out',
};

/** A halo that spreads once from a dot, and then calls `onEnd`. */
const Ripple = ({ habit, onEnd }) => {
  const { tone } = useHabitTones(habit);
  useEffect(() => {
    const timer = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);
  return (
    <Animated.View
      style={[styles.ripple, { backgroundColor: tone }, ANIMATION]}
    />
  );
};

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    bottom: 2,
    width: DAY_MARK_SIZE,
    height: DAY_MARK_SIZE,
    borderRadius: DAY_MARK_SIZE / 2,
    opacity: 0,
    pointerEvents: 'none',
  },
});

export default Ripple;
