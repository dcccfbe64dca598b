import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

/** A title with an optional line below it. It fills the free width of a row. */
const TextBlock = ({ title, detail, titleProps }) => (
  <View style={styles.block}>
    <AppText variant="label" {...titleProps}>
      {title}
    </AppText>
    {detail ? <AppText color="textMuted">{detail}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({ block: { flex: 1, gap: 2 } });

export default TextBlock;
