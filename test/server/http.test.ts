import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SERVER_TIME_HEADER } from '@saturhaul/domain';
import { parseSettings } from '@saturhaul/server';
import { assertRefused, saleInput, START, startBackend } from '../support';

const backend = await startBackend();
const { guest } = backend;
after(backend.close);

test("every answer carries the server's time, and every refusal the one format", async () => {
  for (const [path, status] of [
    ['/health', 200],
    ['/sales', 400],
    ['/sales/%zz', 400],
    ['/me', 401],
    ['/photos/none.jpg', 404],
  ]) {
    const answer = await guest.get(path);
    assert.equal(answer.headers.get(SERVER_TIME_HEADER), String(START), path);
    assert.equal(answer.status, status);
    if (status !== 200) {
      assertRefused(answer, status);
    }
  }
});

test('a body that is broken or too large is refused, and a missing one is no fault', async () => {
  const user = await backend.signIn();
  const json = { 'content-type': 'application/json' };
  assertRefused(await user.call('POST', '/sales', new URLSearchParams('a=b'), json), 400);
  const oversized = await backend.app.inject({
    method: 'POST',
    url: '/sales',
    headers: { authorization: `Bearer ${user.token}` },
    body: saleInput({ description: 'x'.repeat(2 ** 20) }),
  });
  assertRefused({ status: oversized.statusCode, body: oversized.json() }, 413);
  assert.equal((await user.call('DELETE', '/auth/session', undefined, json)).status, 204);
});

test('plain http is not forced onto https, and https is', async t => {
  const secure = await startBackend({ settings: { PUBLIC_URL: 'https://saturhaul.test/' } });
  t.after(secure.close);
  for (const [client, forced] of [
    [guest, false],
    [secure.guest, true],
  ]) {
    const { headers } = await client.get('/health');
    assert.equal(headers.has('strict-transport-security'), forced);
    assert.equal(headers.get('content-security-policy').includes('upgrade-insecure'), forced);
  }
});

test('the rate limit holds for each account and each address, whatever a caller forwards', async t => {
  const limited = await startBackend({ settings: { REQUESTS_PER_MINUTE: '2' } });
  t.after(limited.close);
  const [first, second] = [await limited.signIn(), await limited.signIn()];
  for (const client of [limited.guest, first, second]) {
    const answers = await Promise.all(
      [1, 2, 3].map(host => client.get('/service', { 'x-forwarded-for': `192.0.2.${host}` })),
    );
    const refused = answers.filter(({ status }) => status !== 200);
    assert.equal(refused.length, 1);
    assertRefused(refused[0], 429, { code: 'rate_limited' });
    assert.ok(refused[0].headers.has('retry-after'));
  }
  assert.equal((await limited.guest.get('/health')).status, 200);
});

test('the OpenAPI document gives shapes and says which calls need sign-in', async () => {
  const { get, post } = (await guest.ok('GET', '/openapi.json')).paths['/sales'];
  assert.deepEqual(
    get.parameters.map(({ name }) => name),
    ['lat', 'lng', 'radiusMi', 'date', 'q'],
  );
  assert.deepEqual([get.security, post.security], [undefined, [{ bearer: [] }]]);
  assert.ok(post.requestBody.content['application/json'].schema.required.includes('title'));
});

test('bad settings are all named at once, without their values', () => {
  assert.throws(
    () =>
      parseSettings({
        DATABASE_URL: 'mysql://a:hunter2@db',
        SECRET_KEY: 'short',
        PORT: 'x',
        SMTP_URL: '',
      }),
    ({ message }) => {
      for (const name of ['DATABASE_URL', 'SECRET_KEY', 'PORT', 'SMTP_URL', 'PUBLIC_URL']) {
        assert.match(message, new RegExp(`${name}: `));
      }
      return !message.includes('hunter2');
    },
  );
});
