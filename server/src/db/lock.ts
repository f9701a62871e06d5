import { sql } from 'kysely';
import type { Database } from './tables';

/** Makes transactions that name the same key take turns, across all server processes. */
export const lockUntilCommit = async (transaction: Database, key: string): Promise<void> => {
  await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
};
