import { orderStops, pathMeters } from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { provenShortestMeters } from '../support/exactRoute';
import { optimizedMeters, seededRoutes } from '../support/routeShapes';
import recordedRoutes from './fixtures/route-cases.json';

const TOLERANCE_METERS = 0.01;

// A coarse grid, so that shared addresses, collinear stops and ties are frequent.
const pointArbitrary = fc
  .tuple(fc.nat(12), fc.nat(12))
  .map(([row, column]) => ({ lat: 41.9 + row / 500, lng: -87.7 + column / 500 }));

const assertSameLength = (actualMeters, expectedMeters, name = '') =>
  assert.ok(
    Math.abs(actualMeters - expectedMeters) < TOLERANCE_METERS,
    `Route ${name} is ${actualMeters} m, expected ${expectedMeters} m.`,
  );

const listPermutations = items =>
  items.length === 0
    ? [[]]
    : items.flatMap((item, index) =>
        listPermutations(items.toSpliced(index, 1)).map(rest => [item, ...rest]),
      );

test('finds the proven shortest path of all 60 recorded routes', () => {
  assert.equal(recordedRoutes.length, 60);
  for (const route of recordedRoutes) {
    assertSameLength(optimizedMeters(route), route.optimalMeters, route.name);
  }
});

test('matches an integer programming solver on generated 25-stop routes', () => {
  for (const route of seededRoutes(1, 25)) {
    assertSameLength(optimizedMeters(route), provenShortestMeters(route), route.name);
  }
});

test('matches brute force on up to 6 stops', () => {
  fc.assert(
    fc.property(pointArbitrary, fc.array(pointArbitrary, { maxLength: 6 }), (start, stops) => {
      const lengths = listPermutations(stops).map(order => pathMeters([start, ...order]));
      assertSameLength(optimizedMeters({ start, stops }), Math.min(...lengths));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('returns each index exactly once', () => {
  const stopsArbitrary = fc.array(pointArbitrary, { maxLength: 25, size: 'max' });
  fc.assert(
    fc.property(pointArbitrary, stopsArbitrary, (start, stops) => {
      const sortedIndices = orderStops(start, stops).sort((a, b) => a - b);
      assert.deepEqual(sortedIndices, [...stops.keys()]);
    }),
    { seed: 2, numRuns: 200 },
  );
});

test('returns the same order for the same input', () => {
  for (const { start, stops } of seededRoutes(2, 25)) {
    assert.deepEqual(orderStops(start, stops), orderStops(start, stops));
  }
});

test('measures across the antimeridian', () => {
  const stops = [-179.7, 179.9, -179.9].map(lng => ({ lat: 52, lng }));
  assert.deepEqual(orderStops({ lat: 52, lng: 179.7 }, stops), [1, 2, 0]);
});
