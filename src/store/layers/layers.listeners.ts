import { hasPremiumLayer } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import type { Listen, RootState } from '../../types/store.types';
import { selectOnline } from '../phone/phone.slice';
import { RENEWAL_TIMEOUT_MS } from '../premium/entitlement.thunks';
import { selectIsPremium, selectPremiumUntil } from '../session/session.slice';
import { premiumDrawingChanged, selectLayers } from './layers.slice';

const selectHasPremiumLayer = (state: RootState): boolean =>
  hasPremiumLayer(selectLayers(state, 'day'));

export const listenForLayers = (listen: Listen): void => {
  listen({
    predicate: (_, state) =>
      state.phone.started && selectHasPremiumLayer(state) && !state.layers.premiumWasDrawn,
    effect: (_, { dispatch, extra: { notices } }) => {
      dispatch(premiumDrawingChanged(true));
      if (notices.current()?.text === i18n.t('layers.dropped')) {
        notices.show(null);
      }
    },
  });

  listen({
    predicate: (_, state) =>
      state.phone.started && !selectHasPremiumLayer(state) && state.layers.premiumWasDrawn,
    effect: async (_, { dispatch, getState, condition, extra: { notices } }) => {
      dispatch(premiumDrawingChanged(false));
      if (selectIsPremium(getState())) {
        return;
      }
      // Only the cached `premiumUntil` has passed, so the server may still report a renewal.
      if (selectPremiumUntil(getState()) && selectOnline(getState())) {
        await condition((_action, state) => selectIsPremium(state), RENEWAL_TIMEOUT_MS);
      }
      if (!selectIsPremium(getState())) {
        notices.show({ text: i18n.t('layers.dropped') });
      }
    },
  });
};
