/** The groups that a workout rule can match. Bridges map platform types onto them. */
export const WORKOUT_TYPES = [
  'running',
  'walking',
  'cycling',
  'swimming',
  'hiking',
  'strength',
  'yoga',
  'pilates',
  'hiit',
  'rowing',
  'dance',
  'other',
];
