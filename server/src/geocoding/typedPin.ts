import { METERS_PER_MILE, metersBetween, pointSchema, type Point } from '@saturhaul/domain';
import type { Locality } from './address';
import { findPostcode, findTowns } from './gazetteer';

const FARTHEST_FROM_TOWN_METERS = 100 * METERS_PER_MILE;

const degrees = (text: string): number =>
  Number(
    text
      .trim()
      .replace(',', '.')
      .replace(/^[\p{Pd}−]/u, '-')
      .replace(/°$/, '') || NaN,
  );

export const readPin = (lat: string, lng: string): Point | undefined =>
  pointSchema.safeParse({ lat: degrees(lat), lng: degrees(lng) }).data;

/** Catches a lost minus sign, swapped numbers and zeros. */
export const isFarFromTown = (pin: Point, { town, region, postcode }: Locality): boolean => {
  const center = findPostcode(postcode) ?? (region ? findTowns(town, region)[0] : undefined);
  return center !== undefined && metersBetween(center, pin) > FARTHEST_FROM_TOWN_METERS;
};
