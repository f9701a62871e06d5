import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { saleDay, startBackend, TODAY, TOMORROW, type Account } from '../support';
import { postEvent } from '../support/events';

const FINGERPRINT = Array(32).fill('AB').join(':');

const backend = await startBackend({
  settings: {
    APP_ID: 'com.saturhaul.app.staging',
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
  },
});
after(() => backend.close());
const { guest } = backend;

const cookieOf = (account?: Account) =>
  account ? { cookie: `saturhaul_session=${account.token}` } : {};
const post = (path: string, body: unknown, headers = {}) =>
  guest.call('POST', path, body, { origin: backend.url, ...headers });

const listingForm = (fields = {}) => {
  const form = new FormData();
  const day = { 'days.0.date': TODAY, 'days.0.start': '08:00', 'days.0.end': '16:00' };
  const all = {
    kind: 'yard',
    title: 'Toys',
    address: '1 Elm St, Chicago, IL',
    lat: '41.9',
    lng: '-87.7',
    ...day,
    ...fields,
  };
  Object.entries(all).forEach(([name, value]) => form.append(name, value));
  return form;
};

test("opening the mail's link spends nothing, and signing in never leads to another site", async () => {
  await guest.ok('POST', '/auth/email-link', { email: 'link@example.com' });
  const [link] = (await backend.mail.next('link@example.com')).links;
  const token = new URL(link).searchParams.get('token') ?? '';
  const landing = await guest.get(link);
  assert.ok(landing.body.includes(`href="saturhaul://sign-in?token=${token}"`));
  assert.equal(landing.headers.get('set-cookie'), null);

  const form = new URLSearchParams({ token, next: '//elsewhere.test' });
  const { headers } = await post('/sign-in/link', form);
  assert.equal(headers.get('location'), '/listings');
  assert.match(headers.get('set-cookie') ?? '', /HttpOnly; SameSite=Lax/);
  assert.match((await post('/sign-in/link', form)).body, /already used/);
});

test("the cookie serves only the website's own forms, and ends with signing out", async () => {
  const user = await backend.signIn();
  for (const source of [
    { origin: 'https://elsewhere.test', 'sec-fetch-site': 'same-site' },
    { origin: 'null' },
    {},
  ]) {
    const { status } = await guest.call('POST', '/account/delete', undefined, {
      ...cookieOf(user),
      ...source,
    });
    assert.equal(status, 403);
  }
  assert.equal((await guest.get('/me', cookieOf(user))).status, 401);
  assert.equal((await guest.get('/account', cookieOf(user))).status, 200);

  await post('/sign-out', undefined, cookieOf(user));
  assert.equal(
    (await guest.get('/account', cookieOf(user))).headers.get('location'),
    '/sign-in?next=%2Faccount',
  );
});

test("strangers and guests can't open, change or delete a seller's forms", async () => {
  const [seller, stranger] = [await backend.signIn(), await backend.signIn()];
  const sale = await seller.postSale();
  const path = `/listings/${sale.id}`;
  const statuses = async (account?: Account) => {
    const cookie = cookieOf(account);
    const answers = await Promise.all([
      ...['', '/sign', '/delete'].map(page => guest.get(path + page, cookie)),
      post(path, listingForm(), cookie),
      post(`${path}/delete`, undefined, cookie),
      post('/listings/new', listingForm({ id: sale.id }), cookie),
    ]);
    return answers.map(({ status }) => status);
  };
  assert.deepEqual(await statuses(stranger), [403, 403, 403, 403, 403, 409]);
  assert.deepEqual(await statuses(), [303, 303, 303, 401, 401, 401]);
  assert.deepEqual(await seller.ok('GET', `/sales/${sale.id}`), sale);
});

test('a form sent twice makes one sale, and a pin far from the town makes none', async () => {
  const seller = await backend.signIn();
  const form = listingForm({ id: randomUUID() });
  await Promise.all([1, 2].map(() => post('/listings/new', form, cookieOf(seller))));
  assert.match(
    (await post('/listings/new', listingForm({ lng: '87.7' }), cookieOf(seller))).body,
    /minus sign/,
  );
  assert.equal((await seller.ok('GET', '/me/sales')).sales.length, 1);
});

