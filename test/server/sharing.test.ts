import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { HOUR_MS, metersBetween, snapToGrid } from '@saturhaul/domain';
import { assertRefused, CHICAGO, START, startBackend, TODAY, TOMORROW } from '../support';
import { gatherAt } from '../support/dwell';
import { shifted } from '../support/points';
import { postSalesInLine, shareRoute } from '../support/saleDay';

const SHARE_PATH = `/routes/${TODAY}/share`;
const PRIVATE_SALE = { source: 'contributed', visibility: 'private', address: '1 Secret Ln' };
const UNRELEASED_SALE = { source: 'contributed', visibility: 'release10am', address: '2 Later Ln' };

let backend, seller, sharer;

before(async () => {
  backend = await startBackend();
});
after(() => backend.close());

const resetAccounts = async () => {
  backend.clock.set(START);
  seller = await backend.signIn();
  sharer = await backend.signIn();
};

const fetchStops = async (token, viewer = backend.guest) =>
  (await viewer.ok('GET', `/shared-routes/${token}`)).stops;
const fetchTitles = async (token, viewer?) =>
  (await fetchStops(token, viewer)).map(sale => sale.title);
const fetchPage = token => backend.guest.ok('GET', `/s/${token}`);

/** The JSON and the HTML that a guest gets for `token`, as one string. */
const fetchAllOutput = async token =>
  JSON.stringify(await backend.guest.ok('GET', `/shared-routes/${token}`)) +
  (await fetchPage(token));

const assertLinkNotFound = async token => {
  assertRefused(await backend.guest.get(`/shared-routes/${token}`), 404);
  assert.equal((await backend.guest.get(`/s/${token}`)).status, 404);
};

describe('creating a route link', () => {
  beforeEach(resetAccounts);

  test('concurrent requests return the same token, which the route then reports', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => sharer.ok('POST', SHARE_PATH)));
    const { shareToken } = await sharer.ok('GET', `/routes/${TODAY}`);
    assert.match(shareToken, /^[0-9a-f]{48}$/);
    assert.deepEqual(
      responses.map(route => route.shareToken),
      [shareToken, shareToken, shareToken],
    );
  });

  test('omittedStopCount counts private and unreleased stops', async () => {
    const sales = await postSalesInLine(sharer, [{}, PRIVATE_SALE, UNRELEASED_SALE]);
    assert.equal((await shareRoute(sharer, sales)).omittedStopCount, 2);
  });

  test('a guest can neither create nor revoke a link', async () => {
    assertRefused(await backend.guest.post(SHARE_PATH), 401);
    assertRefused(await backend.guest.delete(SHARE_PATH), 401);
  });

  test('an invalid date is rejected', async () => {
    assertRefused(await sharer.post('/routes/2027-02-30/share'), 400);
  });
});

