import { z } from 'zod';
import { MAX_LENGTH } from '../rules/limits';
import { idSchema, pointSchema, textSchema } from '../shapes/fields';
import {
  photoUrlsSchema,
  saleDaySchema,
  saleDaysSchema,
  saleSchema,
  saleSearchSchema,
} from '../shapes/sale';

/** How far from an event's center a sale may be to join it. The organizer's own may be anywhere. */
export const EVENT_REACH_MI = 25;

/** Its point is the center that the organizer chose. */
export const eventSchema = pointSchema.extend({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  description: z.string(),
  /** A town, a neighborhood or a street address. */
  address: z.string(),
  timeZone: z.string(),
  /** `[lat, lng]` corners around the public members. Empty while there are none. */
  areaPolygon: z.array(z.tuple([z.number(), z.number()])),
  days: z.array(saleDaySchema),
  /** The organizer's own. */
  photoUrls: z.array(z.string()),
  /** The organizer's first photo, or else a public member's cover. */
  coverUrl: z.string().nullable(),
  /** Counts public members only. */
  saleCount: z.int(),
  status: z.enum(['live', 'ended']),
});
export type CommunityEvent = z.infer<typeof eventSchema>;

const editableEventSchema = pointSchema.extend({
  name: textSchema(MAX_LENGTH.title).trim().min(1, 'Enter a name.'),
  description: textSchema(MAX_LENGTH.description),
  address: textSchema(MAX_LENGTH.address).trim().min(1, 'Enter a town or neighborhood.'),
  days: saleDaysSchema,
  photoUrls: photoUrlsSchema,
});

export const eventChangeSchema = editableEventSchema.partial();
export type EventChange = z.infer<typeof eventChangeSchema>;

/** Sending the same `id` again makes no second event. */
export const newEventSchema = editableEventSchema
  .partial({ description: true, photoUrls: true })
  .extend({ id: idSchema.optional() });
export type NewEvent = z.infer<typeof newEventSchema>;

export const eventSearchSchema = saleSearchSchema.pick({ lat: true, lng: true, radiusMi: true });
export type EventSearch = z.infer<typeof eventSearchSchema>;

export const eventListSchema = z.object({ events: z.array(eventSchema) });
export type EventList = z.infer<typeof eventListSchema>;

/** `saleId` is null for the organizer's photos. */
const wallPhotoSchema = z.object({ url: z.string(), saleId: idSchema.nullable() });
export type WallPhoto = z.infer<typeof wallPhotoSchema>;

export const eventPageSchema = eventSchema.extend({
  /** The members that the viewer may see, which include the viewer's own private ones. */
  sales: z.array(saleSchema),
  truncated: z.boolean(),
  photoWall: z.array(wallPhotoSchema),
});
export type EventPage = z.infer<typeof eventPageSchema>;
