import type { Links } from '../../src/device/device';
import { SYSTEM_SETTINGS_URL } from './conditions';
import { conditions, handOff } from './state';

const listeners = new Set<(url: string) => void>();

const launchLink = new URLSearchParams(window.location.search).get('link');
// A restart must not open the link again.
window.history.replaceState(null, '', window.location.pathname);

export const openInApp = (url: string): void => listeners.forEach(listener => listener(url));

export const links: Links = {
  async open(url) {
    if (!conditions.get().opensLinks) {
      throw new Error(`No app opens ${url}.`);
    }
    handOff('opened', url);
  },
  openSystemSettings: async () => handOff('opened', SYSTEM_SETTINGS_URL),
  initial: async () => launchLink,
  onOpened(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
