import { z } from 'zod';
import { MAX_LENGTH } from '../rules/limits';
import { pointSchema, textSchema } from './fields';

export const geocodeQuerySchema = z.object({
  q: textSchema(MAX_LENGTH.address).trim().min(1, 'Enter an address, town or postal code.'),
});

/** Only `house` may publish a sale. `earlierSale` is a pin to confirm; the rest only center a map. */
export const placeSchema = pointSchema.extend({
  label: z.string(),
  precision: z.enum(['house', 'earlierSale', 'street', 'postcode', 'town']),
  timeZone: z.string(),
});
export type Place = z.infer<typeof placeSchema>;

/** Best first, and empty when nothing is known. */
export const geocodeResultSchema = z.object({ places: z.array(placeSchema) });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
