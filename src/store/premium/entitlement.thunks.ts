import { type StoreReceipt, userSchema } from '@saturhaul/domain';
import { isTemporary, toFailure } from '../../services/failure.service';
import type { PurchaseOutcome } from '../../types/premium.types';
import type { AppThunk } from '../../types/store.types';
import {
  selectIsPremium,
  selectPremiumUntil,
  selectSignedIn,
  selectUserId,
  userAnswered,
} from '../session/session.slice';
import { refreshUser } from '../session/session.thunks';
import { paymentSettled, selectOpenPayment } from './payments.slice';

const RENEWAL_WAIT_MS = 3_000;

const OUTCOME_OF_REFUSAL: Partial<Record<string, PurchaseOutcome>> = {
  receipt_other_account: 'otherAccount',
  receipt_inactive: 'nothingToRestore',
  // Not the backend's own answer: a proxy or a captive portal is in the way.
  unknown: 'unconfirmed',
};

const askServer =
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
      return isTemporary(failure) ? 'unconfirmed' : OUTCOME_OF_REFUSAL[failure.code] ?? 'rejected';
    }
  };

/** Sends a kept receipt, and lets go of it only once the server has judged it. Null means granted. */
export const confirmPayment =
  (userId: string, receipt: StoreReceipt): AppThunk<Promise<PurchaseOutcome | null>> =>
  async dispatch => {
    const outcome = await dispatch(askServer(userId, receipt));
    if (outcome !== 'unconfirmed') {
      dispatch(paymentSettled({ userId }));
    }
    return outcome;
  };

const sendNewestReceipt =
  (userId: string): AppThunk<Promise<unknown>> =>
  async (dispatch, getState, { device }) => {
    const kept = selectOpenPayment(getState())?.receipt;
    if (kept) {
      const outcome = await dispatch(confirmPayment(userId, kept));
      if (outcome === null || outcome === 'unconfirmed') {
        return;
      }
    }
    const status = await device.billing?.status().catch(() => null);
    return status?.receipt && dispatch(askServer(userId, status.receipt));
  };

/** Picks up a renewal, a refund, an approval or a purchase made on another device. */
export const refreshEntitlement = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  if (userId && selectSignedIn(getState())) {
    await Promise.all([dispatch(refreshUser()), dispatch(sendNewestReceipt(userId))]);
  }
};

/** At launch after the paid year has run out, gives its renewal a moment, so that no lock flashes. */
export const awaitDueRenewal = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectPremiumUntil(getState()) && !selectIsPremium(getState())) {
    await new Promise<void>(resolve => {
      const timer = setTimeout(resolve, RENEWAL_WAIT_MS);
      void dispatch(refreshEntitlement()).then(() => {
        clearTimeout(timer);
        resolve();
      });
    });
  }
};
