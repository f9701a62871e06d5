import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { XY } from './mercator';

export interface TileId extends XY {
  z: number;
}

export interface Feature {
  layer: string;
  type: number;
  properties: Record<string, string | number | boolean>;
  /** Points, lines or rings, from 0 to EXTENT across the tile. */
  parts: XY[][];
}

export const POINT = 1;
export const LINE = 2;
export const POLYGON = 3;

export const EXTENT = 4096;
/** The only zoom level that the street data has. */
export const DATA_ZOOM = 13;
export const FARTHEST_ZOOM = 7;

export const decodeTile = (bytes: Uint8Array): Feature[] =>
  Object.values(new VectorTile(new PbfReader(bytes)).layers).flatMap(layer =>
    Array.from({ length: layer.length }, (_, index) => {
      const feature = layer.feature(index);
      const { type, properties } = feature;
      return { layer: layer.name, type, properties, parts: feature.loadGeometry() };
    }),
  );

/** A point on a line, and the unit vector of the line's direction there. */
export interface Step extends XY {
  dx: number;
  dy: number;
}

export const stepsAlong = (line: readonly XY[], spacing: number): Step[] => {
  const steps: Step[] = [];
  let ahead = spacing / 2;
  line.slice(1).forEach((to, index) => {
    const from = line[index];
    const length = Math.hypot(to.x - from.x, to.y - from.y);
    const dx = (to.x - from.x) / length;
    const dy = (to.y - from.y) / length;
    for (; ahead < length; ahead += spacing) {
      steps.push({ x: from.x + dx * ahead, y: from.y + dy * ahead, dx, dy });
    }
    ahead -= length;
  });
  return steps;
};

/** To the right of the line's direction, or to its left for a negative distance. */
export const beside = ({ x, y, dx, dy }: Step, distance: number): Step => ({
  x: x - dy * distance,
  y: y + dx * distance,
  dx,
  dy,
});

export const isInTile = ({ x, y }: XY): boolean => x >= 0 && y >= 0 && x < EXTENT && y < EXTENT;
