import { ALL_WEEKDAYS } from '../../domain/days';
import { LANGUAGES, setUpNativeDevices } from './support/setUpNativeDevices';

// Each device starts on Monday 2026-06-01 at 12:00 in London.
let device;

const setUpDevice = language => {
  const createDevice = setUpNativeDevices(language);
  beforeEach(async () => {
    device = await createDevice();
  });
};

const scheduleReminder = ({
  id = 'read',
  time = '21:00',
  weekdays = ALL_WEEKDAYS,
  skipDates = [],
} = {}) =>
  device.app.notifier.schedule(id, time, weekdays, {
    title: 'Read',
    body: 'A few pages?',
    skipDates,
    habitId: device.habitId,
  });

const getNextTime = () => device.callNative('getNextReminderTime');

describe.each(LANGUAGES)('reminders in %s', language => {
  setUpDevice(language);

  test.each([
    [{ time: '21:00' }, '2026-06-01T21:00+01:00'],
    [{ time: '12:00' }, '2026-06-02T12:00+01:00'],
    [{ weekdays: [0] }, '2026-06-07T21:00+01:00'],
    [{ skipDates: ['2026-06-01'] }, '2026-06-02T21:00+01:00'],
    [
      { time: '08:00', weekdays: [1], skipDates: ['2026-06-08', '2026-06-15'] },
      '2026-06-22T08:00+01:00',
    ],
  ])('%j is next due at %s', async (schedule, expectedTime) => {
    await scheduleReminder(schedule);
    expect(await getNextTime()).toBe(Date.parse(expectedTime));
  });

  test('a schedule without weekdays is never due', async () => {
    await scheduleReminder({ weekdays: [] });
    expect(await getNextTime()).toBeNull();
  });

  test('a schedule follows the local clock in another zone', async () => {
    await scheduleReminder();
    device.setTimeZone('America/New_York');
    expect(await getNextTime()).toBe(Date.parse('2026-06-01T21:00-04:00'));
  });

  test('scheduling an id again replaces its schedule', async () => {
    await scheduleReminder({ time: '13:00' });
    await scheduleReminder({ time: '14:00' });
    expect(await getNextTime()).toBe(Date.parse('2026-06-01T14:00+01:00'));
  });

  test('cancelling removes only that schedule', async () => {
    await scheduleReminder({ id: 'read' });
    await scheduleReminder({ id: 'walk' });
    await device.app.notifier.cancel('read');
    expect(await device.app.notifier.listScheduledIds()).toEqual(['walk']);
  });

  test("a drained widget tap silences the habit's reminder for that day", async () => {
    await device.app.habitService.updateHabit(device.habitId, {
      reminderTime: '21:00',
      reminderWeekdays: ALL_WEEKDAYS,
    });
    await device.tapWidget();
    await device.drainInbox();
    expect(await getNextTime()).toBe(Date.parse('2026-06-02T21:00+01:00'));
  });
});

describe('pending notifications in Swift', () => {
  setUpDevice('Swift');

  test('are the nearest 64 of all schedules', async () => {
    await scheduleReminder({ id: 'evening', time: '21:00' });
    await scheduleReminder({ id: 'morning', time: '08:00' });
    const times = await device.callNative('listDeliveryTimes');
    expect(times).toHaveLength(64);
    expect(times.at(0)).toBe(Date.parse('2026-06-01T21:00+01:00'));
    expect(times.at(-1)).toBe(Date.parse('2026-07-03T08:00+01:00'));
  });

  test('omit a day that a widget completed while the app is closed', async () => {
    await scheduleReminder();
    await device.tapWidget();
    expect(await getNextTime()).toBe(Date.parse('2026-06-02T21:00+01:00'));
  });

  test('include a day whose widget tap was undone', async () => {
    await scheduleReminder();
    await device.tapWidget();
    await device.tapWidget();
    expect(await getNextTime()).toBe(Date.parse('2026-06-01T21:00+01:00'));
  });
});

describe('an alarm for a 21:00 reminder in Kotlin', () => {
  setUpDevice('Kotlin');
  beforeEach(() => scheduleReminder());

  const fireAlarm = localTime => {
    device.clock.setLocalTime(localTime);
    return device.callNative('takeDueTitles');
  };

  test('delivers nothing early', async () => {
    expect(await fireAlarm('2026-06-01 20:59')).toEqual([]);
  });

  test('delivers once when it fires twice', async () => {
    expect(await fireAlarm('2026-06-01 21:05')).toEqual(['Read']);
    expect(await fireAlarm('2026-06-01 21:40')).toEqual([]);
  });

  test('delivers again on the next day', async () => {
    await fireAlarm('2026-06-01 21:05');
    expect(await fireAlarm('2026-06-02 21:00')).toEqual(['Read']);
  });

  test('delivers a due reminder whose schedule was sent again', async () => {
    device.clock.setLocalTime('2026-06-01 21:02');
    await scheduleReminder();
    expect(await fireAlarm('2026-06-01 21:05')).toEqual(['Read']);
  });

  test('delivers nothing for a date that was unskipped after its time', async () => {
    await scheduleReminder({ skipDates: ['2026-06-01'] });
    device.clock.setLocalTime('2026-06-01 21:30');
    await scheduleReminder();
    expect(await fireAlarm('2026-06-01 21:30')).toEqual([]);
  });

  test('drops a reminder that is hours late', async () => {
    expect(await fireAlarm('2026-06-02 07:00')).toEqual([]);
  });
});
