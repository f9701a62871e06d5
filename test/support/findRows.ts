import type { Database } from '@saturhaul/server';
import { sql } from 'kysely';

/** Every row of every table that contains one of `substrings`, formatted as `table (values)`. */
export const findRows = async (db: Database, substrings: string[]) => {
  const tables = await db.introspection.getTables();
  const selects = tables.map(
    ({ name, schema = 'public' }) =>
      sql`select ${name} || ' ' || t::text as row from ${sql.id(schema, name)} t`,
  );
  const { rows } = await sql<{ row: string }>`${sql.join(selects, sql` union all `)}`.execute(db);
  return rows
    .map(({ row }) => row)
    .filter(row => substrings.some(substring => row.includes(substring)))
    .sort();
};
