import { anyOf } from '../db/anyOf';
import { sweepPhotos } from '../photos/sweep';
import { inTransaction, type Services } from '../services';
import { requireOwnSale } from './read';
import { NO_PIN } from './rows';

const ERASED = {
  ...NO_PIN,
  title: '',
  description: '',
  searchText: '',
  address: '',
  addressKey: null,
  photos: '[]',
  streetPhoto: null,
  eventId: null,
};

/**
 * Removes sales whoever owns them. An empty row stays behind for each, so that routes can say
 * "removed by seller" and a late repeat of the first save can't bring the sale back.
 */
export const eraseSales = (services: Services, ids: readonly string[]): Promise<void> =>
  inTransaction(services, async ({ db, clock }) => {
    await db
      .updateTable('sales')
      .set(eb => ({ ...ERASED, releaseAt: eb.ref('releaseAt'), removedAt: new Date(clock.now()) }))
      .where('id', '=', anyOf(ids))
      .where('removedAt', 'is', null)
      .execute();
    for (const table of ['saleDays', 'photoUses', 'listingStats'] as const) {
      await db.deleteFrom(table).where('saleId', '=', anyOf(ids)).execute();
    }
  });

/** The owner's delete. A repeat does no harm. */
export const deleteSale = async (
  services: Services,
  ownerId: string,
  id: string,
): Promise<void> => {
  const own = await services.db
    .selectFrom('sales')
    .select('id')
    .where(eb => eb.and({ id, ownerId }))
    .executeTakeFirst();
  const sale = own ?? (await requireOwnSale(services, ownerId, id));
  await eraseSales(services, [sale.id]);
  await sweepPhotos(services, { ownerId });
};
