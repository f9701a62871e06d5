import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDaysTo } from '@saturhaul/domain';
import { createSales } from '@saturhaul/server';
import fc from 'fast-check';
import {
  assertRefused,
  CHICAGO,
  saleDay,
  saleInput,
  startBackend,
  TODAY,
  TOMORROW,
} from '../support';

const backend = await startBackend();
const { guest } = backend;
const seller = await backend.signIn();
after(backend.close);

const ownSales = async client => (await client.ok('GET', '/me/sales')).sales;
const isFound = async ({ id }, query?) =>
  (await guest.search(query)).body.sales.some(sale => sale.id === id);

test('a listing is public and an added address private, unless the owner chooses', async () => {
  const listing = await seller.postSale();
  const added = await seller.postSale({ source: 'contributed' });
  const shared = await seller.postSale({ source: 'contributed', visibility: 'public' });
  assert.deepEqual([listing.visibility, added.visibility], ['public', 'private']);
  assert.deepEqual(await seller.ok('GET', `/sales/${added.id}`), added);
  assertRefused(await guest.get(`/sales/${added.id}`), 404);
  assert.ok(await isFound(shared));
});

test('a sale without a pin is a draft until it gets one', async () => {
  const draft = await seller.postSale({ lat: undefined, lng: undefined });
  assert.deepEqual([draft.status, draft.timeZone], ['draft', null]);
  assertRefused(await guest.get(`/sales/${draft.id}`), 404);
  assert.ok((await ownSales(seller)).some(({ id }) => id === draft.id));

  const pinned = await seller.ok('PATCH', `/sales/${draft.id}`, CHICAGO);
  assert.deepEqual([pinned.status, pinned.timeZone], ['live', 'America/Chicago']);
  assert.ok(await isFound(draft));
});

test('an edit changes only what it names, and search follows it', async () => {
  const sale = await seller.postSale({ title: 'Kayak' });
  const change = { title: 'Canoe', days: [saleDay(TOMORROW)] };
  assert.deepEqual(await seller.ok('PATCH', `/sales/${sale.id}`, change), { ...sale, ...change });
  assert.equal(await isFound(sale), false);
  assert.equal(await isFound(sale, { date: TOMORROW, q: 'kayak' }), false);
  assert.ok(await isFound(sale, { date: TOMORROW, q: 'canoe' }));
});

test('the release follows the first day, the pin and the visibility', async () => {
  const days = [saleDay('2027-11-08'), saleDay('2027-11-06')];
  const { id, releaseAt } = await seller.postSale({ visibility: 'release10am', days });
  const releaseAfter = async change => (await seller.ok('PATCH', `/sales/${id}`, change)).releaseAt;
  assert.equal(releaseAt, '2027-11-06T15:00:00.000Z');
  // The clocks go back that night.
  assert.equal(await releaseAfter({ days: [saleDay('2027-11-07')] }), '2027-11-07T16:00:00.000Z');
  assert.equal(await releaseAfter({ lat: 34.05, lng: -118.24 }), '2027-11-07T18:00:00.000Z');
  assert.equal(await releaseAfter({ visibility: 'private' }), null);
});

test('edits of different fields at the same time all hold', async () => {
  const sale = await seller.postSale();
  const changes = [{ title: 'New' }, { description: 'Newer' }, { kind: 'estate' }];
  await Promise.all(changes.map(change => seller.ok('PATCH', `/sales/${sale.id}`, change)));
  assert.deepEqual(await seller.ok('GET', `/sales/${sale.id}`), Object.assign(sale, ...changes));
});

test('saving twice makes one sale, and a late repeat undoes no edit or delete', async () => {
  const owner = await backend.signIn();
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => owner.postSale({ id })));
  assert.equal((await owner.postSale({ id, title: 'Retyped' })).title, 'Retyped');
  assert.equal((await ownSales(owner)).length, 1);
  assertRefused(await seller.post('/sales', saleInput({ id })), 409, { field: 'id' });

  await owner.ok('PATCH', `/sales/${id}`, { title: 'Edited' });
  assert.equal((await owner.postSale({ id })).title, 'Edited');
  await owner.ok('DELETE', `/sales/${id}`);
  assertRefused(await owner.post('/sales', saleInput({ id })), 409);
  assert.deepEqual(await ownSales(owner), []);
});

