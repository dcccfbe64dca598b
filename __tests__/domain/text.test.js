import { searchNotes, toSearchableNote } from '../../domain/noteSearch';
import { normalizeNote, truncateText } from '../../domain/text';

const FAMILY = '👨‍👩‍👧‍👦';

test('the limit counts code points', () => {
  const note = `${'a'.repeat(139)}🪥`;
  expect(normalizeNote(note)).toBe(note);
});

test.each([FAMILY, '🇳🇱', '👍🏽'])(
  '%s is dropped whole when it straddles the limit',
  emoji => {
    expect(truncateText(`abc${emoji}`, 4)).toBe('abc');
  },
);

test('line breaks become spaces', () => {
  expect(normalizeNote('one\r\ntwo\nthree')).toBe('one two three');
});

test('half an emoji is dropped', () => {
  expect(normalizeNote('run \ud83d')).toBe('run');
});

test('a note of only spaces is no note', () => {
  expect(normalizeNote(' \n ')).toBeNull();
});

test.each([
  ['cafe', 'At the CAFÉ'],
  ['CAFÉ', 'at the cafe'],
  ['strasse', 'Lange Straße'],
  ['lodz', 'Łódź'],
  ['knee sore', 'Sore left knee'],
  ['(5k)', 'Run (5k)'],
])('searching for "%s" finds "%s" only', (query, note) => {
  const notes = [note, 'Something else'].map(text =>
    toSearchableNote({ note: text }),
  );
  expect(searchNotes(notes, query).map(match => match.note)).toEqual([note]);
});
