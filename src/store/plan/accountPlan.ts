import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import {
  EMPTY_MARK,
  latestTapTime,
  type Plan,
  PlanRefusal,
  type PlanSnapshot,
  removedStops,
  starredSaleIds,
} from '@saturhaul/domain';
import { type ChangeKind, foresee, type QueuedChange, type SalesById, salesById } from './outbox';

export interface RefusedChange {
  kind: ChangeKind;
  /** The sale's id, or the route's date. */
  subject: string;
  title?: string;
  /** What the user typed. */
  note?: string;
  reason: string;
}

/** One account's plan as the screens show it: the server's last snapshot with the outbox applied. */
export interface AccountPlan extends Plan {
  sales: SalesById;
  /** The server says nothing more about a removed sale, so the phone keeps the title that it saw. */
  removedTitles: Partial<Record<string, string>>;
  /** Clock times by date. They stay on this phone. */
  leavingTimes: Partial<Record<string, string>>;
  pulled: boolean;
  outbox: QueuedChange[];
  refused: RefusedChange[];
  latestTapAt: number;
}

export const EMPTY_ACCOUNT_PLAN: AccountPlan = {
  marks: {},
  routes: {},
  sales: {},
  removedTitles: {},
  leavingTimes: {},
  pulled: false,
  outbox: [],
  refused: [],
  latestTapAt: 0,
};

const withRefusedNotes = (marks: Plan['marks'], refused: RefusedChange[]): Plan['marks'] =>
  refused.reduce(
    (all, { subject, note }) =>
      note ? { ...all, [subject]: { ...(all[subject] ?? EMPTY_MARK), note } } : all,
    marks,
  );

/** Whatever the snapshot leaves as it was keeps its reference. */
export const withSnapshot = (account: AccountPlan, snapshot: PlanSnapshot): AccountPlan => {
  const known = { ...account.sales, ...salesById(snapshot.sales) };
  const plan = account.outbox.reduce<Plan>((before, change) => {
    const after = foresee(before, change, known);
    return after instanceof PlanRefusal ? before : after;
  }, snapshot);
  const removedTitles = Object.values(plan.routes)
    .flatMap(removedStops)
    .map(({ saleId }) => [saleId, known[saleId]?.title ?? account.removedTitles[saleId]]);

  return copyWithStructuralSharing<AccountPlan>(account, {
    ...account,
    marks: withRefusedNotes(plan.marks, account.refused),
    routes: plan.routes,
    sales: salesById(starredSaleIds(plan).map(saleId => known[saleId])),
    removedTitles: Object.fromEntries(removedTitles),
    pulled: true,
    latestTapAt: latestTapTime(plan),
  });
};
