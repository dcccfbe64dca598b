import { Text } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { TEXT_VARIANTS } from '../../theme/metrics';

const LINE_HEIGHT_RATIO = 1.3;
const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'accentText',
  'notice',
  'onBrand',
  'onBrandMuted',
  'onBrandPill',
  'onSelected',
  'onHabit',
];

/** `variant` is a key of TEXT_VARIANTS, and `color` one of TEXT_COLORS. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        styles[variant],
        styles[color],
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = defineStyles(({ colors, textScale }) => {
  const styles = { centered: { textAlign: 'center' } };
  for (const [name, { size, font, maxScale = Infinity }] of Object.entries(
    TEXT_VARIANTS,
  )) {
    const fontSize = size * Math.min(textScale, maxScale);
    styles[name] = {
      fontFamily: font,
      fontSize,
      lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO),
      flexShrink: 1,
      maxWidth: '100%',
    };
  }
  for (const name of TEXT_COLORS) {
    styles[name] = { color: colors[name] };
  }
  return styles;
});

export default AppText;
