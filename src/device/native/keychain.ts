import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore } from '../device';

export const keychain: KeyValueStore = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },

  async setItem(key, value) {
    // Readable in a locked pocket, where dwell pings are sent, and never restored to another phone.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    if (!(await setGenericPassword(key, value, { service: key, accessible }))) {
      throw new Error(`The keychain did not store ${key}.`);
    }
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
