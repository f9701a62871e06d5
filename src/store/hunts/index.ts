import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import { persisted } from '../persisted';
import { huntsSlice, type HuntsState } from './hunts.slice';

export { listenForHunts } from './hunts.listeners';
export type { HuntsState };

export const createHuntsReducer = ({ storage }: Device): Reducer<HuntsState> =>
  persisted('hunts', storage, huntsSlice.reducer);
