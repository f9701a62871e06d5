import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, describe, test } from 'node:test';
import {
  DAY_MS,
  HOUR_MS,
  MAX_TRACK_POINTS,
  metersBetween,
  MINUTE_MS,
  snapToGrid,
  toIso,
} from '@saturhaul/domain';
import { assertRefused, CHICAGO, saleDay, START, startBackend, TODAY, TOMORROW } from '../support';
import { gatherAt } from '../support/dwell';
import { shifted } from '../support/points';
import { postSalesInLine, putCheckOff } from '../support/saleDay';

const TWO_DAY_SALE = { days: [saleDay(TODAY), saleDay(TOMORROW)] };

let backend, seller, shopper;

before(async () => {
  backend = await startBackend();
});
after(() => backend.close());

const resetAccounts = async () => {
  backend.clock.set(START + 3 * HOUR_MS);
  seller = await backend.signIn();
  shopper = await backend.signInPremium();
};

/** A segment that starts at `START` and moves north by 500 m per minute. */
const createSegment = (minutes: number) => ({
  startedAt: START,
  endedAt: START + minutes * MINUTE_MS,
  track: Array.from({ length: minutes + 1 }, (_, minute) => ({
    ...shifted(CHICAGO, minute * 500),
    at: START + minute * MINUTE_MS,
  })),
});
const createStationarySegment = (pointCount: number) => ({
  ...createSegment(0),
  track: Array(pointCount).fill({ lat: 41.91234, lng: -87.71234, at: START }),
});
const putSegment = (segment, id = randomUUID(), client = shopper) =>
  client.put(`/hunts/${TODAY}/segments/${id}`, segment);
const fetchHunts = async (client = shopper) => (await client.ok('GET', '/hunts')).hunts;
const fetchHistoryTitles = async (list, client = shopper) =>
  (await client.ok('GET', `/history/${list}`)).entries.map(entry => entry.sale.title);
const putMark = (sale, mark) => shopper.ok('PUT', `/marks/${sale.id}`, mark);

describe('hunt totals', () => {
  beforeEach(resetAccounts);

  test('check-offs without a track give the count, distance and duration', async () => {
    const [first, second] = await postSalesInLine(seller, [{}, {}]);
    await putCheckOff(shopper, first, START);
    await putCheckOff(shopper, second, START + 25 * MINUTE_MS);
    assert.deepEqual(await fetchHunts(), [{ date: TODAY, visited: 2, km: 1, minutes: 25 }]);
  });

  test('an undone check-off is not counted', async () => {
    const [sale] = await postSalesInLine(seller, [{}]);
    await putCheckOff(shopper, sale, START);
    await putMark(sale, { visitedAt: null });
    assert.deepEqual(await fetchHunts(), []);
  });

  test('a visit still counts after the seller deletes the sale', async () => {
    const [sale] = await postSalesInLine(seller, [{}]);
    await putCheckOff(shopper, sale, START);
    await seller.ok('DELETE', `/sales/${sale.id}`);
    assert.equal((await fetchHunts())[0].visited, 1);
  });

  test('each date has its own hunt, latest first', async () => {
    const [sale] = await postSalesInLine(seller, [TWO_DAY_SALE]);
    await putCheckOff(shopper, sale, START);
    backend.clock.advance(DAY_MS);
    await putCheckOff(shopper, sale, START + DAY_MS, TOMORROW);
    assert.deepEqual(
      (await fetchHunts()).map(hunt => hunt.date),
      [TOMORROW, TODAY],
    );
  });

  test("a free user's distance uses a detected sale's rounded point", async () => {
    const exactPoint = shifted(snapToGrid(shifted(CHICAGO, 0, -5000)), 100, 70);
    await gatherAt(backend, exactPoint);
    const freeUser = await backend.signIn();
    const [detectedSale] = (await freeUser.search({ ...exactPoint, radiusMi: 1 })).body.sales;
    const listedSale = await seller.postSale();
    await putCheckOff(freeUser, listedSale, START);
    await putCheckOff(freeUser, detectedSale, START + MINUTE_MS);

    const expectedMeters = Math.round(metersBetween(CHICAGO, snapToGrid(exactPoint)));
    assert.equal((await fetchHunts(freeUser))[0].km, expectedMeters / 1000);
  });
});

