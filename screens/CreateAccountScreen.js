import CredentialForm from '../components/account/CredentialForm';
import Page from '../components/common/Page';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { useShowTab } from '../hooks/useShowTab';

const CreateAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { signUp } = useRuntime().accountService;
  const showTab = useShowTab();
  return (
    <Page title={t('account.signUp.title')} onBack={navigation.goBack}>
      <CredentialForm
        fields={['email', 'newPassword']}
        intro={t('account.signUp.intro')}
        submitLabel={t('account.signUp.title')}
        onSubmit={({ email, newPassword }) =>
          signUp(email, newPassword).then(() => showTab('Settings'))
        }
      />
    </Page>
  );
};

export default CreateAccountScreen;
