const SQLITE_MAX_VARIABLES = 999;

const assertKeyCount = keys => {
  if (keys.length > SQLITE_MAX_VARIABLES) {
    throw new RangeError(`${keys.length} keys exceed SQLite's variable limit`);
  }
};

/** The part of AsyncStorage that the app uses, in memory. `values` is exposed for inspection. */
export const createMemoryStorage = (initialValues = []) => {
  const values = new Map(initialValues);
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    async getMany(keys) {
      assertKeyCount(keys);
      return Object.fromEntries(
        keys.map(key => [key, values.get(key) ?? null]),
      );
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, text]) => values.set(key, text));
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      keys.forEach(key => values.delete(key));
    },
  };
};
