import { createDeviceWithHabit } from '../support/createTestDevice';
import { addTimeRule } from '../support/ruleFixtures';

const setUpWidget = async options => {
  const { device, habitId } = await createDeviceWithHabit(options);
  await device.wake();
  const leaveAndReadWidget = async localTime => {
    await device.lifecycleService.handleBackground();
    if (localTime) {
      device.clock.setLocalTime(localTime);
    }
    return device.readWidget(habitId);
  };
  return {
    device,
    habitId,
    leaveAndReadWidget,
    listInbox: () => Object.keys(device.system.getState().inbox),
  };
};

test('a widget rolls over at midnight without the app', async () => {
  const { device, habitId, leaveAndReadWidget } = await setUpWidget({
    localTime: '2026-09-09 22:00',
  });
  await device.toggleDates(habitId, '2026-09-09');
  expect((await leaveAndReadWidget('2026-09-10 00:05')).completed).toBe(false);
  device.tapWidget(habitId);
  await device.wake();
  expect(await device.listCompletedDates(habitId)).toEqual([
    '2026-09-09',
    '2026-09-10',
  ]);
});

test.each([
  [0, '2026-10-03'],
  [3, '2026-10-02'],
])(
  'with the day ending at %i, a tap at 01:30 writes %s',
  async (dayEndHour, date) => {
    const { device, habitId } = await setUpWidget({
      localTime: '2026-10-02 20:00',
    });
    await device.preferenceService.updateSettings({ dayEndHour });
    await device.wake();
    device.clock.setLocalTime('2026-10-03 01:30');
    device.tapWidget(habitId);
    await device.wake('2026-10-04 09:00');
    expect(await device.listCompletedDates(habitId)).toEqual([date]);
  },
);

test('the caption counts the days that a time rule completes while the app is closed', async () => {
  const { device, habitId, leaveAndReadWidget } = await setUpWidget();
  await addTimeRule(device, habitId);
  expect(await leaveAndReadWidget('2026-06-02 21:30')).toMatchObject({
    completed: true,
    caption: '2/3 this week',
  });
});

test('a break habit counts its free days and offers to log a slip', async () => {
  const { leaveAndReadWidget } = await setUpWidget({
    habit: { kind: 'break', startDate: '2026-05-25' },
  });
  expect(await leaveAndReadWidget('2026-06-03 09:00')).toMatchObject({
    caption: '9 days free',
    label: 'Log a slip',
  });
});

test('hidden numbers are hidden on widgets', async () => {
  const { device, leaveAndReadWidget } = await setUpWidget();
  await device.preferenceService.updateSettings({ hideNumbers: true });
  expect((await leaveAndReadWidget()).caption).toBe('Mark done');
});

test('an emoji sequence reaches the snapshot whole', async () => {
  const { leaveAndReadWidget } = await setUpWidget({ habit: { emoji: '👨‍👩‍👧‍👦' } });
  expect((await leaveAndReadWidget()).habit.emoji).toBe('👨‍👩‍👧‍👦');
});

test.each(['deleteHabit', 'setArchived'])(
  'after %s the widget has no habit and records no tap',
  async method => {
    const { device, habitId, leaveAndReadWidget, listInbox } =
      await setUpWidget();
    await device.habitService[method](habitId, true);
    expect(await leaveAndReadWidget()).toBeNull();
    device.tapWidget(habitId);
    expect(listInbox()).toEqual([]);
  },
);

test('a toggle rewrites the file of its habit only', async () => {
  const { device, habitId, leaveAndReadWidget } = await setUpWidget();
  await device.addHabit({ name: 'Walk' });
  await leaveAndReadWidget();
  const writeSnapshot = jest.spyOn(device.sharedStore, 'writeSnapshot');
  await device.toggleDates(habitId, '2026-06-01');
  await leaveAndReadWidget();
  expect(writeSnapshot.mock.calls).toEqual([
    [{ index: null, habits: { [habitId]: expect.any(String) } }],
  ]);
});

test('a tap that is drained twice does not undo a later edit', async () => {
  const { device, habitId } = await setUpWidget();
  device.tapWidget(habitId);
  jest
    .spyOn(device.sharedStore, 'removeInboxFiles')
    .mockRejectedValueOnce(new Error('killed'));
  await device.wake();
  await device.toggleDates(habitId, '2026-06-01');
  await device.wake();
  expect(await device.listCompletedDates(habitId)).toEqual([]);
});

test.each([
  ['storage', 'setMany'],
  ['sharedStore', 'writeSnapshot'],
])('a tap stays in the inbox while %s.%s fails', async (part, method) => {
  const { device, habitId, listInbox } = await setUpWidget();
  device.tapWidget(habitId);
  jest.spyOn(device[part], method).mockRejectedValue(new Error('disk full'));
  await device.wake();
  await device.wake();
  expect(listInbox()).toHaveLength(1);
});

test.each(['{"habitId":', 'null', '{"date":"2026-02-30"}'])(
  'the damaged inbox file %s is set aside',
  async text => {
    const { device, habitId } = await setUpWidget();
    device.tapWidget(habitId);
    device.system.setState(({ inbox }) => ({
      inbox: { 'damaged.json': text, ...inbox },
    }));
    await device.wake();
    expect(device.system.getState().quarantine).toEqual({
      'damaged.json': text,
    });
    expect(await device.listCompletedDates(habitId)).toEqual(['2026-06-01']);
  },
);
