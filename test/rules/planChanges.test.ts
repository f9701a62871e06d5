import {
  applyMarkChange,
  applyOptimize,
  applyRouteChange,
  EMPTY_PLAN,
  HOUR_MS,
  markOf,
  pathMeters,
  type Plan,
  routeOf,
  type Sale,
  toIso,
} from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { START, TODAY, TOMORROW } from '../support/clock';
import { shifted } from '../support/points';

const ORIGIN = { lat: 41.9, lng: -87.7 };
/** Sales `a` to `z` lie in a line north of ORIGIN, in that order, and are open on both days. */
const SALE_IDS = [...'abcdefghijklmnopqrstuvwxyz'];
const SALES = Object.fromEntries(
  SALE_IDS.map((id, index) => {
    const days = [TODAY, TOMORROW].map(date => ({ date, start: '08:00', end: '16:00' }));
    const point = shifted(ORIGIN, (index + 1) * 100);
    return [id, { id, ...point, days, timeZone: 'America/Chicago' } as Sale];
  }),
);
const CONTEXT = { now: START, premium: false, saleOf: (id): Sale | undefined => SALES[id] };
const PREMIUM_CONTEXT = { ...CONTEXT, premium: true };
const CONTEXT_WITHOUT_A = { ...CONTEXT, saleOf: id => (id === 'a' ? undefined : SALES[id]) };

const EARLIER = toIso(START - 2000);
const LATER = toIso(START - 1000);

const changeMark = (plan, saleId, change, context = CONTEXT) =>
  applyMarkChange(plan, saleId, change, context);
const changeRoute = (plan, change, context = CONTEXT) =>
  applyRouteChange(plan, TODAY, change, context);
const optimizeRoute = (plan, context = CONTEXT) =>
  applyOptimize(plan, { date: TODAY, start: ORIGIN }, context);
const createPlan = stopIds =>
  changeRoute(EMPTY_PLAN, { stopIds, changedAt: toIso(START - HOUR_MS) });
const getMark = (plan, saleId) => markOf(plan, 'user', saleId);
const getRoute = (plan, date = TODAY, context = CONTEXT) => routeOf(plan, 'user', date, context);

