import { i18n } from '../../libs/i18n';
import type { PremiumFeature, PurchaseOutcome } from '../../types/premium.types';
import type { AppThunk } from '../../types/store.types';
import { currentTime } from '../clock/clock.thunks';
import { showNotice } from '../notice.thunks';
import { selectIsPremium, selectUserId } from '../session/session.slice';
import { refreshUser, requireSignIn } from '../session/session.thunks';
import { confirmPayment, refreshEntitlement } from './entitlement.thunks';
import { paymentNoted, paymentSettled, selectOpenPayment } from './payments.slice';
import { offerOpened, type StoreTask, storeTaskBegan, storeTaskEnded } from './purchase.slice';

/** Opens the purchase sheet where it is needed. Resolves to whether the user then has premium. */
export const requirePremium =
  (feature: PremiumFeature): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { until }) => {
    if (!selectIsPremium(getState())) {
      dispatch(offerOpened(feature));
      await until(state => state.purchase.feature !== feature);
    }
    return selectIsPremium(getState());
  };

const requestPayment =
  (
    task: StoreTask,
    userId: string,
    feature: PremiumFeature,
  ): AppThunk<Promise<PurchaseOutcome | null>> =>
  async (dispatch, getState, { device: { billing }, flush }) => {
    const previousPayment = selectOpenPayment(getState());
    if (previousPayment?.receipt) {
      return dispatch(confirmPayment(userId, previousPayment.receipt));
    }
    if (!billing) {
      return 'cannotBuy';
    }
    const startedAt = dispatch(currentTime());
    const payment = { userId, feature, startedAt, receipt: null, awaitingApproval: false };
    // Stored first, in case the app is killed while the store's dialog is open.
    dispatch(paymentNoted(payment));
    const result = await (task === 'purchase' ? billing.purchase(userId) : billing.restore()).catch(
      () => ({ outcome: 'storeUnavailable' } as const),
    );
    if (result.outcome === 'paid') {
      dispatch(paymentNoted({ ...payment, receipt: result.receipt }));
      await flush();
      return dispatch(confirmPayment(userId, result.receipt));
    }
    if (result.outcome === 'awaitingApproval') {
      dispatch(paymentNoted({ ...payment, awaitingApproval: true }));
    } else if (previousPayment?.awaitingApproval) {
      dispatch(paymentNoted({ ...previousPayment, userId }));
    } else {
      dispatch(paymentSettled({ userId }));
    }
    return result.outcome;
  };

const signInAndPay =
  (task: StoreTask): AppThunk<Promise<PurchaseOutcome | null>> =>
  async (dispatch, getState) => {
    // The account may have subscribed on another device, or its session may have expired.
    await dispatch(refreshUser());
    const { feature } = getState().purchase;
    const wasSheetClosed = feature === null;
    if (wasSheetClosed || !(await dispatch(requireSignIn()))) {
      return null;
    }
    const userId = selectUserId(getState());
    if (!userId || selectIsPremium(getState())) {
      return null;
    }
    return dispatch(requestPayment(task, userId, feature));
  };

/** Buys or restores for the open purchase sheet. Does nothing while another task runs. */
export const runStoreTask =
  (task: StoreTask): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (getState().purchase.task === null) {
      dispatch(storeTaskBegan(task));
      const outcome = await dispatch(signInAndPay(task));
      dispatch(storeTaskEnded(outcome));
    }
  };

/** A free user follows the outcome in the sheet; a subscriber, who needs no offer, in a notice. */
export const restoreFromSettings = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  if (selectIsPremium(getState())) {
    dispatch(showNotice(i18n.t('premium.alreadyOn')));
    await dispatch(refreshEntitlement());
  } else {
    dispatch(offerOpened('bundle'));
    await dispatch(runStoreTask('restore'));
  }
};
