import { cacheByCell } from './cacheByCell';
import { parseDateCell } from './dateCells';
import { createLineError, ImportError } from './ImportError';

/** Reads the date cells of one file, and infers from all of them whether the day or the month comes first. */
export const createDateReader = warnings => {
  let decisiveDate = null;
  let ambiguousDate = null;

  const recordOrder = (order, value, line) => {
    decisiveDate = decisiveDate ?? { order, value };
    if (decisiveDate.order !== order) {
      throw createLineError('mixedDateOrders', line, value, {
        otherValue: decisiveDate.value,
      });
    }
  };

  /** Returns `{ dayFirst, monthFirst }`, to be indexed with the result of `resolveOrder`. */
  const readDate = cacheByCell((cell, line) => {
    const value = cell.trim();
    const { dayFirst, monthFirst, assumedYear } = parseDateCell(value);
    if (dayFirst === null && monthFirst === null) {
      throw createLineError(
        value === '' ? 'emptyDate' : 'invalidDate',
        line,
        value,
      );
    }
    if (monthFirst === null) {
      recordOrder('dayFirst', value, line);
    } else if (dayFirst === null) {
      recordOrder('monthFirst', value, line);
    } else if (dayFirst !== monthFirst) {
      ambiguousDate = ambiguousDate ?? { value, dayFirst, monthFirst };
    }
    if (assumedYear !== null) {
      warnings.addWarning('shortYears', { value, year: assumedYear });
    }
    return { dayFirst, monthFirst };
  });

  /** `chosenOrder` applies only where no date in the file decides the order. */
  const resolveOrder = chosenOrder => {
    const order = decisiveDate?.order ?? chosenOrder;
    if (!order && ambiguousDate) {
      throw new ImportError('ambiguousDates', ambiguousDate);
    }
    return order ?? 'dayFirst';
  };

  return { readDate, resolveOrder };
};
