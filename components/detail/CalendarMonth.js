import MonthGrid from '../day/MonthGrid';
import CalendarDay from './CalendarDay';

/** A month of dates that open Day Detail. It is drawn from the summary alone. */
const CalendarMonth = ({ habitState, monthStart, isLarge, getDayProps }) => {
  const renderCell = (dayProps, key) => (
    <CalendarDay
      key={key}
      {...dayProps}
      {...getDayProps?.(dayProps.day)}
      habitId={habitState.habit.id}
      isLarge={isLarge}
    />
  );
  return (
    <MonthGrid
      habitState={habitState}
      monthStart={monthStart}
      isLarge={isLarge}
      renderCell={renderCell}
    />
  );
};

export default CalendarMonth;
