import { StyleSheet, View } from 'react-native';
import AppText from '../common/AppText';
import Notice from '../common/Notice';

/** Puts a label above a control, and its hint or error below. */
const Field = ({ label, hint, error, children }) => (
  <View style={styles.field}>
    <AppText variant="bodyBold" color="textSecondary">
      {label}
    </AppText>
    {children}
    {error ? <Notice text={error} /> : null}
    {hint && !error ? (
      <AppText variant="caption" color="textMuted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: 6 } });

export default Field;
