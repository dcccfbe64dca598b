import { DAY_MS } from '../domain/days';
import { isLive } from '../domain/records';
import { editRule, listActiveRules } from '../domain/rules';
import { CATCH_UP_DAYS } from '../domain/wakeEvents';

/** Covers the catch-up reach in every zone and with any day end. */
export const WORKOUT_RETENTION_MS = (CATCH_UP_DAYS + 2) * DAY_MS;

/** Collects what the `WorkoutSource` delivers, and tracks its permission. */
export const createWorkoutService = ({ store, database, workoutSource }) => {
  const workoutsById = new Map();

  const readPermission = async request => {
    const workoutPermission = await request.catch(() => 'unknown');
    if (workoutPermission !== store.getState().workoutPermission) {
      store.setState({ workoutPermission });
    }
    return workoutPermission;
  };

  const activateWaitingRules = () =>
    database.commit(({ state, now, putRecord }) =>
      Object.values(state.rules)
        .filter(rule => isLive(rule) && rule.awaitsPermission)
        .forEach(rule =>
          putRecord(
            'rules',
            editRule(rule, { active: true, awaitsPermission: false }, now),
          ),
        ),
    );

  return {
    /** Calls `onNewWorkout()` for each workout id that is delivered for the first time. */
    start: onNewWorkout =>
      workoutSource.onWorkout(workout => {
        const isNew = !workoutsById.has(workout.id);
        workoutsById.set(workout.id, workout);
        if (isNew) {
          onNewWorkout();
        }
      }),

    /** Resolves to whether a workout rule can be active. */
    async requestAccess() {
      const permission = await readPermission(
        workoutSource.requestPermission(),
      );
      const hasAccess = permission === 'granted' || permission === 'unknown';
      if (hasAccess) {
        await activateWaitingRules();
      }
      return hasAccess;
    },

    async readRecentWorkouts() {
      const hasWorkoutRule = Object.values(store.getState().rules).some(
        rule => isLive(rule) && rule.type === 'workout',
      );
      if (
        hasWorkoutRule &&
        (await readPermission(workoutSource.getPermission())) === 'granted'
      ) {
        await activateWaitingRules();
      }
      if (listActiveRules(store.getState(), 'workout').length > 0) {
        const since = database.getTime().now - WORKOUT_RETENTION_MS;
        // A locked health store rejects. The next wake asks for the same period again.
        await workoutSource.deliverRecent(since).catch(() => {});
      }
      return [...workoutsById.values()];
    },
  };
};
