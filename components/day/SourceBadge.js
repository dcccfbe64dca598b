import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { RADIUS } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Row from '../common/Row';

export const SOURCE_ICONS = {
  manual: 'gesture-tap',
  time: 'clock-outline',
  workout: 'run',
  shortcut: 'link-variant',
};

/** A hidden badge keeps its space, so that the sheet does not move under a finger. */
const SourceBadge = ({ source, isHidden }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row wraps aria-hidden={isHidden} style={isHidden && styles.hidden}>
      <AppText variant="bodyBold" color="textSecondary">
        {t('day.source')}
      </AppText>
      <Row style={styles.badge}>
        <Icon name={SOURCE_ICONS[source]} size={16} color="accentText" />
        <AppText testID="day-source" variant="captionBold" color="accentText">
          {t(`day.sources.${source}`)}
        </AppText>
      </Row>
    </Row>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  hidden: { opacity: 0 },
  badge: {
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.panel,
  },
}));

export default SourceBadge;
