import { cacheByCell } from './cacheByCell';
import { foldKeyword } from './columns';
import { isFilledCell } from './csv';
import { DAY_STATUS } from './history';
import { createLineError } from './ImportError';
import { listNumberReadings } from './numberCells';

const UNKNOWN = -1;
const NO = 0;
const YES_AUTO = 1;
const YES_MANUAL = 2;
const SKIP = 3;
// Values above SKIP are amounts, stored in thousandths.
const AMOUNT_SCALE = 1000;

const VALUES_BY_KEYWORD = new Map([
  ['unknown', UNKNOWN],
  ['no', NO],
  ['yesauto', YES_AUTO],
  ['yesmanual', YES_MANUAL],
  ['skip', SKIP],
]);

const listValueReadings = cell => {
  const keywordValue = VALUES_BY_KEYWORD.get(foldKeyword(cell));
  return keywordValue === undefined
    ? listNumberReadings(cell).filter(Number.isInteger)
    : [keywordValue];
};

export const isLoopValue = cell => listValueReadings(cell).length > 0;

const parseValue = (cell, line) => {
  const readings = isFilledCell(cell) ? listValueReadings(cell) : [UNKNOWN];
  if (readings.length === 0) {
    throw createLineError('invalidLoopValue', line, cell);
  }
  if (readings.length > 1) {
    throw createLineError('ambiguousNumber', line, cell);
  }
  return readings[0];
};

/** Returns the status of a day, and the code of the warning about its amount, if any. */
const classifyValue = (value, target) => {
  if (value === SKIP) {
    return { status: DAY_STATUS.rest };
  }
  if (value < YES_MANUAL) {
    return { status: DAY_STATUS.blank };
  }
  if (!target) {
    return value === YES_MANUAL
      ? { status: DAY_STATUS.completed }
      : { status: DAY_STATUS.completed, warningCode: 'amountsWithoutTarget' };
  }
  const amount = value / AMOUNT_SCALE;
  if (target.isMaximum) {
    const status =
      amount > target.amount ? DAY_STATUS.completed : DAY_STATUS.blank;
    return { status, warningCode: 'amountsLeftOut' };
  }
  return amount >= target.amount
    ? { status: DAY_STATUS.completed, warningCode: 'amountsLeftOut' }
    : { status: DAY_STATUS.blank, warningCode: 'amountsBelowTarget' };
};

/**
 * Returns a function that adds one Loop checkmark to `history`. `target` is
 * `{ amount, isMaximum }` for a numerical habit whose target is known.
 */
export const createCheckmarkReader = history => {
  const readValue = cacheByCell(parseValue);
  return ({ habit, target }, { date, value, note }, line) => {
    const { status, warningCode } = classifyValue(
      readValue(value, line),
      target,
    );
    if (warningCode) {
      history.addWarning(warningCode);
    }
    history.addRecord(habit, { date, status, note, line });
  };
};
