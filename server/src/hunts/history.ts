import type { HistoryList, HistoryPage, User } from '@saturhaul/domain';
import { sql, type AliasedSelectQueryBuilder } from 'kysely';
import { asViewer } from '../auth/access';
import type { Database } from '../db/tables';
import { STORED_SALE, viewSales, visibleTo } from '../sales/read';
import type { Services } from '../services';

const PAGE_SIZE = 50;

type EntriesSubquery = AliasedSelectQueryBuilder<{ saleId: string; at: Date | null }, 'entries'>;

/** One row per sale. `at` is null for a sale that is not on `list`. */
const selectEntries = (db: Database, userId: string, list: HistoryList): EntriesSubquery => {
  const marks = db.selectFrom('marks').where('userId', '=', userId);
  switch (list) {
    case 'viewed':
      return marks.select(['saleId', 'viewedAt as at']).as('entries');
    case 'hidden':
      return marks
        .where('hidden', '=', true)
        .select(['saleId', sql<Date>`to_timestamp(hidden_set_at / 1000.0)`.as('at')])
        .as('entries');
    case 'visited':
      return db
        .selectFrom('routeStops')
        .where('userId', '=', userId)
        .select(eb => ['saleId', eb.fn.max('visitedAt').as('at')])
        .groupBy('saleId')
        .as('entries');
  }
};

/** Sorted by `at`, descending. Includes ended sales, and omits those that `user` may not see. */
export const readHistory = async (
  services: Services,
  user: User,
  list: HistoryList,
  offset: number,
): Promise<HistoryPage> => {
  const { db, clock } = services;
  const viewer = asViewer(user);
  const rows = await db
    .selectFrom('sales')
    .innerJoin(selectEntries(db, user.id, list), 'entries.saleId', 'sales.id')
    .select([...STORED_SALE, 'entries.at'])
    .where('entries.at', 'is not', null)
    .where(visibleTo(viewer, clock.now()))
    .orderBy('entries.at', 'desc')
    .orderBy('sales.id')
    .offset(offset)
    .limit(PAGE_SIZE + 1)
    .$narrowType<{ at: Date }>()
    .execute();
  return {
    entries: rows
      .slice(0, PAGE_SIZE)
      .flatMap(row =>
        viewSales(services, viewer, [row]).map(sale => ({ sale, at: row.at.toISOString() })),
      ),
    nextOffset: rows.length > PAGE_SIZE ? offset + PAGE_SIZE : null,
  };
};
