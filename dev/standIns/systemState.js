import { createStore } from 'zustand/vanilla';

/** What the operating system would keep for the stand-ins. It outlives a restart of the app. */
export const createSystemState = savedState =>
  createStore(() => ({
    isOnline: true,
    clockOffset: 0,
    notificationPermission: 'granted',
    schedules: {},
    workoutPermission: 'granted',
    workouts: [],
    snapshotIndex: null,
    snapshotHabits: {},
    inbox: {},
    quarantine: {},
    ...savedState,
  }));

export const omitKeys = (object, keys) =>
  Object.fromEntries(
    Object.entries(object).filter(([key]) => !keys.includes(key)),
  );
