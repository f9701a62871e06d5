import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../../types/store.types';

export interface ClockState {
  /** The latest time the app has seen. Only the server can move it back. */
  latest: number;
  /** What to add to the phone's clock to get the server's. */
  offset: number;
}

const initialState: ClockState = { latest: 0, offset: 0 };

export const trustedTime = ({ latest, offset }: ClockState, phoneTime: number): number =>
  Math.max(latest, phoneTime + offset);

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked: (state, { payload: phoneTime }: PayloadAction<number>) => {
      state.latest = trustedTime(state, phoneTime);
    },
    clockCorrected: (_, { payload }: PayloadAction<{ serverTime: number; phoneTime: number }>) => ({
      latest: payload.serverTime,
      offset: payload.serverTime - payload.phoneTime,
    }),
  },
});

export const { clockTicked, clockCorrected } = clockSlice.actions;

/** The time for drawing, which moves twice a minute. `currentTime` is exact. */
export const selectNow = (state: RootState): number => state.clock.latest;
