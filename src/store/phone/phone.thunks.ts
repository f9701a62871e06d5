import type { Unsubscribe } from '../../types/listener.types';
import { backend } from '../../services/backend.service';
import type { AppThunk } from '../../types/store.types';
import { tickClock } from '../clock/clock.thunks';
import { cameToForeground, wentOffline, wentOnline, wentToBackground } from './phone.slice';

export const followPhone =
  (): AppThunk<Unsubscribe> =>
  (dispatch, getState, { device }) => {
    const cache = backend.internalActions;
    const subscriptions = [
      device.onConnectionChange(online => {
        if (online !== getState().phone.online) {
          dispatch(online ? wentOnline() : wentOffline());
          dispatch(online ? cache.onOnline() : cache.onOffline());
        }
      }),
      device.onForegroundChange(inForeground => {
        dispatch(tickClock());
        dispatch(inForeground ? cameToForeground() : wentToBackground());
        dispatch(inForeground ? cache.onFocus() : cache.onFocusLost());
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  };
