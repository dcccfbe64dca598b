import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { RADIUS } from '../../theme/metrics';

const Surface = ({ style, ...props }) => (
  <View style={[useStyles().surface, style]} {...props} />
);

const useStyles = defineStyles(({ colors }) => ({
  surface: {
    gap: 12,
    padding: 16,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));

export default Surface;
