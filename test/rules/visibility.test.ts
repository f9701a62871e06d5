import assert from 'node:assert/strict';
import { test } from 'node:test';
import { GUEST, hasPin, metersBetween, snapToGrid, viewSale } from '@saturhaul/domain';
import fc from 'fast-check';

const NOW = Date.parse('2027-06-12T14:00:00Z');
const OWNER = { userId: 'owner', premium: false };
const SUBSCRIBER = { userId: 'subscriber', premium: true };
const NO_PIN = { lat: null, lng: null, geohash: null, timeZone: null, endsAt: null };
const DETECTED = { source: 'detected', ownerId: null, snappedGeohash: 'rounded' };

const stored = (fields = {}) => ({
  id: 'sale',
  ownerId: 'owner',
  kind: 'yard',
  source: 'listing',
  title: 'Yard sale',
  description: '',
  address: '12 Elm St',
  lat: 41.9,
  lng: -87.7,
  geohash: 'exact',
  snappedGeohash: null,
  timeZone: 'America/Chicago',
  days: [{ date: '2027-06-12', start: '08:00', end: '16:00' }],
  photos: Array.from({ length: 16 }, (_, index) => `${index}.jpg`),
  streetPhoto: '9.jpg',
  visibility: 'public',
  releaseAt: null,
  endsAt: new Date(NOW + 1000),
  eventId: null,
  ratingSum: 0,
  ratingCount: 0,
  createdAt: new Date(0),
  removedAt: null,
  ...fields,
});

const view = (fields, viewer, now = NOW) =>
  viewSale(stored(fields), { viewer, now, photoBase: '/photos/' });

test('a private sale and a draft show only to their owner', () => {
  for (const fields of [{ visibility: 'private' }, NO_PIN]) {
    assert.ok(view(fields, OWNER));
    assert.equal(view(fields, SUBSCRIBER), null);
    assert.equal(view(fields, GUEST), null);
  }
  assert.equal(view(NO_PIN, OWNER).status, 'draft');
});

test('a guest does not own a sale that has no owner', () => {
  assert.equal(view({ ownerId: null, visibility: 'private' }, GUEST), null);
});

test('release and end fall on the exact instant', () => {
  const held = { visibility: 'release10am', releaseAt: new Date(NOW) };
  assert.equal(view(held, SUBSCRIBER, NOW - 1), null);
  assert.ok(view(held, OWNER, NOW - 1));
  assert.ok(view(held, GUEST, NOW));
  assert.equal(view({}, GUEST, NOW + 1000).status, 'live');
  assert.equal(view({}, GUEST, NOW + 1001).status, 'ended');
});

test('nobody sees a removed sale', () => {
  assert.equal(view({ removedAt: new Date(NOW) }, OWNER), null);
  assert.equal(view({ removedAt: new Date(NOW) }, GUEST), null);
});

test('free viewers get four photos and the full count; owners and subscribers get all', () => {
  const free = view({}, GUEST);
  assert.deepEqual(JSON.stringify(free).match(/\d+\.jpg/g), ['0.jpg', '1.jpg', '2.jpg', '3.jpg']);
  assert.equal(free.photoCount, 16);
  assert.equal(view({}, SUBSCRIBER).photoUrls.length, 16);
  assert.equal(view({}, OWNER).photoUrls.length, 16);
  assert.equal(view({}, OWNER).streetPhotoUrl, '/photos/9.jpg');
});

test('a stored field that the rule does not name reaches nobody', () => {
  assert.equal('searchText' in view({ searchText: 'yard sale' }, OWNER), false);
});

test('a detected sale without a rounded point shows only with premium', () => {
  const besideAnother = { ...DETECTED, snappedGeohash: null };
  assert.equal(view(besideAnother, GUEST), null);
  assert.ok(view(besideAnother, SUBSCRIBER));
});

test('to a free viewer, detected sales anywhere in one cell look the same', () => {
  const degrees = max => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map(micro => micro / 1e6);
  fc.assert(
    fc.property(degrees(80), degrees(179), (lat, lng) => {
      const point = { lat, lng };
      const free = view({ ...DETECTED, ...point }, GUEST);
      const neighbor = {
        ...DETECTED,
        ...snapToGrid(point),
        address: '14 Elm St',
        geohash: 'other',
      };
      assert.deepEqual(free, view(neighbor, GUEST));
      assert.ok(hasPin(free) && free.approximate && metersBetween(free, point) < 215);

      const exact = view({ ...DETECTED, ...point }, SUBSCRIBER);
      assert.deepEqual([exact.lat, exact.lng, exact.approximate], [lat, lng, false]);
    }),
    { seed: 1 },
  );
});
