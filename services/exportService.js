import { resolveChallenge } from '../domain/challenges';
import { toDateKey } from '../domain/days';
import { isEntryDeleted } from '../domain/entries';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  toExportedEntry,
  toExportedRecord,
  toIsoTime,
} from '../domain/exportFormat';
import { listChildren } from '../domain/records';
import { listPages } from '../domain/summary';
import {
  selectChallengeEvaluations,
  selectOrderedHabits,
  selectSummary,
} from '../store/selectors';
import { splitIntoChunks } from '../utils/collections';

const PAGES_PER_PART = 40;

const listResolvedChallenges = (state, habit, time) =>
  selectChallengeEvaluations(state, habit, time.today).map(evaluation =>
    resolveChallenge(evaluation, time),
  );

export const createExportService = ({
  database,
  historyService,
  files,
  trackEvent,
}) => {
  /** Resolves to the export's JSON text in parts, so that no string holds a whole history. */
  const buildExport = async onProgress => {
    const state = await database.query(transaction => transaction.state);
    const time = database.getTime();
    const habits = selectOrderedHabits(state);
    const entryParts = [];
    const undone = [];

    const appendEntries = entries => {
      for (const { habitId, day } of entries.filter(
        entry => entry.autoUndone,
      )) {
        undone.push({ habitId, date: toDateKey(day) });
      }
      const exported = entries
        .filter(entry => !isEntryDeleted(entry))
        .map(toExportedEntry);
      if (exported.length > 0) {
        const separator = entryParts.length > 0 ? ',' : '';
        entryParts.push(separator + JSON.stringify(exported).slice(1, -1));
      }
    };
    const pages = habits.flatMap(({ id: habitId }) =>
      listPages(selectSummary(state, habitId)).map(page => ({ habitId, page })),
    );
    await historyService.scanPages(pages, appendEntries, onProgress);

    const records = JSON.stringify({
      format: EXPORT_FORMAT,
      version: EXPORT_VERSION,
      exportedAt: toIsoTime(time.now),
      habits: habits.map(toExportedRecord),
      rules: habits
        .flatMap(habit => listChildren(state.rules, habit.id))
        .map(toExportedRecord),
      challenges: habits
        .flatMap(habit => listResolvedChallenges(state, habit, time))
        .map(toExportedRecord),
      undone,
    });
    return [
      `${records.slice(0, -1)},"entries":[`,
      ...splitIntoChunks(entryParts, PAGES_PER_PART).map(chunk =>
        chunk.join(''),
      ),
      ']}',
    ];
  };

  return {
    buildExport,

    async shareExport(onProgress) {
      trackEvent('data_exported');
      const parts = await buildExport(onProgress);
      await files.shareJsonFile(
        `amble-${toDateKey(database.getTime().today)}.json`,
        parts,
      );
    },

    /** Shares every stored value as it is, for a store that cannot be opened. */
    async shareRawData() {
      const values = await database.readRawValues();
      await files.shareJsonFile('amble-stored-data.json', [
        JSON.stringify(values),
      ]);
    },
  };
};
