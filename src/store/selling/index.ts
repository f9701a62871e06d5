import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import { persisted } from '../persisted';
import { type SellingState, unsavedSlice } from './unsaved.slice';

export type { SellingState };

export const createSellingReducer = (device: Device): Reducer<SellingState> =>
  persisted('selling', device.storage, unsavedSlice.reducer);
