import { createCalendar } from '../../domain/calendar';
import {
  isDateKey,
  listDays,
  listMonthWeeks,
  parseDateKey,
  toDateKey,
} from '../../domain/days';
import { TEST_ZONES, getZoneOffset } from '../support/testClock';

const createZoneCalendar = (timeZone, dayEndHour = 0) =>
  createCalendar(instant => getZoneOffset(timeZone, instant), dayEndHour);

const getBerlinTime = (date, timeOfDay, dayEndHour) =>
  new Date(
    createZoneCalendar('Europe/Berlin', dayEndHour).getTimeOnDay(
      parseDateKey(date),
      timeOfDay,
    ),
  ).toISOString();

test.each(TEST_ZONES.flatMap(zone => [0, 2, 3, 6].map(hour => [zone, hour])))(
  'each day of a year starts exactly where the day before ends, in %s with the day ending at %i',
  (timeZone, dayEndHour) => {
    const { getDay, getDayStart } = createZoneCalendar(timeZone, dayEndHour);
    const days = listDays({
      first: parseDateKey('2026-01-01'),
      last: parseDateKey('2026-12-31'),
    });
    expect(
      days.map(day => [getDay(getDayStart(day) - 1), getDay(getDayStart(day))]),
    ).toEqual(days.map(day => [day - 1, day]));
  },
);

test('the evening in Chicago is still the local date', () => {
  expect(
    toDateKey(
      createZoneCalendar('America/Chicago').getDay(
        Date.parse('2026-12-30T19:30-06:00'),
      ),
    ),
  ).toBe('2026-12-30');
});

test('a time that daylight saving skips is due when the clock passes it', () => {
  expect(getBerlinTime('2026-03-29', '02:30')).toBe('2026-03-29T01:00:00.000Z');
});

test('a time that daylight saving repeats is due the first time', () => {
  expect(getBerlinTime('2025-10-26', '02:30')).toBe('2025-10-26T00:30:00.000Z');
});

test('a time before the end of the day falls on the next calendar date', () => {
  expect(getBerlinTime('2026-01-10', '01:30', 3)).toBe(
    '2026-01-11T00:30:00.000Z',
  );
});

test('a month with a 25-hour day has one cell for each date', () => {
  expect(
    listMonthWeeks(parseDateKey('2025-10-27'), 1)
      .flat()
      .filter(day => day !== null),
  ).toHaveLength(31);
});

test.each([
  [1, 2],
  [0, 3],
  [6, 4],
])(
  'with week start %i, October 2025 begins in column %i',
  (weekStart, column) => {
    const first = parseDateKey('2025-10-01');
    expect(listMonthWeeks(first, weekStart)[0].indexOf(first)).toBe(column);
  },
);

test.each([
  '2026-02-30',
  '2026-13-01',
  '2026-1-5',
  '٢٠٢٦-٠٣-٠٥',
  '0026-03-05',
  null,
])('%s is not a date key', value => {
  expect(isDateKey(value)).toBe(false);
});
