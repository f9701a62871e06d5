import { ApiError } from '../errors';
import { inTransaction, type Services } from '../services';
import { photoName } from './urls';

type Holder = { saleId: string } | { eventId: string };

const STORED_NAME = /^[0-9a-f]+\.jpg$/;

const unknownPhoto = (): ApiError =>
  new ApiError(
    400,
    'unknown_photo',
    "One of the photos isn't among your uploads. Remove it and add it again.",
    'photoUrls',
  );

/** Makes the owner's uploads the photos of a sale or event, and gives the file names to store. */
export const attachPhotos = (
  services: Services,
  ownerId: string,
  holder: Holder,
  urls: readonly string[],
): Promise<string[]> =>
  inTransaction(services, async ({ db }) => {
    const names = urls.map(photoName);
    if (!names.every(name => STORED_NAME.test(name))) {
      throw unknownPhoto();
    }
    await db
      .deleteFrom('photoUses')
      .where(eb => eb.and(holder))
      .execute();
    if (names.length === 0) {
      return names;
    }

    const owned = await db
      .updateTable('photos')
      .set({ keepUnusedUntil: null })
      .where('name', 'in', names)
      .where('ownerId', '=', ownerId)
      .returning('name')
      .execute();
    if (owned.length < new Set(names).size) {
      throw unknownPhoto();
    }
    const uses = owned.map(({ name }) => ({ photo: name, ...holder }));
    await db.insertInto('photoUses').values(uses).execute();
    return names;
  });
