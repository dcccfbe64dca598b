import { Platform } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { toShortcutLink } from '../../domain/shortcutLinks';
import { RADIUS } from '../../theme/metrics';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import Field from '../forms/Field';

// A rule syncs to the user's other devices, so both guides show, this device's first.
const PLATFORMS =
  Platform.OS === 'android' ? ['android', 'ios'] : ['ios', 'android'];

const ShortcutGuide = ({ rule }) => {
  const { t } = useTranslation();
  const { files } = useRuntime();
  const link = toShortcutLink(rule);
  return (
    <>
      <AppText
        testID="shortcut-link"
        selectable
        variant="caption"
        style={useStyles().link}
      >
        {link}
      </AppText>
      <PillButton
        variant="secondary"
        icon="share-variant-outline"
        label={t('automations.shortcut.share')}
        onPress={() => files.shareText(link)}
      />
      {PLATFORMS.map(platform => (
        <Field
          key={platform}
          label={t(`automations.shortcut.${platform}Title`)}
        >
          <AppText color="textMuted">
            {t(`automations.shortcut.${platform}Steps`)}
          </AppText>
        </Field>
      ))}
    </>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  link: {
    padding: 12,
    borderRadius: RADIUS.row,
    backgroundColor: colors.panel,
  },
}));

export default ShortcutGuide;
