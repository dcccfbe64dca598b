import { createTestDevice } from '../support/createTestDevice';
import {
  SAMPLE_HABITS,
  buildHabitBullCsv,
  buildLoopCheckmarksCsv,
  buildLoopZip,
  buildStreaksCsv,
} from '../support/trackerFiles';

const importOnNewDevice = async file => {
  const device = await createTestDevice();
  await device.importFile(file);
  return { device, ...(await device.exportData()) };
};

describe.each([
  ['Loop zip', buildLoopZip],
  ['Loop CSV', buildLoopCheckmarksCsv],
  ['HabitBull', buildHabitBullCsv],
  ['Streaks', buildStreaksCsv],
])('%s', (_, buildFile) => {
  const file = buildFile(SAMPLE_HABITS);

  test('brings its habits and completed days', async () => {
    const { habits, entries } = await importOnNewDevice(file);
    expect([
      habits.length,
      entries.filter(entry => entry.completed).length,
    ]).toEqual([2, 5]);
  });

  test('changes nothing the second time', async () => {
    const { device } = await importOnNewDevice(file);
    const setMany = jest.spyOn(device.storage, 'setMany');
    device.clock.advance(60000);
    await device.importFile(file);
    expect(setMany).not.toHaveBeenCalled();
  });

  test('gives the same entries on another device', async () => {
    expect((await importOnNewDevice(file)).entries).toEqual(
      (await importOnNewDevice(file)).entries,
    );
  });

  test('does not bring back a day that was cleared since', async () => {
    const { device, entries } = await importOnNewDevice(file);
    const { habitId, date } = entries.find(entry => entry.completed);
    await device.toggleDates(habitId, date);
    await device.importFile(file);
    expect(await device.listCompletedDates(habitId)).not.toContain(date);
  });
});

test('a habit whose kind differs from the file is left out with a warning', async () => {
  const file = buildHabitBullCsv(SAMPLE_HABITS);
  const { device, habits } = await importOnNewDevice(file);
  await device.habitService.updateHabit(habits[0].id, { kind: 'break' });
  expect(await device.importFile(file)).toMatchObject({
    bundles: [{ habit: { id: habits[1].id } }],
    warnings: expect.arrayContaining([
      { code: 'otherKind', count: 1, name: habits[0].name },
    ]),
  });
});
