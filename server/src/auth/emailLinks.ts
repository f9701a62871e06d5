import { randomInt } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SIGN_IN_CODE_LENGTH } from '@saturhaul/domain';
import { lockUntilCommit } from '../db/lock';
import { ApiError, rateLimited } from '../errors';
import { inTransaction, type Services } from '../services';
import { hashToken, keyedHash, randomToken } from './secrets';
import { signInMail } from './signInMail';

const LINK_MINUTES = 30;
// Whoever is refused another link has these in their inbox, so nobody can be locked out.
const MAX_LIVE_LINKS = 10;
const MAX_TRIES_PER_CODE = 5;
// Asking for new codes doesn't buy a guesser more than this. Links keep working.
const MAX_TRIES_PER_DAY = 50;

/** Mails a link and a code. `linkParams` are added to the link's query. */
export const sendSignInLink = async (
  services: Services,
  email: string,
  linkParams: Record<string, string> = {},
): Promise<void> => {
  const { settings, clock, mailer } = services;
  const token = randomToken();
  const tokenHash = hashToken(token);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

  await inTransaction(services, async ({ db }) => {
    await lockUntilCommit(db, `sign-in ${email}`);
    const live = await db
      .selectFrom('signInLinks')
      .select('tokenHash')
      .where('email', '=', email)
      .where('expiresAt', '>', new Date(clock.now()))
      .execute();
    if (live.length >= MAX_LIVE_LINKS) {
      throw rateLimited('We have sent several links already. Use the newest one in your inbox.');
    }
    const codeHash = keyedHash(settings, email, code);
    const expiresAt = new Date(clock.now() + LINK_MINUTES * MINUTE_MS);
    await db.insertInto('signInLinks').values({ tokenHash, email, codeHash, expiresAt }).execute();
  });

  const link = `${settings.PUBLIC_URL}/sign-in?${new URLSearchParams({ token, ...linkParams })}`;
  try {
    await mailer.send(signInMail(email, { link, code, minutes: LINK_MINUTES }));
  } catch (error) {
    await services.db.deleteFrom('signInLinks').where('tokenHash', '=', tokenHash).execute();
    throw error;
  }
};

/** Deletes the link with `token`. Returns the address that it proves, or the error to report. */
export const consumeLink = async (
  { db, clock }: Services,
  token: string,
): Promise<string | ApiError> => {
  const link = await db
    .deleteFrom('signInLinks')
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', new Date(clock.now()))
    .returning('email')
    .executeTakeFirst();
  const message = 'This link has expired or was already used. Ask for a new one.';
  return link?.email ?? new ApiError(400, 'invalid_link', message, 'token');
};

const createCodeError = (message: string): ApiError =>
  new ApiError(400, 'invalid_code', message, 'code');

/**
 * Deletes the link with `code` and returns `email`. An error is returned instead of thrown, so that
 * `transaction` commits the failed attempt.
 */
export const consumeCode = async (
  transaction: Services,
  email: string,
  code: string,
): Promise<string | ApiError> => {
  const { db, clock, settings } = transaction;
  const now = clock.now();
  await lockUntilCommit(db, `sign-in ${email}`);
  const recentLinks = await db
    .selectFrom('signInLinks')
    .selectAll()
    .where('email', '=', email)
    .where('expiresAt', '>', new Date(now - DAY_MS))
    .forUpdate()
    .execute();
  if (recentLinks.reduce((sum, link) => sum + link.wrongCodes, 0) >= MAX_TRIES_PER_DAY) {
    return createCodeError('Too many wrong codes today. Open the link in the e-mail instead.');
  }
  const validLinks = recentLinks.filter(
    link => link.expiresAt.getTime() > now && link.wrongCodes < MAX_TRIES_PER_CODE,
  );
  if (validLinks.length === 0) {
    return createCodeError('This code no longer works. Ask for a new one.');
  }
  const codeHash = keyedHash(settings, email, code);
  const match = validLinks.find(link => link.codeHash === codeHash);
  if (match) {
    await db.deleteFrom('signInLinks').where('tokenHash', '=', match.tokenHash).execute();
    return email;
  }
  await db
    .updateTable('signInLinks')
    .set(eb => ({ wrongCodes: eb('wrongCodes', '+', 1) }))
    .where(
      'tokenHash',
      'in',
      validLinks.map(link => link.tokenHash),
    )
    .execute();
  return createCodeError("That code isn't right. Check the e-mail and try again.");
};

/** An expired link is kept for a day, because its wrong tries still count. */
export const forgetOldLinks = async ({ db, clock }: Services): Promise<void> => {
  const dayAgo = new Date(clock.now() - DAY_MS);
  await db.deleteFrom('signInLinks').where('expiresAt', '<=', dayAgo).execute();
};
