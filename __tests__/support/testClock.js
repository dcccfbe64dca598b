import { getOrInsert } from '../../utils/collections';

const QUARTER_HOUR_MS = 900000;
const formatByZone = new Map();
const offsetCache = new Map();

/** Returns minutes east of UTC. Zones change their offset on quarter hours only. */
export const getZoneOffset = (timeZone, timestamp) =>
  getOrInsert(
    offsetCache,
    `${timeZone}/${Math.floor(timestamp / QUARTER_HOUR_MS)}`,
    () => {
      const format = getOrInsert(
        formatByZone,
        timeZone,
        () =>
          new Intl.DateTimeFormat('en', {
            timeZone,
            timeZoneName: 'longOffset',
          }),
      );
      const [, sign, hours = 0, minutes = 0] = format
        .format(timestamp)
        .match(/GMT(?:([+-])(\d\d):(\d\d))?/);
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
  );

/** A clock that moves only when told to. A local time is `YYYY-MM-DD HH:mm`. */
export const createTestClock = (initialLocalTime, initialTimeZone) => {
  let timeZone = initialTimeZone;
  let timestamp;

  const setLocalTime = localTime => {
    const wallTime = Date.parse(`${localTime.replace(' ', 'T')}Z`);
    const estimate = wallTime - getZoneOffset(timeZone, wallTime) * 60000;
    timestamp = wallTime - getZoneOffset(timeZone, estimate) * 60000;
  };
  setLocalTime(initialLocalTime);

  return {
    now: () => timestamp,
    getUtcOffset: instant => getZoneOffset(timeZone, instant),
    subscribe: () => () => {},
    setLocalTime,
    setTimestamp(value) {
      timestamp = value;
    },
    advance(milliseconds) {
      timestamp += milliseconds;
    },
    setTimeZone(value) {
      timeZone = value;
    },
  };
};

/** Zones with daylight saving at night, at midnight and by half an hour, and with extreme offsets. */
export const TEST_ZONES = [
  'Europe/Berlin',
  'America/Chicago',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];
