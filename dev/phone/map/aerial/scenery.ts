import { noise, seededRandom } from '../../../random';
import {
  beside,
  EXTENT,
  isInTile,
  stepsAlong,
  type Feature,
  type Step,
} from '../../../streets/features';
import type { XY } from '../../../streets/mercator';
import { createBrush, fillAreas, roadsOf, strokeRoads } from './canvas';
import { CAR_COLORS, FLAT_ROOF_COLORS, ROOF_COLORS, TREE_COLORS } from './textures';

/** `width` runs along the street and `depth` away from it. */
export interface Box {
  kind: 'pitched' | 'flat' | 'car' | 'paving';
  at: Step;
  width: number;
  depth: number;
  color: string;
}

export interface Tree {
  at: XY;
  radius: number;
  /** An index into TREE_COLORS. */
  shade: number;
}

export interface Scenery {
  boxes: Box[];
  trees: Tree[];
}

const UNITS_PER_CELL = 4;
const CELLS = EXTENT / UNITS_PER_CELL;
const LOT_WIDTH = 10;
// Each cell of the survey is a pixel, with one color channel for each of these.
const PAVED = 0;
const GREEN = 1;
const BUILT = 2;

const survey = (features: Feature[]): Uint8ClampedArray => {
  const brush = createBrush(CELLS);
  brush.fillRect(0, 0, CELLS, CELLS);
  brush.scale(1 / UNITS_PER_CELL, 1 / UNITS_PER_CELL);
  fillAreas(brush, features, { park: 'lime', cemetery: 'lime', wood: 'lime', grass: 'lime' });
  fillAreas(brush, features, { pitch: 'red', parking: 'red', sand: 'red', aeroway: 'red' });
  fillAreas(brush, features, { water: 'red', building: 'red' });
  strokeRoads(
    brush,
    features,
    () => 'red',
    width => width + 1,
  );
  return brush.getImageData(0, 0, CELLS, CELLS).data;
};

/** Invents the buildings, cars and trees of one tile, wherever its streets and parks leave room. */
export const planScenery = (features: Feature[], seed: number): Scenery => {
  const random = seededRandom(seed);
  const cells = survey(features);
  const boxes: Box[] = [];
  const trees: Tree[] = [];

  const cellAt = ({ x, y }: XY): number =>
    4 * (Math.floor(y / UNITS_PER_CELL) * CELLS + Math.floor(x / UNITS_PER_CELL));
  const is = (use: number, point: XY): boolean => cells[cellAt(point) + use] > 100;
  const isVacant = (point: XY): boolean =>
    isInTile(point) && !is(PAVED, point) && !is(GREEN, point) && !is(BUILT, point);

  const build = (kind: Box['kind'], at: Step, width: number, depth: number): boolean => {
    const footprint: XY[] = [];
    const reach = Math.max(0, width / 2 - 3);
    for (let along = -reach; along <= reach; along += UNITS_PER_CELL) {
      for (let back = -depth / 2; back <= depth / 2 + 2; back += UNITS_PER_CELL) {
        const { x, y, dx, dy } = at;
        const point = { x: x + dx * along - dy * back, y: y + dy * along + dx * back };
        if (!isVacant(point)) {
          return false;
        }
        footprint.push(point);
      }
    }
    footprint.forEach(point => (cells[cellAt(point) + BUILT] = 255));
    const color = random.pick(kind === 'flat' ? FLAT_ROOF_COLORS : ROOF_COLORS);
    boxes.push({ kind, at, width, depth, color });
    return true;
  };

  const plant = (at: XY): void => {
    if (isInTile(at) && !is(PAVED, at) && !is(BUILT, at)) {
      const shade = random.whole(0, TREE_COLORS.length - 1);
      trees.push({ at, radius: random.between(3.5, 8), shade });
    }
  };

  const curbs = (spacing: number, ...classes: string[]): Step[] =>
    roadsOf(features, ...classes)
      .flatMap(road => [...stepsAlong(road, spacing), ...stepsAlong([...road].reverse(), spacing)])
      .filter(isInTile);

  for (const curb of curbs(21, 'primary', 'secondary')) {
    const depth = random.between(20, 34);
    build('flat', beside(curb, 15 + depth / 2), random.between(16, 20.5), depth);
  }

  // Most of Chicago's houses face the streets that run north and south.
  const lots = curbs(LOT_WIDTH, 'street', 'tertiary');
  const facesEastOrWest = ({ dy }: Step): boolean => Math.abs(dy) > 0.7;
  for (const lot of [...lots.filter(facesEastOrWest), ...lots.filter(at => !facesEastOrWest(at))]) {
    const depth = random.between(14, 21);
    const roof = random.chance(0.6) ? 'pitched' : 'flat';
    if (random.chance(0.95) && build(roof, beside(lot, 17 + depth / 2), 7.8, depth)) {
      boxes.push({ kind: 'paving', at: beside(lot, 12.5), width: 1.2, depth: 9, color: '#A19D92' });
      if (random.chance(0.75)) {
        build('pitched', beside(lot, 50), 7, 7);
      }
      if (random.chance(0.55)) {
        const color = random.pick(CAR_COLORS);
        boxes.push({ kind: 'car', at: beside(lot, 4.1), width: 5, depth: 2.1, color });
      }
    }
    if (random.chance(0.42)) {
      plant(beside(lot, random.between(9, 12)));
    }
  }

  const anywhere = (): Step => ({
    x: random.between(0, EXTENT),
    y: random.between(0, EXTENT),
    dx: 1,
    dy: -0.02,
  });
  for (let tries = lots.length / 10; tries > 0; tries--) {
    build('flat', anywhere(), random.between(36, 80), random.between(36, 70));
  }
  for (let tries = 50_000; tries > 0; tries--) {
    const spot = anywhere();
    if (is(GREEN, spot) ? noise(spot.x / 70, spot.y / 70) > 0.4 : random.chance(0.45)) {
      plant(spot);
    }
  }

  return { boxes, trees };
};