test('a deleted sale says so to those who could see it, and keeps none of its content', async () => {
  const sale = await seller.postSale();
  const secret = await seller.postSale({ visibility: 'private' });
  for (const { id } of [sale, sale, secret]) {
    await seller.ok('DELETE', `/sales/${id}`);
  }
  assertRefused(await guest.get(`/sales/${sale.id}`), 404, { code: 'sale_removed' });
  assertRefused(await guest.get(`/sales/${secret.id}`), 404, { code: 'not_found' });
  assertRefused(await seller.patch(`/sales/${sale.id}`, CHICAGO), 404);
  assert.equal(await isFound(sale), false);
  const rows = await backend.db.selectFrom('sales').selectAll().where('id', '=', sale.id).execute();
  assert.doesNotMatch(JSON.stringify(rows), /garage sale|tools|augusta|41\.9/i);
});

test('bad input names the field and changes nothing', async () => {
  const owner = await backend.signIn();
  const sale = await owner.postSale();
  for (const [field, fields] of [
    ['kind', { kind: 'car boot' }],
    ['title', { title: '  ' }],
    ['title', { title: 'x'.repeat(81) }],
    ['description', { description: 'a\0b' }],
    ['lat', { lat: '41.9' }],
    ['lng', { lng: null }],
    ['days', { days: [] }],
    ['days', { days: [saleDay(), saleDay()] }],
    ['days.0.end', { days: [saleDay(TODAY, '12:00', '09:00')] }],
    ['days.0.date', { days: [saleDay('2027-02-29')] }],
    ['photoUrls', { photoUrls: [`${backend.url}/photos/0123.jpg`] }],
    ['streetPhotoUrl', { streetPhotoUrl: 'front.jpg' }],
    ['eventId', { eventId: randomUUID() }],
  ]) {
    const change = { address: 'Changed', ...fields };
    assertRefused(await owner.post('/sales', saleInput(change)), 400, { field });
    assertRefused(await owner.patch(`/sales/${sale.id}`, change), 400, { field });
  }
  assert.deepEqual(await ownSales(owner), [sale]);
});

test("a caller can't set what the server works out", async () => {
  const forged = { ownerId: randomUUID(), ratingSum: 50, status: 'ended', timeZone: 'Asia/Tokyo' };
  const sale = await seller.postSale(forged);
  assert.deepEqual(
    [sale.ownerId, sale.ratingSum, sale.status, sale.timeZone],
    [seller.user.id, 0, 'live', 'America/Chicago'],
  );
  const edited = await seller.ok('PATCH', `/sales/${sale.id}`, { ...forged, source: 'detected' });
  assert.deepEqual(edited, sale);
  assertRefused(await seller.post('/sales', saleInput({ source: 'detected' })), 400);
});

test('any value in any field is saved or refused, and never a fault', async () => {
  const field = fc.constantFrom(...Object.keys(saleInput()), 'id', 'photoUrls', 'streetPhotoUrl');
  const text = fc.string({ unit: 'binary' });
  const value = fc.oneof(fc.jsonValue(), text, fc.array(text), fc.double({ min: -180, max: 180 }));
  await fc.assert(
    fc.asyncProperty(field, value, async (name, given) => {
      const { status } = await seller.post('/sales', saleInput({ [name]: given }));
      assert.ok([200, 400].includes(status));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('many sales are saved together or not at all, and taken ids are skipped', async () => {
  const { user, ...owner } = await backend.signIn();
  const days = Array.from({ length: 14 }, (_, index) => saleDay(addDaysTo('2027-07-01', index)));
  const inputs = Array.from({ length: 600 }, () => saleInput({ id: randomUUID(), days }));

  await assert.rejects(
    createSales(backend.services, user.id, [...inputs, saleInput({ lat: null })]),
  );
  assert.deepEqual(await ownSales(owner), []);
  assert.equal((await createSales(backend.services, user.id, [inputs[0], ...inputs])).length, 600);
  assert.deepEqual(await createSales(backend.services, user.id, inputs), []);
});
