import { EVENT_REACH_MI, METERS_PER_MILE, metersBetween, type StoredSale } from '@saturhaul/domain';
import { anyOf } from '../db/anyOf';
import { invalid } from '../errors';
import type { Services } from '../services';
import type { StoredEvent } from './tables';

const isTooFar = ({ lat, lng }: StoredSale, event: StoredEvent): boolean =>
  lat !== null &&
  lng !== null &&
  metersBetween({ lat, lng }, event) > EVENT_REACH_MI * METERS_PER_MILE;

/** Refuses sales that may not join the event they name. Runs in the transaction that saves them. */
export const checkEventJoin = async (
  { db, clock }: Services,
  joining: readonly StoredSale[],
): Promise<void> => {
  const ids = anyOf([...new Set(joining.flatMap(({ eventId }) => eventId ?? []))]);
  // The lock keeps the events from being deleted before the sales are saved.
  const events = await db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', ids)
    .forKeyShare()
    .execute();
  const bans = await db.selectFrom('eventBans').selectAll().where('eventId', '=', ids).execute();

  for (const sale of joining) {
    const event = events.find(({ id }) => id === sale.eventId);
    if (!event) {
      throw invalid('eventId', "This event isn't available.");
    }
    if (clock.now() > event.endsAt.getTime()) {
      throw invalid('eventId', 'This event has ended.');
    }
    if (bans.some(({ eventId, userId }) => eventId === event.id && userId === sale.ownerId)) {
      throw invalid('eventId', "The organizer removed a sale of yours, so you can't join again.");
    }
    if (sale.ownerId !== event.ownerId && isTooFar(sale, event)) {
      throw invalid('eventId', `Only sales within ${EVENT_REACH_MI} miles can join this event.`);
    }
  }
};
