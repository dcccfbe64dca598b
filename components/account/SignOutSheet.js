import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectQueuedCount } from '../../store/syncSelectors';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import PillButton from '../common/PillButton';
import Sheet from '../common/Sheet';

const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { accountService } = useRuntime();
  const queuedCount = useStoreValue(selectQueuedCount);
  const signOut = keepHabits => {
    onClose();
    accountService.signOut({ keepHabits });
  };
  return (
    <Sheet title={t('account.signOut.title')} onClose={onClose}>
      <AppText color="textSecondary">{t('account.signOut.body')}</AppText>
      {queuedCount > 0 && (
        <Notice text={t('account.signOut.unsent', { count: queuedCount })} />
      )}
      <PillButton
        label={t('account.signOut.keep')}
        onPress={() => signOut(true)}
      />
      <PillButton
        variant="secondary"
        label={t('account.signOut.remove')}
        onPress={() => signOut(false)}
      />
    </Sheet>
  );
};

export default SignOutSheet;
