import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import Notice from '../common/Notice';
import { getControlProps } from '../forms/formikProps';
import TimeField from '../forms/TimeField';
import ToggleRow from '../forms/ToggleRow';
import WeekdayField from '../forms/WeekdayField';

const DEFAULT_REMINDER_TIME = '19:00';

const ReminderFields = ({ formik }) => {
  const { t } = useTranslation();
  const { reminderService } = useRuntime();
  const isDenied = useStoreValue(
    state => state.notificationPermission === 'denied',
  );
  const isEnabled = formik.values.reminderTime !== null;

  const setEnabled = shouldEnable => {
    formik.setFieldValue(
      'reminderTime',
      shouldEnable ? DEFAULT_REMINDER_TIME : null,
    );
    if (shouldEnable) {
      reminderService.requestPermission();
    }
  };

  return (
    <>
      <ToggleRow
        title={t('habit.form.reminder')}
        detail={t('habit.form.reminderHint')}
        value={isEnabled}
        onChange={setEnabled}
      />
      {isEnabled && (
        <>
          <TimeField
            label={t('habit.form.reminderTime')}
            {...getControlProps(formik, 'reminderTime')}
          />
          <WeekdayField
            label={t('common.weekdays')}
            {...getControlProps(formik, 'reminderWeekdays')}
          />
          {isDenied && (
            <Notice text={t('automations.notificationsOff.reminder')} />
          )}
        </>
      )}
    </>
  );
};

export default ReminderFields;
