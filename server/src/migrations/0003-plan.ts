import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    -- Each *_set_at is the time of the tap that set a value, in epoch milliseconds.
    create table marks (
      user_id uuid not null references users on delete cascade,
      sale_id uuid not null,
      color smallint,
      note text not null default '',
      hidden boolean not null default false,
      viewed_at timestamptz,
      color_set_at bigint not null default 0,
      note_set_at bigint not null default 0,
      hidden_set_at bigint not null default 0,
      primary key (user_id, sale_id)
    );

    create table routes (
      user_id uuid not null references users on delete cascade,
      date date not null,
      optimized_at timestamptz,
      order_set_at bigint not null default 0,
      share_token text unique,
      updated_at timestamptz not null,
      primary key (user_id, date)
    );

    create table route_stops (
      user_id uuid not null,
      date date not null,
      sale_id uuid not null,
      position integer not null,
      status text not null,
      star_set_at bigint not null default 0,
      visited_at timestamptz,
      visit_set_at bigint not null default 0,
      primary key (user_id, date, sale_id),
      foreign key (user_id, date) references routes on delete cascade
    );
    create index on route_stops (user_id, sale_id);

    create table keyword_colors (
      user_id uuid not null references users on delete cascade,
      position integer not null,
      keyword text not null,
      color smallint not null,
      primary key (user_id, position)
    );
  `.execute(db);
};
