import { appendFix, dateIn, type Fix, isSegmentExpired } from '@saturhaul/domain';
import { v4 as uuid } from 'uuid';
import { isSettled } from '../../services/settle.service';
import type { AppThunk } from '../../types/store.types';
import { currentTime } from '../clock/clock.thunks';
import { onServerClock, selectLocalZone } from '../location/location.selectors';
import { selectUserId } from '../session/session.slice';
import { selectActiveRecording, selectOwnRecordings } from './hunts.selectors';
import {
  recordingExtended,
  recordingStarted,
  recordingStopped,
  recordingUploaded,
  trackPointAdded,
} from './hunts.slice';

/** Leaves `endedAt` at the last activity, so the idle timeout doesn't count as hunt time. */
export const stopExpiredRecording = (): AppThunk => (dispatch, getState) => {
  const recording = selectActiveRecording(getState());
  if (recording && isSegmentExpired(recording.segment, dispatch(currentTime()))) {
    dispatch(recordingStopped());
  }
};

/** Starts or extends the recording if `date` is today, and stops it when `stopsLeft` is 0. */
export const recordRouteAction =
  ({ date, stopsLeft }: { date: string; stopsLeft?: number }): AppThunk =>
  (dispatch, getState) => {
    const now = Math.round(dispatch(currentTime()));
    const userId = selectUserId(getState());
    if (!userId || date !== dateIn(selectLocalZone(getState()), now)) {
      return;
    }
    dispatch(stopExpiredRecording());
    const recording = selectActiveRecording(getState());
    if (recording?.date === date) {
      const endedAt = Math.max(recording.segment.endedAt, now);
      dispatch(recordingExtended({ ...recording.segment, endedAt }));
    } else {
      const segment = { startedAt: now, endedAt: now, track: [] };
      dispatch(recordingStarted({ id: uuid(), userId, date, segment }));
    }
    if (stopsLeft === 0) {
      dispatch(recordingStopped());
    }
  };

export const recordFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState) => {
    const recording = selectActiveRecording(getState());
    if (!recording) {
      return;
    }
    const segment = appendFix(recording.segment, onServerClock(getState(), fix));
    if (segment !== recording.segment) {
      dispatch(trackPointAdded(segment));
    }
  };

/** Resolves to false if no upload is pending or the request has to be retried. */
export const uploadNextRecording: AppThunk<Promise<boolean>> = async (
  dispatch,
  getState,
  { http },
) => {
  const recording = selectOwnRecordings(getState()).find(({ uploadPending }) => uploadPending);
  if (!recording) {
    return false;
  }
  const path = `/hunts/${recording.date}/segments/${recording.id}`;
  const settled = await isSettled(http.put(path, recording.segment, { quiet: true }));
  if (settled) {
    dispatch(recordingUploaded(recording));
  }
  return settled;
};
