import moment from 'moment';

/*
 * A "day" is an integer: the count of days since 1970-01-01. A "date key" is
 * its YYYY-MM-DD spelling. Neither has a time zone.
 */

export const DAY_MS = 86400000;
export const MAX_FUTURE_DAYS = 365;
export const ALL_WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

const EPOCH_WEEKDAY = 4;
const DATE_KEY_PATTERN = /^(19|2\d)\d\d-\d\d-\d\d$/;

const toMoment = day => moment.utc(day * DAY_MS);
const fromMoment = value => Math.floor(value.valueOf() / DAY_MS);

export const toDateKey = day =>
  new Date(day * DAY_MS).toISOString().slice(0, 10);

export const parseDateKey = dateKey => Date.parse(dateKey) / DAY_MS;

export const MIN_DAY = parseDateKey('1900-01-01');

/** Accepts existing Gregorian dates in the years 1900 to 2999. */
export const isDateKey = value => {
  if (typeof value !== 'string' || !DATE_KEY_PATTERN.test(value)) {
    return false;
  }
  const day = parseDateKey(value);
  return !Number.isNaN(day) && toDateKey(day) === value;
};

export const isEditableDay = (day, today) =>
  day >= MIN_DAY && day <= today + MAX_FUTURE_DAYS;

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = day => (((day + EPOCH_WEEKDAY) % 7) + 7) % 7;

export const listWeekdays = weekStart =>
  ALL_WEEKDAYS.map(offset => (weekStart + offset) % 7);

/** Ranges are `{ first, last }`, with both days included. */
export const countRangeDays = ({ first, last }) =>
  Math.max(0, last - first + 1);

export const listDays = range =>
  Array.from(
    { length: countRangeDays(range) },
    (_, index) => range.first + index,
  );

export const getWeekRange = (day, weekStart) => {
  const first = day - ((getWeekday(day) - weekStart + 7) % 7);
  return { first, last: first + 6 };
};

// Cards and loops call this, so it does without moment.
export const getMonthRange = day => {
  const date = new Date(day * DAY_MS);
  return {
    first: day - date.getUTCDate() + 1,
    last: Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0) / DAY_MS,
  };
};

export const getYearStart = day => fromMoment(toMoment(day).startOf('year'));

export const addMonths = (day, monthCount) =>
  fromMoment(toMoment(day).add(monthCount, 'months'));

/** Returns the month of `day` as rows of seven, padded with null. */
export const listMonthWeeks = (day, weekStart) => {
  const month = getMonthRange(day);
  const weeks = [];
  for (
    let first = getWeekRange(month.first, weekStart).first;
    first <= month.last;
    first += 7
  ) {
    weeks.push(
      listDays({ first, last: first + 6 }).map(cellDay =>
        cellDay >= month.first && cellDay <= month.last ? cellDay : null,
      ),
    );
  }
  return weeks;
};
