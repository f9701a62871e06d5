import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@saturhaul/domain';
import { assertRefused, saleDay, START, startBackend, TODAY, TOMORROW } from '../support';

const backend = await startBackend();
const { guest, clock } = backend;
const seller = await backend.signInPremium();
const shopper = await backend.signIn();
after(backend.close);
beforeEach(() => clock.set(START));

const tap = (client, { id }, kind, device = 'phone') =>
  client.call('POST', `/sales/${id}/taps`, { kind }, { 'user-agent': device });
const statsOf = async ({ id }, owner = seller) =>
  (await owner.ok('GET', `/sales/${id}/stats`)).stats;
const day = (date, counts = {}) => ({ date, views: 0, stars: 0, directions: 0, ...counts });

test("the owner and a visitor's repeats are left out, for guests too", async () => {
  const sale = await seller.postSale();
  await Promise.all([
    ...[seller, shopper, shopper, guest, guest].map(client => tap(client, sale, 'view')),
    tap(guest, sale, 'view', 'tablet'),
    tap(shopper, sale, 'directions'),
    tap(shopper, sale, 'directions', 'tablet'),
  ]);
  assert.deepEqual(await statsOf(sale), [day(TODAY, { views: 3, directions: 1 })]);
});

test("days follow the sale's zone and have no gaps", async () => {
  const sale = await seller.postSale({ days: [saleDay('2027-06-16')] });
  for (const time of [`${TODAY}T23:59`, '2027-06-14T00:00', '2027-06-14T23:59']) {
    clock.set(`${time}-05:00`);
    await backend.services.jobs.run('forget-taps');
    await tap(shopper, sale, 'view');
  }
  clock.advance(DAY_MS);
  const soFar = [
    day(TODAY, { views: 1 }),
    day(TOMORROW),
    day('2027-06-14', { views: 1 }),
    day('2027-06-15'),
  ];
  assert.deepEqual(await statsOf(sale), soFar);

  clock.advance(30 * DAY_MS);
  assert.deepEqual(await statsOf(sale), [...soFar, day('2027-06-16')]);
  await backend.services.jobs.run('forget-taps');
  assert.deepEqual(await backend.db.selectFrom('countedTaps').selectAll().execute(), []);
});

test('analytics need premium, and hold the counts from before it', async () => {
  const owner = await backend.signIn();
  const sale = await owner.postSale();
  await tap(guest, sale, 'view');
  assertRefused(await owner.get(`/sales/${sale.id}/stats`), 402, { code: 'premium_required' });
  await backend.setPremium(owner.user.id);
  assert.deepEqual(await statsOf(sale, owner), [day(TODAY, { views: 1 })]);
});

test("a star can't be claimed as a tap, and a hidden sale takes none", async () => {
  assertRefused(await tap(shopper, await seller.postSale(), 'star'), 400, { field: 'kind' });
  assertRefused(await tap(shopper, await seller.postSale({ visibility: 'private' }), 'view'), 404);
});
