import {
  FREE_LIMITS,
  GUEST,
  MAX_SEARCH_RESULTS,
  METERS_PER_MILE,
  type CommunityEvent,
  type EventPage,
  type EventSearch,
  type Viewer,
} from '@saturhaul/domain';
import { forbidden, notFound, premiumRequired } from '../errors';
import { inBoxAround, metersFrom } from '../sales/area';
import { STORED_SALE, viewSales, visibleTo } from '../sales/read';
import { notBlockedBy } from '../sales/search';
import type { Services } from '../services';
import type { StoredEvent } from './tables';
import { viewEvents } from './view';

const CENTER = { lat: 'events.lat', lng: 'events.lng' };
const MOST_EVENTS = 200;

const selectEvents = ({ db }: Services) => db.selectFrom('events').selectAll('events');

const requireStoredEvent = (services: Services, id: string): Promise<StoredEvent> =>
  selectEvents(services)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound("This event isn't available."));

export const requireOwnEvent = async (
  services: Services,
  userId: string,
  id: string,
): Promise<StoredEvent> => {
  const event = await requireStoredEvent(services, id);
  if (event.ownerId !== userId) {
    throw forbidden("Only the event's organizer can do that.");
  }
  return event;
};

/** The event with the members that the viewer may see, by address, or else a 404. */
export const requireEventPage = async (
  services: Services,
  viewer: Viewer,
  id: string,
): Promise<EventPage> => {
  const [event] = await viewEvents(services, [await requireStoredEvent(services, id)]);
  const members = await services.db
    .selectFrom('sales')
    .select(STORED_SALE)
    .where('eventId', '=', id)
    .where(visibleTo(viewer, services.clock.now()))
    .where(notBlockedBy(viewer))
    .orderBy('address')
    .orderBy('id')
    .limit(MAX_SEARCH_RESULTS + 1)
    .execute();
  const shown = members.slice(0, MAX_SEARCH_RESULTS);
  const covers = viewSales(services, GUEST, shown).flatMap(({ id: saleId, photoUrls }) =>
    photoUrls.slice(0, 1).map(url => ({ url, saleId })),
  );
  return {
    ...event,
    sales: viewSales(services, viewer, shown),
    truncated: members.length > shown.length,
    photoWall: [...event.photoUrls.map(url => ({ url, saleId: null })), ...covers],
  };
};

/** The events within a circle that have not ended, soonest first. */
export const searchEvents = async (
  services: Services,
  viewer: Viewer,
  search: EventSearch,
): Promise<CommunityEvent[]> => {
  if (!viewer.premium && search.radiusMi > FREE_LIMITS.radiusMi) {
    throw premiumRequired(`Searching beyond ${FREE_LIMITS.radiusMi} miles needs Premium.`);
  }
  const radius = search.radiusMi * METERS_PER_MILE;
  const blocked = services.db
    .selectFrom('blocks')
    .select('authorId')
    .where('userId', '=', viewer.userId);
  const stored = await selectEvents(services)
    .where('endsAt', '>=', new Date(services.clock.now()))
    .where(inBoxAround(CENTER, search, radius))
    .where(metersFrom(CENTER, search), '<=', radius)
    .where('ownerId', 'not in', blocked)
    .orderBy(({ ref }) => ref('days', '->>').at(0).key('date'))
    .orderBy(metersFrom(CENTER, search))
    .limit(MOST_EVENTS)
    .execute();
  return viewEvents(services, stored);
};

/** Latest first, with ended ones. */
export const listOwnEvents = async (
  services: Services,
  ownerId: string,
): Promise<CommunityEvent[]> =>
  viewEvents(
    services,
    await selectEvents(services).where('ownerId', '=', ownerId).orderBy('endsAt', 'desc').execute(),
  );
