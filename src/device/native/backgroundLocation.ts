import { Platform } from 'react-native';
import BackgroundGeolocation, { type Config } from 'react-native-background-geolocation';
import {
  check,
  type Permission,
  PERMISSIONS,
  request,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';
import type { BackgroundLocator } from '../location';
import { toFix } from './fix';
import { location } from './location';

// Fixes go to the listener and nowhere else. Setting `http.url` or `transistorAuthorizationToken`
// would upload every one.
const CONFIG: Config = {
  reset: true,
  http: { autoSync: false },
  persistence: { persistMode: BackgroundGeolocation.PersistMode.None, maxRecordsToPersist: 0 },
  logger: { logLevel: BackgroundGeolocation.LogLevel.Off },
  geolocation: {
    desiredAccuracy: BackgroundGeolocation.DesiredAccuracy.High,
    // A stay is measured from fixes, so they must keep coming while the phone hardly moves.
    distanceFilter: 0,
    locationUpdateInterval: 20_000,
    allowIdenticalLocations: true,
    pausesLocationUpdatesAutomatically: false,
    stopTimeout: 15,
    locationAuthorizationRequest: 'Always',
    disableLocationAuthorizationAlert: true,
  },
  app: { stopOnTerminate: true, startOnBoot: false },
};

const always = (): Permission =>
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_ALWAYS
    : PERMISSIONS.ANDROID.ACCESS_BACKGROUND_LOCATION;

let configured = false;
let lastSwitch: Promise<unknown> = Promise.resolve();

/** A stop must not overtake the start before it, or tracking would stay on. */
const inTurn = (step: () => Promise<unknown>): void => {
  lastSwitch = lastSwitch
    .then(step)
    .catch(error => console.warn('Background location could not be switched.', error));
};

export const backgroundLocation: BackgroundLocator = {
  async requestPermission() {
    // Both systems offer "always" only after "while open".
    const granted =
      (await location.requestPermission()) && (await request(always())) === RESULTS.GRANTED;
    if (granted && Platform.OS === 'android') {
      await requestNotifications();
    }
    return granted;
  },

  hasPermission: async () => (await check(always())) === RESULTS.GRANTED,

  watch(onFix, notice) {
    const subscription = BackgroundGeolocation.onLocation(position => onFix(toFix(position)));
    const notification = { ...notice, channelName: notice.title, smallIcon: 'drawable/ic_notice' };
    inTurn(async () => {
      if (!configured) {
        await BackgroundGeolocation.ready(CONFIG);
        configured = true;
      }
      await BackgroundGeolocation.setConfig({ app: { notification } });
      await BackgroundGeolocation.start();
    });
    return () => {
      subscription.remove();
      inTurn(() => BackgroundGeolocation.stop());
    };
  },
};
