import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { HOUR_MS, metersBetween, MINUTE_MS, snapToGrid } from '@saturhaul/domain';
import { createServer } from '@saturhaul/server';
import { CHICAGO, saleDay, START, startBackend, TODAY, TOMORROW } from '../support';
import { assertRefused } from '../support/assertions';
import { apiClient } from '../support/client';
import { dwellAt, gatherAt } from '../support/dwell';
import { shifted } from '../support/points';
import { shareRoute } from '../support/saleDay';

let backend, subscriber, devices;
/** The middle of a grid cell that no other test comes near. */
let spot = CHICAGO;

before(async () => {
  backend = await startBackend();
  subscriber = await backend.signInPremium();
  devices = [await backend.signIn(), await backend.signIn(), await backend.signIn()];
});
after(() => backend.close());

const moveOn = () => {
  backend.clock.set(START);
  spot = snapToGrid(shifted(spot, 0, -3000));
};
const dwell = (device, point, fields?) =>
  device.ok('POST', '/dwell', dwellAt(point, backend.clock.now(), fields));
const detected = async (viewer = subscriber) =>
  (await viewer.search({ ...spot, radiusMi: 0.6 })).body.sales.filter(
    sale => sale.source === 'detected',
  );

describe('detecting a sale', () => {
  beforeEach(moveOn);

  test('the third device makes one sale, and further ones make no second', async () => {
    await dwell(devices[0], shifted(spot, 15));
    await dwell(devices[1], shifted(spot, -15));
    assert.deepEqual(await detected(), []);

    await dwell(devices[2], spot);
    await gatherAt(backend, shifted(spot, 50));
    const [sale, ...others] = await detected();
    assert.deepEqual(others, []);
    assert.ok(metersBetween(sale, spot) < 1);
    assert.deepEqual([sale.ownerId, sale.days], [null, [saleDay(TODAY, '08:00', '23:59')]]);
  });

  test('devices are told apart by their sign-in, not by what they claim', async () => {
    for (const deviceHash of ['a', 'b', 'c']) {
      backend.clock.advance(MINUTE_MS);
      await dwell(devices[0], spot, { deviceHash });
    }
    await dwell(devices[1], spot);
    assert.deepEqual(await detected(), []);

    await dwell(await backend.signIn(devices[0].user.email), spot);
    assert.equal((await detected()).length, 1);
  });

  test('the three must be within 40 m of each other', async () => {
    await Promise.all([0, 21, 42].map((east, n) => dwell(devices[n], shifted(spot, 0, east))));
    assert.deepEqual(await detected(), []);
    await dwell(devices[2], shifted(spot, 0, 39));
    assert.equal((await detected()).length, 1);
  });

  test('the three must be within two hours, whenever their pings arrive', async () => {
    for (const device of devices) {
      await dwell(device, spot);
      backend.clock.advance(HOUR_MS + MINUTE_MS);
    }
    assert.deepEqual(await detected(), []);
    await devices[0].ok('POST', '/dwell', dwellAt(spot, START + 2 * MINUTE_MS));
    assert.equal((await detected()).length, 1);
  });

  test('pings on all sides of a cell corner, at once and on two servers, make one sale', async t => {
    const second = await createServer(backend.services.settings, backend.clock);
    t.after(() => second.close());
    const urls = [backend.url, await second.app.listen({ host: '127.0.0.1', port: 0 })];
    const crowd = [...devices, ...(await Promise.all([1, 2, 3, 4, 5].map(() => backend.signIn())))];

    for (const size of [3, 3, 3, 3, 8, 8, 8, 8]) {
      moveOn();
      await Promise.all(
        crowd.slice(0, size).map(({ token }, n) => {
          const nearCorner = shifted(spot, n % 2 ? 160 : 140, n % 4 < 2 ? 160 : 140);
          return dwell(apiClient(urls[n % 2], token), nearCorner);
        }),
      );
      assert.equal((await detected()).length, 1);
      assert.equal((await detected(backend.guest)).length, 1);
    }
  });

  test('a second sale down the street shows with premium, and inside the circle without', async () => {
    await gatherAt(backend, spot);
    await gatherAt(backend, shifted(spot, 0, 220));
    const ids = (await detected()).map(sale => sale.id);
    assert.equal(ids.length, 2);
    assert.equal((await detected(backend.guest)).length, 1);
    assertRefused(await backend.guest.get(`/sales/${ids[1]}`), 404);

    await gatherAt(backend, shifted(spot, 0, 270));
    for (const viewer of [subscriber, backend.guest]) {
      assert.deepEqual(
        (await detected(viewer)).map(sale => sale.id),
        ids,
      );
    }
  });

  const NEIGHBORS = [
    ['public today', {}, 0],
    ['closed since 08:30', { days: [saleDay(TODAY, '07:00', '08:30')] }, 0],
    ['open only tomorrow', { days: [saleDay(TOMORROW)] }, 1],
    ['private', { source: 'contributed', visibility: 'private' }, 1],
    ['not released yet', { source: 'contributed', visibility: 'release10am' }, 1],
  ] as const;
  for (const [name, fields, expected] of NEIGHBORS) {
    test(`${expected ? 'one' : 'none'} is made beside a sale that is ${name}`, async () => {
      await devices[2].postSale({ ...shifted(spot, 60), ...fields });
      for (const device of devices) {
        await dwell(device, spot);
      }
      assert.equal((await detected(backend.guest)).length, expected);
    });
  }

  test('the sale ends with its day, and the pings are deleted', async () => {
    const storedPings = () => backend.db.selectFrom('dwellPings').selectAll().execute();
    await gatherAt(backend, spot);
    backend.clock.set(`${TODAY}T23:58:00-05:00`);
    await backend.services.jobs.run('sweep-dwell-pings');
    const [sale] = await detected();
    assert.notDeepEqual(await storedPings(), []);

    backend.clock.set(`${TOMORROW}T00:00:00-05:00`);
    await backend.services.jobs.run('sweep-dwell-pings');
    await devices[0].ok('POST', '/dwell', dwellAt(spot, START));
    assert.deepEqual(await detected(), []);
    assert.equal((await subscriber.ok('GET', `/sales/${sale.id}`)).status, 'ended');
    assert.deepEqual(await storedPings(), []);
  });
});

