import type { SelectQueryBuilder } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Services } from '../../services';

/** Subscribers who have an e-mail address and haven't unsubscribed. */
export const recipients = ({ db, clock }: Services): SelectQueryBuilder<Tables, 'users', {}> =>
  db
    .selectFrom('users')
    .where('premiumUntil', '>', new Date(clock.now()))
    .where('email', 'is not', null)
    .where('id', 'not in', db.selectFrom('alertOptOuts').select('userId'));
