import type { Session, User } from '@saturhaul/domain';
import { toUser } from '../accounts/users';
import type { Services } from '../services';
import { hashToken, randomToken } from './secrets';

/** One sign-in on one device. */
export interface ActiveSession {
  id: string;
  user: User;
}

/** Signs in a user who has already proven who they are. */
export const startSession = async ({ db, clock }: Services, user: User): Promise<Session> => {
  const token = randomToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: user.id, createdAt: new Date(clock.now()) })
    .execute();
  return { token, user };
};

export const findSession = async (
  { db, clock }: Services,
  token: string,
): Promise<ActiveSession | null> => {
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .selectAll('users')
    .select('sessions.id as sessionId')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return row ? { id: row.sessionId, user: toUser(row, clock.now()) } : null;
};

export const endSession = async ({ db }: Services, sessionId: string): Promise<void> => {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
};
