import createEmojiRegex from 'emoji-regex';

export const MAX_NAME_LENGTH = 60;
export const MAX_NOTE_LENGTH = 140;

const LINE_BREAKS = /[\r\n\v\f\u0085\u2028\u2029]+/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Unicode normalization does not decompose these letters.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
};
const UNDECOMPOSED_LETTERS = /[ßæœøłđıς]/g;

export const countCodePoints = text => Array.from(text).length;

/** Replaces line breaks with spaces and drops unpaired surrogates, which Firestore cannot store. */
export const toSingleLine = text =>
  text
    .replace(LINE_BREAKS, ' ')
    .replace(SURROGATES, match => (match.length === 2 ? match : ''));

/** Cuts `text` to at most `maxLength` code points, never inside an emoji sequence. */
export const truncateText = (text, maxLength) => {
  if (text.length <= maxLength) {
    return text;
  }
  const cutIndex = Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('').length;
  for (const match of text.matchAll(createEmojiRegex())) {
    if (match.index + match[0].length > cutIndex) {
      return text.slice(0, Math.min(match.index, cutIndex));
    }
  }
  return text.slice(0, cutIndex);
};

/** Returns `text` in the form that is stored: one trimmed line within `maxLength`. */
export const normalizeText = (text, maxLength) =>
  truncateText(toSingleLine(text).trim(), maxLength).trim();

/** Returns the stored form of a note, or null for an empty one. */
export const normalizeNote = note =>
  normalizeText(note ?? '', MAX_NOTE_LENGTH) || null;

export const listEmoji = text => text.match(createEmojiRegex()) ?? [];

/** Removes case and accents, for comparison. */
export const foldText = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(UNDECOMPOSED_LETTERS, letter => BASE_LETTERS[letter]);
