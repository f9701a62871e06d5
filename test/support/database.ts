import { randomBytes } from 'node:crypto';
import { createDatabase, openDatabase, siblingDatabaseUrl } from '@saturhaul/server';
import { sql, type RawBuilder } from 'kysely';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/saturhaul_dev';

const runOnServer = async (statement: RawBuilder<unknown>) => {
  const maintenance = openDatabase(siblingDatabaseUrl(SERVER_URL, 'postgres'));
  try {
    await statement.execute(maintenance);
  } finally {
    await maintenance.destroy();
  }
};

/** A new, empty database beside the one at DATABASE_URL, which is itself never opened. */
export const createTestDatabase = async () => {
  const name = `saturhaul_test_${randomBytes(6).toString('hex')}`;
  const url = siblingDatabaseUrl(SERVER_URL, name);
  await createDatabase(url).catch(cause => {
    throw new Error("Can't create a test database. Start PostgreSQL, or check DATABASE_URL.", {
      cause,
    });
  });
  return {
    url,
    cutConnections: () =>
      runOnServer(
        sql`select pg_terminate_backend(pid) from pg_stat_activity
            where datname = ${name} and usename = current_user`,
      ),
    allowConnections: (allow: boolean) =>
      runOnServer(sql`alter database ${sql.id(name)} allow_connections ${sql.lit(allow)}`),
    drop: () => runOnServer(sql`drop database ${sql.id(name)} with (force)`),
  };
};
