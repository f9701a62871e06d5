import type { AppThunk } from '../../types/store.types';
import { requirePremium } from '../premium/purchase.thunks';
import { type MapStyle, styleChosen, trafficChosen } from './layers.slice';

export const chooseStyle =
  (style: MapStyle): AppThunk<Promise<void>> =>
  async dispatch => {
    if (style !== 'satellite' || (await dispatch(requirePremium('satellite')))) {
      dispatch(styleChosen(style));
    }
  };

export const chooseTraffic =
  (on: boolean): AppThunk<Promise<void>> =>
  async dispatch => {
    if (!on || (await dispatch(requirePremium('traffic')))) {
      dispatch(trafficChosen(on));
    }
  };
