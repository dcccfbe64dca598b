/**
 * Serialises an async `task`. Each call resolves with a run that starts after
 * the call, and calls made while a run is waiting to start share that run.
 */
export const coalesce = task => {
  let lastRun = Promise.resolve();
  let nextRun = null;

  const startRun = () => {
    nextRun = null;
    return task();
  };

  return () => {
    nextRun ??= lastRun.then(startRun, startRun);
    lastRun = nextRun;
    return nextRun;
  };
};
