import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { StoreReceipt } from '@saturhaul/domain';
import type { PremiumFeature } from '../../types/premium.types';
import type { RootState } from '../../types/store.types';
import { accountDeleted } from '../session/session.slice';
import { featureUnlocked } from './purchase.slice';

/** A purchase that the store has taken on and the server has yet to answer. */
export interface OpenPayment {
  feature: PremiumFeature;
  /** Null until the store has been paid. */
  receipt: StoreReceipt | null;
}

export interface PaymentsState {
  byUserId: Partial<Record<string, OpenPayment>>;
}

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

export const selectOpenPayment = ({ session, payments }: RootState): OpenPayment | undefined =>
  session.user ? payments.byUserId[session.user.id] : undefined;

export const selectHasUnconfirmedReceipt = (state: RootState): boolean =>
  Boolean(selectOpenPayment(state)?.receipt);
