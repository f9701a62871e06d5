import { DATA_ZOOM, decodeTile, type Feature, type TileId } from '../../../streets/features';
import { paintTile } from './paint';
import { planScenery, type Scenery } from './scenery';

interface Land {
  features: Feature[];
  scenery?: Scenery;
}

/** Below this zoom a roof is under two pixels wide, so a much cheaper texture replaces the scenery. */
const MIN_SCENERY_ZOOM = 15;

const lands = new Map<string, Promise<Land>>();

const fetchLand = async (url: string): Promise<Land> => ({
  features: decodeTile(new Uint8Array(await (await fetch(url)).arrayBuffer())),
});

const paint = async (tile: TileId): Promise<ImageBitmap> => {
  const z = Math.min(tile.z, DATA_ZOOM);
  const [x, y] = [tile.x, tile.y].map(index => Math.floor(index / 2 ** (tile.z - z)));
  const url = `/dev/tiles/streets/${z}/${x}/${y}`;
  const loading = lands.get(url) ?? fetchLand(url);
  lands.set(url, loading);
  const land = await loading;
  if (tile.z >= MIN_SCENERY_ZOOM) {
    land.scenery ??= planScenery(land.features, x * y);
    return paintTile(tile, land.features, land.scenery);
  }
  return paintTile(tile, land.features);
};

globalThis.onmessage = ({ data, ports: [port] }: MessageEvent<TileId>) =>
  paint(data).then(
    picture => port.postMessage(picture, [picture]),
    error => port.postMessage(error),
  );
