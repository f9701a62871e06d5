import { GUEST, hasPin, type Sale, type Viewer } from '@saturhaul/domain';
import { photoBase } from '../photos/urls';
import type { Services } from '../services';
import { metersFrom } from './area';
import { requireSale, visibleTo } from './read';
import { notBlockedBy } from './search';

// An address key leaves the town out, so the two pins have to agree as well.
const SAME_HOUSE_METERS = 150;

const photoFromEarlierSale = async (
  { db, clock }: Services,
  viewer: Viewer,
  sale: Sale,
  addressKey: string,
): Promise<string | null> => {
  const earlier = await db
    .selectFrom('sales')
    .select('streetPhoto')
    .where('addressKey', '=', addressKey)
    .where('streetPhoto', 'is not', null)
    .where('createdAt', '<=', new Date(sale.createdAt))
    .where(metersFrom({ lat: 'lat', lng: 'lng' }, sale), '<=', SAME_HOUSE_METERS)
    .where(visibleTo(GUEST, clock.now()))
    .where(notBlockedBy(viewer))
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  return earlier?.streetPhoto ?? null;
};

/** The address of the seller's view from the street, else that of an earlier public sale there. */
export const findStreetView = async (
  services: Services,
  viewer: Viewer,
  id: string,
): Promise<string | null> => {
  const sale = await requireSale(services, viewer, id);
  const { streetPhoto, addressKey } = await services.db
    .selectFrom('sales')
    .select(['streetPhoto', 'addressKey'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const photo =
    !streetPhoto && addressKey && hasPin(sale)
      ? await photoFromEarlierSale(services, viewer, sale, addressKey)
      : streetPhoto;
  return photo && photoBase(services.settings) + photo;
};
