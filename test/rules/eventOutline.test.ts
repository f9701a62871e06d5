import { metersBetween, OUTLINE_MARGIN_METERS, outlineAround } from '@saturhaul/domain';
import { polygonContains } from 'd3-polygon';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

fc.configureGlobal({ seed: 20270612, numRuns: 200 });

const createPin = (north: number, east: number) => ({
  lat: 41.9 + north / 10_000,
  lng: -87.7 + east / 10_000,
});
const offsets = fc.integer({ min: -500, max: 500 });
const pinLists = fc.array(
  fc.tuple(offsets, offsets).map(([north, east]) => createPin(north, east)),
  { minLength: 1, maxLength: 60 },
);

const assertOutlineContainsPins = pins => {
  const outline = outlineAround(pins);
  const outsidePins = pins.filter(({ lat, lng }) => !polygonContains(outline, [lat, lng]));
  assert.deepEqual(outsidePins, []);
};

describe('outlineAround', () => {
  it('is empty without pins', () => {
    assert.deepEqual(outlineAround([]), []);
  });

  it('contains every pin', () => {
    fc.assert(fc.property(pinLists, assertOutlineContainsPins));
  });

  it('contains collinear pins', () => {
    assertOutlineContainsPins([createPin(0, 0), createPin(0, 50), createPin(0, 100)]);
  });

  it('contains identical pins', () => {
    assertOutlineContainsPins([createPin(0, 0), createPin(0, 0), createPin(0, 0)]);
  });

  it('keeps every vertex within the margin of a pin', () => {
    fc.assert(
      fc.property(pinLists, pins => {
        for (const [lat, lng] of outlineAround(pins)) {
          const nearestMeters = Math.min(...pins.map(pin => metersBetween(pin, { lat, lng })));
          assert.ok(nearestMeters < OUTLINE_MARGIN_METERS + 1, `nearestMeters is ${nearestMeters}`);
        }
      }),
    );
  });
});
