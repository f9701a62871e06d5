import type { LegTable } from './legs';

/** The tree grows from the first stop, which alone has no parent. */
export const TREE_ROOT = 1;

export interface Tree {
  parents: number[];
  /** How many more legs meet at each node than would in a path. */
  surplus: number[];
  /** No path over the allowed legs is shorter than this. */
  bound: number;
}

/**
 * Held and Karp's bound. Every path is a spanning tree, so none is cheaper than the cheapest tree.
 * A toll on each leg at a node costs all paths the same, but steers the tree towards being a path.
 * `costs` is `meters`, but for legs that are required or ruled out.
 */
export const cheapestTree = (meters: LegTable, costs: LegTable, tolls: readonly number[]): Tree => {
  const end = meters.length - 1;
  const parents = tolls.map(() => TREE_ROOT);
  const joinCosts = tolls.map(() => Infinity);
  const surplus = tolls.map((_, node): number => (node === 0 || node === end ? -1 : -2));
  const stopsOutside = tolls.map((_, node) => node).slice(TREE_ROOT + 1, end);

  const offerLeg = (from: number, to: number): number => {
    const cost = costs[from][to] + tolls[from] + tolls[to];
    if (cost < joinCosts[to]) {
      joinCosts[to] = cost;
      parents[to] = from;
    }
    return joinCosts[to];
  };

  // Prim's algorithm over the stops. The start and the end each hang from their cheapest stop.
  for (let newest: number | undefined = TREE_ROOT; newest !== undefined; ) {
    offerLeg(newest, 0);
    offerLeg(newest, end);
    let cheapest = 0;
    for (let place = 0; place < stopsOutside.length; place++) {
      if (offerLeg(newest, stopsOutside[place]) < joinCosts[stopsOutside[cheapest]]) {
        cheapest = place;
      }
    }
    [newest] = stopsOutside.splice(cheapest, 1);
  }

  let length = 0;
  parents.forEach((parent, node) => {
    if (node !== TREE_ROOT) {
      length += joinCosts[node] === Infinity ? Infinity : meters[node][parent];
      surplus[node]++;
      surplus[parent]++;
    }
  });
  const bound = surplus.reduce((sum, extra, node) => sum + extra * tolls[node], length);
  return { parents, surplus, bound };
};

/** The nodes in order, for a tree without surplus. */
export const pathAlong = ({ parents }: Tree): number[] => {
  const belowRoot = (node: number): number[] =>
    node === TREE_ROOT ? [] : [node, ...belowRoot(parents[node])];
  return [...belowRoot(0), TREE_ROOT, ...belowRoot(parents.length - 1).reverse()];
};
