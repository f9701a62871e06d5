import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY_MS, type Hunt, type HuntSegment } from '@saturhaul/domain';
import { wentToBackground } from '../phone/phone.slice';
import { accountDeleted, accountLeft } from '../session/session.slice';

/** A segment recorded on this device, with its upload state. */
export interface Recording {
  id: string;
  userId: string;
  date: string;
  segment: HuntSegment;
  /** At most one recording is active. */
  active: boolean;
  /** Set by route actions, backgrounding and stopping, but not by each track point. */
  uploadPending: boolean;
}

export interface HuntsState {
  recordings: Recording[];
  /** The last response of `GET /hunts`, for reading offline. */
  cachedHunts: Hunt[] | null;
}

const initialState: HuntsState = { recordings: [], cachedHunts: null };

const updateActiveRecording = (state: HuntsState, fields: Partial<Recording>): void => {
  const recording = state.recordings.find(({ active }) => active);
  if (recording) {
    Object.assign(recording, fields);
  }
};

const stopActiveRecording = (state: HuntsState): void =>
  updateActiveRecording(state, { active: false, uploadPending: true });

export const huntsSlice = createSlice({
  name: 'hunts',
  initialState,
  reducers: {
    recordingStarted: (
      state,
      { payload }: PayloadAction<Omit<Recording, 'active' | 'uploadPending'>>,
    ) => {
      stopActiveRecording(state);
      // Uploaded recordings are retained for a day, for computing today's totals offline.
      const retentionCutoff = payload.segment.startedAt - DAY_MS;
      state.recordings = state.recordings.filter(
        ({ uploadPending, segment }) => uploadPending || segment.endedAt > retentionCutoff,
      );
      state.recordings.push({ ...payload, active: true, uploadPending: false });
    },
    recordingExtended: (state, { payload: segment }: PayloadAction<HuntSegment>) =>
      updateActiveRecording(state, { segment, uploadPending: true }),
    trackPointAdded: (state, { payload: segment }: PayloadAction<HuntSegment>) =>
      updateActiveRecording(state, { segment }),
    recordingStopped: stopActiveRecording,
    recordingUploaded: (state, { payload: { id, segment } }: PayloadAction<Recording>) => {
      const recording = state.recordings.find(candidate => candidate.id === id);
      // A segment that grew during the request stays pending.
      if (
        recording?.segment.endedAt === segment.endedAt &&
        recording.segment.track.length === segment.track.length
      ) {
        recording.uploadPending = false;
      }
    },
    huntsFetched: (state, { payload }: PayloadAction<Hunt[]>) => {
      state.cachedHunts = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(wentToBackground, state => updateActiveRecording(state, { uploadPending: true }))
      .addCase(accountLeft, state => {
        stopActiveRecording(state);
        // A pending recording is uploaded when its `userId` signs in again.
        state.recordings = state.recordings.filter(({ uploadPending }) => uploadPending);
        state.cachedHunts = null;
      })
      .addCase(accountDeleted, (state, { payload }) => {
        state.recordings = state.recordings.filter(({ userId }) => userId !== payload.userId);
      }),
});

export const {
  recordingStarted,
  recordingExtended,
  trackPointAdded,
  recordingStopped,
  recordingUploaded,
  huntsFetched,
} = huntsSlice.actions;
