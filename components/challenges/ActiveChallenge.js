import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { getMedalThresholds } from '../../domain/challenges';
import { useChallengeDescriber } from '../../hooks/useChallengeDescriber';
import { useHabitTones } from '../../hooks/useHabitTones';
import AppText from '../common/AppText';
import ConfirmSheet from '../common/ConfirmSheet';
import Meter from '../common/Meter';
import PillButton from '../common/PillButton';
import TintedSurface from '../habit/TintedSurface';

const ActiveChallenge = ({ habit, evaluation }) => {
  const { t } = useTranslation();
  const { challengeService } = useRuntime();
  const { tone } = useHabitTones(habit);
  const { progress, dates } = useChallengeDescriber()(evaluation);
  const [isCancelling, setIsCancelling] = useState(false);
  const { challenge, count } = evaluation;
  return (
    <TintedSurface habit={habit} style={styles.card}>
      <AppText variant="title">{progress}</AppText>
      <Meter fraction={count / challenge.target} color={tone} height={10} />
      <AppText color="textSecondary">{dates}</AppText>
      <AppText color="textSecondary">
        {t('challenges.thresholds', getMedalThresholds(challenge.target))}
      </AppText>
      <PillButton
        variant="quiet"
        label={t('challenges.cancel')}
        onPress={() => setIsCancelling(true)}
      />
      {isCancelling && (
        <ConfirmSheet
          title={t('challenges.cancelTitle')}
          body={t('challenges.cancelBody')}
          confirmLabel={t('challenges.cancel')}
          cancelLabel={t('challenges.keep')}
          onConfirm={() => challengeService.cancelChallenge(challenge.id)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </TintedSurface>
  );
};

const styles = StyleSheet.create({
  card: { gap: 8, padding: 16, paddingBottom: 4 },
});

export default ActiveChallenge;
