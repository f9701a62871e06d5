import type { Point } from '@saturhaul/domain';

export interface XY {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;

/** Web Mercator, from 0 to 1 eastward and southward. */
export const toMercator = ({ lat, lng }: Point): XY => ({
  x: lng / 360 + 0.5,
  y: 0.5 - Math.asinh(Math.tan(Math.max(-85, Math.min(85, lat)) * RADIANS)) / (2 * Math.PI),
});

export const fromMercator = ({ x, y }: XY): Point => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS,
  lng: (x - 0.5) * 360,
});
