import { Pressable, StyleSheet } from 'react-native';

/** A button, unless `role` says otherwise, that dims while pressed or disabled. */
const Touchable = ({ role = 'button', disabled, style, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      style,
      pressed && styles.pressed,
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
