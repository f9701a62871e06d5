import { noise } from '../random';
import type { DataTile } from './chicago';
import { EXTENT, LINE, stepsAlong, type Feature } from './features';
import type { XY } from './mercator';

const BUSY_ROADS = ['motorway', 'trunk', 'primary', 'secondary'];
const STEP_UNITS = 40;
const JAM_UNITS = 560;
/** Above each of these the traffic is one level slower. */
const THRESHOLDS = [0.6, 0.75, 0.86];

/** Made-up traffic: the main roads, cut into stretches with a `level` from 0 (free) to 3 (stopped). */
export const trafficIn = (tile: DataTile): Feature[] => {
  const levelAt = ({ x, y }: XY): number => {
    const load = noise((tile.x * EXTENT + x) / JAM_UNITS, (tile.y * EXTENT + y) / JAM_UNITS);
    return THRESHOLDS.filter(threshold => load > threshold).length;
  };

  const stretchesOf = (line: XY[]): { level: number; points: XY[] }[] => {
    const stretches = [{ level: levelAt(line[0]), points: [line[0]] }];
    for (const point of [...stepsAlong(line, STEP_UNITS), line[line.length - 1]]) {
      const stretch = stretches[stretches.length - 1];
      stretch.points.push(point);
      if (levelAt(point) !== stretch.level) {
        stretches.push({ level: levelAt(point), points: [point] });
      }
    }
    return stretches.filter(({ points }) => points.length > 1);
  };

  return tile
    .features()
    .filter(({ layer, type }) => layer === 'road' && type === LINE)
    .filter(({ properties }) => BUSY_ROADS.includes(String(properties.class)))
    .flatMap(({ properties, parts }) =>
      parts.flatMap(stretchesOf).map(({ level, points }) => ({
        layer: 'traffic',
        type: LINE,
        properties: { class: properties.class, level },
        parts: [points],
      })),
    );
};
