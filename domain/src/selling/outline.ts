import { polygonHull } from 'd3-polygon';
import { boundsAround, type Point } from '../rules/geo';

type Corner = [lat: number, lng: number];

export const OUTLINE_MARGIN_METERS = 70;
const CORNERS_PER_PIN = 12;

const ringAround = ([lat, lng]: Corner): Corner[] => {
  const { north, east } = boundsAround({ lat, lng }, OUTLINE_MARGIN_METERS);
  return Array.from({ length: CORNERS_PER_PIN }, (_, index) => {
    const angle = (2 * Math.PI * index) / CORNERS_PER_PIN;
    return [
      Number((lat + (north - lat) * Math.sin(angle)).toFixed(6)),
      Number((lng + (east - lng) * Math.cos(angle)).toFixed(6)),
    ];
  });
};

const hullOf = (corners: Corner[]): Corner[] => polygonHull(corners) ?? corners;

/** A convex outline with a margin, so that one pin, or a street of them, has an area too. */
export const outlineAround = (pins: readonly Point[]): Corner[] =>
  hullOf(hullOf(pins.map(({ lat, lng }) => [lat, lng])).flatMap(ringAround));
