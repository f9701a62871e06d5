import { addDaysTo, dateIn } from '@saturhaul/domain';
import { createDetectedSale, findOrCreateUser, type Services } from '@saturhaul/server';
import { updateEvent } from '../../server/src/events/write';
import { updateSale } from '../../server/src/sales/update';
import { emailOf } from '../logins';
import { TOWN_TIME_ZONE } from '../phone/conditions';
import { daysOf } from './calendar';
import { EVENT_ID } from './fill';
import { BOTH_DAYS, ORGANIZER, SAMPLE_SALES, sampleId } from './sales';

export const DETECTED_ID = sampleId('detected');

const DETECTED_SPOT = { lat: 41.89335, lng: -87.70893 };
const VIEWS_LAST_WEEK = [6, 14, 11, 23, 38, 61, 47];

const detectSale = async (services: Services): Promise<void> => {
  await services.db.deleteFrom('sales').where('id', '=', DETECTED_ID).execute();
  await createDetectedSale(services, {
    id: DETECTED_ID,
    ...DETECTED_SPOT,
    title: 'Spotted by shoppers',
    description: 'Nobody listed this, but several shoppers stopped here today.',
    address: `${DETECTED_SPOT.lat}, ${DETECTED_SPOT.lng}`,
    days: daysOf({ offsets: [0], start: '08:00', endHour: 24 }, services.clock.now()),
  });
};

const countViews = async ({ db, clock }: Services, saleId: string): Promise<void> => {
  const today = dateIn(TOWN_TIME_ZONE, clock.now());
  const week = VIEWS_LAST_WEEK.map((views, day) => ({
    saleId,
    date: addDaysTo(today, day + 1 - VIEWS_LAST_WEEK.length),
    views,
    stars: Math.floor(views / 5),
    directions: Math.floor(views / 12),
  }));
  await db
    .insertInto('listingStats')
    .values(week)
    .onConflict(conflict => conflict.doNothing())
    .execute();
};

/** Dates the town from today, and leaves all else as its users left it. */
export const redateTown = async (services: Services): Promise<void> => {
  const now = services.clock.now();
  const organizer = await findOrCreateUser(services, emailOf(ORGANIZER));
  await updateEvent(services, organizer.id, EVENT_ID, { days: daysOf(BOTH_DAYS, now) });
  for (const { id, owner, timing } of SAMPLE_SALES) {
    const stored = await services.db
      .selectFrom('sales')
      .select('ownerId')
      .where(eb => eb.and({ id, removedAt: null }))
      .executeTakeFirst();
    if (stored?.ownerId) {
      await updateSale(services, stored.ownerId, id, { days: daysOf(timing, now) });
      if (owner === 'seller') {
        await countViews(services, id);
      }
    }
  }
  await detectSale(services);
};
