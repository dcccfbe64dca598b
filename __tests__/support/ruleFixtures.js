import { ALL_WEEKDAYS } from '../../domain/days';
import { createId } from '../../domain/ids';
import { toShortcutLink } from '../../domain/shortcutLinks';

export const addTimeRule = (device, habitId, fields) =>
  device.ruleService.addRule(habitId, {
    type: 'time',
    timeOfDay: '21:00',
    weekdays: ALL_WEEKDAYS,
    ...fields,
  });

export const addWorkoutRule = (device, habitId, fields) =>
  device.ruleService.addRule(habitId, {
    type: 'workout',
    workoutTypes: ['running'],
    minMinutes: 20,
    ...fields,
  });

/** Resolves to `{ ruleId, link }`. */
export const addShortcutRule = async (device, habitId) => {
  const ruleId = await device.ruleService.addRule(habitId, {
    type: 'shortcut',
  });
  return { ruleId, link: toShortcutLink(device.getState().rules[ruleId]) };
};

/** Adds a run that ends now to the health store. The app sees it at the next wake. */
export const recordRun = (device, fields) => {
  const endedAt = new Date(device.clock.now()).toISOString();
  const workout = {
    id: createId(),
    type: 'running',
    minutes: 32,
    endedAt,
    ...fields,
  };
  device.system.setState(({ workouts }) => ({
    workouts: [...workouts, workout],
  }));
};
