import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { endInstant, hasPin, matchesKeyword, type Sale } from '@saturhaul/domain';
import { shallowEqual } from 'react-redux';
import { salesService } from '../../services/sales.service';
import type { RootState } from '../../types/store.types';
import { selectNow } from '../clock/clock.slice';
import { selectMarks, selectRouteSales, selectRouteStops } from '../plan';
import { selectBrowsedDate, selectKeyword } from './filters.slice';

// A tick or a note leaves the same sales, and must not make the map cluster them again.
const SAME_SALES_SAME_LIST = {
  memoize: lruMemoize,
  memoizeOptions: { resultEqualityCheck: shallowEqual },
};

const selectShowHidden = (state: RootState): boolean => state.filters.showHidden;
const selectOwnSalesQuery = salesService.endpoints.ownSales.select();

const byId = (sales: Sale[]): Map<string, Sale> => new Map(sales.map(sale => [sale.id, sale]));

const stillOnAndMatching = (sales: readonly Sale[], keyword: string, now: number): Sale[] =>
  sales.filter(sale => endInstant(sale) >= now && (!keyword || matchesKeyword(sale, keyword)));

const notHidden = (
  sales: Sale[],
  marks: ReturnType<typeof selectMarks>,
  showHidden: boolean,
): Sale[] => (showHidden ? sales : sales.filter(sale => !marks[sale.id]?.hidden));

const selectLoadedSales = createSelector(
  [(state: RootState) => state.results.last.sales, selectKeyword, selectNow],
  stillOnAndMatching,
  SAME_SALES_SAME_LIST,
);

/** What the search found, without the sales that the user hid. */
export const selectFoundSales = createSelector(
  [selectLoadedSales, selectMarks, selectShowHidden],
  notHidden,
  SAME_SALES_SAME_LIST,
);

export const selectHiddenCount = createSelector(
  [selectLoadedSales, selectMarks],
  (sales, marks) => sales.length - notHidden(sales, marks, false).length,
);

/** The found sales and the user's own, which show whatever the day and radius. */
export const selectMappedSales = createSelector(
  [
    selectLoadedSales,
    (state: RootState) => selectOwnSalesQuery(state).data,
    selectNow,
    selectMarks,
    selectShowHidden,
  ],
  (loaded, ownSales, now, marks, showHidden) => {
    const own = stillOnAndMatching(ownSales?.filter(hasPin) ?? [], '', now);
    return notHidden([...byId([...loaded, ...own]).values()], marks, showHidden);
  },
  SAME_SALES_SAME_LIST,
);

export const selectBrowsedStops = (state: RootState): ReturnType<typeof selectRouteStops> =>
  selectRouteStops(state, selectBrowsedDate(state));

/** By id, with the day's route stops, which show whatever the search. */
export const selectSalesOnMap = createSelector(
  [selectMappedSales, selectBrowsedStops],
  (mapped, stops) => byId([...stops.map(stop => stop.sale), ...mapped]),
);

/** The copy of a sale that the phone already holds. */
export const selectSavedSale = (state: RootState, saleId: string): Sale | undefined =>
  selectRouteSales(state)[saleId] ??
  selectSalesOnMap(state).get(saleId) ??
  state.results.last.sales.find(sale => sale.id === saleId);
