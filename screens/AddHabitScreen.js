import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../components/common/Page';
import PillButton from '../components/common/PillButton';
import Segments from '../components/forms/Segments';
import HabitForm from '../components/habit/HabitForm';
import LeaveGuard from '../components/habit/LeaveGuard';
import TemplateList from '../components/habit/TemplateList';
import { useRuntime } from '../context/RuntimeContext';
import { getHabitDefaults } from '../domain/habits';
import { useHabitForm } from '../hooks/useHabitForm';
import { useStoreValue } from '../hooks/useStoreValue';

const AddHabitScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { habitService, messageService } = useRuntime();
  const today = useStoreValue(state => state.today);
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

  const { formik, nameRef, submitForm } = useHabitForm(
    { ...getHabitDefaults(today), cardLayout: 'week' },
    addHabit,
  );
  const isWriting = segment === 'write';

  return (
    <Page
      title={t('habit.add')}
      onBack={navigation.goBack}
      actions={
        isWriting && (
          <PillButton
            variant="header"
            label={t('common.save')}
            onPress={submitForm}
          />
        )
      }
    >
      <Segments
        label={t('habit.form.source')}
        values={['pick', 'write']}
        value={segment}
        getLabel={option => t(`habit.empty.${option}`)}
        onChange={setSegment}
      />
      {isWriting ? (
        <HabitForm formik={formik} nameRef={nameRef} />
      ) : (
        <TemplateList onPick={addHabit} />
      )}
      <LeaveGuard isDirty={formik.dirty} isSaved={() => isSaved.current} />
    </Page>
  );
};

export default AddHabitScreen;
