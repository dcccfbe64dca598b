import { createDeviceWithHabit } from '../support/createTestDevice';
import { addShortcutRule } from '../support/ruleFixtures';

const setUpShortcut = async habit => {
  const { device, habitId } = await createDeviceWithHabit({ habit });
  const openLink = async url => {
    await device.shortcutService.openLink(url);
    return {
      ...(await device.readEntry(habitId, '2026-06-01')),
      message: device.getState().message.text,
    };
  };
  return {
    device,
    habitId,
    openLink,
    ...(await addShortcutRule(device, habitId)),
  };
};

const expectRefusal = (result, pattern) =>
  expect(result).toMatchObject({
    completed: false,
    message: expect.stringMatching(pattern),
  });

test('a link completes today and never toggles', async () => {
  const { link, openLink } = await setUpShortcut();
  await openLink(link);
  expect(await openLink(link)).toMatchObject({
    completed: true,
    source: 'shortcut',
  });
});

test('a link survives a rename', async () => {
  const { device, habitId, link, openLink } = await setUpShortcut();
  await device.habitService.updateHabit(habitId, { name: 'Novels' });
  expect(await openLink(link)).toMatchObject({
    completed: true,
    message: 'Novels is done for today',
  });
});

test('a link works for a name with no Latin letters', async () => {
  const { link, openLink } = await setUpShortcut({ name: '読書' });
  expect((await openLink(link)).completed).toBe(true);
});

test('the link of a break habit logs a slip', async () => {
  const { link, openLink } = await setUpShortcut({
    name: 'Smoking',
    kind: 'break',
  });
  expect((await openLink(link)).message).toBe('Slip logged for Smoking');
});

test.each([
  ['amble://complete/read?token=0123456789abcdef', /doesn’t match/],
  ['amble://complete/read', /isn’t a whole/],
  ['amble://complete/%E0%A4?token=', /isn’t a whole/],
])('%s changes nothing and says so', async (url, pattern) => {
  const { openLink } = await setUpShortcut();
  expectRefusal(await openLink(url), pattern);
});

test('a switched-off link changes nothing and says so', async () => {
  const { device, ruleId, link, openLink } = await setUpShortcut();
  await device.ruleService.setRuleActive(ruleId, false);
  expectRefusal(await openLink(link), /switched off/);
});

test('the link of an archived habit changes nothing and says so', async () => {
  const { device, habitId, link, openLink } = await setUpShortcut();
  await device.habitService.setArchived(habitId, true);
  expectRefusal(await openLink(link), /archived/);
});
