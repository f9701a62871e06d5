import { z } from 'zod';
import { routeSchema } from '../plan/shapes';
import { dateSchema } from '../shapes/fields';
import { saleSchema } from '../shapes/sale';

/** The sharer's own route, once it has a link. */
export const linkedRouteSchema = routeSchema.extend({
  shareToken: z.string(),
  /** How many of its stops other people may not see at present. */
  leftOutCount: z.int(),
});
export type LinkedRoute = z.infer<typeof linkedRouteSchema>;

/** All that a link shows: nothing of the sharer, their notes or their progress. */
export const sharedRouteSchema = z.object({ date: dateSchema, stops: z.array(saleSchema) });
export type SharedRoute = z.infer<typeof sharedRouteSchema>;
