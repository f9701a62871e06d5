import vtPbf from 'vt-pbf';
import { CHICAGO_TILES, type DataTile } from './chicago';
import { DATA_ZOOM, EXTENT, isInTile, POINT, type Feature, type TileId } from './features';
import { trafficIn } from './traffic';

export const TILE_SETS = ['streets', 'traffic'] as const;
type TileSet = (typeof TILE_SETS)[number];

const FEATURES: Record<TileSet, (tile: DataTile) => Feature[]> = {
  streets: tile => tile.features(),
  traffic: trafficIn,
};

/** The zoom at which a layer, or one class in it, first shows. Other layers are left out. */
const FIRST_ZOOM: Record<string, Record<string, number>> = {
  water: { any: 0 },
  landuse: { park: 9, cemetery: 10, wood: 10, any: 13 },
  aeroway: { any: 11 },
  building: { any: 13 },
  road: { motorway: 0, trunk: 8, primary: 9, secondary: 9, tertiary: 10, street: 11, any: 12 },
  road_label: { primary: 11, secondary: 12, any: 13 },
  place_label: { any: 10 },
  poi_label: { any: 13 },
  traffic: { motorway: 0, trunk: 8, primary: 9, any: 11 },
};

const showsAt = (zoom: number, { layer, properties }: Feature): boolean =>
  zoom >= (FIRST_ZOOM[layer]?.[String(properties.class)] ?? FIRST_ZOOM[layer]?.any ?? Infinity);

// MapLibre zooms in past a tile's level but never out, so farther tiles are merged from near ones.
const mergedFeatures = (set: TileSet, { z, x, y }: TileId): Feature[] => {
  const across = 2 ** (DATA_ZOOM - z);
  return CHICAGO_TILES.filter(
    tile => Math.floor(tile.x / across) === x && Math.floor(tile.y / across) === y,
  ).flatMap(tile =>
    FEATURES[set](tile)
      .filter(feature => showsAt(z, feature))
      .filter(({ type, parts }) => type !== POINT || isInTile(parts[0][0]))
      .map(feature => ({
        ...feature,
        parts: feature.parts.map(part =>
          part.map(point => ({
            x: Math.round(((tile.x % across) * EXTENT + point.x) / across),
            y: Math.round(((tile.y % across) * EXTENT + point.y) / across),
          })),
        ),
      })),
  );
};

const encode = (features: Feature[]): Buffer => {
  const layers = Object.keys(FIRST_ZOOM).flatMap(name => {
    const own = features.filter(({ layer }) => layer === name);
    const feature = (index: number): object => ({
      ...own[index],
      loadGeometry: () => own[index].parts,
    });
    const layer = { name, version: 2, extent: EXTENT, length: own.length, feature };
    return own.length > 0 ? [[name, layer]] : [];
  });
  return Buffer.from(vtPbf.fromVectorTileJs({ layers: Object.fromEntries(layers) }));
};

const encoded = new Map<string, Buffer>();

/** A vector tile of zoom DATA_ZOOM or less, which is empty outside Chicago. */
export const vectorTile = (set: TileSet, id: TileId): Buffer => {
  const key = [set, id.z, id.x, id.y].join('/');
  const tile = encoded.get(key) ?? encode(mergedFeatures(set, id));
  if (tile.length > 0) {
    encoded.set(key, tile);
  }
  return tile;
};
