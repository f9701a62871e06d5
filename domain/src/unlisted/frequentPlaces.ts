import { metersBetween, type Point } from '../rules/geo';
import { addDaysTo, HOUR_MS } from '../rules/time';
import type { Stay } from './stays';

const PLACE_RADIUS_METERS = 100;
const FREQUENT_DAYS = 3;
const LONG_STAY_MS = 2 * HOUR_MS;
const REMEMBERED_DAYS = 60;
const MAX_PLACES = 300;

/** Somewhere the user has stopped. It is known only to the phone. */
export interface KnownPlace extends Point {
  daysSeen: number;
  lastDate: string;
  stayedLong: boolean;
}

const isFrequent = (place: KnownPlace): boolean =>
  place.stayedLong || place.daysSeen >= FREQUENT_DAYS;

const isAt = (place: KnownPlace, point: Point): boolean =>
  metersBetween(place, point) <= PLACE_RADIUS_METERS;

export const isAtFrequentPlace = (places: readonly KnownPlace[], point: Point): boolean =>
  places.some(place => isFrequent(place) && isAt(place, point));

/** A place is frequent from the third day with a stop there, or from one stay of two hours. */
export const learnPlace = (
  known: readonly KnownPlace[],
  stay: Stay,
  date: string,
): KnownPlace[] => {
  const oldestDate = addDaysTo(date, -REMEMBERED_DAYS);
  // Frequent places outlast the winter, when the app goes unused.
  const places = known.filter(place => isFrequent(place) || place.lastDate >= oldestDate);
  const before = places.find(place => isAt(place, stay));
  const { lat, lng } = before ?? stay;
  const learned: KnownPlace = {
    lat,
    lng,
    daysSeen: (before?.daysSeen ?? 0) + Number(before?.lastDate !== date),
    lastDate: date,
    stayedLong: before?.stayedLong || stay.lastSeenAt - stay.firstSeenAt >= LONG_STAY_MS,
  };
  const others = places.filter(place => place !== before);
  return [
    learned,
    ...others.filter(isFrequent),
    ...others.filter(place => !isFrequent(place)),
  ].slice(0, MAX_PLACES);
};
