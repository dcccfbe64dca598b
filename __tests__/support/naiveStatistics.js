import moment from 'moment';

/** Computes a habit's numbers one local calendar date at a time, as a reference for the fast code. */
export const createNaiveStatistics = ({
  habit,
  stateByDate,
  today,
  weekStart,
}) => {
  const isBreak = habit.kind === 'break';
  const shiftDate = (date, count, unit = 'days') =>
    moment(date).add(count, unit).format('YYYY-MM-DD');
  const listDates = (first, last) =>
    first > last ? [] : [first, ...listDates(shiftDate(first, 1), last)];
  const isDone = date => stateByDate[date] === 'done';
  const isRest = date => stateByDate[date] === 'rest';
  const isFree = date =>
    date >= habit.startDate && date <= today && !isDone(date) && !isRest(date);
  const earnsProgress = isBreak ? isFree : isDone;
  const firstDate = [habit.startDate, ...Object.keys(stateByDate)].sort()[0];

  // The streak, or the days free, at the end of each date.
  const counts = [];
  let hasSlipped = false;
  for (const date of listDates(firstDate, today)) {
    const previous = counts[counts.length - 1] ?? 0;
    const isCounted = isBreak
      ? !isDone(date) && (hasSlipped || date > habit.startDate)
      : isDone(date);
    hasSlipped ||= isDone(date);
    const next = isCounted ? previous + 1 : 0;
    counts.push(isRest(date) ? previous : next);
  }
  const isTodayOpen = !isBreak && !isDone(today);

  const listPeriodDates = date => {
    let first = date;
    while (
      habit.goalPeriod === 'week'
        ? moment(first).day() !== weekStart
        : !first.endsWith('-01')
    ) {
      first = shiftDate(first, -1);
    }
    return listDates(
      first,
      shiftDate(shiftDate(first, 1, habit.goalPeriod), -1),
    );
  };

  const getProgress = dates => ({
    count: dates.filter(earnsProgress).length,
    target: Math.min(habit.goalCount, dates.length),
  });

  const countPeriodsAtGoal = date => {
    const dates = listPeriodDates(date);
    const { count, target } = getProgress(dates);
    const isExcused =
      dates.includes(today) ||
      dates.filter(each => !isRest(each)).length < target;
    if (count < target && !isExcused) {
      return 0;
    }
    return (
      (count >= target ? 1 : 0) + countPeriodsAtGoal(shiftDate(dates[0], -1))
    );
  };

  const rateDates = listDates(shiftDate(today, -29), today).filter(
    date => date >= (isBreak ? habit.startDate : firstDate) && !isRest(date),
  );

  return {
    currentStreak: counts[counts.length - (isTodayOpen ? 2 : 1)] ?? 0,
    bestStreak: Math.max(0, ...counts),
    goalProgress: getProgress(listPeriodDates(today)),
    periodsAtGoal: countPeriodsAtGoal(today),
    rate: Math.round(
      (100 * rateDates.filter(earnsProgress).length) / (rateDates.length || 1),
    ),
  };
};
