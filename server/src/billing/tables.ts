import type { Generated, JSONColumnType } from 'kysely';
import type { Statement } from './apple/statements';

export interface BillingTables {
  subscriptions: {
    store: 'apple' | 'google';
    /** Apple's environment and original transaction id, or Google's purchase token. */
    id: string;
    /** Null until an account claims it, and after that account is deleted. */
    userId: string | null;
    paidUntil: Date | null;
    /** What Apple has said. */
    statements: JSONColumnType<Statement[], string | undefined>;
    /** When Google was last asked. */
    checkedAt: Date | null;
    checkAgainAt: Date | null;
    /** Google has replaced or forgotten the token. */
    retired: Generated<boolean>;
  };
}
