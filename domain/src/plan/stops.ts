import { MAX_ROUTE_STOPS } from '../rules/limits';
import { type PlanContext, starredStops, stopFor } from './plan';
import { PlanRefusal } from './refusal';
import type { PlannedRoute, PlannedStop } from './shapes';

// Each value keeps the time of the tap that set it. A change wins unless it is earlier than that.

/** A missing or future time counts as now. */
export const tapTimeOf = (instant: string | undefined, now: number): number =>
  instant ? Math.max(0, Math.min(Date.parse(instant), now)) : now;

const stopOrBlank = (route: PlannedRoute, saleId: string): PlannedStop =>
  stopFor(route, saleId) ?? {
    saleId,
    status: 'unstarred',
    starSetAt: 0,
    visitedAt: null,
    visitSetAt: 0,
  };

const withStop = (route: PlannedRoute, stop: PlannedStop): PlannedRoute => ({
  ...route,
  stops: stopFor(route, stop.saleId)
    ? route.stops.map(other => (other.saleId === stop.saleId ? stop : other))
    : [...route.stops, stop],
});

/** A new stop goes last. */
export const starStop = (
  route: PlannedRoute,
  saleId: string,
  tappedAt: number,
  { saleOf }: PlanContext,
): PlannedRoute => {
  const stop = stopOrBlank(route, saleId);
  if (tappedAt < stop.starSetAt) {
    return route;
  }
  if (!saleOf(saleId)) {
    throw new PlanRefusal('saleGone');
  }
  const starred: PlannedStop = { ...stop, status: 'starred', starSetAt: tappedAt };
  if (stop.status === 'starred') {
    return withStop(route, starred);
  }
  if (starredStops(route).length >= MAX_ROUTE_STOPS) {
    throw new PlanRefusal('routeFull');
  }
  const others = route.stops.filter(other => other !== stop);
  return { ...route, stops: [...others, starred], optimizedAt: null };
};

export const unstarStop = (route: PlannedRoute, saleId: string, tappedAt: number): PlannedRoute => {
  const stop = stopOrBlank(route, saleId);
  return tappedAt < stop.starSetAt
    ? route
    : withStop(route, { ...stop, status: 'unstarred', starSetAt: tappedAt });
};

export const setStopVisit = (
  route: PlannedRoute,
  saleId: string,
  visitedAt: string | null,
  tappedAt: number,
): PlannedRoute => {
  const stop = stopOrBlank(route, saleId);
  return tappedAt < stop.visitSetAt
    ? route
    : withStop(route, { ...stop, visitedAt, visitSetAt: tappedAt });
};

/** Stops that aren't listed follow the listed ones, in the order that they had. */
export const setStopOrder = (
  route: PlannedRoute,
  stopIds: readonly string[],
  tappedAt: number,
  optimizedAt: string | null,
): PlannedRoute => {
  if (tappedAt < route.orderSetAt) {
    return route;
  }
  const listed = stopIds.flatMap(saleId => stopFor(route, saleId) ?? []);
  const unlisted = route.stops.filter(stop => !listed.includes(stop));
  return { ...route, stops: [...listed, ...unlisted], orderSetAt: tappedAt, optimizedAt };
};
