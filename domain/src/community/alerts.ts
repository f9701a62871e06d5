import { z } from 'zod';
import { MAX_LENGTH } from '../rules/limits';
import { idSchema, pointSchema, textSchema } from '../shapes/fields';
import { keywordSchema } from '../shapes/keyword';
import { radiusMiSchema, saleSchema } from '../shapes/sale';

export const newAlertSchema = z.object({
  keyword: keywordSchema,
  radiusMi: radiusMiSchema,
  center: pointSchema,
  /** The center's name, where it has one. */
  place: textSchema(MAX_LENGTH.address).nullable().default(null),
});
export type NewAlert = z.infer<typeof newAlertSchema>;

const alertSchema = newAlertSchema.extend({ id: idSchema });
export type Alert = z.infer<typeof alertSchema>;

export const alertDeliverySchema = z.object({ byEmail: z.boolean() });

export const alertListSchema = alertDeliverySchema.extend({
  alerts: z.array(alertSchema),
  /** Other people's sales that match an alert and haven't ended, newest first. */
  matches: z.array(saleSchema),
  truncated: z.boolean(),
});
export type AlertList = z.infer<typeof alertListSchema>;
