import {
  type LinkedRoute,
  linkedRouteSchema,
  MAX_ROUTE_STOPS,
  type Sale,
  type SharedRoute,
} from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { toFailure } from '../../services/failure.service';
import type { AppThunk } from '../../types/store.types';
import { showNotice } from '../notice.thunks';
import { addStops, type RouteStop, selectRouteStops, syncPlan } from '../plan';
import { requireSignIn } from '../session/session.thunks';

/** Resolves to null if sign-in is cancelled or a request fails. A failure shows a notice. */
export const createRouteLink =
  (date: string): AppThunk<Promise<LinkedRoute | null>> =>
  async (dispatch, _getState, { http }) => {
    if (!(await dispatch(requireSignIn()))) {
      return null;
    }
    // The link shows the server's copy of the route, so the outbox is flushed first.
    if (!(await dispatch(syncPlan()))) {
      dispatch(showNotice(i18n.t('common.failure.offline')));
      return null;
    }
    try {
      const { data } = await http.post<unknown>(`/routes/${date}/share`, {}, { quiet: true });
      // Pulls the route's `shareToken` into the store.
      void dispatch(syncPlan());
      return linkedRouteSchema.parse(data);
    } catch (error) {
      dispatch(showNotice(toFailure(error).message));
      return null;
    }
  };

/** Rejects if the request fails. It is never queued, since the link works until the server has it. */
export const revokeRouteLink =
  (date: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { http }) => {
    await http.delete(`/routes/${date}/share`);
    await dispatch(syncPlan());
    dispatch(showNotice(i18n.t('sharing.revoke.done')));
  };

/** `missingStops` are the `sharedStops` not in `ownStops`; `copyableStops` is the prefix that fits. */
export const diffStops = (
  sharedStops: readonly Sale[],
  ownStops: readonly RouteStop[],
): { missingStops: Sale[]; copyableStops: Sale[] } => {
  const ownIds = new Set(ownStops.map(stop => stop.sale.id));
  const missingStops = sharedStops.filter(sale => !ownIds.has(sale.id));
  return { missingStops, copyableStops: missingStops.slice(0, MAX_ROUTE_STOPS - ownStops.length) };
};

/** Appends the copyable `stops` to the user's route for `date`. Resolves to whether any was added. */
export const copySharedRoute =
  ({ date, stops }: SharedRoute): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    if (!(await dispatch(requireSignIn()))) {
      return false;
    }
    // An account that has just signed in may have stops that this device has not pulled.
    await dispatch(syncPlan());
    const ownStops = selectRouteStops(getState(), date);
    const { copyableStops } = diffStops(stops, ownStops);
    if (copyableStops.length === 0) {
      return false;
    }
    const ownSales = ownStops.map(stop => stop.sale);
    const added = await dispatch(addStops(date, [...ownSales, ...copyableStops]));
    if (added) {
      dispatch(showNotice(i18n.t('sharing.screen.copied', { count: copyableStops.length })));
    }
    return added;
  };
