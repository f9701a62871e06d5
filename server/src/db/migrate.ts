import { Migrator } from 'kysely';
import { migrations } from '../migrations';
import type { Database } from './tables';

/** Safe to run from several processes at once. */
export const migrate = async (db: Database): Promise<void> => {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
};
