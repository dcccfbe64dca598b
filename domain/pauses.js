/*
 * `pauseTimes` lists when a rule was switched off and on, or a habit archived
 * and restored: [off, on, off, ...]. An odd length means that it is paused now.
 */

export const MAX_PAUSE_TIMES = 16;

export const isPausedAt = ({ pauseTimes }, timestamp) =>
  pauseTimes.filter(time => time <= timestamp).length % 2 === 1;

/** Returns the record's `pauseTimes` after a switch, without the oldest pause when full. */
export const appendPauseTime = ({ pauseTimes }, isPaused, now) => {
  if (isPaused === (pauseTimes.length % 2 === 1)) {
    return pauseTimes;
  }
  // A pause starts after `now`, so that a completion due at `now` stays valid.
  const time = Math.max(isPaused ? now + 1 : now, ...pauseTimes);
  const appended = [...pauseTimes, time];
  return appended.length > MAX_PAUSE_TIMES ? appended.slice(2) : appended;
};
