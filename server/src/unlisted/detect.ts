import {
  cellIdOf,
  cellIdsAround,
  clockTimeIn,
  dateIn,
  metersBetween,
  ROUNDING_GRID_METERS,
  SAME_SALE_METERS,
  type Point,
  type Viewer,
} from '@saturhaul/domain';
import { inBoxAround } from '../sales/area';
import { createDetectedSale } from '../sales/create';
import { visibleTo } from '../sales/read';
import type { Services } from '../services';

/** Sees every detected sale and no private one, which a missing detection would give away. */
const ANY_SUBSCRIBER: Viewer = { userId: null, premium: true };
const SHOWN_POINT = { lat: 'saleDays.lat', lng: 'saleDays.lng' };

const publicSalesAround = ({ db, clock }: Services, spot: Point, date: string) =>
  db
    .selectFrom('saleDays')
    .innerJoin('sales', 'sales.id', 'saleDays.saleId')
    .select(['sales.id', 'source', 'snappedGeohash', 'exactLat as lat', 'exactLng as lng'])
    .where('saleDays.date', '=', date)
    .where(inBoxAround(SHOWN_POINT, spot, SAME_SALE_METERS + ROUNDING_GRID_METERS))
    .where(visibleTo(ANY_SUBSCRIBER, clock.now()))
    .execute();

/**
 * Puts a sale where shoppers gathered, unless the map has one there. The transaction must hold the
 * locks on the cells around the spot.
 *
 * Whether free viewers get a new marker depends only on the cells of the markers that they have.
 * If it depended on an exact point, made-up pings could feel their way to it. So a further sale in
 * or at the edge of such a cell gets no rounded point, and shows only with premium.
 */
export const detectSaleAt = async (
  transaction: Services,
  spot: Point,
  seenAt: number,
  timeZone: string,
): Promise<void> => {
  const { db } = transaction;
  const date = dateIn(timeZone, seenAt);
  const around = await publicSalesAround(transaction, spot, date);
  const beside = around.filter(sale => metersBetween(sale, spot) <= SAME_SALE_METERS);
  const cellIds = cellIdsAround(spot, SAME_SALE_METERS);
  const isCircled = around.some(sale => sale.snappedGeohash && cellIds.includes(cellIdOf(sale)));
  if (beside.some(sale => isCircled || sale.source !== 'detected')) {
    return;
  }

  // A premium-only sale that turns out to reach past the edge starts afresh, under the same id.
  const twinId = beside.at(0)?.id;
  if (twinId) {
    await db.deleteFrom('sales').where('id', '=', twinId).execute();
  }
  const id = await createDetectedSale(transaction, {
    ...spot,
    id: twinId,
    title: 'Spotted by shoppers',
    description: 'Nobody listed this, but several shoppers stopped here today.',
    address: `${spot.lat.toFixed(5)}, ${spot.lng.toFixed(5)}`,
    // The full hour, so that the sale doesn't tell when one shopper came.
    days: [{ date, start: `${clockTimeIn(timeZone, seenAt).slice(0, 2)}:00`, end: '23:59' }],
  });
  if (isCircled) {
    await db.updateTable('sales').set({ snappedGeohash: null }).where('id', '=', id).execute();
  }
};
