import { createSampleExport } from '../../dev/sampleData';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { parseDateKey } from '../../domain/days';
import {
  createDeviceWithHabit,
  createTestDevice,
} from '../support/createTestDevice';
import { addTimeRule } from '../support/ruleFixtures';

const SESSION = {
  userId: 'account',
  email: 'first@amble.test',
  isSignedIn: true,
};
const getHabitId = device => Object.keys(device.getState().habits)[0];

const adoptHabits = device =>
  device.database.switchSession(SESSION, { from: null, to: SESSION.userId });

const STEPS = [
  device => device.addHabit(),
  device => device.toggleDates(getHabitId(device), '2026-06-01'),
  device =>
    device.saveDate(getHabitId(device), '2019-03-03', {
      note: 'Long ago',
      effort: 'hard',
    }),
  device => addTimeRule(device, getHabitId(device)),
  device =>
    device.challengeService.startChallenge(getHabitId(device), {
      target: 5,
      windowDays: 7,
    }),
  device => device.addHabit({ name: 'Walk' }),
  device =>
    device.entryService.setRestDays(
      Object.keys(device.getState().habits),
      { first: 20600, last: 20650 },
      true,
    ),
  device => adoptHabits(device),
  device => device.toggleDates(getHabitId(device), '2026-05-01'),
  device => device.habitService.deleteHabit(getHabitId(device)),
];

/** Ids are random and adoption changes the owner, so neither is compared. */
const readContent = async device =>
  JSON.stringify(await device.exportData(), (key, value) =>
    ['id', 'habitId', 'userId'].includes(key) ? undefined : value,
  );

const reopenCopy = async values =>
  createTestDevice({ storage: createMemoryStorage(values) });

/** Runs STEPS, and calls `beforeWrite(storage, finishedStepCount)` before every storage write. */
const runSteps = async beforeWrite => {
  const storage = createMemoryStorage();
  const contents = [];
  for (const method of ['setMany', 'removeMany']) {
    const write = storage[method];
    storage[method] = async argument => {
      beforeWrite(storage, Math.max(0, contents.length - 1));
      return write(argument);
    };
  }
  const device = await createTestDevice({ storage });
  contents.push(await readContent(device));
  for (const step of STEPS) {
    await step(device);
    contents.push(await readContent(device));
  }
  return { device, contents };
};

test('a kill at any write leaves every finished save, and all or none of the current one', async () => {
  const kills = [];
  const { contents } = await runSteps((storage, stepCount) =>
    kills.push({ values: [...storage.values], stepCount }),
  );
  expect(kills.length).toBeGreaterThan(STEPS.length);
  for (const { values, stepCount } of kills) {
    expect(contents.slice(stepCount, stepCount + 2)).toContain(
      await readContent(await reopenCopy(values)),
    );
  }
});

test('a failure of any write loses nothing once a later save succeeds', async () => {
  let writeCount = 0;
  const { contents } = await runSteps(() => (writeCount += 1));
  for (let failingWrite = 1; failingWrite <= writeCount; failingWrite += 1) {
    let currentWrite = 0;
    const { device } = await runSteps(() => {
      currentWrite += 1;
      if (currentWrite === failingWrite) {
        throw new Error('disk full');
      }
    });
    await device.lifecycleService.retryStorage();
    expect(await readContent(await reopenCopy(device.storage.values))).toBe(
      contents.at(-1),
    );
  }
});

test('a failed save is reported until its retry succeeds', async () => {
  jest.useFakeTimers();
  const { device, habitId } = await createDeviceWithHabit();
  jest
    .spyOn(device.storage, 'setMany')
    .mockRejectedValueOnce(new Error('disk full'));
  await device.toggleDates(habitId, '2026-06-01');
  expect(device.getState().hasUnsavedChanges).toBe(true);
  await jest.advanceTimersByTimeAsync(5000);
  expect(device.getState().hasUnsavedChanges).toBe(false);
  jest.useRealTimers();
});

