import type { Point } from '../rules/geo';
import { PathSearch } from './pathSearch';

const FRESH_STARTS = 12;
const ROUNDS_PER_STOP = 4;

/** Park and Miller's generator from a fixed seed, so that the same stops give the same order. */
const seededDraws = (): ((below: number) => number) => {
  let state = 1;
  return below => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * below);
  };
};

/**
 * The stops' indices in the order of the shortest open path that a fixed number of rounds finds.
 * A round swaps two random runs of stops, shortens the result, and keeps it unless it is longer.
 */
export const orderStops = (start: Point, stops: readonly Point[]): number[] => {
  const count = stops.length;
  if (count < 2) {
    return stops.map((_, index) => index);
  }
  const draw = seededDraws();
  const path = new PathSearch(start, stops);
  const swapRandomRuns = (): void => {
    const middle = 1 + draw(count - 1);
    path.swapRuns(draw(middle), middle, middle + 1 + draw(count - middle));
  };

  let best = { nodes: path.nodes.slice(), length: path.length() };
  for (let attempt = 0; attempt < FRESH_STARTS; attempt++) {
    const kept = { nodes: path.nodes.slice(), length: Infinity };
    stops.forEach(swapRandomRuns);
    for (let round = 0; round < ROUNDS_PER_STOP * count; round++) {
      swapRandomRuns();
      path.descend();
      const length = path.length();
      if (length <= kept.length) {
        kept.nodes.set(path.nodes);
        kept.length = length;
      } else {
        path.nodes.set(kept.nodes);
      }
    }
    best = kept.length < best.length ? kept : best;
  }
  return Array.from(best.nodes.subarray(1, -1), node => node - 1);
};
