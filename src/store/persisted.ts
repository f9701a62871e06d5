import type { Reducer } from '@reduxjs/toolkit';
import { type PersistConfig, persistReducer } from 'redux-persist';
import type { KeyValueStore } from '../device/device';

/** Keeps a slice under a key of its own. A new shape needs a higher `version` and a `migrate`. */
export const persisted = <State>(
  key: string,
  storage: KeyValueStore,
  reducer: Reducer<State>,
  options: Partial<PersistConfig<State>> = {},
): Reducer<State> =>
  // With a timeout, a slow read would be taken for an empty store and then overwritten.
  persistReducer(
    { key, storage, version: 1, timeout: 0, ...options },
    reducer,
  ) as unknown as Reducer<State>;
