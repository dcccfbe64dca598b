import { number } from 'yup';

// A numeric keypad types the digits of its locale: Arabic, Persian, Devanagari or Bengali.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

const toAsciiDigit = character => {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find(
    start => codePoint >= start && codePoint <= start + 9,
  );
  return zero ? String(codePoint - zero) : character;
};

/** Returns the whole number typed in `text`, or NaN. */
export const parseInteger = text => {
  const digits = Array.from(String(text).trim(), toAsciiDigit).join('');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
};

export const createIntegerSchema = (min, max, message) =>
  number()
    .transform((_, text) => parseInteger(text))
    .typeError(message)
    .required(message)
    .min(min, message)
    .max(max, message);
