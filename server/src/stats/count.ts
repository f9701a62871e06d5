import { dateIn, DAY_MS, type OwnSale, type SaleTap } from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { keyedHash } from '../auth/secrets';
import type { Services } from '../services';

const COLUMNS = { view: 'views', star: 'stars', directions: 'directions' } as const;

/** Who is tapping: the user's id, or what tells one guest from another. */
export const visitorOf = ({ session, ip, headers }: FastifyRequest): string =>
  session?.user.id ?? `${ip} ${headers['user-agent']}`;

/** Counts a tap on the sale's own calendar, leaving out its owner and a visitor's repeats that day. */
export const countTap = async (
  { db, clock, settings }: Services,
  sale: Pick<OwnSale, 'id' | 'ownerId' | 'timeZone'>,
  kind: SaleTap['kind'] | 'star',
  visitor: string,
): Promise<void> => {
  if (!sale.ownerId || !sale.timeZone || sale.ownerId === visitor) {
    return;
  }
  const date = dateIn(sale.timeZone, clock.now());
  const column = sql.id(COLUMNS[kind]);
  await sql`
    with first_tap as (
      insert into counted_taps (fingerprint, date)
      values (${keyedHash(settings, sale.id, date, kind, visitor)}, ${date})
      on conflict do nothing
      returning date
    )
    insert into listing_stats (sale_id, date, ${column})
    select ${sale.id}, date, 1 from first_tap
    on conflict (sale_id, date) do update set ${column} = listing_stats.${column} + 1
  `.execute(db);
};

/** A fingerprint is of no use once its day is over in every zone. */
export const forgetOldTaps = async ({ db, clock }: Services): Promise<void> => {
  const yesterday = dateIn('UTC', clock.now() - DAY_MS);
  await db.deleteFrom('countedTaps').where('date', '<', yesterday).execute();
};
