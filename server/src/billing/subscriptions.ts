import { idSchema } from '@saturhaul/domain';
import type { Selectable, Updateable } from 'kysely';
import { anyOf } from '../db/anyOf';
import { lockUntilCommit } from '../db/lock';
import type { Database } from '../db/tables';
import { inTransaction, type Services } from '../services';
import type { BillingTables } from './tables';

type Table = BillingTables['subscriptions'];
type Subscription = Selectable<Table>;
type Key = Pick<Subscription, 'store' | 'id'>;
type MaybeUserId = string | null | undefined;

export type Standing = Pick<Subscription, 'userId' | 'paidUntil'>;

interface Change extends Omit<Updateable<Table>, keyof Key | 'userId'> {
  /** The first of these accounts that exists holds the subscription. */
  owners: MaybeUserId[];
}

/** The user's id that the phone gave the store, where it gave one. */
export const buyerIdSchema = idSchema.nullable().catch(null);

/** Gives those that exist. Deleting an account takes its locks in the same order, user first. */
const lockUsers = async (db: Database, ids: MaybeUserId[]): Promise<string[]> => {
  const users = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', anyOf(ids.filter(id => typeof id === 'string')))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return users.map(({ id }) => id);
};

const refreshPremium = async (db: Database, userIds: MaybeUserId[]): Promise<void> => {
  await db
    .updateTable('users')
    .set(eb => ({
      premiumUntil: eb
        .selectFrom('subscriptions')
        .select(({ fn }) => fn.max('paidUntil').as('latest'))
        .whereRef('userId', '=', 'users.id'),
    }))
    .where('id', '=', anyOf(userIds.filter(id => typeof id === 'string')))
    .execute();
};

/** Changes a subscription, one caller at a time, and with it the premium of whoever holds it. */
export const updateSubscription = (
  services: Services,
  key: Key,
  decide: (known: Subscription | undefined) => Change,
): Promise<Standing> =>
  inTransaction(services, async ({ db }) => {
    await lockUntilCommit(db, `subscription:${key.store}:${key.id}`);
    const known = await db
      .selectFrom('subscriptions')
      .selectAll()
      .where(eb => eb.and(key))
      .executeTakeFirst();

    const { owners, ...fields } = decide(known);
    const existing = await lockUsers(db, [...owners, known?.userId]);
    const row = { ...fields, userId: owners.find(id => id && existing.includes(id)) ?? null };
    const standing = await db
      .insertInto('subscriptions')
      .values({ ...key, ...row })
      .onConflict(conflict => conflict.columns(['store', 'id']).doUpdateSet(row))
      .returning(['userId', 'paidUntil'])
      .executeTakeFirstOrThrow();
    await refreshPremium(db, [known?.userId, standing.userId]);
    return standing;
  });
