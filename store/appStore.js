import { createStore } from 'zustand/vanilla';

/** Documents that stay on the device, with their values on a fresh install. */
export const DEVICE_DEFAULTS = {
  // `userId` outlives a sign-out that keeps the account's habits on the device.
  session: { userId: null, email: null, isSignedIn: false },
  layout: {
    deviceId: null,
    habitOrder: [],
    perHabitLayout: {},
    calendarExpanded: false,
  },
  settings: { dayEndHour: 0, weekStart: 1, hideNumbers: false },
  firedWorkouts: {},
};

export const IDLE_SYNC = {
  isCaughtUp: false,
  caughtUpDay: null,
  problem: null,
  sentCount: 0,
  receivedCount: 0,
  totalCount: 0,
};

export const createAppStore = () =>
  createStore(() => ({
    // 'loading', 'ready', 'unreadable' or 'newerFormat'
    status: 'loading',
    today: 0,
    ...DEVICE_DEFAULTS,
    habits: {},
    rules: {},
    challenges: {},
    summaries: {},
    cursors: {},
    hasUnsavedChanges: false,
    hasUnreadablePages: false,
    isOnline: true,
    sync: IDLE_SYNC,
    workoutPermission: null,
    notificationPermission: null,
    message: null,
  }));

/** Calls `listener(state)` whenever one of the named fields changes. */
export const watchFields = (store, fields, listener) =>
  store.subscribe((state, previous) => {
    if (fields.some(field => state[field] !== previous[field])) {
      listener(state);
    }
  });
