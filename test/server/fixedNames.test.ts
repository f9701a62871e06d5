// The settings, calls and field names that programs outside the repository rely on. They are spelled
// out here instead of imported from the schemas, so that renaming one fails a test.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { orderStops } from '../../domain/src/index';
import { newTransaction, signNotification } from '../store/appleMessages';
import { startLocalStore } from '../store/localStore';
import {
  assertRefused,
  createSurroundings,
  photoForm,
  picture,
  realTomorrow,
  signInByMail,
  startNpmServer,
  apiClient,
} from '../support';
import { dwellAt } from '../support/dwell';
import { sheetForm } from '../support/sheets';

const FIELDS = {
  user: 'id email premium premiumUntil unlistedMode createdAt',
  sale: `id ownerId kind source title description address lat lng geohash days photoUrls visibility
    releaseAt eventId status ratingSum ratingCount createdAt`,
  mark: 'userId saleId starred color note viewedAt visitedAt hidden',
  route: 'id userId date stopIds optimizedAt shareToken',
  importRow: 'line address title description days lat lng problem',
};

const surroundings = await createSurroundings();
const { mail } = surroundings;
const store = await startLocalStore({ now: Date.now, backendUrl: () => server.url });
const { DATABASE_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, PHOTO_DIR } = surroundings.env;
const { PREMIUM_PRODUCT_ID, APPLE_BUNDLE_ID, APPLE_ROOT_CERT } = store.settings;
const server = await startNpmServer({
  DATABASE_URL,
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://saturhaul.test',
  SECRET_KEY,
  SMTP_URL,
  MAIL_FROM,
  PHOTO_DIR,
  PREMIUM_PRODUCT_ID,
  APPLE_BUNDLE_ID,
  APPLE_ROOT_CERT,
});
const { guest } = server;
after(async () => {
  await server.stop();
  await Promise.all([store.close(), surroundings.close()]);
});

const date = realTomorrow();
let accountCount = 0;
const signIn = () => signInByMail(server.url, mail, `user${++accountCount}@example.com`);
const seller = await signIn();

const postSale = (title, lat) =>
  seller.ok('POST', '/sales', {
    kind: 'yard',
    source: 'listing',
    title,
    description: 'Books',
    address: '1 N Alder St, Chicago, IL',
    lat,
    lng: -87.7,
    days: [{ date, start: '08:00', end: '16:00' }],
    photoUrls: [],
    visibility: 'public',
  });
const farSale = await postSale('Far crib', 41.95);
const nearSale = await postSale('Near crib', 41.91);

const assertHasFields = (record, fields) =>
  assert.deepEqual(
    fields.split(/\s+/).filter(field => !(field in record)),
    [],
  );

const signInWithRoute = async () => {
  const shopper = await signIn();
  await shopper.ok('PUT', `/routes/${date}`, { stopIds: [farSale.id, nearSale.id] });
  return shopper;
};

test('GET /health', async () => {
  assert.equal((await guest.get('/health')).status, 200);
});

test('POST /auth/session with token', () => {
  assertHasFields(seller.user, FIELDS.user);
});

test('POST /auth/session with email and code', async () => {
  const email = 'code@example.com';
  await guest.ok('POST', '/auth/email-link', { email });
  const [code] = (await mail.next(email)).text.match(/\d{6}/);
  assertHasFields(await guest.ok('POST', '/auth/session', { email, code }), 'token user');
});

test('GET /me', async () => {
  assert.deepEqual(await seller.ok('GET', '/me'), seller.user);
});

test('POST /sales', async () => {
  assertHasFields(await postSale('Tools', 41.9), FIELDS.sale);
});

test('GET /sales', async () => {
  const result = await guest.ok('GET', `/sales?lat=41.9&lng=-87.7&radiusMi=10&date=${date}&q=crib`);
  assert.deepEqual(
    [result.sales.map(({ id }) => id), result.truncated],
    [[nearSale.id, farSale.id], false],
  );
});

