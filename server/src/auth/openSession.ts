import type { Session, SessionRequest } from '@saturhaul/domain';
import { findOrCreateUser } from '../accounts/users';
import type { Services } from '../services';
import { spendCode, spendLink } from './emailLinks';
import { startSession } from './sessions';

/** Trades the mail's link token or code for a session. A first sign-in makes the account. */
export const openSession = async (
  services: Services,
  proof: Exclude<SessionRequest, { idToken: string }>,
): Promise<Session> => {
  const email =
    'token' in proof
      ? await spendLink(services, proof.token)
      : await spendCode(services, proof.email, proof.code);
  return startSession(services, await findOrCreateUser(services, email));
};
