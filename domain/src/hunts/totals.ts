import { metersBetween, pathMeters, type Point } from '../rules/geo';
import { MINUTE_MS } from '../rules/time';
import { HUNT_IDLE_MS } from './outing';
import type { Hunt, Outing, TimeSpan } from './shapes';

/** A check-off. It has no point once its sale is removed. */
export interface Visit {
  at: number;
  point?: Point;
}

/** A date's outings, with what two phones recorded at the same time counted once. */
export interface Recorded {
  spans: TimeSpan[];
  meters: number;
}

export const NOTHING_RECORDED: Recorded = { spans: [], meters: 0 };

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

const unionOf = (spans: readonly TimeSpan[]): TimeSpan[] => {
  const union: TimeSpan[] = [];
  for (const { startedAt, endedAt } of [...spans].sort((a, b) => a.startedAt - b.startedAt)) {
    const last = union.at(-1);
    if (last && startedAt <= last.endedAt) {
      last.endedAt = Math.max(last.endedAt, endedAt);
    } else {
      union.push({ startedAt, endedAt });
    }
  }
  return union;
};

const shareOutside = (union: readonly TimeSpan[], from: number, to: number): number => {
  const overlaps = union.map(({ startedAt, endedAt }) =>
    Math.max(0, Math.min(to, endedAt) - Math.max(from, startedAt)),
  );
  return to > from ? 1 - sum(overlaps) / (to - from) : 0;
};

/** The longest track counts in full. Each other adds only the time that no longer one covers. */
export const mergeOutings = (outings: readonly Outing[]): Recorded => {
  const longestFirst = outings
    .map(({ track }) => ({ track, length: pathMeters(track) }))
    .filter(({ length }) => length > 0)
    .sort((a, b) => b.length - a.length);
  let covered: TimeSpan[] = [];
  let meters = 0;
  for (const { track } of longestFirst) {
    for (let index = 1; index < track.length; index++) {
      const [from, to] = [track[index - 1], track[index]];
      meters += metersBetween(from, to) * shareOutside(covered, from.at, to.at);
    }
    const span = { startedAt: track[0].at, endedAt: track[track.length - 1].at };
    covered = unionOf([...covered, span]);
  }
  return { spans: unionOf(outings), meters };
};

/** Check-offs fill in for what no phone recorded, as when location is denied. */
export const sumUpHunt = (date: string, recorded: Recorded, visits: readonly Visit[]): Hunt => {
  const inOrder = [...visits].sort((a, b) => a.at - b.at);
  const betweenVisits = inOrder
    .slice(1)
    .map(({ at }, index) => ({ startedAt: inOrder[index].at, endedAt: at }))
    .filter(({ startedAt, endedAt }) => endedAt - startedAt < HUNT_IDLE_MS);
  const spans = unionOf([...recorded.spans, ...betweenVisits]);
  const meters = Math.max(recorded.meters, pathMeters(inOrder.flatMap(({ point }) => point ?? [])));
  return {
    date,
    visited: visits.length,
    km: Math.round(meters) / 1000,
    minutes: Math.round(sum(spans.map(span => span.endedAt - span.startedAt)) / MINUTE_MS),
  };
};

/** Latest first, without the dates on which the user went nowhere. */
export const huntsWorthListing = (hunts: readonly Hunt[]): Hunt[] =>
  hunts
    .filter(({ visited, km }) => visited > 0 || km > 0)
    .sort((a, b) => (a.date < b.date ? 1 : -1));
