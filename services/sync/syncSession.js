import { watchFields } from '../../store/appStore';
import { selectQueuedCount } from '../../store/syncSelectors';
import { coalesce } from '../../utils/coalesce';
import { pickChangedFields } from '../../utils/collections';
import { applyRemoteChanges } from './applyRemoteChanges';
import { BULK_CHANGE_COUNT } from './downloadBacklog';
import { startPuller } from './puller';
import { createPusher } from './pusher';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300000;

/** Keeps the store of `userId` in step with the cloud, and reports it in `state.sync`. */
export const createSyncSession = ({
  userId,
  cloud,
  store,
  database,
  wake,
  onAccountDeleted,
}) => {
  const cloudRepository = cloud.openCloudRepository(userId);
  let isStopped = false;
  let puller;
  let isUploadingBulk = false;
  let receivedBatches = [];
  let retryTimer;
  let retryDelay = FIRST_RETRY_DELAY_MS;

  const getSync = () => store.getState().sync;

  const getQueuedCount = () => selectQueuedCount(store.getState());

  const updateSync = fields => {
    if (
      !isStopped &&
      Object.keys(pickChangedFields(fields, getSync())).length > 0
    ) {
      store.setState({ sync: { ...getSync(), ...fields } });
    }
  };

  const commitReceivedBatches = coalesce(async () => {
    const batches = receivedBatches;
    receivedBatches = [];
    // Entries go last, so that each is reviewed against the latest habits and rules.
    const recordBatches = batches.filter(
      batch => batch.collection !== 'entries',
    );
    const entryBatches = batches.filter(
      batch => batch.collection === 'entries',
    );
    await database.commit(transaction => {
      if (!isStopped) {
        [...recordBatches, ...entryBatches].forEach(batch =>
          applyRemoteChanges(transaction, batch),
        );
      }
    });
    if (
      getSync().isCaughtUp &&
      recordBatches.some(batch => batch.documents.length > 0)
    ) {
      wake();
    }
  });

  const receiveChanges = batch => {
    receivedBatches.push(batch);
    return commitReceivedBatches();
  };

  const disconnect = () => {
    puller?.stop();
    isUploadingBulk = false;
    clearTimeout(retryTimer);
    updateSync({ isCaughtUp: false });
    cloudRepository.setNetworkEnabled(false);
  };

  const retryLater = () => {
    if (!isStopped) {
      updateSync({ problem: 'unreachable' });
      disconnect();
      retryTimer = setTimeout(() => {
        retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
        connect();
      }, retryDelay);
    }
  };

  // A write made while a listener attaches can go undelivered, so pushing waits for the listeners.
  const canPush = () => !isStopped && getSync().isCaughtUp;

  const handleBatchSent = documentCount => {
    const queuedCount = getQueuedCount();
    if (queuedCount === 0) {
      return;
    }
    updateSync({
      sentCount: getSync().sentCount + documentCount,
      problem: null,
    });
    if (canPush() && !isUploadingBulk && queuedCount > BULK_CHANGE_COUNT) {
      isUploadingBulk = true;
      puller.stopWatchingEntries();
    }
  };

  const pusher = createPusher({
    userId,
    database,
    cloudRepository,
    canPush,
    receiveChanges,
    onProgress: handleBatchSent,
  });

  const finishPush = hasRefusals => {
    if (!canPush() || (!hasRefusals && getQueuedCount() > 0)) {
      return;
    }
    retryDelay = FIRST_RETRY_DELAY_MS;
    if (isUploadingBulk) {
      connect();
    } else {
      updateSync({
        sentCount: 0,
        receivedCount: 0,
        totalCount: 0,
        problem: hasRefusals ? 'refused' : null,
      });
    }
  };

  const push = () => pusher.pushQueue().then(finishPush, retryLater);

  const handleCaughtUp = () => {
    updateSync({ isCaughtUp: true, caughtUpDay: database.getTime().today });
    push();
    wake();
  };

  const handlePullError = async error => {
    retryLater();
    const isDeleted =
      error.code === 'permission-denied' &&
      (await cloudRepository.isAccountDeleted().catch(() => false));
    if (isDeleted && !isStopped) {
      onAccountDeleted();
    }
  };

  /** Cycles the network, which skips the SDK's backoff and revives a stuck listener. */
  const connect = () => {
    disconnect();
    if (!store.getState().isOnline) {
      return;
    }
    cloudRepository.setNetworkEnabled(true);
    pusher.forgetRefusals();
    puller = startPuller({
      cloudRepository,
      receiveChanges,
      getServerTime: cloud.identityRepository.getServerTime,
      getCursor: collection => store.getState().cursors[collection] ?? 0,
      onProgress: progress => updateSync({ ...progress, problem: null }),
      onCaughtUp: handleCaughtUp,
      onError: handlePullError,
    });
  };

  const unwatchData = watchFields(
    store,
    ['habits', 'rules', 'challenges', 'summaries'],
    push,
  );

  return {
    reconnect() {
      connect();
      updateSync({ problem: null });
    },
    stop() {
      disconnect();
      unwatchData();
      isStopped = true;
    },
  };
};