describe('hunt segments', () => {
  beforeEach(resetAccounts);

  test('repeated and delayed uploads leave the latest version', async () => {
    const id = randomUUID();
    for (const minutes of [4, 10, 10, 4]) {
      await putSegment(createSegment(minutes), id);
    }
    assert.deepEqual(await fetchHunts(), [{ date: TODAY, visited: 0, km: 5, minutes: 10 }]);
  });

  test('concurrent uploads are all stored', async () => {
    await Promise.all([1, 2, 3, 4].map(minutes => putSegment(createSegment(minutes))));
    assert.equal((await shopper.ok('GET', '/hunts/heatmap')).tracks.length, 4);
  });

  test("another user's upload with the same id leaves the segment unchanged", async () => {
    const id = randomUUID();
    await putSegment(createSegment(2), id);
    await putSegment(createSegment(10), id, seller);
    assert.equal((await fetchHunts())[0].km, 1);
  });

  test('a track may hold MAX_TRACK_POINTS points and no more', async () => {
    assert.equal((await putSegment(createStationarySegment(MAX_TRACK_POINTS))).status, 204);
    assertRefused(await putSegment(createStationarySegment(MAX_TRACK_POINTS + 1)), 400);
  });

  test('a segment that ends before it starts is rejected', async () => {
    assertRefused(await putSegment({ startedAt: START, endedAt: START - 1, track: [] }), 400, {
      field: 'endedAt',
    });
  });

  test('the 101st segment of a date is rejected', async () => {
    for (let count = 0; count < 100; count++) {
      assert.equal((await putSegment(createSegment(0))).status, 204);
    }
    assertRefused(await putSegment(createSegment(0)), 400, { field: 'id' });
  });

  test('deleting the account deletes its tracks', async () => {
    const query = backend.db.selectFrom('hunts').selectAll().where('userId', '=', shopper.user.id);
    await putSegment(createSegment(2));
    assert.equal((await query.execute()).length, 1);
    await shopper.ok('DELETE', '/me');
    assert.deepEqual(await query.execute(), []);
  });
});

describe('heatmap and history', () => {
  beforeEach(resetAccounts);

  for (const path of ['/hunts/heatmap', '/history/viewed', '/history/visited', '/history/hidden']) {
    test(`${path} requires premium`, async () => {
      assertRefused(await backend.guest.get(path), 401);
      assertRefused(await seller.get(path), 402, { code: 'premium_required' });
    });
  }

  test('the heatmap holds the point of each visit', async () => {
    await putCheckOff(shopper, await seller.postSale(), START);
    assert.deepEqual(await shopper.ok('GET', '/hunts/heatmap'), { visits: [CHICAGO], tracks: [] });
  });

  test("a user gets none of another user's data", async () => {
    const sale = await seller.postSale();
    await putMark(sale, { viewedAt: toIso(START), visitedAt: toIso(START), hidden: true });
    await putSegment(createSegment(2));

    const otherUser = await backend.signInPremium();
    assert.deepEqual(await fetchHunts(otherUser), []);
    assert.deepEqual(await otherUser.ok('GET', '/hunts/heatmap'), { visits: [], tracks: [] });
    for (const list of ['viewed', 'visited', 'hidden']) {
      assert.deepEqual(await fetchHistoryTitles(list, otherUser), []);
    }
  });

  test('each list holds only the sales with its own mark', async () => {
    const [viewed, visited, hidden] = await postSalesInLine(seller, [{}, {}, {}]);
    await putMark(viewed, { viewedAt: toIso(START) });
    await putCheckOff(shopper, visited, START);
    await putMark(hidden, { hidden: true });
    assert.deepEqual(await fetchHistoryTitles('viewed'), ['Sale 1']);
    assert.deepEqual(await fetchHistoryTitles('visited'), ['Sale 2']);
    assert.deepEqual(await fetchHistoryTitles('hidden'), ['Sale 3']);
  });

  test('an ended sale stays in history', async () => {
    await putCheckOff(shopper, await seller.postSale(), START);
    backend.clock.advance(2 * DAY_MS);
    const { entries } = await shopper.ok('GET', '/history/visited');
    assert.equal(entries[0].sale.status, 'ended');
  });

  test('a sale that became private is omitted from history', async () => {
    const sale = await seller.postSale({ source: 'contributed', visibility: 'public' });
    await putCheckOff(shopper, sale, START);
    await seller.ok('PATCH', `/sales/${sale.id}`, { visibility: 'private' });
    assert.deepEqual(await fetchHistoryTitles('visited'), []);
  });

  test('pages list every entry once, latest first', async () => {
    const sales = await postSalesInLine(seller, Array(51).fill({}));
    for (const [index, sale] of sales.entries()) {
      await putMark(sale, { viewedAt: toIso(START - index * MINUTE_MS) });
    }
    const firstPage = await shopper.ok('GET', '/history/viewed');
    const lastPage = await shopper.ok('GET', `/history/viewed?offset=${firstPage.nextOffset}`);
    assert.deepEqual(
      [...firstPage.entries, ...lastPage.entries].map(entry => entry.sale.id),
      sales.map(sale => sale.id),
    );
    assert.equal(lastPage.nextOffset, null);
  });
});
