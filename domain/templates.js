import { HABIT_COLORS } from './habitColors';

// Each row is [id, emoji, color, goalCount, goalPeriod]. Names are the strings `templates.names.<id>`.
const ROWS_BY_GROUP = {
  health: [
    ['walk', '🚶', 'sage', 5, 'week'],
    ['run', '🏃', 'amber', 3, 'week'],
    ['water', '💧', 'sky', 7, 'week'],
    ['stretch', '🤸', 'teal', 4, 'week'],
    ['strength', '🏋️', 'slate', 2, 'week'],
    ['vegetables', '🥦', 'lime', 5, 'week'],
    ['sleep', '😴', 'indigo', 5, 'week'],
    ['floss', '🦷', 'cobalt', 5, 'week'],
    ['swim', '🏊', 'sky', 4, 'month'],
  ],
  mind: [
    ['read', '📚', 'cobalt', 4, 'week'],
    ['meditate', '🧘', 'violet', 4, 'week'],
    ['journal', '✍️', 'walnut', 3, 'week'],
    ['gratitude', '🙏', 'honey', 3, 'week'],
    ['outside', '🌳', 'lime', 5, 'week'],
    ['music', '🎹', 'orchid', 3, 'week'],
    ['language', '💬', 'teal', 4, 'week'],
    ['friend', '📞', 'amber', 4, 'month'],
  ],
  work: [
    ['plan', '📝', 'honey', 5, 'week'],
    ['focus', '🎧', 'indigo', 4, 'week'],
    ['inbox', '✉️', 'sky', 2, 'week'],
    ['learn', '💡', 'amber', 2, 'week'],
    ['lunch', '🥪', 'lime', 5, 'week'],
    ['desk', '🧹', 'walnut', 1, 'week'],
    ['finish', '🌙', 'violet', 4, 'week'],
    ['budget', '💰', 'teal', 2, 'month'],
  ],
  quit: [
    ['smoking', '🚬', 'slate', 7, 'week'],
    ['alcohol', '🍺', 'honey', 5, 'week'],
    ['sugar', '🍪', 'walnut', 5, 'week'],
    ['scrolling', '📱', 'cobalt', 5, 'week'],
    ['caffeine', '☕', 'amber', 6, 'week'],
    ['nails', '🖐️', 'orchid', 7, 'week'],
    ['shopping', '🛒', 'teal', 25, 'month'],
    ['snooze', '💤', 'indigo', 5, 'week'],
  ],
};

export const TEMPLATE_GROUPS = Object.keys(ROWS_BY_GROUP);

export const TEMPLATES = TEMPLATE_GROUPS.flatMap(group =>
  ROWS_BY_GROUP[group].map(([id, emoji, colorName, goalCount, goalPeriod]) => ({
    id,
    group,
    emoji,
    kind: group === 'quit' ? 'break' : 'build',
    color: HABIT_COLORS[colorName],
    goalCount,
    goalPeriod,
  })),
);
