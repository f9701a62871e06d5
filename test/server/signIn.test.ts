import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@saturhaul/domain';
import { apiClient, assertRefused, startBackend } from '../support';

const backend = await startBackend();
const { guest, clock, db } = backend;
after(backend.close);

const askForLink = async email => {
  await guest.ok('POST', '/auth/email-link', { email });
  const { links, text } = await backend.mail.next(email.trim());
  const link = new URL(links[0]);
  return { link, token: link.searchParams.get('token'), code: text.match(/\b\d{6}\b/)[0] };
};
const open = proof => guest.post('/auth/session', proof);
const otherThan = code => (code === '000000' ? '000001' : '000000');

test('the mailed link signs in once, and opening it spends nothing', async () => {
  const { link, token } = await askForLink('link@example.com');
  assert.equal(link.origin + link.pathname, `${backend.url}/sign-in`);
  await guest.get(link.href);

  const answers = await Promise.all([1, 2, 3].map(() => open({ token })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400, 400]);
  const session = answers.find(({ status }) => status === 200).body;
  assert.deepEqual(await apiClient(backend.url, session.token).ok('GET', '/me'), {
    id: session.user.id,
    email: 'link@example.com',
    premium: false,
    premiumUntil: null,
    unlistedMode: 'off',
    createdAt: new Date(clock.now()).toISOString(),
  });
});

test('the typed code signs in to one account however the address is typed', async () => {
  const { user } = await backend.signIn('code@example.com');
  const { token, code } = await askForLink(' Code@Example.COM ');
  assertRefused(await open({ email: 'other@example.com', code }), 400, { field: 'code' });

  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  assert.equal((await open({ email: 'CODE@example.com', code: spaced })).body.user.id, user.id);
  assertRefused(await open({ email: user.email, code }), 400, { code: 'invalid_code' });
  assertRefused(await open({ token }), 400, { code: 'invalid_link' });
});

test('an earlier mail still works after asking again, until it expires', async () => {
  const email = 'twice@example.com';
  const [first, second] = [await askForLink(email), await askForLink(email)];
  clock.advance(30 * MINUTE_MS - 1);
  assert.equal((await open({ email, code: first.code })).status, 200);
  clock.advance(1);
  assertRefused(await open({ email, code: second.code }), 400);
  assertRefused(await open({ token: second.token }), 400);
});

test('five wrong tries end a code, also when sent at once, and leave the link working', async () => {
  const email = 'guess@example.com';
  const { token, code } = await askForLink(email);
  await Promise.all([1, 2, 3, 4, 5].map(() => open({ email, code: otherThan(code) })));
  assertRefused(await open({ email, code }), 400, { code: 'invalid_code' });
  assert.equal((await open({ token })).status, 200);
});

test('new codes buy no more than fifty tries a day', async () => {
  const email = 'patient@example.com';
  for (let round = 0; round < 10; round++) {
    const { code } = await askForLink(email);
    await Promise.all([1, 2, 3, 4, 5].map(() => open({ email, code: otherThan(code) })));
  }
  assertRefused(await guest.post('/auth/email-link', { email }), 429, { code: 'rate_limited' });

  clock.advance(31 * MINUTE_MS);
  const { token, code } = await askForLink(email);
  assert.match((await open({ email, code })).body.error.message, /Open the link/);
  assert.equal((await open({ token })).status, 200);
});

test('no token or code is stored, and old links are forgotten', async () => {
  const { token, code } = await askForLink('stored@example.com');
  const session = await backend.signIn();
  const rows = table => db.selectFrom(table).selectAll().execute();
  const values = [...(await rows('signInLinks')), ...(await rows('sessions'))].flatMap(
    Object.values,
  );
  assert.ok([token, code, session.token].every(secret => !values.includes(secret)));

  clock.advance(2 * DAY_MS);
  await backend.services.jobs.run('forget-sign-ins');
  assert.deepEqual(await rows('signInLinks'), []);
});

test('signing out ends that session alone, for browsing too', async () => {
  const phone = await backend.signIn('out@example.com');
  const tablet = await backend.signIn('out@example.com');
  await phone.ok('DELETE', '/auth/session');
  assertRefused(await phone.get('/me'), 401);
  assertRefused(await phone.search(), 401);
  assert.equal((await tablet.get('/me')).status, 200);
});

test('a bad address names the field and sends nothing', async () => {
  const sent = backend.mail.messages.length;
  for (const email of ['nobody', '', 7, 'a@example.com, b@example.com', 'a@example.com\nBcc: b']) {
    assertRefused(await guest.post('/auth/email-link', { email }), 400, { field: 'email' });
  }
  assertRefused(await open({ email: 'a@example.com', code: '12' }), 400, { field: 'code' });
  assert.equal(backend.mail.messages.length, sent);
});

test('without a provider, the service says so and takes no ID token', async () => {
  assert.deepEqual(await guest.ok('GET', '/service'), {
    provider: null,
    contactEmail: 'hello@saturhaul.test',
  });
  assertRefused(await open({ idToken: 'a.b.c' }), 400, { field: 'idToken' });
});
