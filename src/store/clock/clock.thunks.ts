import type { Unsubscribe } from '../../types/listener.types';
import type { AppThunk } from '../../types/store.types';
import { clockCorrected, clockTicked, trustedTime } from './clock.slice';

export const TICK_MS = 30_000;
const TOLERATED_DRIFT_MS = 5_000;

export const currentTime =
  (): AppThunk<number> =>
  (_dispatch, getState, { device }) =>
    trustedTime(getState().clock, device.now());

export const tickClock =
  (): AppThunk =>
  (dispatch, _getState, { device }) => {
    dispatch(clockTicked(device.now()));
  };

export const runClock = (): AppThunk<Unsubscribe> => dispatch => {
  dispatch(tickClock());
  const timer = setInterval(() => dispatch(tickClock()), TICK_MS);
  return () => clearInterval(timer);
};

export const correctClock =
  (serverTime: number): AppThunk =>
  (dispatch, getState, { device }) => {
    const phoneTime = device.now();
    const { latest, offset } = getState().clock;
    const drift = Math.max(Math.abs(phoneTime + offset - serverTime), latest - serverTime);
    if (drift > TOLERATED_DRIFT_MS) {
      dispatch(clockCorrected({ serverTime, phoneTime }));
    }
  };
