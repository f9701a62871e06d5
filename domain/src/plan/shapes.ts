import { z } from 'zod';
import { MAX_LENGTH, MAX_ROUTE_STOPS } from '../rules/limits';
import { dateSchema, idSchema, instantSchema, pointSchema, textSchema } from '../shapes/fields';
import { colorSchema } from '../shapes/keyword';
import { saleSchema } from '../shapes/sale';

/** `starred` and `visitedAt` sum up the sale's stops on all of the user's routes. */
export const userSaleMarkSchema = z.object({
  userId: idSchema,
  saleId: idSchema,
  starred: z.boolean(),
  color: colorSchema.nullable(),
  note: z.string(),
  viewedAt: instantSchema.nullable(),
  visitedAt: instantSchema.nullable(),
  hidden: z.boolean(),
});
export type UserSaleMark = z.infer<typeof userSaleMarkSchema>;

export const routeSchema = z.object({
  id: z.string(),
  userId: idSchema,
  date: dateSchema,
  stopIds: z.array(idSchema).max(MAX_ROUTE_STOPS),
  /** Those of `stopIds` that are checked off. */
  visitedStopIds: z.array(idSchema),
  /** Sales that have left `stopIds` because the seller removed them. Unstarring clears one. */
  removedStopIds: z.array(idSchema),
  optimizedAt: instantSchema.nullable(),
  shareToken: z.string().nullable(),
});
export type Route = z.infer<typeof routeSchema>;

/** The time of the tap. Left out, or in the future, it counts as now. */
const changedAt = instantSchema.optional();

export const noteSchema = textSchema(MAX_LENGTH.note);

export const markChangeSchema = z
  .object({
    starred: z.boolean(),
    color: colorSchema.nullable(),
    note: noteSchema,
    hidden: z.boolean(),
    visitedAt: instantSchema.nullable(),
    viewedAt: instantSchema,
    /** The route that `starred` and `visitedAt` are meant for. */
    date: dateSchema,
    changedAt,
  })
  .partial();
export type MarkChange = z.infer<typeof markChangeSchema>;

export const routeChangeSchema = z.object({
  stopIds: z
    .array(idSchema)
    .max(MAX_ROUTE_STOPS, `A route holds at most ${MAX_ROUTE_STOPS} stops.`)
    .refine(ids => new Set(ids).size === ids.length, 'List each stop once.'),
  /** Adds no stop, so that a drag can't bring back a sale that another device unstarred. */
  orderOnly: z.boolean().optional(),
  changedAt,
});
export type RouteChange = z.infer<typeof routeChangeSchema>;

export const optimizeRequestSchema = z.object({ date: dateSchema, start: pointSchema, changedAt });
export type OptimizeRequest = z.infer<typeof optimizeRequestSchema>;

/** When a value was last set, in epoch milliseconds, or 0 if it never was. */
const tapTime = z.int();

const plannedMarkSchema = userSaleMarkSchema
  .pick({ color: true, note: true, hidden: true, viewedAt: true })
  .extend({ colorSetAt: tapTime, noteSetAt: tapTime, hiddenSetAt: tapTime });
export type PlannedMark = z.infer<typeof plannedMarkSchema>;

/** An unstarred stop is kept, so that an earlier star that arrives late can't revive it. */
const plannedStopSchema = z.object({
  saleId: idSchema,
  status: z.enum(['starred', 'unstarred', 'removed']),
  starSetAt: tapTime,
  visitedAt: instantSchema.nullable(),
  visitSetAt: tapTime,
});
export type PlannedStop = z.infer<typeof plannedStopSchema>;

const plannedRouteSchema = routeSchema
  .pick({ optimizedAt: true, shareToken: true })
  .extend({ stops: z.array(plannedStopSchema), orderSetAt: tapTime });
export type PlannedRoute = z.infer<typeof plannedRouteSchema>;

/** What a phone pulls: marks by sale id, routes by date, and the sales on those routes. */
export const planSnapshotSchema = z.object({
  marks: z.record(z.string(), plannedMarkSchema),
  routes: z.record(z.string(), plannedRouteSchema),
  sales: z.array(saleSchema),
});
export type PlanSnapshot = z.infer<typeof planSnapshotSchema>;

/** One user's marks and routes, with the times that merging needs. */
export type Plan = Pick<PlanSnapshot, 'marks' | 'routes'>;
