import { isAnyOf } from '@reduxjs/toolkit';
import { i18n } from '../../libs/i18n';
import type { Listen, RootState } from '../../types/store.types';
import { clockCorrected, clockTicked, selectNow } from '../clock/clock.slice';
import { currentTime, TICK_MS, tickClock } from '../clock/clock.thunks';
import { showNotice } from '../notice.thunks';
import { isCatchUpMoment } from '../phone/phone.slice';
import {
  selectIsPremium,
  selectPremiumUntil,
  selectUserId,
  signedIn,
  userAnswered,
} from '../session/session.slice';
import { refreshEntitlement } from './entitlement.thunks';
import { selectOpenPayment } from './payments.slice';
import { featureUnlocked } from './purchase.slice';

const msUntilExpiry = (state: RootState, now: number): number => {
  const premiumUntil = selectPremiumUntil(state);
  return premiumUntil ? Date.parse(premiumUntil) - now : Infinity;
};

/** A payment is open, or the year is at its end and a renewal may have come. */
const expectsNews = (state: RootState): boolean =>
  selectOpenPayment(state) !== undefined || msUntilExpiry(state, selectNow(state)) < 2 * TICK_MS;

export const listenForPremium = (listen: Listen): void => {
  listen({
    predicate: (action, state) =>
      isAnyOf(isCatchUpMoment, signedIn)(action) ||
      (clockTicked.match(action) &&
        state.phone.started &&
        state.phone.inForeground &&
        expectsNews(state)),
    effect: (_, { dispatch }) => dispatch(refreshEntitlement()),
  });

  // Premium ends on time, not at the next tick.
  listen({
    matcher: isAnyOf(clockTicked, clockCorrected, signedIn, userAnswered),
    effect: async (_, { dispatch, getState, cancelActiveListeners, delay }) => {
      cancelActiveListeners();
      const remaining = msUntilExpiry(getState(), dispatch(currentTime()));
      if (selectIsPremium(getState()) && remaining <= TICK_MS) {
        await delay(Math.max(0, remaining));
        dispatch(tickClock());
      }
    },
  });

  listen({
    predicate: (_, state, before) =>
      state.phone.started && selectIsPremium(state) && !selectIsPremium(before),
    effect: (_, { dispatch, getState }) => {
      const state = getState();
      const userId = selectUserId(state);
      const feature = state.purchase.feature ?? selectOpenPayment(state)?.feature;
      if (feature && userId) {
        dispatch(featureUnlocked({ feature, userId }));
        dispatch(showNotice(i18n.t('premium.unlocked')));
      }
    },
  });
};
