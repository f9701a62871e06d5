import axios from 'axios';

export const STORE_OUTCOMES = [
  'paid',
  'cancelled',
  'awaitingApproval',
  'declined',
  'storeUnavailable',
] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

export const STORE_EVENTS = ['approve', 'renew', 'expire', 'refund'] as const;
export type StoreEvent = (typeof STORE_EVENTS)[number];

export interface StoreAccountState {
  nextOutcome: StoreOutcome;
  subscription: 'none' | 'awaitingApproval' | 'active' | 'expired' | 'refunded';
  expiresAt: number | null;
  /** The events that `cause` accepts now. */
  possibleEvents: StoreEvent[];
  /** How often the phone has asked to buy, whatever came of it. */
  purchases: number;
}

/** What the side panel and the tests can do to one store account. */
export interface StoreControls {
  state(): Promise<StoreAccountState>;
  /** Holds until another is chosen. `storeUnavailable` also stops restoring and hides the price. */
  choose(outcome: StoreOutcome): Promise<StoreAccountState>;
  /** Resolves once the backend has taken the notification, unless `notify` is false. */
  cause(event: StoreEvent, options?: { notify?: boolean }): Promise<StoreAccountState>;
}

export const accountUrl = (storeUrl: string, account: string): string =>
  `${storeUrl}/accounts/${encodeURIComponent(account)}`;

/** The controls over HTTP, for a browser or another process. */
export const createStoreControls = (storeUrl: string, account: string): StoreControls => {
  const http = axios.create({ baseURL: accountUrl(storeUrl, account) });
  return {
    state: async () => (await http.get('/state')).data,
    choose: async outcome => (await http.put('/outcome', { outcome })).data,
    cause: async (event, options) => (await http.post('/events', { event, ...options })).data,
  };
};
