import { toDateKey } from '../domain/days';
import { getAutomaticStamp } from '../domain/stamps';
import { getPage } from '../domain/summary';
import {
  applyEvent,
  getNextWakeTime,
  listInboxEvents,
  listTimeEvents,
  listWorkoutEvents,
  toFiredWorkoutKey,
} from '../domain/wakeEvents';
import { i18n } from '../locales/i18n';
import { watchFields } from '../store/appStore';
import { coalesce } from '../utils/coalesce';
import { storeDueResults } from './challengeResults';
import { WORKOUT_RETENTION_MS } from './workoutService';

const formatWorkoutNote = ({ type, minutes }) =>
  i18n.t('automations.workoutNote', {
    type: i18n.t(`automations.workoutTypes.${type}`),
    minutes: Math.round(minutes),
  });

const recordFiredTimes = (transaction, timeEvents) => {
  // A rule's events are in order, so its last one is the version that remains.
  const newEvents = timeEvents.filter(
    ({ rule, day }) => toDateKey(day) > (rule.lastFiredDate ?? ''),
  );
  for (const { rule, day } of newEvents) {
    transaction.putRecord('rules', {
      ...rule,
      lastFiredDate: toDateKey(day),
      updatedAt: getAutomaticStamp(rule.updatedAt),
      queued: true,
    });
  }
};

const recordFiredWorkouts = ({ state, now, putDocument }, workoutEvents) => {
  if (workoutEvents.length === 0) {
    return;
  }
  const retained = Object.entries(state.firedWorkouts).filter(
    ([, endedAt]) => endedAt >= now - WORKOUT_RETENTION_MS,
  );
  const added = workoutEvents.map(({ habitId, workout, at }) => [
    toFiredWorkoutKey(habitId, workout),
    at,
  ]);
  putDocument('firedWorkouts', Object.fromEntries([...retained, ...added]));
};

const replayEvents = (transaction, inboxRecords, workouts) => {
  const { state } = transaction;
  const timeEvents = listTimeEvents(state, transaction);
  const workoutEvents = listWorkoutEvents(state, workouts, transaction);
  const events = [
    ...timeEvents,
    ...workoutEvents,
    ...listInboxEvents(state, inboxRecords),
  ].sort((left, right) => left.at - right.at);
  for (const event of events) {
    transaction.updateEntry(event.habitId, event.day, entry =>
      applyEvent(entry, event, formatWorkoutNote),
    );
  }
  // A habit's events stay due while one of them falls on an unreadable page.
  const blockedHabitIds = events
    .filter(({ habitId, day }) =>
      transaction.isPageUnreadable(habitId, getPage(day)),
    )
    .map(event => event.habitId);
  const isApplied = event => !blockedHabitIds.includes(event.habitId);
  recordFiredTimes(transaction, timeEvents.filter(isApplied));
  recordFiredWorkouts(transaction, workoutEvents.filter(isApplied));
};

/** Brings the data up to the present: rule times, workouts, widget taps, then challenges. */
export const createWakeService = ({
  store,
  database,
  clock,
  workoutService,
  widgetService,
  reminderService,
}) => {
  let isStarted = false;
  let timer;

  const scheduleNextWake = () => {
    clearTimeout(timer);
    if (isStarted) {
      const time = database.getTime();
      timer = setTimeout(
        wake,
        getNextWakeTime(store.getState(), time) - time.now,
      );
    }
  };

  const refreshToday = () => {
    const { today } = database.getTime();
    if (today !== store.getState().today) {
      store.setState({ today });
    }
  };

  const wake = coalesce(async () => {
    await database.waitUntilIdle();
    if (store.getState().status !== 'ready') {
      return;
    }
    // Scheduled first, so that a time passing during this wake causes another.
    scheduleNextWake();
    refreshToday();
    const workouts = await workoutService.readRecentWorkouts();
    await widgetService.drainInbox(inboxRecords =>
      database.commit(transaction =>
        replayEvents(transaction, inboxRecords, workouts),
      ),
    );
    await database.commit(storeDueResults);
    await reminderService.updateSchedules();
  });

  const start = () => {
    isStarted = true;
    const subscriptions = [
      clock.subscribe(wake),
      workoutService.start(wake),
      watchFields(store, ['settings'], wake),
      watchFields(store, ['habits'], scheduleNextWake),
    ];
    return () => {
      isStarted = false;
      clearTimeout(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };

  return { start, wake };
};
