import { StyleSheet, View } from 'react-native';
import { MEDALS } from '../../domain/challenges';
import { useChallengeDescriber } from '../../hooks/useChallengeDescriber';
import Icon from '../common/Icon';
import Row from '../common/Row';
import Surface from '../common/Surface';
import TextBlock from '../common/TextBlock';
import Medal from './Medal';

const FinishedChallenges = ({ evaluations }) => {
  const describeChallenge = useChallengeDescriber();

  const renderChallenge = evaluation => {
    const { result, progress, dates } = describeChallenge(evaluation);
    const hasMedal = MEDALS.includes(evaluation.status);
    return (
      <Row key={evaluation.challenge.id} accessible>
        <View style={styles.emblem}>
          {hasMedal ? (
            <Medal medal={evaluation.status} width={30} />
          ) : (
            <Icon name="flag-outline" />
          )}
        </View>
        <TextBlock
          title={hasMedal ? `${result} · ${progress}` : result}
          detail={dates}
        />
      </Row>
    );
  };

  return <Surface>{evaluations.map(renderChallenge)}</Surface>;
};

const styles = StyleSheet.create({
  emblem: { width: 36, alignItems: 'center' },
});

export default FinishedChallenges;
