import { loadBridge } from './support/loadBridge';

describe('connectivity', () => {
  let netInfo;
  let connectivity;

  beforeEach(() => {
    netInfo = { configure: jest.fn(), addEventListener: jest.fn() };
    jest.doMock('@react-native-community/netinfo', () => netInfo);
    ({ connectivity } = loadBridge('connectivity'));
  });

  test("disables NetInfo's reachability requests", () => {
    const [{ reachabilityShouldRun }] = netInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expectedIsOnline) => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    const [emitState] = netInfo.addEventListener.mock.lastCall;
    emitState({ isConnected, isInternetReachable: false });
    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  });

  test("returns NetInfo's unsubscribe function", () => {
    const unsubscribe = jest.fn();
    netInfo.addEventListener.mockReturnValue(unsubscribe);
    expect(connectivity.subscribe(jest.fn())).toBe(unsubscribe);
  });
});

describe('loadCloud', () => {
  const config = { apiKey: 'key', projectId: 'demo-amble', appId: 'app' };
  let importAuth;
  let createCloud;

  const loadWithSettings = settings => {
    importAuth = jest.fn(() => ({
      getReactNativePersistence: storage => ({ storage }),
    }));
    createCloud = jest.fn();
    jest.doMock('firebase/auth', importAuth);
    jest.doMock('../../firebase/createCloud', () => ({ createCloud }));
    jest.doMock('../../firebase/settings.json', () => settings);
    jest.doMock('@react-native-async-storage/async-storage', () => ({
      createAsyncStorage: databaseName => ({ databaseName }),
    }));
    return loadBridge('cloud').loadCloud;
  };

  test.each(['apiKey', 'projectId'])('is null when %s is empty', field => {
    expect(loadWithSettings({ ...config, [field]: '' })).toBeNull();
  });

  test('imports Firebase only when called', async () => {
    const loadCloud = loadWithSettings(config);
    expect(importAuth).not.toHaveBeenCalled();
    await loadCloud();
    expect(importAuth).toHaveBeenCalledTimes(1);
  });

  test('persists the sign-in in the database that backups exclude', async () => {
    const loadCloud = loadWithSettings(config);
    await loadCloud();
    expect(createCloud).toHaveBeenCalledWith({
      config,
      persistence: { storage: { databaseName: 'amble-auth' } },
    });
  });
});

describe('DateTimeInput', () => {
  const getIosPickerProps = props => {
    jest.doMock('@react-native-community/datetimepicker', () => 'Picker');
    jest.doMock('../../components/common/PillButton', () => 'PillButton');
    jest.doMock('../../context/ThemeContext', () => ({
      useTheme: () => ({ colors: {}, scheme: 'light' }),
    }));
    const { default: DateTimeInput } = loadBridge('DateTimeInput', {
      Platform: { OS: 'ios' },
    });
    return DateTimeInput(props).props;
  };

  test('passes 00:00 to the iOS picker as a nonzero timestamp', () => {
    const { value } = getIosPickerProps({ mode: 'time', timestamp: 0 });
    expect(value.toISOString()).toBe('1970-01-01T00:00:00.001Z');
  });
});
