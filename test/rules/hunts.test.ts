import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  appendFix,
  binVisits,
  downsampleTrack,
  HUNT_IDLE_TIMEOUT_MS,
  huntSegmentSchema,
  MAX_TRACK_POINTS,
  mergeSegments,
  MINUTE_MS,
  NO_SEGMENTS,
  pathMeters,
  summarizeHunt,
} from '@saturhaul/domain';
import fc from 'fast-check';
import { START, TODAY } from '../support/clock';
import { shifted } from '../support/points';

const ORIGIN = { lat: 41.9, lng: -87.7 };
const SEEDED = { seed: 409, numRuns: 200 };
const EMPTY_SEGMENT = { startedAt: START, endedAt: START, track: [] };
const METERS_PER_MINUTE = 500;

const createFix = (northMeters: number, elapsedMs: number, accuracyMeters = 10) => ({
  ...shifted(ORIGIN, northMeters),
  accuracyMeters,
  at: START + elapsedMs,
});

/** The part of one northbound drive from `startMinute` to `startMinute + minutes`. */
const createSegment = (startMinute: number, minutes: number) => {
  const track = Array.from({ length: minutes + 1 }, (_, index) =>
    createFix((startMinute + index) * METERS_PER_MINUTE, (startMinute + index) * MINUTE_MS),
  );
  return { startedAt: track[0].at, endedAt: track[minutes].at, track };
};

const createVisit = (northMeters: number, minute: number) => ({
  point: shifted(ORIGIN, northMeters),
  at: START + minute * MINUTE_MS,
});

const assertWithin = (actual: number, expected: number, tolerance: number) =>
  assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected}, got ${actual}`);

describe('appendFix', () => {
  test('any sequence of fixes gives a segment that the API accepts', () => {
    const fixArguments = fc.tuple(
      fc.integer({ min: -5000, max: 5000 }),
      fc.integer({ min: -10 * MINUTE_MS, max: 120 * MINUTE_MS }),
      fc.integer({ min: -1, max: 100 }),
    );
    fc.assert(
      fc.property(fc.array(fixArguments, { maxLength: 60, size: 'max' }), argumentLists => {
        const fixes = argumentLists.map(args => createFix(...args));
        assert.ok(huntSegmentSchema.safeParse(fixes.reduce(appendFix, EMPTY_SEGMENT)).success);
      }),
      SEEDED,
    );
  });

  test('jitter of up to 35 m adds no distance', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -35, max: 35 }), { minLength: 2 }), offsets => {
        const fixes = offsets.map((meters, index) => createFix(meters, index * 3000));
        assert.equal(fixes.reduce(appendFix, EMPTY_SEGMENT).track.length, 1);
      }),
      SEEDED,
    );
  });

  for (const [description, fix] of Object.entries({
    'from before the segment started': createFix(0, -1),
    'after the idle timeout': createFix(0, HUNT_IDLE_TIMEOUT_MS),
    'with an accuracy of 2 km': createFix(0, 1000, 2000),
  })) {
    test(`ignores a fix ${description}`, () => {
      assert.equal(appendFix(EMPTY_SEGMENT, fix), EMPTY_SEGMENT);
    });
  }

  test('a long drive stays within MAX_TRACK_POINTS and keeps its length', () => {
    const fixes = Array.from({ length: 5001 }, (_, index) => createFix(index * 100, index * 5000));
    const { track } = fixes.reduce(appendFix, EMPTY_SEGMENT);
    assert.ok(track.length <= MAX_TRACK_POINTS);
    assertWithin(pathMeters(track), 500_000, 2);
  });
});

test('downsampleTrack returns distinct points in order, including both ends', () => {
  const size = fc.integer({ min: 2, max: 500 });
  fc.assert(
    fc.property(size, size, (length, maxPoints) => {
      const sample = downsampleTrack([...Array(length).keys()], maxPoints);
      assert.equal(sample.length, Math.min(length, maxPoints));
      assert.deepEqual([sample[0], sample.at(-1)], [0, length - 1]);
      assert.ok(sample.slice(1).every((value, index) => value > sample[index]));
    }),
    SEEDED,
  );
});

test('mergeSegments counts each minute of a drive once, however the recordings overlap', () => {
  const range = fc.tuple(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 1, max: 30 }));
  fc.assert(
    fc.property(fc.array(range, { maxLength: 6 }), ranges => {
      const recordedMinutes = new Set(
        ranges.flatMap(([start, length]) => Array.from({ length }, (_, index) => start + index)),
      );
      const segments = ranges.map(([start, length]) => createSegment(start, length));
      const hunt = summarizeHunt(TODAY, mergeSegments(segments), []);
      assert.equal(hunt.minutes, recordedMinutes.size);
      assertWithin(hunt.km * 1000, recordedMinutes.size * METERS_PER_MINUTE, 1);
    }),
    SEEDED,
  );
});

describe('summarizeHunt', () => {
  test('measures the path between visits in check-off order', () => {
    const visits = [createVisit(0, 0), createVisit(1000, 20), createVisit(3000, 10)];
    assert.equal(summarizeHunt(TODAY, NO_SEGMENTS, visits).km, 5);
  });

  test('uses the track when it is longer than the path between visits', () => {
    const visits = [createVisit(0, 0), createVisit(1000, 10)];
    assert.equal(summarizeHunt(TODAY, mergeSegments([createSegment(0, 10)]), visits).km, 5);
  });

  test('excludes a gap between visits that reaches the idle timeout', () => {
    const visits = [0, 20, 80, 95].map(minute => createVisit(0, minute));
    assert.equal(summarizeHunt(TODAY, NO_SEGMENTS, visits).minutes, 35);
  });
});

describe('binVisits', () => {
  test('counts each visit exactly once', () => {
    const offset = fc.integer({ min: -5000, max: 5000 });
    fc.assert(
      fc.property(fc.array(fc.tuple(offset, offset), { maxLength: 100, size: 'max' }), offsets => {
        const visits = offsets.map(([north, east]) => shifted(ORIGIN, north, east));
        const total = binVisits(visits, 0.02).reduce((sum, bin) => sum + bin.visitCount, 0);
        assert.equal(total, visits.length);
      }),
      SEEDED,
    );
  });

  test('positions a bin at the centroid of its visits', () => {
    const visits = [
      { lat: 41.25, lng: -87.25 },
      { lat: 41.75, lng: -87.75 },
    ];
    assert.deepEqual(binVisits(visits, 1), [{ lat: 41.5, lng: -87.5, visitCount: 2 }]);
  });
});
