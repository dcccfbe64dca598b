import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from '../../context/TranslationContext';
import ConfirmSheet from '../common/ConfirmSheet';

/** Asks before a dirty form is left, unless `isSaved()` is true by then. */
const LeaveGuard = ({ isDirty, isSaved }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  // iOS cannot present a sheet while it is cancelling a swipe back.
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isDirty }),
    [navigation, isDirty],
  );
  usePreventRemove(isDirty, ({ data: { action } }) =>
    isSaved() ? navigation.dispatch(action) : setBlockedAction(action),
  );
  return (
    blockedAction && (
      <ConfirmSheet
        title={t('habit.form.discardTitle')}
        body={t('habit.form.discardBody')}
        confirmLabel={t('habit.form.discard')}
        cancelLabel={t('habit.form.keepEditing')}
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
};

export default LeaveGuard;
