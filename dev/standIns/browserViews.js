import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { FONTS, RADIUS, TOUCH_TARGET } from '../../theme/metrics';

export const Gradient = ({ colors, style, ...viewProps }) => (
  <View
    style={[
      style,
      {
        backgroundImage: `linear-gradient(to bottom right, ${colors.join(', ')})`,
      },
    ]}
    {...viewProps}
  />
);

export const DateTimeInput = ({
  mode,
  label,
  timestamp,
  minTimestamp,
  maxTimestamp,
  onChange,
}) => {
  const { colors, textScale } = useTheme();
  const toInputValue = value =>
    value === undefined
      ? undefined
      : new Date(value)
          .toISOString()
          .slice(...(mode === 'date' ? [0, 10] : [11, 16]));
  const style = {
    boxSizing: 'border-box',
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    padding: '0 12px',
    border: 'none',
    borderRadius: RADIUS.input,
    background: colors.control,
    color: colors.text,
    font: `${16 * textScale}px ${FONTS.regular}`,
  };
  // The input is uncontrolled, because a half-typed year is out of range.
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={toInputValue(timestamp)}
      min={toInputValue(minTimestamp)}
      max={toInputValue(maxTimestamp)}
      style={style}
      onChange={({ target }) => target.value && onChange(target.valueAsNumber)}
      onBlur={({ target }) =>
        Object.assign(target, { value: toInputValue(timestamp) })
      }
    />
  );
};
