import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreValue } from '../../hooks/useStoreValue';
import { RADIUS } from '../../theme/metrics';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';

const TEXT_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const TAB_BAR_CLEARANCE = 76;

const MessageBar = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { dismissMessage } = useRuntime().messageService;
  const message = useStoreValue(state => state.message);
  useAnnouncement(message?.text);

  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timer = setTimeout(
      dismissMessage,
      message.action ? ACTION_DURATION_MS : TEXT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [message, dismissMessage]);

  if (!message) {
    return null;
  }
  const runAction = () => {
    dismissMessage();
    message.action.onPress();
  };
  return (
    <View style={[styles.frame, { bottom: bottom + TAB_BAR_CLEARANCE }]}>
      <View
        role="status"
        style={[styles.bar, !message.action && styles.passive]}
      >
        <AppText variant="bodyBold" color="onBrand" style={styles.text}>
          {message.text}
        </AppText>
        {message.action && (
          <PillButton
            variant="header"
            label={message.action.label}
            onPress={runAction}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  frame: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.brand,
    boxShadow: `0 2px 8px -2px ${colors.scrim}`,
  },
  // A tap on a dot behind a plain message still counts.
  passive: { pointerEvents: 'none' },
  text: { paddingHorizontal: 14, paddingVertical: 8 },
}));

export default MessageBar;
