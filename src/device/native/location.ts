import { Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import type { Locator } from '../location';
import { toFix } from './fix';
import { isInForeground, onForegroundChange } from './foreground';

const PRECISE = {
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  // Android's dialog for turning location on would return each time the app came to the front.
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;
const ONCE = { ...PRECISE, timeout: 15_000, maximumAge: 30_000 };
const STEADILY = { ...PRECISE, interval: 3_000, fastestInterval: 1_000 };

const whileOpen = (): Permission[] =>
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

/** An approximate location is enough to search around. */
const anyGranted = (statuses: Record<string, PermissionStatus>): boolean =>
  Object.values(statuses).includes(RESULTS.GRANTED);

const follow: Locator['watch'] = onFix => {
  const id = Geolocation.watchPosition(position => onFix(toFix(position)), undefined, STEADILY);
  return () => Geolocation.clearWatch(id);
};

export const location: Locator = {
  requestPermission: () => requestMultiple(whileOpen()).then(anyGranted),
  hasPermission: () => checkMultiple(whileOpen()).then(anyGranted),

  current: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        position => resolve(toFix(position)),
        ({ message }) => reject(new Error(message)),
        ONCE,
      ),
    ),

  // The app declares the background mode for Always, so on iOS the library would go on tracking.
  watch(onFix) {
    let stopFollowing = isInForeground() ? follow(onFix) : null;
    const stopListening = onForegroundChange(inForeground => {
      stopFollowing?.();
      stopFollowing = inForeground ? follow(onFix) : null;
    });
    return () => {
      stopListening();
      stopFollowing?.();
      stopFollowing = null;
    };
  },
};
