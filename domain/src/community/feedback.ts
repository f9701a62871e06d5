import { z } from 'zod';
import { MAX_LENGTH } from '../rules/limits';
import { idSchema, instantSchema, textSchema } from '../shapes/fields';

export const MAX_STARS = 5;

const starsSchema = z.int().min(1).max(MAX_STARS);

export const newRatingSchema = z.object({ stars: starsSchema });

export const newWarningSchema = z.object({
  text: textSchema(MAX_LENGTH.warning).trim().min(1, 'Say what other shoppers should know.'),
});

const warningSchema = z.object({
  id: idSchema,
  saleId: idSchema,
  userId: idSchema,
  text: z.string(),
  createdAt: instantSchema,
});
export type Warning = z.infer<typeof warningSchema>;

/** What shoppers have said about a sale, as one viewer sees it. */
export const feedbackSchema = z.object({
  ratingSum: z.int(),
  ratingCount: z.int(),
  ownStars: starsSchema.nullable(),
  /** Newest first, without those of people whom the viewer has blocked. */
  warnings: z.array(warningSchema),
});
export type Feedback = z.infer<typeof feedbackSchema>;
