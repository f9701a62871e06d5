import { addDaysTo, dateIn, hasPin, type ListingStat, type OwnSale } from '@saturhaul/domain';
import type { Services } from '../services';

/** One row for each day from the listing's first until today, or its last day or tap once it ends. */
export const readStats = async ({ db, clock }: Services, sale: OwnSale): Promise<ListingStat[]> => {
  if (!hasPin(sale)) {
    return [];
  }
  const rows = await db
    .selectFrom('listingStats')
    .select(['date', 'views', 'stars', 'directions'])
    .where('saleId', '=', sale.id)
    .execute();
  const counted = new Map(rows.map(row => [row.date, row]));
  const listedOn = dateIn(sale.timeZone, Date.parse(sale.createdAt));
  const lastSaleDay = sale.days[sale.days.length - 1].date;
  const shownUntil = sale.status === 'ended' ? lastSaleDay : dateIn(sale.timeZone, clock.now());
  const [first] = [listedOn, ...counted.keys()].sort();
  const [last] = [listedOn, shownUntil, ...counted.keys()].sort().reverse();

  const stats: ListingStat[] = [];
  for (let date = first; date <= last; date = addDaysTo(date, 1)) {
    stats.push(counted.get(date) ?? { date, views: 0, stars: 0, directions: 0 });
  }
  return stats;
};
