import { sql, type Kysely } from 'kysely';

export const up = async (db: Kysely<unknown>): Promise<void> => {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text unique,
      premium_until timestamptz,
      unlisted_mode text not null default 'off',
      created_at timestamptz not null
    );

    create table blocks (
      user_id uuid not null references users on delete cascade,
      author_id uuid not null references users on delete cascade,
      created_at timestamptz not null,
      primary key (user_id, author_id)
    );
    create index on blocks (author_id);

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      token_hash text not null unique,
      user_id uuid not null references users on delete cascade,
      created_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_links (
      token_hash text primary key,
      email text not null,
      code_hash text not null,
      wrong_codes integer not null default 0,
      expires_at timestamptz not null
    );
    create index on sign_in_links (email);

    create table identities (
      issuer text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      primary key (issuer, subject)
    );
    create index on identities (user_id);

    create table nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );
  `.execute(db);
};
