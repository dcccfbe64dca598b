import { defineStyles } from '../../context/ThemeContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const TEXT_COLORS = {
  primary: 'onBrand',
  secondary: 'text',
  quiet: 'accentText',
  header: 'onBrandPill',
};

const PillButton = ({ label, icon, variant = 'primary', style, ...props }) => {
  const styles = useStyles();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable style={[styles.pill, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyBold" color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
  },
  primary: { minHeight: 48, backgroundColor: colors.brand },
  secondary: { minHeight: 48, backgroundColor: colors.control },
  header: { backgroundColor: colors.brandPill },
}));

export default PillButton;
