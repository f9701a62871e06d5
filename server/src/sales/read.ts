import {
  hasPin,
  isReleased,
  viewSale,
  type OwnSale,
  type Sale,
  type StoredSale,
  type Viewer,
  type Viewing,
} from '@saturhaul/domain';
import { expressionBuilder, type Expression, type SqlBool } from 'kysely';
import { anyOf } from '../db/anyOf';
import type { Tables } from '../db/tables';
import { ApiError, forbidden, notFound } from '../errors';
import { photoBase } from '../photos/urls';
import type { Services } from '../services';

/** Selecting these gives a `StoredSale`. */
export const STORED_SALE = [
  'sales.id',
  'sales.ownerId',
  'sales.kind',
  'sales.source',
  'sales.title',
  'sales.description',
  'sales.address',
  'sales.lat',
  'sales.lng',
  'sales.geohash',
  'sales.snappedGeohash',
  'sales.timeZone',
  'sales.days',
  'sales.photos',
  'sales.streetPhoto',
  'sales.visibility',
  'sales.releaseAt',
  'sales.endsAt',
  'sales.eventId',
  'sales.ratingSum',
  'sales.ratingCount',
  'sales.createdAt',
  'sales.removedAt',
] as const;

/** Narrows a query on `sales` to what `viewSales` lets through, so that limits and counts are right. */
export const visibleTo = ({ userId, premium }: Viewer, now: number): Expression<SqlBool> => {
  const eb = expressionBuilder<Tables, 'sales'>();
  return eb.and([
    // Neither a draft nor a removed sale has a pin.
    eb('sales.lat', 'is not', null),
    eb.or([
      eb('sales.visibility', '=', 'public'),
      eb('sales.releaseAt', '<=', new Date(now)),
      eb('sales.ownerId', '=', userId),
    ]),
    premium
      ? eb.lit(true)
      : eb('sales.source', '<>', 'detected').or('sales.snappedGeohash', 'is not', null),
  ]);
};

const viewingBy = ({ clock, settings }: Services, viewer: Viewer): Viewing => ({
  viewer,
  now: clock.now(),
  photoBase: photoBase(settings),
});

/** The sales that the viewer may see and that have a pin, in the order given. */
export const viewSales = (
  services: Services,
  viewer: Viewer,
  stored: readonly StoredSale[],
): Sale[] => {
  const viewing = viewingBy(services, viewer);
  return stored
    .map(sale => viewSale(sale, viewing))
    .filter((sale): sale is Sale => sale !== null && hasPin(sale));
};

/** For a sale that has an owner and is not removed. */
export const viewAsOwner = (services: Services, stored: StoredSale): OwnSale =>
  viewSale(stored, viewingBy(services, { userId: stored.ownerId, premium: false })) as OwnSale;

const selectSales = ({ db }: Services) => db.selectFrom('sales').select(STORED_SALE);

/** By id. Unknown, removed and draft sales are left out, as are those hidden from the viewer. */
export const loadSales = async (
  services: Services,
  viewer: Viewer,
  ids: readonly string[],
): Promise<Map<string, Sale>> => {
  const stored = await selectSales(services).where('id', '=', anyOf(ids)).execute();
  return new Map(viewSales(services, viewer, stored).map(sale => [sale.id, sale]));
};

/** A sale that is hidden from the caller answers like one that never was. */
const missingSale = (stored: StoredSale | undefined): ApiError =>
  stored?.removedAt && isReleased(stored, stored.removedAt.getTime())
    ? new ApiError(404, 'sale_removed', 'This sale was removed by the seller.')
    : notFound("This sale isn't available.");

/** The sale as the viewer sees it, their own draft included, or else a 404. */
export const requireSale = async (
  services: Services,
  viewer: Viewer,
  id: string,
): Promise<Sale | OwnSale> => {
  const stored = await selectSales(services).where('id', '=', id).executeTakeFirst();
  const sale = stored && viewSale(stored, viewingBy(services, viewer));
  if (!sale) {
    throw missingSale(stored);
  }
  return sale;
};

/** The user's own sale. Another's is a 403 where they can see it, and otherwise a 404. */
export const requireOwnSale = async (
  services: Services,
  userId: string,
  id: string,
): Promise<OwnSale> => {
  const sale = await requireSale(services, { userId, premium: false }, id);
  if (!('streetPhotoUrl' in sale)) {
    throw forbidden('Only the person who added this sale can do that.');
  }
  return sale;
};

/** Newest first, with drafts and ended sales. */
export const listOwnSales = async (services: Services, userId: string): Promise<OwnSale[]> => {
  const stored = await selectSales(services)
    .where('ownerId', '=', userId)
    .where('removedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return stored.map(sale => viewAsOwner(services, sale));
};
