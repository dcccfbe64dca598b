import { createDeviceWithHabit } from '../support/createTestDevice';
import { addWorkoutRule, recordRun } from '../support/ruleFixtures';

const TODAY = '2026-06-01';

describe('with permission', () => {
  let device;
  let habitId;

  beforeEach(async () => {
    ({ device, habitId } = await createDeviceWithHabit());
    await addWorkoutRule(device, habitId);
  });

  const deliverRun = async fields => {
    recordRun(device, fields);
    await device.wake();
    return device.readEntry(habitId, TODAY);
  };

  test('a matching workout completes the day and writes its note', async () => {
    expect(await deliverRun({ id: 'run-1' })).toMatchObject({
      completed: true,
      source: 'workout',
      workoutRef: 'run-1',
      note: 'Running · 32 min',
    });
  });

  test('the minimum is compared before rounding', async () => {
    expect((await deliverRun({ minutes: 19.7 })).completed).toBe(false);
  });

  test('another type of workout changes nothing', async () => {
    expect((await deliverRun({ type: 'yoga' })).completed).toBe(false);
  });

  test('a workout never replaces a note', async () => {
    await device.saveDate(habitId, TODAY, { note: 'Park' });
    expect(await deliverRun()).toMatchObject({ completed: true, note: 'Park' });
  });

  test('a workout fills the empty note of a manual day, and leaves its source', async () => {
    await device.toggleDates(habitId, TODAY);
    expect(await deliverRun()).toMatchObject({
      source: 'manual',
      note: 'Running · 32 min',
    });
  });

  test('a workout does not fire again after a restart', async () => {
    await device.toggleDates(habitId, TODAY);
    await deliverRun();
    await device.saveDate(habitId, TODAY, { completion: 'blank', note: '' });
    await device.restart();
    expect(await device.readEntry(habitId, TODAY)).toMatchObject({
      completed: false,
      note: null,
    });
  });

  test('undoing the day removes the note of the workout', async () => {
    await deliverRun();
    await device.toggleDates(habitId, TODAY);
    expect((await device.readEntry(habitId, TODAY)).note).toBeNull();
  });

  test('undoing the day keeps a note that the user edited', async () => {
    await deliverRun();
    await device.saveDate(habitId, TODAY, { note: 'Running · 32 min, hilly' });
    await device.toggleDates(habitId, TODAY);
    expect((await device.readEntry(habitId, TODAY)).note).toBe(
      'Running · 32 min, hilly',
    );
  });

  test('a late wake credits the date on which a workout ended, from the first day of the rule', async () => {
    ['2026-05-31T20:00Z', '2026-06-01T06:00Z', '2026-06-02T23:10Z'].forEach(
      endedAt => recordRun(device, { endedAt }),
    );
    await device.wake('2026-06-09 08:00');
    expect(await device.listCompletedDates(habitId)).toEqual([
      TODAY,
      '2026-06-03',
    ]);
  });

  test('a workout arrives at the next wake if the health store was locked', async () => {
    jest
      .spyOn(device.workoutSource, 'deliverRecent')
      .mockRejectedValueOnce(new Error('locked'));
    expect((await deliverRun()).completed).toBe(false);
    await device.wake();
    expect(await device.listCompletedDates(habitId)).toEqual([TODAY]);
  });
});

describe('without permission', () => {
  const setUpRule = async workoutPermission => {
    const { device, habitId } = await createDeviceWithHabit();
    device.system.setState({ workoutPermission });
    const ruleId = await addWorkoutRule(device, habitId);
    return { device, isActive: () => device.getState().rules[ruleId].active };
  };

  test.each([
    ['denied', false],
    ['unavailable', false],
    ['unknown', true],
  ])(
    'permission %s saves the rule with active %s',
    async (permission, expected) => {
      expect((await setUpRule(permission)).isActive()).toBe(expected);
    },
  );

  test('the rule starts at the first foreground after access is granted', async () => {
    const { device, isActive } = await setUpRule('denied');
    device.system.setState({ workoutPermission: 'granted' });
    await device.wake();
    expect(isActive()).toBe(true);
  });
});

test('a workout leaves a note that the user cleared after it ended', async () => {
  const { device, habitId } = await createDeviceWithHabit();
  await addWorkoutRule(device, habitId);
  await device.saveDate(habitId, TODAY, { note: 'Draft' });
  await device.saveDate(habitId, TODAY, { note: '' });
  recordRun(device, { endedAt: '2026-06-01T08:00Z' });
  await device.wake();
  expect(await device.readEntry(habitId, TODAY)).toMatchObject({
    completed: true,
    note: null,
  });
});
