import { useFormik } from 'formik';
import { array, mixed, object } from 'yup';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { ALL_WEEKDAYS } from '../../domain/days';
import { MAX_MIN_MINUTES, listRuleTypes } from '../../domain/rules';
import { WORKOUT_TYPES } from '../../domain/workoutTypes';
import AppText from '../common/AppText';
import PillButton from '../common/PillButton';
import Sheet from '../common/Sheet';
import ChoiceGroup from '../forms/ChoiceGroup';
import { getControlProps, getTextFieldProps } from '../forms/formikProps';
import { createIntegerSchema, parseInteger } from '../forms/integerInput';
import SegmentsField from '../forms/SegmentsField';
import TextField from '../forms/TextField';
import TimeField from '../forms/TimeField';
import WeekdayField from '../forms/WeekdayField';

const createSchema = t => {
  const restrictToType = (type, schema) =>
    mixed().when('type', ([value]) => (value === type ? schema : mixed()));
  return object({
    weekdays: restrictToType(
      'time',
      array().min(1, t('common.weekdaysRequired')),
    ),
    workoutTypes: restrictToType(
      'workout',
      array().min(1, t('automations.workoutTypesRequired')),
    ),
    minMinutes: restrictToType(
      'workout',
      createIntegerSchema(
        0,
        MAX_MIN_MINUTES,
        t('automations.minMinutesInvalid', { max: MAX_MIN_MINUTES }),
      ).optional(),
    ),
  });
};

const toRuleFields = ({
  type,
  timeOfDay,
  weekdays,
  workoutTypes,
  minMinutes,
}) =>
  ({
    time: { type, timeOfDay, weekdays: [...weekdays].sort() },
    workout: {
      type,
      workoutTypes,
      minMinutes: parseInteger(minMinutes) || null,
    },
    shortcut: { type },
  })[type];

/** Edits `rule`, or adds one to `habit` if there is none. */
const RuleSheet = ({ habit, rule, onClose }) => {
  const { t } = useTranslation();
  const { ruleService } = useRuntime();
  const types = rule ? [rule.type] : listRuleTypes(habit);
  const formik = useFormik({
    initialValues: {
      type: types[0],
      timeOfDay: rule?.timeOfDay ?? '21:00',
      weekdays: rule?.weekdays ?? ALL_WEEKDAYS,
      workoutTypes: rule?.workoutTypes ?? [],
      minMinutes: String(rule?.minMinutes ?? ''),
    },
    validationSchema: () => createSchema(t),
    // The sheet stays until the save ends, because iOS shows its health prompt on top of it.
    onSubmit: async values => {
      const fields = toRuleFields(values);
      await (rule
        ? ruleService.updateRule(rule.id, fields)
        : ruleService.addRule(habit.id, fields));
      onClose();
    },
  });
  const { type } = formik.values;

  return (
    <Sheet
      title={t(rule ? 'automations.editRule' : 'automations.addRule')}
      onClose={onClose}
    >
      {types.length > 1 && (
        <SegmentsField
          {...getControlProps(formik, 'type')}
          label={t('automations.type')}
          values={types}
          getLabel={option => t(`automations.types.${option}`)}
        />
      )}
      {type === 'time' && (
        <>
          <TimeField
            {...getControlProps(formik, 'timeOfDay')}
            label={t('automations.timeOfDay')}
          />
          <WeekdayField
            {...getControlProps(formik, 'weekdays')}
            label={t('common.weekdays')}
          />
        </>
      )}
      {type === 'workout' && (
        <>
          <ChoiceGroup
            {...getControlProps(formik, 'workoutTypes')}
            label={t('automations.workoutTypesLabel')}
            values={WORKOUT_TYPES}
            getLabel={option => t(`automations.workoutTypes.${option}`)}
          />
          <TextField
            {...getTextFieldProps(formik, 'minMinutes')}
            label={t('automations.minMinutes')}
            placeholder={t('automations.minMinutesPlaceholder')}
            inputMode="numeric"
          />
        </>
      )}
      {type === 'shortcut' && (
        <AppText color="textSecondary">
          {t('automations.shortcut.intro')}
        </AppText>
      )}
      <PillButton
        label={t('common.save')}
        disabled={formik.isSubmitting}
        onPress={formik.submitForm}
      />
    </Sheet>
  );
};

export default RuleSheet;
