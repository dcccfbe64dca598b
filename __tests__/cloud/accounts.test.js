import { projectId } from '../../dev/emulators.json';
import { AUTH_EMULATOR_URL } from '../../dev/standIns/emulatorCloud';
import { createDeviceWithHabit } from '../support/createTestDevice';
import { addTimeRule } from '../support/ruleFixtures';
import {
  PASSWORD,
  createCloudDevice,
  createEmail,
  createSyncedDevices,
  waitUntil,
} from './support/cloudDevice';
import { listServerDocuments } from './support/server';

const createSignedInDevice = async () => {
  const {
    devices: [device],
    ...account
  } = await createSyncedDevices(1);
  return { device, userId: device.getUserId(), ...account };
};

const listAllServerDocuments = async userId =>
  (
    await Promise.all(
      ['habits', 'entries', 'rules', 'challenges'].map(name =>
        listServerDocuments(userId, name),
      ),
    )
  ).flat();

test('Firebase is not loaded without an account', async () => {
  const loadCloud = jest.fn();
  const { device } = await createDeviceWithHabit({ loadCloud });
  await device.lifecycleService.handleBackgroundWake();
  expect(loadCloud).not.toHaveBeenCalled();
});

test('signing in merges the habits of no account with the account’s', async () => {
  const { device: phone, email } = await createSignedInDevice();
  const tablet = await createCloudDevice();
  const walkId = await tablet.addHabit({ name: 'Walk' });
  await tablet.toggleDates(walkId, '2025-01-01');
  await tablet.accountService.signIn(email, PASSWORD);
  await waitUntil(async () =>
    expect(await phone.listCompletedDates(walkId)).toEqual(['2025-01-01']),
  );
  expect(await tablet.listHabitNames()).toEqual(['Read', 'Walk']);
});

test('a refused sign-in leaves the device as it was', async () => {
  const device = await createCloudDevice();
  await device.addHabit();
  await expect(
    device.accountService.signIn(createEmail(), PASSWORD),
  ).rejects.toMatchObject({ code: 'auth/user-not-found' });
  expect([device.getSyncStatus(), await device.listHabitNames()]).toEqual([
    'local',
    ['Read'],
  ]);
});

describe('after an account signs out offline with an unsent toggle, and another signs in', () => {
  const switchAccounts = async () => {
    const first = await createSignedInDevice();
    const { device, habitId } = first;
    device.setOnline(false);
    await addTimeRule(device, habitId);
    await device.toggleDates(habitId, '2026-06-01');
    await device.accountService.signOut({ keepHabits: true });
    device.setOnline(true);
    await device.accountService.signUp(createEmail(), PASSWORD);
    await device.waitForStatus();
    return first;
  };

  test('the second sees and uploads nothing of the first', async () => {
    const { device } = await switchAccounts();
    expect(await device.exportData()).toMatchObject({
      habits: [],
      entries: [],
      rules: [],
    });
    expect([device.listHabitIds(), device.system.getState().schedules]).toEqual(
      [[], {}],
    );
    expect(await listAllServerDocuments(device.getUserId())).toEqual([]);
  });

  test('the toggle is sent when the first returns', async () => {
    const { device, email, userId } = await switchAccounts();
    await device.accountService.signOut({ keepHabits: true });
    await device.accountService.signIn(email, PASSWORD);
    await device.waitForStatus();
    expect(await listServerDocuments(userId, 'entries')).toMatchObject([
      { date: '2026-06-01', completed: true },
    ]);
  });
});

test('a habit made while signed out shows beside the kept ones, and joins the next account alone', async () => {
  const { device } = await createSignedInDevice();
  await device.accountService.signOut({ keepHabits: true });
  await device.addHabit({ name: 'Walk' });
  await device.restart();
  expect(await device.listHabitNames()).toEqual(['Read', 'Walk']);
  await device.accountService.signUp(createEmail(), PASSWORD);
  expect(await device.listHabitNames()).toEqual(['Walk']);
});

test('habits removed at sign-out leave storage, and return at the next sign-in', async () => {
  const { device, email, userId } = await createSignedInDevice();
  await device.accountService.signOut({ keepHabits: false });
  expect(JSON.stringify([...device.storage.values])).not.toContain(userId);
  await device.accountService.signIn(email, PASSWORD);
  await device.waitForStatus();
  expect(await device.listHabitNames()).toEqual(['Read']);
});

