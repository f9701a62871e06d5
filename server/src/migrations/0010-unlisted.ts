import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table dwell_pings (
      cell_id text not null,
      device_hash text not null,
      started_at timestamptz not null,
      lat double precision not null,
      lng double precision not null,
      minutes integer not null,
      expires_at timestamptz not null,
      primary key (cell_id, device_hash, started_at, lat, lng)
    );
  `.execute(db);
};
