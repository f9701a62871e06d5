import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { feedbackSchema, type Sale, type Warning } from '@saturhaul/domain';
import { createDetectedSale } from '@saturhaul/server';
import { saleDay, saleInput, startBackend, TOMORROW, type ApiClient } from '../support';

const backend = await startBackend();
after(backend.close);

const scene = async (fields = {}) => {
  const [seller, shopper] = [await backend.signIn(), await backend.signIn()];
  const { id } = await seller.postSale(fields);
  return {
    seller,
    shopper,
    id,
    rate: (client: ApiClient, stars: unknown) => client.post(`/sales/${id}/rating`, { stars }),
    warn: (client: ApiClient, text: unknown) => client.post(`/sales/${id}/warnings`, { text }),
    read: async (client = backend.guest) =>
      feedbackSchema.parse(await client.ok('GET', `/sales/${id}/feedback`)),
  };
};

const texts = ({ warnings }: { warnings: Warning[] }) => warnings.map(({ text }) => text);

test('a new rating replaces the old one, and an edit of the sale keeps the sums', async () => {
  const { seller, shopper, id, rate, read } = await scene();
  await rate(await backend.signIn(), 4);
  await rate(shopper, 5);

  const { body } = await rate(shopper, 2);
  assert.deepEqual(body, { ratingSum: 6, ratingCount: 2, ownStars: 2, warnings: [] });
  assert.equal((await read()).ownStars, null);
  const edited = await seller.ok('PATCH', `/sales/${id}`, { title: 'Bigger sale' });
  assert.deepEqual([edited.ratingSum, edited.ratingCount], [6, 2]);
});

test('sums stay right while people rate, the seller edits and accounts are deleted', async () => {
  const { seller, id, rate, read } = await scene();
  const raters = await Promise.all(Array.from({ length: 10 }, () => backend.signIn()));
  const [leaving, staying] = [raters.slice(0, 3), raters.slice(3)];
  await Promise.all(leaving.map(rater => rate(rater, 5)));

  const answers = await Promise.all([
    ...staying.flatMap((rater, index) => [
      ...[1, 3, 4].map(stars => rate(rater, stars)),
      seller.patch(`/sales/${id}`, { title: `Edit ${index}` }),
    ]),
    ...leaving.map(rater => rater.delete('/me')),
  ]);

  assert.ok(answers.every(({ status }) => status < 300));
  const kept = await Promise.all(staying.map(async rater => (await read(rater)).ownStars!));
  const { ratingSum, ratingCount } = await read();
  assert.deepEqual([ratingSum, ratingCount], [kept.reduce((sum, stars) => sum + stars), 7]);
});

test('guests and the seller can neither rate nor warn, and bad input changes nothing', async () => {
  const { seller, shopper, rate, warn, read } = await scene();
  for (const [client, status] of [
    [backend.guest, 401],
    [seller, 403],
  ] as const) {
    assert.equal((await rate(client, 5)).status, status);
    assert.equal((await warn(client, 'Closed early')).status, status);
  }
  for (const stars of [0, 6, 2.5, '5', null]) {
    assert.equal((await rate(shopper, stars)).body.error.field, 'stars');
  }
  for (const text of [' ', 'x'.repeat(281), 'a\0b', 'Overpriced shit', 7]) {
    assert.equal((await warn(shopper, text)).body.error.field, 'text');
  }
  assert.deepEqual(await read(), { ratingSum: 0, ratingCount: 0, ownStars: null, warnings: [] });
});

test('warnings are public, sorted newest first and deduplicated', async () => {
  const { shopper, warn, read } = await scene();
  await Promise.all([warn(shopper, ' No\n\nparking '), warn(shopper, 'No parking')]);
  backend.clock.advance(1);
  await warn(shopper, 'Loose dog');

  assert.deepEqual(texts(await read()), ['Loose dog', 'No parking']);
});

test("a warning's userId is returned only to its author", async () => {
  const { shopper, warn, read } = await scene();
  await warn(shopper, 'Loose dog');

  assert.doesNotMatch(JSON.stringify(await read()), new RegExp(`@|${shopper.user.id}`));
  assert.equal((await read(shopper)).warnings[0].userId, shopper.user.id);
});

