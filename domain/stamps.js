/*
 * A stamp orders writes across devices. A manual write advances it by at least
 * 1000 and an automatic write by 1, so a person always outranks a rule.
 */

/** The stamp of data from other trackers: above "never written", below any edit. */
export const LOWEST_STAMP = 1;

export const getManualStamp = (previous, now) => Math.max(now, previous + 1000);

export const getAutomaticStamp = previous => previous + 1;
