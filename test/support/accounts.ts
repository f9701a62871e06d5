import { DAY_MS } from '@saturhaul/domain';
import { findOrCreateUser, startSession, type Services } from '@saturhaul/server';
import { apiClient } from './client';

/** API clients for the server at `url`, with sessions written directly to its database. */
export const createAccountHelpers = (services: Services, url: string) => {
  let accountCount = 0;
  const generateEmail = () => `user${++accountCount}@example.com`;

  /** Creates a session without sending mail. Repeating `email` simulates a second device. */
  const signIn = async (email = generateEmail()) => {
    const session = await startSession(services, await findOrCreateUser(services, email));
    return { ...apiClient(url, session.token), ...session };
  };

  const setPremium = (userId: string, until: number | null = services.clock.now() + 365 * DAY_MS) =>
    services.db
      .updateTable('users')
      .set({ premiumUntil: until === null ? null : new Date(until) })
      .where('id', '=', userId)
      .execute();

  const signInPremium = async (email = generateEmail()) => {
    await setPremium((await findOrCreateUser(services, email)).id);
    return signIn(email);
  };

  return { guest: apiClient(url), signIn, setPremium, signInPremium };
};
