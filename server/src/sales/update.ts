import type { OwnSale, SaleChange } from '@saturhaul/domain';
import { checkEventJoin } from '../events/checkJoin';
import { attachPhotos } from '../photos/attach';
import { inTransaction, type Services } from '../services';
import { requireOwnSale, viewAsOwner } from './read';
import { dayRows, saleRow, toStoredSale } from './rows';

const withChange = (before: OwnSale, change: SaleChange): OwnSale => {
  const given = Object.entries(change).filter(([, value]) => value !== undefined);
  const { photoUrls = before.photoUrls } = change;
  // Taking away the photo that was the street view takes the mark with it.
  const streetPhotoUrl = photoUrls.find(url => url === before.streetPhotoUrl) ?? null;
  return { ...before, streetPhotoUrl, ...Object.fromEntries(given) };
};

/** The transaction must hold the lock on the sale's row. */
export const rewriteSale = async (
  transaction: Services,
  ownerId: string,
  id: string,
  change: SaleChange,
): Promise<OwnSale> => {
  const { db } = transaction;
  const before = await requireOwnSale(transaction, ownerId, id);
  const sale = toStoredSale({
    ...withChange(before, change),
    id,
    createdAt: new Date(before.createdAt),
  });
  if (sale.eventId && sale.eventId !== before.eventId) {
    await checkEventJoin(transaction, [sale]);
  }
  if (change.photoUrls) {
    await attachPhotos(transaction, ownerId, { saleId: id }, change.photoUrls);
  }

  await db.updateTable('sales').set(saleRow(sale)).where('id', '=', id).execute();
  await db.deleteFrom('saleDays').where('saleId', '=', id).execute();
  if (sale.lat !== null) {
    await db.insertInto('saleDays').values(dayRows(sale)).execute();
  }
  return viewAsOwner(transaction, sale);
};

/** Changes only the fields given. */
export const updateSale = (
  services: Services,
  ownerId: string,
  id: string,
  change: SaleChange,
): Promise<OwnSale> =>
  inTransaction(services, async transaction => {
    // This also locks the row, so two edits of different fields both hold.
    await transaction.db
      .updateTable('sales')
      .set({ editedAt: new Date(services.clock.now()) })
      .where(eb => eb.and({ id, ownerId }))
      .execute();
    return rewriteSale(transaction, ownerId, id, change);
  });
