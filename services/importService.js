import { getChallengeWindow } from '../domain/challenges';
import { ImportError } from '../domain/importing/ImportError';
import { assertFileSize } from '../domain/importing/limits';
import { findRestorableId, rekeyBundle } from '../domain/restoration';
import { i18n } from '../locales/i18n';
import {
  selectHabit,
  selectHasActiveChallenge,
  selectSignedInUserId,
} from '../store/selectors';
import { splitIntoChunks } from '../utils/collections';
import { createYielder } from '../utils/timeSlices';
import { putIncomingEntries, putIncomingRecords } from './incomingData';

const ENTRIES_PER_COMMIT = 1500;

/** Returns the words that the user sees for an error from this service. */
export const describeImportError = error =>
  error instanceof ImportError
    ? i18n.t(`importReport.errors.${error.code}`, error.details)
    : i18n.t('importReport.errors.unreadableFile');

/** A challenge that the user has running here is newer than one that is running in the file. */
const conflictsWithRunningChallenge = ({ state, today }, challenge) =>
  challenge.status === 'active' &&
  getChallengeWindow(challenge).last >= today &&
  selectHasActiveChallenge(state, selectHabit(state, challenge.habitId), today);

/** Not every tracker's file tells a slip from a completion, so days never merge across kinds. */
const omitKindConflicts = (content, habits) => {
  const conflicts = content.bundles.filter(({ habit }) => {
    const local = habits[findRestorableId(id => habits[id], habit.id)];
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
  const importBundle = async (bundle, session, onEntriesImported) => {
    const { habits } = store.getState();
    const { habit, entries, rules, challenges } = rekeyBundle(
      bundle,
      id => habits[id],
    );
    const { userId } = habits[habit.id] ?? {
      userId: selectSignedInUserId({ session }),
    };

    const commitOrThrow = async compute => {
      const isSaved = await database.commit(transaction => {
        if (transaction.state.session !== session) {
          throw new ImportError('accountChanged');
        }
        if (!transaction.state.habits[habit.id]?.deleted) {
          compute(transaction);
        }
      });
      if (!isSaved) {
        throw new ImportError('notSaved');
      }
    };

    await commitOrThrow(transaction =>
      putIncomingRecords(transaction, 'habits', [habit], userId),
    );
    for (const chunk of splitIntoChunks(entries, ENTRIES_PER_COMMIT)) {
      await commitOrThrow(transaction =>
        putIncomingEntries(transaction, chunk),
      );
      await onEntriesImported(chunk.length);
    }
    // Challenges go last, so that none is judged on part of the entries.
    await commitOrThrow(transaction => {
      const accepted = challenges.filter(
        challenge => !conflictsWithRunningChallenge(transaction, challenge),
      );
      putIncomingRecords(transaction, 'rules', rules, userId);
      putIncomingRecords(transaction, 'challenges', accepted, userId);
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
      const session = await database.query(({ state }) => state.session);
      let importedCount = 0;
      for (const bundle of bundles) {
        await importBundle(bundle, session, entryCount => {
          importedCount += entryCount;
          return reportProgress(importedCount / totalCount);
        });
      }
      await wakeService.wake();
    },
  };
};
