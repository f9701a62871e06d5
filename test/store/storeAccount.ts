import type { StoreReceipt } from '@saturhaul/domain';
import type {
  Billing,
  BillingStatus,
  PurchaseResult,
  RestoreResult,
} from '../../src/device/billing';
import { newTransaction, YEAR_MS, type Notice, type Transaction } from './appleMessages';
import type { StoreAccountState, StoreControls, StoreEvent, StoreOutcome } from './storeControls';

interface StoreServices {
  now(): number;
  sign(transaction: Transaction): Promise<string>;
  notify(notice: Notice, transaction: Transaction): Promise<void>;
}

type Standing = StoreAccountState['subscription'];

const PRICE = '$19.99';

const NOTICES: Record<StoreEvent, Notice> = {
  approve: { notificationType: 'SUBSCRIBED', subtype: 'INITIAL_BUY' },
  renew: { notificationType: 'DID_RENEW' },
  expire: { notificationType: 'EXPIRED', subtype: 'VOLUNTARY' },
  refund: { notificationType: 'REFUND' },
};

const POSSIBLE_EVENTS: Record<Standing, StoreEvent[]> = {
  none: [],
  awaitingApproval: ['approve'],
  active: ['renew', 'expire', 'refund'],
  expired: ['renew', 'refund'],
  refunded: ['renew'],
};

/** One person's account at the local store, which holds at most one subscription. */
export class StoreAccount implements Billing, StoreControls {
  private nextOutcome: StoreOutcome = 'paid';
  private purchases = 0;
  private awaitingBuyer: string | undefined;
  private latest: { transaction: Transaction; receipt: StoreReceipt } | undefined;

  constructor(private readonly store: StoreServices) {}

  /** Sends no notification, so that it is the phone's receipt that has to reach the backend. */
  async purchase(accountId: string): Promise<PurchaseResult> {
    this.purchases += 1;
    const outcome = this.nextOutcome;
    this.awaitingBuyer = outcome === 'awaitingApproval' ? accountId : undefined;
    if (outcome !== 'paid') {
      return { outcome };
    }
    // Like the App Store, it hands a subscriber the running transaction instead of charging again.
    const running = this.standing() === 'active' ? this.latest : undefined;
    return { outcome, receipt: (running ?? (await this.issue(this.nextYear(accountId)))).receipt };
  }

  async restore(): Promise<RestoreResult> {
    if (this.nextOutcome === 'storeUnavailable' || this.nextOutcome === 'cancelled') {
      return { outcome: this.nextOutcome };
    }
    return this.latest && this.standing() === 'active'
      ? { outcome: 'paid', receipt: this.latest.receipt }
      : { outcome: 'nothingToRestore' };
  }

  async status(): Promise<BillingStatus> {
    return {
      price: this.nextOutcome === 'storeUnavailable' ? null : PRICE,
      receipt: this.latest?.receipt ?? null,
    };
  }

  async state(): Promise<StoreAccountState> {
    const subscription = this.standing();
    return {
      nextOutcome: this.nextOutcome,
      subscription,
      expiresAt: this.latest?.transaction.expiresDate ?? null,
      possibleEvents: POSSIBLE_EVENTS[subscription],
      purchases: this.purchases,
    };
  }

  choose(outcome: StoreOutcome): Promise<StoreAccountState> {
    this.nextOutcome = outcome;
    return this.state();
  }

  async cause(
    event: StoreEvent,
    { notify = true }: { notify?: boolean } = {},
  ): Promise<StoreAccountState> {
    const standing = this.standing();
    if (!POSSIBLE_EVENTS[standing].includes(event)) {
      throw new Error(`The store can't ${event} while the subscription is "${standing}".`);
    }
    const { transaction } = await this.issue(this.after(event));
    this.awaitingBuyer = undefined;
    if (notify) {
      await this.store.notify(NOTICES[event], transaction);
    }
    return this.state();
  }

  private standing(): Standing {
    if (this.awaitingBuyer) {
      return 'awaitingApproval';
    }
    if (!this.latest) {
      return 'none';
    }
    const { revocationDate, expiresDate } = this.latest.transaction;
    if (revocationDate) {
      return 'refunded';
    }
    return expiresDate > this.store.now() ? 'active' : 'expired';
  }

  private after(event: StoreEvent): Transaction {
    const current = this.latest?.transaction;
    if (current && event === 'expire') {
      return { ...current, expiresDate: this.store.now() };
    }
    if (current && event === 'refund') {
      return { ...current, revocationDate: this.store.now() };
    }
    return this.nextYear(this.awaitingBuyer ?? current?.appAccountToken);
  }

  private nextYear(appAccountToken: string | undefined): Transaction {
    const now = this.store.now();
    const current = this.latest?.transaction;
    const start = current && this.standing() === 'active' ? current.expiresDate : now;
    return newTransaction(now, {
      originalTransactionId: current?.originalTransactionId,
      expiresDate: start + YEAR_MS,
      appAccountToken,
    });
  }

  private async issue(unsigned: Transaction): Promise<NonNullable<StoreAccount['latest']>> {
    // Each signature is later than the last, even on a clock that stands still.
    const signedDate = Math.max(this.store.now(), (this.latest?.transaction.signedDate ?? 0) + 1);
    const transaction = { ...unsigned, signedDate };
    const receipt = await this.store.sign(transaction);
    this.latest = { transaction, receipt: { store: 'apple', receipt } };
    return this.latest;
  }
}
