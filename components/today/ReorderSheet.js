import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStoreValue } from '../../hooks/useStoreValue';
import { selectActiveHabitIds } from '../../store/selectors';
import PillButton from '../common/PillButton';
import Sheet from '../common/Sheet';

/** Moves a card without dragging. */
const ReorderSheet = ({ habitId, onClose }) => {
  const { t } = useTranslation();
  const { preferenceService } = useRuntime();
  const name = useStoreValue(state => state.habits[habitId]?.name);
  const habitIds = useStoreValue(selectActiveHabitIds);
  const position = t('habit.position', {
    position: habitIds.indexOf(habitId) + 1,
    total: habitIds.length,
  });
  useAnnouncement(position);
  return (
    <Sheet
      title={t('habit.reorder', { name })}
      subtitle={`${position}. ${t('habit.reorderHint')}`}
      onClose={onClose}
    >
      <PillButton
        variant="secondary"
        icon="arrow-up"
        label={t('habit.moveUp')}
        onPress={() => preferenceService.moveHabit(habitId, -1)}
      />
      <PillButton
        variant="secondary"
        icon="arrow-down"
        label={t('habit.moveDown')}
        onPress={() => preferenceService.moveHabit(habitId, 1)}
      />
    </Sheet>
  );
};

export default ReorderSheet;
