import { createSampleExport } from '../../dev/sampleData';
import { selectQueuedCount } from '../../store/syncSelectors';
import { addTimeRule } from '../support/ruleFixtures';
import { SAMPLE_HABITS, buildLoopZip } from '../support/trackerFiles';
import {
  PASSWORD,
  createCloudDevice,
  createSyncedDevices,
  waitUntil,
} from './support/cloudDevice';
import { listServerDocuments } from './support/server';

const reconnectInOrder = async devices => {
  for (const device of devices) {
    device.setOnline(true);
    await device.waitForStatus();
  }
};

const expectOnAll = (devices, expected) =>
  waitUntil(async () => {
    for (const device of devices) {
      expect(await device.exportData()).toMatchObject(expected);
      expect(device.getSyncStatus()).toBe('synced');
    }
  });

const createOfflineDevices = async () => {
  const result = await createSyncedDevices(2);
  result.devices.forEach(device => device.setOnline(false));
  return { ...result, phone: result.devices[0], tablet: result.devices[1] };
};

test.each(['phone', 'tablet'])(
  'two offline completions become one entry with the note when the %s reconnects first',
  async first => {
    const { devices, phone, tablet, habitId } = await createOfflineDevices();
    await phone.saveDate(habitId, '2026-05-12', {
      completion: 'done',
      note: 'Park',
    });
    tablet.clock.advance(3600000);
    await tablet.toggleDates(habitId, '2026-05-12');
    await reconnectInOrder(
      first === 'phone' ? [phone, tablet] : [tablet, phone],
    );
    await expectOnAll(devices, {
      entries: [{ completed: true, note: 'Park' }],
    });
    expect(
      await listServerDocuments(phone.getUserId(), 'entries'),
    ).toHaveLength(1);
  },
);

test('emoji arrive whole', async () => {
  const { devices, habitId } = await createSyncedDevices(2);
  const note = `${'a'.repeat(139)}🪥`;
  await devices[0].habitService.updateHabit(habitId, { emoji: '👨‍👩‍👧‍👦' });
  await devices[0].saveDate(habitId, '2026-06-01', { note });
  await expectOnAll(devices, {
    habits: [{ emoji: '👨‍👩‍👧‍👦' }],
    entries: [{ note }],
  });
});

test.each([
  [
    'switched off',
    (device, { ruleId }) => device.ruleService.setRuleActive(ruleId, false),
  ],
  ['removed', (device, { ruleId }) => device.ruleService.deleteRule(ruleId)],
  [
    'archived with its habit',
    (device, { habitId }) => device.habitService.setArchived(habitId, true),
  ],
])(
  'a rule that was %s leaves nothing behind on a device that slept for three weeks',
  async (_, stopRule) => {
    const { devices, habitId } = await createSyncedDevices(2);
    const [phone, tablet] = devices;
    const ruleId = await addTimeRule(phone, habitId);
    await expectOnAll(devices, { rules: [{ id: ruleId }] });
    tablet.stop();
    await phone.wake('2026-06-03 08:00');
    await stopRule(phone, { ruleId, habitId });
    await phone.waitForStatus();

    devices.forEach(device => device.clock.setLocalTime('2026-06-22 08:00'));
    tablet.setOnline(false);
    await tablet.restart();
    expect(await tablet.listCompletedDates(habitId)).toHaveLength(21);
    await reconnectInOrder([tablet]);
    await expectOnAll(devices, {
      entries: [{ date: '2026-06-01' }, { date: '2026-06-02' }],
    });
  },
);

test('of two challenges started offline, the one made first stays', async () => {
  const { devices, phone, tablet, habitId } = await createOfflineDevices();
  await phone.challengeService.startChallenge(habitId, {
    target: 5,
    windowDays: 7,
  });
  tablet.clock.advance(60000);
  await tablet.challengeService.startChallenge(habitId, {
    target: 9,
    windowDays: 30,
  });
  await reconnectInOrder([tablet, phone]);
  await expectOnAll(devices, { challenges: [{ target: 5, status: 'active' }] });
});

test('a device that slept through the slips awards no medal for free days', async () => {
  const { devices, habitId } = await createSyncedDevices(2);
  const [phone, tablet] = devices;
  await phone.habitService.updateHabit(habitId, { kind: 'break' });
  await phone.challengeService.startChallenge(habitId, {
    target: 7,
    windowDays: 7,
  });
  await expectOnAll(devices, { challenges: [{ status: 'active' }] });
  tablet.setOnline(false);
  await phone.toggleDates(
    habitId,
    '2026-06-01',
    '2026-06-02',
    '2026-06-03',
    '2026-06-04',
  );
  await Promise.all(devices.map(device => device.wake('2026-06-10 08:00')));
  await reconnectInOrder(devices);
  await expectOnAll(devices, { challenges: [{ status: 'ended' }] });
});

test('children that arrive for a deleted habit are soft-deleted', async () => {
  const { devices, phone, tablet, habitId } = await createOfflineDevices();
  await phone.habitService.deleteHabit(habitId);
  await tablet.saveDate(habitId, '2026-06-01', { note: 'Unaware' });
  await addTimeRule(tablet, habitId);
  await reconnectInOrder([tablet, phone]);
  await expectOnAll(devices, { habits: [] });
  expect(await listServerDocuments(phone.getUserId(), 'entries')).toMatchObject(
    [{ deleted: true, note: null }],
  );
  expect(await listServerDocuments(phone.getUserId(), 'rules')).toMatchObject([
    { deleted: true },
  ]);
});

