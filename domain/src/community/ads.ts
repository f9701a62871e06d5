import { z } from 'zod';
import { idSchema, textSchema } from '../shapes/fields';

const createLineSchema = (maxLength: number): z.ZodString =>
  textSchema(maxLength).trim().min(1, 'It must not be blank.');

export const newSponsorCardSchema = z.object({
  sponsor: createLineSchema(40),
  headline: createLineSchema(60),
  text: createLineSchema(140),
  url: z.url({ protocol: /^https$/, error: 'Use an address that starts with https://.' }).max(500),
});

const sponsorCardSchema = newSponsorCardSchema.extend({ id: idSchema });
export type SponsorCard = z.infer<typeof sponsorCardSchema>;

export const adListSchema = z.object({ ads: z.array(sponsorCardSchema) });
export type AdList = z.infer<typeof adListSchema>;
