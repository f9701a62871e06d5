import { METERS_PER_DEGREE, type Point } from '@saturhaul/domain';

/** The point so many meters north and east of another. */
export const shifted = ({ lat, lng }: Point, north: number, east = 0): Point => ({
  lat: lat + north / METERS_PER_DEGREE,
  lng: lng + east / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});
