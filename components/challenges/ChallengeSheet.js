import { useFormik } from 'formik';
import { object, ref } from 'yup';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import {
  MAX_WINDOW_DAYS,
  MIN_WINDOW_DAYS,
  getMedalThresholds,
} from '../../domain/challenges';
import { MAX_GOAL_COUNTS } from '../../domain/habits';
import PillButton from '../common/PillButton';
import Sheet from '../common/Sheet';
import DateField from '../forms/DateField';
import { getControlProps, getTextFieldProps } from '../forms/formikProps';
import { createIntegerSchema, parseInteger } from '../forms/integerInput';
import TextField from '../forms/TextField';

const DEFAULT_WINDOW_DAYS = 28;
const WINDOW_LIMITS = { min: MIN_WINDOW_DAYS, max: MAX_WINDOW_DAYS };

/** Suggests the pace of the habit's own goal. */
const suggestTarget = ({ goalCount, goalPeriod }) =>
  Math.ceil((goalCount * DEFAULT_WINDOW_DAYS) / MAX_GOAL_COUNTS[goalPeriod]);

const ChallengeSheet = ({ habit, today, onClose }) => {
  const { t } = useTranslation();
  const { challengeService } = useRuntime();
  const formik = useFormik({
    initialValues: {
      target: String(suggestTarget(habit)),
      windowDays: String(DEFAULT_WINDOW_DAYS),
      startDay: today,
    },
    validationSchema: object({
      windowDays: createIntegerSchema(
        MIN_WINDOW_DAYS,
        MAX_WINDOW_DAYS,
        t('challenges.windowInvalid', WINDOW_LIMITS),
      ),
      target: createIntegerSchema(
        1,
        ref('windowDays'),
        t('challenges.targetInvalid'),
      ),
    }),
    onSubmit: ({ target, windowDays, startDay }) => {
      challengeService.startChallenge(habit.id, {
        target: parseInteger(target),
        windowDays: parseInteger(windowDays),
        startDay,
      });
      onClose();
    },
  });
  const typedTarget = parseInteger(formik.values.target);

  return (
    <Sheet title={t('challenges.start')} onClose={onClose}>
      <TextField
        {...getTextFieldProps(formik, 'target')}
        label={t(`challenges.target.${habit.kind}`)}
        hint={
          typedTarget > 0
            ? t('challenges.thresholds', getMedalThresholds(typedTarget))
            : undefined
        }
        inputMode="numeric"
        selectTextOnFocus
      />
      <TextField
        {...getTextFieldProps(formik, 'windowDays')}
        label={t('challenges.window')}
        hint={t('challenges.windowInvalid', WINDOW_LIMITS)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <DateField
        {...getControlProps(formik, 'startDay')}
        label={t('challenges.startDate')}
        maxDay={today}
      />
      <PillButton
        label={t('challenges.confirmStart')}
        onPress={formik.submitForm}
      />
    </Sheet>
  );
};

export default ChallengeSheet;
