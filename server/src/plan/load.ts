import { starredSaleIds, type Plan, type PlanContext, type User } from '@saturhaul/domain';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { asViewer } from '../auth/access';
import type { Tables } from '../db/tables';
import { loadSales } from '../sales/read';
import type { Services } from '../services';

export type Filter<Table extends keyof Tables> = ExpressionOrFactory<Tables, Table, SqlBool>;

export const loadMarks = async (
  { db }: Services,
  userId: string,
  which: Filter<'marks'>,
): Promise<Plan['marks']> => {
  const rows = await db
    .selectFrom('marks')
    .select(['saleId', 'color', 'note', 'hidden', 'viewedAt'])
    .select(['colorSetAt', 'noteSetAt', 'hiddenSetAt'])
    .where('userId', '=', userId)
    .where(which)
    .execute();
  return Object.fromEntries(
    rows.map(({ saleId, viewedAt, ...mark }) => [
      saleId,
      { ...mark, viewedAt: viewedAt && viewedAt.toISOString() },
    ]),
  );
};

/** One statement, so that a route and its stops are from the same moment. */
export const loadRoutes = async (
  { db }: Services,
  userId: string,
  which: Filter<'routes'>,
): Promise<Plan['routes']> => {
  const rows = await db
    .selectFrom('routes')
    .where('routes.userId', '=', userId)
    .where(which)
    .leftJoin('routeStops as stop', join =>
      join.onRef('stop.userId', '=', 'routes.userId').onRef('stop.date', '=', 'routes.date'),
    )
    .select(['routes.date', 'optimizedAt', 'orderSetAt', 'shareToken'])
    .select(['saleId', 'status', 'starSetAt', 'visitedAt', 'visitSetAt'])
    .$narrowType<{ saleId: string; starSetAt: number; visitSetAt: number }>()
    .orderBy('position')
    .execute();

  const routes: Plan['routes'] = {};
  for (const { date, optimizedAt, orderSetAt, shareToken, status, visitedAt, ...stop } of rows) {
    routes[date] ??= {
      stops: [],
      optimizedAt: optimizedAt && optimizedAt.toISOString(),
      orderSetAt,
      shareToken,
    };
    if (status) {
      routes[date].stops.push({ ...stop, status, visitedAt: visitedAt && visitedAt.toISOString() });
    }
  }
  return routes;
};

/** Knows the plan's stops, and any other sales named, only as this user may see them. */
export const loadContext = async (
  services: Services,
  user: User,
  plan: Plan,
  otherSaleIds: readonly string[] = [],
): Promise<PlanContext> => {
  const saleIds = [...starredSaleIds(plan), ...otherSaleIds];
  const sales = await loadSales(services, asViewer(user), saleIds);
  return { now: services.clock.now(), premium: user.premium, saleOf: saleId => sales.get(saleId) };
};
