import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table hunts (
      user_id uuid not null references users on delete cascade,
      date date not null,
      segments json not null,
      merged_segments json not null,
      primary key (user_id, date)
    );
  `.execute(db);
};
