import { Pressable, StyleSheet } from 'react-native';

/** A button, unless `role` says otherwise. It dims while disabled, and by default while pressed. */
const Touchable = ({
  role = 'button',
  disabled,
  style,
  pressedStyle = styles.pressed,
  ...props
}) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && pressedStyle,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
