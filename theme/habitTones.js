import { HABIT_COLORS } from '../domain/habitColors';

const TONES = {
  sage: {
    light: { tone: '#456F4A', tintStart: '#E5EBE6', tintEnd: '#F6F8F6' },
    dark: { tone: '#85B28A', tintStart: '#2E362F', tintEnd: '#242724' },
  },
  lime: {
    light: { tone: '#538002', tintStart: '#E7EDDC', tintEnd: '#F6F9F2' },
    dark: { tone: '#ADE25F', tintStart: '#353D28', tintEnd: '#272A22' },
  },
  honey: {
    light: { tone: '#8B7002', tintStart: '#EFEBDC', tintEnd: '#F9F8F2' },
    dark: { tone: '#F0D45D', tintStart: '#403B28', tintEnd: '#2B2922' },
  },
  amber: {
    light: { tone: '#A45E02', tintStart: '#F2E8DC', tintEnd: '#FAF7F2' },
    dark: { tone: '#F09B40', tintStart: '#403223', tintEnd: '#2B2520' },
  },
  walnut: {
    light: { tone: '#5F482F', tintStart: '#E9E5E2', tintEnd: '#F7F6F5' },
    dark: { tone: '#B59D80', tintStart: '#36322E', tintEnd: '#272624' },
  },
  teal: {
    light: { tone: '#017E6E', tintStart: '#DBEDEB', tintEnd: '#F2F9F8' },
    dark: { tone: '#55D7BE', tintStart: '#273C38', tintEnd: '#212928' },
  },
  sky: {
    light: { tone: '#017A9E', tintStart: '#DBECF1', tintEnd: '#F2F8FA' },
    dark: { tone: '#7AD2F0', tintStart: '#2D3B40', tintEnd: '#24292B' },
  },
  cobalt: {
    light: { tone: '#145EC1', tintStart: '#DEE8F6', tintEnd: '#F3F7FC' },
    dark: { tone: '#5FA1F0', tintStart: '#283340', tintEnd: '#22262B' },
  },
  indigo: {
    light: { tone: '#3C3695', tintStart: '#E4E3F0', tintEnd: '#F5F5FA' },
    dark: { tone: '#B2B2F9', tintStart: '#363641', tintEnd: '#27272B' },
  },
  violet: {
    light: { tone: '#7C44C3', tintStart: '#EDE5F7', tintEnd: '#F8F6FC' },
    dark: { tone: '#B183F0', tintStart: '#362E40', tintEnd: '#27242B' },
  },
  orchid: {
    light: { tone: '#973896', tintStart: '#F0E3F0', tintEnd: '#FAF5FA' },
    dark: { tone: '#EB9FE8', tintStart: '#3F333E', tintEnd: '#2A262A' },
  },
  slate: {
    light: { tone: '#4E5966', tintStart: '#E6E8EA', tintEnd: '#F6F7F7' },
    dark: { tone: '#CBD2D9', tintStart: '#3A3B3C', tintEnd: '#282929' },
  },
};

const TONES_BY_HEX = new Map(
  Object.entries(HABIT_COLORS).map(([name, hex]) => [hex, TONES[name]]),
);

/** Returns the shape color and the two tint stops of a stored habit color. */
export const getHabitTones = (hex, scheme) =>
  (TONES_BY_HEX.get(hex) ?? TONES.sage)[scheme];
