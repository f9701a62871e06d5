import {
  dateIn,
  defaultVisibility,
  endInstant,
  FREE_LIMITS,
  hasPin,
  isFreeSearchDate,
  matchesKeyword,
  MAX_SEARCH_RESULTS,
  METERS_PER_MILE,
  metersBetween,
  type NewSale,
  releaseInstant,
  type SaleSearch,
  type StoredSale,
  type Viewer,
  viewSale,
} from '@saturhaul/domain';
import { randomUUID } from 'node:crypto';
import { Refusal } from './refusal';

export const TIME_ZONE = 'America/Chicago';

export const createMemorySales = (now: () => number) => {
  const stored = new Map<string, StoredSale>();

  const view = (id: string, viewer: Viewer) => {
    const sale = stored.get(id);
    return (sale && viewSale(sale, { viewer, now: now(), photoBase: '' })) ?? undefined;
  };
  const viewAll = (viewer: Viewer) => [...stored.keys()].flatMap(id => view(id, viewer) ?? []);

  return {
    view,
    viewAll,

    save(ownerId: string, { id = randomUUID(), photoUrls = [], ...fields }: NewSale) {
      const schedule = { days: fields.days, timeZone: TIME_ZONE };
      const visibility = fields.visibility ?? defaultVisibility(fields.source);
      stored.set(id, {
        description: '',
        lat: null,
        lng: null,
        eventId: null,
        ...fields,
        ...schedule,
        id,
        ownerId,
        visibility,
        geohash: '',
        snappedGeohash: null,
        photos: photoUrls,
        streetPhoto: null,
        ratingSum: 0,
        ratingCount: 0,
        releaseAt: visibility === 'release10am' ? new Date(releaseInstant(schedule)) : null,
        endsAt: new Date(endInstant(schedule)),
        removedAt: null,
        createdAt: new Date(now()),
      });
      return view(id, { userId: ownerId, premium: false })!;
    },

    remove: (id: string) => stored.delete(id),

    search(viewer: Viewer, search: SaleSearch) {
      const today = dateIn(TIME_ZONE, now());
      const { radiusMi, date = today, q = '' } = search;
      if (!viewer.premium && (radiusMi > FREE_LIMITS.radiusMi || !isFreeSearchDate(date, today))) {
        throw new Refusal(402, 'premium_required');
      }
      const found = viewAll(viewer)
        .filter(hasPin)
        .filter(sale => sale.status === 'live' && sale.days.some(day => day.date === date))
        .filter(
          sale =>
            matchesKeyword(sale, q) && metersBetween(search, sale) <= radiusMi * METERS_PER_MILE,
        )
        .sort((one, other) => metersBetween(search, one) - metersBetween(search, other));
      return {
        sales: found.slice(0, MAX_SEARCH_RESULTS),
        truncated: found.length > MAX_SEARCH_RESULTS,
      };
    },
  };
};
