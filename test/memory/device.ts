import type { Point } from '@saturhaul/domain';
import { type AxiosAdapter, AxiosError } from 'axios';
import { EventEmitter } from 'node:events';
import type { Device } from '../../src/device/device';

export const HERE = { lat: 41.9, lng: -87.7 };

export const memoryStore = () => {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => {
      items.set(key, value);
    },
    removeItem: async (key: string) => {
      items.delete(key);
    },
  };
};

/** A phone without a screen: all that the app's store needs, and switches for its surroundings. */
export const createMemoryDevice = (
  adapter: AxiosAdapter,
  parts: Partial<Device> & Pick<Device, 'now'>,
) => {
  const events = new EventEmitter();
  const subscribeTo = (name: string) => listener => {
    events.on(name, listener);
    return () => events.off(name, listener);
  };
  const opened: string[] = [];
  let online = true;

  const device = {
    platform: 'ios',
    http: {
      baseURL: 'https://saturhaul.test',
      adapter: config =>
        online
          ? adapter(config)
          : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
    },
    keychain: memoryStore(),
    storage: memoryStore(),
    billing: null,
    location: {
      requestPermission: async () => true,
      hasPermission: async () => true,
      current: async () => ({ ...HERE, accuracyMeters: 5, at: parts.now() }),
      watch: subscribeTo('fix'),
    },
    backgroundLocation: {
      requestPermission: async () => false,
      hasPermission: async () => false,
      watch: subscribeTo('fix'),
    },
    links: {
      open: async url => {
        opened.push(url);
      },
      openSystemSettings: async () => {},
      initial: async () => null,
      onOpened: subscribeTo('link'),
    },
    onConnectionChange: listener => {
      listener(online);
      return subscribeTo('connection')(listener);
    },
    onForegroundChange: subscribeTo('foreground'),
    keepAwake: () => () => {},
    hideSplash: () => {},
    ...parts,
  } as Device;

  return {
    device,
    opened,
    isOnline: () => online,
    setOnline(isOnline: boolean) {
      online = isOnline;
      events.emit('connection', online);
    },
    returnToApp() {
      events.emit('foreground', false);
      events.emit('foreground', true);
    },
    emitFix: (point: Point) =>
      events.emit('fix', { lat: point.lat, lng: point.lng, accuracyMeters: 5, at: parts.now() }),
    isWatchingLocation: () => events.listenerCount('fix') > 0,
    openLink: (url: string) => events.emit('link', url),
  };
};
