import { createSelector } from '@reduxjs/toolkit';
import { type Hunt, listNonEmptyHunts, mergeSegments, summarizeHunt } from '@saturhaul/domain';
import type { RootState } from '../../types/store.types';
import { selectAccountPlan } from '../plan/plan.selectors';
import { selectUserId } from '../session/session.slice';
import type { Recording } from './hunts.slice';

export const selectOwnRecordings = createSelector(
  [(state: RootState) => state.hunts.recordings, selectUserId],
  (recordings, userId) => recordings.filter(recording => recording.userId === userId),
);

export const selectActiveRecording = (state: RootState): Recording | undefined =>
  selectOwnRecordings(state).find(({ active }) => active);

export const selectCachedHunts = (state: RootState): Hunt[] | null => state.hunts.cachedHunts;

/** Totals for the routes on this device, including check-offs and tracks not yet uploaded. */
const selectLocalHunts = createSelector(
  [selectAccountPlan, selectOwnRecordings],
  ({ routes, sales }, recordings) =>
    Object.entries(routes).map(([date, { stops }]) => {
      const segments = recordings
        .filter(recording => recording.date === date)
        .map(recording => recording.segment);
      const visits = stops.flatMap(({ saleId, visitedAt }) =>
        visitedAt ? { at: Date.parse(visitedAt), point: sales[saleId] } : [],
      );
      return summarizeHunt(date, mergeSegments(segments), visits);
    }),
);

/** The server's totals updated with local changes, sorted by date, descending. */
export const selectHunts = createSelector(
  [selectCachedHunts, selectLocalHunts],
  (cachedHunts, localHunts) => {
    const huntsByDate = new Map(cachedHunts?.map(hunt => [hunt.date, hunt]));
    for (const localHunt of localHunts) {
      // The server's distance and duration also cover other devices' segments.
      const { km, minutes } = huntsByDate.get(localHunt.date) ?? localHunt;
      huntsByDate.set(localHunt.date, {
        ...localHunt,
        km: Math.max(km, localHunt.km),
        minutes: Math.max(minutes, localHunt.minutes),
      });
    }
    return listNonEmptyHunts([...huntsByDate.values()]);
  },
);
