import { useState } from 'react';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import ConfirmSheet from '../common/ConfirmSheet';
import ListRow from '../common/ListRow';

/** Frees the habits of an account that was deleted while this device could not notice. */
const DetachAccountRow = () => {
  const { t } = useTranslation();
  const { accountService } = useRuntime();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ListRow
        icon="account-remove-outline"
        title={t('account.detach.action')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('account.detach.title')}
          body={t('account.detach.body')}
          confirmLabel={t('account.detach.confirm')}
          onConfirm={accountService.detachFromAccount}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
};

export default DetachAccountRow;
