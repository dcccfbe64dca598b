import { deriveId } from '../domain/ids';
import { ImportError } from '../domain/importing/ImportError';
import { assertFileSize } from '../domain/importing/limits';
import { mergeIncomingEntry, mergeIncomingRecord } from '../domain/merge';
import { i18n } from '../locales/i18n';
import {
  selectChallengeEvaluations,
  selectHabit,
  selectSignedInUserId,
} from '../store/selectors';
import { getChallengeWindow } from '../domain/challenges';
import { splitIntoChunks } from '../utils/collections';
import { createYielder } from '../utils/timeSlices';

const ENTRIES_PER_COMMIT = 1500;

/** Returns the words that the user sees for an error from this service. */
export const describeImportError = error =>
  error instanceof ImportError
    ? i18n.t(`importReport.errors.${error.code}`, error.details)
    : i18n.t('importReport.errors.unreadableFile');

/** Deletion is final, so a deleted habit returns under an id derived from its old one. */
const findRestorableId = (habits, id) =>
  habits[id]?.deleted ? findRestorableId(habits, deriveId('restored', id)) : id;

/** A challenge that the user has running here is newer than one that is running in the file. */
const conflictsWithRunningChallenge = ({ state, today }, habit, challenge) =>
  challenge.status === 'active' &&
  getChallengeWindow(challenge).last >= today &&
  selectChallengeEvaluations(state, habit, today).some(
    ({ status }) => status === 'active',
  );

/** Not every tracker's file tells a slip from a completion, so days never merge across kinds. */
const omitKindConflicts = (content, habits) => {
  const conflicts = content.bundles.filter(({ habit }) => {
    const local = habits[findRestorableId(habits, habit.id)];
    return content.format !== 'amble' && local && local.kind !== habit.kind;
  });
  if (conflicts.length === 0) {
    return content;
  }
  return {
    ...content,
    bundles: content.bundles.filter(bundle => !conflicts.includes(bundle)),
    warnings: [
      ...content.warnings,
      {
        code: 'otherKind',
        count: conflicts.length,
        name: conflicts[0].habit.name,
      },
    ],
  };
};

export const createImportService = ({
  store,
  database,
  wakeService,
  files,
  trackEvent,
}) => {
  /** Merges one habit in several commits. Each is idempotent, so an interrupted import can be repeated. */
  const importBundle = async (bundle, onEntriesImported) => {
    const habitId = findRestorableId(store.getState().habits, bundle.habit.id);
    const toChildId = id =>
      habitId === bundle.habit.id || id === null ? id : deriveId(habitId, id);

    const putIncoming = ({ state, putRecord }, collection, record) =>
      putRecord(
        collection,
        mergeIncomingRecord(state[collection][record.id], record),
      );

    const commitOrThrow = async compute => {
      if (!(await database.commit(compute))) {
        throw new ImportError('notSaved');
      }
    };

    await commitOrThrow(transaction => {
      const { state } = transaction;
      const { userId } = state.habits[habitId] ?? {
        userId: selectSignedInUserId(state),
      };
      putIncoming(transaction, 'habits', {
        ...bundle.habit,
        id: habitId,
        userId,
      });
    });

    for (const entries of splitIntoChunks(bundle.entries, ENTRIES_PER_COMMIT)) {
      await commitOrThrow(({ state, updateEntry }) => {
        for (const entry of selectHabit(state, habitId) ? entries : []) {
          const incoming = entry.ruleId
            ? { ...entry, ruleId: toChildId(entry.ruleId) }
            : entry;
          updateEntry(habitId, entry.day, local =>
            mergeIncomingEntry(local, incoming),
          );
        }
      });
      await onEntriesImported(entries.length);
    }

    // Challenges go last, so that none is judged on part of the entries.
    await commitOrThrow(transaction => {
      const habit = selectHabit(transaction.state, habitId);
      if (!habit) {
        return;
      }
      const putChild = (collection, record) =>
        putIncoming(transaction, collection, {
          ...record,
          id: toChildId(record.id),
          habitId,
          userId: habit.userId,
        });
      bundle.rules.forEach(rule => putChild('rules', rule));
      bundle.challenges
        .filter(
          challenge =>
            !conflictsWithRunningChallenge(transaction, habit, challenge),
        )
        .forEach(challenge => putChild('challenges', challenge));
    });
  };

  return {
    /** Resolves to the chosen file's bytes, or null if the user cancels. */
    pickFile: () => files.pickFile(assertFileSize),

    /** Reads a file without changing anything. Resolves to the content for `applyImport`. */
    async previewImport(bytes, { dateOrder, onProgress } = {}) {
      const { readImportFile } =
        await import('../domain/importing/readImportFile');
      const content = await readImportFile(bytes, {
        dateOrder,
        time: database.getTime(),
        reportProgress: createYielder(onProgress),
      });
      return omitKindConflicts(content, store.getState().habits);
    },

    async applyImport({ bundles }, onProgress) {
      trackEvent('data_imported');
      const reportProgress = createYielder(onProgress);
      const totalCount = bundles.reduce(
        (sum, { entries }) => sum + entries.length,
        0,
      );
      let importedCount = 0;
      for (const bundle of bundles) {
        await importBundle(bundle, entryCount => {
          importedCount += entryCount;
          return reportProgress(importedCount / totalCount);
        });
      }
      await wakeService.wake();
    },
  };
};
