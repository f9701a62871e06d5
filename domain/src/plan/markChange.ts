import { isFreeColor } from '../rules/limits';
import { relevantDay } from '../rules/schedule';
import { dateIn, toIso } from '../rules/time';
import { currentRoute, EMPTY_MARK, type PlanContext, stopFor, withRoute } from './plan';
import { PlanRefusal } from './refusal';
import type { MarkChange, Plan, PlannedMark, PlannedRoute } from './shapes';
import { setStopVisit, starStop, tapTimeOf, unstarStop } from './stops';

const mergeMark = (stored: PlannedMark, change: MarkChange, now: number): PlannedMark => {
  const tappedAt = tapTimeOf(change.changedAt, now);
  let mark = stored;
  for (const field of ['color', 'note', 'hidden'] as const) {
    if (change[field] !== undefined && tappedAt >= mark[`${field}SetAt`]) {
      mark = { ...mark, [field]: change[field], [`${field}SetAt`]: tappedAt };
    }
  }
  const viewedAt = change.viewedAt && toIso(tapTimeOf(change.viewedAt, now));
  return viewedAt && viewedAt > (mark.viewedAt ?? '') ? { ...mark, viewedAt } : mark;
};

/** `PUT /marks/:saleId`. Whatever it leaves alone keeps its reference. Throws a `PlanRefusal`. */
export const applyMarkChange = (
  stored: Plan,
  saleId: string,
  change: MarkChange,
  context: PlanContext,
): Plan => {
  const { now, premium } = context;
  const { starred, visitedAt, date } = change;
  const tappedAt = tapTimeOf(change.changedAt, now);
  const sale = context.saleOf(saleId);
  const stopDates = Object.keys(stored.routes).filter(day => stopFor(stored.routes[day], saleId));

  // A check-off or note from the morning still counts when the seller deletes the sale at noon.
  if (!sale && !stored.marks[saleId] && stopDates.length === 0) {
    throw new PlanRefusal('saleGone');
  }
  if (typeof change.color === 'number' && !premium && !isFreeColor(change.color)) {
    throw new PlanRefusal('premiumColor');
  }

  const storedMark = stored.marks[saleId] ?? EMPTY_MARK;
  const mark = mergeMark(storedMark, change, now);
  let plan: Plan =
    mark === storedMark
      ? stored
      : { marks: { ...stored.marks, [saleId]: mark }, routes: stored.routes };

  // A stop stays on its route when the seller moves the sale to other days.
  const routeDateFor = (wanted: string | undefined): string => {
    if (wanted && stopDates.includes(wanted)) {
      return wanted;
    }
    if (!sale) {
      throw new PlanRefusal('saleGone');
    }
    return relevantDay(sale, wanted, tappedAt).date;
  };
  const datesToClear = (): string[] =>
    date || stopDates.length === 0 ? [routeDateFor(date)] : stopDates;
  const update = (dates: string[], edit: (route: PlannedRoute) => PlannedRoute): void => {
    for (const day of dates) {
      plan = withRoute(plan, day, edit(currentRoute(plan, day, context)));
    }
  };

  if (starred) {
    update([routeDateFor(date)], route => starStop(route, saleId, tappedAt, context));
  } else if (starred === false) {
    update(datesToClear(), route => unstarStop(route, saleId, tappedAt));
  }
  if (visitedAt) {
    const visit = tapTimeOf(visitedAt, now);
    const visitDate = routeDateFor(date ?? (sale && dateIn(sale.timeZone, visit)));
    update([visitDate], route => setStopVisit(route, saleId, toIso(visit), tappedAt));
  } else if (visitedAt === null) {
    update(datesToClear(), route => setStopVisit(route, saleId, null, tappedAt));
  }
  return plan;
};
