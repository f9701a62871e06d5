import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { TextInput } from 'react-native';
import type { Device, KeyValueStore } from '../../src/device/device';
import { createLocalBilling } from '../../test/store/localBilling';
import { STORAGE_KEYS, STORE_PATH, type PhoneControls } from './conditions';
import { links, openInApp } from './links';
import { backgroundLocator, locator } from './location';
import { mapKit } from './map/mapKit';
import { photos } from './photos';
import { Prompt } from './Prompt';
import { signInWithProvider } from './provider';
import { conditions, handOff, handOffs, onConditionChange } from './state';

const storeUnder = (prefix: string): KeyValueStore => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
});

const unlessOffline: AxiosAdapter = config =>
  conditions.get().online
    ? axios.getAdapter('xhr')(config)
    : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));

const wakeLocks = new Set<symbol>();
const { platform, storeAccount } = conditions.get();

export const device: Device = {
  platform,
  http: { baseURL: window.location.origin, adapter: unlessOffline },
  map: mapKit,
  location: locator,
  backgroundLocation: backgroundLocator,
  keychain: storeUnder(STORAGE_KEYS.keychain),
  storage: storeUnder(STORAGE_KEYS.storage),
  billing: platform === 'ios' ? createLocalBilling(STORE_PATH, storeAccount) : null,
  photos,
  links,
  DatePicker: Prompt,
  SheetTextInput: TextInput,
  now: () => Date.now(),
  print: async page => handOff('printed', page),
  share: async content => handOff('shared', content),
  keepAwake() {
    const lock = Symbol('wake lock');
    wakeLocks.add(lock);
    return () => wakeLocks.delete(lock);
  },
  signInWithProvider,
  onConnectionChange(listener) {
    const first = setTimeout(() => listener(conditions.get().online));
    const unsubscribe = onConditionChange('online', listener);
    return () => {
      clearTimeout(first);
      unsubscribe();
    };
  },
  onForegroundChange: listener => onConditionChange('inForeground', listener),
  hideSplash: () => document.getElementById('splash')?.remove(),
};

export const controls: PhoneControls = {
  change: conditions.change,
  openLink: openInApp,
  handOffs: handOffs.get,
  isKeptAwake: () => wakeLocks.size > 0,
};
