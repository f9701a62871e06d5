import { METERS_PER_MILE, metersBetween, pointSchema, type Point } from '@saturhaul/domain';
import type { Locality } from './address';
import { findPostcode, findTowns } from './gazetteer';

const FARTHEST_FROM_TOWN_METERS = 100 * METERS_PER_MILE;
const DEGREES = /^(?:\+|([\p{Pd}−]))?(\d+(?:[.,]\d*)?)°? ?([nsew])?$/iu;

/** Parses "-87.7", "-87,7" or "87.7° W". Returns NaN for anything else. */
const parseDegrees = (text: string): number => {
  const [, minusSign, digits, hemisphere = ''] = DEGREES.exec(text.trim()) ?? [];
  const magnitude = Number(digits?.replace(',', '.'));
  return minusSign || /[sw]/i.test(hemisphere) ? -magnitude : magnitude;
};

export const readPin = (lat: string, lng: string): Point | undefined =>
  pointSchema.safeParse({ lat: parseDegrees(lat), lng: parseDegrees(lng) }).data;

/** Splits "41.9251, -87.7042", the form in which map sites copy a point. */
export const splitCoordinates = (text: string): [lat: string, lng: string] => {
  const [, lat = text, lng = ''] = /^([^,.]*\.[^,]*),(.*)$/.exec(text) ?? [];
  return [lat, lng];
};

/** Catches a lost minus sign, swapped numbers and zeros. */
export const isFarFromTown = (pin: Point, { town, region, postcode }: Locality): boolean => {
  const center = findPostcode(postcode) ?? (region ? findTowns(town, region)[0] : undefined);
  return center !== undefined && metersBetween(center, pin) > FARTHEST_FROM_TOWN_METERS;
};
