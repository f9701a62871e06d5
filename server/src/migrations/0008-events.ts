import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table events (
      id uuid primary key,
      owner_id uuid not null references users on delete cascade,
      name text not null,
      description text not null,
      address text not null,
      lat double precision not null,
      lng double precision not null,
      time_zone text not null,
      days json not null,
      photos json not null,
      ends_at timestamptz not null
    );
    create index on events (owner_id);
    create index on events (ends_at, lat, lng);

    create table event_bans (
      event_id uuid not null references events on delete cascade,
      user_id uuid not null references users on delete cascade,
      primary key (event_id, user_id)
    );
    create index on event_bans (user_id);

    alter table sales add foreign key (event_id) references events on delete set null;
    alter table photo_uses add foreign key (event_id) references events on delete cascade;
  `.execute(db);
};
