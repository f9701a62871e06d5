import type { Feedback, User, Viewer } from '@saturhaul/domain';
import { asViewer } from '../auth/access';
import { lockUntilCommit } from '../db/lock';
import { forbidden, invalid, notFound } from '../errors';
import { requireSale } from '../sales/read';
import { inTransaction, type Services } from '../services';
import { refuseObscenity } from './contentFilter';

const MAX_OWN_WARNINGS = 5;
const MAX_SHOWN_WARNINGS = 100;

export const readFeedback = async (
  services: Services,
  viewer: Viewer,
  saleId: string,
): Promise<Feedback> => {
  const { db } = services;
  const blocked = db.selectFrom('blocks').select('authorId').where('userId', '=', viewer.userId);
  const [{ ratingSum, ratingCount }, ownRating, warnings] = await Promise.all([
    requireSale(services, viewer, saleId),
    db
      .selectFrom('ratings')
      .select('stars')
      .where('saleId', '=', saleId)
      .where('userId', '=', viewer.userId)
      .executeTakeFirst(),
    db
      .selectFrom('warnings')
      .select(['id', 'saleId', 'userId', 'text', 'createdAt'])
      .where('saleId', '=', saleId)
      .where('userId', 'not in', blocked)
      .orderBy('createdAt', 'desc')
      .limit(MAX_SHOWN_WARNINGS)
      .execute(),
  ]);
  return {
    ratingSum,
    ratingCount,
    ownStars: ownRating?.stars ?? null,
    warnings: warnings.map(row => ({
      ...row,
      userId: row.userId === viewer.userId ? row.userId : null,
      createdAt: row.createdAt.toISOString(),
    })),
  };
};

const requireOthersSale = async (services: Services, user: User, saleId: string): Promise<void> => {
  const { ownerId } = await requireSale(services, asViewer(user), saleId);
  if (ownerId === user.id) {
    throw forbidden("You can't rate or warn about a sale that you added.");
  }
};

/** Replaces the user's earlier rating. The database keeps the sale's sum and count. */
export const rateSale = async (
  services: Services,
  user: User,
  saleId: string,
  stars: number,
): Promise<Feedback> => {
  await requireOthersSale(services, user, saleId);
  const rating = { stars, createdAt: new Date(services.clock.now()) };
  await services.db
    .insertInto('ratings')
    .values({ saleId, userId: user.id, ...rating })
    .onConflict(conflict => conflict.columns(['saleId', 'userId']).doUpdateSet(rating))
    .execute();
  return readFeedback(services, asViewer(user), saleId);
};

/** The same words again make no second warning. */
export const addWarning = async (
  services: Services,
  user: User,
  saleId: string,
  text: string,
): Promise<Feedback> => {
  await requireOthersSale(services, user, saleId);
  refuseObscenity({ text });
  await inTransaction(services, async ({ db, clock }) => {
    const own = { saleId, userId: user.id };
    await lockUntilCommit(db, `warnings:${user.id}`);
    const earlier = await db
      .selectFrom('warnings')
      .select('text')
      .where(eb => eb.and(own))
      .execute();
    if (earlier.some(warning => warning.text === text)) {
      return;
    }
    if (earlier.length >= MAX_OWN_WARNINGS) {
      throw invalid(
        'text',
        `You have ${MAX_OWN_WARNINGS} warnings on this sale. Delete one first.`,
      );
    }
    await db
      .insertInto('warnings')
      .values({ ...own, text, createdAt: new Date(clock.now()) })
      .execute();
  });
  return readFeedback(services, asViewer(user), saleId);
};

export const deleteWarning = async ({ db }: Services, user: User, id: string): Promise<void> => {
  await db
    .deleteFrom('warnings')
    .where(eb => eb.and({ id, userId: user.id }))
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('You have no such warning.'));
};
