import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import { after, test } from 'node:test';
import {
  ALERT_KEYWORD,
  READ_SAMPLES,
  SAMPLES,
  sendSamples,
  serializeResponse,
  startSampleBackend,
} from '../support/api';
import { buildMark } from '../support/api/inputs';

const HIDING_CHANGES = {
  private: { visibility: 'private' },
  draft: { lat: null, lng: null },
  unreleased: { visibility: 'release10am' },
};
const SECRET_FIELDS = {
  title: `Secret ${ALERT_KEYWORD}`,
  description: 'Secret description',
  lat: 41.913579,
  lng: -87.713579,
};

const backend = await startSampleBackend();
after(backend.close);

// The sign-in samples send mail and involve no sale.
const samples = SAMPLES.filter(({ route }) => !/^POST \/(auth|sign-in)/.test(route));

/** A public sale that is on the account's shared route, history, alert matches and event. */
const createTrackedSale = async () => {
  const fixture = await backend.createFixture();
  const { account, seller, otherSaleId } = fixture;
  const sale = await seller.ok('PATCH', `/sales/${otherSaleId}`, SECRET_FIELDS);
  await account.ok('PUT', `/marks/${otherSaleId}`, buildMark(fixture));
  const secrets = [
    ...Object.values(SECRET_FIELDS).map(String),
    sale.address,
    sale.geohash,
    basename(sale.streetPhotoUrl, '.jpg'),
  ];

  const findRevealingCalls = async (callSamples, email) =>
    (await sendSamples(callSamples, fixture, email))
      .filter(response => secrets.some(secret => serializeResponse(response).includes(secret)))
      .map(({ name }) => name);
  const updateSale = change => seller.ok('PATCH', `/sales/${otherSaleId}`, change);
  return { fixture, findRevealingCalls, updateSale };
};

const replaceSaleIds = (fixture, id) => ({
  ...fixture,
  ownSaleId: id,
  otherSaleId: id,
  spamSaleId: id,
});

/** Sends each sample that takes a sale's id with `id`, and returns the responses by sample name. */
const requestSale = async (fixture, id, email) => {
  const saleFixture = replaceSaleIds(fixture, id);
  const responses = {};
  for (const sample of samples) {
    if (JSON.stringify(await sample.buildInput(saleFixture)).includes(id)) {
      const [response] = await sendSamples([sample], saleFixture, email);
      responses[sample.name] = serializeResponse(response).replaceAll(id, ':id');
    }
  }
  return responses;
};

test('control: the leak detector finds a public sale in every output that lists sales', async t => {
  const { fixture, findRevealingCalls, updateSale } = await createTrackedSale();
  t.after(() => updateSale(HIDING_CHANGES.private));
  assert.deepEqual(await findRevealingCalls(READ_SAMPLES, fixture.account.user.email), [
    'GET /geocode',
    'GET /sales',
    'GET /sales (keyword)',
    'GET /sales/:id',
    'GET /sales/:id/streetview',
    'GET /events',
    'GET /events/:id',
    'GET /me/events',
    'GET /plan',
    'GET /shared-routes/:token',
    'GET /hunts/heatmap',
    'GET /history/:list (viewed)',
    'GET /history/:list (visited)',
    'GET /history/:list (hidden)',
    'GET /alerts',
    'GET /s/:token (sale)',
    'GET /s/:token (route)',
    'GET /e/:token',
    'GET /directions/:id',
  ]);
});

for (const [state, change] of Object.entries(HIDING_CHANGES)) {
  test(`no response contains the content of a sale that has become ${state}`, async () => {
    const { fixture, findRevealingCalls, updateSale } = await createTrackedSale();
    await updateSale(change);
    assert.deepEqual(await findRevealingCalls(samples, null), []);
    // Reads run first as well, because a write sample gives the event a cover of its own.
    assert.deepEqual(
      await findRevealingCalls([...READ_SAMPLES, ...samples], fixture.account.user.email),
      [],
    );
  });

  test(`the id of another user's ${state} sale is answered like an unknown id`, async () => {
    const { fixture, updateSale } = await createTrackedSale();
    await updateSale(change);
    const stranger = await backend.signInPremium();
    for (const email of [null, stranger.user.email]) {
      assert.deepEqual(
        await requestSale(fixture, fixture.otherSaleId, email),
        await requestSale(fixture, randomUUID(), email),
      );
    }
  });
}
