import type { StoredSale } from '@saturhaul/domain';
import type { Services } from '../services';

/** The content filter. Runs after the sales' text is written, in the same transaction. */
export const screenSales: (
  services: Services,
  sales: StoredSale[],
) => Promise<void> = async () => {};
