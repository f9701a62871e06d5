import { type StoreReceipt, userSchema } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { isTemporary, toFailure } from '../../services/failure.service';
import type { PurchaseOutcome } from '../../types/premium.types';
import type { AppThunk } from '../../types/store.types';
import { showNotice } from '../notice.thunks';
import {
  selectIsPremium,
  selectPremiumUntil,
  selectSignedIn,
  selectUserId,
  userAnswered,
} from '../session/session.slice';
import { refreshUser } from '../session/session.thunks';
import { paymentSettled, selectOpenPayment } from './payments.slice';
import { receiptRejected } from './purchase.slice';

export const RENEWAL_TIMEOUT_MS = 3_000;

const OUTCOME_BY_ERROR_CODE: Partial<Record<string, PurchaseOutcome>> = {
  receipt_other_account: 'otherAccount',
  receipt_inactive: 'nothingToRestore',
  // The response came from a proxy or a captive portal, not from the backend.
  unknown: 'unconfirmed',
};

const submitReceipt =
  (userId: string, receipt: StoreReceipt): AppThunk<Promise<PurchaseOutcome | null>> =>
  async (dispatch, getState, { http }) => {
    if (selectUserId(getState()) !== userId) {
      return 'unconfirmed';
    }
    try {
      const { data } = await http.post<unknown>('/billing/receipt', receipt, { quiet: true });
      const user = userSchema.parse(data);
      dispatch(userAnswered(user));
      return user.premium ? null : 'nothingToRestore';
    } catch (error) {
      const failure = toFailure(error);
      if (isTemporary(failure)) {
        return 'unconfirmed';
      }
      // A refunded receipt revokes premium on the server, but the error response has no user.
      if (failure.code === 'receipt_inactive' && selectIsPremium(getState())) {
        await dispatch(refreshUser());
      }
      return OUTCOME_BY_ERROR_CODE[failure.code] ?? 'rejected';
    }
  };

/** Submits a stored receipt, and deletes it once the server has responded. Null means granted. */
export const confirmPayment =
  (userId: string, receipt: StoreReceipt): AppThunk<Promise<PurchaseOutcome | null>> =>
  async dispatch => {
    const outcome = await dispatch(submitReceipt(userId, receipt));
    if (outcome !== 'unconfirmed') {
      dispatch(paymentSettled({ userId }));
    }
    return outcome;
  };

const reportRejection =
  (outcome: PurchaseOutcome): AppThunk =>
  (dispatch, getState) => {
    const isSheetOpen = getState().purchase.feature !== null;
    if (isSheetOpen) {
      dispatch(receiptRejected(outcome));
    } else {
      dispatch(showNotice(i18n.t(`premium.outcome.${outcome}.title`)));
    }
  };

const submitLatestReceipt =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { device }) => {
    const storedReceipt = selectOpenPayment(getState())?.receipt;
    if (storedReceipt) {
      const outcome = await dispatch(confirmPayment(userId, storedReceipt));
      if (outcome === null || outcome === 'unconfirmed') {
        return;
      }
      dispatch(reportRejection(outcome));
    }
    const status = await device.billing?.status().catch(() => null);
    if (status?.receipt) {
      await dispatch(submitReceipt(userId, status.receipt));
    }
  };

/** Picks up a renewal, a refund, an approval or a purchase made on another device. */
export const refreshEntitlement = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (userId && selectSignedIn(getState())) {
    // In sequence, because the receipt can change the user.
    await dispatch(refreshUser());
    await dispatch(submitLatestReceipt(userId));
  }
};

/** At launch after `premiumUntil`, waits up to RENEWAL_TIMEOUT_MS so that no lock flashes. */
export const awaitDueRenewal = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectPremiumUntil(getState()) && !selectIsPremium(getState())) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, RENEWAL_TIMEOUT_MS);
      void dispatch(refreshEntitlement()).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
};
