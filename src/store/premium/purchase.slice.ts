import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PremiumFeature, PurchaseOutcome } from '../../types/premium.types';

export type StoreTask = 'purchase' | 'restore';

export interface PurchaseState {
  /** What was tapped. The sheet is open while this is set. */
  feature: PremiumFeature | null;
  task: StoreTask | null;
  outcome: PurchaseOutcome | null;
}

const initialState: PurchaseState = { feature: null, task: null, outcome: null };

export const purchaseSlice = createSlice({
  name: 'purchase',
  initialState,
  reducers: {
    offerOpened: (state, { payload }: PayloadAction<PremiumFeature>) => ({
      ...state,
      feature: payload,
      outcome: null,
    }),
    offerClosed: state => ({ ...state, feature: null }),
    storeTaskBegan: (state, { payload }: PayloadAction<StoreTask>) => ({
      ...state,
      task: payload,
      outcome: null,
    }),
    storeTaskEnded: (state, { payload }: PayloadAction<PurchaseOutcome | null>) => ({
      ...state,
      task: null,
      outcome: payload,
    }),
    /** The server rejected a stored receipt on a background retry. */
    receiptRejected: (state, { payload }: PayloadAction<PurchaseOutcome>) => ({
      ...state,
      outcome: payload,
    }),
    /** Premium arrived for someone who had asked for this feature. */
    featureUnlocked: (state, _: PayloadAction<{ feature: PremiumFeature; userId: string }>) => ({
      ...state,
      feature: null,
    }),
  },
});

export const {
  offerOpened,
  offerClosed,
  storeTaskBegan,
  storeTaskEnded,
  receiptRejected,
  featureUnlocked,
} = purchaseSlice.actions;
