import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  EMPTY_MARK,
  EMPTY_ROUTE,
  type Plan,
  type PlannedMark,
  type PlannedRoute,
  removedStops,
  type Sale,
  starredStops,
  stopFor,
} from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { selectUserId } from '../session/session.slice';
import { type AccountPlan, EMPTY_ACCOUNT_PLAN, type RefusedChange } from './accountPlan';
import { kindOf, type SalesById } from './outbox';

export interface RouteStop {
  sale: Sale;
  number: number;
  visited: boolean;
}

export const selectAccountPlan = (state: RootState): AccountPlan =>
  state.plan.saved.byUserId[selectUserId(state) ?? ''] ?? EMPTY_ACCOUNT_PLAN;

export const selectMarks = (state: RootState): Plan['marks'] => selectAccountPlan(state).marks;

export const selectMark = (state: RootState, saleId: string): PlannedMark =>
  selectMarks(state)[saleId] ?? EMPTY_MARK;

export const selectRouteSales = (state: RootState): SalesById => selectAccountPlan(state).sales;

export const selectRoute = (state: RootState, date: string): PlannedRoute =>
  selectAccountPlan(state).routes[date] ?? EMPTY_ROUTE;

export const selectIsStarred = (state: RootState, saleId: string, date: string): boolean =>
  stopFor(selectRoute(state, date), saleId)?.status === 'starred';

export const selectShareToken = (state: RootState, date: string): string | null =>
  selectRoute(state, date).shareToken;

const toRouteStop = weakMapMemoize(
  (sale: Sale, number: number, visited: boolean): RouteStop => ({ sale, number, visited }),
);

export const selectRouteStops = createSelector([selectRoute, selectRouteSales], (route, sales) =>
  starredStops(route).map(({ saleId, visitedAt }, index) =>
    toRouteStop(sales[saleId], index + 1, visitedAt !== null),
  ),
);

export const selectUnvisitedStops = createSelector([selectRouteStops], stops =>
  stops.filter(stop => !stop.visited),
);

export const selectRemovedStops = createSelector(
  [selectRoute, (state: RootState) => selectAccountPlan(state).removedTitles],
  (route, titles) => removedStops(route).map(({ saleId }) => ({ saleId, title: titles[saleId] })),
);

/** The dates whose routes have something to show, earliest first. */
export const selectRouteDates = createSelector(
  [(state: RootState) => selectAccountPlan(state).routes],
  routes =>
    Object.keys(routes)
      .filter(date => routes[date].stops.some(stop => stop.status !== 'unstarred'))
      .sort(),
);

export const selectLeavingTime = (state: RootState, date: string): string | undefined =>
  selectAccountPlan(state).leavingTimes[date];

export const selectHasPulled = (state: RootState): boolean => selectAccountPlan(state).pulled;

export const selectRefusedChanges = (state: RootState): RefusedChange[] =>
  selectAccountPlan(state).refused;

export const selectWaitingCount = createSelector(
  [(state: RootState) => selectAccountPlan(state).outbox],
  outbox => outbox.filter(kindOf).length,
);
