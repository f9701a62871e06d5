import { z } from 'zod';
import { routeSchema } from '../plan/shapes';
import { dateSchema } from '../shapes/fields';
import { saleSchema } from '../shapes/sale';

/** The response of `POST /routes/:date/share`: the sharer's own route, with its token. */
export const linkedRouteSchema = routeSchema.extend({
  shareToken: z.string(),
  /** The number of stops that a guest may not see at present. */
  omittedStopCount: z.int(),
});
export type LinkedRoute = z.infer<typeof linkedRouteSchema>;

/** All that a link exposes. It excludes the sharer's identity, notes and check-offs. */
export const sharedRouteSchema = z.object({ date: dateSchema, stops: z.array(saleSchema) });
export type SharedRoute = z.infer<typeof sharedRouteSchema>;
