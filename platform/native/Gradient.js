import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A View with a diagonal gradient of `colors` behind its children. */
const Gradient = ({ colors, children, ...viewProps }) => (
  <View {...viewProps}>
    <LinearGradient
      colors={colors}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      style={StyleSheet.absoluteFill}
    />
    {children}
  </View>
);

export default Gradient;
