import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Surface from '../common/Surface';
import TextBlock from '../common/TextBlock';
import DeleteHabitSheet from '../habit/DeleteHabitSheet';
import EmojiTile from '../habit/EmojiTile';

const ArchivedHabitCard = ({ habit }) => {
  const { t } = useTranslation();
  const { habitService, messageService } = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);
  const { name } = habit;

  const restoreHabit = () => {
    habitService.setArchived(habit.id, false);
    messageService.showMessage(t('settings.archived.restored'));
  };

  return (
    <Surface>
      <Row>
        <EmojiTile habit={habit} />
        <TextBlock title={name} />
      </Row>
      <Row wraps>
        <PillButton
          label={t('settings.archived.restore')}
          aria-label={t('settings.archived.restoreNamed', { name })}
          style={styles.action}
          onPress={restoreHabit}
        />
        <PillButton
          variant="secondary"
          label={t('common.delete')}
          aria-label={t('settings.archived.deleteNamed', { name })}
          style={styles.action}
          onPress={() => setIsDeleting(true)}
        />
      </Row>
      {isDeleting && (
        <DeleteHabitSheet habit={habit} onClose={() => setIsDeleting(false)} />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({ action: { flexGrow: 1 } });

export default ArchivedHabitCard;
