import type { Sale, SaleDay } from '../shapes/sale';
import { instantIn } from './time';

/** Days are in date order, as `saleDaysSchema` leaves them. */
export type Schedule = Pick<Sale, 'days' | 'timeZone'>;

const RELEASE_TIME = '10:00';

export const releaseInstant = ({ days, timeZone }: Schedule): number =>
  instantIn(timeZone, days[0].date, RELEASE_TIME);

export const endInstant = ({ days, timeZone }: Schedule): number => {
  const { date, end } = days[days.length - 1];
  return instantIn(timeZone, date, end);
};

export const dayOn = ({ days }: Pick<Schedule, 'days'>, date: string): SaleDay | undefined =>
  days.find(day => day.date === date);

export const nextOpenDay = ({ days, timeZone }: Schedule, now: number): SaleDay | undefined =>
  days.find(({ date, end }) => instantIn(timeZone, date, end) >= now);

/** The day that a card shows and a star joins: the browsed one, else the next open, else the last. */
export const relevantDay = (
  sale: Schedule,
  browsedDate: string | undefined,
  now: number,
): SaleDay =>
  (browsedDate ? dayOn(sale, browsedDate) : undefined) ??
  nextOpenDay(sale, now) ??
  sale.days[sale.days.length - 1];
