import fc from 'fast-check';
import assert from 'node:assert/strict';
import { it } from 'node:test';
import { indexSales, MAX_MARKERS, spotsInView } from '../../src/screens/Finder/map/cluster.utils';

const CENTER = { lat: 41.9, lng: -87.7 };
const offsets = fc.noBias(fc.integer({ min: -1000, max: 1000 }));
const sales = fc
  .sample(fc.tuple(offsets, offsets), { seed: 7, numRuns: 2000 })
  .map(([north, east], index) => ({
    id: `sale ${index}`,
    lat: CENTER.lat + north / 10_000,
    lng: CENTER.lng + east / 10_000,
  }));

it('shows each sale in view exactly once, in at most 150 markers, with stops apart', () => {
  const index = indexSales(sales);
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 900 }),
      fc.integer({ min: 320, max: 1400 }),
      fc.nat(26),
      (span, width, stopCount) => {
        const region = { ...CENTER, latSpan: (span / 1000) * 1.5, lngSpan: span / 1000 };
        const stopIds = new Set(sales.slice(0, stopCount).map(sale => sale.id));
        const spots = spotsInView(index, region, width, stopIds);
        const shownIds = [...stopIds, ...spots.flatMap(spot => spot.sales.map(sale => sale.id))];
        const shown = new Set(shownIds);

        assert.ok(spots.length + stopCount <= MAX_MARKERS);
        assert.equal(shown.size, shownIds.length);
        for (const { id, lat, lng } of sales) {
          assert.ok(
            shown.has(id) ||
              Math.abs(lat - region.lat) > region.latSpan / 2 ||
              Math.abs(lng - region.lng) > region.lngSpan / 2,
          );
        }
      },
    ),
    { seed: 20270612, numRuns: 150 },
  );
});
