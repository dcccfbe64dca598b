/** Counts warnings by code. The details of a code's first occurrence serve as its example. */
export const createWarningCounter = () => {
  const warningsByCode = new Map();

  const addWarning = (code, details) => {
    if (!warningsByCode.has(code)) {
      warningsByCode.set(code, { code, count: 0, ...details });
    }
    warningsByCode.get(code).count += 1;
  };

  return { addWarning, listWarnings: () => [...warningsByCode.values()] };
};
