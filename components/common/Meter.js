import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** A horizontal bar, filled up to 100%. Without a `label` it is decoration beside its own text. */
const Meter = ({ fraction, color, label, height = 6, style }) => {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  const bar = { height, rx: height / 2, fill: color ?? colors.accent };
  const accessibility = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.meter, style]} {...accessibility}>
      <Svg width="100%" height={height}>
        <Rect {...bar} width="100%" opacity={0.22} />
        <Rect {...bar} width={`${percent}%`} />
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({ meter: { minWidth: 40 } });

export default Meter;
