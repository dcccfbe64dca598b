import moment from 'moment';
import { DAY_MS, parseDateKey } from '../days';

const TIME_SUFFIX =
  /(T|,? )\d\d?:\d\d(:\d\d([.,]\d+)?)? ?([AP]M)? ?(Z|UTC|[-+]\d\d(:?\d\d)?)?$/i;
const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)(?:[.,]0+)?$/;
// YYYYMMDD as a spreadsheet formats a number: 20,240,325 or 2.0240325E+07.
const FORMATTED_COMPACT_DATE = /^(\d\d([., ]\d{3}){2}|\d[.,]\d{7}E\+?0?7)$/i;
const YEAR_FIRST_DATE = /^(\d{4})[-/.年 ] ?(\d\d?)[-/.月 ] ?(\d\d?)[.日]?$/;
const YEAR_LAST_DATE = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4})\.?$/;
// Hyphens are excluded, because 24-03-05 commonly has its year first.
const SHORT_YEAR_DATE = /^(\d\d?)[/.](\d\d?)[/.](\d\d)$/;
const DAY_MONTH_NAME_DATE =
  /^(\d\d?)(?:st|nd|rd|th)?[-/. ]*([a-z]{3,9})[-/., ]+(\d{4}|\d\d)$/i;
const MONTH_NAME_DAY_DATE =
  /^([a-z]{3,9})[-/. ]+(\d\d?)(?:st|nd|rd|th)?[-/, ]+(\d{4}|\d\d)$/i;
// Only the serial numbers of 1982 to 2064, so that other numbers are not read as dates.
const SPREADSHEET_SERIAL = /^([3-5]\d{4})(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH = parseDateKey('1899-12-30');

const parseYear = year =>
  year.length === 2 ? moment.parseTwoDigitYear(year) : Number(year);

const toDay = (year, month, dayOfMonth) => {
  const date = moment.utc([
    parseYear(year),
    Number(month) - 1,
    Number(dayOfMonth),
  ]);
  return date.isValid() ? date.valueOf() / DAY_MS : null;
};

const toNamedMonthDay = (year, monthName, dayOfMonth) => {
  const monthIndex = moment.localeData('en').monthsParse(monthName);
  return Number.isInteger(monthIndex)
    ? toDay(year, monthIndex + 1, dayOfMonth)
    : null;
};

const parseUnambiguousDate = text => {
  const yearFirstMatch = YEAR_FIRST_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (yearFirstMatch) {
    const [, year, month, dayOfMonth] = yearFirstMatch;
    return toDay(year, month, dayOfMonth);
  }
  if (FORMATTED_COMPACT_DATE.test(text)) {
    return parseUnambiguousDate(text.replace(/E.*|\D/gi, ''));
  }
  const dayFirstMatch = DAY_MONTH_NAME_DATE.exec(text);
  if (dayFirstMatch) {
    const [, dayOfMonth, monthName, year] = dayFirstMatch;
    return toNamedMonthDay(year, monthName, dayOfMonth);
  }
  const monthFirstMatch = MONTH_NAME_DAY_DATE.exec(text);
  if (monthFirstMatch) {
    const [, monthName, dayOfMonth, year] = monthFirstMatch;
    return toNamedMonthDay(year, monthName, dayOfMonth);
  }
  const serialMatch = SPREADSHEET_SERIAL.exec(text);
  return serialMatch ? SPREADSHEET_EPOCH + Number(serialMatch[1]) : null;
};

/**
 * Returns the day that `cell` means under each date order, or null where it is
 * no date under that order. A time of day is ignored and never moves the date.
 * `assumedYear` is set where the last of three short numbers was taken as the year.
 */
export const parseDateCell = cell => {
  const text = cell
    .normalize('NFKC')
    .trim()
    .replace(TIME_SUFFIX, '')
    .replace(WEEKDAY_PREFIX, '');
  const yearLastMatch = YEAR_LAST_DATE.exec(text) ?? SHORT_YEAR_DATE.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    return {
      dayFirst: toDay(year, second, first),
      monthFirst: toDay(year, first, second),
      assumedYear: year.length === 2 ? parseYear(year) : null,
    };
  }
  const day = parseUnambiguousDate(text);
  return { dayFirst: day, monthFirst: day, assumedYear: null };
};

export const isDateCell = cell => {
  const { dayFirst, monthFirst } = parseDateCell(cell);
  return dayFirst !== null || monthFirst !== null;
};
