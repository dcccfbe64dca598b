const SLICE_MS = 24;

/** Returns an async function that yields to the event loop once a time slice is used up. */
export const createYielder = onYield => {
  let sliceStart = performance.now();
  return async value => {
    if (performance.now() - sliceStart >= SLICE_MS) {
      onYield?.(value);
      await new Promise(resolve => setTimeout(resolve));
      sliceStart = performance.now();
    }
  };
};
