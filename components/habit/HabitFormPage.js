import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import Page from '../common/Page';
import PillButton from '../common/PillButton';
import CardPreview from '../today/CardPreview';
import HabitForm from './HabitForm';

// Leaves room for a field between a pinned preview and the keyboard.
const MIN_PINNING_HEIGHT = 800;

/** The habit form with its live preview. `form` comes from useHabitForm, and `lead` goes above both. */
const HabitFormPage = ({
  title,
  lead,
  form: { formik, nameRef, submitForm },
  onBack,
}) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const isPinned =
    height >= MIN_PINNING_HEIGHT &&
    !isLargeText &&
    formik.values.cardLayout !== 'month';
  const preview = (
    <>
      {lead}
      <CardPreview values={formik.values} />
    </>
  );
  return (
    <Page
      title={title}
      onBack={onBack}
      actions={
        <PillButton
          variant="header"
          label={t('common.save')}
          onPress={submitForm}
        />
      }
      pinned={isPinned && preview}
    >
      {!isPinned && preview}
      <HabitForm formik={formik} nameRef={nameRef} />
    </Page>
  );
};

export default HabitFormPage;