describe('reading a route link', () => {
  beforeEach(resetAccounts);

  test('the stops follow later changes to the route', async () => {
    const [first, second, third] = await postSalesInLine(seller, [{}, {}, {}]);
    const { shareToken } = await shareRoute(sharer, [first, second, third]);
    await sharer.ok('PUT', `/routes/${TODAY}`, { stopIds: [third.id, second.id, first.id] });
    await sharer.ok('PUT', `/marks/${second.id}`, { starred: false });
    assert.deepEqual(await fetchTitles(shareToken), ['Sale 3', 'Sale 1']);
  });

  test('a deleted sale is omitted', async () => {
    const sales = await postSalesInLine(seller, [{}, {}]);
    const { shareToken } = await shareRoute(sharer, sales);
    await seller.ok('DELETE', `/sales/${sales[0].id}`);
    assert.deepEqual(await fetchTitles(shareToken), ['Sale 2']);
  });

  test('private and unreleased stops appear in neither the JSON nor the page', async () => {
    const sales = await postSalesInLine(sharer, [{}, PRIVATE_SALE, UNRELEASED_SALE]);
    const output = await fetchAllOutput((await shareRoute(sharer, sales)).shareToken);
    assert.match(output, /Sale 1/);
    assert.doesNotMatch(output, new RegExp(`Secret Ln|Later Ln|${sales[1].id}|${sales[2].id}`));
  });

  test('the sharer sees the same stops as a recipient', async () => {
    const sales = await postSalesInLine(sharer, [{}, PRIVATE_SALE]);
    const { shareToken } = await shareRoute(sharer, sales);
    assert.deepEqual(await fetchTitles(shareToken, sharer), ['Sale 1']);
  });

  test('an unreleased stop appears at 10:00', async () => {
    const sales = await postSalesInLine(sharer, [UNRELEASED_SALE]);
    const { shareToken } = await shareRoute(sharer, sales);
    assert.match(await fetchPage(shareToken), /No stops to show/);
    backend.clock.advance(HOUR_MS);
    assert.match(await fetchPage(shareToken), /2 Later Ln/);
  });

  test("the output holds none of the sharer's note, id and e-mail address", async () => {
    const sales = await postSalesInLine(seller, [{}]);
    const { shareToken } = await shareRoute(sharer, sales);
    await sharer.ok('PUT', `/marks/${sales[0].id}`, { note: 'Offer half' });
    const output = await fetchAllOutput(shareToken);
    assert.doesNotMatch(output, new RegExp(`Offer half|${sharer.user.id}|${sharer.user.email}`));
  });

  test("a detected stop's precision depends on the viewer's plan, not the sharer's", async () => {
    const exactPoint = shifted(snapToGrid(shifted(CHICAGO, 0, -5000)), 100, 70);
    await gatherAt(backend, exactPoint);
    const subscriber = await backend.signInPremium();
    const { sales } = (await subscriber.search({ ...exactPoint, radiusMi: 1 })).body;
    const { shareToken } = await shareRoute(subscriber, sales);

    const [guestStop] = await fetchStops(shareToken);
    const [premiumStop] = await fetchStops(shareToken, await backend.signInPremium());
    assert.equal(metersBetween(guestStop, snapToGrid(exactPoint)), 0);
    assert.ok(metersBetween(premiumStop, exactPoint) < 1);
  });

  test("the page escapes a seller's markup", async () => {
    const sales = await postSalesInLine(seller, [{ title: '"><i>Toys</i>' }]);
    const page = await fetchPage((await shareRoute(sharer, sales)).shareToken);
    assert.match(page, /&lt;i&gt;Toys/);
    assert.doesNotMatch(page, /<i>/);
  });

  test('the page draws two stops at the same point', async () => {
    const sales = await postSalesInLine(seller, [CHICAGO, CHICAGO]);
    const page = await fetchPage((await shareRoute(sharer, sales)).shareToken);
    assert.match(page, /points="200.0,130.0 200.0,130.0"/);
  });

  for (const token of ['0'.repeat(48), 'not-a-token', '%00']) {
    test(`the token ${token} gives 404`, () => assertLinkNotFound(token));
  }
});

describe('ending a route link', () => {
  let shareToken;

  beforeEach(async () => {
    await resetAccounts();
    ({ shareToken } = await shareRoute(sharer, await postSalesInLine(seller, [{}])));
  });

  test('a revoked token stays invalid after the route is shared again', async () => {
    await sharer.ok('DELETE', SHARE_PATH);
    const newToken = (await sharer.ok('POST', SHARE_PATH)).shareToken;
    await assertLinkNotFound(shareToken);
    assert.deepEqual(await fetchTitles(newToken), ['Sale 1']);
  });

  test("another user's revocation leaves the link valid", async () => {
    await seller.ok('DELETE', SHARE_PATH);
    assert.deepEqual(await fetchTitles(shareToken), ['Sale 1']);
  });

  test("the link expires once the route's date has ended in every time zone", async () => {
    backend.clock.set(`${TODAY}T23:59:00-12:00`);
    assert.deepEqual(await fetchTitles(shareToken), ['Sale 1']);
    backend.clock.set(`${TOMORROW}T00:00:00-12:00`);
    await assertLinkNotFound(shareToken);
  });

  test("deleting the sharer's account invalidates the link", async () => {
    await sharer.ok('DELETE', '/me');
    await assertLinkNotFound(shareToken);
  });
});
