import { pickFields } from '../../domain/records';
import { watchFields } from '../../store/appStore';
import { createSystemState } from './systemState';

// The app rewrites the snapshot and the schedules at each start, and it starts online.
const SAVED_FIELDS = [
  'clockOffset',
  'notificationPermission',
  'workoutPermission',
  'workouts',
  'inbox',
];

/** Keeps the system state in localStorage, so that it outlives a reload. */
export const createSavedSystemState = key => {
  const system = createSystemState(JSON.parse(localStorage.getItem(key)));
  watchFields(system, SAVED_FIELDS, state =>
    localStorage.setItem(key, JSON.stringify(pickFields(state, SAVED_FIELDS))),
  );
  return system;
};
