import { DAY_MS } from './days';

export const MINUTE_MS = 60000;
export const DAY_MINUTES = 1440;
export const MAX_DAY_END_HOUR = 6;
export const TIME_OF_DAY_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Converts `HH:mm` to minutes since midnight. */
export const parseTimeOfDay = timeOfDay =>
  Number(timeOfDay.slice(0, 2)) * 60 + Number(timeOfDay.slice(3));

export const toTimeOfDay = minute =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

/**
 * Converts `HH:mm` to minutes since a day's midnight. A time before
 * `dayEndHour` belongs to the end of that day, so the result can exceed 1439.
 */
export const toDayMinute = (timeOfDay, dayEndHour) => {
  const minute = parseTimeOfDay(timeOfDay);
  return minute < dayEndHour * 60 ? minute + DAY_MINUTES : minute;
};

/** Converts between timestamps and local days. `getUtcOffset` returns minutes east of UTC. */
export const createCalendar = (getUtcOffset, dayEndHour) => {
  const toWallTime = timestamp =>
    timestamp + getUtcOffset(timestamp) * MINUTE_MS;

  const getDay = timestamp =>
    Math.floor((toWallTime(timestamp) - dayEndHour * 60 * MINUTE_MS) / DAY_MS);

  /**
   * Returns the first instant at which the wall clock has reached `dayMinute`,
   * which also defines times that daylight saving skips or repeats.
   */
  const getTimestamp = (day, dayMinute) => {
    const wallTime = day * DAY_MS + dayMinute * MINUTE_MS;
    const largestOffset = Math.max(
      getUtcOffset(wallTime - DAY_MS),
      getUtcOffset(wallTime + DAY_MS),
    );
    let timestamp = wallTime - largestOffset * MINUTE_MS;
    while (toWallTime(timestamp) < wallTime) {
      timestamp += MINUTE_MS;
    }
    return timestamp;
  };

  return {
    getDay,
    getTimestamp,
    getDayStart: day => getTimestamp(day, dayEndHour * 60),
    getTimeOnDay: (day, timeOfDay) =>
      getTimestamp(day, toDayMinute(timeOfDay, dayEndHour)),
  };
};
