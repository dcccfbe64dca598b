import { View } from 'react-native';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { MEDALS } from '../../domain/challenges';
import { useChallengeDescriber } from '../../hooks/useChallengeDescriber';
import AppText from '../common/AppText';
import Row from '../common/Row';
import Surface from '../common/Surface';
import Medal from './Medal';

const MedalShelf = ({ evaluations }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const describeChallenge = useChallengeDescriber();
  const earned = evaluations.filter(({ status }) => MEDALS.includes(status));

  const renderMedal = evaluation => {
    const { result, dates } = describeChallenge(evaluation);
    return (
      <View
        key={evaluation.challenge.id}
        accessible
        role="img"
        aria-label={t('challenges.medalLabel', { medal: result, dates })}
        style={styles.medal}
      >
        <Medal medal={evaluation.status} width={56} />
        <AppText variant="captionBold" color="textSecondary">
          {result}
        </AppText>
      </View>
    );
  };

  return (
    <Surface testID="medal-shelf">
      <Row wraps style={styles.shelf}>
        {earned.length > 0
          ? earned.map(renderMedal)
          : MEDALS.map(medal => <Medal key={medal} medal={medal} isVacant />)}
      </Row>
      {earned.length === 0 && (
        <AppText color="textMuted" isCentered>
          {t('challenges.emptyShelf')}
        </AppText>
      )}
    </Surface>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  shelf: {
    justifyContent: 'center',
    gap: 20,
    paddingBottom: 10,
    borderBottomWidth: 4,
    borderBottomColor: colors.divider,
  },
  medal: { alignItems: 'center', gap: 4 },
}));

export default MedalShelf;
