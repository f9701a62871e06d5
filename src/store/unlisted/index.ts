import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import type { Listen } from '../../types/store.types';

export type UnlistedState = null;

export const createUnlistedReducer =
  (_device: Device): Reducer<UnlistedState> =>
  () =>
    null;

export const listenForUnlisted = (_listen: Listen): void => {};
