import { parseDateKey } from '../../domain/days';
import { createDeviceWithHabit } from '../support/createTestDevice';
import { addTimeRule } from '../support/ruleFixtures';

const setUpRule = async ({ rule, ...options } = {}) => {
  const { device, habitId } = await createDeviceWithHabit(options);
  const ruleId = await addTimeRule(device, habitId, rule);
  /** Wakes, and resolves to the completed dates as MM-DD. */
  const listDatesAt = async localTime => {
    await device.wake(localTime);
    return (await device.listCompletedDates(habitId)).map(date =>
      date.slice(5),
    );
  };
  return { device, habitId, ruleId, listDatesAt };
};

afterEach(() => jest.useRealTimers());

test('a wake catches up on the days whose time has passed', async () => {
  const { listDatesAt } = await setUpRule({ localTime: '2026-06-01 22:00' });
  expect(await listDatesAt('2026-06-05 08:00')).toEqual([
    '06-02',
    '06-03',
    '06-04',
  ]);
});

test('weekday 0 is Sunday', async () => {
  const { listDatesAt } = await setUpRule({ rule: { weekdays: [0] } });
  expect(await listDatesAt('2026-06-10 08:00')).toEqual(['06-07']);
});

test('a wake reaches 30 days back', async () => {
  const { listDatesAt } = await setUpRule();
  expect((await listDatesAt('2026-08-31 08:00'))[0]).toBe('08-01');
});

test('a rule follows the zone that the device is in', async () => {
  const { device, listDatesAt } = await setUpRule({
    timeZone: 'Europe/Amsterdam',
    localTime: '2026-08-23 23:00',
    rule: { timeOfDay: '15:00' },
  });
  device.clock.setTimeZone('America/New_York');
  expect(await listDatesAt('2026-08-24 09:00')).toEqual([]);
  expect(await listDatesAt('2026-08-24 15:00')).toEqual(['08-24']);
});

test('a time that daylight saving repeats fires once', async () => {
  const { device, ruleId, listDatesAt } = await setUpRule({
    timeZone: 'Europe/Berlin',
    localTime: '2025-10-25 12:00',
    rule: { timeOfDay: '02:30' },
  });
  device.clock.setTimestamp(Date.parse('2025-10-26T02:31+02:00'));
  expect(await listDatesAt()).toEqual(['10-26']);
  const firedRule = device.getState().rules[ruleId];
  device.clock.setTimestamp(Date.parse('2025-10-26T02:31+01:00'));
  await device.wake();
  expect(device.getState().rules[ruleId]).toBe(firedRule);
});

test('a rule does not reach back into the time when it was off', async () => {
  const { device, ruleId, listDatesAt } = await setUpRule();
  await device.ruleService.setRuleActive(ruleId, false);
  device.clock.setLocalTime('2026-06-04 12:00');
  await device.ruleService.setRuleActive(ruleId, true);
  expect(await listDatesAt('2026-06-05 08:00')).toEqual(['06-04']);
});

test('a rule does not reach back into the time when its habit was archived', async () => {
  const { device, habitId, listDatesAt } = await setUpRule();
  await device.habitService.setArchived(habitId, true);
  device.clock.setLocalTime('2026-06-04 12:00');
  await device.habitService.setArchived(habitId, false);
  expect(await listDatesAt('2026-06-05 08:00')).toEqual(['06-04']);
});

test('adding a weekday does not fill its past dates', async () => {
  const { device, ruleId, listDatesAt } = await setUpRule({
    rule: { weekdays: [1] },
  });
  device.clock.setLocalTime('2026-06-04 12:00');
  await device.ruleService.updateRule(ruleId, { weekdays: [1, 2] });
  expect(await listDatesAt()).toEqual(['06-01']);
});

test('a rest day gets no time rule', async () => {
  const { device, habitId, listDatesAt } = await setUpRule();
  await device.saveDate(habitId, '2026-06-01', { completion: 'rest' });
  expect(await listDatesAt('2026-06-03 08:00')).toEqual(['06-02']);
});

test('tapping a blank day on and off does not block the rule', async () => {
  const { device, habitId, listDatesAt } = await setUpRule();
  await device.toggleDates(habitId, '2026-06-01', '2026-06-01');
  expect(await listDatesAt('2026-06-01 21:00')).toEqual(['06-01']);
});

test('a rule leaves the source of a day that is already complete', async () => {
  const { device, habitId } = await setUpRule();
  await device.toggleDates(habitId, '2026-06-01');
  await device.wake('2026-06-01 22:00');
  expect((await device.readEntry(habitId, '2026-06-01')).source).toBe('manual');
});

test('a rule resumes after the clock was briefly a year ahead', async () => {
  const { listDatesAt } = await setUpRule();
  await listDatesAt('2027-09-01 12:00');
  expect(await listDatesAt('2026-06-02 22:00')).toContain('06-02');
});

test('a wake with nothing due writes nothing', async () => {
  const { device } = await setUpRule();
  const setMany = jest.spyOn(device.storage, 'setMany');
  await device.wake('2026-06-01 20:00');
  expect(setMany).not.toHaveBeenCalled();
});

describe('while the app stays open', () => {
  const setUpRunningClock = () => {
    jest.useFakeTimers({ now: Date.parse('2026-06-01T20:59Z') });
    return setUpRule({
      clock: {
        now: () => Date.now(),
        getUtcOffset: () => 0,
        subscribe: () => () => {},
      },
    });
  };

  test('a rule fires at its time', async () => {
    const { device, habitId } = await setUpRunningClock();
    await jest.advanceTimersByTimeAsync(60000);
    expect(await device.readEntry(habitId, '2026-06-01')).toMatchObject({
      completed: true,
      source: 'time',
    });
  });

  test('today changes at midnight', async () => {
    const { device } = await setUpRunningClock();
    await jest.advanceTimersByTimeAsync(181 * 60000);
    expect(device.getState().today).toBe(parseDateKey('2026-06-02'));
  });
});
