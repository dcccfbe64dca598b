import { ALL_WEEKDAYS, listWeekdays } from '../../domain/days';

/** Returns a rule's `title` and `detail` in the user's words. */
export const describeRule = (rule, { t, formatter, weekStart }) => {
  if (rule.type === 'time') {
    const weekdays = listWeekdays(weekStart).filter(weekday =>
      rule.weekdays.includes(weekday),
    );
    return {
      title: t('automations.timeTitle', {
        time: formatter.formatTime(rule.timeOfDay),
      }),
      detail:
        weekdays.length === ALL_WEEKDAYS.length
          ? t('common.everyDay')
          : weekdays.map(formatter.formatShortWeekday).join(', '),
    };
  }
  if (rule.type === 'workout') {
    const types = rule.workoutTypes
      .map(type => t(`automations.workoutTypes.${type}`))
      .join(', ');
    return {
      title: t('automations.workoutTitle'),
      detail: rule.minMinutes
        ? t('automations.workoutSummary', { types, minutes: rule.minMinutes })
        : types,
    };
  }
  return {
    title: t('automations.shortcutTitle'),
    detail: t('automations.shortcut.action', { actionName: rule.actionName }),
  };
};
