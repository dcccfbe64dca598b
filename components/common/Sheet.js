import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsMotionReduced } from '../../context/MotionContext';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { RADIUS } from '../../theme/metrics';
import AppText from './AppText';
import Heading from './Heading';
import IconButton from './IconButton';

const MAX_SHEET_WIDTH = 520;
const PADDING = 16;
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A modal sheet, shown while mounted. The scrim, Close, Back and the escape gesture all call `onClose`. */
const Sheet = ({ title, subtitle, onClose, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFloating = Math.min(width, height) > MAX_SHEET_WIDTH;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={useIsMotionReduced() ? 'none' : 'fade'}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
    >
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          isFloating && styles.floatingFrame,
          { paddingTop: insets.top + PADDING },
        ]}
      >
        <View
          style={[styles.sheet, isFloating && styles.floatingSheet]}
          onAccessibilityEscape={onClose}
        >
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              !isFloating && { paddingBottom: insets.bottom + PADDING },
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Heading color="text">{title}</Heading>
                {subtitle ? (
                  <AppText color="textMuted">{subtitle}</AppText>
                ) : null}
              </View>
              <IconButton
                testID="sheet-close"
                icon="close"
                label={t('common.close')}
                color="text"
                style={styles.close}
                onPress={onClose}
              />
            </View>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingFrame: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_SHEET_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  floatingSheet: { borderRadius: RADIUS.sheet, marginBottom: PADDING },
  content: { gap: 14, padding: PADDING },
  header: { flexDirection: 'row', gap: 8 },
  titles: { flex: 1, justifyContent: 'center' },
  close: { backgroundColor: colors.control },
}));

export default Sheet;
