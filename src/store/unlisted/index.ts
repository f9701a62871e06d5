import type { Reducer } from '@reduxjs/toolkit';
import type { Device } from '../../device/device';
import { persisted } from '../persisted';
import { unlistedSlice, type UnlistedState } from './unlisted.slice';

export { listenForUnlisted } from './unlisted.listeners';
export type { UnlistedState };

export const createUnlistedReducer = ({ storage }: Device): Reducer<UnlistedState> =>
  persisted('unlisted', storage, unlistedSlice.reducer);
