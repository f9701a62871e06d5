import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table address_points (
      lat double precision not null,
      lng double precision not null,
      name text collate "C",
      town text collate "C",
      number text collate "C",
      region text collate "C",
      postcode text collate "C",
      prefix text collate "C",
      type text collate "C",
      suffix text collate "C",
      street_label text not null,
      primary key (town, name, number, region, postcode, prefix, type, suffix)
    );
    create index on address_points (postcode, name, number);
  `.execute(db);
};
