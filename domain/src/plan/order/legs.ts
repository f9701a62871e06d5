import { metersBetween, type Point } from '../../rules/geo';

/**
 * A value for each pair of nodes. Node 0 is the start and the stops follow. A last node lies at no
 * distance from any other, so an open path is a path between the first node and the last.
 */
export type LegTable = number[][];

/** Lengths closer than this count as equal. */
export const SAME_LENGTH_METERS = 0.001;

export const measureLegs = (start: Point, stops: readonly Point[]): LegTable => {
  const points = [start, ...stops, null];
  return points.map(from => points.map(to => (from && to ? metersBetween(from, to) : 0)));
};

export const lengthOf = (path: readonly number[], meters: LegTable): number =>
  path.reduce((sum, node, place) => (place ? sum + meters[path[place - 1]][node] : 0), 0);

export const shorterOf = (first: number[], second: number[], meters: LegTable): number[] =>
  lengthOf(second, meters) < lengthOf(first, meters) ? second : first;
