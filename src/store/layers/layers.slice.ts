import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type LayerChoice, type MapLayers, type MapScheme, resolveLayers } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { selectNow } from '../clock/clock.slice';
import { featureUnlocked } from '../premium/purchase.slice';
import { selectPremiumUntil } from '../session/session.slice';

export type MapStyle = LayerChoice['scheme'] | 'satellite';

export interface LayersState {
  choice: LayerChoice;
  /** Whether a premium layer was last on the map, so that losing it is told exactly once. */
  premiumWasDrawn: boolean;
}

const initialState: LayersState = {
  choice: { scheme: 'automatic', satellite: false, traffic: false },
  premiumWasDrawn: false,
};

export const layersSlice = createSlice({
  name: 'layers',
  initialState,
  reducers: {
    styleChosen: ({ choice }, { payload: style }: PayloadAction<MapStyle>) => {
      choice.satellite = style === 'satellite';
      if (style !== 'satellite') {
        choice.scheme = style;
      }
    },
    trafficChosen: ({ choice }, { payload }: PayloadAction<boolean>) => {
      choice.traffic = payload;
    },
    premiumDrawingChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.premiumWasDrawn = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(featureUnlocked, ({ choice }, { payload: { feature } }) => {
      if (feature === 'satellite' || feature === 'traffic') {
        choice[feature] = true;
      }
    }),
});

export const { styleChosen, trafficChosen, premiumDrawingChanged } = layersSlice.actions;

/** `wish` asks for more than the stored choice, and meets the same lock. */
export const selectLayers = (
  state: RootState,
  systemScheme: MapScheme,
  wish?: Partial<LayerChoice>,
): MapLayers =>
  resolveLayers(
    { ...state.layers.choice, ...wish },
    { premiumUntil: selectPremiumUntil(state), now: selectNow(state), systemScheme },
  );
