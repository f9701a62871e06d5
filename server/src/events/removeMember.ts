import { notFound } from '../errors';
import { visibleTo } from '../sales/read';
import type { Services } from '../services';
import { asOrganizer } from './write';

/** The sale stays listed, and its seller can add no more to the event. */
export const removeMember = (
  services: Services,
  organizerId: string,
  eventId: string,
  saleId: string,
): Promise<void> =>
  asOrganizer(services, organizerId, eventId, async ({ db, clock }) => {
    const { ownerId } = await db
      .updateTable('sales')
      .set({ eventId: null })
      .where(eb => eb.and({ id: saleId, eventId }))
      // A member that is hidden from the organizer answers like a sale that never joined.
      .where(visibleTo({ userId: organizerId, premium: false }, clock.now()))
      .returning('ownerId')
      .executeTakeFirstOrThrow(() => notFound("This sale isn't in the event."));
    if (ownerId && ownerId !== organizerId) {
      await db
        .insertInto('eventBans')
        .values({ eventId, userId: ownerId })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  });
