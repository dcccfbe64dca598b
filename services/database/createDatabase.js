import { createCalendar } from '../../domain/calendar';
import { createId } from '../../domain/ids';
import { createBufferedStorage } from '../../repositories/bufferedStorage';
import { createDeviceRepository } from '../../repositories/deviceRepository';
import {
  createOwnerRepository,
  isKeyOfOtherAccount,
} from '../../repositories/ownerRepository';
import { createPageRepository } from '../../repositories/pageRepository';
import { NewerFormatError } from '../../repositories/storageFormat';
import { DEVICE_DEFAULTS } from '../../store/appStore';
import { createTransaction } from './transaction';
import { transferHabits } from './transferHabits';
import { writeChanges } from './writeChanges';

// Enough cards to fill the tallest tablet.
const FIRST_SCREEN_HABITS = 10;

const mergeData = (left, right) =>
  Object.fromEntries(
    Object.keys(left).map(name => [name, { ...left[name], ...right[name] }]),
  );

/** Joins the store to the repositories. Every change to the data passes through `commit`. */
export const createDatabase = ({ store, storage, clock }) => {
  const setFlag = (name, value) => {
    if (store.getState()[name] !== value) {
      store.setState({ [name]: value });
    }
  };

  const buffer = createBufferedStorage(storage, isSaved =>
    setFlag('hasUnsavedChanges', !isSaved),
  );
  const deviceRepository = createDeviceRepository(buffer);
  const ownerRepository = createOwnerRepository(buffer);
  const pageRepository = createPageRepository(buffer);
  const repositories = {
    buffer,
    deviceRepository,
    ownerRepository,
    pageRepository,
  };

  // Set while the store opens or changes owner. Transactions wait for it.
  let exclusiveTask = null;

  const runExclusively = async task => {
    while (exclusiveTask) {
      await exclusiveTask;
    }
    const result = task();
    const releaseLock = () => {
      exclusiveTask = null;
    };
    exclusiveTask = result.then(releaseLock, releaseLock);
    return result;
  };

  const getTime = ({ settings } = store.getState(), now = clock.now()) => {
    const calendar = createCalendar(clock.getUtcOffset, settings.dayEndHour);
    return { now, calendar, today: calendar.getDay(now) };
  };

  /** Signed out, the habits of no account show beside those that an account kept here. */
  const loadVisibleData = async ({ userId, isSignedIn }, includesId) => {
    const data = await ownerRepository.loadOwner(userId, includesId);
    return userId === null || isSignedIn
      ? data
      : mergeData(data, await ownerRepository.loadOwner(null, includesId));
  };

  /** The first habits reach the store while the status is still 'loading', so that Today can draw them. */
  const open = () =>
    runExclusively(async () => {
      try {
        const documents = await deviceRepository.loadDocuments(DEVICE_DEFAULTS);
        const { session, layout } = documents;
        layout.deviceId ??= createId();
        const firstIds = layout.habitOrder.slice(0, FIRST_SCREEN_HABITS);
        const isFirst = id => firstIds.includes(id);

        const firstData = await loadVisibleData(session, isFirst);
        const { today } = getTime(documents);
        store.setState({ ...documents, ...firstData, today });

        const otherData = await loadVisibleData(session, id => !isFirst(id));
        store.setState({ ...mergeData(firstData, otherData), status: 'ready' });
      } catch (error) {
        const isNewer = error instanceof NewerFormatError;
        store.setState({ status: isNewer ? 'newerFormat' : 'unreadable' });
      }
    });

  const runTransaction = async (compute, finish) => {
    const now = clock.now();
    for (;;) {
      while (exclusiveTask) {
        await exclusiveTask;
      }
      const state = store.getState();
      if (state.status !== 'ready') {
        throw new Error(
          `Cannot run a transaction while status is "${state.status}"`,
        );
      }
      const { transaction, outcome } = createTransaction(
        state,
        getTime(state, now),
        pageRepository,
      );
      const result = compute(transaction);
      if (outcome.missingPages.length === 0) {
        const finished = finish(result, outcome, state);
        pageRepository.trimCache();
        setFlag(
          'hasUnreadablePages',
          state.hasUnreadablePages || outcome.hasUnreadablePages,
        );
        return finished;
      }
      await pageRepository.loadPages(outcome.missingPages);
    }
  };

  /** Resolves to the result of `compute(transaction)`, which may run more than once. */
  const query = compute => runTransaction(compute, result => result);

  /**
   * Applies the writes of `compute(transaction)`, which may run more than once,
   * to the store at once and then saves them atomically. Resolves to whether
   * they are saved. A failed save stays in memory and is retried.
   */
  const commit = compute =>
    runTransaction(compute, async (_, outcome, state) => {
      const update = writeChanges(state, outcome.changes, repositories);
      const save = buffer.flush();
      if (Object.keys(update).length > 0) {
        store.setState(update);
      }
      return (await save) && !outcome.hasRejectedWrites;
    });

  /**
   * Switches to `session`. With `handover`, the store of owner `from` is removed in
   * the same atomic save, after its habits are merged into owner `to`, if given.
   */
  const switchSession = (session, handover) =>
    runExclusively(async () => {
      if (handover?.to !== undefined) {
        await transferHabits(handover, repositories);
      }
      const data = await loadVisibleData(session);
      deviceRepository.writeDocument('session', session);
      if (handover) {
        ownerRepository.clearIndex(handover.from);
      }
      const isSaved = await buffer.flush();
      if (handover && isSaved) {
        // The keys are unreachable already, and the next handover removes any that remain.
        await ownerRepository.removeKeys(handover.from).catch(() => {});
      }
      await pageRepository.clearCache();
      store.setState({ ...data, session });
    });

  /** Leaves out the stores of other accounts, as far as the session can be read. */
  const readRawValues = async () => {
    const values = await buffer.readAll();
    const session = deviceRepository.findDocument(values, 'session');
    return Object.fromEntries(
      Object.entries(values).filter(
        ([key]) => !session || !isKeyOfOtherAccount(key, session.userId),
      ),
    );
  };

  return {
    open,
    query,
    commit,
    switchSession,
    getTime,
    /** Resolves once the store has finished opening or changing owner. */
    waitUntilIdle: async () => exclusiveTask,
    /** Saves what a failed save left in memory, and reads unreadable pages again. */
    async retryStorage() {
      await pageRepository.clearCache();
      setFlag('hasUnreadablePages', false);
      return buffer.flush();
    },
    flush: buffer.flush,
    readRawValues,
    stop: buffer.stop,
  };
};
