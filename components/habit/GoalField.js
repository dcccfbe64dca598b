import { useTranslation } from '../../context/TranslationContext';
import { MAX_GOAL_COUNTS } from '../../domain/habits';
import Field from '../forms/Field';
import { getControlProps } from '../forms/formikProps';
import Segments from '../forms/Segments';
import Stepper from '../forms/Stepper';

const GoalField = ({ formik }) => {
  const { t } = useTranslation();
  const { kind, goalCount, goalPeriod } = formik.values;
  const setPeriod = period =>
    formik.setValues({
      ...formik.values,
      goalPeriod: period,
      goalCount: Math.min(goalCount, MAX_GOAL_COUNTS[period]),
    });
  return (
    <Field label={t('habit.form.goal')}>
      <Segments
        label={t('habit.form.goalPeriod')}
        values={Object.keys(MAX_GOAL_COUNTS)}
        value={goalPeriod}
        getLabel={period => t(`habit.form.periods.${period}`)}
        onChange={setPeriod}
      />
      <Stepper
        {...getControlProps(formik, 'goalCount')}
        label={t('habit.form.goal')}
        min={1}
        max={MAX_GOAL_COUNTS[goalPeriod]}
        formatValue={count => t(`habit.goal.${kind}.${goalPeriod}`, { count })}
      />
    </Field>
  );
};

export default GoalField;
