import type { UnlistedMode } from '@saturhaul/domain';
import type { Generated } from 'kysely';

export interface AccountsTables {
  users: {
    id: Generated<string>;
    /** Null where an identity provider vouched for no address. */
    email: string | null;
    premiumUntil: Date | null;
    unlistedMode: Generated<UnlistedMode>;
    createdAt: Date;
  };
  /** The user doesn't want to see what the author posts. */
  blocks: { userId: string; authorId: string; createdAt: Date };
}
