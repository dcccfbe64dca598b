import { MAX_GOAL_COUNTS } from '../../domain/habits';
import { HABIT_COLORS } from '../../domain/habitColors';
import { TEMPLATES } from '../../domain/templates';
import { i18n } from '../../locales/i18n';
import { createEventTracker } from '../../platform/analytics';

test('there are at least 30 templates, in four groups', () => {
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(30);
  expect([...new Set(TEMPLATES.map(template => template.group))]).toEqual([
    'health',
    'mind',
    'work',
    'quit',
  ]);
});

test('every template has a name, a palette colour and a reachable goal', () => {
  const isValid = ({ id, color, goalCount, goalPeriod }) =>
    i18n.exists(`templates.names.${id}`) &&
    Object.values(HABIT_COLORS).includes(color) &&
    goalCount <= MAX_GOAL_COUNTS[goalPeriod];
  expect(TEMPLATES.filter(template => !isValid(template))).toEqual([]);
});

test('no string blames the user', () => {
  expect(JSON.stringify(i18n.getDataByLanguage('en'))).not.toMatch(
    /\b(missed|failed|overdue|broken)\b/i,
  );
});

test('analytics refuses an event outside the fixed list', () => {
  expect(() => createEventTracker({ track: jest.fn() })('Read')).toThrow(
    RangeError,
  );
});

test('analytics passes on nothing but the event name', () => {
  const track = jest.fn();
  createEventTracker({ track })('day_edited', { note: 'Sore knee' });
  expect(track.mock.calls).toEqual([['day_edited']]);
});
