import { MINUTE_MS } from '@saturhaul/domain';
import { anyOf } from '../../db/anyOf';
import { lockUntilCommit } from '../../db/lock';
import { inTransaction, type Services } from '../../services';
import { alertMail } from './alertMail';
import { alertsOf, matchingSales } from './matches';
import { recipients } from './recipients';

const RETRY_MS = 5 * MINUTE_MS;
// So many failures in a row mean that the SMTP server is down, and not that an address is bad.
const FAILURES_TO_GIVE_UP = 5;

/** One mail with all of a user's waiting sales. If it fails, they go on waiting. */
const mailUser = (services: Services, userId: string): Promise<void> =>
  inTransaction(services, async transaction => {
    const { db, mailer } = transaction;
    await lockUntilCommit(db, `alert-mail:${userId}`);
    const waiting = await db
      .selectFrom('alertMails')
      .select('saleId')
      .where('userId', '=', userId)
      .where('dueAt', 'is not', null)
      .execute();
    const among = waiting.map(({ saleId }) => saleId);

    // While they waited, sales may have been hidden, alerts deleted or the plan may have ended.
    const user = await recipients(transaction)
      .select('email')
      .where('id', '=', userId)
      .executeTakeFirst();
    const alerts = user ? await alertsOf(transaction, userId) : [];
    const sales = await matchingSales(transaction, alerts, { among });

    await db
      .updateTable('alertMails')
      .set({ dueAt: null })
      .where('userId', '=', userId)
      .where('saleId', '=', anyOf(sales.map(({ id }) => id)))
      .execute();
    // The rest is forgotten, so that a sale that shows again is mailed then.
    await db
      .deleteFrom('alertMails')
      .where('userId', '=', userId)
      .where('saleId', '=', anyOf(among))
      .where('dueAt', 'is not', null)
      .execute();
    if (user?.email && sales.length > 0) {
      await mailer.send(alertMail(services, { id: userId, email: user.email }, alerts, sales));
    }
  });

export const sendAlertMails = async (services: Services): Promise<void> => {
  const { db, clock, log } = services;
  const due = await db
    .selectFrom('alertMails')
    .select('userId')
    .where('dueAt', '<=', new Date(clock.now()))
    .groupBy('userId')
    .orderBy(({ fn }) => fn.min('dueAt'))
    .execute();

  let failuresInARow = 0;
  for (const { userId } of due) {
    try {
      await mailUser(services, userId);
      failuresInARow = 0;
    } catch (error) {
      log.warn({ err: (error as Error).cause ?? error }, 'an alert mail failed');
      await db
        .updateTable('alertMails')
        .set({ dueAt: new Date(clock.now() + RETRY_MS) })
        .where('userId', '=', userId)
        .where('dueAt', 'is not', null)
        .execute();
      if (++failuresInARow === FAILURES_TO_GIVE_UP) {
        return;
      }
    }
  }
};
