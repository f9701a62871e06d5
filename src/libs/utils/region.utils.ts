import { boundsAround, type Point } from '@saturhaul/domain';
import type { MapRegion } from '../../device/map';

const MARGIN = 1.35;
const CLOSEST_RADIUS_METERS = 150;

export const regionAround = ({ lat, lng }: Point, radiusMeters: number): MapRegion => {
  const { north, south, east, west } = boundsAround({ lat, lng }, radiusMeters);
  return { lat, lng, latSpan: north - south, lngSpan: east - west };
};

const extentOf = (values: number[]): { middle: number; span: number } => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: (most - least) * MARGIN };
};

/** A region that shows all the points, of which there is at least one, with a margin. */
export const regionShowing = (points: readonly Point[]): MapRegion => {
  const lat = extentOf(points.map(point => point.lat));
  const lng = extentOf(points.map(point => point.lng));
  const closest = regionAround({ lat: lat.middle, lng: lng.middle }, CLOSEST_RADIUS_METERS);
  return {
    ...closest,
    latSpan: Math.max(closest.latSpan, lat.span),
    lngSpan: Math.max(closest.lngSpan, lng.span),
  };
};
