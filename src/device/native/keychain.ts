import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStore } from '../device';

const READ_RETRY_COUNT = 3;
const READ_RETRY_DELAY_MS = 250;

/** Android's Keystore fails transiently, and redux-persist overwrites a key that it can't read. */
const readWithRetries = async (key: string, retryCount: number): Promise<string | null> => {
  try {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  } catch (error) {
    if (retryCount === 0) {
      throw error;
    }
    await new Promise<void>(resolve => setTimeout(resolve, READ_RETRY_DELAY_MS));
    return readWithRetries(key, retryCount - 1);
  }
};

export const keychain: KeyValueStore = {
  getItem: key => readWithRetries(key, READ_RETRY_COUNT),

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
