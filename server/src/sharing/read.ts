import { HOUR_MS, toIso, type SharedRoute, type Viewer } from '@saturhaul/domain';
import { notFound } from '../errors';
import { STORED_SALE, viewSales } from '../sales/read';
import type { Services } from '../services';

const TOKEN_PATTERN = /^[0-9a-f]+$/;

const WESTMOST_UTC_OFFSET_MS = -12 * HOUR_MS;

/**
 * A link expires once its route's date has ended in every time zone. The app shows no past route,
 * so the sharer could no longer revoke it.
 */
const findRouteKey = async (
  { db, clock }: Services,
  token: string,
): Promise<{ userId: string; date: string } | undefined> => {
  if (!TOKEN_PATTERN.test(token)) {
    return undefined;
  }
  return db
    .selectFrom('routes')
    .select(['userId', 'date'])
    .where('shareToken', '=', token)
    .where('date', '>=', toIso(clock.now() + WESTMOST_UTC_OFFSET_MS).slice(0, 10))
    .executeTakeFirst();
};

/** Returns the route's current public stops. Throws a 404 for an unknown, revoked or expired `token`. */
export const readSharedRoute = async (
  services: Services,
  { premium }: Viewer,
  token: string,
): Promise<SharedRoute> => {
  const routeKey = await findRouteKey(services, token);
  if (!routeKey) {
    throw notFound('This link has ended or is incomplete. Ask for a new one.');
  }
  const storedSales = await services.db
    .selectFrom('routeStops')
    .innerJoin('sales', 'sales.id', 'routeStops.saleId')
    .select(STORED_SALE)
    .where(eb => eb.and({ ...routeKey, status: 'starred' }))
    .orderBy('position')
    .execute();
  // `userId` is null so that a sharer who opens the link sees the same stops as its recipients.
  const stops = viewSales(services, { userId: null, premium }, storedSales);
  return { date: routeKey.date, stops };
};
