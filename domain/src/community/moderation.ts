import { z } from 'zod';
import { idSchema, instantSchema } from '../shapes/fields';

/** Warnings from this many different accounts flag a sale for the operator. */
export const WARNERS_TO_FLAG = 3;

/** Names something that a user has posted. */
export const postSchema = z.object({ kind: z.enum(['sale', 'warning']), id: idSchema });
export type Post = z.infer<typeof postSchema>;

export const REPORT_REASONS = ['untrue', 'spam', 'offensive', 'privacy', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportSchema = postSchema.extend({ reason: z.enum(REPORT_REASONS) });
export type Report = z.infer<typeof reportSchema>;

/** People have no public names, so a block keeps the post that led to it. */
const blockSchema = z.object({
  id: idSchema,
  kind: postSchema.shape.kind,
  excerpt: z.string(),
  createdAt: instantSchema,
});
export type Block = z.infer<typeof blockSchema>;

export const blockListSchema = z.object({ blocks: z.array(blockSchema) });
export type BlockList = z.infer<typeof blockListSchema>;
