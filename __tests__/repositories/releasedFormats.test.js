import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import exportV1 from '../fixtures/export-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { createTestDevice } from '../support/createTestDevice';

// The fixtures are what a released version wrote at this time. They must never change.
const localTime = '2026-06-08 12:00';

const openStorageV1 = () =>
  createTestDevice({
    localTime,
    storage: createMemoryStorage(Object.entries(storageV1)),
  });

test('stored data of version 1 opens whole', async () => {
  const device = await openStorageV1();
  expect(await device.exportData()).toMatchObject(exportV1);
});

test('the device documents of version 1 open whole', async () => {
  const device = await openStorageV1();
  expect(device.getState()).toMatchObject({
    session: { userId: 'account', isSignedIn: false },
    settings: { dayEndHour: 3, weekStart: 0 },
    layout: { perHabitLayout: { [exportV1.habits[0].id]: 'month' } },
    cursors: { entries: 1780311600000 },
  });
});

test('an export of version 1 restores whole', async () => {
  const device = await createTestDevice({ localTime });
  await device.importFile(exportV1);
  const expected = JSON.parse(JSON.stringify(exportV1), (key, value) =>
    key === 'userId' ? null : value,
  );
  expect(await device.exportData()).toMatchObject(expected);
});
