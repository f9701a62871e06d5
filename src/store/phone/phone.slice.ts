import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import type { RootState } from '../../types/store.types';

export interface PhoneState {
  started: boolean;
  online: boolean;
  inForeground: boolean;
}

const initialState: PhoneState = { started: false, online: true, inForeground: true };

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    /** All that was stored has been read, and no screen is drawn yet. */
    appStarted: state => ({ ...state, started: true }),
    wentOnline: state => ({ ...state, online: true }),
    wentOffline: state => ({ ...state, online: false }),
    cameToForeground: state => ({ ...state, inForeground: true }),
    wentToBackground: state => ({ ...state, inForeground: false }),
  },
});

export const { appStarted, wentOnline, wentOffline, cameToForeground, wentToBackground } =
  phoneSlice.actions;

/** The moments at which the server may know something new. */
export const isCatchUpMoment = isAnyOf(appStarted, wentOnline, cameToForeground);

export const selectOnline = (state: RootState): boolean => state.phone.online;
