import { z } from 'zod';
import { DAY_MS } from '../rules/time';
import { dateSchema, instantSchema, pointSchema } from '../shapes/fields';
import { saleSchema } from '../shapes/sale';

export const MAX_TRACK_POINTS = 2000;
export const MAX_SEGMENT_MS = DAY_MS;

const epochMs = z.int().nonnegative();

const trackPointSchema = pointSchema.extend({ at: epochMs });

/** One uninterrupted recording by one device. A date's `Hunt` aggregates its segments. */
export const huntSegmentSchema = z
  .object({
    startedAt: epochMs,
    /** The time of the latest route action or track point. It advances during recording. */
    endedAt: epochMs,
    track: z.array(trackPointSchema).max(MAX_TRACK_POINTS),
  })
  .refine(
    ({ startedAt, endedAt }) => endedAt >= startedAt && endedAt - startedAt <= MAX_SEGMENT_MS,
    {
      path: ['endedAt'],
      error: 'endedAt must be 0 to 24 hours after startedAt.',
    },
  )
  .refine(
    ({ startedAt, endedAt, track }) =>
      track.every(({ at }, index) => at >= (track[index - 1]?.at ?? startedAt) && at <= endedAt),
    {
      path: ['track'],
      error: 'track must be sorted by time and lie between startedAt and endedAt.',
    },
  );
export type HuntSegment = z.infer<typeof huntSegmentSchema>;
export type TimeInterval = Pick<HuntSegment, 'startedAt' | 'endedAt'>;

export const huntSchema = z.object({
  date: dateSchema,
  visited: z.int(),
  km: z.number(),
  minutes: z.int(),
});
export type Hunt = z.infer<typeof huntSchema>;

export const huntListSchema = z.object({ hunts: z.array(huntSchema) });

export const heatmapSchema = z.object({
  visits: z.array(pointSchema),
  tracks: z.array(z.array(pointSchema)),
});
export type Heatmap = z.infer<typeof heatmapSchema>;

export const HISTORY_LISTS = ['viewed', 'visited', 'hidden'] as const;
export type HistoryList = (typeof HISTORY_LISTS)[number];

/** Each entry's `at` is the time of the latest view, visit or hide. */
export const historyPageSchema = z.object({
  entries: z.array(z.object({ sale: saleSchema, at: instantSchema })),
  nextOffset: z.int().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
export type HistoryEntry = HistoryPage['entries'][number];
