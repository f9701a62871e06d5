import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { type KeywordColor, MARKER_COLOR_NAMES, mergeKeywords } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { accountLeft } from '../session/session.slice';

export interface KeywordsState {
  list: KeywordColor[];
  /** The list as the server last had it. */
  synced: KeywordColor[];
}

const initialState: KeywordsState = { list: [], synced: [] };

/** The free colors that no kind of sale has. New keywords take them in turn. */
const STANDOUT_COLORS = (['orange', 'pink', 'yellow', 'purple', 'teal'] as const).map(name =>
  MARKER_COLOR_NAMES.indexOf(name),
);

export const nextKeywordColor = (list: readonly KeywordColor[]): number =>
  STANDOUT_COLORS.find(color => list.every(entry => entry.color !== color)) ??
  STANDOUT_COLORS[list.length % STANDOUT_COLORS.length];

export const isSameList = (one: readonly KeywordColor[], other: readonly KeywordColor[]): boolean =>
  one.length === other.length &&
  one.every(
    ({ keyword, color }, index) => keyword === other[index].keyword && color === other[index].color,
  );

export const keywordsSlice = createSlice({
  name: 'keywords',
  initialState,
  reducers: {
    keywordAdded: ({ list }, { payload: keyword }: PayloadAction<string>) => {
      list.push({ keyword, color: nextKeywordColor(list) });
    },
    keywordRecolored: (state, { payload }: PayloadAction<KeywordColor>) => {
      state.list = state.list.map(entry => (entry.keyword === payload.keyword ? payload : entry));
    },
    keywordRaised: ({ list }, { payload: index }: PayloadAction<number>) => {
      list.splice(index - 1, 0, ...list.splice(index, 1));
    },
    keywordRemoved: (state, { payload: keyword }: PayloadAction<string>) => {
      state.list = state.list.filter(entry => entry.keyword !== keyword);
    },
    /** `sent` is the list as it was when syncing began; edits since then are kept. */
    keywordsSynced: (
      { list },
      { payload: { sent, stored } }: PayloadAction<Record<'sent' | 'stored', KeywordColor[]>>,
    ) => ({
      list: isSameList(list, sent) ? stored : mergeKeywords(sent, list, stored),
      synced: stored,
    }),
    keywordsForgotten: () => initialState,
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const {
  keywordAdded,
  keywordRecolored,
  keywordRaised,
  keywordRemoved,
  keywordsSynced,
  keywordsForgotten,
} = keywordsSlice.actions;

export const isKeywordEdit = isAnyOf(keywordAdded, keywordRecolored, keywordRaised, keywordRemoved);

export const selectKeywords = (state: RootState): KeywordColor[] => state.keywords.list;
