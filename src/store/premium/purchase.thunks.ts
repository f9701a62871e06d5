import { i18n } from '../../libs/i18n';
import type { PremiumFeature, PurchaseOutcome } from '../../types/premium.types';
import type { AppThunk } from '../../types/store.types';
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

const askStore =
  (
    task: StoreTask,
    userId: string,
    feature: PremiumFeature,
  ): AppThunk<Promise<PurchaseOutcome | null>> =>
  async (dispatch, getState, { device: { billing }, flush }) => {
    const earlier = selectOpenPayment(getState());
    if (earlier?.receipt) {
      return dispatch(confirmPayment(userId, earlier.receipt));
    }
    if (!billing) {
      return 'cannotBuy';
    }
    // Noted first, in case the app is killed behind the store's dialog.
    dispatch(paymentNoted({ userId, feature, receipt: null }));
    const result = await (task === 'purchase' ? billing.purchase(userId) : billing.restore()).catch(
      () => ({ outcome: 'storeUnavailable' } as const),
    );
    if (result.outcome === 'paid') {
      dispatch(paymentNoted({ userId, feature, receipt: result.receipt }));
      await flush();
      return dispatch(confirmPayment(userId, result.receipt));
    }
    if (result.outcome !== 'awaitingApproval' && !earlier) {
      dispatch(paymentSettled({ userId }));
    }
    return result.outcome;
  };

/** Buys or restores, by way of Sign in where it is needed. */
export const runStoreTask =
  (task: StoreTask): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { task: running, feature } = getState().purchase;
    if (running) {
      return;
    }
    dispatch(storeTaskBegan(task));
    // The account may have subscribed on another device, or its sign-in may have lapsed.
    await dispatch(refreshUser());
    const userId = (await dispatch(requireSignIn())) && selectUserId(getState());
    const needsStore = userId && !selectIsPremium(getState());
    dispatch(
      storeTaskEnded(
        needsStore ? await dispatch(askStore(task, userId, feature ?? 'bundle')) : null,
      ),
    );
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
