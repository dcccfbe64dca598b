import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({ icon, label, color, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default IconButton;
