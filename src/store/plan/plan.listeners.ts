import type { Listen } from '../../types/store.types';
import { keepSending } from '../keepSending';
import { selectIsPremium } from '../session/session.slice';
import { selectAccountPlan } from './plan.selectors';
import { changeQueued } from './plans.slice';
import { syncPlan } from './sync.thunks';

export const listenForPlan = (listen: Listen): void => {
  keepSending(listen, changeQueued.match, async (dispatch, getState) => {
    if (getState().phone.inForeground || selectAccountPlan(getState()).outbox.length > 0) {
      await dispatch(syncPlan());
    }
    return false;
  });

  // An unlisted stop is exact with premium and rounded without.
  listen({
    predicate: (_, state, before) =>
      state.phone.started && selectIsPremium(state) !== selectIsPremium(before),
    effect: async (_, { dispatch }) => {
      await dispatch(syncPlan());
    },
  });
};
