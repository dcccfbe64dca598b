import { DAY_MS, toDateKey } from '../domain/days';
import { EFFORTS } from '../domain/entries';
import {
  EXPORT_FORMAT,
  EXPORT_VERSION,
  toIsoTime,
} from '../domain/exportFormat';
import { deriveId } from '../domain/ids';
import { TEMPLATES } from '../domain/templates';
import { i18n } from '../locales/i18n';

const FIRST_TEMPLATE_IDS = [
  'read',
  'run',
  'meditate',
  'scrolling',
  'water',
  'music',
];
const SAMPLE_TEMPLATES = [
  ...FIRST_TEMPLATE_IDS.map(id =>
    TEMPLATES.find(template => template.id === id),
  ),
  ...TEMPLATES.filter(template => !FIRST_TEMPLATE_IDS.includes(template.id)),
];

const NOTES = [
  'Short and easy',
  'In the park',
  'Before breakfast',
  'Tired, glad I did',
  'At the café',
  'Rain all day',
  'Ten minutes was enough',
  'Slept well after',
];

/** Returns a seeded generator of numbers from 0 up to 1. */
export const createRandom = seed => {
  let state = seed;
  return () => {
    /* eslint-disable no-bitwise */
    state = (state + 0x9e3779b9) | 0;
    const mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    return (Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35) >>> 0) / 2 ** 32;
    /* eslint-enable no-bitwise */
  };
};

const toNoon = day => toIsoTime((day + 0.5) * DAY_MS);

const createEntries = (habit, firstDay, dayCount, random) => {
  const completionRate = habit.kind === 'break' ? 0.08 : 0.6 + random() * 0.35;
  const entries = [];
  for (let offset = 0; offset < dayCount; offset += 1) {
    const completed = random() < completionRate;
    const note =
      random() < 0.1 ? NOTES[Math.floor(random() * NOTES.length)] : null;
    // Effort drifts from hard to easy.
    const effortLevel = Math.round(
      3 - (2 * offset) / dayCount + (random() - 0.5) * 2,
    );
    const effort = completed && random() < 0.25 ? EFFORTS[effortLevel] : null;
    if (completed || note) {
      const day = firstDay + offset;
      entries.push({
        habitId: habit.id,
        date: toDateKey(day),
        completed,
        note,
        effort,
        source: 'manual',
        updatedAt: toNoon(day),
      });
    }
  }
  return entries;
};

/** Returns an export of random histories that end the day before `today`. */
export const createSampleExport = ({
  habitCount,
  dayCount,
  today,
  seed = 1,
}) => {
  const random = createRandom(seed);
  const firstDay = today - dayCount;
  const habits = Array.from({ length: habitCount }, (_, index) => {
    const { id, group, ...fields } =
      SAMPLE_TEMPLATES[index % SAMPLE_TEMPLATES.length];
    const round = Math.floor(index / SAMPLE_TEMPLATES.length);
    return {
      ...fields,
      id: deriveId('sample', seed, index),
      name:
        i18n.t(`templates.names.${id}`) + (round > 0 ? ` ${round + 1}` : ''),
      templateId: id,
      createdAt: toNoon(firstDay),
      updatedAt: toNoon(firstDay),
    };
  });
  const entries = habits.flatMap(habit =>
    createEntries(habit, firstDay, dayCount, random),
  );
  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    habits,
    entries,
    rules: [],
    challenges: [],
  };
};
