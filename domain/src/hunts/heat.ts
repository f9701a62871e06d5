import type { Point } from '../rules/geo';

/** The visits in one cell of a grid, at their mean position. */
export interface HeatSpot extends Point {
  visits: number;
}

export const heatSpots = (visits: readonly Point[], cellDegrees: number): HeatSpot[] => {
  const spots = new Map<string, HeatSpot>();
  for (const { lat, lng } of visits) {
    const cell = `${Math.floor(lat / cellDegrees)},${Math.floor(lng / cellDegrees)}`;
    const spot = spots.get(cell) ?? { lat, lng, visits: 0 };
    spot.visits += 1;
    spot.lat += (lat - spot.lat) / spot.visits;
    spot.lng += (lng - spot.lng) / spot.visits;
    spots.set(cell, spot);
  }
  return [...spots.values()];
};
