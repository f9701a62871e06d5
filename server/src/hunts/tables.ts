import type { HuntSegment, MergedSegments } from '@saturhaul/domain';
import type { JSONColumnType } from 'kysely';

/** Visits are read from `routeStops`, so undoing a check-off also lowers the hunt's count. */
interface HuntsTable {
  userId: string;
  date: string;
  /** Keyed by client-generated id. */
  segments: JSONColumnType<Record<string, HuntSegment>>;
  /** Derived from `segments`, so that listing hunts reads no track. */
  mergedSegments: JSONColumnType<MergedSegments>;
}

export interface HuntsTables {
  hunts: HuntsTable;
}
