import { TextInput, View } from 'react-native';
import { defineStyles, useTheme } from '../../context/ThemeContext';
import { countCodePoints, toSingleLine, truncateText } from '../../domain/text';
import { RADIUS, TEXT_VARIANTS } from '../../theme/metrics';
import Field from './Field';

const COUNTER_THRESHOLD = 0.75;

/** `maxCodePoints` replaces `maxLength`, which counts UTF-16 units and can cut an emoji. */
const TextField = ({
  label,
  hint,
  error,
  value,
  maxCodePoints,
  trailing,
  onChangeText,
  ...inputProps
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const length = countCodePoints(value);
  const isNearLimit = length >= maxCodePoints * COUNTER_THRESHOLD;
  const handleChangeText = text =>
    onChangeText(
      maxCodePoints ? truncateText(toSingleLine(text), maxCodePoints) : text,
    );
  return (
    <Field
      label={label}
      error={error}
      hint={isNearLimit ? `${length}/${maxCodePoints}` : hint}
    >
      <View style={styles.box}>
        <TextInput
          aria-label={label}
          value={value}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          style={styles.input}
          onChangeText={handleChangeText}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
};

const useStyles = defineStyles(({ colors, textScale }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADIUS.input,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.input.font,
    fontSize: TEXT_VARIANTS.input.size * textScale,
  },
}));

export default TextField;
