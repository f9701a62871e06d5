import { addDaysTo, clockTimeIn, dateIn, type SaleDay } from '@saturhaul/domain';
import { TOWN_TIME_ZONE } from '../phone/conditions';
import type { Random } from '../random';

/** When a sale is open, counted in days from today. */
export interface Timing {
  offsets: number[];
  start: string;
  endHour: number;
}

const LAST_MINUTE = '23:59';
/** After this hour today's closing times move later, so that the town is never shut. */
const MORNING_ENDS = 10;

export const randomTiming = (random: Random): Timing => {
  const later = random.whole(2, 6);
  return {
    offsets: random.chance(0.5) ? [0, 1] : random.pick([[0], [1], [0, 1, 2], [later, later + 1]]),
    start: random.pick(['07:00', '07:30', '08:00', '08:00', '08:30', '09:00', '09:00', '10:00']),
    endHour: random.whole(13, 17),
  };
};

export const daysOf = ({ offsets, start, endHour }: Timing, now: number): SaleDay[] => {
  const delay = Math.max(0, parseInt(clockTimeIn(TOWN_TIME_ZONE, now), 10) - MORNING_ENDS);
  return offsets.map(offset => {
    const hour = offset === 0 ? endHour + delay : endHour;
    return {
      date: addDaysTo(dateIn(TOWN_TIME_ZONE, now), offset),
      start,
      end: hour < 24 ? `${hour}:00` : LAST_MINUTE,
    };
  });
};
