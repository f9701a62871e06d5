import { createAction } from '@reduxjs/toolkit';
import { type Sale, toIso } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import type { AppThunk } from '../../types/store.types';
import { currentTime } from '../clock/clock.thunks';
import { showNotice } from '../notice.thunks';
import { selectUserId } from '../session/session.slice';
import { openDirections } from './directions.thunks';
import { selectRouteStops, selectUnvisitedStops } from './plan.selectors';
import { leavingTimeChosen } from './plans.slice';
import { queueChange } from './queue.thunks';

export const navigationStarted = createAction<{ date: string }>('route/navigationStarted');
export const drivingStarted = createAction<{ date: string }>('route/drivingStarted');
export const stopCheckedOff = createAction<{ date: string; sale: Sale; stopsLeft: number }>(
  'route/stopCheckedOff',
);

export const showUndoable =
  (text: string, undo: AppThunk<unknown>): AppThunk =>
  dispatch =>
    dispatch(showNotice(text, { label: i18n.t('common.undo'), run: () => dispatch(undo) }));

/** Puts the sales on the route in this order, ahead of the stops that it has besides. */
export const addStops = (date: string, sales: readonly Sale[]): AppThunk<Promise<boolean>> =>
  queueChange({ date, route: { stopIds: sales.map(sale => sale.id) } }, sales);

export const reorderStops = (date: string, stopIds: string[]): AppThunk<Promise<boolean>> =>
  queueChange({ date, route: { stopIds, orderOnly: true } });

export const moveStop =
  (date: string, saleId: string, index: number): AppThunk<Promise<boolean>> =>
  (dispatch, getState) => {
    const stopIds = selectRouteStops(getState(), date)
      .map(stop => stop.sale.id)
      .filter(id => id !== saleId);
    stopIds.splice(index, 0, saleId);
    return dispatch(reorderStops(date, stopIds));
  };

export const dropStop = (date: string, saleId: string): AppThunk<Promise<boolean>> =>
  queueChange({ saleId, mark: { starred: false, date } });

export const unstarStop =
  (date: string, sale: Sale): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const index = selectRouteStops(getState(), date).findIndex(stop => stop.sale.id === sale.id);
    const restoreStop = async (): Promise<boolean> =>
      (await dispatch(queueChange({ saleId: sale.id, mark: { starred: true, date } }, [sale]))) &&
      dispatch(moveStop(date, sale.id, index));
    if (await dispatch(dropStop(date, sale.id))) {
      dispatch(showUndoable(i18n.t('route.stop.unstarred', { title: sale.title }), restoreStop));
    }
  };

/** Without a time, the route picks its own. */
export const setLeavingTime =
  (date: string, time?: string): AppThunk =>
  (dispatch, getState) => {
    const userId = selectUserId(getState());
    if (userId) {
      dispatch(leavingTimeChosen({ userId, date, time }));
    }
  };

export const undoCheckOff = (date: string, saleId: string): AppThunk<Promise<boolean>> =>
  queueChange({ saleId, mark: { visitedAt: null, date } });

export const checkOff =
  (date: string, sale: Sale): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const visitedAt = toIso(dispatch(currentTime()));
    if (await dispatch(queueChange({ saleId: sale.id, mark: { visitedAt, date } }))) {
      const stopsLeft = selectUnvisitedStops(getState(), date).length;
      const text = i18n.t('route.stop.checkedOff', { title: sale.title });
      dispatch(stopCheckedOff({ date, sale, stopsLeft }));
      dispatch(showUndoable(text, undoCheckOff(date, sale.id)));
    }
  };

export const navigateToStop =
  (date: string, sale: Sale): AppThunk<Promise<void>> =>
  async dispatch => {
    if (await dispatch(openDirections(sale))) {
      dispatch(navigationStarted({ date }));
    }
  };
