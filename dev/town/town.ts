import type { Services } from '@saturhaul/server';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sweepPhotos } from '../../server/src/photos/sweep';
import { inTransaction } from '../../server/src/services';
import { emailOf, TEST_LOGINS } from '../logins';
import { EVENT_ID, fillTown } from './fill';
import { DETECTED_ID, redateTown } from './redate';
import { ORGANIZER, SAMPLE_SALES } from './sales';

/** The organizer's account marks a database that the town has been in. */
const findOrganizer = ({ db }: Services): Promise<{ id: string } | undefined> =>
  db.selectFrom('users').select('id').where('email', '=', emailOf(ORGANIZER)).executeTakeFirst();

const isEmpty = async ({ db }: Services): Promise<boolean> => {
  const found = await db
    .selectFrom('users')
    .select('id')
    .where(eb => eb('email', 'is', null).or('email', 'not in', TEST_LOGINS.map(emailOf)))
    .unionAll(db.selectFrom('sales').select('id'))
    .limit(1)
    .execute();
  return found.length === 0;
};

/** A new clone can meet a database whose pictures stayed with the old one. */
const hasPictures = async ({ db, settings }: Services): Promise<boolean> => {
  const event = await db
    .selectFrom('events')
    .select('photos')
    .where('id', '=', EVENT_ID)
    .executeTakeFirst();
  return Boolean(event?.photos.every(photo => existsSync(join(settings.PHOTO_DIR, photo))));
};

/** Takes away the sample sales and event, and nothing that anybody else made. */
export const clearTown = async (services: Services): Promise<void> => {
  const ids = [DETECTED_ID, ...SAMPLE_SALES.map(({ id }) => id)];
  await services.db.deleteFrom('events').where('id', '=', EVENT_ID).execute();
  await services.db.deleteFrom('sales').where('id', 'in', ids).execute();
  await sweepPhotos(services);
};

/** Loads or refreshes the town. Resolves to false, changing nothing, where other data came first. */
export const settleTown = async (services: Services): Promise<boolean> => {
  if (!(await findOrganizer(services)) && !(await isEmpty(services))) {
    return false;
  }
  if (!(await hasPictures(services))) {
    await clearTown(services);
    await fillTown(services);
  }
  await inTransaction(services, redateTown);
  return true;
};
