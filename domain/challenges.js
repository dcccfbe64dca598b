import { listDays, parseDateKey } from './days';
import { countProgressDays } from './goals';
import { getAutomaticStamp } from './stamps';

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

const getStatus = (challenge, count, isOpen, hasNewer) => {
  const { status, target } = challenge;
  if (!isOpen) {
    const earned = getClosedStatus(count, target);
    return getRank(earned) > getRank(status) ? earned : status;
  }
  if (count >= target) {
    return 'gold';
  }
  return status === 'gold' && !hasNewer ? 'active' : status;
};

/** Evaluates a habit's live `challenges`, which must be sorted oldest first. */
export const evaluateChallenges = (habit, challenges, summary, today) =>
  challenges.map((challenge, index) => {
    const window = getChallengeWindow(challenge);
    const count = countProgressDays(habit, summary, window, today - 1);
    const isOpen = today <= window.last;
    const hasNewer = index < challenges.length - 1;
    const status = getStatus(challenge, count, isOpen, hasNewer);
    return { challenge, window, count, status, isFinal: !isOpen || hasNewer };
  });

const getFinishDay = (habit, summary, { challenge, window }, today) => {
  const targetDay = listDays(window).find(
    last =>
      countProgressDays(habit, summary, { ...window, last }, last - 1) >=
      challenge.target,
  );
  return Math.min(targetDay ?? window.last + 1, today);
};

/** Returns the evaluated challenge with its derived `status` and `finishedAt`. */
export const resolveChallenge = (
  habit,
  summary,
  evaluation,
  { today, calendar },
) => {
  const { challenge, status } = evaluation;
  if (status === challenge.status) {
    return challenge;
  }
  const finishedAt =
    challenge.finishedAt ??
    Math.max(
      challenge.createdAt,
      calendar.getDayStart(getFinishDay(habit, summary, evaluation, today)),
    );
  return {
    ...challenge,
    status,
    finishedAt: status === 'active' ? null : finishedAt,
  };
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
    if (status === 'active' && evaluation !== firstActive) {
      const updatedAt = getAutomaticStamp(challenge.updatedAt);
      return [{ ...challenge, deleted: true, updatedAt, queued: true }];
    }
    if (status === challenge.status || (status === 'gold' && !isFinal)) {
      return [];
    }
    // The stamp grows with the rank, so the better of two devices' results wins.
    const rankIncrease = getRank(status) - getRank(challenge.status);
    return [
      {
        ...resolveChallenge(habit, summary, evaluation, time),
        updatedAt: challenge.updatedAt + Math.max(1, rankIncrease),
        queued: true,
      },
    ];
  });
};
