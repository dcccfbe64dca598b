import { memo, startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsMotionReduced } from '../../context/MotionContext';
import { toDateKey } from '../../domain/days';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import DayMark from './DayMark';
import NumberedMark from './NumberedMark';
import Ripple from './Ripple';

/**
 * A dot on a card, with a weekday `letter` above or a date's `number` inside.
 * `controls` comes from useDayControls. Without it the dot is only drawn.
 */
const DayToggle = ({ day, label, letter, number, controls, ...mark }) => {
  const isMotionReduced = useIsMotionReduced();
  const [isRippling, setIsRippling] = useState(false);
  const isChecked = mark.state === 'done' || mark.state === 'planned';

  const face = number ? (
    <NumberedMark number={number} {...mark} />
  ) : (
    <>
      <AppText
        variant={mark.isToday ? 'gridBold' : 'grid'}
        color={mark.isToday ? 'text' : 'textMuted'}
      >
        {letter}
      </AppText>
      <DayMark {...mark} />
    </>
  );

  if (!controls) {
    return <View style={styles.toggle}>{face}</View>;
  }

  const handlePress = () => {
    const isToggled = controls.pressDay(day);
    if (isToggled && !isChecked && mark.kind === 'build' && !isMotionReduced) {
      // The dot fills first. The halo can follow a frame later.
      startTransition(() => setIsRippling(true));
    }
  };

  return (
    <Touchable
      testID={`day-${toDateKey(day)}`}
      role="checkbox"
      aria-checked={isChecked}
      aria-label={label}
      accessibilityActions={controls.accessibilityActions}
      style={styles.toggle}
      onAccessibilityAction={() => controls.openDay(day)}
      onPressIn={() => controls.touchDay(day)}
      onPress={handlePress}
    >
      {isRippling && (
        <Ripple color={mark.tone} onEnd={() => setIsRippling(false)} />
      )}
      {face}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  toggle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
  },
});

export default memo(DayToggle);
