import { EFFORTS } from '../../domain/entries';
import { isLive } from '../../domain/records';
import { toShortcutLink } from '../../domain/shortcutLinks';
import { selectOrderedHabits } from '../../store/selectors';
import {
  addShortcutRule,
  addTimeRule,
  addWorkoutRule,
  recordRun,
} from './ruleFixtures';

export const pickItem = (random, items) =>
  items[Math.floor(random() * items.length)];

/** Returns the things that a user can do on `device`, by name, with arguments drawn from `random`. */
export const listRandomActions = (device, random) => {
  const pick = items => pickItem(random, items);
  const state = device.getState();
  const { today } = device.database.getTime();
  const habit = pick(selectOrderedHabits(state));
  const addHabit = () =>
    device.addHabit({
      name: `Habit ${random()}`,
      kind: pick(['build', 'build', 'break']),
    });
  if (!habit) {
    return { addHabit };
  }
  const day = today + pick([0, 0, 0, -1, -2, 1]);
  const rule = pick(Object.values(state.rules).filter(isLive));
  const challenge = pick(Object.values(state.challenges).filter(isLive));
  const saveDay = parts => device.entryService.saveDay(habit.id, day, parts);
  const toggleDay = () => device.entryService.toggleDay(habit.id, day);

  return {
    toggleDay,
    toggleDayTwice: () => toggleDay().then(toggleDay),
    toggleToday: () => device.entryService.toggleDay(habit.id, today),
    writeNote: () =>
      saveDay({ note: pick(['', `Note 🪥 "${random()}"`, `=${random()}`]) }),
    rateEffort: () => saveDay({ effort: pick([null, ...EFFORTS]) }),
    restDay: () => saveDay({ completion: 'rest' }),
    finishRun() {
      recordRun(device);
      return device.wake();
    },
    openLink: () =>
      rule?.token && device.shortcutService.openLink(toShortcutLink(rule)),
    addRule: () =>
      pick([addTimeRule, addTimeRule, addWorkoutRule, addShortcutRule])(
        device,
        habit.id,
      ),
    changeRule: () =>
      rule &&
      (random() < 0.8
        ? device.ruleService.setRuleActive(rule.id, !rule.active)
        : device.ruleService.deleteRule(rule.id)),
    changeChallenge: () =>
      challenge && random() < 0.25
        ? device.challengeService.cancelChallenge(challenge.id)
        : device.challengeService.startChallenge(habit.id, {
            target: pick([1, 2, 4]),
            windowDays: 7,
            startDay: today - pick([0, 5]),
          }),
    changeHabit: pick([
      addHabit,
      () =>
        device.habitService.updateHabit(habit.id, {
          name: `Renamed ${random()}`,
        }),
      () =>
        device.habitService.updateHabit(habit.id, { reminderTime: '08:00' }),
      () => device.habitService.setArchived(habit.id, !habit.archived),
      () => random() < 0.4 && device.habitService.deleteHabit(habit.id),
    ]),
  };
};

/** Uses `device` for `stepCount` random actions, some hours apart. */
export const simulateUse = async (device, random, stepCount) => {
  for (let step = 0; step < stepCount; step += 1) {
    device.clock.advance(Math.floor(random() * 12 * 3600000));
    await device.wake();
    await pickItem(random, Object.values(listRandomActions(device, random)))();
  }
  await device.wake();
};
