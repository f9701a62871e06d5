import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SearchResult } from '@saturhaul/domain';
import { createTransform } from 'redux-persist';
import { accountLeft } from '../session/session.slice';

export interface ResultsState {
  /** The last search that loaded. It stays on screen while the next loads, and offline. */
  last: SearchResult;
}

const initialState: ResultsState = { last: { sales: [], truncated: false } };

// Android can't read back a stored value of more than about 2 MB.
const MAX_SAVED_SALES = 400;

export const keepNearest = createTransform<SearchResult, SearchResult>(
  ({ sales, truncated }) => ({
    sales: sales.slice(0, MAX_SAVED_SALES),
    truncated: truncated || sales.length > MAX_SAVED_SALES,
  }),
  null,
  { whitelist: ['last'] },
);

export const resultsSlice = createSlice({
  name: 'results',
  initialState,
  reducers: {
    searchLoaded: (state, { payload }: PayloadAction<SearchResult>) => {
      state.last = payload;
    },
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const { searchLoaded } = resultsSlice.actions;
