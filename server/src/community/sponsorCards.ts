import type { Selectable } from 'kysely';
import type { Services } from '../services';
import type { CommunityTables } from './tables';

export const runningSponsorCards = ({
  db,
  clock,
}: Services): Promise<Selectable<CommunityTables['sponsorCards']>[]> =>
  db
    .selectFrom('sponsorCards')
    .selectAll()
    .where(eb => eb('endsAt', 'is', null).or('endsAt', '>', new Date(clock.now())))
    .orderBy('createdAt')
    .execute();