test('GET /sales/:id', async () => {
  assertHasFields(await guest.ok('GET', `/sales/${nearSale.id}`), FIELDS.sale);
});

test('GET /sales/:id of a hidden sale', async () => {
  const { id } = await seller.postSale({ visibility: 'private' });
  assertRefused(await guest.get(`/sales/${id}`), 404);
});

test('POST /photos', async () => {
  const { url } = await seller.ok(
    'POST',
    '/photos',
    photoForm(await picture().toBuffer(), 'photo'),
  );
  assert.equal((await guest.get(new URL(url).pathname)).headers.get('content-type'), 'image/jpeg');
});

test('PUT /marks/:saleId', async () => {
  const shopper = await signIn();
  await shopper.ok('PUT', `/marks/${nearSale.id}`, { note: 'Bring cash' });
  const mark = await shopper.ok('PUT', `/marks/${nearSale.id}`, { starred: true });
  assertHasFields(mark, FIELDS.mark);
  assert.deepEqual([mark.note, mark.starred], ['Bring cash', true]);
});

test('PUT and GET /routes/:date', async () => {
  const route = await (await signInWithRoute()).ok('GET', `/routes/${date}`);
  assertHasFields(route, FIELDS.route);
  assert.deepEqual(route.stopIds, [farSale.id, nearSale.id]);
});

test('POST /routes/optimize', async () => {
  const shopper = await signInWithRoute();
  const route = await shopper.ok('POST', '/routes/optimize', {
    date,
    start: { lat: 41.9, lng: -87.7 },
  });
  assert.deepEqual(route.stopIds, [nearSale.id, farSale.id]);
});

test('POST /routes/:date/share and GET /s/:token', async () => {
  const { shareToken } = await (await signInWithRoute()).ok('POST', `/routes/${date}/share`);
  assert.match(await guest.ok('GET', `/s/${shareToken}`), /Far crib.*Near crib/s);
});

test('POST /billing/receipt', async () => {
  const receipt = await store.chain.sign(newTransaction(Date.now()));
  const user = await (await signIn()).ok('POST', '/billing/receipt', { store: 'apple', receipt });
  assert.equal(user.premium, true);
});

test('POST /billing/apple/notifications', async () => {
  const buyer = await signIn();
  const transaction = newTransaction(Date.now() - 1000);
  await buyer.ok('POST', '/billing/receipt', {
    store: 'apple',
    receipt: await store.chain.sign(transaction),
  });
  const refund = { ...transaction, revocationDate: Date.now(), signedDate: Date.now() };
  const signedPayload = await signNotification(store.chain, { notificationType: 'REFUND' }, refund);
  assert.equal((await guest.post('/billing/apple/notifications', { signedPayload })).status, 200);
  assert.equal((await buyer.ok('GET', '/me')).premium, false);
});

test('POST /dwell', async () => {
  // Dwell pings count only in the daytime, so this is a point at sea where it is about noon now.
  const point = { lat: -58, lng: (11.6 - new Date().getUTCHours()) * 15 };
  for (let deviceIndex = 0; deviceIndex < 3; deviceIndex++) {
    await (await signIn()).ok('POST', '/dwell', dwellAt(point, Date.now()));
  }
  const { sales } = (await guest.search(point)).body;
  assert.deepEqual(
    sales.map(({ source }) => source),
    ['detected'],
  );
});

test('POST /imports/preview with a session or an import token', async () => {
  const { token } = await seller.ok('POST', '/imports/token');
  for (const client of [seller, apiClient(server.url, token)]) {
    const form = sheetForm('address\n2 N Alder St', { town: 'Chicago, IL', date });
    assertHasFields((await client.ok('POST', '/imports/preview', form)).rows[0], FIELDS.importRow);
  }
});

test('a premium limit is 402 premium_required', async () => {
  assertRefused(await guest.search({ radiusMi: 26 }), 402, { code: 'premium_required' });
});

test('orderStops returns indices in visiting order', () => {
  assert.deepEqual(orderStops({ lat: 41.9, lng: -87.7 }, [farSale, nearSale]), [1, 0]);
});
