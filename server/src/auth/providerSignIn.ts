import { MINUTE_MS, type Session, type User } from '@saturhaul/domain';
import { findOrCreateUser, loadUser } from '../accounts/users';
import { lockUntilCommit } from '../db/lock';
import { inTransaction, type Services } from '../services';
import { unprovenIdentity, type IdClaims } from './idTokens';
import { hashToken, randomToken } from './secrets';
import { startSession } from './sessions';

const NONCE_MINUTES = 30;

/** The provider signs the nonce into its ID token, which makes that token good for one sign-in. */
export const issueNonce = async ({ db, clock }: Services): Promise<string> => {
  const nonce = randomToken();
  const expiresAt = new Date(clock.now() + NONCE_MINUTES * MINUTE_MS);
  await db
    .insertInto('nonces')
    .values({ nonceHash: hashToken(nonce), expiresAt })
    .execute();
  return nonce;
};

export const forgetOldNonces = async ({ db, clock }: Services): Promise<void> => {
  await db.deleteFrom('nonces').where('expiresAt', '<=', new Date(clock.now())).execute();
};

const userFor = async (transaction: Services, claims: IdClaims): Promise<User> => {
  const { db } = transaction;
  const identity = { issuer: claims.iss, subject: claims.sub };
  await lockUntilCommit(db, `identity ${claims.sub}`);
  const known = await db
    .selectFrom('identities')
    .select('userId')
    .where(eb => eb.and(identity))
    .executeTakeFirst();
  if (known) {
    return loadUser(transaction, known.userId);
  }
  const user = await findOrCreateUser(transaction, claims.email_verified ? claims.email : null);
  await db
    .insertInto('identities')
    .values({ ...identity, userId: user.id })
    .execute();
  return user;
};

/** Trades verified claims for a session, using up their nonce. */
export const openProviderSession = (services: Services, claims: IdClaims): Promise<Session> =>
  inTransaction(services, async transaction => {
    await transaction.db
      .deleteFrom('nonces')
      .where('nonceHash', '=', hashToken(claims.nonce))
      .where('expiresAt', '>', new Date(services.clock.now()))
      .returning('nonceHash')
      .executeTakeFirstOrThrow(unprovenIdentity);
    return startSession(transaction, await userFor(transaction, claims));
  });
