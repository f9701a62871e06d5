import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table ratings (
      sale_id uuid not null references sales on delete cascade,
      user_id uuid not null references users on delete cascade,
      stars integer not null check (stars between 1 and 5),
      created_at timestamptz not null,
      primary key (sale_id, user_id)
    );
    create index on ratings (user_id);

    -- A trigger also sees the ratings that go with a deleted account.
    create function count_rating() returns trigger language plpgsql as $$
    begin
      update sales
      set rating_sum = rating_sum + coalesce(new.stars, 0) - coalesce(old.stars, 0),
          rating_count = rating_count + num_nonnulls(new.stars) - num_nonnulls(old.stars)
      where id = coalesce(new.sale_id, old.sale_id);
      return null;
    end $$;
    create trigger count_rating after insert or update or delete on ratings
      for each row execute function count_rating();

    create table warnings (
      id uuid primary key default gen_random_uuid(),
      sale_id uuid not null references sales on delete cascade,
      user_id uuid not null references users on delete cascade,
      text text not null,
      reviewed boolean not null default false,
      created_at timestamptz not null
    );
    create index on warnings (sale_id, created_at);
    create index on warnings (user_id);

    create table reports (
      user_id uuid references users on delete set null,
      sale_id uuid references sales on delete cascade,
      warning_id uuid references warnings on delete cascade,
      reason text not null,
      check (num_nonnulls(sale_id, warning_id) = 1),
      unique (sale_id, user_id),
      unique (warning_id, user_id)
    );
    create index on reports (user_id);

    alter table blocks
      add column id uuid not null default gen_random_uuid(),
      add column kind text not null default 'sale',
      add column excerpt text not null default '';

    create table sponsor_cards (
      id uuid primary key default gen_random_uuid(),
      sponsor text not null,
      headline text not null,
      text text not null,
      url text not null,
      created_at timestamptz not null,
      ends_at timestamptz
    );

    create table alerts (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      keyword text not null,
      folded_keyword text not null,
      radius_mi double precision not null,
      lat double precision not null,
      lng double precision not null,
      place text,
      created_at timestamptz not null,
      unique (user_id, folded_keyword, radius_mi, lat, lng)
    );
    create index on alerts (folded_keyword, lat);

    create table alert_opt_outs (
      user_id uuid primary key references users on delete cascade
    );

    create table alert_mails (
      user_id uuid not null references users on delete cascade,
      sale_id uuid not null references sales on delete cascade,
      due_at timestamptz,
      primary key (user_id, sale_id)
    );
    create index on alert_mails (due_at) where due_at is not null;

    create table alert_scan (scanned_at timestamptz not null);
    insert into alert_scan values ('epoch');
    create index on sales (greatest(created_at, edited_at, release_at));
  `.execute(db);
};
