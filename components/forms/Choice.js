import { defineStyles } from '../../context/ThemeContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** One pill of a ChoiceGroup or of Segments. */
const Choice = ({
  label,
  spokenLabel,
  role = 'radio',
  isSelected,
  style,
  onPress,
}) => {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={spokenLabel}
      style={[styles.choice, isSelected && styles.selected, style]}
      onPress={onPress}
    >
      <AppText
        variant="bodyBold"
        color={isSelected ? 'onSelected' : 'textSecondary'}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  choice: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.selected },
}));

export default Choice;
