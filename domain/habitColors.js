/** The colors that a habit can store, by name. theme/habitTones.js maps them to drawn tones. */
export const HABIT_COLORS = {
  sage: '#709775',
  lime: '#538002',
  honey: '#8B7002',
  amber: '#A45E02',
  walnut: '#5F482F',
  teal: '#017E6E',
  sky: '#017A9E',
  cobalt: '#145EC1',
  indigo: '#3C3695',
  violet: '#7C44C3',
  orchid: '#973896',
  slate: '#4E5966',
};

/** Returns the first of the colors that the fewest of `habits` have. */
export const findLeastUsedColor = habits => {
  const countUses = color =>
    habits.filter(habit => habit.color === color).length;
  return Object.values(HABIT_COLORS).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
};
