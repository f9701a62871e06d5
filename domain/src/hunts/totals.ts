import { metersBetween, pathMeters, type Point } from '../rules/geo';
import { MINUTE_MS } from '../rules/time';
import { HUNT_IDLE_TIMEOUT_MS } from './segment';
import type { Hunt, HuntSegment, TimeInterval } from './shapes';

/** A check-off. `point` is undefined once the sale is removed. */
export interface Visit {
  at: number;
  point?: Point;
}

/** The union of a date's segments. Time that two devices both recorded counts once. */
export interface MergedSegments {
  intervals: TimeInterval[];
  meters: number;
}

export const NO_SEGMENTS: MergedSegments = { intervals: [], meters: 0 };

const sumValues = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const mergeIntervals = (intervals: readonly TimeInterval[]): TimeInterval[] => {
  const merged: TimeInterval[] = [];
  for (const { startedAt, endedAt } of [...intervals].sort((a, b) => a.startedAt - b.startedAt)) {
    const previous = merged.at(-1);
    if (previous && startedAt <= previous.endedAt) {
      previous.endedAt = Math.max(previous.endedAt, endedAt);
    } else {
      merged.push({ startedAt, endedAt });
    }
  }
  return merged;
};

/** The fraction of the time from `start` to `end` that lies outside the disjoint `intervals`. */
const getUncoveredFraction = (
  intervals: readonly TimeInterval[],
  start: number,
  end: number,
): number => {
  const overlaps = intervals.map(({ startedAt, endedAt }) =>
    Math.max(0, Math.min(end, endedAt) - Math.max(start, startedAt)),
  );
  return end > start ? 1 - sumValues(overlaps) / (end - start) : 0;
};

/** The longest track counts in full. Each other counts only for time that no longer track covers. */
export const mergeSegments = (segments: readonly HuntSegment[]): MergedSegments => {
  const longestFirst = segments
    .map(({ track }) => ({ track, trackMeters: pathMeters(track) }))
    .filter(({ trackMeters }) => trackMeters > 0)
    .sort((a, b) => b.trackMeters - a.trackMeters);
  let coveredIntervals: TimeInterval[] = [];
  let meters = 0;
  for (const { track } of longestFirst) {
    for (let index = 1; index < track.length; index++) {
      const [from, to] = [track[index - 1], track[index]];
      meters += metersBetween(from, to) * getUncoveredFraction(coveredIntervals, from.at, to.at);
    }
    const trackInterval = { startedAt: track[0].at, endedAt: track[track.length - 1].at };
    coveredIntervals = mergeIntervals([...coveredIntervals, trackInterval]);
  }
  return { intervals: mergeIntervals(segments), meters };
};

/** `visits` give a lower bound on distance and time, for hunts with a sparse track or none. */
export const summarizeHunt = (
  date: string,
  mergedSegments: MergedSegments,
  visits: readonly Visit[],
): Hunt => {
  const sortedVisits = [...visits].sort((a, b) => a.at - b.at);
  const visitIntervals = sortedVisits
    .slice(1)
    .map(({ at }, index) => ({ startedAt: sortedVisits[index].at, endedAt: at }))
    .filter(({ startedAt, endedAt }) => endedAt - startedAt < HUNT_IDLE_TIMEOUT_MS);
  const intervals = mergeIntervals([...mergedSegments.intervals, ...visitIntervals]);
  const durationMs = sumValues(intervals.map(({ startedAt, endedAt }) => endedAt - startedAt));
  const visitPathMeters = pathMeters(sortedVisits.flatMap(({ point }) => point ?? []));
  return {
    date,
    visited: visits.length,
    km: Math.round(Math.max(mergedSegments.meters, visitPathMeters)) / 1000,
    minutes: Math.round(durationMs / MINUTE_MS),
  };
};

/** Drops hunts with no visit and no distance, and sorts the rest by date, descending. */
export const listNonEmptyHunts = (hunts: readonly Hunt[]): Hunt[] =>
  hunts
    .filter(({ visited, km }) => visited > 0 || km > 0)
    .sort((a, b) => (a.date < b.date ? 1 : -1));
