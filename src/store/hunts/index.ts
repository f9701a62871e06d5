import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import type { Listen } from '../../types/store.types';

export type HuntsState = null;

export const createHuntsReducer =
  (_device: Device): Reducer<HuntsState> =>
  () =>
    null;

export const listenForHunts = (_listen: Listen): void => {};
