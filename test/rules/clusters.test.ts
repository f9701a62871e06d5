import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { getVisibleClusters, indexSales, MAX_MARKERS } from '../../src/libs/utils/cluster.utils';

const CENTER = { lat: 41.9, lng: -87.7 };
const RUN_OPTIONS = { seed: 20270612, numRuns: 100 };

const offsets = fc.noBias(fc.integer({ min: -1000, max: 1000 }));
const sales = fc
  .sample(fc.tuple(offsets, offsets), { seed: 7, numRuns: 2000 })
  .map(([north, east], index) => ({
    id: `sale ${index}`,
    lat: CENTER.lat + north / 10_000,
    lng: CENTER.lng + east / 10_000,
  }));
const saleIndex = indexSales(sales);

const mapViews = fc
  .tuple(fc.integer({ min: 2, max: 900 }), fc.integer({ min: 320, max: 1400 }), fc.nat(26))
  .map(([span, width, stopCount]) => {
    const region = { ...CENTER, latSpan: (span / 1000) * 1.5, lngSpan: span / 1000 };
    const stopIds = sales.slice(0, stopCount).map(sale => sale.id);
    const clusters = getVisibleClusters(saleIndex, region, width, new Set(stopIds));
    const clusteredIds = clusters.flatMap(cluster => cluster.sales.map(sale => sale.id));
    return {
      region,
      markerCount: clusters.length + stopCount,
      shownIds: [...stopIds, ...clusteredIds],
    };
  });

it('mounts at most 150 markers for 2,000 sales', () => {
  fc.assert(
    fc.property(mapViews, ({ markerCount }) => markerCount <= MAX_MARKERS),
    RUN_OPTIONS,
  );
});

it('shows no sale or route stop twice', () => {
  fc.assert(
    fc.property(mapViews, ({ shownIds }) => new Set(shownIds).size === shownIds.length),
    RUN_OPTIONS,
  );
});

it('shows every sale inside the region', () => {
  fc.assert(
    fc.property(mapViews, ({ region, shownIds }) => {
      const shownIdSet = new Set(shownIds);
      const missingSales = sales.filter(
        ({ id, lat, lng }) =>
          Math.abs(lat - region.lat) <= region.latSpan / 2 &&
          Math.abs(lng - region.lng) <= region.lngSpan / 2 &&
          !shownIdSet.has(id),
      );
      assert.deepEqual(missingSales, []);
    }),
    RUN_OPTIONS,
  );
});
