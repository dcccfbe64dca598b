import { foldText } from './text';

export const toSearchableNote = ({ habitId, day, note, effort }) => ({
  habitId,
  day,
  note,
  effort,
  foldedNote: foldText(note),
});

/** Returns the notes that contain every word of `query`, ignoring case and accents. */
export const searchNotes = (notes, query) => {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return notes.filter(({ foldedNote }) =>
    words.every(word => foldedNote.includes(word)),
  );
};
