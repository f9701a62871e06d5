import { hasPremiumLayer } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import type { Listen, RootState } from '../../types/store.types';
import { selectIsPremium } from '../session/session.slice';
import { premiumDrawingChanged, selectLayers } from './layers.slice';

const drawsPremium = (state: RootState): boolean => hasPremiumLayer(selectLayers(state, 'day'));

export const listenForLayers = (listen: Listen): void => {
  listen({
    predicate: (_, state) =>
      state.phone.started && drawsPremium(state) !== state.layers.premiumWasDrawn,
    effect: (_, { dispatch, getState, extra: { notices } }) => {
      const drawn = drawsPremium(getState());
      if (drawn === getState().layers.premiumWasDrawn) {
        return;
      }
      dispatch(premiumDrawingChanged(drawn));
      const text = i18n.t('layers.dropped');
      if (!selectIsPremium(getState())) {
        notices.show({ text });
      } else if (notices.current()?.text === text) {
        notices.show(null);
      }
    },
  });
};
