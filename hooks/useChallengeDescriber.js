import { useTranslation } from '../context/TranslationContext';
import { useDateFormatter } from './useDateFormatter';

/** Returns `describeChallenge(evaluation)`, which gives its `dates`, `progress` and `result` as text. */
export const useChallengeDescriber = () => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  return ({ challenge, window, count, status }) => ({
    dates: t('challenges.dates', {
      first: formatDate(window.first),
      last: formatDate(window.last),
    }),
    progress: t(`challenges.progress.${challenge.kind}`, {
      done: count,
      count: challenge.target,
    }),
    result: t(`challenges.statuses.${status}`),
  });
};
