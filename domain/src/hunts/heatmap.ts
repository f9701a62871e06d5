import type { Point } from '../rules/geo';

/** The visits in one grid cell. `lat` and `lng` are their centroid. */
export interface HeatmapBin extends Point {
  visitCount: number;
}

/** Groups `visits` by the cells of a fixed grid whose side is `cellDegrees`. */
export const binVisits = (visits: readonly Point[], cellDegrees: number): HeatmapBin[] => {
  const binsByCell = new Map<string, HeatmapBin>();
  for (const { lat, lng } of visits) {
    const cellKey = `${Math.floor(lat / cellDegrees)},${Math.floor(lng / cellDegrees)}`;
    const bin = binsByCell.get(cellKey) ?? { lat, lng, visitCount: 0 };
    bin.visitCount += 1;
    bin.lat += (lat - bin.lat) / bin.visitCount;
    bin.lng += (lng - bin.lng) / bin.visitCount;
    binsByCell.set(cellKey, bin);
  }
  return [...binsByCell.values()];
};
