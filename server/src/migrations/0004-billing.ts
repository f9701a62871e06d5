import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    -- A row outlives its account, so that a refunded receipt stays refused.
    create table subscriptions (
      store text not null,
      id text not null,
      user_id uuid references users on delete set null,
      paid_until timestamptz,
      statements jsonb not null default '[]',
      checked_at timestamptz,
      check_again_at timestamptz,
      retired boolean not null default false,
      primary key (store, id)
    );
    create index on subscriptions (user_id);
    create index on subscriptions (check_again_at) where check_again_at is not null;
  `.execute(db);
};
