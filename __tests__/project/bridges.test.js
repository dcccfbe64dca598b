import { EventEmitter } from 'node:events';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { WORKOUT_TYPES } from '../../domain/workoutTypes';
import { getWorkoutType } from '../../platform/native/workoutTypeCodes';
import { loadBridge } from './support/loadBridge';

// The tests in __tests__/native run sharedStore and notifier against Swift and Kotlin.

let nativeEvents;

const addListener = (eventName, listener) => {
  nativeEvents.on(eventName, listener);
  return { remove: () => nativeEvents.off(eventName, listener) };
};

const loadOnPlatform = (OS, moduleName, exports) =>
  loadBridge(moduleName, {
    Platform: { OS },
    NativeModules: {},
    NativeEventEmitter: jest.fn(() => ({ addListener })),
    ...exports,
  });

beforeEach(() => {
  nativeEvents = new EventEmitter();
});

afterEach(() => jest.restoreAllMocks());

describe('clock', () => {
  const loadClock = AmbleClock =>
    loadOnPlatform('ios', 'clock', { NativeModules: { AmbleClock } }).clock;

  test('asks the system for every offset', () => {
    const getUtcOffset = jest.fn();
    getUtcOffset.mockReturnValueOnce(60).mockReturnValueOnce(-240);
    const clock = loadClock({ getUtcOffset });
    expect([clock.getUtcOffset(5), clock.getUtcOffset(5)]).toEqual([60, -240]);
  });

  test('reports changes until the listener unsubscribes', () => {
    const listener = jest.fn();
    const unsubscribe = loadClock({}).subscribe(listener);
    nativeEvents.emit('AmbleClockChanged', null);
    unsubscribe();
    nativeEvents.emit('AmbleClockChanged', null);
    expect(listener.mock.calls).toEqual([[]]);
  });
});

describe('workoutSource', () => {
  const endedAt = '2026-06-01T07:32:00.000Z';
  const readTreadmillRun = async () =>
    JSON.stringify([
      { id: 'run', typeCode: 57, endedAt: Date.parse(endedAt), minutes: 19.6 },
    ]);

  const loadSource = readWorkouts =>
    loadOnPlatform('android', 'workoutSource', {
      NativeModules: { AmbleWorkouts: { readWorkouts } },
    }).workoutSource;

  test('delivers a workout with its group, ISO end time and unrounded minutes', async () => {
    const source = loadSource(readTreadmillRun);
    const listener = jest.fn();
    source.onWorkout(listener);
    await source.deliverRecent(0);
    expect(listener.mock.calls).toEqual([
      [{ id: 'run', type: 'running', endedAt, minutes: 19.6 }],
    ]);
  });

  test('delivers nothing to a listener that unsubscribed', async () => {
    const source = loadSource(readTreadmillRun);
    const listener = jest.fn();
    const unsubscribe = source.onWorkout(listener);
    unsubscribe();
    await source.deliverRecent(0);
    expect(listener).not.toHaveBeenCalled();
  });

  test('rejects when the health store cannot be read', async () => {
    const source = loadSource(jest.fn().mockRejectedValue(new Error('locked')));
    await expect(source.deliverRecent(0)).rejects.toThrow('locked');
  });

  test.each([
    ['ios', 37, 'running'],
    ['android', 37, 'hiking'],
    ['android', 9, 'cycling'],
    ['android', 74, 'swimming'],
    ['ios', 3000, 'other'],
  ])('groups the %s code %i as %s', (platformName, typeCode, expectedType) => {
    expect(getWorkoutType(platformName, typeCode)).toBe(expectedType);
  });

  test.each(['ios', 'android'])(
    'can deliver exactly the types that a rule offers on %s',
    platformName => {
      const types = Array.from({ length: 100 }, (_, typeCode) =>
        getWorkoutType(platformName, typeCode),
      );
      expect(new Set(types)).toEqual(new Set(WORKOUT_TYPES));
    },
  );
});

describe('registerBackgroundWake', () => {
  const rejectWake = () => Promise.reject(new Error('storage is full'));

  const registerOnIos = handler => {
    const finishWake = jest.fn();
    loadOnPlatform('ios', 'backgroundWake', {
      NativeModules: { AmbleBackgroundWake: { finishWake } },
    }).registerBackgroundWake(handler);
    return finishWake;
  };

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  test('finishes an iOS wake only after the handler resolves', async () => {
    let resolveHandler;
    const finishWake = registerOnIos(
      () =>
        new Promise(resolve => {
          resolveHandler = resolve;
        }),
    );
    nativeEvents.emit('AmbleWakeRequested', 'wake-1');
    await flushPromises();
    expect(finishWake).not.toHaveBeenCalled();
    resolveHandler();
    await flushPromises();
    expect(finishWake.mock.calls).toEqual([['wake-1']]);
  });

  test('finishes an iOS wake whose handler rejects', async () => {
    const finishWake = registerOnIos(rejectWake);
    nativeEvents.emit('AmbleWakeRequested', 'wake-1');
    await flushPromises();
    expect(finishWake.mock.calls).toEqual([['wake-1']]);
  });

  test('resolves an Android headless task whose handler rejects', async () => {
    const handler = jest.fn(rejectWake);
    const registerHeadlessTask = jest.fn();
    loadOnPlatform('android', 'backgroundWake', {
      AppRegistry: { registerHeadlessTask },
    }).registerBackgroundWake(handler);
    const [, getTask] = registerHeadlessTask.mock.lastCall;
    await expect(getTask()()).resolves.toBeUndefined();
    expect(handler).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToLinks', () => {
  const url = 'amble://example';
  const emitLink = () => nativeEvents.emit('url', { url });

  const subscribe = async (OS, { initialUrl = null, deliverPendingLinks }) => {
    const listener = jest.fn();
    loadOnPlatform(OS, 'links', {
      NativeModules: { AmbleLinks: { deliverPendingLinks } },
      Linking: {
        addEventListener: addListener,
        getInitialURL: async () => initialUrl,
      },
    }).subscribeToLinks(listener);
    await flushPromises();
    return listener;
  };

  test.each([
    ['ios', { deliverPendingLinks: emitLink }],
    ['android', { initialUrl: url }],
  ])('delivers the launch link once on %s', async (OS, launch) => {
    const listener = await subscribe(OS, launch);
    expect(listener.mock.calls).toEqual([[url]]);
  });

  test('delivers a link that arrives after a plain launch', async () => {
    const listener = await subscribe('android', {});
    emitLink();
    expect(listener.mock.calls).toEqual([[url]]);
  });
});
