import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { RADIUS } from '../../theme/metrics';
import HeaderBand from './HeaderBand';
import KeyboardSpace, { KEYBOARD_SCROLL_PROPS } from './KeyboardSpace';

/** A header over a scrolling column. `banner` scrolls with the column, at full width. */
const Page = ({ title, subtitle, onBack, actions, banner, children }) => (
  <KeyboardSpace>
    <HeaderBand title={title} subtitle={subtitle} onBack={onBack}>
      {actions}
    </HeaderBand>
    <ScrollView
      style={styles.scroll}
      contentContainerStyle={styles.scrollContent}
      {...KEYBOARD_SCROLL_PROPS}
    >
      {banner}
      <View style={[useContentStyle(), styles.column]}>{children}</View>
    </ScrollView>
  </KeyboardSpace>
);

const styles = StyleSheet.create({
  // Content scrolls behind the header's rounded corners.
  scroll: { marginTop: -RADIUS.header },
  scrollContent: { flexGrow: 1, paddingTop: RADIUS.header },
  column: { gap: 12 },
});

export default Page;
