import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Place, Point } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';

export interface ZonedPoint extends Point {
  timeZone: string;
}

export interface LocationState {
  status: 'locating' | 'found' | 'denied' | 'noFix';
  position: Point | null;
  /** The time zone that the server gave for a recent position. */
  zone: ZonedPoint | null;
  /** Stands in for the position while there is none. */
  postalPlace: Place | null;
}

const initialState: LocationState = {
  status: 'locating',
  position: null,
  zone: null,
  postalPlace: null,
};

export const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    positionSeen: (state, { payload: { lat, lng } }: PayloadAction<Point>) => {
      state.status = 'found';
      if (state.position?.lat !== lat || state.position.lng !== lng) {
        state.position = { lat, lng };
      }
    },
    locationDenied: state => {
      state.status = 'denied';
      state.position = null;
    },
    fixFailed: state => {
      state.status = 'noFix';
    },
    zoneLearned: (state, { payload }: PayloadAction<ZonedPoint | null>) => {
      state.zone = payload;
    },
    postalPlaceChosen: (state, { payload }: PayloadAction<Place>) => {
      state.postalPlace = payload;
      state.position = null;
    },
  },
});

export const { positionSeen, locationDenied, fixFailed, zoneLearned, postalPlaceChosen } =
  locationSlice.actions;

/** Where the user is: the last position, else the postal code they typed. */
export const selectOrigin = ({ location }: RootState): Point | null =>
  location.position ?? location.postalPlace;
