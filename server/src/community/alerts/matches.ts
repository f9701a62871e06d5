import { METERS_PER_MILE, ROUNDING_GRID_METERS, DAY_MS, toIso, type Sale } from '@saturhaul/domain';
import { sql, type Selectable, type SqlBool } from 'kysely';
import { anyOf } from '../../db/anyOf';
import { inBoxAround, metersFrom } from '../../sales/area';
import { STORED_SALE, viewSales, visibleTo } from '../../sales/read';
import { notBlockedBy } from '../../sales/search';
import type { Services } from '../../services';
import type { CommunityTables } from '../tables';

export type AlertRow = Selectable<CommunityTables['alerts']>;

const INDEXED_POINT = { lat: 'saleDays.lat', lng: 'saleDays.lng' };
const PIN = { lat: 'sales.lat', lng: 'sales.lng' };

export const alertsOf = ({ db }: Services, userId: string): Promise<AlertRow[]> =>
  db
    .selectFrom('alerts')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('foldedKeyword')
    .execute();

const isNear = (alert: AlertRow) =>
  inBoxAround(INDEXED_POINT, alert, alert.radiusMi * METERS_PER_MILE + ROUNDING_GRID_METERS);

const isMatch = (alert: AlertRow) => sql<SqlBool>`(
  strpos(sales.search_text, ${alert.foldedKeyword}) > 0
  and ${metersFrom(PIN, alert)} <= ${alert.radiusMi * METERS_PER_MILE}
)`;

/** Others' sales that match one of a subscriber's alerts and that they may see now, newest first. */
export const matchingSales = async (
  services: Services,
  alerts: AlertRow[],
  scope: { limit: number } | { among: string[] },
): Promise<Sale[]> => {
  if (alerts.length === 0) {
    return [];
  }
  const { db, clock } = services;
  const now = clock.now();
  const viewer = { userId: alerts[0].userId, premium: true };
  const matches = db
    .selectFrom('sales')
    .select(STORED_SALE)
    .where(eb => eb.or(alerts.map(isMatch)))
    .where('endsAt', '>=', new Date(now))
    .where('ownerId', 'is distinct from', viewer.userId)
    .where(visibleTo(viewer, now))
    .where(notBlockedBy(viewer))
    .orderBy(sql`greatest(created_at, release_at)`, 'desc')
    .orderBy('id');

  const upcomingNearby = db
    .selectFrom('saleDays')
    .select('saleId')
    // West of Greenwich it can still be yesterday.
    .where('date', '>=', toIso(now - DAY_MS).slice(0, 10))
    .where(eb => eb.or(alerts.map(isNear)));
  const query =
    'among' in scope
      ? matches.where('id', '=', anyOf(scope.among))
      : matches.where('id', 'in', upcomingNearby).limit(scope.limit);
  return viewSales(services, viewer, await query.execute());
};
