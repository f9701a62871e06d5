import { type LegTable, shorterOf } from './legs';
import { MovablePath } from './MovablePath';

const ROUNDS_PER_TRY = 10;

/** Park and Miller's generator from a fixed seed, so that the same stops give the same order. */
const seededDraws = (): ((below: number) => number) => {
  let state = 1;
  return below => {
    state = (state * 48_271) % 2_147_483_647;
    return Math.floor((state / 2_147_483_647) * below);
  };
};

/**
 * A short path, without proof. Each try starts from a shuffle. Each of its rounds swaps two random
 * runs of stops, shortens the result, and keeps it if that beats the round before.
 */
export const searchLocally = (meters: LegTable, tries: number): number[] => {
  const stopCount = meters.length - 2;
  const draw = seededDraws();
  const path = new MovablePath(meters);
  const swapRandomRuns = (): void => {
    const middle = 1 + draw(stopCount - 1);
    path.swapRuns(draw(middle), middle, middle + 1 + draw(stopCount - middle));
  };

  const tryOnce = (): number[] => {
    meters.forEach(swapRandomRuns);
    path.descend();
    for (let round = 1; round < ROUNDS_PER_TRY; round++) {
      const kept = [...path.nodes];
      swapRandomRuns();
      path.descend();
      path.nodes = shorterOf(kept, path.nodes, meters);
    }
    return [...path.nodes];
  };
  return Array.from({ length: tries }, tryOnce).reduce((a, b) => shorterOf(a, b, meters));
};
