import { useState } from 'react';
import CredentialForm from '../components/account/CredentialForm';
import Page from '../components/common/Page';
import ToggleRow from '../components/forms/ToggleRow';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { useShowTab } from '../hooks/useShowTab';

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { store, accountService, messageService } = useRuntime();
  const showTab = useShowTab();
  // Read once, because the session is gone before this screen closes.
  const [email] = useState(store.getState().session.email);
  const [keepHabits, setKeepHabits] = useState(true);

  const deleteAccount = async ({ password }) => {
    await accountService.deleteAccount(password, { keepHabits });
    messageService.showMessage(t('account.delete.deleted'));
    showTab('Settings');
  };

  return (
    <Page title={t('account.delete.title')} onBack={navigation.goBack}>
      <CredentialForm
        fields={['password']}
        intro={t('account.delete.intro', { email })}
        submitLabel={t('account.delete.title')}
        onSubmit={deleteAccount}
      >
        <ToggleRow
          title={t('account.signOut.keep')}
          detail={t('account.delete.keepHint')}
          value={keepHabits}
          onChange={setKeepHabits}
        />
      </CredentialForm>
    </Page>
  );
};

export default DeleteAccountScreen;
