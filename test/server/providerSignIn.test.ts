import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MINUTE_MS } from '@saturhaul/domain';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { assertRefused, startBackend } from '../support';

const CLIENT_ID = 'saturhaul-app';

const provider = new OAuth2Server();
const { kid } = await provider.issuer.keys.generate('RS256');
const startProvider = async (port = 0) => {
  await provider.start(port, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  return provider.issuer.url;
};
const issuer = await startProvider();

const settings = { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: CLIENT_ID, OIDC_NAME: 'Town ID' };
const backend = await startBackend({ settings, now: Date.now() });
const { guest } = backend;
after(() => Promise.all([backend.close(), provider.stop()]));

const newNonce = async (client = guest) => (await client.ok('POST', '/auth/nonce')).nonce;
const idTokenWith = async (claims = {}) => {
  const defaults = { aud: CLIENT_ID, sub: randomUUID(), nonce: await newNonce() };
  return provider.issuer.buildToken({
    scopesOrTransform: (_, payload) => Object.assign(payload, defaults, claims),
  });
};
const open = idToken => guest.post('/auth/session', { idToken });
const userFrom = async claims => (await open(await idTokenWith(claims))).body.user;

test("the provider's code flow ends in an ordinary session, once", async () => {
  const info = await guest.ok('GET', '/service');
  assert.deepEqual(info.provider, { name: 'Town ID', issuer, clientId: CLIENT_ID });

  const app = { client_id: CLIENT_ID, redirect_uri: `${backend.url}/callback` };
  const query = new URLSearchParams({ ...app, response_type: 'code', nonce: await newNonce() });
  const { headers } = await guest.get(`${issuer}/authorize?${query}`);
  const code = new URL(headers.get('location')).searchParams.get('code');
  const grant = new URLSearchParams({ ...app, grant_type: 'authorization_code', code });
  const { id_token: idToken } = await guest.ok('POST', `${issuer}/token`, grant);

  const { token, user } = (await open(idToken)).body;
  assert.deepEqual((await guest.get('/me', { authorization: `Bearer ${token}` })).body, user);
  assertRefused(await open(idToken), 400, { code: 'invalid_id_token' });
});

test('only a vouched address joins the e-mail account', async () => {
  const { user } = await backend.signIn();
  for (const vouched of [true, 'true']) {
    const joined = await userFrom({ email: user.email.toUpperCase(), email_verified: vouched });
    assert.equal(joined.id, user.id);
  }
  for (const vouched of [false, 'false', undefined]) {
    const separate = await userFrom({ email: user.email, email_verified: vouched });
    assert.notEqual(separate.id, user.id);
    assert.equal(separate.email, '');
  }
});

test('the account follows the subject, also when the address changes or two sign in at once', async () => {
  const sub = randomUUID();
  const [first, second] = await Promise.all([userFrom({ sub }), userFrom({ sub })]);
  const moved = await userFrom({ sub, email: 'moved@example.com', email_verified: true });
  assert.deepEqual([second.id, moved.id], [first.id, first.id]);
});

test('a token with a wrong or missing claim opens nothing', async () => {
  for (const claims of [
    { aud: 'another-app' },
    { aud: [CLIENT_ID, 'another-app'], azp: 'another-app' },
    { iss: `${issuer}/other` },
    { exp: Math.floor(backend.clock.now() / 1000) - 120 },
    { exp: undefined },
    { sub: undefined },
    { nonce: undefined },
    { nonce: 'made up' },
  ]) {
    assertRefused(await open(await idTokenWith(claims)), 400, { code: 'invalid_id_token' });
  }
});

test('a token that the provider did not sign opens nothing', async () => {
  const claims = decodeJwt(await idTokenWith());
  const { privateKey } = await generateKeyPair('RS256');
  const signed = (header, key) => new SignJWT(claims).setProtectedHeader(header).sign(key);
  for (const idToken of [
    'not a token',
    new UnsecuredJWT(claims).encode(),
    await signed({ alg: 'RS256', kid }, privateKey),
    await signed({ alg: 'RS256', kid: 'unknown' }, privateKey),
    await signed({ alg: 'HS256', kid }, Buffer.from(CLIENT_ID)),
  ]) {
    assertRefused(await open(idToken), 400, { code: 'invalid_id_token' });
  }
});

test('a nonce expires', async () => {
  const idToken = await idTokenWith();
  backend.clock.advance(31 * MINUTE_MS);
  assertRefused(await open(idToken), 400);
  assert.ok(await userFrom({}));
});

test('while the provider is down the answer says so, and then sign-in works again', async t => {
  const fresh = await startBackend({
    settings: { ...settings, LOG_LEVEL: 'silent' },
    now: Date.now(),
  });
  t.after(fresh.close);
  const idToken = await idTokenWith({ nonce: await newNonce(fresh.guest) });

  const { port } = provider.address();
  await provider.stop();
  const whileDown = await fresh.guest.post('/auth/session', { idToken });
  await startProvider(port);
  assertRefused(whileDown, 503, { code: 'provider_unavailable' });
  assert.equal((await fresh.guest.post('/auth/session', { idToken })).status, 200);
});
