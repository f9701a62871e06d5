import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import type { AppThunk, Listen, RootState } from '../types/store.types';
import { clockTicked } from './clock/clock.slice';
import { isCatchUpMoment, selectOnline } from './phone/phone.slice';
import { selectSignedIn, signedIn } from './session/session.slice';

const isRetryMoment = isAnyOf(isCatchUpMoment, signedIn, clockTicked);

const canSend = (state: RootState): boolean =>
  state.phone.started && selectOnline(state) && selectSignedIn(state);

/** After a trigger, repeats `sendNext` until it resolves to false, and tries again now and then. */
export const keepSending = (
  listen: Listen,
  isTrigger: (action: UnknownAction) => boolean,
  sendNext: AppThunk<Promise<boolean>>,
): void => {
  let sending = false;
  let due = false;
  listen({
    predicate: action => isTrigger(action) || isRetryMoment(action),
    effect: async (_, { dispatch, getState, signal }) => {
      due = true;
      if (sending) {
        return;
      }
      sending = true;
      while (due && !signal.aborted && canSend(getState())) {
        due = false;
        due = (await dispatch(sendNext)) || due;
      }
      sending = false;
    },
  });
};
