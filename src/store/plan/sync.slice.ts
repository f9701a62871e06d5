import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../types/store.types';

export interface SyncState {
  running: boolean;
  /** The last try left the phone and the server out of step. */
  failed: boolean;
}

const initialState: SyncState = { running: false, failed: false };

export const syncSlice = createSlice({
  name: 'planSync',
  initialState,
  reducers: {
    syncBegan: state => ({ ...state, running: true }),
    syncEnded: (_, { payload: synced }: PayloadAction<boolean>) => ({
      running: false,
      failed: !synced,
    }),
  },
});

export const { syncBegan, syncEnded } = syncSlice.actions;

export const selectSyncRunning = (state: RootState): boolean => state.plan.sync.running;
export const selectSyncFailed = (state: RootState): boolean => state.plan.sync.failed;
