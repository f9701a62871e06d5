import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../types/store.types';
import { selectOnline, wentOnline } from '../phone/phone.slice';
import { selectSignedIn, signedIn } from '../session/session.slice';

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
  // Each of these starts a new sync, so the previous failure is stale.
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(wentOnline, signedIn), state => ({ ...state, failed: false })),
});

export const { syncBegan, syncEnded } = syncSlice.actions;

export const selectSyncRunning = (state: RootState): boolean => state.plan.sync.running;

/** Why the plan can't sync at present, or null if it can. */
export const selectSyncError = (state: RootState): 'signedOut' | 'offline' | 'failed' | null => {
  if (!selectSignedIn(state)) {
    return 'signedOut';
  }
  if (!selectOnline(state)) {
    return 'offline';
  }
  return state.plan.sync.failed ? 'failed' : null;
};
