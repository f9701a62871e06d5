import { pathMeters } from '../rules/geo';
import { limitsFor } from '../rules/limits';
import { toIso } from '../rules/time';
import { SAME_LENGTH_METERS } from './order/legs';
import { orderStops } from './order/orderStops';
import { currentRoute, type PlanContext, starredStops, stopFor, withRoute } from './plan';
import { PlanRefusal } from './refusal';
import type { OptimizeRequest, Plan, RouteChange } from './shapes';
import { setStopOrder, starStop, tapTimeOf } from './stops';

/** `PUT /routes/:date`. It never removes a stop. Throws a `PlanRefusal`. */
export const applyRouteChange = (
  plan: Plan,
  date: string,
  { stopIds, orderOnly, changedAt }: RouteChange,
  context: PlanContext,
): Plan => {
  const tappedAt = tapTimeOf(changedAt, context.now);
  let route = currentRoute(plan, date, context);
  for (const saleId of orderOnly ? [] : stopIds) {
    const stop = stopFor(route, saleId);
    // The sender may not know yet that one of its stops is gone, which is no reason to refuse.
    if (!stop || (stop.status !== 'starred' && context.saleOf(saleId))) {
      route = starStop(route, saleId, tappedAt, context);
    }
  }
  return withRoute(plan, date, setStopOrder(route, stopIds, tappedAt, null));
};

export const mayOptimize = (unvisitedStops: number, premium: boolean): boolean =>
  unvisitedStops <= limitsFor(premium).optimizedStops;

/** `POST /routes/optimize`. Visited stops keep their places. Throws a `PlanRefusal`. */
export const applyOptimize = (
  plan: Plan,
  { date, start, changedAt }: OptimizeRequest,
  context: PlanContext,
): Plan => {
  const route = currentRoute(plan, date, context);
  const stops = starredStops(route);
  const manual = stops.flatMap(stop => (stop.visitedAt ? [] : context.saleOf(stop.saleId) ?? []));
  if (!mayOptimize(manual.length, context.premium)) {
    throw new PlanRefusal('premiumOptimize');
  }

  const shortest = orderStops(start, manual).map(index => manual[index]);
  const saving = pathMeters([start, ...manual]) - pathMeters([start, ...shortest]);
  const unvisited = saving > SAME_LENGTH_METERS ? shortest : manual;
  let next = 0;
  const stopIds = stops.map(stop => (stop.visitedAt ? stop.saleId : unvisited[next++].id));

  const tappedAt = tapTimeOf(changedAt, context.now);
  return withRoute(plan, date, setStopOrder(route, stopIds, tappedAt, toIso(context.now)));
};
