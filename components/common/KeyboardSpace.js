import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

/** The props of a scroll view inside a KeyboardSpace. iOS insets it and reveals the focused field. */
export const KEYBOARD_SCROLL_PROPS = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
};

/** Fills a screen. An edge-to-edge Android window does not resize for the keyboard, so this does. */
const KeyboardSpace = ({ children }) => (
  <KeyboardAvoidingView
    behavior="padding"
    enabled={Platform.OS === 'android'}
    style={styles.space}
  >
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({ space: { flex: 1 } });

export default KeyboardSpace;
