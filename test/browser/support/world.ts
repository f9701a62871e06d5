import { DAY_MS } from '@saturhaul/domain';
import { findOrCreateUser, startSession, type Clock } from '@saturhaul/server';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStack } from '../../../dev/stack';
import { apiClient } from '../../support/client';
import { createTestDatabase } from '../../support/database';

/** The real backend on a database of its own, with the app and the local services around it. */
export const startWorld = async (clock: Clock, settings: Record<string, string> = {}) => {
  const database = await createTestDatabase();
  const dataDir = await mkdtemp(join(tmpdir(), 'saturhaul-browser-'));
  const discard = () => Promise.all([database.drop(), rm(dataDir, { recursive: true })]);
  const env = { DATABASE_URL: database.url, DATABASE_POOL_SIZE: '4', ...settings };
  const stack = await startStack({ port: 0, clock, dataDir, env, runsTimedWork: false }).catch(
    async error => {
      await discard();
      throw error;
    },
  );
  const { url, services } = stack;

  let accounts = 0;
  const nextEmail = () => `user${++accounts}@example.com`;

  /** An API client with a session of its own. */
  const signIn = async (email = nextEmail()) => {
    const session = await startSession(services, await findOrCreateUser(services, email));
    return { ...apiClient(url, session.token), ...session };
  };

  const setPremium = (userId: string, until: number | null = clock.now() + 365 * DAY_MS) =>
    services.db
      .updateTable('users')
      .set({ premiumUntil: until === null ? null : new Date(until) })
      .where('id', '=', userId)
      .execute();

  return {
    ...stack,
    db: services.db,
    guest: apiClient(url),
    signIn,
    setPremium,
    async signInPremium(email = nextEmail()) {
      await setPremium((await findOrCreateUser(services, email)).id);
      return signIn(email);
    },
    close: () => stack.close().finally(discard),
  };
};

export type World = Awaited<ReturnType<typeof startWorld>>;
