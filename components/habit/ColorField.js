import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { HABIT_COLORS } from '../../domain/habitColors';
import { getHabitTones } from '../../theme/habitTones';
import SwatchGrid from './SwatchGrid';

const ColorField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const options = Object.entries(HABIT_COLORS).map(([name, hex]) => ({
    value: hex,
    label: t(`habit.colors.${name}`),
    content: (
      <View
        style={[
          styles.swatch,
          { backgroundColor: getHabitTones(hex, scheme).tone },
        ]}
      />
    ),
  }));
  return (
    <SwatchGrid
      label={t('habit.form.color')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
};

const styles = StyleSheet.create({
  swatch: { width: 32, height: 32, borderRadius: 16 },
});

export default ColorField;
