import { View } from 'react-native';
import AppText from '../components/common/AppText';
import Icon from '../components/common/Icon';
import Touchable from '../components/common/Touchable';
import { defineStyles } from '../context/ThemeContext';
import { useTranslation } from '../context/TranslationContext';

const TABS = {
  Today: { labelKey: 'common.today', icon: 'check-circle' },
  Settings: { labelKey: 'settings.title', icon: 'cog' },
};

const TabBar = ({ state, navigation, insets }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const isActive = index === state.index;
        const { labelKey, icon } = TABS[name];
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isActive}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}
          >
            {isActive && <View style={styles.indicator} />}
            <Icon name={isActive ? icon : `${icon}-outline`} color="onBrand" />
            <AppText variant={isActive ? 'gridBold' : 'grid'} color="onBrand">
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
  tab: {
    flex: 1,
    maxWidth: 200,
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: 6,
  },
  indicator: {
    position: 'absolute',
    top: 3,
    width: 42,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.onBrand,
  },
}));

export default TabBar;
