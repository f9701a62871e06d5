import type { StoreReceipt } from '@saturhaul/domain';

type Paid = { outcome: 'paid'; receipt: StoreReceipt };

export type PurchaseResult =
  | Paid
  | { outcome: 'cancelled' | 'awaitingApproval' | 'declined' | 'storeUnavailable' };

export type RestoreResult =
  | Paid
  | { outcome: 'cancelled' | 'nothingToRestore' | 'storeUnavailable' };

export interface BillingStatus {
  /** The yearly price as the store writes it, or null while the store can't be reached. */
  price: string | null;
  /** The newest receipt that this phone's store account holds, renewed or refunded. */
  receipt: StoreReceipt | null;
}

/** The app store's own billing. It yields receipts; only the server grants premium. */
export interface Billing {
  /** `accountId` is the user's id, which the store signs into the receipt. */
  purchase(accountId: string): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  /** Never prompts. */
  status(): Promise<BillingStatus>;
}
