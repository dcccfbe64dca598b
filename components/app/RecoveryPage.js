import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import EmptyState from '../common/EmptyState';
import Page from '../common/Page';
import PillButton from '../common/PillButton';

/** Replaces the whole app. `textKey` names a translation with a `title` and a `body`. */
const RecoveryPage = ({ textKey, onRetry }) => {
  const { t } = useTranslation();
  const { exportService, messageService } = useRuntime();
  const saveCopy = () =>
    exportService
      .shareRawData()
      .catch(() =>
        messageService.showMessage(t('common.storage.copyNotSaved')),
      );
  return (
    <Page title={t('common.appName')}>
      <EmptyState title={t(`${textKey}.title`)} body={t(`${textKey}.body`)}>
        <PillButton label={t('common.tryAgain')} onPress={onRetry} />
        <PillButton
          variant="secondary"
          label={t('common.storage.saveCopy')}
          onPress={saveCopy}
        />
      </EmptyState>
    </Page>
  );
};

export default RecoveryPage;
