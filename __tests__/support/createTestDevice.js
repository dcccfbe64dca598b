import { createRuntime } from '../../createRuntime';
import { createStandIns } from '../../dev/standIns/createStandIns';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createSystemState } from '../../dev/standIns/systemState';
import { createWidgetHost } from '../../dev/standIns/widgetHost';
import { parseDateKey } from '../../domain/days';
import { createTestClock } from './testClock';

const runningDevices = new Set();

export const stopAllDevices = () =>
  runningDevices.forEach(device => device.stop());

afterEach(stopAllDevices);

/**
 * Starts the real runtime on stand-ins, memory storage and a test clock. Other
 * options replace platform parts. The device exposes every service of the runtime.
 */
export const createTestDevice = async ({
  localTime = '2026-06-01 12:00',
  timeZone = 'Europe/London',
  ...overrides
} = {}) => {
  const system = createSystemState();
  const platform = {
    ...createStandIns(system),
    storage: createMemoryStorage(),
    clock: createTestClock(localTime, timeZone),
    ...overrides,
  };

  const device = {
    system,
    ...createWidgetHost(system, platform.clock),

    stop() {
      if (runningDevices.delete(device)) {
        device.lifecycleService.stop();
      }
    },

    /** Starts a new runtime on the same storage and system state. */
    async restart() {
      device.stop();
      Object.assign(device, createRuntime(platform));
      runningDevices.add(device);
      await device.lifecycleService.start();
      await device.lifecycleService.finishStart();
    },

    getState: () => device.store.getState(),

    /** Returns to the foreground, at `nextLocalTime` if given. */
    wake(nextLocalTime) {
      if (nextLocalTime) {
        device.clock.setLocalTime(nextLocalTime);
      }
      return device.lifecycleService.handleForeground();
    },

    addHabit: fields =>
      device.habitService.addHabit({ name: 'Read', ...fields }),

    async toggleDates(habitId, ...dateKeys) {
      for (const dateKey of dateKeys) {
        await device.entryService.toggleDay(habitId, parseDateKey(dateKey));
      }
    },

    saveDate: (habitId, dateKey, parts) =>
      device.entryService.saveDay(habitId, parseDateKey(dateKey), parts),

    readEntry: (habitId, dateKey) =>
      device.historyService.readEntry(habitId, parseDateKey(dateKey)),

    exportData: async () =>
      JSON.parse((await device.exportService.buildExport()).join('')),

    /** `content` is a Uint8Array, a string, or an object to import as JSON. */
    async importFile(content, options) {
      const text =
        typeof content === 'string' ? content : JSON.stringify(content);
      const bytes = ArrayBuffer.isView(content)
        ? content
        : new TextEncoder().encode(text);
      const preview = await device.importService.previewImport(bytes, options);
      await device.importService.applyImport(preview);
      return preview;
    },

    async listCompletedDates(habitId) {
      const { entries } = await device.exportData();
      return entries
        .filter(entry => entry.habitId === habitId && entry.completed)
        .map(entry => entry.date);
    },
  };

  await device.restart();
  return device;
};

/** Resolves to `{ device, habitId }`. The default clock reads Monday 2026-06-01 12:00 in London. */
export const createDeviceWithHabit = async ({ habit, ...options } = {}) => {
  const device = await createTestDevice(options);
  return { device, habitId: await device.addHabit(habit) };
};
