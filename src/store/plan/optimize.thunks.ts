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
import { optimizeRequested, routeOptimized } from './plans.slice';
import { nextTapTime } from './queue.thunks';
import { reorderStops, showUndoable } from './route.thunks';
import { canCallAs, inTurn, sendThenPull } from './sync.thunks';

const MIN_DISPLAYED_METERS = METERS_PER_MILE / 10;

export const selectIsOptimizeLocked = (state: RootState, date: string): boolean =>
  !mayOptimize(selectUnvisitedStops(state, date).length, selectIsPremium(state));

const describeSaving = (meters: number): string =>
  meters < MIN_DISPLAYED_METERS
    ? i18n.t('route.optimize.savedLittle')
    : i18n.t('route.optimize.saved', { miles: formatMiles(meters) });

const requestOptimizedOrder =
  (userId: string, date: string, start: Point): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { http }) => {
    const getStopIds = (): string[] => selectRouteStops(getState(), date).map(stop => stop.sale.id);
    const manualIds = getStopIds();
    const manual = selectUnvisitedStops(getState(), date).map(stop => stop.sale);
    const tappedAt = dispatch(nextTapTime());
    dispatch(optimizeRequested({ userId, tappedAt }));
    const result = await http
      .post('/routes/optimize', { date, start, changedAt: toIso(tappedAt) }, { quiet: true })
      .then(({ data }) => routeSchema.parse(data))
      .catch(toFailure);
    if (selectUserId(getState()) !== userId) {
      return false;
    }
    if ('status' in result) {
      // The server may have applied the request, so the displayed order is sent to override it.
      await dispatch<unknown>(
        isTemporary(result) ? reorderStops(date, getStopIds()) : refreshUser(),
      );
      return false;
    }

    const { stopIds, optimizedAt } = result;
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
          optimized = await dispatch(requestOptimizedOrder(userId, date, { lat, lng }));
        }
        return synced;
      }),
    );
    return optimized;
  };

/**
 * `canPrompt` is checked after a 401 or 402, so that a slow response opens neither Sign in nor the
 * purchase sheet over another screen, such as Driving Mode.
 */
export const optimizeRoute =
  (date: string, canPrompt: () => boolean): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const userId = selectUserId(getState());
    const isAccessDenied = (): boolean =>
      !selectSignedIn(getState()) || selectIsOptimizeLocked(getState(), date);
    const requireAccess = async (): Promise<boolean> =>
      (await dispatch(requireSignIn())) &&
      (!selectIsOptimizeLocked(getState(), date) || (await dispatch(requirePremium('optimize')))) &&
      selectUserId(getState()) === userId;

    if (!userId || !(await requireAccess())) {
      return;
    }
    const start = await dispatch(locate());
    if (!start) {
      return dispatch(showNotice(i18n.t('route.optimize.needsLocation')));
    }
    let optimized = await dispatch(syncThenOptimize(userId, date, start));
    // The server may be the first to know that the sign-in or the subscription has ended.
    if (!optimized && isAccessDenied() && canPrompt()) {
      if (!(await requireAccess())) {
        return;
      }
      optimized = await dispatch(syncThenOptimize(userId, date, start));
    }
    if (!optimized) {
      dispatch(showNotice(i18n.t('route.optimize.failed')));
    }
  };
