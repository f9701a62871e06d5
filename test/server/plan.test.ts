import { HOUR_MS, toIso } from '@saturhaul/domain';
import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { assertRefused, CHICAGO, saleDay, START, startBackend, TODAY, TOMORROW } from '../support';
import { shifted } from '../support/points';

const ROUTE_PATH = `/routes/${TODAY}`;
const OPTIMIZE_BODY = { date: TODAY, start: CHICAGO };

const backend = await startBackend();
const seller = await backend.signIn();
/** In a line north of CHICAGO, nearest first. */
const saleIds = await Promise.all(
  Array.from(
    { length: 26 },
    async (_, index) => (await seller.postSale(shifted(CHICAGO, (index + 1) * 100))).id,
  ),
);
const [firstId, secondId, thirdId] = saleIds;
after(backend.close);
beforeEach(() => backend.clock.set(START));

const createShopper = async (stopIds: string[] = [], { premium = false } = {}) => {
  const shopper = await (premium ? backend.signInPremium() : backend.signIn());
  await shopper.ok('PUT', ROUTE_PATH, { stopIds });
  return shopper;
};
const fetchStopIds = async shopper => (await shopper.ok('GET', ROUTE_PATH)).stopIds;

it('returns 401 to a guest on every plan endpoint', async () => {
  const { guest } = backend;
  const responses = await Promise.all([
    guest.get('/plan'),
    guest.put(`/marks/${firstId}`, { starred: true }),
    guest.get(ROUTE_PATH),
    guest.put(ROUTE_PATH, { stopIds: [] }),
    guest.post('/routes/optimize', OPTIMIZE_BODY),
    guest.get('/keywords'),
    guest.put('/keywords', { keywords: [] }),
  ]);
  responses.forEach(response => assertRefused(response, 401));
});

describe('PUT /marks/:saleId', () => {
  it('changes only the fields in the body', async () => {
    const shopper = await createShopper();
    await shopper.ok('PUT', `/marks/${firstId}`, { starred: true, color: 2, note: 'Lamp' });
    assert.deepEqual(await shopper.ok('PUT', `/marks/${firstId}`, { visitedAt: toIso(START) }), {
      userId: shopper.user.id,
      saleId: firstId,
      starred: true,
      color: 2,
      note: 'Lamp',
      viewedAt: null,
      visitedAt: toIso(START),
      hidden: false,
    });
  });

  it('ignores a star that is older than the stored unstar', async () => {
    const shopper = await createShopper();
    await shopper.ok('PUT', `/marks/${firstId}`, { starred: false, changedAt: toIso(START - 1) });
    await shopper.ok('PUT', `/marks/${firstId}`, { starred: true, changedAt: toIso(START - 2) });
    assert.deepEqual(await fetchStopIds(shopper), []);
  });

  it('accepts exactly 25 of 26 concurrent stars', async () => {
    const shopper = await createShopper();
    const responses = await Promise.all(
      saleIds.map(id => shopper.put(`/marks/${id}`, { starred: true })),
    );
    const rejected = responses.filter(response => response.status !== 200);
    assert.equal(rejected.length, 1);
    assertRefused(rejected[0], 409, { code: 'route_full' });
    assert.equal((await fetchStopIds(shopper)).length, 25);
  });

  it('requires premium for colors 8 to 15', async () => {
    const free = await backend.signIn();
    const premium = await backend.signInPremium();
    assertRefused(await free.put(`/marks/${firstId}`, { color: 8 }), 402, {
      code: 'premium_required',
    });
    assert.equal((await premium.ok('PUT', `/marks/${firstId}`, { color: 15 })).color, 15);
  });

  for (const [field, value] of Object.entries({
    color: 16,
    note: 'x'.repeat(501),
    visitedAt: 'noon',
    date: '2027-02-30',
  })) {
    it(`rejects an invalid ${field} and stores nothing`, async () => {
      const shopper = await createShopper();
      assertRefused(
        await shopper.put(`/marks/${firstId}`, { starred: true, [field]: value }),
        400,
        { field },
      );
      assert.deepEqual(await fetchStopIds(shopper), []);
    });
  }
});

describe('PUT /routes/:date', () => {
  it('stores the order and keeps unlisted stops', async () => {
    const shopper = await createShopper([firstId, secondId]);
    await shopper.ok('PUT', ROUTE_PATH, { stopIds: [thirdId, secondId] });
    assert.deepEqual(await fetchStopIds(shopper), [thirdId, secondId, firstId]);
  });

  it('rejects duplicate stopIds', async () => {
    const shopper = await createShopper();
    assertRefused(await shopper.put(ROUTE_PATH, { stopIds: [firstId, firstId] }), 400, {
      field: 'stopIds',
    });
  });

  it('adds nothing when the result would exceed 25 stops', async () => {
    const shopper = await createShopper(saleIds.slice(0, 24));
    assertRefused(await shopper.put(ROUTE_PATH, { stopIds: saleIds.slice(24) }), 409, {
      code: 'route_full',
    });
    assert.deepEqual(await fetchStopIds(shopper), saleIds.slice(0, 24));
  });
});

