import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  MAX_SEARCH_RESULTS,
  METERS_PER_DEGREE,
  METERS_PER_MILE,
  metersBetween,
  searchResultSchema,
  snapToGrid,
} from '@saturhaul/domain';
import { createDetectedSale, createSales } from '@saturhaul/server';
import fc from 'fast-check';
import geohash from 'ngeohash';
import {
  assertRefused,
  CHICAGO,
  saleDay,
  saleInput,
  START,
  startBackend,
  TODAY,
  TOMORROW,
} from '../support';

const backend = await startBackend();
const { guest, clock, db, services } = backend;
const seller = await backend.signIn();
const subscriber = await backend.signInPremium();
after(backend.close);
beforeEach(async () => {
  clock.set(START);
  await db.deleteFrom('sales').execute();
});

const milesNorth = miles => ({ lat: CHICAGO.lat + (miles * METERS_PER_MILE) / METERS_PER_DEGREE });
const store = sales => createSales(services, seller.user.id, sales.map(saleInput));
const titles = async (client, query?) =>
  searchResultSchema.parse((await client.search(query)).body).sales.map(({ title }) => title);

test("a search gives the day's sales in range, nearest first", async () => {
  await store([
    { title: 'edge', ...milesNorth(24.99) },
    { title: 'beyond', ...milesNorth(25.01) },
    { title: 'near', ...milesNorth(-1), days: [saleDay(TODAY), saleDay(TOMORROW)] },
    { title: 'sunday', days: [saleDay(TOMORROW)] },
  ]);
  assert.deepEqual(await titles(guest), ['near', 'edge']);
  assert.deepEqual(await titles(guest, { radiusMi: 2, date: TOMORROW }), ['sunday', 'near']);
  assert.deepEqual(await titles(subscriber, { radiusMi: 100 }), ['near', 'edge', 'beyond']);
});

test('free searches stop at 25 miles and tomorrow, also once premium lapses', async () => {
  const lapsed = await backend.signIn();
  await backend.setPremium(lapsed.user.id, START);
  for (const query of [{ radiusMi: 25.1 }, { date: '2027-06-14' }, { date: '2027-06-11' }]) {
    assertRefused(await guest.search(query), 402, { code: 'premium_required' });
    assertRefused(await lapsed.search(query), 402, { code: 'premium_required' });
    assert.equal((await subscriber.search(query)).status, 200);
  }
});

test('"today" is the date at the center of the search', async () => {
  const auckland = { lat: -36.85, lng: 174.76 };
  await store([{ title: 'sunday there', ...auckland, days: [saleDay(TOMORROW)] }]);
  assert.deepEqual(await titles(guest, auckland), ['sunday there']);
  assert.equal((await guest.search({ ...auckland, date: '2027-06-14' })).status, 200);
  assertRefused(await guest.search({ ...auckland, date: TODAY }), 402);
});

test('a keyword ignores case, accents and the kind of apostrophe; % and _ are plain', async () => {
  await store([
    { title: 'CRIB and Café table', description: '' },
    { title: 'Moving', description: 'Kid’s bikes, 50% off' },
  ]);
  for (const [q, found] of [
    ['crib', ['CRIB and Café table']],
    [' cafe ', ['CRIB and Café table']],
    ["kid's", ['Moving']],
    ['%', ['Moving']],
    ['_', []],
    ['moving kid', []],
    ["' or true --", []],
  ]) {
    assert.deepEqual(await titles(guest, { q }), found);
  }
});

test('private, draft and unreleased sales stay out until 10:00 in their own zone', async () => {
  const denver = { lat: 39.74, lng: -104.99 };
  await store([
    { title: 'private', ...denver, visibility: 'private' },
    { title: 'held', ...denver, visibility: 'release10am' },
    { title: 'draft', lat: null, lng: null },
  ]);
  clock.set(`${TODAY}T09:59:59.999-06:00`);
  assert.deepEqual(await titles(subscriber, denver), []);
  assert.deepEqual((await titles(seller, denver)).sort(), ['held', 'private']);
  clock.advance(1);
  assert.deepEqual(await titles(guest, denver), ['held']);
});

test('an ended sale drops out of searches and still opens', async () => {
  const [{ id }] = await store([{ title: 'open' }]);
  clock.set(`${TODAY}T16:00:00-05:00`);
  assert.deepEqual(await titles(guest), ['open']);
  clock.advance(1);
  assert.deepEqual(await titles(seller), []);
  assert.equal((await guest.ok('GET', `/sales/${id}`)).status, 'ended');
});

