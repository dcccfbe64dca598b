import { useState } from 'react';
import CredentialForm from '../components/account/CredentialForm';
import EmptyState from '../components/common/EmptyState';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';

const PasswordResetScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { sendPasswordReset } = useRuntime().accountService;
  const [sentTo, setSentTo] = useState(null);
  return (
    <Page title={t('account.reset.title')} onBack={navigation.goBack}>
      {sentTo ? (
        <EmptyState
          title={t('account.reset.sentTitle')}
          body={t('account.reset.sent', { email: sentTo })}
        >
          <PillButton label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <CredentialForm
          fields={['email']}
          intro={t('account.reset.intro')}
          submitLabel={t('account.reset.submit')}
          onSubmit={({ email }) =>
            sendPasswordReset(email).then(() => setSentTo(email.trim()))
          }
        />
      )}
    </Page>
  );
};

export default PasswordResetScreen;
