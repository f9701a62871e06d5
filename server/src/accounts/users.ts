import { isPremiumAt, type User } from '@saturhaul/domain';
import type { Selectable } from 'kysely';
import { unauthorized } from '../errors';
import type { Services } from '../services';
import type { AccountsTables } from './tables';

export const toUser = (row: Selectable<AccountsTables['users']>, now: number): User => ({
  id: row.id,
  email: row.email ?? '',
  premium: isPremiumAt(row.premiumUntil, now),
  premiumUntil: row.premiumUntil && row.premiumUntil.toISOString(),
  unlistedMode: row.unlistedMode,
  createdAt: row.createdAt.toISOString(),
});

export const loadUser = async ({ db, clock }: Services, id: string): Promise<User> => {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => unauthorized());
  return toUser(row, clock.now());
};

/** The address must be proven. Without one, the account is always new. */
export const findOrCreateUser = async (
  { db, clock }: Services,
  email: string | null,
): Promise<User> => {
  const row = await db
    .insertInto('users')
    .values({ email, createdAt: new Date(clock.now()) })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returningAll()
    .executeTakeFirstOrThrow();
  return toUser(row, clock.now());
};
