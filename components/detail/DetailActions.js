import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { RADIUS, TOUCH_TARGET } from '../../theme/metrics';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import DeleteHabitSheet from '../habit/DeleteHabitSheet';

// The band reaches this far above the content, so an overscroll shows no gap.
const OVERSCROLL_HEIGHT = 400;

// On a tablet the next habit takes an archived one's place, under a second tap.
const DOUBLE_TAP_MS = 400;
let lastArchiveTime = -Infinity;

/** The lower part of Habit Detail's header band, which scrolls away with the content. */
const DetailActions = ({ habit, onArchived }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { habitService, messageService } = useRuntime();
  const [isDeleting, setIsDeleting] = useState(false);
  const habitId = habit.id;

  const archiveHabit = () => {
    if (performance.now() - lastArchiveTime < DOUBLE_TAP_MS) {
      return;
    }
    lastArchiveTime = performance.now();
    habitService.setArchived(habitId, true);
    messageService.showMessage(t('habit.archived'), {
      label: t('common.undo'),
      onPress: () => habitService.setArchived(habitId, false),
    });
    onArchived?.();
  };

  const renderAction = (icon, labelKey, onPress) => (
    <Touchable style={styles.action} onPress={onPress}>
      <Icon name={icon} size={22} color="onBrand" />
      <AppText variant="gridBold" color="onBrand">
        {t(labelKey)}
      </AppText>
    </Touchable>
  );

  return (
    <View style={styles.band}>
      {renderAction('auto-fix', 'automations.title', () =>
        navigation.navigate('Automations', { habitId }),
      )}
      {renderAction('medal-outline', 'challenges.title', () =>
        navigation.navigate('Challenges', { habitId }),
      )}
      {renderAction('archive-outline', 'habit.archive', archiveHabit)}
      {renderAction('trash-can-outline', 'common.delete', () =>
        setIsDeleting(true),
      )}
      {isDeleting && (
        <DeleteHabitSheet habit={habit} onClose={() => setIsDeleting(false)} />
      )}
    </View>
  );
};

const useStyles = defineStyles(({ colors, isLargeText }) => ({
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -OVERSCROLL_HEIGHT,
    paddingTop: OVERSCROLL_HEIGHT,
    paddingBottom: 8,
    paddingHorizontal: 8,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    backgroundColor: colors.brand,
  },
  action: {
    flexGrow: 1,
    minWidth: isLargeText ? '50%' : 64,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 2,
  },
}));

export default memo(DetailActions);
