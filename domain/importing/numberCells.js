const DECIMAL_POINT_NUMBER =
  /^[-+]?(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?(e[-+]?\d+)?$/i;

const swapSeparators = text =>
  text.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.'));

/**
 * Lists the distinct numbers that `cell` can mean, the reading with a decimal
 * point first: [2.5] for "2,5", [3, 3000] for "3.000" and [] for "n/a".
 */
export const listNumberReadings = cell => {
  const text = cell
    .normalize('NFKC')
    .replace(/\s(?=\d{3})/g, '')
    .replace('\u2212', '-')
    .trim();
  const readings = [text, swapSeparators(text)]
    .filter(spelling => DECIMAL_POINT_NUMBER.test(spelling))
    .map(spelling => Number(spelling.replace(/,/g, '')))
    .filter(Number.isFinite);
  return [...new Set(readings)];
};
