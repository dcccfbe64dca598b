/* eslint no-bitwise: off */
import { MIN_DAY } from './days';
import { isEntryDeleted } from './entries';

/*
 * Entries are stored in pages of 30 consecutive days. A habit's summary maps
 * each stored page's number to one bit mask for each mark, so cards and
 * statistics need no entries. A 30-bit mask stays a small integer in every engine.
 */

export const PAGE_DAYS = 30;

/** Indexes into a page's masks. They are part of the stored format. */
export const Mark = { COMPLETED: 0, REST: 1, NOTED: 2, LIVE: 3, QUEUED: 4 };
export const MARK_COUNT = Object.keys(Mark).length;

export const EMPTY_SUMMARY = Object.freeze({});

export const getPage = day => Math.floor(day / PAGE_DAYS);

const countBits = mask => {
  let bitCount = 0;
  for (let remaining = mask; remaining !== 0; remaining &= remaining - 1) {
    bitCount += 1;
  }
  return bitCount;
};

export const summarizePage = (page, entries) => {
  const masks = new Array(MARK_COUNT).fill(0);
  for (const entry of entries) {
    const bit = 1 << (entry.day - page * PAGE_DAYS);
    masks[Mark.COMPLETED] |= entry.completed ? bit : 0;
    masks[Mark.REST] |= entry.rest && !entry.completed ? bit : 0;
    masks[Mark.NOTED] |= entry.note === null ? 0 : bit;
    masks[Mark.LIVE] |= isEntryDeleted(entry) ? 0 : bit;
    masks[Mark.QUEUED] |= entry.queued ? bit : 0;
  }
  return masks;
};

export const hasMark = (summary, day, mark) => {
  const page = getPage(day);
  const masks = summary[page];
  return (
    masks !== undefined && ((masks[mark] >> (day - page * PAGE_DAYS)) & 1) === 1
  );
};

export const countMarks = (summary, { first, last }, mark) => {
  let markCount = 0;
  for (let page = getPage(first); page <= getPage(last); page += 1) {
    const lowestBit = Math.max(first - page * PAGE_DAYS, 0);
    const highestBit = Math.min(last - page * PAGE_DAYS, PAGE_DAYS - 1);
    const mask = summary[page]?.[mark] ?? 0;
    markCount += countBits((mask & ((2 << highestBit) - 1)) >> lowestBit);
  }
  return markCount;
};

export const countAllMarks = (summary, mark) =>
  Object.values(summary).reduce(
    (sum, masks) => sum + countBits(masks[mark]),
    0,
  );

/** Returns the stored page numbers in ascending order. */
export const listPages = summary =>
  Object.keys(summary)
    .map(Number)
    .sort((left, right) => left - right);

export const listMarkedPages = (summary, mark) =>
  listPages(summary).filter(page => summary[page][mark] !== 0);

export const listPageDays = (summary, page, mark) => {
  const days = [];
  for (let day = page * PAGE_DAYS; day < (page + 1) * PAGE_DAYS; day += 1) {
    if (hasMark(summary, day, mark)) {
      days.push(day);
    }
  }
  return days;
};

export const listMarkedDays = (summary, { first, last }, mark) => {
  const days = [];
  for (let page = getPage(first); page <= getPage(last); page += 1) {
    if (summary[page]?.[mark]) {
      days.push(...listPageDays(summary, page, mark));
    }
  }
  return days.filter(day => day >= first && day <= last);
};

export const findFirstMarkedDay = (summary, mark) => {
  const [page] = listMarkedPages(summary, mark);
  return page === undefined ? undefined : listPageDays(summary, page, mark)[0];
};

/** Returns the last marked day at or before `lastDay`, or undefined. */
export const findLastMarkedDay = (summary, lastDay, mark) => {
  for (let page = getPage(lastDay); page >= getPage(MIN_DAY); page -= 1) {
    const days = summary[page]?.[mark]
      ? listPageDays(summary, page, mark).filter(day => day <= lastDay)
      : undefined;
    if (days?.length) {
      return days[days.length - 1];
    }
  }
  return undefined;
};

/** Returns how a day is drawn: 'done', 'planned', 'rest' or 'blank'. */
export const getDayState = (summary, day, today) => {
  if (hasMark(summary, day, Mark.COMPLETED)) {
    return day > today ? 'planned' : 'done';
  }
  return hasMark(summary, day, Mark.REST) ? 'rest' : 'blank';
};
