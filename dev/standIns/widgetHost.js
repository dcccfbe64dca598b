import { createCalendar } from '../../domain/calendar';
import { toDateKey } from '../../domain/days';
import { createId } from '../../domain/ids';
import { getManualStamp } from '../../domain/stamps';

const UNCOVERED_DAY = {
  completed: false,
  stamp: 0,
  autoMinute: null,
  autoUndone: false,
};

const replayDay = (day, events) => {
  let { completed, autoUndone: isBlocked } = day;
  let isAutomatic = false;
  for (const event of [...events].sort((left, right) => left.at - right.at)) {
    if (event.source === 'manual') {
      isBlocked ||= isAutomatic && !event.completed;
      completed = event.completed;
      isAutomatic = false;
    } else if (!completed && !isBlocked) {
      completed = true;
      isAutomatic = true;
    }
  }
  return completed;
};

/** Stands in for the Swift and Kotlin widget code, as docs/platform.md specifies it. */
export const createWidgetHost = (system, clock) => {
  const readIndex = () => JSON.parse(system.getState().snapshotIndex);

  /** Returns what a widget bound to `habitId` draws, or null for "Choose a habit". */
  const readWidget = habitId => {
    const { inbox, snapshotHabits } = system.getState();
    if (!snapshotHabits[habitId]) {
      return null;
    }
    const habit = JSON.parse(snapshotHabits[habitId]);
    const calendar = createCalendar(clock.getUtcOffset, readIndex().dayEndHour);
    const today = calendar.getDay(clock.now());
    const date = toDateKey(today);
    const day = habit.days[date] ?? UNCOVERED_DAY;
    const habitRecords = Object.values(inbox)
      .map(text => JSON.parse(text))
      .filter(record => record.habitId === habitId);
    const records = habitRecords.filter(record => record.date === date);
    const dueAt =
      day.autoMinute === null
        ? Infinity
        : calendar.getTimestamp(today, day.autoMinute);
    const completed = replayDay(day, [
      ...(dueAt <= clock.now() ? [{ source: 'time', at: dueAt }] : []),
      ...records.filter(record => record.at > day.stamp),
    ]);
    const caption = completed ? day.doneCaption : day.caption;
    const label = completed ? habit.doneLabel : habit.actionLabel;
    return {
      habit,
      date,
      completed,
      label,
      caption: (records.length === habitRecords.length && caption) || label,
      stamp: Math.max(day.stamp, ...records.map(record => record.at)),
    };
  };

  const tapWidget = habitId => {
    const widget = readWidget(habitId);
    if (widget) {
      const record = {
        id: createId(),
        habitId,
        date: widget.date,
        completed: !widget.completed,
        at: getManualStamp(widget.stamp, clock.now()),
        source: 'manual',
      };
      system.setState(({ inbox }) => ({
        inbox: { ...inbox, [`${record.id}.json`]: JSON.stringify(record) },
      }));
    }
  };

  return {
    readWidget,
    tapWidget,
    listHabitIds: () => readIndex()?.habitIds ?? [],
  };
};
