import { PlanRefusal, type Sale, toIso } from '@saturhaul/domain';
import type { AppThunk } from '../../types/store.types';
import { currentTime } from '../clock/clock.thunks';
import { showNotice } from '../notice.thunks';
import { selectUserId } from '../session/session.slice';
import { requireSignIn } from '../session/session.thunks';
import type { RefusedChange } from './accountPlan';
import { foresee, type QueuedChange, salesById } from './outbox';
import { selectAccountPlan } from './plan.selectors';
import { changeQueued, refusalCleared } from './plans.slice';

/** Later than every tap that this phone knows of, so that a slow clock can't cancel a new one. */
export const nextTapTime = (): AppThunk<number> => (dispatch, getState) =>
  Math.max(Math.floor(dispatch(currentTime())), selectAccountPlan(getState()).latestTapAt + 1);

/**
 * Shows the change at once and puts it in the outbox. A guest signs in first.
 * `newStops` are the sales that it stars. Resolves to whether the change was taken.
 */
export const queueChange =
  (tap: QueuedChange, newStops: readonly Sale[] = []): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { flush }) => {
    if (!selectUserId(getState())) {
      await dispatch(requireSignIn());
    }
    const userId = selectUserId(getState());
    if (!userId) {
      return false;
    }

    const tappedAt = dispatch(nextTapTime());
    const changedAt = toIso(tappedAt);
    const change =
      'route' in tap
        ? { ...tap, route: { ...tap.route, changedAt } }
        : { ...tap, mark: { ...tap.mark, changedAt } };
    const account = selectAccountPlan(getState());
    const sales = newStops.length ? { ...salesById(newStops), ...account.sales } : account.sales;
    const plan = foresee(account, change, sales);
    if (plan instanceof PlanRefusal) {
      dispatch(showNotice(plan.message));
      return false;
    }
    dispatch(changeQueued({ userId, change, plan, sales, tappedAt }));
    // redux-persist writes from a timer, and Android suspends timers in the background.
    void flush();
    return true;
  };

export const dismissRefusal =
  ({ kind, subject }: Pick<RefusedChange, 'kind' | 'subject'>): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId) {
      dispatch(refusalCleared({ userId, kind, subject }));
    }
  };
