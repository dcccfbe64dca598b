import { EXPORT_FORMAT, EXPORT_VERSION } from '../exportFormat';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH, countCodePoints } from '../text';
import { createEntryParser } from './ambleEntries';
import {
  RECORD_SCHEMAS,
  completeChallenge,
  completeHabit,
  completeRule,
} from './ambleRecords';
import { ImportError } from './ImportError';
import { assertEntryCount, assertHabitCount } from './limits';
import { scaleProgress } from './progress';
import { openTextChunks } from './textChunks';

const DECODING_SHARE = 0.2;

const decodeText = async (bytes, reportProgress) => {
  const { chunkCount, decodeChunk } = openTextChunks(bytes);
  const parts = [];
  for (let index = 0; index < chunkCount; index += 1) {
    parts.push(decodeChunk(index));
    await reportProgress(index / chunkCount);
  }
  return parts.join('');
};

const parseDocument = text => {
  let document;
  try {
    document = JSON.parse(text);
  } catch {
    throw new ImportError('damagedJson');
  }
  if (
    document.format !== EXPORT_FORMAT ||
    !Number.isInteger(document.version)
  ) {
    throw new ImportError('unknownFormat');
  }
  if (document.version > EXPORT_VERSION) {
    throw new ImportError('newerFormat');
  }
  return document;
};

const readList = (document, listName, fallback) => {
  const items = document[listName] ?? fallback;
  if (!Array.isArray(items)) {
    throw new ImportError('absentList', { listName });
  }
  return items;
};

const createRecordParser = listName => (item, index) => {
  try {
    return RECORD_SCHEMAS[listName].validateSync(item, { stripUnknown: true });
  } catch (error) {
    throw new ImportError('invalidRecord', {
      listName,
      position: index + 1,
      field: error.path || 'id',
    });
  }
};

const isTooLong = (text, maxLength) =>
  text?.length > maxLength && countCodePoints(text.trim()) > maxLength;

/** Reads Amble's own export into `{ format, bundles, warnings }`, as `readImportFile` describes. */
export const readAmbleExport = async (bytes, { time, reportProgress }) => {
  const document = parseDocument(
    await decodeText(bytes, scaleProgress(reportProgress, 0, DECODING_SHARE)),
  );
  const reportReadProgress = scaleProgress(reportProgress, DECODING_SHARE, 1);
  const lists = {
    habits: readList(document, 'habits'),
    entries: readList(document, 'entries'),
    rules: readList(document, 'rules', []),
    challenges: readList(document, 'challenges', []),
    undone: readList(document, 'undone', []),
  };
  const itemCount = Object.values(lists).reduce(
    (sum, items) => sum + items.length,
    0,
  );
  assertHabitCount(lists.habits.length);
  assertEntryCount(itemCount - lists.habits.length);

  let readCount = 0;
  const readItems = async (listName, createParser, addItem) => {
    const parseItem = createParser(listName);
    const items = lists[listName];
    for (let index = 0; index < items.length; index += 1) {
      if (items[index]?.deleted !== true) {
        addItem(parseItem(items[index], index));
      }
      readCount += 1;
      if (readCount % 50 === 0) {
        await reportReadProgress(readCount / itemCount);
      }
    }
  };

  const bundleById = new Map();
  let orphanCount = 0;
  const addTo = (listName, complete) => child => {
    const bundle = bundleById.get(child.habitId);
    if (bundle) {
      bundle[listName].push(
        complete ? complete(child, bundle.habit, time) : child,
      );
    } else {
      orphanCount += 1;
    }
  };

  const shortenedNames = [];
  await readItems('habits', createRecordParser, parsed => {
    const habit = completeHabit(parsed, time);
    bundleById.set(habit.id, { habit, entries: [], rules: [], challenges: [] });
    if (isTooLong(parsed.name, MAX_NAME_LENGTH)) {
      shortenedNames.push(habit.name);
    }
  });
  await readItems('rules', createRecordParser, addTo('rules', completeRule));
  await readItems(
    'challenges',
    createRecordParser,
    addTo('challenges', completeChallenge),
  );
  await readItems('entries', createEntryParser, addTo('entries'));
  await readItems('undone', createEntryParser, addTo('entries'));

  const longNotes = lists.entries.filter(({ note }) =>
    isTooLong(note, MAX_NOTE_LENGTH),
  );
  const warnings = [
    {
      code: 'namesShortened',
      count: shortenedNames.length,
      limit: MAX_NAME_LENGTH,
      name: shortenedNames[0],
    },
    { code: 'notesShortened', count: longNotes.length, limit: MAX_NOTE_LENGTH },
    { code: 'recordsWithoutHabit', count: orphanCount },
  ].filter(warning => warning.count > 0);
  return { format: 'amble', bundles: [...bundleById.values()], warnings };
};
