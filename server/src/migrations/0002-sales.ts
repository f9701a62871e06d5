import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table sales (
      id uuid primary key,
      owner_id uuid references users on delete cascade,
      kind text not null,
      source text not null,
      title text not null,
      description text not null,
      search_text text not null,
      address text not null,
      address_key text,
      lat double precision,
      lng double precision,
      geohash text,
      snapped_geohash text,
      time_zone text,
      days json not null,
      photos json not null,
      street_photo text,
      visibility text not null,
      release_at timestamptz,
      ends_at timestamptz,
      event_id uuid,
      rating_sum integer not null default 0,
      rating_count integer not null default 0,
      created_at timestamptz not null,
      edited_at timestamptz,
      removed_at timestamptz,
      check (num_nulls(lat, lng, geohash, time_zone, ends_at) in (0, 5)),
      check (release_at is null or visibility = 'release10am')
    );
    create index on sales (owner_id);
    create index on sales (address_key) where address_key is not null;
    create index on sales (event_id) where event_id is not null;

    create table sale_days (
      sale_id uuid not null references sales on delete cascade,
      date date not null,
      lat double precision not null,
      lng double precision not null,
      exact_lat double precision not null,
      exact_lng double precision not null,
      primary key (sale_id, date)
    );
    create index sale_days_search on sale_days (date, lat, lng)
      include (sale_id, exact_lat, exact_lng);

    -- A photo's row outlives its owner until its files are gone.
    create table photos (
      name text primary key,
      owner_id uuid references users on delete set null,
      keep_unused_until timestamptz
    );
    create index on photos (owner_id);

    create table photo_uses (
      photo text not null references photos on delete cascade,
      sale_id uuid references sales on delete cascade,
      event_id uuid,
      check (num_nonnulls(sale_id, event_id) = 1)
    );
    create index on photo_uses (photo);
    create index on photo_uses (sale_id) where sale_id is not null;
    create index on photo_uses (event_id) where event_id is not null;

    create table listing_stats (
      sale_id uuid not null references sales on delete cascade,
      date date not null,
      views integer not null default 0,
      stars integer not null default 0,
      directions integer not null default 0,
      primary key (sale_id, date)
    );

    create table counted_taps (
      fingerprint text primary key,
      date date not null
    );
  `.execute(db);
};
