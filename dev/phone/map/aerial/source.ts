import type { AddProtocolAction, RasterSourceSpecification } from 'maplibre-gl';

export const AERIAL_PROTOCOL = 'aerial';

export const AERIAL_SOURCE: RasterSourceSpecification = {
  type: 'raster',
  tiles: [`${AERIAL_PROTOCOL}://{z}/{x}/{y}`],
  tileSize: 256,
  maxzoom: 19,
};

const painter = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });

export const loadAerialTile: AddProtocolAction = ({ url }) =>
  new Promise((resolve, reject) => {
    const [z, x, y] = url.split('/').slice(-3).map(Number);
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => {
      port1.close();
      return data instanceof Error ? reject(data) : resolve({ data });
    };
    painter.postMessage({ z, x, y }, [port2]);
  });
