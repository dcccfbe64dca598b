import CredentialForm from '../components/account/CredentialForm';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { useShowTab } from '../hooks/useShowTab';

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { accountService } = useRuntime();
  const showTab = useShowTab();
  const signIn = async ({ email, password }) => {
    await accountService.signIn(email, password);
    showTab('Settings');
  };
  return (
    <Page title={t('account.signIn.title')} onBack={navigation.goBack}>
      <CredentialForm
        fields={['email', 'password']}
        intro={t('account.signIn.intro')}
        submitLabel={t('account.signIn.title')}
        onSubmit={signIn}
      />
      <PillButton
        variant="quiet"
        label={t('account.signIn.forgot')}
        onPress={() => navigation.navigate('PasswordReset')}
      />
      <PillButton
        variant="quiet"
        label={t('account.signUp.title')}
        onPress={() => navigation.navigate('CreateAccount')}
      />
    </Page>
  );
};

export default SignInScreen;
