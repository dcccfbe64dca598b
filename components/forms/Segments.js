import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { TOUCH_TARGET } from '../../theme/metrics';
import Choice from './Choice';

/** Chooses one of a few `values`, whose words come from `getLabel(value)`. */
const Segments = ({ label, values, value, getLabel, onChange }) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map(option => (
        <Choice
          key={option}
          label={getLabel(option)}
          isSelected={option === value}
          style={styles.segment}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.control,
  },
  segment: { flexGrow: 1, paddingHorizontal: 8 },
}));

export default Segments;