describe('POST /routes/optimize', () => {
  for (const { premium, stopCount } of [
    { premium: false, stopCount: 10 },
    { premium: true, stopCount: 25 },
  ]) {
    it(`stores the shortest order of ${stopCount} stops when premium is ${premium}`, async () => {
      const shopper = await createShopper(saleIds.slice(0, stopCount).reverse(), { premium });
      const route = await shopper.ok('POST', '/routes/optimize', OPTIMIZE_BODY);
      assert.deepEqual(route.stopIds, saleIds.slice(0, stopCount));
      assert.equal(route.optimizedAt, toIso(START));
      assert.deepEqual(await shopper.ok('GET', ROUTE_PATH), route);
    });
  }

  it('returns 402 for 11 stops on a free account and keeps the order', async () => {
    const manualIds = saleIds.slice(0, 11).reverse();
    const shopper = await createShopper(manualIds);
    assertRefused(await shopper.post('/routes/optimize', OPTIMIZE_BODY), 402, {
      code: 'premium_required',
    });
    assert.deepEqual(await fetchStopIds(shopper), manualIds);
  });

  it('rejects a latitude out of range', async () => {
    const shopper = await createShopper([firstId]);
    const body = { date: TODAY, start: { lat: 91, lng: 0 } };
    assertRefused(await shopper.post('/routes/optimize', body), 400, { field: 'start.lat' });
  });
});

describe('visibility', () => {
  for (const visibility of ['private', 'release10am']) {
    it(`returns 404 for adding another user's ${visibility} sale`, async () => {
      const { id } = await seller.postSale({
        source: 'contributed',
        visibility,
        days: [saleDay(TOMORROW)],
      });
      const shopper = await createShopper();
      assertRefused(await shopper.put(`/marks/${id}`, { starred: true }), 404);
      assertRefused(await shopper.put(`/routes/${TOMORROW}`, { stopIds: [id] }), 404);
    });
  }

  it("accepts the user's own private sale as a stop", async () => {
    const shopper = await createShopper();
    const { id } = await shopper.postSale({ source: 'contributed', visibility: 'private' });
    await shopper.ok('PUT', `/marks/${id}`, { starred: true });
    assert.deepEqual(await fetchStopIds(shopper), [id]);
  });

  it('omits a stop from GET /plan once its sale becomes private', async () => {
    const { id } = await seller.postSale({ source: 'contributed', visibility: 'public' });
    const shopper = await createShopper([id]);
    await seller.ok('PATCH', `/sales/${id}`, { visibility: 'private' });
    assert.deepEqual((await shopper.ok('GET', '/plan')).sales, []);
  });

  it("omits other users' marks and routes from GET /plan", async () => {
    const shopper = await createShopper([firstId]);
    await shopper.ok('PUT', `/marks/${firstId}`, { note: 'Private' });
    const otherShopper = await backend.signIn();
    assert.deepEqual(await otherShopper.ok('GET', '/plan'), { marks: {}, routes: {}, sales: [] });
  });

  it('moves a deleted sale from stopIds to removedStopIds', async () => {
    const { id } = await seller.postSale();
    const shopper = await createShopper([id, firstId]);
    await seller.ok('DELETE', `/sales/${id}`);
    const { stopIds, removedStopIds } = await shopper.ok('GET', ROUTE_PATH);
    assert.deepEqual({ stopIds, removedStopIds }, { stopIds: [firstId], removedStopIds: [id] });
  });

  it('clears a removed stop when it is unstarred', async () => {
    const { id } = await seller.postSale();
    const shopper = await createShopper([id]);
    await seller.ok('DELETE', `/sales/${id}`);
    await shopper.ok('PUT', `/marks/${id}`, { starred: false, date: TODAY });
    assert.deepEqual((await shopper.ok('GET', ROUTE_PATH)).removedStopIds, []);
  });

  it('keeps an ended sale on the route', async () => {
    const shopper = await createShopper([firstId]);
    backend.clock.advance(10 * HOUR_MS);
    assert.deepEqual(await fetchStopIds(shopper), [firstId]);
  });
});

describe('/keywords', () => {
  const keywords = [
    { keyword: 'vinyl', color: 12 },
    { keyword: 'crib', color: 1 },
  ];

  it('replaces the stored list and keeps its order', async () => {
    const shopper = await backend.signInPremium();
    await shopper.ok('PUT', '/keywords', { keywords: [{ keyword: 'tools', color: 0 }] });
    await shopper.ok('PUT', '/keywords', { keywords });
    assert.deepEqual(await shopper.ok('GET', '/keywords'), { keywords });
  });

  it('returns 402 to a free account', async () => {
    const shopper = await backend.signIn();
    assertRefused(await shopper.get('/keywords'), 402, { code: 'premium_required' });
    assertRefused(await shopper.put('/keywords', { keywords }), 402, { code: 'premium_required' });
  });

  it('rejects 51 keywords and keeps the stored list', async () => {
    const shopper = await backend.signInPremium();
    await shopper.ok('PUT', '/keywords', { keywords });
    const tooMany = Array.from({ length: 51 }, (_, index) => ({
      keyword: `word ${index}`,
      color: 0,
    }));
    assertRefused(await shopper.put('/keywords', { keywords: tooMany }), 400, {
      field: 'keywords',
    });
    assert.deepEqual(await shopper.ok('GET', '/keywords'), { keywords });
  });
});
