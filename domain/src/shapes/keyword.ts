import { z } from 'zod';
import { MAX_KEYWORDS, MAX_LENGTH, PREMIUM_LIMITS } from '../rules/limits';
import { textSchema } from './fields';

export const colorSchema = z
  .int()
  .min(0)
  .max(PREMIUM_LIMITS.markerColors - 1);
export const keywordSchema = textSchema(MAX_LENGTH.keyword).trim().min(1, 'Enter a keyword.');

export const keywordColorSchema = z.object({ keyword: keywordSchema, color: colorSchema });
export type KeywordColor = z.infer<typeof keywordColorSchema>;

export const keywordListSchema = z.object({
  keywords: z.array(keywordColorSchema).max(MAX_KEYWORDS),
});
export type KeywordList = z.infer<typeof keywordListSchema>;
