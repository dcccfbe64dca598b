import { MINUTE_MS, parseTimeOfDay } from '../domain/calendar';
import { DAY_MS, getWeekday } from '../domain/days';
import { getOrInsert } from '../utils/collections';

/**
 * Formats days and times in the device's style. Days have no zone, so they are
 * formatted as UTC. Results are cached, because Intl is slow on Hermes.
 */
export const createDateFormatter = ({ languageTag, hourCycle }) => {
  // Hermes on iOS ignores the `calendar` option, but honours the locale's extension.
  const locale = `${languageTag}-u-ca-gregory`;

  const defineFormat = (options, toTimestamp = day => day * DAY_MS) => {
    const textByValue = new Map();
    let format;
    return value =>
      getOrInsert(textByValue, value, () => {
        format ??= new Intl.DateTimeFormat(locale, {
          ...options,

          timeZone: 'UTC',
        });
        return format.format(toTimestamp(value));
      });
  };

  const weekdayToTimestamp = weekday => (weekday - getWeekday(0)) * DAY_MS;

  return {
    formatDay: defineFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatFullDate: defineFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatDate: defineFormat({
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    }),
    formatMonth: defineFormat({ month: 'long', year: 'numeric' }),
    formatShortMonth: defineFormat({ month: 'short' }),
    formatYear: defineFormat({ year: 'numeric' }),
    formatWeekday: defineFormat({ weekday: 'long' }, weekdayToTimestamp),
    formatShortWeekday: defineFormat({ weekday: 'short' }, weekdayToTimestamp),
    formatWeekdayLetter: defineFormat(
      { weekday: 'narrow' },
      weekdayToTimestamp,
    ),
    formatTime: defineFormat(
      { hour: 'numeric', minute: '2-digit', hourCycle },
      timeOfDay => parseTimeOfDay(timeOfDay) * MINUTE_MS,
    ),
  };
};
