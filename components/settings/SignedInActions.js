import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import DetachAccountRow from '../account/DetachAccountRow';
import SignOutSheet from '../account/SignOutSheet';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';

const SignedInActions = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { syncService } = useRuntime();
  const problem = useStoreValue(state =>
    state.isOnline ? state.sync.problem : null,
  );
  const [isSigningOut, setIsSigningOut] = useState(false);
  const isExpired = problem === 'signInExpired';

  return (
    <>
      {isExpired && (
        <PillButton
          label={t('account.signIn.title')}
          onPress={() => navigate('SignIn')}
        />
      )}
      {problem && !isExpired && (
        <PillButton
          label={t('common.tryAgain')}
          onPress={syncService.reconnect}
        />
      )}
      <ListRow
        icon="logout"
        title={t('account.signOut.title')}
        onPress={() => setIsSigningOut(true)}
      />
      <ListRow
        icon="lock-reset"
        title={t('account.reset.title')}
        onPress={() => navigate('PasswordReset')}
      />
      {isExpired ? (
        <DetachAccountRow />
      ) : (
        <ListRow
          icon="account-remove-outline"
          title={t('account.delete.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      )}
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </>
  );
};

export default SignedInActions;
