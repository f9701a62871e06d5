import {
  GUEST,
  METERS_PER_DEGREE,
  METERS_PER_MILE,
  metersBetween,
  MINUTE_MS,
  type Point,
} from '@saturhaul/domain';
import { sql, type SqlBool } from 'kysely';
import { lockUntilCommit } from '../../db/lock';
import { visibleTo } from '../../sales/read';
import { inTransaction, type Services } from '../../services';
import { recipients } from './recipients';

// A sale is stamped before its transaction commits, and by another process's clock.
const OVERLAP_MS = 5 * MINUTE_MS;
const MILES_PER_DEGREE = METERS_PER_DEGREE / METERS_PER_MILE;

/** When a sale was last posted, edited or released. It has an index of its own. */
const CHANGED_AT = sql<Date>`greatest(sales.created_at, sales.edited_at, sales.release_at)`;

const findNewMatches = async (
  services: Services,
  since: Date,
  now: number,
): Promise<{ userId: string; saleId: string }[]> => {
  const candidates = await services.db
    .with(
      cte => cte('mentions').materialized(),
      db =>
        db
          .selectFrom('sales')
          // Many people watch for the same word, so each sale's text is searched once for it.
          .innerJoin(db.selectFrom('alerts').select('foldedKeyword').distinct().as('words'), join =>
            join.on(sql<SqlBool>`strpos(sales.search_text, words.folded_keyword) > 0`),
          )
          .select(['id', 'lat', 'lng', 'foldedKeyword', CHANGED_AT.as('changedAt')])
          .where(CHANGED_AT, '>=', since)
          .where(CHANGED_AT, '<=', new Date(now))
          .where('endsAt', '>=', new Date(now))
          .where(visibleTo(GUEST, now))
          .$narrowType<Point>(),
    )
    .selectFrom('mentions')
    .innerJoin('alerts', 'alerts.foldedKeyword', 'mentions.foldedKeyword')
    .select(['mentions.id as saleId', 'mentions.lat as saleLat', 'mentions.lng as saleLng'])
    .select(['alerts.userId', 'alerts.lat', 'alerts.lng', 'alerts.radiusMi'])
    .where(sql<SqlBool>`abs(alerts.lat - mentions.lat) * ${MILES_PER_DEGREE} <= alerts.radius_mi`)
    .whereRef('alerts.createdAt', '<=', 'mentions.changedAt')
    .where('alerts.userId', 'in', recipients(services).select('id'))
    .execute();
  return candidates.filter(
    ({ saleLat, saleLng, ...alert }) =>
      metersBetween(alert, { lat: saleLat, lng: saleLng }) <= alert.radiusMi * METERS_PER_MILE,
  );
};

/**
 * Notes a mail for each sale that has come into view since the last run. Sales that were there
 * before an alert was made only show in the app.
 */
export const queueAlertMails = (services: Services): Promise<void> =>
  inTransaction(services, async transaction => {
    const { db, clock } = transaction;
    await lockUntilCommit(db, 'alert-scan');
    const now = clock.now();
    const { scannedAt } = await db.selectFrom('alertScan').selectAll().executeTakeFirstOrThrow();
    const matches = await findNewMatches(
      transaction,
      new Date(scannedAt.getTime() - OVERLAP_MS),
      now,
    );

    const userIds = matches.map(({ userId }) => userId);
    const saleIds = matches.map(({ saleId }) => saleId);
    await db
      .insertInto('alertMails')
      .columns(['userId', 'saleId', 'dueAt'])
      .expression(
        sql`select *, ${new Date(
          now,
        )}::timestamptz from unnest(${userIds}::uuid[], ${saleIds}::uuid[])`,
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await db
      .updateTable('alertScan')
      .set({ scannedAt: new Date(now) })
      .execute();
  });
