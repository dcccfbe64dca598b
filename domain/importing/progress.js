const BATCH_SIZE = 256;

/** Maps the progress of one step, 0 to 1, onto the interval `start` to `end`. */
export const scaleProgress = (reportProgress, start, end) => fraction =>
  reportProgress(Math.min(end, start + (end - start) * fraction));

/** Calls `visitItem` for every item, and awaits `reportProgress` after each batch. */
export const visitInBatches = async (items, visitItem, reportProgress) => {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    const end = Math.min(items.length, start + BATCH_SIZE);
    items.slice(start, end).forEach(item => visitItem(item));
    await reportProgress(end / items.length);
  }
};

/** Returns the progress callback of step `index` among `stepCount` equal steps. */
export const getStepProgress = (reportProgress, index, stepCount) =>
  scaleProgress(reportProgress, index / stepCount, (index + 1) / stepCount);
