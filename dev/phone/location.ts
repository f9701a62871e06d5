import type { Fix } from '@saturhaul/domain';
import type { BackgroundLocator, Locator } from '../../src/device/location';
import { conditions, onConditionChange } from './state';

type Scope = 'location' | 'backgroundLocation';

const FIX_INTERVAL_MS = 5000;
const ACCURACY_METERS = 8;

const isGranted = (scope: Scope): boolean =>
  conditions.get().location === 'granted' && conditions.get()[scope] === 'granted';

const readFix = (scope: Scope): Fix | null => {
  const { position } = conditions.get();
  return position && isGranted(scope)
    ? { lat: position.lat, lng: position.lng, accuracyMeters: ACCURACY_METERS, at: Date.now() }
    : null;
};

const locatorFor = (scope: Scope): Omit<Locator, 'current'> => ({
  hasPermission: async () => isGranted(scope),
  async requestPermission() {
    for (const asked of ['location', scope] as const) {
      if (conditions.get()[asked] === 'unasked') {
        conditions.change({ [asked]: 'granted' });
      }
    }
    return isGranted(scope);
  },
  watch(onFix) {
    const report = (): void => {
      const fix = readFix(scope);
      if (fix && (scope === 'backgroundLocation' || conditions.get().inForeground)) {
        onFix(fix);
      }
    };
    const first = setTimeout(report);
    const repeats = setInterval(report, FIX_INTERVAL_MS);
    const stopFollowing = onConditionChange('position', report);
    return () => {
      clearTimeout(first);
      clearInterval(repeats);
      stopFollowing();
    };
  },
});

export const locator: Locator = {
  ...locatorFor('location'),
  async current() {
    const fix = readFix('location');
    if (!fix) {
      throw new Error('The phone has no position.');
    }
    return fix;
  },
};

export const backgroundLocator: BackgroundLocator = locatorFor('backgroundLocation');
