import { boolean, number, object, string, ValidationError } from 'yup';
import { createRecordReader, foldKeyword, hasColumns } from './columns';
import { createLineError } from './ImportError';
import { assertHabitCount } from './limits';
import { listNumberReadings } from './numberCells';

const OPTIONAL_COLUMNS = {
  color: 'Color',
  type: 'Type',
  targetType: 'Target Type',
  targetAmount: 'Target Value',
  archived: 'Archived?',
};

// Loop 2.3.1 renamed the frequency columns.
const REQUIRED_COLUMN_SETS = [
  { numerator: 'FrequencyNumerator', denominator: 'FrequencyDenominator' },
  { numerator: 'NumRepetitions', denominator: 'Interval' },
].map(frequencyColumns => ({
  position: 'Position',
  name: 'Name',
  ...frequencyColumns,
}));

/** A cell with two readings is accepted only in Loop's own spelling, as in "1.125". */
const parseNumber = cell => {
  const readings = listNumberReadings(cell);
  return readings.length === 1 || String(readings[0]) === cell
    ? readings[0]
    : NaN;
};

const numberCell = number().transform((_, cell) =>
  cell === '' ? undefined : parseNumber(cell),
);
const keywordCell = string().transform(foldKeyword);

const habitSchema = object({
  position: numberCell.integer().required(),
  name: string().required(),
  numerator: numberCell.min(0).required(),
  denominator: numberCell.positive().required(),
  type: keywordCell.oneOf(['', 'yesno', 'numerical']),
  targetType: keywordCell.oneOf(['', 'atleast', 'atmost']),
  targetAmount: numberCell.when('type', {
    is: 'numerical',
    then: schema => schema.required(),
  }),
  archived: boolean().transform(value => (value === '' ? false : value)),
});

const validateRecord = (record, line) => {
  try {
    return habitSchema.validateSync(record);
  } catch (error) {
    throw ValidationError.isError(error)
      ? createLineError('invalidLoopValue', line, record[error.path])
      : error;
  }
};

const clampGoalCount = (count, maxCount) =>
  Math.min(maxCount, Math.max(1, Math.round(count)));

const toGoal = ({ numerator, denominator }) =>
  denominator === 30 || denominator === 31
    ? { goalCount: clampGoalCount(numerator, 31), goalPeriod: 'month' }
    : {
        goalCount: clampGoalCount((7 * numerator) / denominator, 7),
        goalPeriod: 'week',
      };

const toDefinition = (fields, line) => {
  const target =
    fields.type === 'numerical'
      ? {
          amount: fields.targetAmount,
          isMaximum: fields.targetType === 'atmost',
        }
      : null;
  const settings = {
    kind: target?.isMaximum ? 'break' : 'build',
    color: fields.color,
    archived: fields.archived,
    ...toGoal(fields),
  };
  return { name: fields.name, line, target, settings };
};

const findRequiredColumns = header =>
  REQUIRED_COLUMN_SETS.find(columns =>
    hasColumns(header, Object.values(columns)),
  );

export const isLoopHabitList = header =>
  findRequiredColumns(header) !== undefined;

/**
 * Returns the reader of Loop's Habits.csv, or null if `header` is not its
 * header. The reader collects the habits in its `definitionsByPosition`.
 */
export const openLoopHabitList = header => {
  const required = findRequiredColumns(header);
  if (!required) {
    return null;
  }
  const definitionsByPosition = new Map();

  const readRecord = (record, line) => {
    const fields = validateRecord(record, line);
    if (definitionsByPosition.has(fields.position)) {
      throw createLineError('invalidLoopValue', line, record.position);
    }
    definitionsByPosition.set(fields.position, toDefinition(fields, line));
    assertHabitCount(definitionsByPosition.size);
  };
  return {
    definitionsByPosition,
    readRow: createRecordReader(
      header,
      { required, optional: OPTIONAL_COLUMNS },
      readRecord,
    ),
  };
};
