import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../context/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import SignOutSheet from '../account/SignOutSheet';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';
import PillButton from '../common/PillButton';

const SignedInActions = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { accountService, syncService } = useRuntime();
  const problem = useStoreValue(state =>
    state.isOnline ? state.sync.problem : null,
  );
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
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
        onPress={() => setOpenSheet('signOut')}
      />
      <ListRow
        icon="lock-reset"
        title={t('account.reset.title')}
        onPress={() => navigate('PasswordReset')}
      />
      <ListRow
        icon="account-remove-outline"
        title={t(isExpired ? 'account.detach.action' : 'account.delete.title')}
        onPress={() =>
          isExpired ? setOpenSheet('detach') : navigate('DeleteAccount')
        }
      />
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'detach' && (
        <ConfirmSheet
          title={t('account.detach.title')}
          body={t('account.detach.body')}
          confirmLabel={t('account.detach.confirm')}
          onConfirm={accountService.detachFromAccount}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default SignedInActions;
