import { z } from 'zod';
import { MAX_LENGTH } from '../rules/limits';
import { idSchema, instantSchema, textSchema } from '../shapes/fields';

export const RATING_VALUES = [1, 2, 3, 4, 5];

const starsSchema = z.int().min(1).max(RATING_VALUES.length);

export const newRatingSchema = z.object({ stars: starsSchema });

const collapseWhitespace = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const newWarningSchema = z.object({
  text: textSchema(MAX_LENGTH.warning)
    .overwrite(collapseWhitespace)
    .min(1, 'Say what other shoppers should know.'),
});

const warningSchema = z.object({
  id: idSchema,
  saleId: idSchema,
  /** Null unless the viewer is the author: matched to a sale's `ownerId`, it reveals an address. */
  userId: idSchema.nullable(),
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
