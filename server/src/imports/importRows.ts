import { randomUUID } from 'node:crypto';
import { lockUntilCommit } from '../db/lock';
import { parseAddress } from '../geocoding/address';
import { createSales } from '../sales/create';
import { inTransaction, type Services } from '../services';
import { identityOf } from './duplicates';
import type { Sharing } from './form';
import { becomesSale, reviewRows, type ReviewedRow } from './review';
import type { SheetRow } from './sheet/readSheet';

/** Adds the new rows as the user's added addresses, all or none. */
export const importRows = (
  services: Services,
  userId: string,
  rows: SheetRow[],
  { visibility, eventId }: Sharing,
): Promise<ReviewedRow[]> =>
  inTransaction(services, async transaction => {
    await lockUntilCommit(transaction.db, `import ${userId}`);
    const reviewed = await reviewRows(transaction, userId, rows);
    const sales = reviewed.filter(becomesSale).map(row => ({
      ...row,
      id: randomUUID(),
      source: 'contributed' as const,
      visibility,
      eventId,
    }));
    if (sales.length) {
      await createSales(transaction, userId, sales);
      await transaction.db
        .insertInto('importedRows')
        .values(
          sales.map(sale => ({
            saleId: sale.id,
            userId,
            ...identityOf(sale, parseAddress(sale.address)),
          })),
        )
        .execute();
    }
    return reviewed;
  });
