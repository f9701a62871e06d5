import type { KeywordColor, PlannedMark, PlannedStop } from '@saturhaul/domain';
import type { Generated } from 'kysely';

export interface PlanTables {
  marks: Omit<PlannedMark, 'viewedAt'> & { userId: string; saleId: string; viewedAt: Date | null };
  routes: {
    userId: string;
    date: string;
    optimizedAt: Date | null;
    orderSetAt: Generated<number>;
    shareToken: string | null;
    updatedAt: Date;
  };
  routeStops: Omit<PlannedStop, 'visitedAt'> & {
    userId: string;
    date: string;
    position: number;
    visitedAt: Date | null;
  };
  keywordColors: KeywordColor & { userId: string; position: number };
}
