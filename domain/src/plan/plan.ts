import type { Sale } from '../shapes/sale';
import type {
  Plan,
  PlannedMark,
  PlannedRoute,
  PlannedStop,
  PlanSnapshot,
  Route,
  UserSaleMark,
} from './shapes';

export interface PlanContext {
  now: number;
  premium: boolean;
  /** The sale as this user may see it, if they may. */
  saleOf(saleId: string): Sale | undefined;
}

export const EMPTY_PLAN: Plan = { marks: {}, routes: {} };

export const EMPTY_MARK: PlannedMark = {
  color: null,
  note: '',
  hidden: false,
  viewedAt: null,
  colorSetAt: 0,
  noteSetAt: 0,
  hiddenSetAt: 0,
};

export const EMPTY_ROUTE: PlannedRoute = {
  stops: [],
  orderSetAt: 0,
  optimizedAt: null,
  shareToken: null,
};

export const starredStops = (route: PlannedRoute): PlannedStop[] =>
  route.stops.filter(stop => stop.status === 'starred');

export const removedStops = (route: PlannedRoute): PlannedStop[] =>
  route.stops.filter(stop => stop.status === 'removed');

export const stopFor = (route: PlannedRoute | undefined, saleId: string): PlannedStop | undefined =>
  route?.stops.find(stop => stop.saleId === saleId);

const saleIdsOf = (stops: readonly PlannedStop[]): string[] => stops.map(stop => stop.saleId);

/** The ids of the sales that are starred on any route. */
export const starredSaleIds = ({ routes }: Pick<Plan, 'routes'>): string[] => [
  ...new Set(saleIdsOf(Object.values(routes).flatMap(starredStops))),
];

/** A date's route, where each stop that the user may no longer see counts as removed. */
export const currentRoute = (plan: Plan, date: string, { saleOf }: PlanContext): PlannedRoute => {
  const route = plan.routes[date] ?? EMPTY_ROUTE;
  const isGone = (stop: PlannedStop): boolean => stop.status === 'starred' && !saleOf(stop.saleId);
  if (!route.stops.some(isGone)) {
    return route;
  }
  return {
    ...route,
    stops: route.stops.map(stop => (isGone(stop) ? { ...stop, status: 'removed' } : stop)),
  };
};

export const withRoute = (plan: Plan, date: string, route: PlannedRoute): Plan =>
  route === (plan.routes[date] ?? EMPTY_ROUTE)
    ? plan
    : { marks: plan.marks, routes: { ...plan.routes, [date]: route } };

export const markOf = (plan: Plan, userId: string, saleId: string): UserSaleMark => {
  const { color, note, hidden, viewedAt } = plan.marks[saleId] ?? EMPTY_MARK;
  const stops = Object.values(plan.routes).flatMap(route => stopFor(route, saleId) ?? []);
  const visits = stops.flatMap(stop => stop.visitedAt ?? []).sort();
  const starred = stops.some(stop => stop.status === 'starred');
  return {
    userId,
    saleId,
    starred,
    color,
    note,
    viewedAt,
    visitedAt: visits.pop() ?? null,
    hidden,
  };
};

export const routeOf = (plan: Plan, userId: string, date: string, context: PlanContext): Route => {
  const route = currentRoute(plan, date, context);
  const stops = starredStops(route);
  return {
    id: `${userId}:${date}`,
    userId,
    date,
    stopIds: saleIdsOf(stops),
    visitedStopIds: saleIdsOf(stops.filter(stop => stop.visitedAt)),
    removedStopIds: saleIdsOf(removedStops(route)),
    optimizedAt: route.optimizedAt,
    shareToken: route.shareToken,
  };
};

export const snapshotOf = (plan: Plan, context: PlanContext): PlanSnapshot => {
  const routes = Object.fromEntries(
    Object.keys(plan.routes).map(date => [date, currentRoute(plan, date, context)]),
  );
  const sales = starredSaleIds({ routes }).flatMap(saleId => context.saleOf(saleId) ?? []);
  return { marks: plan.marks, routes, sales };
};

/** The time of the latest tap that the plan knows of. */
export const latestTapTime = ({ marks, routes }: Plan): number =>
  [
    ...Object.values(marks).flatMap(mark => [mark.colorSetAt, mark.noteSetAt, mark.hiddenSetAt]),
    ...Object.values(routes).flatMap(({ orderSetAt, stops }) => [
      orderSetAt,
      ...stops.flatMap(stop => [stop.starSetAt, stop.visitSetAt]),
    ]),
  ].reduce((latest, time) => Math.max(latest, time), 0);
