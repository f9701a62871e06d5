import { GUEST, type LinkedRoute, type User } from '@saturhaul/domain';
import { randomToken } from '../auth/secrets';
import { readRoute } from '../plan/read';
import { loadSales } from '../sales/read';
import type { Services } from '../services';

/** Idempotent: a route keeps its `shareToken` until `revokeRouteLink` clears it. */
export const createRouteLink = async (
  services: Services,
  user: User,
  date: string,
): Promise<LinkedRoute> => {
  const { db, clock } = services;
  const { shareToken } = await db
    .insertInto('routes')
    .values({ userId: user.id, date, shareToken: randomToken(), updatedAt: new Date(clock.now()) })
    .onConflict(conflict =>
      conflict.columns(['userId', 'date']).doUpdateSet(eb => ({
        shareToken: eb.fn.coalesce('routes.shareToken', 'excluded.shareToken'),
      })),
    )
    .returning('shareToken')
    .$narrowType<{ shareToken: string }>()
    .executeTakeFirstOrThrow();
  const route = await readRoute(services, user, date);
  const publicSales = await loadSales(services, GUEST, route.stopIds);
  return { ...route, shareToken, omittedStopCount: route.stopIds.length - publicSales.size };
};

export const revokeRouteLink = async (
  { db }: Services,
  userId: string,
  date: string,
): Promise<void> => {
  await db
    .updateTable('routes')
    .set({ shareToken: null })
    .where(eb => eb.and({ userId, date }))
    .execute();
};
