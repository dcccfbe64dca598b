import { getClosedStatus } from '../../domain/challenges';
import { listDays, parseDateKey } from '../../domain/days';
import { createDeviceWithHabit } from '../support/createTestDevice';

/** Starts a challenge of 5 in the 7 days from 1 June. */
const setUpChallenge = async habit => {
  const { device, habitId } = await createDeviceWithHabit({ habit });
  const startChallenge = fields =>
    device.challengeService.startChallenge(habitId, {
      target: 5,
      windowDays: 7,
      ...fields,
    });
  await startChallenge();
  return {
    device,
    habitId,
    startChallenge,
    toggleJuneDays: (...days) =>
      device.toggleDates(habitId, ...days.map(day => `2026-06-0${day}`)),
    listStatuses: async () =>
      (await device.exportData()).challenges.map(challenge => challenge.status),
  };
};

test('every threshold holds for targets 1 to 90', () => {
  for (const target of listDays({ first: 1, last: 90 })) {
    for (const count of listDays({ first: 0, last: 90 })) {
      const levels = [
        [100, 'gold'],
        [80, 'silver'],
        [50, 'bronze'],
        [0, 'ended'],
      ];
      const [, expected] = levels.find(
        ([percent]) => count * 100 >= target * percent,
      );
      expect(getClosedStatus(count, target)).toBe(expected);
    }
  }
});

test.each([
  [[1, 2, 3, 4, 7], 'gold'],
  [[1, 2, 3, 4, 8], 'silver'],
  [[1, 2, 3], 'bronze'],
  [[1, 2], 'ended'],
])('completing days %j ends as %s', async (days, expected) => {
  const { device, toggleJuneDays, listStatuses } = await setUpChallenge();
  await toggleJuneDays(...days);
  await device.wake('2026-06-08 00:00');
  expect(await listStatuses()).toEqual([expected]);
});

test('undoing a day in the open window returns gold to active', async () => {
  const { toggleJuneDays, listStatuses } = await setUpChallenge();
  await toggleJuneDays(1, 2, 3, 4, 5);
  expect(await listStatuses()).toEqual(['gold']);
  await toggleJuneDays(5);
  expect(await listStatuses()).toEqual(['active']);
});

test('gold stays once a newer challenge has begun', async () => {
  const { startChallenge, toggleJuneDays, listStatuses } =
    await setUpChallenge();
  await toggleJuneDays(1, 2, 3, 4, 5);
  await startChallenge({ target: 7 });
  await toggleJuneDays(5);
  expect(await listStatuses()).toEqual(['gold', 'active']);
});

test('after the window, backfill raises a medal and undoing does not lower it', async () => {
  const { device, toggleJuneDays, listStatuses } = await setUpChallenge();
  await device.wake('2026-06-20 12:00');
  await toggleJuneDays(1, 2, 3, 4);
  await toggleJuneDays(1, 2, 3, 4);
  expect(await listStatuses()).toEqual(['silver']);
});

test('only one challenge is active', async () => {
  const { startChallenge, listStatuses } = await setUpChallenge();
  await startChallenge({ startDay: parseDateKey('2026-05-30') });
  expect(await listStatuses()).toEqual(['active']);
});

test('a cancelled challenge leaves no trace', async () => {
  const { device, listStatuses } = await setUpChallenge();
  await device.challengeService.cancelChallenge(
    Object.keys(device.getState().challenges)[0],
  );
  expect(await listStatuses()).toEqual([]);
});

test('a free day counts once it is over, and a slip never does', async () => {
  const { device, toggleJuneDays, listStatuses } = await setUpChallenge({
    kind: 'break',
  });
  await toggleJuneDays(2);
  await device.wake('2026-06-06 23:59');
  expect(await listStatuses()).toEqual(['active']);
  await device.wake('2026-06-07 00:00');
  expect(await listStatuses()).toEqual(['gold']);
});

test.each([
  { target: 8 },
  { target: 0 },
  { windowDays: 6 },
  { windowDays: 91 },
])('%j is refused', async fields => {
  const { startChallenge } = await setUpChallenge();
  expect(() => startChallenge(fields)).toThrow(RangeError);
});

test('slips do not earn a medal when the habit changes kind', async () => {
  const { device, habitId, toggleJuneDays, listStatuses } =
    await setUpChallenge({ kind: 'break' });
  await toggleJuneDays(1, 2, 3, 4, 5, 6);
  await device.wake('2026-06-08 12:00');
  await device.habitService.updateHabit(habitId, { kind: 'build' });
  expect(await listStatuses()).toEqual(['ended']);
});

test('changing the kind cancels the active challenge', async () => {
  const { device, habitId, listStatuses } = await setUpChallenge();
  await device.habitService.updateHabit(habitId, { kind: 'break' });
  expect(await listStatuses()).toEqual([]);
});

test('rest days cost a break habit no medal', async () => {
  const { device, habitId, listStatuses } = await setUpChallenge({
    kind: 'break',
  });
  const first = parseDateKey('2026-06-01');
  await device.entryService.setRestDays(
    [habitId],
    { first, last: first + 4 },
    true,
  );
  await device.wake('2026-06-08 12:00');
  expect(await listStatuses()).toEqual(['gold']);
});
