const MAX_CACHE_SIZE = 100000;

/** Memoizes `parseCell(cell, line)` by `cell`, because files repeat their dates and values. */
export const cacheByCell = parseCell => {
  const cache = new Map();
  return (cell, line) => {
    let result = cache.get(cell);
    if (result === undefined) {
      result = parseCell(cell, line);
      if (cache.size < MAX_CACHE_SIZE) {
        cache.set(cell, result);
      }
    }
    return result;
  };
};
