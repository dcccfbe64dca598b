import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/RuntimeContext';
import { useTranslation } from '../../context/TranslationContext';
import { getMonthRange, getYearStart } from '../../domain/days';
import { useStoreValue } from '../../hooks/useStoreValue';
import PillButton from '../common/PillButton';
import Row from '../common/Row';
import Surface from '../common/Surface';
import BreakSheet from '../day/BreakSheet';
import Segments from '../forms/Segments';
import CalendarMonth from './CalendarMonth';
import CalendarPager from './CalendarPager';
import CalendarYear from './CalendarYear';
import LargeCalendarMonth from './LargeCalendarMonth';

const HabitCalendar = ({ habitState }) => {
  const { t } = useTranslation();
  const { preferenceService } = useRuntime();
  const isExpanded = useStoreValue(state => state.layout.calendarExpanded);
  const [isYearShown, setIsYearShown] = useState(false);
  const [isTakingBreak, setIsTakingBreak] = useState(false);
  // Null follows the current month.
  const [chosenMonthStart, setChosenMonthStart] = useState(null);
  const currentMonthStart = getMonthRange(habitState.today).first;
  const monthStart = chosenMonthStart ?? currentMonthStart;
  const monthView = isExpanded ? 'large' : 'compact';
  const Month = isExpanded ? LargeCalendarMonth : CalendarMonth;

  const showView = view => {
    setIsYearShown(view === 'year');
    if (view !== 'year' && view !== monthView) {
      preferenceService.setCalendarExpanded(view === 'large');
    }
  };

  const openMonth = start => {
    setChosenMonthStart(start);
    setIsYearShown(false);
  };

  return (
    <Surface style={styles.calendar}>
      <View style={styles.views}>
        <Segments
          label={t('detail.calendar.view')}
          values={['compact', 'large', 'year']}
          value={isYearShown ? 'year' : monthView}
          getLabel={view => t(`detail.calendar.views.${view}`)}
          onChange={showView}
        />
      </View>
      <CalendarPager
        unit={isYearShown ? 'year' : 'month'}
        monthStart={monthStart}
        today={habitState.today}
        onChange={setChosenMonthStart}
        onShowYear={() => setIsYearShown(true)}
      />
      {isYearShown ? (
        <CalendarYear
          habitState={habitState}
          yearStart={getYearStart(monthStart)}
          onOpenMonth={openMonth}
        />
      ) : (
        <Month habitState={habitState} monthStart={monthStart} />
      )}
      <Row wraps style={styles.footer}>
        <PillButton
          variant="quiet"
          icon="weather-night"
          label={t('day.break.title')}
          onPress={() => setIsTakingBreak(true)}
        />
        {monthStart !== currentMonthStart && (
          <PillButton
            variant="quiet"
            label={t('detail.calendar.backToToday')}
            onPress={() => openMonth(null)}
          />
        )}
      </Row>
      {isTakingBreak && (
        <BreakSheet
          habitId={habitState.habit.id}
          onClose={() => setIsTakingBreak(false)}
        />
      )}
    </Surface>
  );
};

const styles = StyleSheet.create({
  calendar: { gap: 4, padding: 4 },
  views: { paddingTop: 8, paddingHorizontal: 8 },
  footer: { justifyContent: 'space-between', gap: 0 },
});

export default HabitCalendar;
