/** The only values that reach an analytics backend. An event has no payload. */
const ANALYTICS_EVENTS = Object.freeze([
  'app_started',
  'render_error',
  'habit_created',
  'habit_archived',
  'habit_deleted',
  'day_toggled',
  'day_edited',
  'rest_days_set',
  'rule_created',
  'challenge_started',
  'data_exported',
  'data_imported',
  'signed_in',
  'signed_out',
]);

/** Wraps an optional `Analytics` backend, `{ track(eventName) }`. */
export const createEventTracker = analytics => eventName => {
  if (!ANALYTICS_EVENTS.includes(eventName)) {
    throw new RangeError('eventName must be one of ANALYTICS_EVENTS');
  }
  analytics?.track(eventName);
};
