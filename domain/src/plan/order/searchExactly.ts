import { cheapestTree, pathAlong, type Tree, TREE_ROOT } from './cheapestTree';
import { type LegTable, lengthOf, SAME_LENGTH_METERS } from './legs';

const MAX_TREES = 4_000;
const FIRST_TOLL_ROUNDS = 150;
const TOLL_ROUNDS_PER_BRANCH = 25;
const FIRST_STEP = 1.5;
const LAST_STEP = 0.3;
const MOMENTUM = 0.6;

const REQUIRED = -Infinity;
const RULED_OUT = Infinity;

type Leg = [number, number];

/** The longest undecided leg at a node where too many meet. */
const legToDecide = ({ parents, surplus }: Tree, costs: LegTable): Leg =>
  parents
    .map((parent, node): Leg => [node, parent])
    .filter(([node, parent]) => node !== TREE_ROOT && (surplus[node] > 0 || surplus[parent] > 0))
    .reduce(([a, b], [c, d]) => (costs[c][d] > costs[a][b] ? [c, d] : [a, b]));

/** Once two legs are required at a stop, its others are ruled out. */
const decide = (costs: LegTable, [from, to]: Leg, decision: number): LegTable => {
  const decided = costs.map(row => row.slice());
  decided[from][to] = decided[to][from] = decision;
  for (const node of [from, to]) {
    const isFull = decided[node].filter(cost => cost === REQUIRED).length === 2;
    decided[node].forEach((cost, other) => {
      if (isFull && cost !== REQUIRED) {
        decided[node][other] = decided[other][node] = RULED_OUT;
      }
    });
  }
  return decided;
};

/** Branch and bound from a known path. Unless it runs out of trees, no shorter path exists. */
export const searchExactly = (
  meters: LegTable,
  known: number[],
): { path: number[]; proven: boolean } => {
  let path = known;
  let trees = 0;

  const search = (costs: LegTable, firstTolls: number[], rounds: number): void => {
    const toBeat = lengthOf(path, meters);
    let tolls = firstTolls;
    let drift = tolls.map(() => 0);
    let tightest: { tree: Tree; tolls: number[] } | undefined;

    for (let round = 0; round < rounds && ++trees <= MAX_TREES; round++) {
      const tree = cheapestTree(meters, costs, tolls);
      if (tree.bound > toBeat - SAME_LENGTH_METERS) {
        return;
      }
      if (tree.surplus.every(extra => extra === 0)) {
        path = pathAlong(tree);
        return;
      }
      if (!tightest || tree.bound > tightest.tree.bound) {
        tightest = { tree, tolls };
      }
      // Tolls rise where too many legs meet and fall where too few do, by Polyak's step.
      drift = drift.map((before, node) => tree.surplus[node] + MOMENTUM * before);
      const driftSquared = drift.reduce((sum, part) => sum + part * part, 0);
      const share = FIRST_STEP * (LAST_STEP / FIRST_STEP) ** (round / rounds);
      const step = (share * (toBeat - tree.bound)) / Math.max(2, driftSquared);
      tolls = tolls.map((toll, node) => toll + step * drift[node]);
    }

    if (tightest) {
      const leg = legToDecide(tightest.tree, costs);
      search(decide(costs, leg, RULED_OUT), tightest.tolls, TOLL_ROUNDS_PER_BRANCH);
      search(decide(costs, leg, REQUIRED), tightest.tolls, TOLL_ROUNDS_PER_BRANCH);
    }
  };

  const noTolls = meters.map(() => 0);
  search(meters, noTolls, FIRST_TOLL_ROUNDS);
  return { path, proven: trees <= MAX_TREES };
};
