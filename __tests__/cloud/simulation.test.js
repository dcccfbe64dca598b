import { createRandom } from '../../dev/sampleData';
import { DAY_MS } from '../../domain/days';
import { listPages } from '../../domain/summary';
import { selectHabit } from '../../store/selectors';
import { listRandomActions, pickItem } from '../support/randomUse';
import { addTimeRule, addWorkoutRule } from '../support/ruleFixtures';
import { createSyncedDevices, waitUntil } from './support/cloudDevice';

const SEEDS = Array.from(
  { length: Number(process.env.SYNC_SEEDS ?? 3) },
  (_, index) => index + 1,
);
const STEP_COUNT = 80;
const PARTS = ['completion', 'note', 'effort'];

/** Returns everything that syncs, tombstones and stamps included. */
const readSyncedData = device =>
  device.database.query(
    ({ state: { habits, rules, challenges, summaries }, listPageEntries }) => ({
      habits,
      rules,
      challenges,
      entries: Object.fromEntries(
        Object.entries(summaries).map(([id, summary]) => [
          id,
          listPages(summary).flatMap(page => listPageEntries(id, page)),
        ]),
      ),
    }),
  );

/** Records in `lastEdits` the latest manual edit of each part of each day, in true order. */
const recordManualEdits = (device, lastEdits) => {
  for (const method of ['toggleDay', 'saveDay']) {
    const edit = device.entryService[method];
    device.entryService[method] = async (
      habitId,
      day,
      parts = { completion: true },
    ) => {
      const before = await device.historyService.readEntry(habitId, day);
      await edit(habitId, day, parts);
      const entry = await device.historyService.readEntry(habitId, day);
      PARTS.filter(
        part =>
          part in parts && entry[`${part}Stamp`] !== before[`${part}Stamp`],
      ).forEach(part =>
        lastEdits.set(`${habitId}/${day}/${part}`, { part, entry }),
      );
    };
  }
};

const isEditKept = ({ part, entry }, final) => {
  if (part === 'completion') {
    // A rule may complete a day that the user left blank, unless that was an undo.
    const wasCompletedByRule =
      !entry.completed && !entry.autoUndone && final.ruleId !== null;
    return (
      wasCompletedByRule ||
      (final.completed === entry.completed && final.rest === entry.rest)
    );
  }
  return (
    final[part] === entry[part] ||
    (part === 'note' && entry.note === null && final.noteFromWorkout)
  );
};

const simulate = async (seed, clockSkews) => {
  const random = createRandom(seed);
  const { devices, habitId } = await createSyncedDevices(clockSkews.length);
  const lastEdits = new Map();
  devices.forEach((device, index) => {
    device.clock.advance(clockSkews[index]);
    recordManualEdits(device, lastEdits);
  });
  await addTimeRule(devices[0], habitId);
  await addWorkoutRule(devices[0], habitId);

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const elapsed = 60000 + Math.floor(random() * 3 * 3600000);
    devices.forEach(({ clock }) => clock.advance(elapsed));
    const device = pickItem(random, devices);
    const roll = random();
    if (roll < 0.15) {
      device.setOnline(!device.getState().isOnline);
    } else if (roll < 0.21) {
      await device.restart();
      recordManualEdits(device, lastEdits);
    } else {
      await device.wakeService.wake();
      await pickItem(
        random,
        Object.values(listRandomActions(device, random)),
      )();
    }
    if (random() < 0.4) {
      await device.syncService.waitUntilSettled();
    }
  }

  devices.forEach(device => device.setOnline(true));
  // Each attempt brings every device to the foreground once.
  await waitUntil(async () => {
    for (const device of devices) {
      await device.wake();
      await device.waitForStatus();
    }
    const [first, ...others] = await Promise.all(devices.map(readSyncedData));
    expect(others).toEqual([first, first]);
  });
  return { devices, lastEdits };
};

test.each(SEEDS)(
  'seed %i converges with right clocks and keeps every last manual edit',
  async seed => {
    const {
      devices: [device],
      lastEdits,
    } = await simulate(seed, [0, 0, 0]);
    const lostEdits = await device.database.query(({ state, getEntry }) =>
      [...lastEdits.values()]
        .map(edit => ({
          ...edit,
          final: getEntry(edit.entry.habitId, edit.entry.day),
        }))
        .filter(
          edit =>
            selectHabit(state, edit.entry.habitId) &&
            !isEditKept(edit, edit.final),
        ),
    );
    expect(lastEdits.size).toBeGreaterThan(5);
    expect(lostEdits).toEqual([]);
  },
);

test.each(SEEDS)('seed %i converges with clocks a day out', async seed => {
  const { devices } = await simulate(seed, [0, DAY_MS, -DAY_MS]);
  expect(devices.map(device => device.getState().sync.problem)).toEqual([
    null,
    null,
    null,
  ]);
});
