import { HOUR_MS, MINUTE_MS } from '@saturhaul/domain';
import { inTransaction, type Services } from '../../services';
import { notForPremium, notFromTheStore, onlyATest } from '../refusals';
import { updateSubscription, type Standing } from '../subscriptions';
import type { PlayApi, PlayPurchase } from './playApi';

// Google's tokens are opaque. This only keeps out what couldn't stand in a URL's path.
const PLAUSIBLE_TOKEN = /^[\w-][!-~]{0,2047}$/;

const RECHECK_RUNNING_MS = 6 * HOUR_MS;
const RECHECK_SUSPENDED_MS = HOUR_MS;
export const RETRY_MS = 15 * MINUTE_MS;

// CANCELED only turns renewal off. A refund shows as EXPIRED.
const RUNNING = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const NEVER_PAID = ['PENDING', 'PENDING_PURCHASE_CANCELED'];
const FINAL = ['EXPIRED', 'PENDING_PURCHASE_CANCELED'];

const isIn = (states: string[], { subscriptionState }: PlayPurchase): boolean =>
  states.includes(subscriptionState.replace('SUBSCRIPTION_STATE_', ''));

const needsAcknowledging = (purchase: PlayPurchase): boolean =>
  isIn(RUNNING, purchase) && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';

const nextCheck = (purchase: PlayPurchase, paidUntil: Date | null, now: number): Date | null => {
  if (isIn(FINAL, purchase)) {
    return null;
  }
  if (!paidUntil) {
    return new Date(now + RECHECK_SUSPENDED_MS);
  }
  const remaining = paidUntil.getTime() - now;
  const unsettled = remaining <= 0 || needsAcknowledging(purchase);
  return new Date(now + (unsettled ? RETRY_MS : Math.min(remaining, RECHECK_RUNNING_MS)));
};

/** Ends a purchase for good. Google may go on calling one that was replaced active. */
const retire = (services: Services, token: string): Promise<Standing> =>
  updateSubscription(services, { store: 'google', id: token }, known => ({
    owners: [known?.userId],
    retired: true,
    paidUntil: null,
    checkAgainAt: null,
  }));

interface Finding {
  token: string;
  purchase: PlayPurchase;
  paidUntil: Date | null;
  checkedAt: Date;
}

const record = (
  services: Services,
  { token, purchase, paidUntil, checkedAt }: Finding,
  senderId: string | null,
): Promise<Standing> =>
  inTransaction(services, async transaction => {
    const { linkedPurchaseToken, externalAccountIdentifiers } = purchase;
    const replaced =
      linkedPurchaseToken && !isIn(NEVER_PAID, purchase)
        ? await retire(transaction, linkedPurchaseToken)
        : undefined;
    const buyerId = externalAccountIdentifiers?.obfuscatedExternalAccountId;

    return updateSubscription(transaction, { store: 'google', id: token }, known => {
      const owners = [known?.userId, buyerId, replaced?.userId, senderId];
      const overtaken = known?.checkedAt && known.checkedAt > checkedAt;
      if (known?.retired || overtaken) {
        return { owners };
      }
      const checkAgainAt = nextCheck(purchase, paidUntil, checkedAt.getTime());
      return { owners, paidUntil, checkedAt, checkAgainAt };
    });
  });

/** Asks Google about a purchase token and stores the answer. A timed check has no sender. */
export const checkGooglePurchase = async (
  services: Services,
  play: PlayApi,
  token: string,
  senderId: string | null,
): Promise<Standing> => {
  const { settings, clock, log } = services;
  const checkedAt = new Date(clock.now());
  const purchase = PLAUSIBLE_TOKEN.test(token) ? await play.lookUp(token) : 'unknown';
  if (purchase === 'unknown') {
    throw notFromTheStore();
  }
  if (purchase === 'gone') {
    return retire(services, token);
  }
  const item = purchase.lineItems.find(
    ({ productId }) => productId === settings.PREMIUM_PRODUCT_ID,
  );
  if (!item) {
    throw notForPremium();
  }
  if (purchase.testPurchase && !settings.ACCEPT_TEST_PURCHASES) {
    throw onlyATest();
  }

  const paidUntil = (isIn(RUNNING, purchase) && item.expiryTime) || null;
  const standing = await record(services, { token, purchase, paidUntil, checkedAt }, senderId);
  if (needsAcknowledging(purchase)) {
    // The buyer has paid either way. The next check tries again, within Google's three days.
    await play
      .acknowledge(token)
      .catch(({ cause }) => log.warn({ err: cause }, 'acknowledging failed'));
  }
  return standing;
};