test('a blocked author is left out for the one who blocked', async () => {
  const shopper = await backend.signIn();
  await store([{ title: 'blocked' }]);
  await subscriber.postSale({ title: 'other', ...milesNorth(1) });
  await db
    .insertInto('blocks')
    .values({ userId: shopper.user.id, authorId: seller.user.id, createdAt: new Date(START) })
    .execute();
  assert.deepEqual(await titles(shopper), ['other']);
  assert.deepEqual(await titles(subscriber), ['blocked', 'other']);
});

test("a detected sale's range, order and geohash come from the point that the viewer sees", async () => {
  const rounded = snapToGrid(CHICAGO);
  const exact = { lat: rounded.lat + 0.0012, lng: rounded.lng };
  await createDetectedSale(services, saleInput({ title: 'detected', ...exact }));
  await store([{ title: 'between', ...rounded, lat: rounded.lat + 0.0006 }]);

  assert.deepEqual(await titles(guest, exact), ['between', 'detected']);
  assert.deepEqual(await titles(subscriber, exact), ['detected', 'between']);
  assert.deepEqual(await titles(guest, { ...exact, radiusMi: 0.01 }), []);
  assert.deepEqual(await titles(subscriber, { ...exact, radiusMi: 0.01 }), ['detected']);

  const [sale] = (await guest.search({ ...rounded, radiusMi: 0.01 })).body.sales;
  assert.deepEqual([sale.lat, sale.lng, sale.approximate], [rounded.lat, rounded.lng, true]);
  assert.equal(sale.geohash, geohash.encode(rounded.lat, rounded.lng));
  assert.doesNotMatch(sale.address, /Augusta/);
});

test('results match plain geometry anywhere, across the antimeridian and at a pole', async () => {
  const offset = fc.integer({ min: -1500, max: 1500 }).map(thousandths => thousandths / 1000);
  const around = ({ lat, lng }) =>
    fc.noBias(fc.tuple(offset, offset)).map(([north, east]) => ({
      lat: Math.min(90, lat + north),
      lng: ((lng + east * (lat > 80 ? 100 : 1) + 540) % 360) - 180,
    }));
  const date = '2027-06-20';

  for (const hub of [CHICAGO, { lat: -17, lng: 180 }, { lat: 0, lng: 0 }, { lat: 88.4, lng: 0 }]) {
    const points = fc.sample(around(hub), { seed: 1, numRuns: 60 });
    const sales = points.map((point, index) => ({
      ...point,
      title: `${index}`,
      days: [saleDay(date)],
    }));
    await store(sales);
    await fc.assert(
      fc.asyncProperty(around(hub), fc.integer({ min: 20, max: 100 }), async (center, radiusMi) => {
        const expected = sales
          .filter(sale => metersBetween(center, sale) <= radiusMi * METERS_PER_MILE)
          .sort((a, b) => metersBetween(center, a) - metersBetween(center, b));
        assert.deepEqual(
          await titles(subscriber, { ...center, radiusMi, date }),
          expected.map(({ title }) => title),
        );
      }),
      { seed: 2, numRuns: 25 },
    );
  }
});

test("a sale whose coordinates are almost zero doesn't break a search at zero", async () => {
  await store([{ title: 'Null Island', lat: 1e-200, lng: Number.MIN_VALUE }]);
  assert.deepEqual(await titles(guest, { lat: 0, lng: 0 }), ['Null Island']);
});

test('a capped result holds the nearest and says so, counting only what the viewer sees', async () => {
  await store(Array.from({ length: MAX_SEARCH_RESULTS }, (_, index) => milesNorth(index / 1000)));
  await store([{ title: 'farthest', visibility: 'private', ...milesNorth(10) }]);

  const { body, headers } = await guest.search();
  assert.deepEqual([body.sales.length, body.truncated], [MAX_SEARCH_RESULTS, false]);
  assert.match(headers.get('content-encoding'), /gzip|br/);
  const capped = (await seller.search()).body;
  assert.deepEqual([capped.sales.length, capped.truncated], [MAX_SEARCH_RESULTS, true]);
  assert.ok(capped.sales.every(({ title }) => title !== 'farthest'));
});

test('a bad query names its field', async () => {
  for (const query of [
    { lat: '' },
    { lat: 'north' },
    { lng: 181 },
    { radiusMi: 0 },
    { radiusMi: 101 },
    { date: '2027-02-30' },
    { q: 'a\0b' },
    { q: 'x'.repeat(61) },
  ]) {
    assertRefused(await subscriber.search(query), 400, { field: Object.keys(query)[0] });
  }
});
