import { useFormik } from 'formik';
import { useRef } from 'react';
import { array, object, string } from 'yup';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';

const createSchema = t =>
  object({
    name: string().trim().required(t('habit.form.nameRequired')),
    reminderWeekdays: array().when('reminderTime', ([reminderTime], schema) =>
      reminderTime ? schema.min(1, t('common.weekdaysRequired')) : schema,
    ),
  });

/** Returns `{ formik, nameRef, submitForm }` for HabitForm. `onSubmit` receives valid values. */
export const useHabitForm = (initialValues, onSubmit) => {
  const { t } = useTranslation();
  const { messageService } = useRuntime();
  const nameRef = useRef(null);
  const formik = useFormik({
    initialValues,
    validationSchema: () => createSchema(t),
    onSubmit: async values => onSubmit(values),
  });

  // Save is in the header, so the field with the error may be out of view.
  const submitForm = async () => {
    const errors = await formik.validateForm();
    if (errors.name) {
      nameRef.current.focus();
    } else if (errors.reminderWeekdays) {
      messageService.showMessage(errors.reminderWeekdays);
    }
    await formik.submitForm();
  };

  return { formik, nameRef, submitForm };
};
