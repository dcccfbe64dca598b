import { useRef, useState } from 'react';
import ConfirmSheet from '../components/common/ConfirmSheet';
import HabitFormPage from '../components/habit/HabitFormPage';
import LeaveGuard from '../components/habit/LeaveGuard';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { useHabitForm } from '../hooks/useHabitForm';
import { useRouteHabit } from '../hooks/useRouteHabit';
import { useStoreValue } from '../hooks/useStoreValue';
import { selectCardLayout } from '../store/selectors';
import { pickChangedFields } from '../utils/collections';

const HabitEditor = ({ habit, onClose }) => {
  const { t } = useTranslation();
  const { habitService } = useRuntime();
  const cardLayout = useStoreValue(state => selectCardLayout(state, habit.id));
  const [initialValues] = useState({ ...habit, cardLayout });
  const [isChangingKind, setIsChangingKind] = useState(false);
  const isSaved = useRef(false);

  // Only changed fields are written, so edits that sync brings in meanwhile survive.
  const saveHabit = values => {
    isSaved.current = true;
    habitService.updateHabit(
      habit.id,
      pickChangedFields(values, initialValues),
    );
    onClose();
  };

  const form = useHabitForm(initialValues, values =>
    values.kind === initialValues.kind
      ? saveHabit(values)
      : setIsChangingKind(true),
  );

  const { formik } = form;

  return (
    <>
      <HabitFormPage
        title={t('habit.form.editTitle')}
        form={form}
        onBack={onClose}
      />
      <LeaveGuard isDirty={formik.dirty} isSaved={() => isSaved.current} />
      {isChangingKind && (
        <ConfirmSheet
          title={t('habit.form.changeKindTitle')}
          body={t(`habit.form.changeKindBody.${formik.values.kind}`)}
          confirmLabel={t('habit.form.changeKind')}
          onConfirm={() => saveHabit(formik.values)}
          onClose={() => setIsChangingKind(false)}
        />
      )}
    </>
  );
};

const EditHabitScreen = ({ navigation }) => {
  const { habit } = useRouteHabit();
  return habit ? (
    <HabitEditor habit={habit} onClose={navigation.goBack} />
  ) : null;
};

export default EditHabitScreen;
