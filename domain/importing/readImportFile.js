import { strFromU8 } from 'fflate';
import { createBlankEntry } from '../entries';
import { getImpliedStamps } from '../exportFormat';
import { createHabit } from '../habits';
import { deriveId } from '../ids';
import { LOWEST_STAMP } from '../stamps';
import { readAmbleExport } from './ambleExport';
import { assertFileSize } from './limits';
import { readTrackerFile } from './readTrackerFile';

const SNIFF_BYTES = 256;

const toTrackerBundle = (
  format,
  { key, entries, archived, ...fields },
  { now, today },
) => {
  const id = deriveId('import', format, key);
  const firstDay = entries.reduce(
    (first, { day }) => Math.min(first, day),
    today,
  );
  return {
    habit: {
      ...createHabit(fields, { userId: null, today: firstDay, now }),
      id,
      archived,
      pauseTimes: archived ? [now] : [],
      updatedAt: LOWEST_STAMP,
    },
    entries: entries.map(item => {
      const entry = Object.assign(createBlankEntry(id, item.day), item);
      return Object.assign(entry, getImpliedStamps(entry, LOWEST_STAMP));
    }),
    rules: [],
    challenges: [],
  };
};

const readOtherTracker = async (bytes, { time, dateOrder, reportProgress }) => {
  const { format, habits, warnings } = await readTrackerFile(bytes, {
    dateOrder,
    today: time.today,
    reportProgress,
  });
  const bundles = [];
  for (const habit of habits) {
    // Distinct creation times carry the file's order to other devices.
    bundles.push(
      toTrackerBundle(format, habit, {
        ...time,
        now: time.now + bundles.length,
      }),
    );
    await reportProgress(1);
  }
  return { format, bundles, warnings };
};

const countEntries = (entries, predicate) =>
  entries.reduce((count, entry) => count + (predicate(entry) ? 1 : 0), 0);

/**
 * Reads any supported file, recognised by its content, or throws an ImportError.
 * Resolves to `{ format, bundles, warnings }`. A bundle is one habit with its
 * `entries`, `rules` and `challenges`, and its `dayCount` and `noteCount`.
 */
export const readImportFile = async (bytes, options) => {
  assertFileSize(bytes.length);
  const isJson = strFromU8(bytes.subarray(0, SNIFF_BYTES), true).match(
    /^(\xEF\xBB\xBF)?\s*\{/,
  );
  const content = await (isJson ? readAmbleExport : readOtherTracker)(
    bytes,
    options,
  );
  return {
    ...content,
    bundles: content.bundles.map(bundle => ({
      ...bundle,
      dayCount: countEntries(bundle.entries, entry => entry.completed),
      noteCount: countEntries(bundle.entries, entry => entry.note !== null),
    })),
  };
};
