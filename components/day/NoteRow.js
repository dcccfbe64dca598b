import { memo } from 'react';
import { useOpenDay } from '../../context/DaySheetContext';
import { defineStyles } from '../../context/ThemeContext';
import { useTranslation } from '../../context/TranslationContext';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { RADIUS } from '../../theme/metrics';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** A note that opens its day. `habitName` is for lists that mix habits. */
const NoteRow = ({ entry: { habitId, day, note, effort }, habitName }) => {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const openDay = useOpenDay();
  const details = [
    habitName,
    formatDate(day),
    effort && t(`day.efforts.${effort}`),
  ];
  return (
    <Touchable style={useStyles().row} onPress={() => openDay(habitId, day)}>
      <AppText variant="captionBold" color="textMuted">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="input">{note}</AppText>
    </Touchable>
  );
};

const useStyles = defineStyles(({ colors }) => ({
  row: {
    gap: 2,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));

export default memo(NoteRow);
