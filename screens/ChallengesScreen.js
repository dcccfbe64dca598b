import { useState } from 'react';
import ActiveChallenge from '../components/challenges/ActiveChallenge';
import ChallengeSheet from '../components/challenges/ChallengeSheet';
import FinishedChallenges from '../components/challenges/FinishedChallenges';
import MedalShelf from '../components/challenges/MedalShelf';
import AppText from '../components/common/AppText';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import Section from '../components/common/Section';
import Surface from '../components/common/Surface';
import { useTranslation } from '../context/TranslationContext';
import { evaluateChallenges } from '../domain/challenges';
import { listChildren } from '../domain/records';
import { useRouteHabit } from '../hooks/useRouteHabit';
import { useStoreValue } from '../hooks/useStoreValue';

const ChallengesScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habit, summary, today } = useRouteHabit();
  const challenges = useStoreValue(state =>
    listChildren(state.challenges, route.params.habitId),
  );
  const [isStarting, setIsStarting] = useState(false);
  if (!habit) {
    return null;
  }
  const evaluations = evaluateChallenges(habit, challenges, summary, today);
  const active = evaluations.find(({ status }) => status === 'active');
  const finished = evaluations
    .filter(({ status }) => status !== 'active')
    .reverse();

  return (
    <Page
      title={t('challenges.title')}
      subtitle={habit.name}
      onBack={navigation.goBack}
    >
      {active ? (
        <Section title={t('challenges.statuses.active')}>
          <ActiveChallenge habit={habit} evaluation={active} />
        </Section>
      ) : (
        <Surface>
          <AppText color="textSecondary">{t('challenges.intro')}</AppText>
          <PillButton
            label={t('challenges.start')}
            onPress={() => setIsStarting(true)}
          />
        </Surface>
      )}
      <Section title={t('challenges.shelf')}>
        <MedalShelf evaluations={finished} />
      </Section>
      {finished.length > 0 && (
        <Section title={t('challenges.finished')}>
          <FinishedChallenges evaluations={finished} />
        </Section>
      )}
      {isStarting && (
        <ChallengeSheet
          habit={habit}
          today={today}
          onClose={() => setIsStarting(false)}
        />
      )}
    </Page>
  );
};

export default ChallengesScreen;
