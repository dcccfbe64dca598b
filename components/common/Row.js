import { StyleSheet, View } from 'react-native';

/** Lays children out side by side. With `wraps`, those that do not fit move to the next line. */
const Row = ({ wraps, style, ...props }) => (
  <View style={[styles.row, wraps && styles.wrapping, style]} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapping: { flexWrap: 'wrap' },
});

export default Row;
