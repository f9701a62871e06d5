import { noise } from '../../../random';
import { DATA_ZOOM, EXTENT, type Feature, type TileId } from '../../../streets/features';
import type { XY } from '../../../streets/mercator';
import { PALETTES } from '../palettes';
import { createBrush, fillAreas, strokeRoads, type Brush } from './canvas';
import type { Box, Scenery, Tree } from './scenery';
import { CROWNS, GRAIN, PARK_TEXTURE, TILE_PIXELS, TOWN_TEXTURE } from './textures';

const LAWN = '#586343';
const PARK = '#55703A';
const SIDEWALK = '#8F8D84';
const SHADOW = '#0B0F1270';
const SHADOW_LENGTHS = { pitched: 1.8, flat: 2.4, car: 0.4, paving: 0 };
/** How far outside a tile the middle of something that reaches into it can lie. */
const OVERHANG = 60;
const PATCHES = 24;

const roadColor = (roadClass: string): string =>
  ({ major_rail: '#665D53', motorway: '#85847F', trunk: '#797875' }[roadClass] ?? '#58595B');

/** Light and dark patches that run on across tile borders, so that no ground looks flat. */
const mottle = (brush: Brush, { z, x, y }: TileId): void => {
  const patches = new ImageData(PATCHES + 2, PATCHES + 2);
  const wavesPerTile = 2 ** Math.min(3, 19 - z);
  for (let index = 0; index < patches.width ** 2; index++) {
    const east = (x + ((index % patches.width) - 0.5) / PATCHES) * wavesPerTile;
    const south = (y + (Math.floor(index / patches.width) - 0.5) / PATCHES) * wavesPerTile;
    const dryness = noise(east, south) + noise(east / 3.7, south / 3.7) - 1;
    const tint = dryness > 0 ? [160, 150, 125] : [28, 52, 24];
    patches.data.set([...tint, Math.abs(dryness) * 110], index * 4);
  }
  const sheet = createBrush(patches.width);
  sheet.putImageData(patches, 0, 0);
  const patch = TILE_PIXELS / PATCHES;
  brush.save();
  brush.resetTransform();
  brush.drawImage(sheet.canvas, -patch, -patch, patch * patches.width, patch * patches.width);
  brush.restore();
};

const paintBox = (brush: Brush, box: Box): void => {
  const { kind, at, width, depth, color } = box;
  const { x, y, dx, dy } = at;
  const rect = (fill: string, along: number, back: number, wide: number, deep: number): void => {
    brush.fillStyle = fill;
    brush.fillRect(along - wide / 2, back - deep / 2, wide, deep);
  };
  const shadow = SHADOW_LENGTHS[kind];
  brush.save();
  brush.transform(dx, dy, -dy, dx, x, y);
  rect(SHADOW, shadow * (dx + dy), shadow * (dx - dy), width, depth);
  rect(color, 0, 0, width, depth);
  if (kind === 'pitched') {
    rect('#00000038', (Math.sign(dx + dy) * width) / 4, 0, width / 2, depth);
    rect('#2B2623', width / 5, (depth % 1) * 4 - 2, 0.8, 0.8);
  } else if (kind === 'flat') {
    rect('#00000018', 0, 0, width - 1.2, depth - 1.2);
    rect('#00000060', ((x % 1) - 0.5) * width * 0.6, ((depth % 1) - 0.5) * depth * 0.7, 1.6, 1.6);
    rect('#FFFFFF70', ((y % 1) - 0.5) * width * 0.6, ((x % 1) - 0.5) * depth * 0.7, 1.2, 2);
  } else if (kind === 'car') {
    rect('#10151CC0', -0.2, 0, 3, 1.7);
    rect(color, -0.3, 0, 1.6, 1.7);
  }
  brush.restore();
};

const paintTree = (brush: Brush, { at, radius, shade }: Tree): void => {
  const side = radius * 3;
  brush.drawImage(CROWNS[shade], at.x - side / 2, at.y - side / 2, side, side);
};

/** Drops the features whose bounding box is outside the square at `origin`, plus OVERHANG. */
const cullFeatures = (features: Feature[], origin: XY, side: number): Feature[] =>
  features.filter(({ parts }) => {
    const points = parts.flat();
    const overlapsOnAxis = (axis: keyof XY): boolean =>
      points.some(point => point[axis] > origin[axis] - OVERHANG) &&
      points.some(point => point[axis] < origin[axis] + side + OVERHANG);
    return overlapsOnAxis('x') && overlapsOnAxis('y');
  });

/** `allFeatures` and `scenery` are those of the street tile that is, or holds, this tile. */
export const paintTile = (tile: TileId, allFeatures: Feature[], scenery?: Scenery): ImageBitmap => {
  const brush = createBrush(TILE_PIXELS);
  const across = 2 ** Math.max(0, tile.z - DATA_ZOOM);
  const side = EXTENT / across;
  const left = (tile.x % across) * side;
  const top = (tile.y % across) * side;
  const scale = TILE_PIXELS / side;
  const features = cullFeatures(allFeatures, { x: left, y: top }, side);

  let green: Brush['fillStyle'] = PARK;
  if (scenery) {
    brush.fillStyle = LAWN;
    brush.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  } else {
    brush.drawImage(TOWN_TEXTURE, 0, 0);
    green = brush.createPattern(PARK_TEXTURE, 'repeat')!;
    green.setTransform(new DOMMatrix().scale(1.5 / scale));
  }

  brush.setTransform(scale, 0, 0, scale, -left * scale, -top * scale);
  fillAreas(brush, features, { school: '#7A786A', park: green, cemetery: green, wood: green });
  fillAreas(brush, features, { grass: PARK, pitch: '#70864A', sand: '#C4B693' });
  fillAreas(brush, features, { parking: '#6F6F6D', aeroway: '#8E8D88' });
  mottle(brush, tile);
  fillAreas(brush, features, { water: PALETTES.satellite.water, building: '#B4B2AB' });

  const thinning = 1.6 ** Math.min(0, tile.z - DATA_ZOOM);
  strokeRoads(
    brush,
    features,
    () => SIDEWALK,
    width => (width + 4) * thinning,
  );
  strokeRoads(brush, features, roadColor, width => width * thinning * (scenery ? 1 : 0.5));

  const shows = ({ at: { x, y } }: { at: XY }): boolean =>
    Math.max(Math.abs(x - left - side / 2), Math.abs(y - top - side / 2)) < side / 2 + OVERHANG;
  scenery?.boxes
    .filter(box => shows(box) && Math.min(box.width, box.depth) * scale > 0.8)
    .forEach(box => paintBox(brush, box));
  scenery?.trees.filter(shows).forEach(tree => paintTree(brush, tree));

  brush.resetTransform();
  brush.drawImage(GRAIN, 0, 0);
  return brush.canvas.transferToImageBitmap();
};
