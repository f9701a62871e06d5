import type { Point, Sale } from '@saturhaul/domain';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../../device/map';

export const MAX_MARKERS = 150;

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 42;
const MAX_ZOOM = 22;
/** Of the region's span, each way from its center, so that a short pan finds markers in place. */
const REACH = 0.6;

export type SaleIndex = Supercluster<{ sale: Sale }>;

/** One sale, or several that crowd each other. */
export interface Spot extends Point {
  key: string;
  sales: Sale[];
}

export const indexSales = (sales: readonly Sale[]): SaleIndex =>
  new Supercluster<{ sale: Sale }>({
    extent: TILE_SIZE,
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_ZOOM,
  }).load(
    sales.map(sale => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [sale.lng, sale.lat] },
      properties: { sale },
    })),
  );

/**
 * The spots in view, without the sales that are drawn apart. Those are taken out after clustering,
 * so that starring one sale moves no other marker.
 */
export const spotsInView = (
  index: SaleIndex,
  { lat, lng, latSpan, lngSpan }: MapRegion,
  mapWidth: number,
  apartIds: ReadonlySet<string>,
): Spot[] => {
  const featuresAt = (zoom: number): ReturnType<SaleIndex['getClusters']> =>
    index.getClusters(
      [lng - lngSpan * REACH, lat - latSpan * REACH, lng + lngSpan * REACH, lat + latSpan * REACH],
      zoom,
    );

  let zoom = Math.min(
    MAX_ZOOM,
    Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * lngSpan)) - 0.25),
  );
  let features = featuresAt(zoom);
  while (features.length + apartIds.size > MAX_MARKERS && zoom > 0) {
    features = featuresAt(--zoom);
  }

  return features.flatMap(({ properties, geometry: { coordinates } }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.sale)
        : [properties.sale];
    const sales = members.filter(sale => !apartIds.has(sale.id));
    return sales.length
      ? { key: members[0].id, lat: coordinates[1], lng: coordinates[0], sales }
      : [];
  });
};
