import {
  addDaysTo,
  type CommunityEvent,
  type EventChange,
  hasPin,
  type OwnSale,
  type SaleChange,
} from '@saturhaul/domain';
import { lightFormat } from 'date-fns/lightFormat';
import type { Posting, PostingPhoto } from '../../types/posting.types';

const SATURDAY = 6;
const DEFAULT_HOURS = { start: '08:00', end: '14:00' };

const EMPTY_POSTING: Posting = {
  title: '',
  address: '',
  pin: null,
  days: [],
  description: '',
  photos: [],
  streetPhotoUri: null,
  kind: 'community',
  visibility: 'public',
  eventId: null,
};

/** Returns the next Saturday whose default hours have not ended, in the device's time zone. */
const getDefaultDate = (now: number): string => {
  const daysUntilSaturday = SATURDAY - new Date(now).getDay();
  const hasEndedToday = daysUntilSaturday === 0 && lightFormat(now, 'HH:mm') >= DEFAULT_HOURS.end;
  return addDaysTo(lightFormat(now, 'yyyy-MM-dd'), hasEndedToday ? 7 : daysUntilSaturday);
};

export const createDefaultPosting = (now: number): Posting => ({
  ...EMPTY_POSTING,
  days: [{ date: getDefaultDate(now), ...DEFAULT_HOURS }],
});

const toRemotePhoto = (uri: string): PostingPhoto => ({ uri, isRemote: true });

export const convertSaleToPosting = (sale: OwnSale): Posting => ({
  title: sale.title,
  address: sale.address,
  pin: hasPin(sale) ? { lat: sale.lat, lng: sale.lng, address: sale.address } : null,
  days: sale.days,
  description: sale.description,
  photos: sale.photoUrls.map(toRemotePhoto),
  streetPhotoUri: sale.streetPhotoUrl,
  kind: sale.kind,
  visibility: sale.visibility,
  eventId: sale.eventId,
});

export const convertEventToPosting = (event: CommunityEvent): Posting => ({
  ...EMPTY_POSTING,
  title: event.name,
  address: event.address,
  pin: { lat: event.lat, lng: event.lng, address: event.address },
  days: event.days,
  description: event.description,
  photos: event.photoUrls.map(toRemotePhoto),
});

const buildCommonBody = (posting: Posting, photoUrls: string[]): Omit<EventChange, 'name'> => ({
  address: posting.address,
  lat: posting.pin?.lat,
  lng: posting.pin?.lng,
  days: posting.days,
  description: posting.description,
  photoUrls,
});

/** `photoUrls` holds the server URL of each of `posting.photos`, in the same order. */
export const buildSaleBody = (posting: Posting, photoUrls: string[]): SaleChange => {
  const streetPhotoIndex = posting.photos.findIndex(({ uri }) => uri === posting.streetPhotoUri);
  return {
    ...buildCommonBody(posting, photoUrls),
    title: posting.title,
    kind: posting.kind,
    visibility: posting.visibility,
    eventId: posting.eventId,
    streetPhotoUrl: photoUrls[streetPhotoIndex] ?? null,
  };
};

export const buildEventBody = (posting: Posting, photoUrls: string[]): EventChange => ({
  ...buildCommonBody(posting, photoUrls),
  name: posting.title,
});

const isLocationField = (name: string): boolean => ['address', 'pin', 'lat', 'lng'].includes(name);

/**
 * Returns a deep copy of the fields of `after` that differ from `before`. The location fields change
 * as a unit, so concurrent edits can't pair one device's address with another's coordinates.
 */
export const getChangedFields = <Fields extends object>(
  before: Fields,
  after: Fields,
): Partial<Fields> => {
  const names = Object.keys(after) as (keyof Fields & string)[];
  const hasChanged = (name: keyof Fields): boolean =>
    JSON.stringify(before[name]) !== JSON.stringify(after[name]);
  const hasLocationChanged = names.filter(isLocationField).some(hasChanged);
  const changedEntries = names
    .filter(name => (isLocationField(name) ? hasLocationChanged : hasChanged(name)))
    .map(name => [name, after[name]]);
  return JSON.parse(JSON.stringify(Object.fromEntries(changedEntries)));
};
