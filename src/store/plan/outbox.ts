import {
  applyMarkChange,
  applyRouteChange,
  EMPTY_MARK,
  type MarkChange,
  type Plan,
  type PlanContext,
  PlanRefusal,
  type RouteChange,
  type Sale,
} from '@saturhaul/domain';

/** One tap, as it goes to the server. */
export type QueuedChange =
  | { saleId: string; mark: MarkChange }
  | { date: string; route: RouteChange };

export type SalesById = Record<string, Sale>;

const MARK_FIELDS = ['starred', 'visitedAt', 'note', 'color', 'hidden'] as const;

export type ChangeKind = (typeof MARK_FIELDS)[number] | 'route';

/** Undefined for the record of a view, which the user never asked for and isn't told about. */
export const kindOf = (change: QueuedChange): ChangeKind | undefined =>
  'route' in change ? 'route' : MARK_FIELDS.find(field => field in change.mark);

export const salesById = (sales: readonly Sale[]): SalesById =>
  Object.fromEntries(sales.map(sale => [sale.id, sale]));

/** What the server will make of the change, as far as the phone can tell. */
export const foresee = (plan: Plan, change: QueuedChange, sales: SalesById): Plan | PlanRefusal => {
  // The time, the subscription and whether a sale off the route still exists are the server's call.
  const context: PlanContext = { now: Infinity, premium: true, saleOf: saleId => sales[saleId] };
  try {
    if ('route' in change) {
      return applyRouteChange(plan, change.date, change.route, context);
    }
    const { saleId, mark } = change;
    const isKnown = saleId in sales || saleId in plan.marks;
    const marks = isKnown ? plan.marks : { ...plan.marks, [saleId]: EMPTY_MARK };
    return applyMarkChange({ marks, routes: plan.routes }, saleId, mark, context);
  } catch (error) {
    if (error instanceof PlanRefusal) {
      return error;
    }
    throw error;
  }
};
