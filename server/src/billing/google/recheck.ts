import type { Services } from '../../services';
import { checkGooglePurchase, RETRY_MS } from './check';
import type { PlayApi } from './playApi';

const BATCH_SIZE = 10;

/** Puts the checks off as it takes them, so that processes share the work and failures return. */
const takeDueTokens = async ({ db }: Services, now: number): Promise<string[]> => {
  const due = db
    .selectFrom('subscriptions')
    .select('id')
    .where('checkAgainAt', '<=', new Date(now))
    .where('userId', 'is not', null)
    .orderBy('checkAgainAt')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  const taken = await db
    .updateTable('subscriptions')
    .set({ checkAgainAt: new Date(now + RETRY_MS) })
    .where('store', '=', 'google')
    .where('id', 'in', due)
    .returning('id')
    .execute();
  return taken.map(({ id }) => id);
};

/** Brings Google's renewals, holds and refunds to their accounts without word from a phone. */
export const recheckGooglePurchases = async (services: Services, play: PlayApi): Promise<void> => {
  const now = services.clock.now();
  const recheck = (token: string): Promise<unknown> =>
    checkGooglePurchase(services, play, token, null).catch(error =>
      services.log.warn({ err: error.cause ?? error }, 'checking a Google purchase failed'),
    );

  let tokens: string[];
  do {
    tokens = await takeDueTokens(services, now);
    await Promise.all(tokens.map(recheck));
  } while (tokens.length > 0);
};
