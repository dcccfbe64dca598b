import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { MARK_SIZE } from './DayMark';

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
const Ripple = ({ color, onEnd }) => {
  useEffect(() => {
    const timer = setTimeout(onEnd, DURATION_MS);
    return () => clearTimeout(timer);
  }, [onEnd]);
  return (
    <Animated.View
      style={[styles.ripple, { backgroundColor: color }, ANIMATION]}
    />
  );
};

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    bottom: 2,
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    opacity: 0,
    pointerEvents: 'none',
  },
});

export default Ripple;
