import { selectActiveHabits } from '../../store/selectors';
import { createDeviceWithHabit } from '../support/createTestDevice';
import {
  addShortcutRule,
  addTimeRule,
  addWorkoutRule,
} from '../support/ruleFixtures';

const listActiveNames = device =>
  selectActiveHabits(device.getState()).map(habit => habit.name);

test('a name of only spaces is refused', async () => {
  const { device } = await createDeviceWithHabit();
  await expect(device.addHabit({ name: '  ' })).rejects.toThrow(RangeError);
});

test('the order survives a restart, and a new habit goes last', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await device.addHabit({ name: 'Walk' });
  await device.preferenceService.moveHabit(habitId, 1);
  await device.restart();
  await device.addHabit({ name: 'Swim' });
  expect(listActiveNames(device)).toEqual(['Walk', 'Read', 'Swim']);
});

test('changing only the layout leaves the synced record as it is', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  const before = device.getState().habits[habitId];
  await device.habitService.updateHabit(habitId, { cardLayout: 'month' });
  expect(device.getState().habits[habitId]).toBe(before);
});

test('deleting a habit soft-deletes its entries, rules and challenges', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await device.saveDate(habitId, '2024-02-29', {
    completion: 'done',
    note: 'Leap day',
  });
  await addTimeRule(device, habitId);
  await device.challengeService.startChallenge(habitId, {
    target: 5,
    windowDays: 7,
  });
  await device.restart();
  await device.habitService.deleteHabit(habitId);
  const { habits, rules, challenges } = device.getState();
  expect(
    [habits, rules, challenges]
      .flatMap(Object.values)
      .map(record => record.deleted),
  ).toEqual([true, true, true]);
  expect(await device.readEntry(habitId, '2024-02-29')).toMatchObject({
    completed: false,
    note: null,
  });
});

test('becoming a break habit switches off every rule but the shortcut', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await addTimeRule(device, habitId);
  await addWorkoutRule(device, habitId);
  await addShortcutRule(device, habitId);
  await device.habitService.updateHabit(habitId, { kind: 'break' });
  expect(
    Object.values(device.getState().rules).filter(rule => rule.active),
  ).toMatchObject([{ type: 'shortcut' }]);
});

test('a break habit takes no time rule', async () => {
  const { device, habitId } = await createDeviceWithHabit({
    habit: { kind: 'break' },
  });
  await addTimeRule(device, habitId);
  expect(device.getState().rules).toEqual({});
});
