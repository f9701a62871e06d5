import type { StoredSale } from '@saturhaul/domain';
import type { Services } from '../services';
import { refuseObscenity } from './contentFilter';

/** The content filter. Runs in the transaction that writes the sales, which a refusal undoes. */
export const screenSales = async (_services: Services, sales: StoredSale[]): Promise<void> => {
  for (const { title, description, address } of sales) {
    refuseObscenity({ title, description, address });
  }
};
