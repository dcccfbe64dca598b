import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';

const selectProblem = state =>
  (state.hasUnsavedChanges && 'unsaved') ||
  (state.hasUnreadablePages && 'unreadablePages');

/** Stays below every screen for as long as storage has a problem. */
const StorageBanner = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { lifecycleService } = useRuntime();
  const problem = useStoreValue(selectProblem);
  return (
    problem && (
      <View style={[styles.banner, { paddingBottom: bottom }]}>
        <Notice text={t(`common.storage.${problem}`)} />
        <PillButton
          variant="quiet"
          label={t('common.tryAgain')}
          onPress={lifecycleService.retryStorage}
        />
      </View>
    )
  );
};

const useStyles = defineStyles(({ colors }) => ({
  banner: {
    paddingTop: 12,
    paddingHorizontal: 16,
    backgroundColor: colors.card,
  },
}));

export default StorageBanner;
