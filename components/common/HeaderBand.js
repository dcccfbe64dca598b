import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { PAGE_PADDING, RADIUS } from '../../theme/metrics';
import AppText from './AppText';
import Heading from './Heading';
import IconButton from './IconButton';

const VERTICAL_PADDING = 12;

/** The green band at the top of every screen. `children` are its actions. */
const HeaderBand = ({ title, subtitle, onBack, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + VERTICAL_PADDING,
    paddingLeft: insets.left + (onBack ? 4 : PAGE_PADDING + 4),
    paddingRight: insets.right + PAGE_PADDING,
  };
  return (
    <View style={[styles.band, padding]}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          color="onBrand"
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        <Heading level={1} variant="title" color="onBrand" numberOfLines={2}>
          {title}
        </Heading>
        {subtitle ? (
          <AppText variant="grid" color="onBrandMuted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  band: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingBottom: VERTICAL_PADDING,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.brand,
  },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
}));

export default HeaderBand;
