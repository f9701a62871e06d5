import { snapToGrid } from '../rules/geo';
import { limitsFor } from '../rules/limits';
import { hasPin, type OwnSale, type Sale } from '../shapes/sale';
import type { StoredSale } from './storedSale';

export interface Viewer {
  userId: string | null;
  premium: boolean;
}

export const GUEST: Viewer = { userId: null, premium: false };

export interface Viewing {
  viewer: Viewer;
  now: number;
  /** What goes before a photo's file name to make its address. */
  photoBase: string;
}

/** Whether the owner's choice shows the sale to everybody by now. */
export const isReleased = (
  { visibility, releaseAt }: Pick<StoredSale, 'visibility' | 'releaseAt'>,
  now: number,
): boolean => visibility === 'public' || (releaseAt !== null && releaseAt.getTime() <= now);

const statusOf = ({ removedAt, endsAt }: StoredSale, now: number): Sale['status'] => {
  if (removedAt) {
    return 'removed';
  }
  if (!endsAt) {
    return 'draft';
  }
  return now > endsAt.getTime() ? 'ended' : 'live';
};

const rounded = (sale: Sale, geohash: string): Sale => {
  const { lat, lng } = snapToGrid(sale);
  const address = `Near ${lat.toFixed(3)}, ${lng.toFixed(3)}`;
  return { ...sale, lat, lng, geohash, address, approximate: true };
};

/** What one viewer may see of a sale, or null. Only its owner gets a draft, or an `OwnSale`. */
export const viewSale = (
  stored: StoredSale,
  { viewer, now, photoBase }: Viewing,
): Sale | OwnSale | null => {
  const own = stored.ownerId !== null && stored.ownerId === viewer.userId;
  const status = statusOf(stored, now);
  if (status === 'removed' || !(own || isReleased(stored, now))) {
    return null;
  }

  const { visiblePhotos } = limitsFor(own || viewer.premium);
  // Fields are named one by one, so that a new column stays hidden until it is listed here.
  const sale = {
    id: stored.id,
    ownerId: stored.ownerId,
    kind: stored.kind,
    source: stored.source,
    title: stored.title,
    description: stored.description,
    address: stored.address,
    lat: stored.lat,
    lng: stored.lng,
    geohash: stored.geohash,
    timeZone: stored.timeZone,
    approximate: false,
    days: stored.days,
    photoUrls: stored.photos.slice(0, visiblePhotos).map(photo => photoBase + photo),
    photoCount: stored.photos.length,
    visibility: stored.visibility,
    releaseAt: stored.releaseAt && stored.releaseAt.toISOString(),
    eventId: stored.eventId,
    status,
    ratingSum: stored.ratingSum,
    ratingCount: stored.ratingCount,
    createdAt: stored.createdAt.toISOString(),
  } as Sale | OwnSale;

  if (own) {
    return { ...sale, streetPhotoUrl: stored.streetPhoto && photoBase + stored.streetPhoto };
  }
  if (!hasPin(sale)) {
    return null;
  }
  if (stored.source !== 'detected' || viewer.premium) {
    return sale;
  }
  return stored.snappedGeohash ? rounded(sale, stored.snappedGeohash) : null;
};
