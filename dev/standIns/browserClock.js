import { watchFields } from '../../store/appStore';

/** Follows the browser's clock and zone, shifted by the panel's offset. */
export const createBrowserClock = system => ({
  now: () => Date.now() + system.getState().clockOffset,
  getUtcOffset: timestamp => -new Date(timestamp).getTimezoneOffset(),
  subscribe: listener => watchFields(system, ['clockOffset'], listener),
});
