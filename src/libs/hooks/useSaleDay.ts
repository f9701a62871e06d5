import { relevantDay, type Sale, type SaleDay } from '@saturhaul/domain';
import { selectNow } from '../../store/clock/clock.slice';
import { useAppSelector } from '../../store/hooks';
import { selectBrowsedDate } from '../../store/search/filters.slice';

/** The sale's day on the given or browsed date, else its next open one. */
export const useSaleDay = (sale: Sale, date?: string): SaleDay =>
  useAppSelector(state => relevantDay(sale, date ?? selectBrowsedDate(state), selectNow(state)));
