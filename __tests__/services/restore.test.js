import fc from 'fast-check';
import { createRandom } from '../../dev/sampleData';
import { ImportError } from '../../domain/importing/ImportError';
import { describeImportError } from '../../services/importService';
import {
  createDeviceWithHabit,
  createTestDevice,
} from '../support/createTestDevice';
import { simulateUse } from '../support/randomUse';
import { addTimeRule } from '../support/ruleFixtures';

const HABIT_ID = '00000000-0000-4000-8000-000000000001';
const CHILD_ID = '00000000-0000-4000-8000-000000000002';
const TIME = '2026-05-01T12:00:00.000Z';

const BASIC_EXPORT = {
  format: 'amble',
  version: 1,
  exportedAt: TIME,
  habits: [
    {
      id: HABIT_ID,
      name: 'Read',
      emoji: '📚',
      kind: 'build',
      color: '#709775',
      tinted: true,
      goalCount: 3,
      goalPeriod: 'week',
      archived: false,
      createdAt: TIME,
      updatedAt: TIME,
      deleted: false,
    },
  ],
  entries: [
    {
      id: CHILD_ID,
      habitId: HABIT_ID,
      date: '2026-05-01',
      completed: true,
      note: 'Chapter 4',
      source: 'manual',
      updatedAt: TIME,
      deleted: false,
    },
  ],
  rules: [
    {
      id: CHILD_ID,
      habitId: HABIT_ID,
      type: 'time',
      timeOfDay: '21:00',
      weekdays: [1, 2],
      workoutTypes: [],
      active: true,
    },
  ],
  challenges: [
    {
      id: CHILD_ID,
      habitId: HABIT_ID,
      target: 5,
      startDate: '2026-05-30',
      windowDays: 7,
      status: 'active',
    },
  ],
};

const changeFirstItem = (listName, fields) => ({
  ...BASIC_EXPORT,
  [listName]: [{ ...BASIC_EXPORT[listName][0], ...fields }],
});

const assertForRandomUse = check =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), async seed => {
      const device = await createTestDevice();
      await simulateUse(device, createRandom(seed), 60);
      await check(device, await device.exportData());
    }),
    { numRuns: 40 },
  );

test('an export restores to equal data on an empty device', () =>
  assertForRandomUse(async (device, exported) => {
    const emptyDevice = await createTestDevice({ clock: device.clock });
    await emptyDevice.importFile(exported);
    expect(await emptyDevice.exportData()).toEqual(exported);
  }));

test('importing a device’s own export changes nothing', () =>
  assertForRandomUse(async (device, exported) => {
    const storedValues = new Map(device.storage.values);
    await device.importFile(exported);
    expect(device.storage.values).toEqual(storedValues);
  }));

test('records with only the basic fields are restored', async () => {
  const device = await createTestDevice();
  await device.importFile(BASIC_EXPORT);
  const { exportedAt, ...expected } = changeFirstItem('entries', {
    id: expect.any(String),
  });
  expect(await device.exportData()).toMatchObject(expected);
});

test('a byte-order mark and indentation make no difference', async () => {
  const device = await createTestDevice();
  await device.importFile(`\ufeff\r\n${JSON.stringify(BASIC_EXPORT, null, 2)}`);
  expect(await device.listCompletedDates(HABIT_ID)).toEqual(['2026-05-01']);
});

test('an import never overwrites a newer edit', async () => {
  const device = await createTestDevice();
  await device.importFile(BASIC_EXPORT);
  await device.saveDate(HABIT_ID, '2026-05-01', {
    completion: 'blank',
    note: 'Newer',
  });
  await device.habitService.updateHabit(HABIT_ID, { name: 'Novels' });
  await device.importFile(BASIC_EXPORT);
  expect(await device.exportData()).toMatchObject({
    habits: [{ name: 'Novels' }],
    entries: [{ completed: false, note: 'Newer' }],
  });
});

test('a deleted habit comes back once, under a new id', async () => {
  const device = await createTestDevice();
  await device.importFile(BASIC_EXPORT);
  await device.habitService.deleteHabit(HABIT_ID);
  await device.importFile(BASIC_EXPORT);
  await device.importFile(BASIC_EXPORT);
  const { habits, entries, rules, challenges } = await device.exportData();
  expect(habits).toEqual([expect.not.objectContaining({ id: HABIT_ID })]);
  expect(
    [...entries, ...rules, ...challenges].map(child => child.habitId),
  ).toEqual(Array(3).fill(habits[0].id));
});

