import { setUpNativeDevices } from './support/setUpNativeDevices';

describe('the "Complete habit" action in Swift', () => {
  const createDevice = setUpNativeDevices('Swift');
  let device;
  let ruleId;

  const runShortcut = () =>
    device.callNative('runShortcut', { text: device.habitId });

  beforeEach(async () => {
    device = await createDevice();
    ruleId = await device.app.ruleService.addRule(device.habitId, {
      type: 'shortcut',
    });
  });

  test('completes today with the source shortcut', async () => {
    expect(await runShortcut()).toBe('completed');
    await device.drainInbox();
    expect(
      await device.app.readEntry(device.habitId, '2026-06-01'),
    ).toMatchObject({ completed: true, source: 'shortcut' });
  });

  test('does not toggle when it runs twice', async () => {
    await runShortcut();
    expect(await runShortcut()).toBe('completed');
    expect(await device.drainInbox()).toEqual(['2026-06-01']);
  });

  test('does not complete a day that was undone on a widget', async () => {
    await runShortcut();
    await device.tapWidget();
    expect(await runShortcut()).toBe('blocked');
    expect(await device.drainInbox()).toEqual([]);
  });

  test('does not complete a day that was undone in the app', async () => {
    await runShortcut();
    await device.drainInbox();
    await device.app.toggleDates(device.habitId, '2026-06-01');
    await device.app.wake();
    expect(await runShortcut()).toBe('blocked');
  });

  test('records nothing while the rule is switched off', async () => {
    await device.app.ruleService.setRuleActive(ruleId, false);
    expect(await runShortcut()).toBe('noRule');
    expect(device.listDirectory('inbox')).toEqual([]);
  });

  test('records nothing for a deleted habit', async () => {
    await device.app.habitService.deleteHabit(device.habitId);
    await device.app.wake();
    expect(await runShortcut()).toBe('noHabit');
    expect(device.listDirectory('inbox')).toEqual([]);
  });
});