test('both coordinates may be pasted into the latitude field', async () => {
  const seller = await backend.signIn();
  await post('/listings/new', listingForm({ lat: '41.92, -87.71', lng: '' }), cookieOf(seller));
  const [{ lat, lng }] = (await seller.ok('GET', '/me/sales')).sales;
  assert.deepEqual({ lat, lng }, { lat: 41.92, lng: -87.71 });
});

test('adding a day after an out-of-range date leaves the new date empty', async () => {
  const form = listingForm({ intent: 'addDay', 'days.0.date': '+275760-09-13' });
  const { status, body } = await post('/listings/new', form, cookieOf(await backend.signIn()));
  assert.equal(status, 200);
  assert.match(body, /name="days\.1\.date" value=""/);
});

test('an unknown path returns HTML to browsers and JSON to API clients', async () => {
  const page = await guest.get('/unknown', { accept: 'text/html,*/*' });
  assert.equal(page.status, 404);
  assert.match(page.body, /<h1>Nothing here/);
  assert.equal((await guest.get('/unknown')).body.error.code, 'not_found');
});

test("hidden sales appear on no page but their owner's", async () => {
  const seller = await backend.signIn();
  const event = await postEvent(seller);
  for (const fields of [
    { visibility: 'private' },
    { visibility: 'release10am', days: [saleDay(TOMORROW)] },
    { lat: null, lng: null },
  ]) {
    const { id } = await seller.postSale({ title: 'Secret', eventId: event.id, ...fields });
    const { status, body } = await guest.get(`/s/${id}`);
    assert.equal(status, 404);
    assert.doesNotMatch(body + (await guest.get(`/e/${event.id}`)).body, /Secret|Augusta/);
    assert.match((await guest.get(`/s/${id}`, cookieOf(seller))).body, /Only you can see/);
  }
});

test('a sale page has a link preview and four photos, keeps text as text, and counts people', async () => {
  const seller = await backend.signInPremium();
  const photoUrls = await Promise.all([1, 2, 3, 4, 5].map(() => seller.uploadPhoto()));
  const { id } = await seller.postSale({
    title: '"><b>Crib</b>',
    description: '</textarea><b>',
    photoUrls,
  });

  const { body } = await guest.get(`/s/${id}`);
  assert.ok(body.includes(`property="og:image" content="${photoUrls[0]}"`));
  assert.deepEqual(
    photoUrls.map(url => body.includes(url)),
    [true, true, true, true, false],
  );
  for (const path of [
    `/s/${id}`,
    '/listings',
    ...['', '/sign', '/delete'].map(page => `/listings/${id}${page}`),
  ]) {
    const page = (await guest.get(path, cookieOf(seller))).body;
    assert.ok(page.includes('&lt;b&gt;Crib') && !page.includes('<b>'), path);
  }

  await guest.get(`/s/${id}`);
  await guest.get(`/s/${id}`, { 'user-agent': 'Slackbot-LinkExpanding 1.0' });
  assert.match(
    (await guest.get(`/directions/${id}`)).headers.get('location') ?? '',
    /destination=41\.9,-87\.7/,
  );
  const { stats } = await seller.ok('GET', `/sales/${id}/stats`);
  assert.deepEqual(stats.at(-1), { date: TODAY, views: 1, stars: 0, directions: 1 });

  await seller.delete(`/sales/${id}`);
  assert.match((await guest.get(`/s/${id}`)).body, /removed by the seller/);
});

test('the terms and the privacy policy give the contact address', async () => {
  for (const path of ['/terms', '/privacy']) {
    assert.match((await guest.get(path)).body, /mailto:hello@saturhaul\.test/);
  }
});

test('both app link files name the app from the settings', async () => {
  const apple = await guest.ok('GET', '/.well-known/apple-app-site-association');
  assert.deepEqual(apple.applinks.details, [
    {
      appIDs: ['ABCDE12345.com.saturhaul.app.staging'],
      components: [{ '/': '/s/*' }, { '/': '/e/*' }, { '/': '/sign-in' }],
    },
  ]);
  const [{ target }] = await guest.ok('GET', '/.well-known/assetlinks.json');
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    ['com.saturhaul.app.staging', [FINGERPRINT]],
  );
});