describe('POST /dwell', () => {
  beforeEach(moveOn);

  test('a stored ping names no user, and its device hash changes daily', async () => {
    await backend.db.deleteFrom('dwellPings').execute();
    await dwell(devices[0], spot);
    await dwell(devices[0], spot);
    backend.clock.advance(24 * HOUR_MS);
    await dwell(devices[0], spot);

    const pings = await backend.db.selectFrom('dwellPings').selectAll().execute();
    assert.equal(pings.length, 2);
    assert.notEqual(pings[0].deviceHash, pings[1].deviceHash);
    assert.doesNotMatch(JSON.stringify(pings), new RegExp(`${devices[0].user.id}|chosen by`));
  });

  test('guests and stops outside the rule are refused', async () => {
    assertRefused(await backend.guest.post('/dwell', dwellAt(spot, START)), 401);
    const honolulu = { lat: 21.3, lng: -157.85 };
    for (const [field, fields] of [
      ['minutes', { minutes: 2 }],
      ['minutes', { minutes: 21 }],
      ['lat', { lat: 90 }],
      ['lng', { lng: '-87.7' }],
      ['startedAt', { startedAt: 'this morning' }],
      ['startedAt', { startedAt: `${TODAY}T06:59:00-05:00` }],
      ['startedAt', { startedAt: `${TODAY}T11:00:00-05:00` }],
      ['startedAt', honolulu],
    ] as const) {
      assertRefused(await devices[0].post('/dwell', dwellAt(spot, START, fields)), 400, { field });
    }
  });
});

test("no response to a free user contains a detected sale's exact coordinates", async () => {
  moveOn();
  await gatherAt(backend, shifted(spot, 100, 70));
  const [{ id, lat, lng, geohash }] = await detected();
  const freeUser = await backend.signIn();
  const { shareToken } = await shareRoute(freeUser, [{ id }]);
  // Four decimals locate a point to about 11 m.
  const exactValues = [String(lat).slice(0, 7), String(lng).slice(0, 8), geohash];

  for (const path of [
    `/sales?lat=${spot.lat}&lng=${spot.lng}&radiusMi=1`,
    `/sales/${id}`,
    '/plan',
    `/s/${id}`,
    `/directions/${id}`,
    `/s/${shareToken}`,
    `/shared-routes/${shareToken}`,
  ]) {
    const { status, headers, body } = await freeUser.get(path);
    const output = JSON.stringify([headers.get('location'), body]);
    assert.ok(status < 400, `GET ${path} returned ${status}`);
    for (const value of exactValues) {
      assert.ok(!output.includes(value), `GET ${path} contains ${value}`);
    }
  }
});
