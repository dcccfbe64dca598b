import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Meter from './Meter';

/** Shows the progress of long work. */
const LabelledMeter = ({ label, fraction }) => (
  <View style={styles.container}>
    <AppText aria-hidden variant="bodyBold" color="textSecondary">
      {label}
    </AppText>
    <Meter label={label} fraction={fraction} height={8} />
  </View>
);

const styles = StyleSheet.create({ container: { gap: 8 } });

export default LabelledMeter;
