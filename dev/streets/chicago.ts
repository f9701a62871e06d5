import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromRoot } from '../paths';
import { decodeTile, type Feature } from './features';
import type { XY } from './mercator';

export interface DataTile extends XY {
  features(): Feature[];
}

const TILE_DIR = fromRoot('node_modules/@mapbox/mvt-fixtures/real-world/chicago');

/** Chicago's streets, © OpenStreetMap contributors. Each tile is decoded on first use. */
export const CHICAGO_TILES: DataTile[] = readdirSync(TILE_DIR)
  .sort()
  .map(name => {
    const [, x, y] = name.split(/[-.]/).map(Number);
    let decoded: Feature[] | undefined;
    return { x, y, features: () => (decoded ??= decodeTile(readFileSync(join(TILE_DIR, name)))) };
  });
