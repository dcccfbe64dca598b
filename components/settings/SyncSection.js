import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import DetachAccountRow from '../account/DetachAccountRow';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Section from '../common/Section';
import Surface from '../common/Surface';
import SignedInActions from './SignedInActions';
import SyncStatus from './SyncStatus';

const SignedOutActions = ({ email }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <AppText color="textSecondary">
        {email
          ? t('account.sync.kept', { email })
          : t('account.sync.invitation')}
      </AppText>
      <Row wraps>
        <PillButton
          label={t('account.signIn.title')}
          style={styles.action}
          onPress={() => navigate('SignIn')}
        />
        <PillButton
          variant="secondary"
          label={t('account.signUp.title')}
          style={styles.action}
          onPress={() => navigate('CreateAccount')}
        />
      </Row>
      {email && <DetachAccountRow />}
    </>
  );
};

const SyncSection = () => {
  const { t } = useTranslation();
  const { syncService } = useRuntime();
  const { isSignedIn, email } = useStoreValue(state => state.session);
  const actions = isSignedIn ? (
    <SignedInActions />
  ) : (
    <SignedOutActions email={email} />
  );
  return (
    <Section title={t('account.sync.title')}>
      <Surface>
        <SyncStatus />
        {syncService.isConfigured ? (
          actions
        ) : (
          <AppText color="textSecondary">
            {t('account.sync.notConfigured')}
          </AppText>
        )}
      </Surface>
    </Section>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

export default SyncSection;
