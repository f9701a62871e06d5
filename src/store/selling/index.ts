import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';

export type SellingState = null;

export const createSellingReducer =
  (_device: Device): Reducer<SellingState> =>
  () =>
    null;
