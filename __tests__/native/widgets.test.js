import { getHabitTones } from '../../theme/habitTones';
import { LANGUAGES, setUpNativeDevices } from './support/setUpNativeDevices';

describe.each(LANGUAGES)('widgets in %s', language => {
  const createDevice = setUpNativeDevices(language);

  describe('a tap', () => {
    test('shows as complete before the app wakes', async () => {
      const device = await createDevice();
      await device.tapWidget();
      expect(await device.readWidget()).toMatchObject({
        completed: true,
        caption: '1/3 this week',
      });
    });

    test('completes the day in the app and leaves the inbox empty', async () => {
      const device = await createDevice();
      await device.tapWidget();
      expect(await device.drainInbox()).toEqual(['2026-06-01']);
      expect(device.listDirectory('inbox')).toEqual([]);
      expect(await device.readWidget()).toMatchObject({ completed: true });
    });

    test('is undone by a second tap in the same millisecond', async () => {
      const device = await createDevice();
      await device.tapWidget();
      await device.tapWidget();
      expect(await device.readWidget()).toMatchObject({ completed: false });
      expect(await device.drainInbox()).toEqual([]);
    });

    test('undoes a completion in the app after the clock is set back', async () => {
      const device = await createDevice();
      await device.completeInApp('2026-06-01');
      device.clock.setLocalTime('2026-06-01 09:00');
      await device.tapWidget();
      expect(await device.drainInbox()).toEqual([]);
    });
  });

  describe('the date', () => {
    test('rolls over at midnight while the app is closed', async () => {
      const device = await createDevice({ localTime: '2026-09-09 22:00' });
      await device.completeInApp('2026-09-09');
      device.clock.setLocalTime('2026-09-10 00:05');
      expect(await device.readWidget()).toMatchObject({ completed: false });
      await device.tapWidget();
      expect(await device.drainInbox()).toEqual(['2026-09-09', '2026-09-10']);
    });

    test('is local when UTC has reached the next day', async () => {
      const device = await createDevice({
        localTime: '2026-12-30 09:00',
        timeZone: 'America/Chicago',
      });
      await device.completeInApp('2026-12-30');
      device.clock.setLocalTime('2026-12-30 19:30');
      expect(await device.readWidget()).toMatchObject({
        date: '2026-12-30',
        completed: true,
      });
    });

    test.each([
      ['01:30', 0, '2026-10-03'],
      ['01:30', 3, '2026-10-02'],
      ['02:59', 3, '2026-10-02'],
      ['03:00', 3, '2026-10-03'],
    ])(
      'at %s with dayEndHour %i is %s',
      async (time, dayEndHour, expectedDate) => {
        const device = await createDevice({ localTime: '2026-10-02 12:00' });
        await device.updateSettings({ dayEndHour });
        device.clock.setLocalTime(`2026-10-03 ${time}`);
        expect(await device.readWidget()).toMatchObject({ date: expectedDate });
        await device.tapWidget();
        expect(await device.drainInbox()).toEqual([expectedDate]);
      },
    );

    test.each([
      ['20:00', 'Pacific/Auckland', '2026-06-02'],
      ['19:15', 'Asia/Kathmandu', '2026-06-02'],
      ['02:00', 'America/Los_Angeles', '2026-05-31'],
    ])(
      'at %s in London follows a change of zone to %s',
      async (time, timeZone, expectedDate) => {
        const device = await createDevice({ localTime: `2026-06-01 ${time}` });
        device.setTimeZone(timeZone);
        await device.tapWidget();
        expect(await device.drainInbox()).toEqual([expectedDate]);
      },
    );

    test('of a recorded tap does not move with the zone', async () => {
      const device = await createDevice({ localTime: '2026-06-01 20:00' });
      await device.tapWidget();
      device.setTimeZone('Pacific/Auckland');
      expect(await device.drainInbox()).toEqual(['2026-06-01']);
    });

    test.each([
      ['th-TH-u-ca-buddhist', 2569],
      ['ja-JP-u-ca-japanese', 8],
      ['ar-EG-u-nu-arab', 2026],
    ])(
      'is Gregorian and ASCII in %s, where the year is %i',
      async (locale, deviceYear) => {
        const device = await createDevice({ locale });
        expect(await device.callNative('getDeviceYear')).toBe(deviceYear);
        await device.tapWidget();
        expect(await device.drainInbox()).toEqual(['2026-06-01']);
      },
    );

    test('after the 14 days of the snapshot is blank and takes a tap', async () => {
      const device = await createDevice();
      await device.completeInApp('2026-06-01');
      device.clock.setLocalTime('2026-06-15 08:00');
      expect(await device.readWidget()).toMatchObject({
        completed: false,
        caption: 'Mark done',
      });
      await device.tapWidget();
      expect(await device.drainInbox()).toEqual(['2026-06-01', '2026-06-15']);
    });
  });

  describe('a time rule', () => {
    const isCompleteAt = async (device, isoTime) => {
      device.clock.setTimestamp(Date.parse(isoTime));
      return (await device.readWidget()).completed;
    };

    test('shows from its minute on while the app is closed', async () => {
      const device = await createDevice();
      await device.addTimeRule('21:00');
      expect(await isCompleteAt(device, '2026-06-03T20:59+01:00')).toBe(false);
      expect(await isCompleteAt(device, '2026-06-03T21:00+01:00')).toBe(true);
    });

    test('follows the local clock in another zone', async () => {
      const device = await createDevice({
        localTime: '2026-08-23 12:00',
        timeZone: 'Europe/Amsterdam',
      });
      await device.addTimeRule('15:00');
      device.setTimeZone('America/New_York');
      expect(await isCompleteAt(device, '2026-08-24T09:00-04:00')).toBe(false);
      expect(await isCompleteAt(device, '2026-08-24T15:00-04:00')).toBe(true);
    });

    test('after midnight belongs to a day that ends at 03:00', async () => {
      const device = await createDevice();
      await device.updateSettings({ dayEndHour: 3 });
      await device.addTimeRule('01:00');
      expect(await isCompleteAt(device, '2026-06-02T00:59+01:00')).toBe(false);
      expect(await isCompleteAt(device, '2026-06-02T01:00+01:00')).toBe(true);
      expect(await device.drainInbox()).toEqual(['2026-06-01']);
    });

    test('at a skipped time shows when the clock passes it', async () => {
      const device = await createDevice({
        localTime: '2026-03-28 12:00',
        timeZone: 'Europe/Berlin',
      });
      await device.addTimeRule('02:30');
      expect(await isCompleteAt(device, '2026-03-29T01:59+01:00')).toBe(false);
      expect(await isCompleteAt(device, '2026-03-29T03:00+02:00')).toBe(true);
    });

    test('at a repeated time stays complete when the clock goes back', async () => {
      const device = await createDevice({
        localTime: '2025-10-25 12:00',
        timeZone: 'Europe/Berlin',
      });
      await device.addTimeRule('02:30');
      expect(await isCompleteAt(device, '2025-10-26T02:29+02:00')).toBe(false);
      expect(await isCompleteAt(device, '2025-10-26T02:10+01:00')).toBe(true);
    });

    test('that is undone on the widget does not complete the day in the app', async () => {
      const device = await createDevice();
      await device.addTimeRule('21:00');
      device.clock.setLocalTime('2026-06-01 21:00');
      await device.tapWidget();
      expect(await device.readWidget()).toMatchObject({ completed: false });
      expect(await device.drainInbox()).toEqual([]);
      expect(
        await device.app.readEntry(device.habitId, '2026-06-01'),
      ).toMatchObject({ autoUndone: true });
    });

    test('completes a day that was tapped on and off before it', async () => {
      const device = await createDevice();
      await device.addTimeRule('21:00');
      await device.tapWidget();
      await device.tapWidget();
      expect(await isCompleteAt(device, '2026-06-01T21:30+01:00')).toBe(true);
      expect(await device.drainInbox()).toEqual(['2026-06-01']);
    });
  });

  describe('the next redraw', () => {
    const getNextChangeTime = device =>
      device.callNative('getNextChangeTime', { text: device.habitId });

    test('is at the time of a pending rule', async () => {
      const device = await createDevice();
      await device.addTimeRule('21:00');
      expect(await getNextChangeTime(device)).toBe(
        Date.parse('2026-06-01T21:00+01:00'),
      );
    });

    test.each([
      [0, '2026-10-25T00:00+01:00'],
      [3, '2026-10-25T03:00+00:00'],
    ])('with dayEndHour %i is at %s', async (dayEndHour, expectedTime) => {
      const device = await createDevice({ localTime: '2026-10-24 12:00' });
      await device.updateSettings({ dayEndHour });
      expect(await getNextChangeTime(device)).toBe(Date.parse(expectedTime));
    });
  });

  describe('the content', () => {
    test('has the whole emoji, the name and both tones', async () => {
      const habit = { emoji: '👨‍👩‍👧‍👦', name: 'Call "home"', color: '#145EC1' };
      const device = await createDevice({ habit });
      expect(await device.readWidget()).toMatchObject({
        title: '👨‍👩‍👧‍👦 Call "home"',
        tones: ['light', 'dark'].map(
          scheme => getHabitTones(habit.color, scheme).tone,
        ),
      });
    });

    test('of a break habit counts days free until a slip', async () => {
      const device = await createDevice({ habit: { kind: 'break' } });
      device.clock.setLocalTime('2026-06-04 12:00');
      expect(await device.readWidget()).toMatchObject({
        isBreakHabit: true,
        caption: '3 days free',
      });
      await device.tapWidget();
      expect((await device.readWidget()).caption).toBe('0 days free');
    });

    test('has no count when numbers are hidden', async () => {
      const device = await createDevice();
      await device.updateSettings({ hideNumbers: true });
      await device.tapWidget();
      expect((await device.readWidget()).caption).toBe('Done');
    });

    test('has no count while a tap on another date is undrained', async () => {
      const device = await createDevice();
      await device.tapWidget();
      device.clock.setLocalTime('2026-06-02 12:00');
      expect((await device.readWidget()).caption).toBe('Mark done');
      await device.drainInbox();
      expect((await device.readWidget()).caption).toBe('1/3 this week');
    });
  });

  describe('the habit', () => {
    test('that is deleted has no content and takes no tap', async () => {
      const device = await createDevice();
      await device.app.habitService.deleteHabit(device.habitId);
      await device.app.wake();
      await device.tapWidget();
      expect(await device.readWidget()).toBeNull();
      expect(device.listDirectory('inbox')).toEqual([]);
      expect(device.listDirectory('snapshot')).toEqual(['index.json']);
    });

    test('that is archived returns when it is restored', async () => {
      const { app, habitId, readWidget } = await createDevice();
      await app.habitService.setArchived(habitId, true);
      await app.wake();
      expect(await readWidget()).toBeNull();
      await app.habitService.setArchived(habitId, false);
      await app.wake();
      expect(await readWidget()).toMatchObject({ title: '📚 Read' });
    });

    test('is offered in the order of this device', async () => {
      const { app, habitId, callNative } = await createDevice();
      const secondHabitId = await app.addHabit({ name: 'Walk' });
      await app.preferenceService.moveHabit(secondHabitId, -1);
      await app.wake();
      expect(await callNative('listHabitIds')).toEqual([
        secondHabitId,
        habitId,
      ]);
    });
  });
});
