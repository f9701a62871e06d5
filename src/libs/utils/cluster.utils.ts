import type { Point, Sale } from '@saturhaul/domain';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../device/map';

export const MAX_MARKERS = 150;

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 34;
const MAX_ZOOM = 22;
/** A visible sale can belong to a cluster whose center lies this many points outside the region. */
const QUERY_MARGIN = 2 * CLUSTER_RADIUS;

export type SaleIndex = Supercluster<{ sale: Sale }>;

/** One sale, or several whose markers would overlap. */
export interface SaleCluster extends Point {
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

const queryFeatures = (
  index: SaleIndex,
  { lat, lng, latSpan, lngSpan }: MapRegion,
  zoom: number,
): ReturnType<SaleIndex['getClusters']> => {
  const marginDegrees = (360 * QUERY_MARGIN) / (TILE_SIZE * 2 ** zoom);
  const latOffset = latSpan / 2 + marginDegrees;
  const lngOffset = lngSpan / 2 + marginDegrees;
  return index.getClusters(
    [lng - lngOffset, lat - latOffset, lng + lngOffset, lat + latOffset],
    zoom,
  );
};

/**
 * Returns the clusters in `region`. `excludedIds` are removed after clustering, so that starring
 * one sale moves no other marker, and they count toward MAX_MARKERS.
 */
export const getVisibleClusters = (
  index: SaleIndex,
  region: MapRegion,
  mapWidth: number,
  excludedIds: ReadonlySet<string>,
): SaleCluster[] => {
  let zoom = Math.min(
    MAX_ZOOM,
    Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * region.lngSpan)) - 0.25),
  );
  let features = queryFeatures(index, region, zoom);
  while (features.length + excludedIds.size > MAX_MARKERS && zoom > 0) {
    zoom -= 1;
    features = queryFeatures(index, region, zoom);
  }

  return features.flatMap(({ properties, geometry: { coordinates } }) => {
    const members =
      'cluster_id' in properties
        ? index.getLeaves(properties.cluster_id, Infinity).map(leaf => leaf.properties.sale)
        : [properties.sale];
    const sales = members.filter(sale => !excludedIds.has(sale.id));
    return sales.length
      ? { key: members[0].id, lat: coordinates[1], lng: coordinates[0], sales }
      : [];
  });
};
