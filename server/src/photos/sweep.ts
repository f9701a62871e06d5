import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { thumbnailOf } from '@saturhaul/domain';
import { inTransaction, type Services } from '../services';

/** One user's photos, those of deleted accounts (null), or everybody's when empty. */
type Scope = { ownerId?: string | null };

const BATCH_SIZE = 500;

const sweepBatch = async ({ db, clock, settings }: Services, scope: Scope): Promise<number> => {
  const unused = db
    .selectFrom('photos')
    .select('name')
    .where(eb => eb.and(scope))
    .where(eb =>
      eb.or([
        eb('ownerId', 'is', null),
        eb('keepUnusedUntil', 'is', null),
        eb('keepUnusedUntil', '<=', new Date(clock.now())),
      ]),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('photoUses').select('photo').whereRef('photo', '=', 'photos.name'))),
    );

  const locked = await unused.limit(BATCH_SIZE).forUpdate().skipLocked().execute();
  if (locked.length === 0) {
    return 0;
  }
  // Asking again under the lock sees a use that was saved while the first query ran.
  const stillUnused = unused.where(
    'name',
    'in',
    locked.map(({ name }) => name),
  );
  const deleted = await db
    .deleteFrom('photos')
    .where('name', 'in', stillUnused)
    .returning('name')
    .execute();
  const files = deleted.flatMap(({ name }) => [name, thumbnailOf(name)]);
  await Promise.all(files.map(file => rm(join(settings.PHOTO_DIR, file), { force: true })));
  return locked.length;
};

/**
 * Deletes the photos that no sale or event shows, apart from recent uploads. Inside a transaction
 * it leaves them to the timed sweep, since a rollback couldn't bring the files back.
 */
export const sweepPhotos = async (services: Services, scope: Scope = {}): Promise<void> => {
  let more = !services.db.isTransaction;
  while (more) {
    more = (await inTransaction(services, batch => sweepBatch(batch, scope))) === BATCH_SIZE;
  }
};
