import {
  endInstant,
  releaseInstant,
  searchableText,
  snapToGrid,
  type SaleChange,
  type StoredSale,
} from '@saturhaul/domain';
import type { Insertable } from 'kysely';
import geohash from 'ngeohash';
import { refuseObscenity } from '../community/contentFilter';
import { invalid } from '../errors';
import { addressKey } from '../geocoding/addressKey';
import { photoName } from '../photos/urls';
import type { SalesTables } from './tables';
import { timeZoneAt } from './timeZone';

/** What a sale's owner sets, and what never changes about it. */
export type SaleFacts = Required<SaleChange> &
  Pick<StoredSale, 'id' | 'ownerId' | 'source' | 'ratingSum' | 'ratingCount' | 'createdAt'>;

export const NO_PIN = {
  lat: null,
  lng: null,
  geohash: null,
  snappedGeohash: null,
  timeZone: null,
  releaseAt: null,
  endsAt: null,
};

const placeOf = (facts: SaleFacts): Pick<StoredSale, keyof typeof NO_PIN> => {
  const { lat, lng, days, source, visibility } = facts;
  if (lat === null && lng === null) {
    return NO_PIN;
  }
  if (lat === null || lng === null) {
    throw invalid(lat === null ? 'lat' : 'lng', 'Give both lat and lng, or neither.');
  }
  const snapped = source === 'detected' ? snapToGrid({ lat, lng }) : null;
  const schedule = { days, timeZone: timeZoneAt(snapped ?? { lat, lng }) };
  return {
    lat,
    lng,
    geohash: geohash.encode(lat, lng),
    snappedGeohash: snapped && geohash.encode(snapped.lat, snapped.lng),
    timeZone: schedule.timeZone,
    releaseAt: visibility === 'release10am' ? new Date(releaseInstant(schedule)) : null,
    endsAt: new Date(endInstant(schedule)),
  };
};

/** Checks the facts, and works out all that follows from them. */
export const toStoredSale = (facts: SaleFacts): StoredSale => {
  const { title, description, address } = facts;
  refuseObscenity({ title, description, address });
  const photos = facts.photoUrls.map(photoName);
  const streetPhoto = facts.streetPhotoUrl === null ? null : photoName(facts.streetPhotoUrl);
  if (streetPhoto !== null && !photos.includes(streetPhoto)) {
    throw invalid('streetPhotoUrl', "Choose the street view from among the sale's photos.");
  }
  return {
    id: facts.id,
    ownerId: facts.ownerId,
    kind: facts.kind,
    source: facts.source,
    title,
    description,
    address,
    days: facts.days,
    visibility: facts.visibility,
    eventId: facts.eventId,
    ratingSum: facts.ratingSum,
    ratingCount: facts.ratingCount,
    createdAt: facts.createdAt,
    removedAt: null,
    photos,
    streetPhoto,
    ...placeOf(facts),
  };
};

export const saleRow = (sale: StoredSale): Insertable<SalesTables['sales']> => ({
  ...sale,
  days: JSON.stringify(sale.days),
  photos: JSON.stringify(sale.photos),
  searchText: searchableText(sale),
  // No look-up by address may lead to a detected sale's exact point.
  addressKey: sale.source === 'detected' ? null : addressKey(sale.address),
});

export const dayRows = ({ id, lat, lng, source, days }: StoredSale): SalesTables['saleDays'][] => {
  if (lat === null || lng === null) {
    return [];
  }
  const shown = source === 'detected' ? snapToGrid({ lat, lng }) : { lat, lng };
  return days.map(({ date }) => ({ saleId: id, date, ...shown, exactLat: lat, exactLng: lng }));
};
