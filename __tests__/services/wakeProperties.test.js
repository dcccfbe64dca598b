import fc from 'fast-check';
import { pickFields } from '../../domain/records';
import { createDeviceWithHabit } from '../support/createTestDevice';
import {
  addShortcutRule,
  addTimeRule,
  addWorkoutRule,
  recordRun,
} from '../support/ruleFixtures';
import { TEST_ZONES } from '../support/testClock';

const HOUR_MS = 3600000;
const SPAN_HOURS = 24 * 9;

// Each start is shortly before a daylight-saving change in one of the zones.
const scenarioArbitrary = fc.record({
  timeZone: fc.constantFrom(...TEST_ZONES),
  localTime: fc.constantFrom(
    '2026-03-04 12:07',
    '2026-03-28 12:07',
    '2026-09-02 12:07',
    '2026-10-24 12:07',
  ),
  dayEndHour: fc.constantFrom(0, 0, 4),
  timeOfDay: fc.constantFrom('00:00', '02:00', '09:15', '21:00'),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  runHours: fc.array(fc.nat(SPAN_HOURS)),
  tapHours: fc.array(fc.nat(SPAN_HOURS), { maxLength: 25, size: 'max' }),
});

/** Widgets cannot see workouts, so the habit that gets taps has only the time rule. */
const simulate = async (
  { timeOfDay, weekdays, dayEndHour, runHours, tapHours, ...options },
  { isHourly },
) => {
  const { device, habitId: tappedId } = await createDeviceWithHabit(options);
  const runId = await device.addHabit({ name: 'Run' });
  await device.preferenceService.updateSettings({ dayEndHour });
  await addTimeRule(device, tappedId, { timeOfDay, weekdays });
  await addTimeRule(device, runId, { timeOfDay, weekdays });
  await addWorkoutRule(device, runId);
  for (let hour = 0; hour <= SPAN_HOURS; hour += 1) {
    device.clock.advance(HOUR_MS);
    if (runHours.includes(hour)) {
      recordRun(device, { minutes: 20 + hour });
    }
    if (tapHours.includes(hour)) {
      device.tapWidget(tappedId);
    }
    if (isHourly) {
      await device.wake();
    }
  }
  await device.wake();
  return device;
};

const readDays = async device => {
  const { entries, undone } = await device.exportData();
  return {
    entries: entries.map(entry =>
      pickFields(entry, ['date', 'completed', 'source', 'note']),
    ),
    undoneDates: undone.map(({ date }) => date),
  };
};

test('waking twice equals waking once', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const device = await simulate(scenario, { isHourly: false });
      const storedValues = new Map(device.storage.values);
      await device.restart();
      expect(device.storage.values).toEqual(storedValues);
    }),
    { numRuns: 40 },
  ));

test('waking every hour gives the same days as waking once at the end', () =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async scenario => {
      const expected = await readDays(
        await simulate(scenario, { isHourly: true }),
      );
      expect(
        await readDays(await simulate(scenario, { isHourly: false })),
      ).toEqual(expected);
    }),
    { numRuns: 40 },
  ));

test('no order of events completes a day whose auto-completion was undone', () => {
  const DATE = '2026-06-01';
  const EVENTS = {
    async time(device, habitId) {
      const timeOfDay = new Date(device.clock.now() + 60000)
        .toISOString()
        .slice(11, 16);
      await addTimeRule(device, habitId, { timeOfDay });
    },
    async workout(device, habitId) {
      await addWorkoutRule(device, habitId);
      recordRun(device);
    },
    shortcut: async (device, habitId) =>
      device.shortcutService.openLink(
        (await addShortcutRule(device, habitId)).link,
      ),
    undoInApp: (device, habitId) => device.toggleDates(habitId, DATE),
    undoOnWidget: (device, habitId) => device.tapWidget(habitId),
    note: (device, habitId) =>
      device.saveDate(habitId, DATE, { note: 'Later' }),
    toggleTwice: (device, habitId) =>
      device.wake().then(() => device.toggleDates(habitId, DATE, DATE)),
    wake: device => device.wake(),
    restart: device => device.restart(),
  };
  const ruleTypes = ['time', 'workout', 'shortcut'];
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ruleTypes),
      fc.constantFrom('undoInApp', 'undoOnWidget'),
      fc.array(
        fc.constantFrom(...ruleTypes, 'note', 'toggleTwice', 'wake', 'restart'),
      ),
      async (firstRule, undo, laterEvents) => {
        const { device, habitId } = await createDeviceWithHabit({
          timeZone: 'UTC',
        });
        for (const name of [firstRule, 'wake', undo, ...laterEvents, 'wake']) {
          await EVENTS[name](device, habitId);
          device.clock.advance(600000);
        }
        expect(await device.readEntry(habitId, DATE)).toMatchObject({
          completed: false,
          autoUndone: true,
        });
      },
    ),
  );
});
