export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Returns the value at `key`, inserting the result of `createValue` if there is none. */
export const getOrInsert = (map, key, createValue) => {
  let value = map.get(key);
  if (value === undefined) {
    value = createValue();
    map.set(key, value);
  }
  return value;
};

/** Returns the fields of `values` that differ from `initialValues`. */
export const pickChangedFields = (values, initialValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => value !== initialValues[field],
    ),
  );
