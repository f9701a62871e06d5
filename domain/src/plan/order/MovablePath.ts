import { type LegTable, SAME_LENGTH_METERS } from './legs';

const LONGEST_MOVED_RUN = 3;

/** A path that shortens itself by 2-opt and Or-opt moves. Leg i joins places i and i + 1. */
export class MovablePath {
  /** The node at each place. */
  nodes: number[];
  private readonly lastStop: number;
  /** The nodes beside a new leg. Only their legs are worth another look. */
  private readonly unsettled: Uint8Array;

  constructor(private readonly meters: LegTable) {
    this.nodes = [...meters.keys()];
    this.lastStop = meters.length - 2;
    this.unsettled = new Uint8Array(meters.length).fill(1);
  }

  /** Reverses the stops from one place to another, both included. */
  reverse(from: number, to: number): void {
    const { nodes, unsettled } = this;
    unsettled[nodes[from - 1]] = unsettled[nodes[from]] = 1;
    unsettled[nodes[to]] = unsettled[nodes[to + 1]] = 1;
    for (let left = from, right = to; left < right; left++, right--) {
      const node = nodes[left];
      nodes[left] = nodes[right];
      nodes[right] = node;
    }
  }

  /** Swaps the stops between the first two legs with those between the last two. */
  swapRuns(first: number, middle: number, last: number): void {
    this.reverse(first + 1, middle);
    this.reverse(middle + 1, last);
    this.reverse(first + 1, last);
  }

  /** Makes moves until none shortens the path. */
  descend(): void {
    const { nodes, unsettled } = this;
    for (let leg = 0; leg <= this.lastStop; leg++) {
      const isNew = unsettled[nodes[leg]] && unsettled[nodes[leg + 1]];
      if (isNew && (this.uncross(leg) || this.moveRunBeside(leg))) {
        leg = -1;
      } else {
        unsettled[nodes[leg]] = 0;
      }
    }
  }

  /** 2-opt: replaces this leg and another by reversing the stops between them. */
  private uncross(leg: number): boolean {
    const { nodes, meters } = this;
    const fromTail = meters[nodes[leg]];
    const fromHead = meters[nodes[leg + 1]];
    const freed = fromTail[nodes[leg + 1]] - SAME_LENGTH_METERS;
    for (let other = 0; other <= this.lastStop; other++) {
      const tail = nodes[other];
      const head = nodes[other + 1];
      if (other !== leg && fromTail[tail] + fromHead[head] < freed + meters[tail][head]) {
        this.reverse(Math.min(leg, other) + 1, Math.max(leg, other));
        return true;
      }
    }
    return false;
  }

  private moveRunBeside(leg: number): boolean {
    for (let size = 1; size <= LONGEST_MOVED_RUN; size++) {
      if (
        (leg + size <= this.lastStop && this.moveRun(leg + 1, leg + size)) ||
        (leg >= size && this.moveRun(leg - size + 1, leg))
      ) {
        return true;
      }
    }
    return false;
  }

  /** Or-opt: moves a run of stops, either way round, into another leg. */
  private moveRun(from: number, to: number): boolean {
    const { nodes, meters } = this;
    const fromFirst = meters[nodes[from]];
    const fromLast = meters[nodes[to]];
    const before = nodes[from - 1];
    const after = nodes[to + 1];
    const freed = fromFirst[before] + fromLast[after] - meters[before][after] - SAME_LENGTH_METERS;
    for (let leg = 0; freed > 0 && leg <= this.lastStop; leg++) {
      if (leg >= from - 1 && leg <= to) {
        continue;
      }
      const tail = nodes[leg];
      const head = nodes[leg + 1];
      const budget = freed + meters[tail][head];
      const forward = fromFirst[tail] + fromLast[head];
      const backward = fromLast[tail] + fromFirst[head];
      if (forward < budget || backward < budget) {
        if (backward < forward) {
          this.reverse(from, to);
        }
        if (leg < from) {
          this.swapRuns(leg, from - 1, to);
        } else {
          this.swapRuns(from - 1, to, leg);
        }
        return true;
      }
    }
    return false;
  }
}
