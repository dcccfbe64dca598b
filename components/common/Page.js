import { ScrollView, StyleSheet, View } from 'react-native';
import { useContentStyle } from '../../hooks/useContentStyle';
import { PAGE_PADDING, RADIUS } from '../../theme/metrics';
import HeaderBand from './HeaderBand';
import KeyboardSpace, { KEYBOARD_SCROLL_PROPS } from './KeyboardSpace';

/** A header over a scrolling column. `pinned` stays above the column, and `banner` scrolls with it at full width. */
const Page = ({
  title,
  subtitle,
  onBack,
  actions,
  pinned,
  banner,
  children,
}) => {
  const contentStyle = useContentStyle();
  return (
    <KeyboardSpace>
      <HeaderBand title={title} subtitle={subtitle} onBack={onBack}>
        {actions}
      </HeaderBand>
      {pinned && <View style={[contentStyle, styles.pinned]}>{pinned}</View>}
      <ScrollView
        {...KEYBOARD_SCROLL_PROPS}
        style={!pinned && styles.underHeader}
        contentContainerStyle={[
          styles.scrollContent,
          !pinned && styles.underHeaderContent,
        ]}
      >
        {banner}
        <View style={[contentStyle, styles.column]}>{children}</View>
      </ScrollView>
    </KeyboardSpace>
  );
};

const styles = StyleSheet.create({
  // Content scrolls behind the header's rounded corners.
  underHeader: { marginTop: -RADIUS.header },
  underHeaderContent: { paddingTop: RADIUS.header },
  scrollContent: { flexGrow: 1 },
  pinned: { flexGrow: 0, gap: PAGE_PADDING, paddingBottom: 4 },
  column: { gap: PAGE_PADDING },
});

export default Page;
