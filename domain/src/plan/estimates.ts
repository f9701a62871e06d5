import { METERS_PER_MILE, metersBetween, type Point } from '../rules/geo';
import { dayOn, type Schedule } from '../rules/schedule';
import { HOUR_MS, instantIn, MINUTE_MS } from '../rules/time';

export const MINUTES_AT_STOP = 15;

// Speeds are over the straight line, so they are lower than a speedometer's.
const TOWN_MILES = 5;
const TOWN_MPH = 18;
const OPEN_ROAD_MPH = 40;

type Stop = Point & Schedule;

export interface Arrival {
  /** The straight line from the stop before. */
  meters: number;
  at: number;
  /** Why the sale would not be open then. */
  notOpen: 'early' | 'late' | 'otherDay' | null;
}

const drivingTime = (meters: number): number => {
  const miles = meters / METERS_PER_MILE;
  const inTown = Math.min(miles, TOWN_MILES);
  const hours = inTown / TOWN_MPH + (miles - inTown) / OPEN_ROAD_MPH;
  return Math.ceil((hours * HOUR_MS) / MINUTE_MS) * MINUTE_MS;
};

const whyNotOpen = (stop: Stop, date: string, at: number): Arrival['notOpen'] => {
  const day = dayOn(stop, date);
  if (!day) {
    return 'otherDay';
  }
  if (at < instantIn(stop.timeZone, date, day.start)) {
    return 'early';
  }
  return at > instantIn(stop.timeZone, date, day.end) ? 'late' : null;
};

export interface Trip {
  date: string;
  /** Null where the shopper's position is unknown: the trip then begins at its first stop. */
  start: Point | null;
  /** The stops still to visit, in order. */
  stops: readonly Stop[];
}

/** Assumes no traffic, and no waiting for a sale to open. */
export const estimateArrivals = ({ date, start, stops }: Trip, leaveAt: number): Arrival[] => {
  let departure = leaveAt;
  return stops.map((stop, index) => {
    const meters = metersBetween(stops[index - 1] ?? start ?? stop, stop);
    const at = departure + drivingTime(meters);
    departure = at + MINUTES_AT_STOP * MINUTE_MS;
    return { meters, at, notOpen: whyNotOpen(stop, date, at) };
  });
};

/** The chosen clock time, or else in time for the first stop's opening. Never in the past. */
export const leavingInstant = (
  { date, start, stops: [first] }: Trip,
  chosenTime: string | undefined,
  now: number,
): number => {
  if (!first) {
    return now;
  }
  const { start: opening } = dayOn(first, date) ?? first.days[0];
  const planned = chosenTime
    ? instantIn(first.timeZone, date, chosenTime)
    : instantIn(first.timeZone, date, opening) - drivingTime(metersBetween(start ?? first, first));
  return Math.max(planned, now);
};
