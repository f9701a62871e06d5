import type { Generated } from 'kysely';

export interface StatsTables {
  listingStats: {
    saleId: string;
    date: string;
    views: Generated<number>;
    stars: Generated<number>;
    directions: Generated<number>;
  };
  /** Keyed hashes that tell a repeat from a first tap without naming anyone. */
  countedTaps: { fingerprint: string; date: string };
}
