import { z } from 'zod';
import { DAY_MS } from '../rules/time';
import { dateSchema, instantSchema, pointSchema } from '../shapes/fields';
import { saleSchema } from '../shapes/sale';

export const MAX_TRACK_POINTS = 2000;
export const MAX_OUTING_MS = DAY_MS;

const epochMs = z.int().nonnegative();

const trackPointSchema = pointSchema.extend({ at: epochMs });
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** What one phone recorded between a hunt's start and end. A date's hunt sums up its outings. */
export const outingSchema = z
  .object({
    startedAt: epochMs,
    /** The latest tap or move, while the outing goes on. */
    endedAt: epochMs,
    track: z.array(trackPointSchema).max(MAX_TRACK_POINTS),
  })
  .refine(
    ({ startedAt, endedAt }) => endedAt >= startedAt && endedAt - startedAt <= MAX_OUTING_MS,
    {
      path: ['endedAt'],
      error: 'End within a day after the start.',
    },
  )
  .refine(
    ({ startedAt, endedAt, track }) =>
      track.every(({ at }, index) => at >= (track[index - 1]?.at ?? startedAt) && at <= endedAt),
    { path: ['track'], error: 'List only points between the start and the end, in order.' },
  );
export type Outing = z.infer<typeof outingSchema>;
export type TimeSpan = Pick<Outing, 'startedAt' | 'endedAt'>;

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

export const historyPageSchema = z.object({
  entries: z.array(z.object({ sale: saleSchema, at: instantSchema })),
  nextOffset: z.int().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
