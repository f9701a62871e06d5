import {
  starredStops,
  stopFor,
  type Plan,
  type PlanContext,
  type PlannedMark,
  type PlannedRoute,
} from '@saturhaul/domain';
import type { Services } from '../services';
import { countTap } from '../stats/count';

const toDate = (instant: string | null): Date | null => (instant ? new Date(instant) : null);

const saveMark = async (
  { db }: Services,
  userId: string,
  saleId: string,
  mark: PlannedMark,
): Promise<void> => {
  const fields = { ...mark, viewedAt: toDate(mark.viewedAt) };
  await db
    .insertInto('marks')
    .values({ userId, saleId, ...fields })
    .onConflict(conflict => conflict.columns(['userId', 'saleId']).doUpdateSet(fields))
    .execute();
};

const saveRoute = async (
  { db, clock }: Services,
  key: { userId: string; date: string },
  before: PlannedRoute | undefined,
  { stops, optimizedAt, orderSetAt }: PlannedRoute,
): Promise<void> => {
  const fields = { optimizedAt: toDate(optimizedAt), orderSetAt, updatedAt: new Date(clock.now()) };
  await db
    .insertInto('routes')
    .values({ ...key, ...fields })
    .onConflict(conflict => conflict.columns(['userId', 'date']).doUpdateSet(fields))
    .execute();

  const changedStops = stops.flatMap((stop, position) =>
    stop === before?.stops[position]
      ? []
      : { ...key, ...stop, position, visitedAt: toDate(stop.visitedAt) },
  );
  if (changedStops.length > 0) {
    await db
      .insertInto('routeStops')
      .values(changedStops)
      .onConflict(conflict =>
        conflict.columns(['userId', 'date', 'saleId']).doUpdateSet(({ ref }) => ({
          position: ref('excluded.position'),
          status: ref('excluded.status'),
          starSetAt: ref('excluded.starSetAt'),
          visitedAt: ref('excluded.visitedAt'),
          visitSetAt: ref('excluded.visitSetAt'),
        })),
      )
      .execute();
  }
};

/** Writes what differs between the two plans, and counts the new stars for their sellers. */
export const saveChanges = async (
  services: Services,
  userId: string,
  before: Plan,
  after: Plan,
  { saleOf }: PlanContext,
): Promise<void> => {
  for (const [saleId, mark] of Object.entries(after.marks)) {
    if (mark !== before.marks[saleId]) {
      await saveMark(services, userId, saleId, mark);
    }
  }
  for (const [date, route] of Object.entries(after.routes)) {
    if (route !== before.routes[date]) {
      await saveRoute(services, { userId, date }, before.routes[date], route);
      // Sorted, so that two users who add the same sales can't deadlock on the counters.
      const newStars = starredStops(route)
        .map(stop => stop.saleId)
        .filter(saleId => stopFor(before.routes[date], saleId)?.status !== 'starred')
        .sort();
      for (const sale of newStars.flatMap(saleId => saleOf(saleId) ?? [])) {
        await countTap(services, sale, 'star', userId);
      }
    }
  }
};
