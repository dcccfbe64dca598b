import { memo, startTransition, useState } from 'react';
import { View } from 'react-native';
import { useIsMotionReduced } from '../../context/MotionContext';
import { toDateKey } from '../../domain/days';
import { useDayCellStyles } from '../../hooks/useDayCellStyles';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import DayNumber from './DayNumber';
import Ripple from './Ripple';

/**
 * A cell of a card's DayGrid, with a weekday `letter` or a date's `number`.
 * `controls` comes from useDayControls. Without it the cell is only drawn.
 */
const DayToggle = ({
  habit,
  day,
  state,
  label,
  letter,
  number,
  isToday,
  controls,
}) => {
  const styles = useDayCellStyles();
  const isMotionReduced = useIsMotionReduced();
  const [isRippling, setIsRippling] = useState(false);
  const isChecked = state === 'done' || state === 'planned';
  const style = number ? styles.numbered : styles.lettered;

  const text = number ? (
    <DayNumber number={number} state={state} isToday={isToday} />
  ) : (
    <AppText
      variant={isToday ? 'gridBold' : 'grid'}
      color={isToday ? 'text' : 'textMuted'}
    >
      {letter}
    </AppText>
  );

  if (!controls) {
    return <View style={style}>{text}</View>;
  }

  const handlePress = () => {
    const isToggled = controls.pressDay(day);
    if (isToggled && !isChecked && habit.kind === 'build' && !isMotionReduced) {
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
      style={style}
      pressedStyle={styles.pressed}
      onAccessibilityAction={() => controls.openDay(day)}
      onPressIn={() => controls.touchDay(day)}
      onPress={handlePress}
    >
      {isRippling && (
        <Ripple habit={habit} onEnd={() => setIsRippling(false)} />
      )}
      {text}
    </Touchable>
  );
};

export default memo(DayToggle);
