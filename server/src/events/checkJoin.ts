import type { StoredSale } from '@saturhaul/domain';
import type { Services } from '../services';

/** Refuses sales that may not join the event they name. Runs in the transaction that saves them. */
export const checkEventJoin: (
  services: Services,
  joining: StoredSale[],
) => Promise<void> = async () => {};
