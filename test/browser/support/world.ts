import type { Clock } from '@saturhaul/server';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startStack } from '../../../dev/stack';
import { createAccountHelpers } from '../../support/accounts';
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

  return {
    ...stack,
    ...createAccountHelpers(services, url),
    db: services.db,
    close: () => stack.close().finally(discard),
  };
};

export type World = Awaited<ReturnType<typeof startWorld>>;
