import { mergeSegments, type HuntSegment } from '@saturhaul/domain';
import { lockUntilCommit } from '../db/lock';
import { invalid } from '../errors';
import { inTransaction, type Services } from '../services';

const MAX_SEGMENTS_PER_DATE = 100;

interface SegmentKey {
  userId: string;
  date: string;
  id: string;
}

/** Upserts `segment`. A delayed request with an earlier `endedAt` than the stored one is ignored. */
export const saveSegment = (
  services: Services,
  { userId, date, id }: SegmentKey,
  segment: HuntSegment,
): Promise<void> =>
  inTransaction(services, async ({ db }) => {
    await lockUntilCommit(db, `hunts ${userId}`);
    const hunt = await db
      .selectFrom('hunts')
      .select('segments')
      .where(eb => eb.and({ userId, date }))
      .executeTakeFirst();
    const storedSegment = hunt?.segments[id];
    if (storedSegment && storedSegment.endedAt > segment.endedAt) {
      return;
    }

    const segments = { ...hunt?.segments, [id]: segment };
    if (Object.keys(segments).length > MAX_SEGMENTS_PER_DATE) {
      throw invalid('id', `The hunt of ${date} already has ${MAX_SEGMENTS_PER_DATE} segments.`);
    }
    const columns = {
      segments: JSON.stringify(segments),
      mergedSegments: JSON.stringify(mergeSegments(Object.values(segments))),
    };
    await db
      .insertInto('hunts')
      .values({ userId, date, ...columns })
      .onConflict(conflict => conflict.columns(['userId', 'date']).doUpdateSet(columns))
      .execute();
  });
