import { useTranslation } from '../../context/TranslationContext';
import { listEmoji } from '../../domain/text';
import AppText from '../common/AppText';
import TextField from '../forms/TextField';
import SwatchGrid from './SwatchGrid';

const SUGGESTIONS = [
  '🌱',
  '📚',
  '🚶',
  '🏃',
  '🧘',
  '💧',
  '🥦',
  '😴',
  '✍️',
  '🎹',
  '🎨',
  '💊',
  '🧹',
  '💰',
  '📱',
  '☕',
  '🍺',
  '🚬',
];

const OPTIONS = SUGGESTIONS.map(emoji => ({
  value: emoji,
  label: emoji,
  content: <AppText variant="emoji">{emoji}</AppText>,
}));

/** Offers suggestions, and a field that takes any emoji from the system keyboard. */
const EmojiField = ({ value, onChange }) => {
  const { t } = useTranslation();
  const handleChangeText = text => {
    const typedEmoji = listEmoji(text).find(emoji => emoji !== value);
    onChange(typedEmoji ?? (text === '' ? SUGGESTIONS[0] : value));
  };
  return (
    <>
      <SwatchGrid
        label={t('habit.form.emoji')}
        options={OPTIONS}
        value={value}
        onChange={onChange}
      />
      <TextField
        label={t('habit.form.otherEmoji')}
        value={SUGGESTIONS.includes(value) ? '' : value}
        autoCorrect={false}
        onChangeText={handleChangeText}
      />
    </>
  );
};

export default EmojiField;
