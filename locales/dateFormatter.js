import moment from 'moment';
import { MINUTE_MS, parseTimeOfDay } from '../domain/calendar';
import { DAY_MS, getWeekday } from '../domain/days';
import { getOrInsert } from '../utils/collections';

const MONTH_FIRST_REGIONS = 'CA CN HK HU JP KR LT MN PH TW US'.split(' ');

const DAY_FIRST_PATTERNS = {
  day: 'dddd D MMMM',
  fullDate: 'dddd, D MMMM YYYY',
  date: 'D MMM YYYY',
};

const MONTH_FIRST_PATTERNS = {
  day: 'dddd, MMMM D',
  fullDate: 'dddd, MMMM D, YYYY',
  date: 'MMM D, YYYY',
};

/** Returns a function that formats a day. Every card spells the same few days, so results are cached. */
const defineDayFormat = pattern => {
  const textByDay = new Map();
  return day =>
    getOrInsert(textByDay, day, () => moment.utc(day * DAY_MS).format(pattern));
};

const defineWeekdayFormat = pattern => {
  const formatDay = defineDayFormat(pattern);
  return weekday => formatDay(weekday - getWeekday(0));
};

/**
 * Spells dates in English, in the order of the device's region. It avoids
 * Intl.DateTimeFormat, whose first use would hold up the first frame.
 */
export const createDateFormatter = ({ region, uses24HourClock }) => {
  const patterns = MONTH_FIRST_REGIONS.includes(region)
    ? MONTH_FIRST_PATTERNS
    : DAY_FIRST_PATTERNS;
  const formatShortWeekday = defineWeekdayFormat('ddd');

  return {
    formatDay: defineDayFormat(patterns.day),
    formatFullDate: defineDayFormat(patterns.fullDate),
    formatDate: defineDayFormat(patterns.date),
    formatMonth: defineDayFormat('MMMM YYYY'),
    formatShortMonth: defineDayFormat('MMM'),
    formatYear: defineDayFormat('YYYY'),
    formatWeekday: defineWeekdayFormat('dddd'),
    formatShortWeekday,
    formatWeekdayLetter: weekday => formatShortWeekday(weekday)[0],
    formatTime: timeOfDay =>
      moment
        .utc(parseTimeOfDay(timeOfDay) * MINUTE_MS)
        .format(uses24HourClock() ? 'H:mm' : 'h:mm A'),
  };
};
