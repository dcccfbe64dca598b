import { watchFields } from '../store/appStore';

// Long enough for the frame that shows a change to be drawn first.
const PUBLISH_DELAY_MS = 150;

/** Runs the other services at start, after changes, and as the app enters or leaves the foreground. */
export const createLifecycleService = ({
  store,
  database,
  wakeService,
  widgetService,
  reminderService,
  syncService,
  trackEvent,
}) => {
  let subscriptions = [];
  let publishTimer;
  let firstWake;

  const isReady = () => store.getState().status === 'ready';

  const publishChanges = async () => {
    clearTimeout(publishTimer);
    if (isReady()) {
      await Promise.all([
        widgetService.publishSnapshot(),
        reminderService.updateSchedules(),
      ]);
    }
  };

  const schedulePublish = () => {
    clearTimeout(publishTimer);
    publishTimer = setTimeout(publishChanges, PUBLISH_DELAY_MS);
  };

  const handleForeground = async () => {
    syncService.reconnect();
    await wakeService.wake();
    await reminderService.reviewPermission();
  };

  return {
    /** Opens the store. Call it again to retry after the store could not be opened. */
    async start() {
      await database.open();
      if (!isReady()) {
        return;
      }
      trackEvent('app_started');
      subscriptions = [
        wakeService.start(),
        syncService.start(),
        watchFields(
          store,
          ['habits', 'rules', 'summaries', 'layout'],
          schedulePublish,
        ),
      ];
    },

    /** Runs the first wake, once. It is separate from `start` so that Today can be drawn first. */
    finishStart() {
      firstWake ??= handleForeground();
      return firstWake;
    },

    stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(publishTimer);
      database.stop();
    },

    handleForeground,

    handleBackground: publishChanges,

    retryStorage: () => database.retryStorage().then(handleForeground),

    /** Resolves when the system may suspend the app again. */
    async handleBackgroundWake() {
      await database.waitUntilIdle();
      syncService.reconnectUnlessRecent();
      await wakeService.wake();
      await syncService.waitUntilSettled();
      await wakeService.wake();
    },
  };
};
