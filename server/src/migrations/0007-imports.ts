import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table import_tokens (
      user_id uuid primary key references users on delete cascade,
      token_hash text not null unique,
      created_at timestamptz not null
    );

    create table imported_rows (
      sale_id uuid primary key references sales on delete cascade,
      user_id uuid not null references users on delete cascade,
      place text not null,
      content text not null,
      dates text[] not null
    );
    create index on imported_rows (user_id, place);
  `.execute(db);
};
