import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from './AppText';
import Heading from './Heading';
import TrailArt from './TrailArt';

/** `children` are the actions on offer. */
const EmptyState = ({ title, body, children }) => (
  <View style={styles.container}>
    {!useTheme().isLargeText && <TrailArt />}
    <Heading variant="title" isCentered style={styles.title}>
      {title}
    </Heading>
    <AppText color="textSecondary" isCentered>
      {body}
    </AppText>
    <View style={styles.actions}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingVertical: 20,
    paddingHorizontal: 8,
  },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 16 },
});

export default EmptyState;
