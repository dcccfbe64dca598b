import { useRef, useState } from 'react';
import Page from '../components/common/Page';
import Segments from '../components/forms/Segments';
import HabitFormPage from '../components/habit/HabitFormPage';
import LeaveGuard from '../components/habit/LeaveGuard';
import TemplateList from '../components/habit/TemplateList';
import { useRuntime } from '../context/RuntimeContext';
import { useTranslation } from '../context/TranslationContext';
import { findLeastUsedColor } from '../domain/habitColors';
import { getHabitDefaults } from '../domain/habits';
import { useHabitForm } from '../hooks/useHabitForm';
import { useStoreValue } from '../hooks/useStoreValue';
import { selectActiveHabits } from '../store/selectors';

const AddHabitScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habitService, messageService } = useRuntime();
  const today = useStoreValue(state => state.today);
  const color = useStoreValue(state =>
    findLeastUsedColor(selectActiveHabits(state)),
  );
  const [segment, setSegment] = useState(route.params.segment);
  const isSaved = useRef(false);

  const addHabit = fields => {
    // The screen still takes taps while it slides away.
    if (!isSaved.current) {
      isSaved.current = true;
      habitService.addHabit(fields);
      messageService.showMessage(t('habit.added'));
      navigation.goBack();
    }
  };

  const form = useHabitForm(
    { ...getHabitDefaults(today), color, cardLayout: 'week' },
    addHabit,
  );
  const pageProps = { title: t('habit.add'), onBack: navigation.goBack };
  const segments = (
    <Segments
      label={t('habit.form.source')}
      values={['pick', 'write']}
      value={segment}
      getLabel={option => t(`habit.empty.${option}`)}
      onChange={setSegment}
    />
  );

  return (
    <>
      {segment === 'write' ? (
        <HabitFormPage {...pageProps} lead={segments} form={form} />
      ) : (
        <Page {...pageProps}>
          {segments}
          <TemplateList onPick={addHabit} />
        </Page>
      )}
      <LeaveGuard isDirty={form.formik.dirty} isSaved={() => isSaved.current} />
    </>
  );
};

export default AddHabitScreen;
