import { StyleSheet, View } from 'react-native';
import Heading from './Heading';

const Section = ({ title, children }) => (
  <View style={styles.section}>
    <Heading style={styles.title}>{title}</Heading>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 4 },
  title: { paddingHorizontal: 4 },
});

export default Section;
