import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { ALL_WEEKDAYS } from '../../../domain/days';
import { loadBridge } from '../../project/support/loadBridge';
import { createTestDevice } from '../../support/createTestDevice';
import { createTestClock } from '../../support/testClock';
import { TOOL_TIMEOUT_MS, buildDriver } from './buildDriver';
import { startDriver } from './startDriver';

export const LANGUAGES = ['Swift', 'Kotlin'];

jest.setTimeout(TOOL_TIMEOUT_MS);

/** The real JavaScript bridges, with `callNative` in the role of the native modules. */
const loadBridges = callNative => {
  const NativeModules = {
    AmbleSharedStore: {
      writeSnapshot: text => callNative('writeSnapshot', { text }),
      readInbox: () => callNative('readInbox'),
      removeInboxFiles: names => callNative('removeInboxFiles', { names }),
      quarantineInboxFiles: names =>
        callNative('quarantineInboxFiles', { names }),
    },
    AmbleNotifier: {
      requestPermission: async () => 'granted',
      schedule: text => callNative('schedule', { text }),
      cancel: text => callNative('cancel', { text }),
      listScheduledIds: () => callNative('listScheduledIds'),
    },
  };
  return {
    ...loadBridge('sharedStore', { NativeModules }),
    ...loadBridge('notifier', { NativeModules }),
  };
};

/**
 * Call it inside `describe`. It returns a function that starts the real runtime on
 * the native code of `language`, with the habit "Read". The app and the widgets use
 * separate processes, as they do on iOS.
 */
export const setUpNativeDevices = language => {
  let appDriver;
  let widgetDriver;
  let temporaryDirectory;

  beforeAll(async () => {
    temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'amble-'));
    const commandLine = await buildDriver(language);
    appDriver = startDriver(commandLine);
    widgetDriver = startDriver(commandLine);
  });

  afterAll(async () => {
    await Promise.all([appDriver?.stop(), widgetDriver?.stop()]);
    fs.rmSync(temporaryDirectory, { recursive: true });
  });

  return async ({
    localTime = '2026-06-01 12:00',
    timeZone = 'Europe/London',
    locale = 'en-US',
    habit,
  } = {}) => {
    const container = fs.mkdtempSync(path.join(temporaryDirectory, 'device-'));
    const clock = createTestClock(localTime, timeZone);
    const environment = { container, timeZone, locale };
    const bindDriver = driver => (method, fields) =>
      driver.sendRequest({
        ...environment,
        now: clock.now(),
        method,
        ...fields,
      });
    const callNative = bindDriver(widgetDriver);

    const app = await createTestDevice({
      clock,
      ...loadBridges(bindDriver(appDriver)),
    });
    const habitId = await app.addHabit({
      emoji: '📚',
      goalCount: 3,
      goalPeriod: 'week',
      ...habit,
    });
    // It also cancels the publish timer, so the snapshot changes only when a test wakes the app.
    const suspendApp = () => app.lifecycleService.handleBackground();
    await suspendApp();

    const getPath = name => path.join(container, name);
    return {
      app,
      clock,
      habitId,
      callNative,
      getPath,
      listDirectory: name =>
        fs.existsSync(getPath(name)) ? fs.readdirSync(getPath(name)) : [],
      readWidget: () => callNative('readWidget', { text: habitId }),
      tapWidget: (text = habitId) => callNative('tapWidget', { text }),

      async addTimeRule(timeOfDay) {
        await app.ruleService.addRule(habitId, {
          type: 'time',
          timeOfDay,
          weekdays: ALL_WEEKDAYS,
        });
        await suspendApp();
      },

      async completeInApp(dateKey) {
        await app.saveDate(habitId, dateKey, { completion: 'done' });
        await suspendApp();
      },

      async updateSettings(fields) {
        await app.preferenceService.updateSettings(fields);
        await app.wake();
      },

      setTimeZone(nextTimeZone) {
        environment.timeZone = nextTimeZone;
        clock.setTimeZone(nextTimeZone);
      },

      /** Wakes the app and resolves to the habit's completed dates. */
      async drainInbox() {
        await app.wake();
        return app.listCompletedDates(habitId);
      },
    };
  };
};
