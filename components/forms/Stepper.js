import { AccessibilityInfo } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Row from '../common/Row';

/** Steps an integer from `min` to `max`, and shows it as `formatValue(value)`. */
const Stepper = ({ label, value, min, max, formatValue, onChange }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const stepTo = nextValue => {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  };
  const renderButton = (icon, labelKey, nextValue) => (
    <IconButton
      icon={icon}
      color="text"
      label={t(labelKey, { label })}
      disabled={nextValue < min || nextValue > max}
      style={styles.button}
      onPress={() => stepTo(nextValue)}
    />
  );
  return (
    <Row>
      {renderButton('minus', 'common.decrease', value - 1)}
      <AppText variant="label" isCentered style={styles.value}>
        {formatValue(value)}
      </AppText>
      {renderButton('plus', 'common.increase', value + 1)}
    </Row>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  button: { backgroundColor: colors.control },
  value: { flex: 1 },
}));

export default Stepper;
