import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS, type StoreReceipt } from '@saturhaul/domain';
import type { PremiumFeature } from '../../types/premium.types';
import type { RootState } from '../../types/store.types';
import { selectNow } from '../clock/clock.slice';
import { accountDeleted, selectUserId } from '../session/session.slice';
import { featureUnlocked } from './purchase.slice';

/** A purchase that the store has taken on and the server has yet to answer. */
export interface OpenPayment {
  feature: PremiumFeature;
  /** Null until the store has been paid. */
  receipt: StoreReceipt | null;
  awaitingApproval: boolean;
  startedAt: number;
}

export interface PaymentsState {
  byUserId: Partial<Record<string, OpenPayment>>;
}

// The store reports nothing when an approval request is declined, and expires it after 24 hours.
const UNPAID_TIMEOUT_MS = DAY_MS;

const initialState: PaymentsState = { byUserId: {} };

const forget = (state: PaymentsState, { payload }: PayloadAction<{ userId: string }>): void => {
  delete state.byUserId[payload.userId];
};

export const paymentsSlice = createSlice({
  name: 'payments',
  initialState,
  reducers: {
    paymentNoted: (state, { payload }: PayloadAction<OpenPayment & { userId: string }>) => {
      const { userId, ...payment } = payload;
      state.byUserId[userId] = payment;
    },
    paymentSettled: forget,
  },
  extraReducers: builder => builder.addMatcher(isAnyOf(featureUnlocked, accountDeleted), forget),
});

export const { paymentNoted, paymentSettled } = paymentsSlice.actions;

/** The current user's payment. One without a receipt expires after UNPAID_TIMEOUT_MS. */
export const selectOpenPayment = (state: RootState): OpenPayment | undefined => {
  const userId = selectUserId(state);
  const payment = userId ? state.payments.byUserId[userId] : undefined;
  const isExpired =
    payment?.receipt === null && selectNow(state) - payment.startedAt > UNPAID_TIMEOUT_MS;
  return isExpired ? undefined : payment;
};

export const selectIsAwaitingApproval = (state: RootState): boolean =>
  Boolean(selectOpenPayment(state)?.awaitingApproval);

export const selectHasUnconfirmedReceipt = (state: RootState): boolean =>
  Boolean(selectOpenPayment(state)?.receipt);
