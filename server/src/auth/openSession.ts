import type { Session, SessionRequest } from '@saturhaul/domain';
import { findOrCreateUser } from '../accounts/users';
import { ApiError } from '../errors';
import { inTransaction, type Services } from '../services';
import { consumeCode, consumeLink } from './emailLinks';
import { startSession } from './sessions';

/**
 * Exchanges the mail's link token or code for a session, and creates the account on first use.
 * It is one transaction, so that `proof` stays valid if the database fails partway.
 */
export const openSession = async (
  services: Services,
  proof: Exclude<SessionRequest, { idToken: string }>,
): Promise<Session> => {
  const result = await inTransaction(services, async transaction => {
    const emailOrError =
      'token' in proof
        ? await consumeLink(transaction, proof.token)
        : await consumeCode(transaction, proof.email, proof.code);
    return emailOrError instanceof ApiError
      ? emailOrError
      : startSession(transaction, await findOrCreateUser(transaction, emailOrError));
  });
  if (result instanceof ApiError) {
    throw result;
  }
  return result;
};
