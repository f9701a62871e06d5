import { userInfo } from 'node:os';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { CamelCaseColumns } from './camelCase';
import type { Database } from './tables';

const UNKNOWN_DATABASE = '3D000';
const CONNECT_TIMEOUT_MS = 30_000;

// As psql does. pg alone fails when the URL names no user and USER is unset.
pg.defaults.user ||= userInfo().username;

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);
types.setTypeParser(pg.types.builtins.INT8, Number);

/** Names are camelCase in queries and snake_case in SQL. A `date` reads as text, a count as a number. */
export const openDatabase = (url: string, poolSize = 2): Database => {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  // A lost connection fails its own query and is replaced. Unheard, it would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', client => client.on('error', ignore));

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCaseColumns()],
  });
};

/** The address of another database on the same server. */
export const siblingDatabaseUrl = (url: string, name: string): string =>
  Object.assign(new URL(url), { pathname: `/${name}` }).href;

/** Creates the database that the address names, unless it is there. */
export const createDatabase = async (url: string): Promise<void> => {
  const target = openDatabase(url);
  const maintenance = openDatabase(siblingDatabaseUrl(url, 'postgres'));
  try {
    await sql`select 1`.execute(target);
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE) {
      throw error;
    }
    const name = decodeURIComponent(new URL(url).pathname.slice(1));
    await sql`create database ${sql.id(name)}`.execute(maintenance.withoutPlugins());
  } finally {
    await Promise.all([target.destroy(), maintenance.destroy()]);
  }
};