test('a store restored without its sign-in keeps its habits and asks to sign in', async () => {
  const { device } = await createSignedInDevice();
  device.stop();
  const newPhone = await createCloudDevice({ storage: device.storage });
  await newPhone.waitForStatus('error');
  expect([
    newPhone.getState().sync.problem,
    await newPhone.listHabitNames(),
  ]).toEqual(['signInExpired', ['Read']]);
});

test('a password reset sends a link', async () => {
  const { device, email } = await createSignedInDevice();
  await device.accountService.sendPasswordReset(email);
  const response = await fetch(
    `${AUTH_EMULATOR_URL}/emulator/v1/projects/${projectId}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
  );
});

describe('deleting an account', () => {
  test('removes its data and leaves other accounts alone', async () => {
    const other = await createSignedInDevice();
    const { device, userId, habitId } = await createSignedInDevice();
    await device.toggleDates(habitId, '2026-06-01');
    await addTimeRule(device, habitId);
    await device.challengeService.startChallenge(habitId, {
      target: 5,
      windowDays: 7,
    });
    await device.waitForStatus();
    expect(await listAllServerDocuments(userId)).toHaveLength(4);
    await device.accountService.deleteAccount(PASSWORD, { keepHabits: false });
    await waitUntil(async () =>
      expect(await listAllServerDocuments(userId)).toEqual([]),
    );
    expect(await listAllServerDocuments(other.userId)).toHaveLength(1);
  });

  test('lets the kept habits join the next account', async () => {
    const { device, habitId } = await createSignedInDevice();
    await device.toggleDates(habitId, '2026-06-01');
    await device.waitForStatus();
    await device.accountService.deleteAccount(PASSWORD, { keepHabits: true });
    await device.accountService.signUp(createEmail(), PASSWORD);
    await device.waitForStatus();
    expect(await listAllServerDocuments(device.getUserId())).toMatchObject([
      { name: 'Read' },
      { date: '2026-06-01' },
    ]);
  });

  test('leaves another device with its habits and no account', async () => {
    const {
      devices: [phone, tablet],
    } = await createSyncedDevices(2);
    const userId = phone.getUserId();
    await phone.accountService.deleteAccount(PASSWORD, { keepHabits: false });
    await waitUntil(async () =>
      expect(await listAllServerDocuments(userId)).toEqual([]),
    );
    await tablet.wake();
    await tablet.waitForStatus('local');
    expect((await tablet.exportData()).habits).toMatchObject([
      { name: 'Read', userId: null },
    ]);
  });

  test('with a wrong password changes nothing', async () => {
    const { device, userId } = await createSignedInDevice();
    await expect(
      device.accountService.deleteAccount('wrong', { keepHabits: false }),
    ).rejects.toMatchObject({ code: 'auth/wrong-password' });
    await device.waitForStatus();
    expect(await listAllServerDocuments(userId)).toHaveLength(1);
  });
});

describe.each([
  ['a new device', () => createCloudDevice()],
  [
    'a device that knows of the deletion',
    async device => {
      await device.accountService.signOut({ keepHabits: true });
      await device.accountService.signUp(createEmail(), PASSWORD);
      await device.accountService.signOut({ keepHabits: false });
      return device;
    },
  ],
])(
  'a habit that the account has deleted, restored while signed out on %s',
  (_, prepareDevice) => {
    test('survives signing in, with what was added to it', async () => {
      const { device: phone, habitId, email } = await createSignedInDevice();
      await phone.toggleDates(habitId, '2026-05-01');
      await addTimeRule(phone, habitId);
      const backup = await phone.exportData();
      await phone.habitService.deleteHabit(habitId);
      await phone.waitForStatus();

      const device = await prepareDevice(phone);
      await device.importFile(backup);
      await device.saveDate(habitId, '2026-06-01', { note: 'Back again' });
      await device.accountService.signIn(email, PASSWORD);
      await device.waitForStatus();
      expect(await device.exportData()).toMatchObject({
        habits: [{ name: 'Read' }],
        entries: [
          { date: '2026-05-01', completed: true },
          { note: 'Back again' },
        ],
        rules: [{ type: 'time' }],
      });
    });
  },
);
