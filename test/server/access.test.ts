import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused, saleInput } from '../support';
import {
  populateAccount,
  SAMPLES,
  sendSamples,
  serializeResponse,
  startSampleBackend,
} from '../support/api';
import { eventInput } from '../support/events';
import { findRows } from '../support/findRows';

/**
 * `[guest, stranger]` statuses when they replay the owner's request. The stranger has premium, so
 * that a 402 can't mask a missing ownership check. The website redirects guests to sign in (303).
 */
const EXPECTED_STATUSES = {
  // Public records.
  'GET /sales/:id': [200, 200],
  'GET /sales/:id/streetview': [302, 302],
  'GET /sales/:id/feedback': [200, 200],
  'POST /sales/:id/taps': [204, 204],
  'GET /events/:id': [200, 200],
  'GET /s/:token (sale)': [200, 200],
  'GET /e/:token': [200, 200],
  'GET /directions/:id': [302, 302],
  'GET /site/*': [200, 200],

  // The unguessable URL is the authorization.
  'GET /photos/*': [200, 200],
  'GET /shared-routes/:token': [200, 200],
  'GET /s/:token (route)': [200, 200],
  'GET /alerts/unsubscribe': [200, 200],
  'POST /alerts/unsubscribe': [200, 200],

  // Only the caller's own records are read or written.
  'PUT /marks/:saleId': [401, 200],
  'GET /routes/:date': [401, 200],
  'PUT /routes/:date': [401, 200],
  'POST /routes/:date/share': [401, 200],
  'DELETE /routes/:date/share': [401, 204],
  'PUT /hunts/:date/segments/:id': [401, 204],
  'GET /history/:list (viewed)': [401, 200],
  'GET /history/:list (visited)': [401, 200],
  'GET /history/:list (hidden)': [401, 200],
  'POST /sales/:id/rating': [401, 200],
  'POST /sales/:id/warnings': [401, 200],
  'POST /reports': [401, 204],
  'POST /blocks': [401, 200],
  'DELETE /blocks/:id': [401, 200],
  'DELETE /alerts/:id': [401, 200],
  'DELETE /warnings/:id': [401, 404],
  'POST /imports/preview': [401, 200],
  'POST /imports': [401, 200],
  'POST /import': [401, 200],
  'GET /listings/new': [303, 200],
  'POST /listings/new (add a day)': [401, 200],

  // These attach the owner's photo.
  'POST /sales': [401, 400],
  'POST /events': [401, 400],
  'POST /listings/new': [401, 400],

  // Restricted to the owner.
  'PATCH /sales/:id': [401, 403],
  'DELETE /sales/:id': [401, 403],
  'GET /sales/:id/stats': [401, 403],
  'PATCH /events/:id': [401, 403],
  'DELETE /events/:id': [401, 403],
  'DELETE /events/:id/sales/:saleId': [401, 403],
  'GET /listings/:id': [303, 403],
  'POST /listings/:id': [401, 403],
  'GET /listings/:id/sign': [303, 403],
  'GET /listings/:id/delete': [303, 403],
  'POST /listings/:id/delete': [401, 403],
};

const OWNER_NOTE = 'A private note';
const UUID_PATTERN = /"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"/;

const backend = await startSampleBackend();
after(backend.close);

const fixture = await backend.createFixture();
const owner = fixture.account.user;
const stranger = await backend.signInPremium();
await populateAccount(fixture);
await fixture.account.ok('PUT', `/marks/${fixture.otherSaleId}`, { note: OWNER_NOTE });
const initialOwnerRows = await findRows(backend.db, [owner.id]);

// The sign-in samples are omitted because they contain the owner's address or mailed credentials.
const samples = SAMPLES.filter(({ route }) => !/^POST \/(auth|sign-in)/.test(route));
const guestResponses = await sendSamples(samples, fixture, null);
const strangerResponses = await sendSamples(samples, fixture, stranger.user.email);

test('every call that takes an id gives a guest and a stranger the expected status', async () => {
  const actualStatuses = {};
  for (const [index, { name, buildInput }] of samples.entries()) {
    const input = await buildInput(fixture);
    if (input.params || UUID_PATTERN.test(JSON.stringify(input))) {
      actualStatuses[name] = [guestResponses[index].status, strangerResponses[index].status];
    }
  }
  assert.deepEqual(actualStatuses, EXPECTED_STATUSES);
});

test("no call by a guest or a stranger changes the owner's rows", async () => {
  assert.deepEqual(await findRows(backend.db, [owner.id]), initialOwnerRows);
});

test("no response to a guest or a stranger contains the owner's e-mail address or note", () => {
  const secrets = [owner.email, OWNER_NOTE];
  const leakingCalls = [...guestResponses, ...strangerResponses]
    .filter(response => secrets.some(secret => serializeResponse(response).includes(secret)))
    .map(({ name }) => name);
  assert.deepEqual(leakingCalls, []);
});

test('OpenAPI marks exactly the calls that answer a guest with 401', async () => {
  const { paths } = await backend.guest.ok('GET', '/openapi.json');
  for (const { name, status } of guestResponses) {
    const [method, pattern] = name.split(' ');
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    if (operation) {
      assert.equal(Boolean(operation.security), status === 401, name);
    }
  }
});

test("creating a record with the id of another user's record is a conflict", async () => {
  const client = await backend.signIn();
  assertRefused(await client.post('/sales', saleInput({ id: fixture.ownSaleId })), 409);
  assertRefused(await client.post('/events', eventInput({ id: fixture.eventId })), 409);
});
