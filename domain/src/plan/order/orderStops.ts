import type { Point } from '../../rules/geo';
import { type LegTable, measureLegs, shorterOf } from './legs';
import { searchExactly } from './searchExactly';
import { searchLocally } from './searchLocally';

const QUICK_TRIES = 6;
const THOROUGH_TRIES = 300;

// A few routes have too many near ties to prove within the work limit. They get a long local search.
const shortestPath = (meters: LegTable): number[] => {
  const { path, proven } = searchExactly(meters, searchLocally(meters, QUICK_TRIES));
  return proven ? path : shorterOf(path, searchLocally(meters, THOROUGH_TRIES), meters);
};

/** The stops' indices, in the order of the shortest open path from `start` through all of them. */
export const orderStops = (start: Point, stops: readonly Point[]): number[] => {
  // Sales at one address are searched as one, since their many equal orders would each need proof.
  const byAddress = new Map<string, number[]>();
  stops.forEach(({ lat, lng }, index) => {
    const address = `${lat},${lng}`;
    byAddress.set(address, [...(byAddress.get(address) ?? []), index]);
  });
  const groups = [...byAddress.values()];
  if (groups.length < 2) {
    return groups.flat();
  }
  const addresses = groups.map(([index]) => stops[index]);
  const path = shortestPath(measureLegs(start, addresses));
  return path.slice(1, -1).flatMap(node => groups[node - 1]);
};
