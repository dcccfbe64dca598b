import { selectActiveHabitIds } from '../../store/selectors';
import { createTestDevice } from '../support/createTestDevice';

const HABIT_COUNT = 12;

/**
 * Starts a device of twelve habits again, and holds back the read of the last
 * one. `finishStart` lets the read go on, and resolves once the start has ended.
 */
const setUpSlowStart = async () => {
  const device = await createTestDevice();
  const habitIds = [];
  for (let index = 0; index < HABIT_COUNT; index += 1) {
    habitIds.push(await device.addHabit({ name: `Habit ${index}` }));
  }
  const lastHabitKey = `guest/habits/${habitIds.at(-1)}`;
  const { getMany } = device.storage;
  let restart;
  const releaseRead = await new Promise(onReadHeld => {
    device.storage.getMany = async keys => {
      if (keys.includes(lastHabitKey)) {
        device.storage.getMany = getMany;
        await new Promise(onReadHeld);
      }
      return getMany(keys);
    };
    restart = device.restart();
  });
  const finishStart = () => {
    releaseRead();
    return restart;
  };
  return { device, habitIds, lastHabitKey, finishStart };
};

test('the first ten habits reach the store before the others are read', async () => {
  const { device, habitIds } = await setUpSlowStart();
  expect(selectActiveHabitIds(device.getState())).toEqual(
    habitIds.slice(0, 10),
  );
});

test('the other habits follow in their order', async () => {
  const { device, habitIds, finishStart } = await setUpSlowStart();
  await finishStart();
  expect(selectActiveHabitIds(device.getState())).toEqual(habitIds);
});

test('a tap during the start is saved, and no habit is lost with it', async () => {
  const { device, habitIds, finishStart } = await setUpSlowStart();
  await Promise.all([
    device.toggleDates(habitIds[0], '2026-06-01'),
    finishStart(),
  ]);
  await device.restart();
  expect(await device.listCompletedDates(habitIds[0])).toEqual(['2026-06-01']);
  expect(selectActiveHabitIds(device.getState())).toEqual(habitIds);
});

test('an export during the start holds every habit', async () => {
  const { device, finishStart } = await setUpSlowStart();
  const [{ habits }] = await Promise.all([device.exportData(), finishStart()]);
  expect(habits).toHaveLength(HABIT_COUNT);
});

test('an unreadable habit after the first ten still stops the start', async () => {
  const { device, lastHabitKey, finishStart } = await setUpSlowStart();
  device.storage.values.set(lastHabitKey, '{');
  await finishStart();
  expect(device.getState().status).toBe('unreadable');
});
