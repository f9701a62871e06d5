export interface Point {
  lat: number;
  lng: number;
}

/** One reading of the phone's position. */
export interface Fix extends Point {
  accuracyMeters: number;
  at: number;
}

export interface Bounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

export const METERS_PER_MILE = 1609.344;
export const ROUNDING_GRID_METERS = 300;
export const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS;

/** Great-circle distance. */
export const metersBetween = (from: Point, to: Point): number => {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lng - from.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const pathMeters = (path: readonly Point[]): number =>
  path.reduce((sum, point, index) => (index ? sum + metersBetween(path[index - 1], point) : 0), 0);

/** The smallest box around a circle. Across the antimeridian, west or east lies beyond ±180. */
export const boundsAround = ({ lat, lng }: Point, radiusMeters: number): Bounds => {
  const latReach = radiusMeters / METERS_PER_DEGREE;
  const sine = Math.sin(latReach * RADIANS) / Math.cos(lat * RADIANS);
  const lngReach = sine < 1 ? Math.asin(sine) / RADIANS : 180;
  return {
    south: lat - latReach,
    north: lat + latReach,
    west: lng - lngReach,
    east: lng + lngReach,
  };
};

const cellCenter = (degrees: number, step: number): number =>
  Number(((Math.floor(degrees / step) + 0.5) * step).toFixed(6));

/** The center of the point's cell. The grid is fixed, so asking again tells nothing more. */
export const snapToGrid = (point: Point): Point => {
  const latStep = ROUNDING_GRID_METERS / METERS_PER_DEGREE;
  const lat = cellCenter(point.lat, latStep);
  return { lat, lng: cellCenter(point.lng, latStep / Math.cos(lat * RADIANS)) };
};
