import { listDays, parseDateKey } from './days';
import { countSlipFreeDays } from './goals';
import { getAutomaticStamp } from './stamps';
import { Mark, countMarks } from './summary';

/*
 * While its window is open, a challenge's status is derived from the entries.
 * The stored status is a floor that applies once the window has closed or a
 * newer challenge has begun.
 */

export const MIN_WINDOW_DAYS = 7;
export const MAX_WINDOW_DAYS = 90;
export const MEDALS = ['gold', 'silver', 'bronze'];
export const STATUSES_BY_RANK = ['active', 'ended', 'bronze', 'silver', 'gold'];

const getRank = status => STATUSES_BY_RANK.indexOf(status);

export const getChallengeWindow = ({ startDate, windowDays }) => {
  const first = parseDateKey(startDate);
  return { first, last: first + windowDays - 1 };
};

export const getMedalThresholds = target => ({
  gold: target,
  silver: Math.ceil((target * 4) / 5),
  bronze: Math.ceil(target / 2),
});

export const getClosedStatus = (count, target) => {
  const thresholds = getMedalThresholds(target);
  return MEDALS.find(medal => count >= thresholds[medal]) ?? 'ended';
};

/** A rest day does not lower a target, so one without a slip counts as free. */
const countChallengeDays = (habit, summary, window, today) =>
  habit.kind === 'break'
    ? countSlipFreeDays(habit, summary, window, today - 1)
    : countMarks(summary, window, Mark.COMPLETED);

const getStatus = (challenge, count, isOpen, hasNewer) => {
  const { status, target } = challenge;
  if (!isOpen) {
    const earned = getClosedStatus(count, target);
    return getRank(earned) > getRank(status) ? earned : status;
  }
  if (count >= target) {
    return 'gold';
  }
  return hasNewer ? status : 'active';
};

/** Evaluates a habit's live `challenges`, which must be sorted oldest first. */
export const evaluateChallenges = (habit, challenges, summary, today) =>
  challenges.map((challenge, index) => {
    const window = getChallengeWindow(challenge);
    // Days keep the meaning they had for the challenge, even if the habit's kind has changed.
    const countDays = (range, day) =>
      countChallengeDays(
        { ...habit, kind: challenge.kind },
        summary,
        range,
        day,
      );
    const count = countDays(window, today);
    const isOpen = today <= window.last;
    const hasNewer = index < challenges.length - 1;
    const status = getStatus(challenge, count, isOpen, hasNewer);
    return {
      challenge,
      window,
      count,
      countDays,
      status,
      isFinal: !isOpen || hasNewer,
    };
  });

const getFinishDay = ({ challenge, window, countDays }, today) => {
  const targetDay = listDays(window).find(
    last => countDays({ ...window, last }, last) >= challenge.target,
  );
  return Math.min(targetDay ?? window.last + 1, today);
};

/** Returns the evaluated challenge with its derived `status` and `finishedAt`. */
export const resolveChallenge = (evaluation, { today, calendar }) => {
  const { challenge, status } = evaluation;
  if (status === challenge.status) {
    return challenge;
  }
  const finishedAt =
    challenge.finishedAt ??
    Math.max(
      challenge.createdAt,
      calendar.getDayStart(getFinishDay(evaluation, today)),
    );
  return {
    ...challenge,
    status,
    finishedAt: status === 'active' ? null : finishedAt,
  };
};

/** Returns the record to store if the evaluated status outranks the stored one, or no record. */
const listRaisedResult = (evaluation, time) => {
  const { challenge, status } = evaluation;
  const rankIncrease = getRank(status) - getRank(challenge.status);
  // The stamp grows with the rank, so the better of two devices' results wins.
  const updatedAt = challenge.updatedAt + rankIncrease;
  return rankIncrease > 0
    ? [{ ...resolveChallenge(evaluation, time), updatedAt, queued: true }]
    : [];
};

/**
 * Returns the challenges whose stored form must change: final results, and all
 * but the first of several that devices started concurrently.
 */
export const settleChallenges = (habit, challenges, summary, time) => {
  const evaluations = evaluateChallenges(
    habit,
    challenges,
    summary,
    time.today,
  );
  const firstActive = evaluations.find(({ status }) => status === 'active');
  return evaluations.flatMap(evaluation => {
    const { challenge, status, isFinal } = evaluation;
    const isConcurrent =
      status === 'active' &&
      evaluation !== firstActive &&
      evaluation.window.first <= firstActive.window.last;
    if (isConcurrent) {
      const updatedAt = getAutomaticStamp(challenge.updatedAt);
      return [{ ...challenge, deleted: true, updatedAt, queued: true }];
    }
    return isFinal ? listRaisedResult(evaluation, time) : [];
  });
};

/** Returns the `challenges` whose stored form must change before a new one begins. None stays active. */
export const closeChallenges = (habit, challenges, summary, time) =>
  evaluateChallenges(habit, challenges, summary, time.today).flatMap(
    evaluation => {
      const status =
        evaluation.status === 'active' ? 'ended' : evaluation.status;
      return listRaisedResult({ ...evaluation, status }, time);
    },
  );
