import { foldText, MAX_KEYWORDS, type AlertList, type NewAlert } from '@saturhaul/domain';
import { lockUntilCommit } from '../../db/lock';
import { invalid } from '../../errors';
import { inTransaction, type Services } from '../../services';
import { alertsOf, matchingSales } from './matches';

const MAX_SHOWN_MATCHES = 50;

export const readAlerts = async (services: Services, userId: string): Promise<AlertList> => {
  const alerts = await alertsOf(services, userId);
  const [matches, optOut] = await Promise.all([
    matchingSales(services, alerts, { limit: MAX_SHOWN_MATCHES + 1 }),
    services.db.selectFrom('alertOptOuts').selectAll().where('userId', '=', userId).execute(),
  ]);
  return {
    alerts: alerts.map(({ id, keyword, radiusMi, lat, lng, place }) => ({
      id,
      keyword,
      radiusMi,
      center: { lat, lng },
      place,
    })),
    matches: matches.slice(0, MAX_SHOWN_MATCHES),
    truncated: matches.length > MAX_SHOWN_MATCHES,
    byEmail: optOut.length === 0,
  };
};

/** The same alert again makes no second one. */
export const addAlert = (
  services: Services,
  userId: string,
  { center, ...alert }: NewAlert,
): Promise<void> =>
  inTransaction(services, async transaction => {
    const { db, clock } = transaction;
    const createdAt = new Date(clock.now());
    await lockUntilCommit(db, `alerts:${userId}`);
    await db
      .insertInto('alerts')
      .values({ ...alert, ...center, userId, foldedKeyword: foldText(alert.keyword), createdAt })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    if ((await alertsOf(transaction, userId)).length > MAX_KEYWORDS) {
      throw invalid('keyword', `You have ${MAX_KEYWORDS} alerts. Delete one first.`);
    }
  });

export const deleteAlert = async ({ db }: Services, userId: string, id: string): Promise<void> => {
  await db
    .deleteFrom('alerts')
    .where(eb => eb.and({ id, userId }))
    .execute();
};

/** Does nothing for an account that is gone, since its mails' links outlive it. */
export const setAlertsByEmail = async (
  { db }: Services,
  userId: string,
  byEmail: boolean,
): Promise<void> => {
  const change = byEmail
    ? db.deleteFrom('alertOptOuts').where('userId', '=', userId)
    : db
        .insertInto('alertOptOuts')
        .expression(db.selectFrom('users').select('id').where('id', '=', userId))
        .onConflict(conflict => conflict.doNothing());
  await change.execute();
};
