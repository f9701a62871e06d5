import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table events (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade
    );

    alter table sales add foreign key (event_id) references events on delete set null;
    alter table photo_uses add foreign key (event_id) references events on delete cascade;
  `.execute(db);
};
