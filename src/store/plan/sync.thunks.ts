import { planSnapshotSchema, routeSchema, userSaleMarkSchema } from '@saturhaul/domain';
import type { AxiosInstance } from 'axios';
import { i18n } from '../../libs/i18n';
import { type Failure, isTemporary, toFailure } from '../../services/failure.service';
import type { AppThunk, RootState } from '../../types/store.types';
import { showNotice } from '../notice.thunks';
import { selectOnline } from '../phone/phone.slice';
import { selectSignedIn, selectUserId } from '../session/session.slice';
import { requireSignIn } from '../session/session.thunks';
import type { RefusedChange } from './accountPlan';
import { kindOf, type QueuedChange } from './outbox';
import { selectAccountPlan } from './plan.selectors';
import { changeRefused, changesSettled, snapshotPulled } from './plans.slice';
import { selectSyncRunning, syncBegan, syncEnded } from './sync.slice';

// Saving rewrites the whole outbox, so sent changes leave it in groups. A repeat does no harm.
const CHANGES_PER_SAVE = 100;
const QUIET = { quiet: true };

/** A call made in the same breath as this check goes out with that account's token. */
export const canCallAs = (state: RootState, userId: string): boolean =>
  selectOnline(state) && selectSignedIn(state) && selectUserId(state) === userId;

// Answers are checked, since a captive portal says 200 to anything.
const send = async (http: AxiosInstance, change: QueuedChange): Promise<void> => {
  if ('route' in change) {
    routeSchema.parse((await http.put(`/routes/${change.date}`, change.route, QUIET)).data);
  } else {
    userSaleMarkSchema.parse((await http.put(`/marks/${change.saleId}`, change.mark, QUIET)).data);
  }
};

// An error without the backend's own code comes from something in between.
const isRefusal = (failure: Failure): boolean =>
  !isTemporary(failure) && failure.code !== 'unknown';

export const describeRefusal = ({ kind, title, reason }: RefusedChange): string =>
  i18n.t(title ? 'route.sync.refusedFor' : 'route.sync.refused', {
    change: i18n.t(`route.sync.changes.${kind}`),
    title,
    reason,
  });

const reportRefusal =
  (userId: string, change: QueuedChange, reason: string): AppThunk =>
  (dispatch, getState) => {
    const kind = kindOf(change);
    if (!kind) {
      return;
    }
    const [subject, note] = 'route' in change ? [change.date] : [change.saleId, change.mark.note];
    const title = getState().plan.saved.byUserId[userId]?.sales[subject]?.title;
    const refusal = { kind, subject, title, note, reason };
    dispatch(changeRefused({ userId, refusal }));
    if (selectUserId(getState()) === userId) {
      dispatch(showNotice(describeRefusal(refusal)));
    }
  };

/** Sends the oldest changes in order. Resolves to false at one that has to be tried again. */
const sendGroup =
  (userId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { http }) => {
    const group = selectAccountPlan(getState()).outbox.slice(0, CHANGES_PER_SAVE);
    let count = 0;
    for (; count < group.length && canCallAs(getState(), userId); count++) {
      const failure = await send(http, group[count]).catch(toFailure);
      if (failure && isRefusal(failure)) {
        dispatch(reportRefusal(userId, group[count], failure.message));
      } else if (failure) {
        const holdsATap = group.slice(count).some(kindOf);
        if (failure.status === 401 && holdsATap && selectUserId(getState()) === userId) {
          void dispatch(requireSignIn());
        }
        break;
      }
    }
    if (count > 0) {
      dispatch(changesSettled({ userId, count }));
    }
    return count === group.length;
  };

const pull =
  (userId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { http }) => {
    const answer = await http.get<unknown>('/plan', QUIET).catch(() => null);
    const snapshot = planSnapshotSchema.safeParse(answer?.data).data;
    if (!snapshot || selectUserId(getState()) !== userId) {
      return false;
    }
    dispatch(snapshotPulled({ userId, snapshot }));
    return true;
  };

export const sendThenPull =
  (userId: string): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    while (canCallAs(getState(), userId)) {
      if (selectAccountPlan(getState()).outbox.length === 0) {
        return dispatch(pull(userId));
      }
      if (!(await dispatch(sendGroup(userId)))) {
        break;
      }
    }
    return false;
  };

/** Exchanges with the server take turns, so that no snapshot is older than a change already sent. */
export const inTurn =
  (exchange: AppThunk<Promise<boolean>>): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { until }) => {
    while (selectSyncRunning(getState())) {
      await until(state => !selectSyncRunning(state));
    }
    let synced = false;
    dispatch(syncBegan());
    try {
      synced = await dispatch(exchange);
      return synced;
    } finally {
      dispatch(syncEnded(synced));
    }
  };

/** Sends the outbox, then pulls. Resolves to whether the phone and the server then agree. */
export const syncPlan = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const userId = selectUserId(getState());
  return userId !== null && dispatch(inTurn(sendThenPull(userId)));
};
