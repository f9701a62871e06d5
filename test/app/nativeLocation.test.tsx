import { AppState, Platform } from 'react-native';
import BackgroundGeolocation from 'react-native-background-geolocation';
import Geolocation from 'react-native-geolocation-service';
import { request, requestMultiple, requestNotifications } from 'react-native-permissions';
import { backgroundLocation } from '../../src/device/native/backgroundLocation';
import { onForegroundChange } from '../../src/device/native/foreground';
import { location } from '../../src/device/native/location';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-background-geolocation', () => ({
  PersistMode: { None: 0 },
  LogLevel: { Off: 0 },
  DesiredAccuracy: { High: -1 },
  ready: jest.fn(),
  setConfig: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  onLocation: jest.fn(() => ({ remove: jest.fn() })),
}));

const AT = '2030-06-01T15:00:00.000Z';
const COORDS = { latitude: 41.9, longitude: -87.7, accuracy: 8 };
const FIX = { lat: 41.9, lng: -87.7, accuracyMeters: 8, at: Date.parse(AT) };
const NOTICE = { title: 'Finding unlisted sales', text: 'Turn this off in Settings.' };

const stateListeners = new Set();
const become = state => {
  AppState.currentState = state;
  stateListeners.forEach(listener => listener(state));
};
const settle = () => new Promise(resolve => setImmediate(resolve));

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'android';
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_event, listener) => {
    stateListeners.add(listener);
    return { remove: () => stateListeners.delete(listener) };
  });
});

test('a system dialog on iOS is no trip to the background', () => {
  const listener = jest.fn();
  const stop = onForegroundChange(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(become);
  stop();
  become('background');
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('while open', () => {
  test.each([
    [{ fine: 'denied', coarse: 'granted' }, true],
    [{ fine: 'blocked', coarse: 'blocked' }, false],
  ])('the answer %j gives %s', async (statuses, granted) => {
    requestMultiple.mockResolvedValueOnce(statuses);
    expect(await location.requestPermission()).toBe(granted);
  });

  test('gives the present fix, or rejects with the reason', async () => {
    Geolocation.getCurrentPosition
      .mockImplementationOnce(found => found({ coords: COORDS, timestamp: FIX.at }))
      .mockImplementationOnce((_found, failed) => failed({ code: 3, message: 'Timed out' }));
    expect(await location.current()).toEqual(FIX);
    await expect(location.current()).rejects.toThrow('Timed out');
  });

  test('a watch stops in the background and resumes in front', () => {
    const { watchPosition, clearWatch } = Geolocation;
    const running = () => watchPosition.mock.calls.length - clearWatch.mock.calls.length;
    const onFix = jest.fn();
    const stop = location.watch(onFix);
    const [report, , options] = watchPosition.mock.lastCall;
    report({ coords: COORDS, timestamp: FIX.at });
    expect(onFix).toHaveBeenCalledWith(FIX);
    expect(options.distanceFilter).toBe(0);

    become('background');
    expect(running()).toBe(0);
    become('active');
    expect(running()).toBe(1);
    stop();
    ['background', 'active'].forEach(become);
    expect(running()).toBe(0);
  });
});

describe('always', () => {
  test('is not asked for when "while open" is refused', async () => {
    requestMultiple.mockResolvedValueOnce({ fine: 'denied' });
    expect(await backgroundLocation.requestPermission()).toBe(false);
    expect(request).not.toHaveBeenCalled();
  });

  test.each([
    ['android', 'android.permission.ACCESS_BACKGROUND_LOCATION', 1],
    ['ios', 'ios.permission.LOCATION_ALWAYS', 0],
  ])('on %s asks for %s', async (os, permission, notificationRequests) => {
    Platform.OS = os;
    request.mockResolvedValueOnce('blocked');
    expect(await backgroundLocation.requestPermission()).toBe(false);
    expect(await backgroundLocation.requestPermission()).toBe(true);
    expect(request).toHaveBeenCalledWith(permission);
    expect(requestNotifications).toHaveBeenCalledTimes(notificationRequests);
  });

  test('is set up once to upload and store nothing, and a quick stop waits for its start', async () => {
    const { ready, setConfig, start, stop, onLocation } = BackgroundGeolocation;
    const switches = [];
    start.mockImplementation(() => settle().then(() => switches.push('started')));
    stop.mockImplementation(() => switches.push('stopped'));
    const onFix = jest.fn();

    backgroundLocation.watch(onFix, NOTICE)();
    backgroundLocation.watch(onFix, NOTICE);
    while (switches.length < 3) {
      await settle();
    }
    onLocation.mock.lastCall[0]({ coords: COORDS, timestamp: AT });

    expect(switches).toEqual(['started', 'stopped', 'started']);
    expect(onLocation.mock.results[0].value.remove).toHaveBeenCalled();
    expect(onFix.mock.calls).toEqual([[FIX]]);
    expect(setConfig).toHaveBeenCalledWith({
      app: { notification: expect.objectContaining(NOTICE) },
    });
    expect(ready).toHaveBeenCalledTimes(1);
    const [config] = ready.mock.lastCall;
    expect(config).not.toHaveProperty('http.url');
    expect(config).not.toHaveProperty('transistorAuthorizationToken');
    expect(config).toMatchObject({ persistence: { persistMode: 0 }, logger: { logLevel: 0 } });
  });
});
