import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { TOUCH_TARGET } from '../../theme/metrics';
import Touchable from '../common/Touchable';
import Field from '../forms/Field';

const COLUMN_COUNT = 6;

/** Chooses one of `options`, each `{ value, label, content }`, from a grid of round swatches. */
const SwatchGrid = ({ label, options, value, onChange }) => {
  const styles = useStyles();
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={styles.cell}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.ring,
                option.value === value && styles.selectedRing,
              ]}
            >
              {option.content}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 4 },
  cell: {
    width: `${Math.floor(1000 / COLUMN_COUNT) / 10}%`,
    alignItems: 'center',
  },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.selected, backgroundColor: colors.panel },
}));

export default SwatchGrid;
