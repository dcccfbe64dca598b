import { NativeModules } from 'react-native';
import { parseTimeOfDay } from '../../domain/calendar';

const { AmbleNotifier } = NativeModules;

export const notifier = {
  requestPermission: () => AmbleNotifier.requestPermission(),

  getPermission: () => AmbleNotifier.getPermission(),

  schedule: (id, time, weekdays, { title, body, skipDates, habitId }) =>
    AmbleNotifier.schedule(
      JSON.stringify({
        id,
        habitId,
        minuteOfDay: parseTimeOfDay(time),
        weekdays,
        skipDates,
        title,
        body,
      }),
    ),

  cancel: id => AmbleNotifier.cancel(id),

  listScheduledIds: () => AmbleNotifier.listScheduledIds(),
};