test('a restored time rule does not fill the days since the export', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await addTimeRule(device, habitId);
  const laterDevice = await createTestDevice({ localTime: '2026-06-20 12:00' });
  await laterDevice.importFile(await device.exportData());
  await laterDevice.wake('2026-06-20 22:00');
  expect(await laterDevice.listCompletedDates(habitId)).toEqual(['2026-06-20']);
});

test('the preview says what will be shortened or left out, and changes nothing', async () => {
  const device = await createTestDevice();
  const file = changeFirstItem('entries', { note: 'x'.repeat(141) });
  file.entries.push({ ...BASIC_EXPORT.entries[0], habitId: CHILD_ID });
  const { warnings } = await device.importService.previewImport(
    new TextEncoder().encode(JSON.stringify(file)),
  );
  expect(warnings).toMatchObject([
    { code: 'notesShortened', count: 1 },
    { code: 'recordsWithoutHabit', count: 1 },
  ]);
  expect(device.getState().habits).toEqual({});
});

test.each([
  [/newer version/, { ...BASIC_EXPORT, version: 2 }],
  [/damaged or cut short/, JSON.stringify(BASIC_EXPORT).slice(0, 200)],
  [/doesn’t recognise/, { habits: [] }],
  [/no “entries” list/, { ...BASIC_EXPORT, entries: undefined }],
  [
    /Item 1 of “entries”.*“date”/,
    changeFirstItem('entries', { date: '2026-02-30' }),
  ],
  [
    /Item 1 of “habits”.*“goalCount”/,
    changeFirstItem('habits', { goalCount: 9 }),
  ],
])('a file is refused with %s', async (pattern, file) => {
  const device = await createTestDevice();
  expect(await device.importFile(file).catch(describeImportError)).toMatch(
    pattern,
  );
});

test('a mutated file is imported or refused, and a refusal changes nothing', () => {
  const text = JSON.stringify(BASIC_EXPORT);
  const fieldPaths = ['habits', 'entries', 'rules', 'challenges'].flatMap(
    list =>
      [...Object.keys(BASIC_EXPORT[list][0]), 'pauseTimes', 'startDate'].map(
        field => [list, field],
      ),
  );
  const mutatedFile = fc.oneof(
    fc.nat(text.length).map(length => text.slice(0, length)),
    fc
      .tuple(fc.nat(text.length), fc.string({ maxLength: 3 }))
      .map(
        ([index, inserted]) =>
          text.slice(0, index) + inserted + text.slice(index + 1),
      ),
    fc
      .tuple(fc.constantFrom(...fieldPaths), fc.jsonValue())
      .map(([[list, field], value]) =>
        changeFirstItem(list, { [field]: value }),
      ),
    fc
      .tuple(fc.constantFrom(...fieldPaths), fc.jsonValue())
      .map(([[list], value]) => ({ ...BASIC_EXPORT, [list]: [value] })),
  );
  return fc.assert(
    fc.asyncProperty(mutatedFile, async file => {
      const device = await createTestDevice();
      const storedValues = new Map(device.storage.values);
      await device.importFile(file).catch(error => {
        expect(error).toBeInstanceOf(ImportError);
        expect(device.storage.values).toEqual(storedValues);
      });
      await device.restart();
      expect((await device.exportData()).format).toBe('amble');
    }),
    { numRuns: 600 },
  );
});

test.each(['2026-05-01 12:00:00Z', '2026-05-01T14:00+0200'])(
  'the time %s is read',
  async updatedAt => {
    const device = await createTestDevice();
    await device.importFile(changeFirstItem('entries', { updatedAt }));
    expect((await device.exportData()).entries).toMatchObject([
      { updatedAt: TIME },
    ]);
  },
);

test('an import stops when the account changes', async () => {
  const device = await createTestDevice();
  const content = await device.importService.previewImport(
    new TextEncoder().encode(JSON.stringify(BASIC_EXPORT)),
  );
  const result = device.importService
    .applyImport(content)
    .catch(error => error.code);
  await device.database.switchSession({
    userId: 'other',
    email: 'second@amble.test',
    isSignedIn: true,
  });
  expect([await result, device.getState().summaries]).toEqual([
    'accountChanged',
    {},
  ]);
});
