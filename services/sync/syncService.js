import { IDLE_SYNC } from '../../store/appStore';
import { selectSignedInUserId } from '../../store/selectors';
import { selectSyncStatus } from '../../store/syncSelectors';
import { coalesce } from '../../utils/coalesce';

// iOS allows a background refresh about 30 seconds.
const SETTLE_TIMEOUT_MS = 20000;
const RECENT_CONNECTION_MS = 300000;

/** Starts and stops a sync session as the sign-in and the connectivity change. */
export const createSyncService = ({
  store,
  database,
  clock,
  connectivity,
  loadCloud,
  wakeService,
}) => {
  let cloud;
  let closeSession = null;
  let session = null;
  let pauseCount = 0;
  let connectedAt = 0;
  let onAccountDeleted;

  /** Loads Firebase on first use. A failed load is tried again by the next call. */
  const getCloud = coalesce(async () => {
    cloud ??= await loadCloud();
    return cloud;
  });

  const stopSession = (problem = null) => {
    closeSession?.();
    closeSession = null;
    session = null;
    store.setState({ sync: { ...IDLE_SYNC, problem } });
  };

  const openSession = async userId => {
    const [{ identityRepository }, { createSyncSession }] = await Promise.all([
      getCloud(),
      import('./syncSession'),
    ]);
    const authUserId = await identityRepository.getUserId();
    if (pauseCount > 0 || userId !== selectSignedInUserId(store.getState())) {
      return;
    }
    if (authUserId !== userId) {
      stopSession('signInExpired');
      return;
    }
    const { wake } = wakeService;
    session = createSyncSession({
      userId,
      cloud,
      store,
      database,
      wake,
      onAccountDeleted,
    });
    const unwatchUser = identityRepository.watchUserId(currentUserId => {
      if (currentUserId !== userId) {
        stopSession('signInExpired');
      }
    });
    closeSession = () => {
      unwatchUser();
      session.stop();
    };
  };

  const connectNewSession = coalesce(async () => {
    const userId = selectSignedInUserId(store.getState());
    if (userId === null || !loadCloud || session) {
      return;
    }
    try {
      await openSession(userId);
      session?.reconnect();
    } catch {
      stopSession('unreachable');
    }
  });

  const reconnect = () => {
    connectedAt = clock.now();
    return session ? session.reconnect() : connectNewSession();
  };

  const handleConnectivity = isOnline => {
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
      reconnect();
    }
  };

  return {
    getCloud,
    reconnect,
    isConfigured: Boolean(loadCloud),

    /** Leaving the app causes a background wake, which can use the connection that is open. */
    reconnectUnlessRecent() {
      if (
        !store.getState().sync.isCaughtUp ||
        clock.now() - connectedAt > RECENT_CONNECTION_MS
      ) {
        reconnect();
      }
    },

    start() {
      const unsubscribe = connectivity.subscribe(handleConnectivity);
      return () => {
        unsubscribe();
        pauseCount += 1;
        stopSession();
      };
    },

    /** Sets the handler for an account that was deleted on another device. */
    setAccountDeletedHandler(handler) {
      onAccountDeleted = handler;
    },

    /** Runs `task`, which may change the store's owner, while no session exists. */
    async runWhilePaused(task) {
      pauseCount += 1;
      stopSession();
      try {
        await task();
      } finally {
        pauseCount -= 1;
        await reconnect();
      }
    },

    /** Resolves once the status is not 'syncing', or after a timeout. */
    waitUntilSettled: () =>
      new Promise(resolve => {
        const finish = () => {
          clearTimeout(timer);
          unsubscribe();
          resolve();
        };
        const checkStatus = state =>
          selectSyncStatus(state) !== 'syncing' && finish();
        const timer = setTimeout(finish, SETTLE_TIMEOUT_MS);
        const unsubscribe = store.subscribe(checkStatus);
        checkStatus(store.getState());
      }),
  };
};
