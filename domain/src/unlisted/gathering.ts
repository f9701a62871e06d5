import { boundsAround, metersBetween, type Point, snapToGrid } from '../rules/geo';
import { HOUR_MS } from '../rules/time';
import { DWELL_RADIUS_METERS } from './stays';

const GATHERING_MS = 2 * HOUR_MS;

/** Two people at one sale, each within the dwell radius of it, can be this far apart. */
export const SAME_SALE_METERS = 2 * DWELL_RADIUS_METERS;

export interface DeviceDwell extends Point {
  deviceHash: string;
  startedAt: Date;
}

/** Names the point's cell of the rounding grid. */
export const cellIdOf = (point: Point): string => {
  const { lat, lng } = snapToGrid(point);
  return `${lat},${lng}`;
};

/** The cells within a reach of less than half a cell, in one order for all callers. */
export const cellIdsAround = (point: Point, reachMeters: number): string[] => {
  const { south, north, west, east } = boundsAround(point, reachMeters);
  const corners = [south, north].flatMap(lat => [west, east].map(lng => cellIdOf({ lat, lng })));
  return [...new Set(corners)].sort();
};

const agree = (one: DeviceDwell, other: DeviceDwell): boolean =>
  one.deviceHash !== other.deviceHash &&
  Math.abs(one.startedAt.getTime() - other.startedAt.getTime()) <= GATHERING_MS &&
  metersBetween(one, other) <= DWELL_RADIUS_METERS;

/** The middle of the dwell and two by other devices, all within 40 m and 2 hours of each other. */
export const findGathering = (dwell: DeviceDwell, known: readonly DeviceDwell[]): Point | null => {
  const near = known.filter(other => agree(dwell, other));
  for (const second of near) {
    const third = near.find(other => agree(second, other));
    if (third) {
      const mean = (axis: keyof Point): number =>
        Number(((dwell[axis] + second[axis] + third[axis]) / 3).toFixed(6));
      return { lat: mean('lat'), lng: mean('lng') };
    }
  }
  return null;
};
