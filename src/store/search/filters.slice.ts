import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { dateIn, FREE_LIMITS, isFreeSearchDate, limitsFor, type Point } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { selectNow } from '../clock/clock.slice';
import { selectOrigin } from '../location/location.slice';
import { accountLeft, selectIsPremium } from '../session/session.slice';

export interface SearchPlace extends Point {
  label: string;
  timeZone?: string;
}

/** What the user asked for. The selectors hold it to the plan's limits. */
export interface FiltersState {
  /** Null is today. */
  date: string | null;
  /** Null is where the user is. */
  place: SearchPlace | null;
  radiusMi: number;
  typedKeyword: string;
  showHidden: boolean;
}

const initialState: FiltersState = {
  date: null,
  place: null,
  radiusMi: FREE_LIMITS.radiusMi,
  typedKeyword: '',
  showHidden: false,
};

export const filtersSlice = createSlice({
  name: 'filters',
  initialState,
  reducers: {
    filtersChanged: (state, { payload }: PayloadAction<Partial<FiltersState>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const { filtersChanged } = filtersSlice.actions;

export const selectKeyword = (state: RootState): string => state.filters.typedKeyword.trim();

export const selectSearchPlace = (state: RootState): SearchPlace | null =>
  selectIsPremium(state) ? state.filters.place : null;

export const selectSearchCenter = (state: RootState): Point | null =>
  selectSearchPlace(state) ?? selectOrigin(state);

export const selectRadiusMi = (state: RootState): number =>
  Math.min(state.filters.radiusMi, limitsFor(selectIsPremium(state)).radiusMi);

const selectCenterZone = (state: RootState): string | undefined => {
  const { position, zone, postalPlace } = state.location;
  return (selectSearchPlace(state) ?? (position ? zone : postalPlace))?.timeZone;
};

/** The date at the search's center. */
export const selectToday = createSelector([selectCenterZone, selectNow], (timeZone, now) =>
  dateIn(timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone, now),
);

export const selectBrowsedDate = createSelector(
  [(state: RootState) => state.filters.date, selectToday, selectIsPremium],
  (date, today, premium) =>
    date && date > today && (premium || isFreeSearchDate(date, today)) ? date : today,
);
