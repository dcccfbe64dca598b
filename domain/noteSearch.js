import { foldText } from './text';

/** Returns the notes that contain every word of `query`, newest first. */
export const searchNotes = (notes, query) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return notes
    .filter(({ foldedNote }) => words.every(word => foldedNote.includes(word)))
    .sort((left, right) => right.day - left.day);
};
