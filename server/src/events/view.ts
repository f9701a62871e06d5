import { GUEST, outlineAround, type CommunityEvent, type Point } from '@saturhaul/domain';
import { sql } from 'kysely';
import { anyOf } from '../db/anyOf';
import { photoBase } from '../photos/urls';
import { visibleTo } from '../sales/read';
import type { Services } from '../services';
import type { StoredEvent } from './tables';

/** An event looks the same to everybody: its outline, count and cover come from what a guest sees. */
export const viewEvents = async (
  { db, clock, settings }: Services,
  stored: readonly StoredEvent[],
): Promise<CommunityEvent[]> => {
  const now = clock.now();
  const base = photoBase(settings);
  const summaries = await db
    .selectFrom('sales')
    .select([
      'eventId',
      sql<Point[]>`json_agg(json_build_object('lat', lat, 'lng', lng))`.as('pins'),
      sql<string | null>`min(photos ->> 0)`.as('cover'),
    ])
    .where('eventId', '=', anyOf(stored.map(({ id }) => id)))
    .where(visibleTo(GUEST, now))
    .groupBy('eventId')
    .execute();
  const membersOf = new Map(summaries.map(summary => [summary.eventId, summary]));

  return stored.map(event => {
    const members = membersOf.get(event.id);
    const cover = event.photos[0] ?? members?.cover;
    return {
      id: event.id,
      ownerId: event.ownerId,
      name: event.name,
      description: event.description,
      address: event.address,
      lat: event.lat,
      lng: event.lng,
      timeZone: event.timeZone,
      areaPolygon: outlineAround(members?.pins ?? []),
      days: event.days,
      photoUrls: event.photos.map(photo => base + photo),
      coverUrl: cover ? base + cover : null,
      saleCount: members?.pins.length ?? 0,
      status: now > event.endsAt.getTime() ? 'ended' : 'live',
    };
  });
};
