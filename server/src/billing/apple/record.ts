import type { Services } from '../../services';
import { updateSubscription, type Standing } from '../subscriptions';
import type { AppleNews } from './messages';
import { lastPaidPeriod, paidUntil, withStatement } from './statements';

/** Stores what Apple said. A notification has no sender. */
export const recordAppleNews = (
  services: Services,
  { subscriptionId, statement }: AppleNews,
  senderId: string | null,
): Promise<Standing> =>
  updateSubscription(services, { store: 'apple', id: subscriptionId }, known => {
    const statements = withStatement(known?.statements ?? [], statement);
    const until = paidUntil(statements);
    const buyerId = lastPaidPeriod(statements)?.buyerId;

    // An Apple ID keeps its subscription's id when it subscribes again. So once all that others
    // paid for is over, the subscription goes to the account that has now paid.
    const paidByOthers = paidUntil(statements.filter(other => other.buyerId !== buyerId)) ?? 0;
    const owners =
      paidByOthers > services.clock.now() ? [known?.userId, buyerId] : [buyerId, known?.userId];

    return {
      owners: [...owners, senderId],
      paidUntil: until === null ? null : new Date(until),
      statements: JSON.stringify(statements),
    };
  });
