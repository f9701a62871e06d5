import { randomUUID } from 'node:crypto';
import {
  endInstant,
  type CommunityEvent,
  type EventChange,
  type NewEvent,
} from '@saturhaul/domain';
import { lockUntilCommit } from '../db/lock';
import { ApiError } from '../errors';
import { attachPhotos } from '../photos/attach';
import { sweepPhotos } from '../photos/sweep';
import { photoName } from '../photos/urls';
import { inTransaction, type Services } from '../services';
import { timeZoneAt } from '../sales/timeZone';
import { requireOwnEvent } from './read';
import type { StoredEvent } from './tables';
import { viewEvents } from './view';

/** Creates the event, or replaces the organizer's own that has this `id`. */
export const saveEvent = (
  services: Services,
  ownerId: string,
  { id = randomUUID(), name, description = '', address, lat, lng, days, photoUrls = [] }: NewEvent,
): Promise<CommunityEvent> =>
  inTransaction(services, async transaction => {
    const timeZone = timeZoneAt({ lat, lng });
    const columns = {
      name,
      description,
      address,
      lat,
      lng,
      timeZone,
      days: JSON.stringify(days),
      photos: JSON.stringify(photoUrls.map(photoName)),
      endsAt: new Date(endInstant({ days, timeZone })),
    };
    const stored = await transaction.db
      .insertInto('events')
      .values({ id, ownerId, ...columns })
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(columns).where('events.ownerId', '=', ownerId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(
        () => new ApiError(409, 'id_taken', 'This id was used before. Send a new one.', 'id'),
      );
    await attachPhotos(transaction, ownerId, { eventId: id }, photoUrls);
    const [event] = await viewEvents(transaction, [stored]);
    return event;
  });

/** Runs the organizer's work on an event, one piece of work at a time. */
export const asOrganizer = <Result>(
  services: Services,
  ownerId: string,
  id: string,
  work: (transaction: Services, event: StoredEvent) => Promise<Result>,
): Promise<Result> =>
  inTransaction(services, async transaction => {
    await lockUntilCommit(transaction.db, `event ${id}`);
    return work(transaction, await requireOwnEvent(transaction, ownerId, id));
  });

/** Changes only the fields given. */
export const updateEvent = (
  services: Services,
  ownerId: string,
  id: string,
  change: EventChange,
): Promise<CommunityEvent> =>
  asOrganizer(services, ownerId, id, (transaction, event) =>
    saveEvent(transaction, ownerId, { ...event, photoUrls: event.photos, ...change }),
  );

/** Its members stay listed on their own. */
export const deleteEvent = async (
  services: Services,
  ownerId: string,
  id: string,
): Promise<void> => {
  await asOrganizer(services, ownerId, id, ({ db }) =>
    db.deleteFrom('events').where('id', '=', id).execute(),
  );
  await sweepPhotos(services, { ownerId });
};