test('the same file imported on two offline devices gives one set of habits', async () => {
  const { devices, phone, tablet } = await createOfflineDevices();
  tablet.clock.advance(60000);
  await Promise.all(
    devices.map(device => device.importFile(buildLoopZip(SAMPLE_HABITS))),
  );
  const { habits, entries } = await phone.exportData();
  await reconnectInOrder(devices);
  await expectOnAll(devices, { habits, entries });
});

test('a refused record stays queued, sets error and blocks no other', async () => {
  const {
    devices: [phone, tablet],
    habitId,
  } = await createSyncedDevices(2);
  await phone.addHabit({ name: 'Out of range', goalCount: 99 });
  await phone.toggleDates(habitId, '2026-06-01');
  await phone.waitForStatus('error');
  await expectOnAll([tablet], {
    habits: [{ name: 'Read' }],
    entries: [{ date: '2026-06-01' }],
  });
  expect(selectQueuedCount(phone.getState())).toBe(1);
});

test.each([
  ['never answers', () => new Promise(() => {})],
  [
    'is over quota',
    async () =>
      Response.json(
        { error: { status: 'RESOURCE_EXHAUSTED' } },
        { status: 429 },
      ),
  ],
])(
  'a push to a server that %s sets error and is retried',
  async (_, respond) => {
    const {
      devices: [phone],
      habitId,
    } = await createSyncedDevices(1);
    jest.spyOn(global, 'fetch').mockImplementationOnce(respond);
    await phone.toggleDates(habitId, '2026-06-01');
    await phone.waitForStatus('error');
    await phone.waitForStatus('synced');
    expect(
      await listServerDocuments(phone.getUserId(), 'entries'),
    ).toHaveLength(1);
  },
);

test('a history of several pages survives an interrupted upload and reaches a new device', async () => {
  const {
    devices: [phone],
    email,
  } = await createSyncedDevices(1);
  await phone.importFile(
    createSampleExport({
      habitCount: 2,
      dayCount: 400,
      today: phone.getState().today,
    }),
  );
  await waitUntil(() =>
    expect(phone.getState().sync.sentCount).toBeGreaterThan(50),
  );
  await phone.restart();
  await phone.waitForStatus();
  const tablet = await createCloudDevice();
  await tablet.accountService.signIn(email, PASSWORD);
  await tablet.waitForStatus();
  const listEntries = async device =>
    new Set(
      (await device.exportData()).entries.map(entry => JSON.stringify(entry)),
    );
  expect(await listEntries(tablet)).toEqual(await listEntries(phone));
});

test('devices that disagree on the date settle a medal and keep the next challenge', async () => {
  const { devices, habitId } = await createSyncedDevices(2);
  const [phone, tablet] = devices;
  await tablet.preferenceService.updateSettings({ dayEndHour: 3 });
  await phone.habitService.updateHabit(habitId, { kind: 'break' });
  await phone.challengeService.startChallenge(habitId, {
    target: 7,
    windowDays: 7,
  });
  await Promise.all(devices.map(device => device.wake('2026-06-08 00:30')));
  await waitUntil(() =>
    expect(Object.values(tablet.getState().challenges)).toMatchObject([
      { status: 'gold' },
    ]),
  );
  await phone.challengeService.startChallenge(habitId, {
    target: 5,
    windowDays: 7,
  });
  await expectOnAll(devices, {
    challenges: [{ status: 'gold' }, { status: 'active' }],
  });
});

/** The offline tablet follows a rule, during a challenge, that the phone has switched off. */
const createStaleTablet = async wakeTime => {
  const { devices, habitId } = await createSyncedDevices(2);
  const [phone, tablet] = devices;
  const ruleId = await addTimeRule(phone, habitId);
  await phone.challengeService.startChallenge(habitId, {
    target: 5,
    windowDays: 7,
  });
  await expectOnAll(devices, {
    rules: [{ active: true }],
    challenges: [{ status: 'active' }],
  });
  tablet.setOnline(false);
  await phone.ruleService.setRuleActive(ruleId, false);
  await Promise.all(devices.map(device => device.wake(wakeTime)));
  await phone.waitForStatus();
  return { devices, habitId };
};

test('completions that sync withdraws earn no medal', async () => {
  const { devices, habitId } = await createStaleTablet('2026-06-22 08:00');
  const [, tablet] = devices;
  await tablet.toggleDates(habitId, '2026-06-03');
  await reconnectInOrder([tablet]);
  await expectOnAll(devices, {
    entries: [],
    challenges: [{ status: 'ended' }],
  });
});

test.each([
  ['closed', '2026-06-22 08:00'],
  ['open', '2026-06-20 08:00'],
])(
  'a new challenge stores no medal for withdrawn days in the %s window before it',
  async (_, wakeTime) => {
    const { devices, habitId } = await createStaleTablet(wakeTime);
    const [, tablet] = devices;
    await tablet.challengeService.startChallenge(habitId, {
      target: 7,
      windowDays: 7,
    });
    await reconnectInOrder([tablet]);
    await expectOnAll(devices, {
      entries: [],
      challenges: [
        { target: 5, status: 'ended' },
        { target: 7, status: 'active' },
      ],
    });
  },
);

test('an unreadable page with a queued day sets error instead of being sent', async () => {
  const {
    devices: [phone],
    habitId,
  } = await createSyncedDevices(1);
  phone.setOnline(false);
  await phone.toggleDates(habitId, '2025-01-01');
  phone.storage.values.set(
    [...phone.storage.values.keys()].find(key => key.includes('/entries/')),
    '[[',
  );
  phone.stop();
  phone.setOnline(true);
  await phone.restart();
  await phone.waitForStatus('error');
  expect(await listServerDocuments(phone.getUserId(), 'entries')).toEqual([]);
});
