import { IDLE_SYNC, watchFields } from '../../store/appStore';
import { selectQueuedCount } from '../../store/syncSelectors';
import { coalesce } from '../../utils/coalesce';
import { pickChangedFields } from '../../utils/collections';
import { applyRemoteChanges } from './applyRemoteChanges';
import { startPuller } from './puller';
import { createPusher } from './pusher';

// The SDK retries an unreachable server and an exhausted quota without ever rejecting.
export const STALL_TIMEOUT_MS = 20000;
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
  let stopPuller = () => {};
  let receivedBatches = [];
  let stallTimer = null;
  let retryTimer;
  let retryDelay = FIRST_RETRY_DELAY_MS;

  const getSync = () => store.getState().sync;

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

  const reportUnreachable = () => {
    updateSync({ problem: 'unreachable' });
    clearTimeout(retryTimer);
    if (!isStopped) {
      retryTimer = setTimeout(connect, retryDelay);
      retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
    }
  };

  const clearStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = null;
  };

  const startStallTimer = () => {
    if (!isStopped && store.getState().isOnline) {
      stallTimer ??= setTimeout(reportUnreachable, STALL_TIMEOUT_MS);
    }
  };

  const reportProgress = fields => {
    clearTimeout(retryTimer);
    clearStallTimer();
    startStallTimer();
    updateSync({ ...fields, problem: null });
  };

  const canPush = () => !isStopped && getSync().isCaughtUp;

  const pusher = createPusher({
    userId,
    database,
    cloudRepository,
    canPush,
    receiveChanges,
    onProgress: count =>
      reportProgress({ sentCount: getSync().sentCount + count }),
  });

  const push = async () => {
    startStallTimer();
    const hasRefusals = await pusher.pushQueue();
    if (
      canPush() &&
      (hasRefusals || selectQueuedCount(store.getState()) === 0)
    ) {
      clearStallTimer();
      clearTimeout(retryTimer);
      retryDelay = FIRST_RETRY_DELAY_MS;
      updateSync({
        ...IDLE_SYNC,
        isCaughtUp: true,
        problem: hasRefusals ? 'refused' : null,
      });
    }
  };

  // Pushing starts here, because a write made while a listener attaches can go undelivered.
  const handleCurrentChange = isCaughtUp => {
    if (isCaughtUp === getSync().isCaughtUp) {
      return;
    }
    updateSync({ isCaughtUp });
    push();
    if (isCaughtUp) {
      wake();
    }
  };

  const handlePullError = async error => {
    stopPuller();
    updateSync({ isCaughtUp: false });
    const isDeleted =
      error.code === 'permission-denied' &&
      (await cloudRepository.isAccountDeleted().catch(() => false));
    if (isDeleted && !isStopped) {
      onAccountDeleted();
    } else {
      reportUnreachable();
    }
  };

  const disconnect = () => {
    stopPuller();
    clearStallTimer();
    clearTimeout(retryTimer);
    updateSync({ isCaughtUp: false });
    cloudRepository.setNetworkEnabled(false);
  };

  /** Cycles the network, which skips the SDK's backoff and revives a stuck listener. */
  const connect = () => {
    disconnect();
    if (!store.getState().isOnline) {
      return;
    }
    cloudRepository.setNetworkEnabled(true);
    pusher.forgetRefusals();
    startStallTimer();
    stopPuller = startPuller({
      cloudRepository,
      receiveChanges,
      getServerTime: cloud.identityRepository.getServerTime,
      getCursor: collection => store.getState().cursors[collection] ?? 0,
      onProgress: reportProgress,
      onCurrentChange: handleCurrentChange,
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
      updateSync({ problem: null });
      connect();
    },
    stop() {
      disconnect();
      unwatchData();
      isStopped = true;
    },
  };
};
