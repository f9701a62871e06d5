import { z } from 'zod';
import { idSchema, textSchema } from '../shapes/fields';

const lineSchema = (maxLength: number): z.ZodString => textSchema(maxLength).trim().min(1);

export const newSponsorCardSchema = z.object({
  sponsor: lineSchema(40),
  headline: lineSchema(60),
  text: lineSchema(140),
  url: z.url({ protocol: /^https$/, error: 'Use an address that starts with https://.' }).max(500),
});

const sponsorCardSchema = newSponsorCardSchema.extend({ id: idSchema });
export type SponsorCard = z.infer<typeof sponsorCardSchema>;

export const adListSchema = z.object({ ads: z.array(sponsorCardSchema) });
export type AdList = z.infer<typeof adListSchema>;
