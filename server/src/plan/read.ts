import {
  DAY_MS,
  routeOf,
  snapshotOf,
  toIso,
  type Plan,
  type PlanSnapshot,
  type Route,
  type User,
} from '@saturhaul/domain';
import type { Services } from '../services';
import { loadContext, loadMarks, loadRoutes } from './load';

const ROUTE_STAYS_ON_PHONE_MS = 7 * DAY_MS;

export const loadRoutePlan = async (
  services: Services,
  userId: string,
  date: string,
): Promise<Plan> => ({
  marks: {},
  routes: await loadRoutes(services, userId, eb => eb('routes.date', '=', date)),
});

/** A date without stars has an empty route. */
export const readRoute = async (services: Services, user: User, date: string): Promise<Route> => {
  const plan = await loadRoutePlan(services, user.id, date);
  return routeOf(plan, user.id, date, await loadContext(services, user, plan));
};

/** Leaves out marks that only record a view, and routes that are over and untouched for a week. */
export const readSnapshot = async (services: Services, user: User): Promise<PlanSnapshot> => {
  const since = services.clock.now() - ROUTE_STAYS_ON_PHONE_MS;
  const [marks, routes] = await Promise.all([
    loadMarks(services, user.id, eb =>
      eb(eb.fn('greatest', ['colorSetAt', 'noteSetAt', 'hiddenSetAt']), '>', 0),
    ),
    loadRoutes(services, user.id, eb =>
      eb('routes.date', '>=', toIso(since).slice(0, 10)).or('updatedAt', '>=', new Date(since)),
    ),
  ]);
  return snapshotOf({ marks, routes }, await loadContext(services, user, { marks, routes }));
};
