import { DAY_MINUTES, toDayMinute } from '../domain/calendar';
import { MAX_FUTURE_DAYS, toDateKey } from '../domain/days';
import { listActiveRules } from '../domain/rules';
import { Mark, listMarkedDays } from '../domain/summary';
import { i18n } from '../locales/i18n';
import { selectActiveHabits, selectSummary } from '../store/selectors';
import { coalesce } from '../utils/coalesce';

/** Returns the arguments of `Notifier.schedule`. It stays silent on rest days and complete days. */
const buildSchedule = (
  { state, today },
  habit,
  { id, time, weekdays, body, skipDays = [] },
) => {
  const summary = selectSummary(state, habit.id);
  const future = { first: today, last: today + MAX_FUTURE_DAYS };
  // A time before the day's end falls on the next calendar date.
  const dayShift =
    toDayMinute(time, state.settings.dayEndHour) >= DAY_MINUTES ? 1 : 0;
  const skipDates = [
    ...skipDays,
    ...listMarkedDays(summary, future, Mark.COMPLETED),
    ...listMarkedDays(summary, future, Mark.REST),
  ].map(day => toDateKey(day + dayShift));
  return [
    id,
    time,
    weekdays.map(weekday => (weekday + dayShift) % 7),
    {
      habitId: habit.id,
      title: `${habit.emoji} ${habit.name}`,
      body,
      skipDates: [...new Set(skipDates)],
    },
  ];
};

const listSchedules = transaction => {
  const { state, today, getEntry } = transaction;
  const reminders = selectActiveHabits(state)
    .filter(habit => habit.reminderTime !== null)
    .map(habit =>
      buildSchedule(transaction, habit, {
        id: `reminder-${habit.id}`,
        time: habit.reminderTime,
        weekdays: habit.reminderWeekdays,
        body: i18n.t(`automations.notification.${habit.kind}`),
      }),
    );
  const ruleNotices = listActiveRules(state, 'time')
    .filter(rule => !state.habits[rule.habitId].archived)
    .map(rule =>
      buildSchedule(transaction, state.habits[rule.habitId], {
        id: `rule-${rule.id}`,
        time: rule.timeOfDay,
        weekdays: rule.weekdays,
        body: i18n.t('automations.notification.rule'),
        skipDays: getEntry(rule.habitId, today).autoUndone ? [today] : [],
      }),
    );
  return [...reminders, ...ruleNotices];
};

/** Keeps the `Notifier`'s schedules equal to the reminders and time rules in use. */
export const createReminderService = ({ store, database, notifier }) => {
  // Maps a schedule's id to its arguments as JSON. Null until the notifier has been asked.
  let signatureById = null;
  let hasRequestedPermission = false;

  const applySchedules = async schedules => {
    signatureById ??= new Map(
      (await notifier.listScheduledIds()).map(id => [id, null]),
    );
    const expectedIds = new Set(schedules.map(([id]) => id));
    for (const id of [...signatureById.keys()].filter(
      key => !expectedIds.has(key),
    )) {
      await notifier.cancel(id);
      signatureById.delete(id);
    }
    for (const schedule of schedules) {
      const [id] = schedule;
      const signature = JSON.stringify(schedule);
      if (signatureById.get(id) !== signature) {
        await notifier.schedule(...schedule);
        signatureById.set(id, signature);
      }
    }
  };

  const updateSchedules = coalesce(async () => {
    const schedules = await database.query(listSchedules);
    // What the notifier rejects keeps its old signature, so the next call retries it.
    await applySchedules(schedules).catch(() => {});
  });

  const storePermission = async request =>
    store.setState({
      notificationPermission: await request.catch(() => 'denied'),
    });

  const requestPermission = () => {
    hasRequestedPermission = true;
    return storePermission(notifier.requestPermission());
  };

  /** Asks once if schedules have arrived by sync or restore, and notices when a denial is lifted. */
  const reviewPermission = async () => {
    if (store.getState().notificationPermission === 'denied') {
      await storePermission(notifier.getPermission());
    } else if (signatureById?.size > 0 && !hasRequestedPermission) {
      await requestPermission();
    }
  };

  return { updateSchedules, requestPermission, reviewPermission };
};
