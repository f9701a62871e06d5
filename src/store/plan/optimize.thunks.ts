import {
  mayOptimize,
  METERS_PER_MILE,
  pathMeters,
  type Point,
  routeSchema,
  setStopOrder,
  toIso,
  withRoute,
} from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { formatMiles } from '../../libs/utils/format.utils';
import { isTemporary, toFailure } from '../../services/failure.service';
import type { AppThunk, RootState } from '../../types/store.types';
import { locate } from '../location/location.thunks';
import { showNotice } from '../notice.thunks';
import { requirePremium } from '../premium/purchase.thunks';
import { selectIsPremium, selectSignedIn, selectUserId } from '../session/session.slice';
import { refreshUser, requireSignIn } from '../session/session.thunks';
import {
  selectAccountPlan,
  selectRoute,
  selectRouteStops,
  selectUnvisitedStops,
} from './plan.selectors';
import { routeOptimized } from './plans.slice';
import { nextTapTime } from './queue.thunks';
import { reorderStops, showUndoable } from './route.thunks';
import { canCallAs, inTurn, sendThenPull } from './sync.thunks';

const LEAST_SHOWN_METERS = METERS_PER_MILE / 10;

export const selectIsOptimizeLocked = (state: RootState, date: string): boolean =>
  !mayOptimize(selectUnvisitedStops(state, date).length, selectIsPremium(state));

const describeSaving = (meters: number): string =>
  meters < LEAST_SHOWN_METERS
    ? i18n.t('route.optimize.savedLittle')
    : i18n.t('route.optimize.saved', { miles: formatMiles(meters) });

const askForOrder =
  (userId: string, date: string, start: Point): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { http }) => {
    const manualIds = selectRouteStops(getState(), date).map(stop => stop.sale.id);
    const manual = selectUnvisitedStops(getState(), date).map(stop => stop.sale);
    const tappedAt = dispatch(nextTapTime());
    const answer = await http
      .post('/routes/optimize', { date, start, changedAt: toIso(tappedAt) }, { quiet: true })
      .then(({ data }) => routeSchema.parse(data))
      .catch(toFailure);
    if (selectUserId(getState()) !== userId) {
      return false;
    }
    if ('status' in answer) {
      // The server may have reordered before its answer was lost, and the user is told otherwise.
      await dispatch<unknown>(isTemporary(answer) ? reorderStops(date, manualIds) : refreshUser());
      return false;
    }

    const { stopIds, optimizedAt } = answer;
    const route = setStopOrder(selectRoute(getState(), date), stopIds, tappedAt, optimizedAt);
    const plan = withRoute(selectAccountPlan(getState()), date, route);
    dispatch(routeOptimized({ userId, plan, tappedAt }));

    const shortest = [...manual].sort((a, b) => stopIds.indexOf(a.id) - stopIds.indexOf(b.id));
    const saving = pathMeters([start, ...manual]) - pathMeters([start, ...shortest]);
    dispatch(
      saving > 0
        ? showUndoable(describeSaving(saving), reorderStops(date, manualIds))
        : showNotice(i18n.t('route.optimize.already')),
    );
    return true;
  };

/** The server orders the route that it holds, so the outbox goes first. */
const syncThenOptimize =
  (userId: string, date: string, { lat, lng }: Point): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    let optimized = false;
    await dispatch(
      inTurn(async () => {
        const synced = await dispatch(sendThenPull(userId));
        if (synced && canCallAs(getState(), userId)) {
          optimized = await dispatch(askForOrder(userId, date, { lat, lng }));
        }
        return synced;
      }),
    );
    return optimized;
  };

export const optimizeRoute =
  (date: string): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const isBarred = (): boolean =>
      !selectSignedIn(getState()) || selectIsOptimizeLocked(getState(), date);
    const clearTheWay = async (): Promise<boolean> =>
      (await dispatch(requireSignIn())) &&
      (!selectIsOptimizeLocked(getState(), date) || (await dispatch(requirePremium('optimize')))) &&
      selectUserId(getState()) === userId;

    if (!userId || !(await clearTheWay())) {
      return;
    }
    const start = await dispatch(locate());
    if (!start) {
      return dispatch(showNotice(i18n.t('route.optimize.needsLocation')));
    }
    let optimized = await dispatch(syncThenOptimize(userId, date, start));
    // The server may be the first to know that the sign-in or the subscription has ended.
    if (!optimized && isBarred()) {
      if (!(await clearTheWay())) {
        return;
      }
      optimized = await dispatch(syncThenOptimize(userId, date, start));
    }
    if (!optimized) {
      dispatch(showNotice(i18n.t('route.optimize.failed')));
    }
  };
