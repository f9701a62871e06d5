import type { Block, Point, ReportReason, SponsorCard } from '@saturhaul/domain';
import type { Generated } from 'kysely';

export interface CommunityTables {
  ratings: { saleId: string; userId: string; stars: number; createdAt: Date };
  warnings: {
    id: Generated<string>;
    saleId: string;
    userId: string;
    text: string;
    /** The operator has cleared the sale since, so this one no longer counts towards a flag. */
    reviewed: Generated<boolean>;
    createdAt: Date;
  };
  /** Those that the operator has yet to look at. Each names a sale or a warning. */
  reports: {
    userId: string | null;
    saleId: string | null;
    warningId: string | null;
    reason: ReportReason;
  };
  blocks: { id: Generated<string>; kind: Generated<Block['kind']>; excerpt: Generated<string> };
  sponsorCards: Omit<SponsorCard, 'id'> & {
    id: Generated<string>;
    createdAt: Date;
    endsAt: Date | null;
  };
  alerts: Point & {
    id: Generated<string>;
    userId: string;
    keyword: string;
    foldedKeyword: string;
    radiusMi: number;
    place: string | null;
    createdAt: Date;
  };
  /** Users who want their alerts in the app only. */
  alertOptOuts: { userId: string };
  /** `dueAt` is null once the sale has been mailed. */
  alertMails: { userId: string; saleId: string; dueAt: Date | null };
  /** One row: when new sales were last held against the alerts. */
  alertScan: { scannedAt: Date };
}