describe('applyMarkChange', () => {
  it('appends a starred sale to the route', () => {
    const plan = changeMark(createPlan(['b']), 'a', { starred: true });
    assert.deepEqual(getRoute(plan).stopIds, ['b', 'a']);
  });

  it("stars the next open day once today's hours have ended", () => {
    const context = { ...CONTEXT, now: START + 8 * HOUR_MS };
    const plan = changeMark(EMPTY_PLAN, 'a', { starred: true }, context);
    assert.deepEqual(Object.keys(plan.routes), [TOMORROW]);
  });

  it("keeps a check-off on its own day's route", () => {
    let plan = changeMark(createPlan(['a']), 'a', { starred: true, date: TOMORROW });
    plan = changeMark(plan, 'a', { visitedAt: LATER, date: TODAY });
    assert.deepEqual(getRoute(plan, TODAY).visitedStopIds, ['a']);
    assert.deepEqual(getRoute(plan, TOMORROW).visitedStopIds, []);
  });

  it('unstars every day when the change has no date', () => {
    const plan = changeMark(createPlan(['a']), 'a', { starred: true, date: TOMORROW });
    assert.equal(getMark(changeMark(plan, 'a', { starred: false }), 'a').starred, false);
  });

  it('keeps the later value when an earlier change arrives last', () => {
    let plan = changeMark(EMPTY_PLAN, 'a', { note: 'later', changedAt: LATER });
    plan = changeMark(plan, 'a', { note: 'earlier', changedAt: EARLIER });
    assert.equal(getMark(plan, 'a').note, 'later');
  });

  it('merges changes to different fields', () => {
    let plan = changeMark(EMPTY_PLAN, 'a', { note: 'lamp', changedAt: LATER });
    plan = changeMark(plan, 'a', { color: 3, changedAt: EARLIER });
    const { note, color } = getMark(plan, 'a');
    assert.deepEqual({ note, color }, { note: 'lamp', color: 3 });
  });

  it('clamps a future changedAt to now', () => {
    let plan = changeMark(EMPTY_PLAN, 'a', { note: 'future', changedAt: toIso(START + HOUR_MS) });
    plan = changeMark(plan, 'a', { note: 'next' }, { ...CONTEXT, now: START + 1 });
    assert.equal(getMark(plan, 'a').note, 'next');
  });

  it('accepts a check-off for a stop whose sale was deleted', () => {
    const plan = changeMark(
      createPlan(['a']),
      'a',
      { visitedAt: LATER, date: TODAY },
      CONTEXT_WITHOUT_A,
    );
    assert.equal(getMark(plan, 'a').visitedAt, LATER);
  });

  it('gives the same marks for any delivery order, with duplicates', () => {
    const fieldsArbitrary = fc.oneof(
      fc.record({ starred: fc.boolean(), date: fc.constantFrom(TODAY, TOMORROW) }),
      fc.record({
        visitedAt: fc.constantFrom(EARLIER, null),
        date: fc.constantFrom(TODAY, TOMORROW),
      }),
      fc.record({ note: fc.string() }),
      fc.record({ color: fc.option(fc.nat(7)) }),
      fc.record({ hidden: fc.boolean() }),
    );
    const deliveriesArbitrary = fc
      .array(fieldsArbitrary, { maxLength: 20 })
      .map(changes =>
        changes.map((fields, index) => ({ ...fields, changedAt: toIso(START - 100 + index) })),
      )
      .chain(changes =>
        fc.tuple(
          fc.constant(changes),
          fc.shuffledSubarray([...changes, ...changes], { minLength: 2 * changes.length }),
        ),
      );
    const applyChanges = changes =>
      changes.reduce((plan: Plan, change) => changeMark(plan, 'a', change), EMPTY_PLAN);

    fc.assert(
      fc.property(deliveriesArbitrary, ([ordered, shuffled]) => {
        assert.deepEqual(applyChanges(shuffled), applyChanges(ordered));
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});

describe('applyRouteChange', () => {
  it('puts stops that are missing from stopIds last', () => {
    const plan = changeRoute(createPlan(['a', 'b', 'c']), { stopIds: ['d', 'c'] });
    assert.deepEqual(getRoute(plan).stopIds, ['d', 'c', 'a', 'b']);
  });

  it('adds no stop when orderOnly is set', () => {
    const plan = changeRoute(createPlan(['a', 'b']), { stopIds: ['c', 'b', 'a'], orderOnly: true });
    assert.deepEqual(getRoute(plan).stopIds, ['b', 'a']);
  });

  it('does not restore a stop that was unstarred later', () => {
    let plan = changeMark(createPlan(['a', 'b']), 'a', { starred: false, changedAt: LATER });
    plan = changeRoute(plan, { stopIds: ['b', 'a'], changedAt: EARLIER });
    assert.deepEqual(getRoute(plan).stopIds, ['b']);
  });

  it('keeps the later order when an earlier one arrives last', () => {
    let plan = changeRoute(createPlan(['a', 'b', 'c']), {
      stopIds: ['c', 'b', 'a'],
      changedAt: LATER,
    });
    plan = changeRoute(plan, { stopIds: ['b', 'a', 'c'], changedAt: EARLIER });
    assert.deepEqual(getRoute(plan).stopIds, ['c', 'b', 'a']);
  });

  it('accepts an order that lists a deleted stop', () => {
    const plan = changeRoute(
      createPlan(['a', 'b', 'c']),
      { stopIds: ['c', 'a', 'b'] },
      CONTEXT_WITHOUT_A,
    );
    assert.deepEqual(getRoute(plan, TODAY, CONTEXT_WITHOUT_A).stopIds, ['c', 'b']);
  });

  it('does not count a deleted stop toward the limit of 25', () => {
    const plan = changeRoute(
      createPlan(SALE_IDS.slice(0, 25)),
      { stopIds: ['z'] },
      CONTEXT_WITHOUT_A,
    );
    assert.equal(getRoute(plan, TODAY, CONTEXT_WITHOUT_A).stopIds[0], 'z');
  });
});

describe('applyOptimize', () => {
  it('keeps a visited stop at its index', () => {
    const plan = changeMark(createPlan(['c', 'z', 'b', 'a']), 'z', { visitedAt: LATER });
    assert.deepEqual(getRoute(optimizeRoute(plan)).stopIds, ['a', 'z', 'b', 'c']);
  });

  it('counts only unvisited stops toward the free limit of 10', () => {
    const plan = changeMark(createPlan(SALE_IDS.slice(0, 11)), 'a', { visitedAt: LATER });
    assert.equal(getRoute(optimizeRoute(plan)).optimizedAt, toIso(START));
  });

  it('sets an optimizedAt that a new stop clears', () => {
    const plan = changeMark(optimizeRoute(createPlan(['b', 'a'])), 'c', { starred: true });
    assert.equal(getRoute(plan).optimizedAt, null);
  });

  it('keeps the same stops and never lengthens the route', () => {
    const measureRoute = stopIds => pathMeters([ORIGIN, ...stopIds.map(id => SALES[id])]);
    fc.assert(
      fc.property(fc.shuffledSubarray(SALE_IDS, { maxLength: 25 }), manualIds => {
        const { stopIds } = getRoute(optimizeRoute(createPlan(manualIds), PREMIUM_CONTEXT));
        assert.deepEqual([...stopIds].sort(), [...manualIds].sort());
        assert.ok(measureRoute(stopIds) <= measureRoute(manualIds));
      }),
      { seed: 2, numRuns: 50 },
    );
  });
});
