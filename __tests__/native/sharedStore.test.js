import fs from 'node:fs';
import { LANGUAGES, setUpNativeDevices } from './support/setUpNativeDevices';

const listValuesInOrder = records =>
  [...records]
    .sort((left, right) => left.at - right.at)
    .map(record => record.completed);

const listAlternatingValues = length =>
  Array.from({ length }, (_, index) => index % 2 === 0);

describe.each(LANGUAGES)('the shared store in %s', language => {
  const createDevice = setUpNativeDevices(language);

  describe.each([
    ['is missing', filePath => fs.rmSync(filePath)],
    ['is truncated', filePath => fs.truncateSync(filePath, 20)],
    ['is empty', filePath => fs.truncateSync(filePath, 0)],
    ['lacks its fields', filePath => fs.writeFileSync(filePath, '{}')],
  ])('with a snapshot file that %s', (_, damageFile) => {
    test.each(['index', 'habit'])(
      'shows no habit and records no tap (%s file)',
      async fileKind => {
        const device = await createDevice();
        const name = fileKind === 'index' ? 'index' : device.habitId;
        damageFile(device.getPath(`snapshot/${name}.json`));
        await device.tapWidget();
        expect(await device.readWidget()).toBeNull();
        expect(device.listDirectory('inbox')).toEqual([]);
      },
    );
  });

  test('shows no habit from a snapshot of a newer version', async () => {
    const device = await createDevice();
    fs.writeFileSync(
      device.getPath('snapshot/index.json'),
      JSON.stringify({ version: 2, dayEndHour: 0, habitIds: [device.habitId] }),
    );
    expect(await device.readWidget()).toBeNull();
  });

  test('has its missing snapshot rewritten when the app starts', async () => {
    const device = await createDevice();
    fs.rmSync(device.getPath('snapshot'), { recursive: true });
    expect(await device.readWidget()).toBeNull();
    await device.app.restart();
    expect(await device.readWidget()).toMatchObject({ title: '📚 Read' });
  });

  test('quarantines a damaged inbox file and drains the others', async () => {
    const device = await createDevice();
    await device.tapWidget();
    fs.writeFileSync(
      device.getPath('inbox/damaged.json'),
      Uint8Array.of(0x7b, 0xff, 0xfe),
    );
    expect(await device.readWidget()).toMatchObject({ completed: true });
    expect(await device.drainInbox()).toEqual(['2026-06-01']);
    expect(device.listDirectory('quarantine')).toEqual(['damaged.json']);
  });

  test('does not list an unfinished inbox file', async () => {
    const device = await createDevice();
    fs.mkdirSync(device.getPath('inbox'));
    fs.writeFileSync(device.getPath('inbox/write1.tmp'), '{"id":');
    expect(await device.app.sharedStore.readInbox()).toEqual([]);
  });

  test('rejects when the inbox is unreadable, instead of reporting it empty', async () => {
    const device = await createDevice();
    fs.writeFileSync(device.getPath('inbox'), '');
    await expect(device.app.sharedStore.readInbox()).rejects.toThrow();
  });

  test.each(['removeInboxFiles', 'quarantineInboxFiles'])(
    'accepts a missing file in %s',
    async method => {
      const { app } = await createDevice();
      await expect(app.sharedStore[method](['a.json'])).resolves.toBeNull();
    },
  );

  test('rejects a file name with a path', async () => {
    const { app } = await createDevice();
    await expect(
      app.sharedStore.removeInboxFiles(['../snapshot/index.json']),
    ).rejects.toThrow('without a path');
  });

  test('records alternating values for taps on concurrent threads', async () => {
    const { app, habitId, callNative } = await createDevice();
    await callNative('tapConcurrently', { text: habitId, count: 20 });
    const files = await app.sharedStore.readInbox();
    expect(listValuesInOrder(files.map(file => JSON.parse(file.text)))).toEqual(
      listAlternatingValues(20),
    );
  });

  test('loses none of 1,000 taps that race the drain', async () => {
    const HABIT_COUNT = 8;
    const TAPS_PER_HABIT = 125;
    const { app, habitId, tapWidget, listDirectory } = await createDevice();
    const habitIds = [habitId];
    while (habitIds.length < HABIT_COUNT) {
      habitIds.push(await app.addHabit({ name: `Habit ${habitIds.length}` }));
    }
    await app.wake();
    const readInbox = jest.spyOn(app.sharedStore, 'readInbox');

    for (const id of habitIds) {
      let isTapping = true;
      const tapRepeatedly = async () => {
        for (let tapIndex = 0; tapIndex < TAPS_PER_HABIT; tapIndex++) {
          await tapWidget(id);
        }
      };
      const tapping = tapRepeatedly().finally(() => {
        isTapping = false;
      });
      while (isTapping) {
        await app.wake();
      }
      await tapping;
    }
    await app.wake();

    const reads = await Promise.all(
      readInbox.mock.results.map(result => result.value),
    );
    const records = [...new Set(reads.flat().map(file => file.text))].map(
      text => JSON.parse(text),
    );
    for (const id of habitIds) {
      // A tap that read a stale state would repeat the value before it.
      expect(
        listValuesInOrder(records.filter(record => record.habitId === id)),
      ).toEqual(listAlternatingValues(TAPS_PER_HABIT));
      expect(await app.listCompletedDates(id)).toEqual(['2026-06-01']);
    }
    expect(listDirectory('inbox')).toEqual([]);
  });
});