describe('stored data that cannot be used', () => {
  const restartWithValue = async (keyPart, text) => {
    const { device, habitId } = await createDeviceWithHabit();
    await device.toggleDates(habitId, '2026-01-10');
    device.storage.values.set(
      [...device.storage.values.keys()].find(key => key.includes(keyPart)),
      text,
    );
    const storedValues = new Map(device.storage.values);
    await device.restart();
    return { device, habitId, storedValues };
  };

  test.each([
    ['format', '2', 'newerFormat'],
    ['format', 'one', 'unreadable'],
    ['index', '{"cut', 'unreadable'],
    ['habits/', 'null', 'unreadable'],
    ['summaries/', '{"1":7}', 'unreadable'],
    ['device/layout', '[]', 'unreadable'],
  ])(
    '%s holding %s gives status %s and stays untouched',
    async (keyPart, text, status) => {
      const { device, storedValues } = await restartWithValue(keyPart, text);
      expect(device.getState().status).toBe(status);
      expect(device.storage.values).toEqual(storedValues);
    },
  );

  test('an unreadable page is reported and never overwritten', async () => {
    const { device, habitId, storedValues } = await restartWithValue(
      'entries/',
      '[[1,',
    );
    await device.toggleDates(habitId, '2026-01-11');
    expect(device.getState().hasUnreadablePages).toBe(true);
    expect(device.storage.values).toEqual(storedValues);
  });

  test('adoption moves an unreadable page as it is', async () => {
    const { device } = await restartWithValue('entries/', '[[1,');
    await adoptHabits(device);
    expect([...device.storage.values]).toContainEqual([
      expect.stringMatching(/^users\/account\/entries/),
      '[[1,',
    ]);
  });

  test('an unreadable page leaves other days editable', async () => {
    const { device, habitId } = await restartWithValue('entries/', '[[1,');
    await device.toggleDates(habitId, '2026-06-01');
    expect(await device.listCompletedDates(habitId)).toEqual(['2026-06-01']);
  });
});

describe('with ten years of history', () => {
  const setUpHistory = async habitCount => {
    const device = await createTestDevice();
    await device.importFile(
      createSampleExport({
        habitCount,
        dayCount: 3652,
        today: parseDateKey('2026-06-01'),
      }),
    );
    return device;
  };

  test('start reads one page of entries for each habit', async () => {
    const device = await setUpHistory(2);
    const getMany = jest.spyOn(device.storage, 'getMany');
    await device.restart();
    expect(
      getMany.mock.calls.flat(2).filter(key => key.includes('entries/')),
    ).toHaveLength(2);
  });

  test('a toggle is one write of less than 8 KB', async () => {
    const device = await setUpHistory(1);
    const setMany = jest.spyOn(device.storage, 'setMany');
    await device.toggleDates(getHabitId(device), '2022-06-01');
    expect(setMany).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(setMany.mock.calls).length).toBeLessThan(8000);
  });

  test('adoption moves more keys than SQLite takes in one statement', async () => {
    const device = await setUpHistory(9);
    const expected = await readContent(device);
    await adoptHabits(device);
    expect(
      [...device.storage.values.keys()].filter(key => key.startsWith('guest/')),
    ).toEqual([]);
    expect(await readContent(device)).toBe(expected);
  });
});

describe('while pages cannot be read', () => {
  /** Restarts with a completion on 1 June, whose page is then not in memory. */
  const setUpReadFailure = async () => {
    const { device, habitId } = await createDeviceWithHabit();
    await device.toggleDates(habitId, '2026-06-01');
    await addTimeRule(device, habitId);
    const { getMany } = device.storage;
    const failure = jest
      .spyOn(device.storage, 'getMany')
      .mockImplementation(keys =>
        keys[0].includes('entries/')
          ? Promise.reject(new Error('busy'))
          : getMany(keys),
      );
    await device.restart();
    return { device, habitId, endFailure: () => failure.mockRestore() };
  };

  test('adoption is refused, and loses nothing when it is repeated', async () => {
    const { device, habitId, endFailure } = await setUpReadFailure();
    await expect(adoptHabits(device)).rejects.toThrow('busy');
    endFailure();
    await adoptHabits(device);
    expect(await device.listCompletedDates(habitId)).toEqual(['2026-06-01']);
  });

  test('the days of a time rule stay due', async () => {
    const { device, habitId, endFailure } = await setUpReadFailure();
    await device.wake('2026-06-04 08:00');
    endFailure();
    await device.lifecycleService.retryStorage();
    expect(await device.listCompletedDates(habitId)).toHaveLength(3);
  });
});

test('a raw copy leaves out the store of another account', async () => {
  const { device } = await createDeviceWithHabit();
  await adoptHabits(device);
  await device.database.switchSession({ ...SESSION, userId: 'other' });
  await device.addHabit({ name: 'Walk' });
  expect(
    JSON.stringify(await device.database.readRawValues()).match(/Read|Walk/g),
  ).toEqual(['Walk']);
});
