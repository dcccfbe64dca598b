import { parseDateKey } from '../../domain/days';
import { getDayState } from '../../domain/summary';
import { createDeviceWithHabit } from '../support/createTestDevice';

const TODAY = '2026-06-01';
const toRange = (first, last) => ({
  first: parseDateKey(first),
  last: parseDateKey(last),
});

let device;
let habitId;

beforeEach(async () => {
  ({ device, habitId } = await createDeviceWithHabit());
});

const listEntries = async () => (await device.exportData()).entries;

test('toggling twice leaves no entry', async () => {
  await device.toggleDates(habitId, TODAY, TODAY);
  expect(await listEntries()).toEqual([]);
});

test('a note survives toggling its day on and off', async () => {
  await device.saveDate(habitId, TODAY, { note: 'Sore knee' });
  await device.toggleDates(habitId, TODAY, TODAY);
  expect(await listEntries()).toMatchObject([
    { completed: false, deleted: false, note: 'Sore knee' },
  ]);
});

test('a tap updates the store before the save finishes', () => {
  device.entryService.toggleDay(habitId, parseDateKey(TODAY));
  expect(device.getState().summaries[habitId]).toBeDefined();
});

test('quick taps on a page that is still loading all count', async () => {
  await device.toggleDates(habitId, '2020-01-01');
  await device.restart();
  await Promise.all(
    ['2020-01-02', '2020-01-03', '2020-01-02'].map(date =>
      device.toggleDates(habitId, date),
    ),
  );
  expect(await device.listCompletedDates(habitId)).toEqual([
    '2020-01-01',
    '2020-01-03',
  ]);
});

test('the future can be edited for 365 days and no further', async () => {
  await device.toggleDates(habitId, '2027-06-01', '2027-06-02');
  expect(await device.listCompletedDates(habitId)).toEqual(['2027-06-01']);
});

test('saving a note leaves the stamps of the other parts', async () => {
  await device.saveDate(habitId, TODAY, { note: 'Chapter 4' });
  expect(await device.readEntry(habitId, TODAY)).toMatchObject({
    completionStamp: 0,
    effortStamp: 0,
    noteStamp: device.clock.now(),
  });
});

test('a break skips the days that are complete', async () => {
  await device.toggleDates(habitId, '2026-06-02');
  await device.entryService.setRestDays(
    [habitId],
    toRange(TODAY, '2026-06-03'),
    true,
  );
  expect((await listEntries()).map(entry => Boolean(entry.rest))).toEqual([
    true,
    false,
    true,
  ]);
});

test('a tap completes a rest day, and a second tap brings the rest back', async () => {
  const day = parseDateKey(TODAY);
  const tapAndReadState = async () => {
    await device.toggleDates(habitId, TODAY);
    return getDayState(device.getState().summaries[habitId], day, day);
  };
  await device.saveDate(habitId, TODAY, { completion: 'rest' });
  expect([await tapAndReadState(), await tapAndReadState()]).toEqual([
    'done',
    'rest',
  ]);
});

test('a stored date does not move with the zone or the end of the day', async () => {
  await device.toggleDates(habitId, TODAY);
  device.clock.setTimeZone('Pacific/Pago_Pago');
  await device.preferenceService.updateSettings({ dayEndHour: 6 });
  await device.wake();
  expect(device.getState().today).toBe(parseDateKey('2026-05-31'));
  expect(await device.listCompletedDates(habitId)).toEqual([TODAY]);
});

test('the latest notes come newest first, up to the limit', async () => {
  for (const date of ['2024-01-01', '2026-05-30', '2025-03-03']) {
    await device.saveDate(habitId, date, { note: date });
  }
  const entries = await device.historyService.readLatestNotes(habitId, 2);
  expect(entries.map(entry => entry.note)).toEqual([
    '2026-05-30',
    '2025-03-03',
  ]);
});

test('a note reader sees an edit made after its first read', async () => {
  const readNotes = device.historyService.createNoteReader();
  await device.saveDate(habitId, TODAY, { note: 'Before' });
  await readNotes();
  await device.saveDate(habitId, TODAY, { note: 'After' });
  expect(await readNotes()).toMatchObject([{ note: 'After' }]);
});
