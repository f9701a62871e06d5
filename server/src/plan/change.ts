import {
  applyMarkChange,
  applyOptimize,
  applyRouteChange,
  EMPTY_PLAN,
  markOf,
  PlanRefusal,
  routeOf,
  type MarkChange,
  type OptimizeRequest,
  type Plan,
  type PlanContext,
  type Route,
  type RouteChange,
  type User,
  type UserSaleMark,
} from '@saturhaul/domain';
import { anyOf } from '../db/anyOf';
import { lockUntilCommit } from '../db/lock';
import { ApiError } from '../errors';
import { inTransaction, type Services } from '../services';
import { loadContext, loadMarks, loadRoutes } from './load';
import { loadRoutePlan } from './read';
import { saveChanges } from './save';

/** One user's changes take turns, and a refused one changes nothing. */
const inTurn = <Result>(
  services: Services,
  user: User,
  work: (transaction: Services) => Promise<Result>,
): Promise<Result> =>
  inTransaction(services, async transaction => {
    await lockUntilCommit(transaction.db, `plan ${user.id}`);
    return work(transaction);
  }).catch((error: unknown) => {
    throw error instanceof PlanRefusal
      ? new ApiError(error.status, error.code, error.message)
      : error;
  });

export const changeMark = (
  services: Services,
  user: User,
  saleId: string,
  change: MarkChange,
): Promise<UserSaleMark> =>
  inTurn(services, user, async tx => {
    const saleAlone = await loadContext(tx, user, EMPTY_PLAN, [saleId]);
    const sale = saleAlone.saleOf(saleId);
    const saleDates = sale?.days.map(day => day.date) ?? [];
    const stopDates = tx.db
      .selectFrom('routeStops')
      .select('date')
      .where(eb => eb.and({ userId: user.id, saleId }));
    const before = {
      marks: await loadMarks(tx, user.id, eb => eb('saleId', '=', saleId)),
      routes: await loadRoutes(tx, user.id, eb =>
        eb('routes.date', '=', anyOf(saleDates)).or('routes.date', 'in', stopDates),
      ),
    };

    // Only a star or check-off needs the other stops. The sale stays as read, to match its routes.
    const touchesRoute = change.starred !== undefined || change.visitedAt !== undefined;
    const others = touchesRoute ? await loadContext(tx, user, before) : saleAlone;
    const context = {
      ...others,
      saleOf: (id: string) => (id === saleId ? sale : others.saleOf(id)),
    };

    const after = applyMarkChange(before, saleId, change, context);
    await saveChanges(tx, user.id, before, after, context);
    const mark = markOf(after, user.id, saleId);
    return sale ? mark : { ...mark, starred: false };
  });

const rewriteRoute = (
  services: Services,
  user: User,
  date: string,
  newSaleIds: readonly string[],
  rewrite: (plan: Plan, context: PlanContext) => Plan,
): Promise<Route> =>
  inTurn(services, user, async tx => {
    const before = await loadRoutePlan(tx, user.id, date);
    const context = await loadContext(tx, user, before, newSaleIds);
    const after = rewrite(before, context);
    await saveChanges(tx, user.id, before, after, context);
    return routeOf(after, user.id, date, context);
  });

export const changeRoute = (
  services: Services,
  user: User,
  date: string,
  change: RouteChange,
): Promise<Route> =>
  rewriteRoute(services, user, date, change.stopIds, (plan, context) =>
    applyRouteChange(plan, date, change, context),
  );

export const optimizeRoute = (
  services: Services,
  user: User,
  request: OptimizeRequest,
): Promise<Route> =>
  rewriteRoute(services, user, request.date, [], (plan, context) =>
    applyOptimize(plan, request, context),
  );
