import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import ConfirmSheet from '../common/ConfirmSheet';

const DeleteHabitSheet = ({ habit: { id, name }, onClose }) => {
  const { t } = useTranslation();
  const { habitService, messageService } = useRuntime();
  const deleteHabit = () => {
    habitService.deleteHabit(id);
    messageService.showMessage(t('habit.deleted'));
  };
  return (
    <ConfirmSheet
      title={t('habit.deleteTitle', { name })}
      body={t('habit.deleteBody')}
      confirmLabel={t('common.delete')}
      onConfirm={deleteHabit}
      onClose={onClose}
    />
  );
};

export default DeleteHabitSheet;
