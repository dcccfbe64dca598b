import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from '../../context/ThemeContext';

const Icon = ({ name, size = 24, color = 'textMuted' }) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={useTheme().colors[color]}
  />
);

export default Icon;
