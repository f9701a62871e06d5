import { hashToken, randomToken } from '../auth/secrets';
import { ApiError } from '../errors';
import type { Services } from '../services';

export const findTokenDate = async ({ db }: Services, userId: string): Promise<string | null> => {
  const row = await db
    .selectFrom('importTokens')
    .select('createdAt')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.createdAt.toISOString() ?? null;
};

/** Replaces the user's token. Only its hash is kept, so it can be shown just this once. */
export const issueToken = async (
  { db, clock }: Services,
  userId: string,
): Promise<{ token: string; createdAt: string }> => {
  const token = randomToken();
  const stored = { tokenHash: hashToken(token), createdAt: new Date(clock.now()) };
  await db
    .insertInto('importTokens')
    .values({ userId, ...stored })
    .onConflict(conflict => conflict.column('userId').doUpdateSet(stored))
    .execute();
  return { token, createdAt: stored.createdAt.toISOString() };
};

export const revokeToken = async ({ db }: Services, userId: string): Promise<void> => {
  await db.deleteFrom('importTokens').where('userId', '=', userId).execute();
};

export const requireTokenOwner = async ({ db }: Services, token = ''): Promise<string> => {
  const row = await db
    .selectFrom('importTokens')
    .select('userId')
    .where('tokenHash', '=', hashToken(token.replace(/\s/g, '').toLowerCase()))
    .executeTakeFirst();
  if (!row) {
    const message = "Sign in, or use the current import token from the app's Settings.";
    throw new ApiError(401, 'unauthorized', message, 'token');
  }
  return row.userId;
};
