import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { keywordMatcher, markerColor, type Sale } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { nextKeywordColor, selectKeywords } from '../keywords/keywords.slice';
import { selectMarks } from '../plan';
import { selectKeyword } from './filters.slice';

/** Finds a sale's keyword among the user's list and, after those, the searched term. */
export const selectKeywordOf = createSelector([selectKeywords, selectKeyword], (list, keyword) =>
  weakMapMemoize(
    keywordMatcher(keyword ? [...list, { keyword, color: nextKeywordColor(list) }] : list),
  ),
);

export const selectMarkerColor = (state: RootState, sale: Sale): number =>
  markerColor(sale.kind, selectMarks(state)[sale.id]?.color, selectKeywordOf(state)(sale)?.color);
