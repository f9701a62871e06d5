import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NavigationApp } from '../../services/directions.service';
import type { RootState } from '../../types/store.types';

export interface DirectionsState {
  app: NavigationApp | null;
  /** How the sheet that asks for the app stands, or last ended. */
  question: 'open' | 'answered' | 'dismissed';
}

const initialState: DirectionsState = { app: null, question: 'dismissed' };

export const directionsSlice = createSlice({
  name: 'directions',
  initialState,
  reducers: {
    navigationAppAsked: state => ({ ...state, question: 'open' }),
    navigationAppDismissed: state => ({ ...state, question: 'dismissed' }),
    navigationAppChosen: (_, { payload: app }: PayloadAction<NavigationApp>) => ({
      app,
      question: 'answered',
    }),
  },
});

export const { navigationAppAsked, navigationAppDismissed, navigationAppChosen } =
  directionsSlice.actions;

export const selectDirections = (state: RootState): DirectionsState => state.plan.directions;
