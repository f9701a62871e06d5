import { relevantDay, type Sale, toIso } from '@saturhaul/domain';
import type { AppThunk } from '../../types/store.types';
import { currentTime } from '../clock/clock.thunks';
import { selectUserId } from '../session/session.slice';
import { requireSignIn } from '../session/session.thunks';
import { selectIsStarred } from './plan.selectors';
import { dismissRefusal, queueChange } from './queue.thunks';

export const setStarred =
  (sale: Sale, browsedDate: string, starred: boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState) => {
    const date = selectIsStarred(getState(), sale.id, browsedDate)
      ? browsedDate
      : relevantDay(sale, browsedDate, dispatch(currentTime())).date;
    const taken = await dispatch(queueChange({ saleId: sale.id, mark: { starred, date } }, [sale]));
    if (taken) {
      // After a lapsed sign-in the star is safe in the outbox, but needs a new one to leave it.
      void dispatch(requireSignIn());
    }
    return taken;
  };

export const setColor = (saleId: string, color: number | null): AppThunk<Promise<boolean>> =>
  queueChange({ saleId, mark: { color } });

export const setHidden = (saleId: string, hidden: boolean): AppThunk<Promise<boolean>> =>
  queueChange({ saleId, mark: { hidden } });

export const setNote =
  (saleId: string, note: string): AppThunk<Promise<boolean>> =>
  dispatch => {
    dispatch(dismissRefusal({ kind: 'note', subject: saleId }));
    return dispatch(queueChange({ saleId, mark: { note } }));
  };

/** Does nothing for a guest. */
export const markViewed =
  (saleId: string): AppThunk =>
  (dispatch, getState) => {
    if (selectUserId(getState())) {
      void dispatch(queueChange({ saleId, mark: { viewedAt: toIso(dispatch(currentTime())) } }));
    }
  };
