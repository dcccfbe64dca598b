import { StyleSheet } from 'react-native';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectQueuedCount, selectSyncStatus } from '../../store/syncSelectors';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import LabelledMeter from '../common/LabelledMeter';
import Notice from '../common/Notice';
import Row from '../common/Row';
import TextBlock from '../common/TextBlock';

const LARGE_TRANSFER_COUNT = 100;

const STATUS_ICONS = {
  local: 'cellphone',
  synced: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  offline: 'cloud-off-outline',
  error: 'cloud-question-outline',
};

const SyncStatus = () => {
  const { t } = useTranslation();
  const status = useStoreValue(selectSyncStatus);
  const { sync, session } = useStoreValue(state => ({
    sync: state.sync,
    session: state.session,
  }));
  const queuedCount = useStoreValue(state =>
    state.session.isSignedIn ? selectQueuedCount(state) : 0,
  );

  const renderTransfer = (key, done, total) =>
    status === 'syncing' &&
    total >= LARGE_TRANSFER_COUNT &&
    done < total && (
      <LabelledMeter label={t(key, { done, total })} fraction={done / total} />
    );

  return (
    <>
      <Row style={styles.row}>
        <Icon name={STATUS_ICONS[status]} color="accent" />
        <TextBlock
          title={t(`account.sync.statuses.${status}`)}
          titleProps={{ testID: 'sync-status', 'aria-live': 'polite' }}
          detail={session.isSignedIn ? session.email : null}
        />
      </Row>
      {renderTransfer(
        'account.sync.receiving',
        sync.receivedCount,
        sync.totalCount,
      )}
      {renderTransfer(
        'account.sync.sending',
        sync.sentCount,
        sync.sentCount + queuedCount,
      )}
      {queuedCount > 0 && (
        <AppText color="textSecondary">
          {t('account.sync.waiting', { count: queuedCount })}
        </AppText>
      )}
      {status === 'error' && (
        <Notice text={t(`account.sync.problems.${sync.problem}`)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({ row: { gap: 12 } });

export default SyncStatus;
