import { boundsAround, EARTH_RADIUS_METERS, type Point } from '@saturhaul/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** The names of a query's latitude and longitude columns. */
type PointColumns = Record<keyof Point, string>;

/** The box around a circle, as a test that an index can serve. It wraps at the antimeridian. */
export const inBoxAround = (
  columns: PointColumns,
  center: Point,
  radiusMeters: number,
): RawBuilder<SqlBool> => {
  const { south, north, west, east } = boundsAround(center, radiusMeters);
  const [lat, lng] = [sql.ref(columns.lat), sql.ref(columns.lng)];
  const turn = center.lng < 0 ? 360 : -360;
  const beyond =
    west <= -180 || east >= 180 ? sql`or ${lng} between ${west + turn} and ${east + turn}` : sql``;
  return sql`(${lat} between ${south} and ${north} and (${lng} between ${west} and ${east} ${beyond}))`;
};

/** `metersBetween` in SQL, for a query that has to filter and order before its limit. */
export const metersFrom = (columns: PointColumns, center: Point): RawBuilder<number> => {
  // PostgreSQL raises an error on float underflow. Adding 360 degrees leaves each angle as it is,
  // and rounds a coordinate such as 1e-200 to zero. `abs` covers rounding below zero at a pole.
  const [lat, lng] = [columns.lat, columns.lng].map(column => sql`(${sql.ref(column)} + 360)`);
  const [centerLat, centerLng] = [center.lat + 360, center.lng + 360];
  return sql`(${2 * EARTH_RADIUS_METERS} * asin(least(1, sqrt(abs(
    sin(radians(${lat} - ${centerLat}) / 2) ^ 2 +
    cos(radians(${centerLat})) * cos(radians(${lat})) * sin(radians(${lng} - ${centerLng}) / 2) ^ 2
  )))))`;
};
