import fc from 'fast-check';
import { createCalendar } from '../../domain/calendar';
import { listDays, parseDateKey, toDateKey } from '../../domain/days';
import {
  countPeriodsAtGoal,
  getCompletionRate,
  getGoalProgress,
} from '../../domain/goals';
import {
  getEffortDirection,
  getMonthlyTrend,
  listMonths,
} from '../../domain/monthlyTrend';
import { getBestStreak, getCurrentStreak } from '../../domain/streaks';
import { buildSummary, summarizeDates } from '../support/buildSummary';
import { createNaiveStatistics } from '../support/naiveStatistics';
import { TEST_ZONES, getZoneOffset } from '../support/testClock';

const createHabit = fields => ({
  kind: 'build',
  goalCount: 3,
  goalPeriod: 'week',
  startDate: '2025-01-01',
  ...fields,
});

const computeStatistics = (habit, summary, today, weekStart = 1) => ({
  currentStreak: getCurrentStreak(habit, summary, today),
  bestStreak: getBestStreak(habit, summary, today),
  goalProgress: getGoalProgress(habit, summary, today, weekStart),
  periodsAtGoal: countPeriodsAtGoal(habit, summary, today, weekStart),
  rate: getCompletionRate(habit, summary, today),
});

const computeOn = (date, summary, habitFields) =>
  computeStatistics(createHabit(habitFields), summary, parseDateKey(date));

test('every number equals a day-by-day reference, in any zone', () => {
  const scenario = fc.record({
    timeZone: fc.constantFrom(...TEST_ZONES),
    now: fc.noBias(
      fc.integer({ min: Date.UTC(2024, 0), max: Date.UTC(2029, 0) }),
    ),
    kind: fc.constantFrom('build', 'break'),
    goal: fc.oneof(
      fc.record({
        goalPeriod: fc.constant('week'),
        goalCount: fc.integer({ min: 1, max: 7 }),
      }),
      fc.record({
        goalPeriod: fc.constant('month'),
        goalCount: fc.integer({ min: 1, max: 31 }),
      }),
    ),
    age: fc.nat(120),
    daysAhead: fc.nat(12),
    weekStart: fc.nat(6),
    states: fc.array(
      fc.constantFrom('done', 'done', 'done', 'blank', 'blank', 'rest', 'note'),
      { maxLength: 130, size: 'max' },
    ),
  });
  fc.assert(
    fc.property(
      scenario,
      ({ timeZone, now, kind, goal, age, daysAhead, weekStart, states }) => {
        const today = createCalendar(
          instant => getZoneOffset(timeZone, instant),
          0,
        ).getDay(now);
        const habit = { kind, ...goal, startDate: toDateKey(today - age) };
        const days = states
          .map((state, index) => ({ state, day: today + daysAhead - index }))
          .filter(({ state }) => state !== 'blank');
        const summary = buildSummary(
          days.map(({ day, state }) => ({
            day,
            completed: state === 'done',
            rest: state === 'rest',
            note: state === 'note' ? 'x' : null,
          })),
        );
        const expected = createNaiveStatistics({
          habit,
          weekStart,
          today: new Date(now).toLocaleDateString('sv', { timeZone }),
          stateByDate: Object.fromEntries(
            days.map(({ day, state }) => [toDateKey(day), state]),
          ),
        });
        expect(computeStatistics(habit, summary, today, weekStart)).toEqual(
          expected,
        );
      },
    ),
    { numRuns: 400 },
  );
});

test('a week that spans New Year is one goal period', () => {
  const summary = summarizeDates(['2026-12-28', '2026-12-31', '2027-01-02']);
  expect(computeOn('2027-01-03', summary).goalProgress).toEqual({
    count: 3,
    target: 3,
  });
  expect(computeOn('2027-01-04', summary).goalProgress).toEqual({
    count: 0,
    target: 3,
  });
});

test('a monthly goal is clamped to the length of the month', () => {
  expect(
    computeOn('2026-02-10', {}, { goalPeriod: 'month', goalCount: 31 })
      .goalProgress.target,
  ).toBe(28);
});

test('a planned day counts toward the goal but not the streak', () => {
  const summary = summarizeDates(['2026-06-01', '2026-06-02']);
  expect(computeOn('2026-06-01', summary)).toMatchObject({
    currentStreak: 1,
    bestStreak: 1,
    goalProgress: { count: 2 },
  });
});

test('a break habit counts the days since its last slip', () => {
  const summary = summarizeDates([
    '2026-01-11',
    '2026-01-12',
    '2026-01-13',
    '2026-02-20',
  ]);
  expect(
    computeOn('2026-03-01', summary, {
      kind: 'break',
      startDate: '2026-01-01',
    }),
  ).toMatchObject({ currentStreak: 9, bestStreak: 37 });
});

test('three days a week for ten weeks is ten weeks at goal with a best streak of 1', () => {
  const first = parseDateKey('2026-03-02');
  const dates = listDays({ first, last: first + 69 })
    .filter(day => [0, 2, 4].includes((day - first) % 7))
    .map(toDateKey);
  expect(computeOn('2026-05-11', summarizeDates(dates))).toMatchObject({
    bestStreak: 1,
    periodsAtGoal: 10,
  });
});

test('a rest day bridges a streak and leaves the rate', () => {
  const summary = summarizeDates(['2026-06-01', '2026-06-03'], ['2026-06-02']);
  expect(
    computeOn('2026-06-03', summary, { startDate: '2026-06-01' }),
  ).toMatchObject({ currentStreak: 2, rate: 100 });
});

test('a streak runs across 1970, where day numbers change sign', () => {
  expect(
    computeOn(
      '1970-01-01',
      summarizeDates(['1969-12-30', '1969-12-31', '1970-01-01']),
    ).bestStreak,
  ).toBe(3);
});

test('the monthly trend shows a habit getting easier', () => {
  const entries = [
    { day: parseDateKey('2026-04-02'), completed: true, effort: 'hard' },
    { day: parseDateKey('2026-04-30'), completed: true, effort: 'impossible' },
    { day: parseDateKey('2026-06-01'), completed: true, effort: 'easy' },
  ];
  const months = listMonths(parseDateKey('2026-04-01'), 3);
  const trend = getMonthlyTrend(
    createHabit(),
    buildSummary(entries),
    entries,
    months,
    parseDateKey('2026-06-10'),
  );
  expect(trend).toMatchObject([
    { count: 2, effort: 3.5 },
    { count: 0, effort: null },
    { count: 1, effort: 1 },
  ]);
  expect(getEffortDirection(trend).direction).toBe('easier');
});
