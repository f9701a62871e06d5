import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addDaysTo,
  type DwellPing,
  EMPTY_DWELL_MEMORY,
  type Fix,
  instantIn,
  metersBetween,
  MINUTE_MS,
  watchForDwells,
} from '@saturhaul/domain';
import fc from 'fast-check';
import { TODAY } from '../support/clock';
import { shifted } from '../support/points';

const ZONE = 'America/Chicago';
const SPOT = { lat: 41.9, lng: -87.7 };
const SEEDED = { seed: 612, numRuns: 200 };
const TRAVEL_SECONDS = 300;

/** Fixes of a phone that comes from the south, stays at the spot and goes on north. */
const visit = ({ minutes = 10, from = '09:00', date = TODAY, everySeconds = 5, speed = 10 }) => {
  const fixes: Fix[] = [];
  for (let time = -TRAVEL_SECONDS; time < minutes * 60 + TRAVEL_SECONDS; time += everySeconds) {
    const north = speed * (time < 0 ? time : Math.max(0, time - minutes * 60));
    const at = instantIn(ZONE, date, from) + time * 1000;
    fixes.push({ ...shifted(SPOT, north), accuracyMeters: 10, at });
  }
  return fixes;
};

const watch = (fixes: Fix[]) => {
  let memory = EMPTY_DWELL_MEMORY;
  const pings: DwellPing[] = [];
  for (const fix of fixes) {
    const next = watchForDwells(memory, fix, ZONE);
    pings.push(...next.pings);
    memory = next;
  }
  return pings;
};

const meters = (most: number) => fc.integer({ min: -most, max: most });
const badSignal = fc.record({
  everySeconds: fc.integer({ min: 1, max: 30 }),
  jitter: fc.array(fc.tuple(meters(14), meters(14)), { minLength: 23, maxLength: 60 }),
  jump: fc.record({ east: meters(3000), accuracyMeters: fc.constantFrom(10, 60, 1500) }),
  jumpEvery: fc.integer({ min: 7, max: 40 }),
});
type Signal = typeof badSignal extends fc.Arbitrary<infer Value> ? Value : never;

/** Every fix is up to 20 m off, and every minute or more one jumps far away. */
const noisyVisit = (trip: Parameters<typeof visit>[0], signal: Signal) => {
  const { everySeconds, jitter, jump, jumpEvery } = signal;
  const period = jumpEvery + Math.ceil(60 / everySeconds);
  return visit({ ...trip, everySeconds }).map((fix, index) =>
    index % period === 0
      ? { ...fix, ...shifted(fix, 0, jump.east), accuracyMeters: jump.accuracyMeters }
      : { ...fix, ...shifted(fix, ...jitter[index % jitter.length]) },
  );
};

const without = (fixes: Fix[], fromMinute: number, toMinute: number) =>
  fixes.filter(({ at }) => {
    const minute = (at - instantIn(ZONE, TODAY, '09:00')) / MINUTE_MS;
    return minute <= fromMinute || minute >= toMinute;
  });

describe('the dwell rule', () => {
  test('a stop of 3 to 20 minutes gives one ping, with only its place, time and length', () => {
    const [ping] = watch(visit({ everySeconds: 10 }));
    assert.deepEqual(ping, { ...SPOT, startedAt: '2027-06-12T14:00:00.000Z', minutes: 10 });
    const counts = [2.5, 3, 20, 21].map(
      minutes => watch(visit({ minutes, everySeconds: 10 })).length,
    );
    assert.deepEqual(counts, [0, 1, 1, 0]);
  });

  test('only stops between 07:00 and 16:00 count', () => {
    const counts = ['06:55', '07:01', '15:49', '15:55', '23:55'].map(
      from => watch(visit({ from })).length,
    );
    assert.deepEqual(counts, [0, 1, 1, 0, 0]);
  });

  test('a stop is found through jitter, jumps and a gap', () => {
    const stop = fc.tuple(fc.integer({ min: 5, max: 19 }), fc.boolean(), badSignal);
    fc.assert(
      fc.property(stop, ([minutes, pocketed, signal]) => {
        const fixes = noisyVisit({ minutes }, signal);
        const pings = watch(pocketed ? without(fixes, 1.5, minutes - 1.5) : fixes);
        assert.equal(pings.length, 1);
        assert.ok(metersBetween(pings[0], SPOT) <= 25);
        assert.ok(Math.abs(pings[0].minutes - minutes) <= 2);
      }),
      SEEDED,
    );
  });

  test('jitter and jumps make no stop out of a red light or a long visit', () => {
    const length = fc.oneof(fc.integer({ min: 0, max: 2 }), fc.integer({ min: 24, max: 90 }));
    fc.assert(
      fc.property(length, badSignal, (minutes, signal) => {
        assert.deepEqual(watch(noisyVisit({ minutes }, signal)), []);
      }),
      SEEDED,
    );
  });

  test('walking or driving past is no stop', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 30 }), badSignal, (speed, signal) => {
        assert.deepEqual(watch(noisyVisit({ minutes: 0, speed }, signal)), []);
      }),
      SEEDED,
    );
  });

  test('a long visit is not taken for a short one when the fixes end early', () => {
    fc.assert(
      fc.property(fc.integer({ min: 3, max: 20 }), badSignal, (seen, signal) => {
        assert.deepEqual(watch(without(noisyVisit({ minutes: 60 }, signal), seen, 61)), []);
      }),
      SEEDED,
    );
  });

  test('a stop counts when the app is next opened a drive away', () => {
    const atNextSale = visit({ from: '09:25', minutes: 1 })
      .filter(fix => fix.lat === SPOT.lat)
      .map(fix => ({ ...fix, ...shifted(fix, 7000) }));
    const pings = watch([...without(visit({}), 10, Infinity), ...atNextSale]);
    assert.deepEqual(
      pings.map(ping => ping.minutes),
      [10],
    );
  });

  test('an approximate location, which stands still, gives no ping', () => {
    assert.deepEqual(watch(visit({}).map(fix => ({ ...fix, accuracyMeters: 2000 }))), []);
  });

  test('fixes that come twice, or after the clock was set back, do no harm', () => {
    assert.equal(watch(visit({}).flatMap(fix => [fix, fix])).length, 1);
    assert.equal(watch([...visit({ from: '18:00', minutes: 0 }), ...visit({})]).length, 1);
  });
});

describe('frequent places', () => {
  const onDays = (...days: number[]) => days.flatMap(day => visit({ date: addDaysTo(TODAY, day) }));

  test('a place is frequent from the third day, however often it is seen on one', () => {
    assert.equal(watch(onDays(0, 1, 2, 3, 200)).length, 2);
    assert.equal(watch(['08:00', '09:00', '10:00'].flatMap(from => visit({ from }))).length, 3);
  });

  test('one long stay, at any hour, makes a place frequent', () => {
    assert.deepEqual(watch([...visit({ from: '19:00', minutes: 150 }), ...onDays(1)]), []);
  });

  test('a yearly sale at one house stays infrequent', () => {
    assert.equal(watch(onDays(0, 1, 365, 366)).length, 4);
  });
});
