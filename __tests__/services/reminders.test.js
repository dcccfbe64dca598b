import { createDeviceWithHabit } from '../support/createTestDevice';
import { addTimeRule } from '../support/ruleFixtures';

const WITH_REMINDER = {
  habit: { reminderTime: '01:00', reminderWeekdays: [1, 6] },
};

const listSchedules = async device => {
  await device.lifecycleService.handleBackground();
  return Object.values(device.system.getState().schedules);
};

test('a habit has no reminder by default', async () => {
  const { device } = await createDeviceWithHabit();
  expect(await listSchedules(device)).toEqual([]);
});

test('a schedule follows an edit of its time rule', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await device.ruleService.updateRule(await addTimeRule(device, habitId), {
    timeOfDay: '07:30',
    weekdays: [2],
  });
  expect(await listSchedules(device)).toMatchObject([
    { time: '07:30', weekdays: [2], habitId },
  ]);
});

test.each(['deleteHabit', 'setArchived'])(
  '%s cancels the schedules, also those from before a restart',
  async method => {
    const { device, habitId } = await createDeviceWithHabit(WITH_REMINDER);
    await addTimeRule(device, habitId);
    expect(await listSchedules(device)).toHaveLength(2);
    await device.habitService[method](habitId, true);
    await device.restart();
    expect(await listSchedules(device)).toEqual([]);
  },
);

test('a reminder skips complete days and rest days', async () => {
  const { device, habitId } = await createDeviceWithHabit(WITH_REMINDER);
  await device.toggleDates(habitId, '2026-06-01');
  await device.saveDate(habitId, '2026-06-06', { completion: 'rest' });
  expect(await listSchedules(device)).toMatchObject([
    { skipDates: ['2026-06-01', '2026-06-06'] },
  ]);
});

test('a reminder before the end of the day moves to the next calendar weekday', async () => {
  const { device } = await createDeviceWithHabit(WITH_REMINDER);
  await device.preferenceService.updateSettings({ dayEndHour: 3 });
  expect(await listSchedules(device)).toMatchObject([{ weekdays: [2, 0] }]);
});

test('a time rule works when notifications are refused', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  device.system.setState({ notificationPermission: 'denied' });
  jest
    .spyOn(device.notifier, 'schedule')
    .mockRejectedValue(new Error('not authorized'));
  await addTimeRule(device, habitId);
  await device.wake('2026-06-01 21:00');
  expect(await device.listCompletedDates(habitId)).toEqual(['2026-06-01']);
});

test('a device with reminders asks for permission in the foreground only', async () => {
  const { device } = await createDeviceWithHabit(WITH_REMINDER);
  const requestPermission = jest.spyOn(device.notifier, 'requestPermission');
  await device.lifecycleService.handleBackgroundWake();
  expect(requestPermission).not.toHaveBeenCalled();
  await device.wake();
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a denial is noticed as lifted at the next foreground', async () => {
  const { device } = await createDeviceWithHabit(WITH_REMINDER);
  for (const notificationPermission of ['denied', 'granted']) {
    device.system.setState({ notificationPermission });
    await device.wake();
    expect(device.getState().notificationPermission).toBe(
      notificationPermission,
    );
  }
});
