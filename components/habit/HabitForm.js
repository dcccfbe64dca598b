import { useTranslation } from '../../context/TranslationContext';
import { parseDateKey, toDateKey } from '../../domain/days';
import { CARD_LAYOUTS, HABIT_KINDS } from '../../domain/habits';
import { MAX_NAME_LENGTH } from '../../domain/text';
import { useStoreValue } from '../../hooks/useStoreValue';
import Surface from '../common/Surface';
import DateField from '../forms/DateField';
import { getControlProps, getTextFieldProps } from '../forms/formikProps';
import SegmentsField from '../forms/SegmentsField';
import TextField from '../forms/TextField';
import ToggleRow from '../forms/ToggleRow';
import ColorField from './ColorField';
import EmojiField from './EmojiField';
import GoalField from './GoalField';
import ReminderFields from './ReminderFields';

/** The fields of a habit. `formik` and `nameRef` come from useHabitForm. */
const HabitForm = ({ formik, nameRef }) => {
  const { t } = useTranslation();
  const today = useStoreValue(state => state.today);
  const { kind, startDate } = formik.values;
  return (
    <>
      <Surface>
        <TextField
          {...getTextFieldProps(formik, 'name')}
          ref={nameRef}
          label={t('habit.form.name')}
          placeholder={t('habit.form.namePlaceholder')}
          maxCodePoints={MAX_NAME_LENGTH}
          enterKeyHint="done"
        />
        <SegmentsField
          {...getControlProps(formik, 'kind')}
          label={t('habit.form.kind')}
          hint={t(`habit.form.kindHints.${kind}`)}
          values={HABIT_KINDS}
          getLabel={option => t(`habit.form.kinds.${option}`)}
        />
        {kind === 'break' && (
          <DateField
            label={t('habit.form.freeSince')}
            value={parseDateKey(startDate)}
            maxDay={today}
            onChange={day => formik.setFieldValue('startDate', toDateKey(day))}
          />
        )}
        <GoalField formik={formik} />
      </Surface>
      <Surface>
        <EmojiField {...getControlProps(formik, 'emoji')} />
        <ColorField {...getControlProps(formik, 'color')} />
        <ToggleRow
          {...getControlProps(formik, 'tinted')}
          title={t('habit.form.tinted')}
        />
        <SegmentsField
          {...getControlProps(formik, 'cardLayout')}
          label={t('habit.form.layout')}
          values={CARD_LAYOUTS}
          getLabel={option => t(`habit.form.layouts.${option}`)}
        />
      </Surface>
      <Surface>
        <ReminderFields formik={formik} />
      </Surface>
    </>
  );
};

export default HabitForm;
