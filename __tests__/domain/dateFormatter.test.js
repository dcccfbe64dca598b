import { ALL_WEEKDAYS, parseDateKey } from '../../domain/days';
import { createDateFormatter } from '../../locales/dateFormatter';

test.each([
  ['GB', 'Thursday, 5 March 2026'],
  ['US', 'Thursday, March 5, 2026'],
  [undefined, 'Thursday, 5 March 2026'],
])('in region %s a date reads "%s"', (region, text) => {
  const { formatFullDate } = createDateFormatter({ region });
  expect(formatFullDate(parseDateKey('2026-03-05'))).toBe(text);
});

test('a date before 1970 keeps its day', () => {
  const { formatDate } = createDateFormatter({ region: 'GB' });
  expect(formatDate(parseDateKey('1900-01-01'))).toBe('1 Jan 1900');
});

test('weekdays count from Sunday', () => {
  const { formatWeekdayLetter } = createDateFormatter({ region: 'GB' });
  expect(ALL_WEEKDAYS.map(formatWeekdayLetter).join('')).toBe('SMTWTFS');
});

test.each([
  ['21:05', true, '21:05'],
  ['21:05', false, '9:05 PM'],
  ['00:00', false, '12:00 AM'],
])('%s with the 24-hour clock %s reads "%s"', (time, is24Hour, text) => {
  const { formatTime } = createDateFormatter({
    uses24HourClock: () => is24Hour,
  });
  expect(formatTime(time)).toBe(text);
});
