import type { DeviceDwell } from '@saturhaul/domain';

export interface StoredPing extends DeviceDwell {
  cellId: string;
  minutes: number;
  /** The midnight that ends its day. */
  expiresAt: Date;
}

export interface UnlistedTables {
  dwellPings: StoredPing;
}
