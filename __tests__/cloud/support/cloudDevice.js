import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, updateCurrentUser } from 'firebase/auth';
import { createEmulatorCloud } from '../../../dev/standIns/emulatorCloud';
import { createId } from '../../../domain/ids';
import { selectSyncStatus } from '../../../store/syncSelectors';
import {
  createTestDevice,
  stopAllDevices,
} from '../../support/createTestDevice';

export const PASSWORD = 'amble-test';

// The emulator sometimes corrupts a listener stream, and recovery then takes 20 seconds.
const WAIT_TIMEOUT_MS = 120000;
const openClouds = new Set();

// Node's fetch parses JSON outside Jest's realm, and Firestore refuses to write foreign arrays back.
jest
  .spyOn(Response.prototype, 'json')
  .mockImplementation(async function parseInTestRealm() {
    return JSON.parse(await this.text());
  });

const closeCloud = cloud =>
  openClouds.delete(cloud) && deleteApp(cloud.auth.app);

afterEach(async () => {
  stopAllDevices();
  await Promise.all([...openClouds].map(closeCloud));
});

/** Retries `assertion` until it passes. */
export const waitUntil = async assertion => {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, 20));
    }
  }
};

export const createEmail = () => `${createId()}@amble.test`;

const replaceCloud = async previous => {
  const cloud = createEmulatorCloud({
    appName: createId(),
    persistence: inMemoryPersistence,
  });
  openClouds.add(cloud);
  if (previous) {
    await updateCurrentUser(cloud.auth, previous.auth.currentUser);
    await closeCloud(previous);
  }
  return cloud;
};

/** A test device on the emulators. A restart replaces the Firebase client and keeps only its sign-in. */
export const createCloudDevice = async options => {
  let lastCloud = Promise.resolve(null);
  const loadCloud = () => {
    lastCloud = lastCloud.then(replaceCloud);
    return lastCloud;
  };
  const device = await createTestDevice({ loadCloud, ...options });
  const getSyncStatus = () => selectSyncStatus(device.getState());
  return Object.assign(device, {
    getSyncStatus,
    waitForStatus: (status = 'synced') =>
      waitUntil(() => expect(getSyncStatus()).toBe(status)),
    setOnline: isOnline => device.system.setState({ isOnline }),
    getUserId: () => device.getState().session.userId,
    listHabitNames: async () =>
      (await device.exportData()).habits.map(habit => habit.name).sort(),
  });
};

/** Resolves to `{ devices, habitId, email }`: synced devices of one new account that has one habit. */
export const createSyncedDevices = async (deviceCount, options) => {
  const email = createEmail();
  const first = await createCloudDevice(options);
  const habitId = await first.addHabit();
  await first.accountService.signUp(email, PASSWORD);
  await first.waitForStatus();
  const devices = [first];
  while (devices.length < deviceCount) {
    const device = await createCloudDevice(options);
    await device.accountService.signIn(email, PASSWORD);
    await device.waitForStatus();
    devices.push(device);
  }
  return { devices, habitId, email };
};