test('one account leaves at most five warnings on a sale', async () => {
  const { shopper, warn } = await scene();
  const answers = await Promise.all([...'abcdefg'].map(text => warn(shopper, text)));
  assert.equal(answers.filter(({ status }) => status === 400).length, 2);
});

test('only its author can delete a warning, and it goes with their account', async () => {
  const { seller, shopper, warn, read } = await scene();
  const [{ id }] = (await warn(shopper, 'Closed')).body.warnings;
  assert.equal((await seller.delete(`/warnings/${id}`)).status, 404);
  await warn(shopper, 'Open again');

  await shopper.ok('DELETE', `/warnings/${id}`);
  assert.deepEqual(texts(await read()), ['Open again']);
  await shopper.ok('DELETE', '/me');
  assert.deepEqual(texts(await read()), []);
});

for (const [name, method, change] of [
  ['private', 'PATCH', { visibility: 'private' }],
  ['not yet released', 'PATCH', { visibility: 'release10am', days: [saleDay(TOMORROW)] }],
  ['deleted', 'DELETE', undefined],
] as const) {
  test(`nothing reaches a sale that is ${name}, or its warnings`, async () => {
    const { seller, shopper, id, rate, warn } = await scene();
    const [warning] = (await warn(await backend.signIn(), 'Steep steps')).body.warnings;
    await seller.ok(method, `/sales/${id}`, change);

    const answers = await Promise.all([
      shopper.get(`/sales/${id}/feedback`),
      rate(shopper, 3),
      warn(shopper, 'Closed'),
      ...[
        { kind: 'sale', id },
        { kind: 'warning', id: warning.id },
        { kind: 'warning', id: randomUUID() },
      ].flatMap(post => [
        shopper.post('/reports', { ...post, reason: 'spam' }),
        shopper.post('/blocks', post),
      ]),
    ]);
    assert.deepEqual(new Set(answers.map(({ status }) => status)), new Set([404]));
  });
}

test("a block hides the author's sales and warnings from one user, until it is undone", async () => {
  const { shopper, warn, read } = await scene();
  const pest = await backend.signIn();
  const pestsSale = await pest.postSale();
  const [warning] = (await warn(pest, 'Come to mine instead')).body.warnings;
  const sees = async (client: ApiClient) => [
    (await client.search()).body.sales.some((sale: Sale) => sale.id === pestsSale.id),
    (await read(client)).warnings.length > 0,
  ];

  await shopper.ok('POST', '/blocks', { kind: 'warning', id: warning.id });
  const { blocks } = await shopper.ok('POST', '/blocks', { kind: 'sale', id: pestsSale.id });
  assert.deepEqual(blocks, [
    {
      id: blocks[0].id,
      kind: 'warning',
      excerpt: warning.text,
      createdAt: warning.createdAt,
    },
  ]);
  assert.deepEqual(await pest.ok('DELETE', `/blocks/${blocks[0].id}`), { blocks: [] });
  assert.deepEqual(await sees(shopper), [false, false]);
  assert.deepEqual(await sees(backend.guest), [true, true]);

  assert.deepEqual(await shopper.ok('DELETE', `/blocks/${blocks[0].id}`), { blocks: [] });
  assert.deepEqual(await sees(shopper), [true, true]);
});

test("one's own posts can't be reported or blocked, and a detected sale has nobody to block", async () => {
  const { seller, id } = await scene();
  assert.equal((await seller.post('/blocks', { kind: 'sale', id })).status, 403);
  assert.equal((await seller.post('/reports', { kind: 'sale', id, reason: 'spam' })).status, 403);

  const detected = { kind: 'sale', id: await createDetectedSale(backend.services, saleInput()) };
  assert.equal((await seller.post('/blocks', detected)).status, 400);
  assert.equal((await seller.post('/reports', { ...detected, reason: 'privacy' })).status, 204);
});

test('a sale with an obscene word is neither saved nor edited, and the field is named', async () => {
  const { seller, id } = await scene({ title: 'Hooker furniture' });
  for (const field of ['title', 'description', 'address']) {
    const change = { [field]: 'Cheap shit' };
    assert.equal((await seller.post('/sales', saleInput(change))).body.error.field, field);
    assert.equal((await seller.patch(`/sales/${id}`, change)).body.error.field, field);
  }
  const { sales } = await seller.ok('GET', '/me/sales');
  assert.deepEqual(
    sales.map((sale: Sale) => sale.title),
    ['Hooker furniture'],
  );
});
