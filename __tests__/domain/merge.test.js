import fc from 'fast-check';
import {
  addWorkoutNote,
  completeAutomatically,
  createBlankEntry,
  isAutoCompleted,
  setCompletion,
  setEffort,
  setNote,
  withdrawCompletion,
} from '../../domain/entries';
import { mergeRemoteEntry, mergeRemoteRecord } from '../../domain/merge';

const BLANK = createBlankEntry('habit', 0);
const HOUR = 3600000;

const toggleAt = (entry, now) =>
  setCompletion(entry, { completed: !entry.completed }, now);
const fireRule = (entry, dueAt, source = 'time') =>
  completeAutomatically(entry, { source, ruleId: source, dueAt });
const fireWorkout = (entry, dueAt) =>
  addWorkoutNote(fireRule(entry, dueAt, 'workout'), 'Running · 32 min');

const expectMergedEitherWay = (left, right, expected) => {
  expect(mergeRemoteEntry(left, right)).toMatchObject(expected);
  expect(mergeRemoteEntry(right, left)).toMatchObject(expected);
};

test('a later tap keeps a note that was written elsewhere', () => {
  expectMergedEitherWay(
    setNote(BLANK, 'Park', HOUR),
    toggleAt(BLANK, 2 * HOUR),
    { completed: true, note: 'Park' },
  );
});

test('an earlier tap outranks a later rule', () => {
  expectMergedEitherWay(toggleAt(BLANK, HOUR), fireRule(BLANK, 2 * HOUR), {
    completed: true,
    source: 'manual',
  });
});

test('a rule is applied again over a blank from before it was due', () => {
  expectMergedEitherWay(
    toggleAt(toggleAt(BLANK, HOUR), HOUR),
    fireRule(BLANK, 2 * HOUR),
    { completed: true, source: 'time' },
  );
});

test('a withdrawn completion is not applied again', () => {
  const completed = fireRule(BLANK, HOUR);
  expectMergedEitherWay(completed, withdrawCompletion(completed), {
    completed: false,
  });
});

test('undoing a workout does not erase a note that was typed elsewhere', () => {
  const undone = toggleAt(fireWorkout(BLANK, 2 * HOUR), 3 * HOUR);
  expectMergedEitherWay(setNote(BLANK, 'Park', HOUR), undone, {
    completed: false,
    note: 'Park',
  });
});

test('a deletion outranks a later edit of the record', () => {
  const deleted = { deleted: true, updatedAt: 1 };
  const edited = { deleted: false, updatedAt: 2 };
  expect([
    mergeRemoteRecord(deleted, edited).deleted,
    mergeRemoteRecord(edited, deleted).deleted,
  ]).toEqual([true, true]);
});

describe('three replicas that edit and sync in any order', () => {
  const EDITS = {
    toggle: toggleAt,
    rest: (entry, now) =>
      setCompletion(entry, { completed: false, rest: true }, now),
    note: (entry, now) => setNote(entry, `Note ${now}`, now),
    effort: (entry, now) => setEffort(entry, entry.effort ? null : 'hard', now),
    rule: fireRule,
    workout: fireWorkout,
  };
  const stepsArbitrary = fc.array(
    fc.record({
      index: fc.nat(2),
      action: fc.constantFrom(...Object.keys(EDITS), 'sync', 'sync'),
      hour: fc.integer({ min: 1, max: 9 }),
    }),
    { maxLength: 25, size: 'max' },
  );

  const runSteps = steps => {
    const replicas = [BLANK, BLANK, BLANK];
    let server = BLANK;
    const syncReplica = index => {
      server = { ...mergeRemoteEntry(replicas[index], server), queued: false };
      replicas[index] = server;
    };
    for (const { index, action, hour } of steps) {
      if (action === 'sync') {
        syncReplica(index);
      } else {
        replicas[index] = EDITS[action](replicas[index], hour * HOUR);
      }
    }
    [0, 1, 2, 0, 1, 2, 0, 1].forEach(syncReplica);
    return replicas;
  };

  const assertOutcome = check =>
    fc.assert(
      fc.property(stepsArbitrary, steps => check(runSteps(steps))),
      { numRuns: 1000 },
    );

  test('converge', () => {
    assertOutcome(([first, ...others]) =>
      expect(others).toEqual([first, first]),
    );
  });

  test('never end with an automatic completion on an undone day', () => {
    assertOutcome(([entry]) =>
      expect(entry.autoUndone && isAutoCompleted(entry)).toBe(false),
    );
  });
});
