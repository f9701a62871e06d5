import { isFreeSearchDate } from '../rules/limits';
import { nextOpenDay } from '../rules/schedule';
import { addDaysTo, dateIn } from '../rules/time';
import { hasPin, type OwnSale } from '../shapes/sale';

export type Audience =
  | { type: 'draft' | 'ended' | 'private' | 'endsBeforeRelease' | 'everyone' }
  /** `date` is the first date on which a free account's search returns the sale. */
  | { type: 'unreleased' | 'premiumOnly'; date: string };

/** Returns who can find `sale` by searching at the instant `now`. */
export const getAudience = (sale: OwnSale, now: number): Audience => {
  if (!hasPin(sale)) {
    return { type: 'draft' };
  }
  const day = nextOpenDay(sale, now);
  if (!day) {
    return { type: 'ended' };
  }
  if (sale.visibility === 'private') {
    return { type: 'private' };
  }
  const releaseTime = sale.releaseAt ? Date.parse(sale.releaseAt) : now;
  if (releaseTime > now) {
    return nextOpenDay(sale, releaseTime)
      ? { type: 'unreleased', date: sale.days[0].date }
      : { type: 'endsBeforeRelease' };
  }
  return isFreeSearchDate(day.date, dateIn(sale.timeZone, now))
    ? { type: 'everyone' }
    : { type: 'premiumOnly', date: addDaysTo(day.date, -1) };
};
