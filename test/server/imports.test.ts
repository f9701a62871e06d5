import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import type { OwnSale } from '@saturhaul/domain';
import type { ReviewedRow } from '../../server/src/imports/review';
import { apiClient, saleInput, startBackend, type ApiClient } from '../support';
import { addAddresses } from '../support/addresses';
import { sheet, sheetForm } from '../support/sheets';

const backend = await startBackend();
after(() => backend.close());

await addAddresses(backend.db, [
  '2140,N Alder St,Chicago,IL,60647,41.921,-87.704',
  '2152,N Alder St,Chicago,IL,60647,41.922,-87.704',
  '2207,N Birchmont Ave,Chicago,IL,60647,41.923,-87.71',
  '3015,W Quince St,Chicago,IL,60647,41.924,-87.71',
]);

const send = async (
  client: ApiClient,
  file: string | Buffer,
  fields = {},
  path = '/imports',
): Promise<ReviewedRow[]> => (await client.ok('POST', path, sheetForm(file, fields))).rows;
const outcomes = (rows: ReviewedRow[]) => rows.map(row => row.outcome).join(' ');
const salesOf = async (client: ApiClient): Promise<OwnSale[]> =>
  (await client.ok('GET', '/me/sales')).sales;

test('the preview places rows to the house and stores nothing', async () => {
  const user = await backend.signIn();
  const rows = await send(user, sheet('street-only.csv'), {}, '/imports/preview');
  assert.deepEqual(rows[0], {
    line: 5,
    kind: 'yard',
    address: '2140 N Alder St, Chicago, IL',
    title: 'Sale at 2140 N Alder St',
    description: 'Crib, toys, women’s coats',
    days: [{ date: '2027-06-12', start: '08:00', end: '14:00' }],
    lat: 41.921,
    lng: -87.704,
    outcome: 'placed',
    problem: null,
  });
  assert.deepEqual(
    rows.map(row => row.lat),
    [41.921, 41.922, null, null],
  );
  assert.match(rows[3].problem ?? '', /Needs a pin/);
  assert.deepEqual(await salesOf(user), []);
});

test('rows become private added addresses, and unplaced ones drafts', async () => {
  const user = await backend.signIn();
  await send(user, sheet('street-only.csv'));
  const sales = await salesOf(user);
  assert.deepEqual(sales.map(sale => sale.status).sort(), ['draft', 'draft', 'live', 'live']);
  assert.ok(sales.every(sale => sale.source === 'contributed' && sale.visibility === 'private'));
  assert.deepEqual((await backend.guest.search()).body.sales, []);
});

test('the chosen hours and visibility apply, and no e-mail address is stored', async () => {
  await send(await backend.signIn(), sheet('form-responses.csv'), {
    visibility: 'public',
    start: '07:00',
    end: '12:00',
  });
  const { sales } = (await backend.guest.search()).body;
  assert.equal(sales.length, 2);
  assert.deepEqual(sales[0].days, [{ date: '2027-06-12', start: '07:00', end: '12:00' }]);
  assert.doesNotMatch(
    JSON.stringify(await backend.db.selectFrom('sales').selectAll().execute()),
    /example\.org/,
  );
});

test('a repeat is reported and imported once, also when the sheet is sent twice at once', async () => {
  const user = await backend.signIn();
  const answers = await Promise.all([1, 2].map(() => send(user, sheet('bare-list.txt'))));
  assert.deepEqual(answers.map(outcomes).sort(), [
    'draft draft duplicate draft',
    'duplicate duplicate duplicate duplicate',
  ]);
  assert.match(answers[0][2].problem ?? '', /Repeats line 1/);
  assert.equal((await salesOf(user)).length, 3);
});

test('importing again adds only what is new, whatever was edited since', async () => {
  const user = await backend.signIn();
  await send(user, 'Address,Items\n9 Elm St,Toys');
  const [draft] = await salesOf(user);
  await user.ok('PATCH', `/sales/${draft.id}`, { address: '9 N Elm Ave', lat: 41.9, lng: -87.7 });

  assert.equal(
    outcomes(await send(user, 'Address,Items\n9 ELM STREET,Toys and games')),
    'duplicate',
  );
  assert.equal(
    outcomes(await send(user, 'Address,Items\n9 Elm St,Bikes\n9 Elm St,Toys')),
    'draft duplicate',
  );
  assert.equal(outcomes(await send(user, '9 Elm St', { date: '2027-06-19' })), 'draft');
  assert.equal(outcomes(await send(await backend.signIn(), '9 Elm St')), 'draft');

  await user.delete(`/sales/${draft.id}`);
  assert.equal(
    outcomes(await send(user, 'Address,Items\n9 Elm St,Bikes\n9 Elm St,Toys')),
    'duplicate draft',
  );
});

test('a bad row holds up no other, and a pin far from its town is not used', async () => {
  const file = `${sheet('with-pins.csv')}2510 N Alder St;;;41,9;87,7`;
  assert.equal(
    outcomes(await send(await backend.signIn(), file)),
    'placed placed placed refused draft',
  );
});

test('bad input is refused by field, and changes nothing', async () => {
  const user = await backend.signIn();
  const cases: [unknown, number, string][] = [
    [sheetForm('1 Elm St', { town: '' }), 400, 'town'],
    [sheetForm('1 Elm St', { date: '2027-06-31' }), 400, 'date'],
    [sheetForm('1 Elm St', { end: '07:00' }), 400, 'end'],
    [sheetForm('1 Elm St', { visibility: 'friends' }), 400, 'visibility'],
    [sheetForm('1 Elm St', { eventId: 'spring' }), 400, 'eventId'],
    [sheetForm(Buffer.from([0xff, 0xd8, 0xff])), 400, 'file'],
    [sheetForm('1 Elm St\n'.repeat(5001)), 400, 'file'],
    [sheetForm(`1 Elm St${' '.repeat(5 * 2 ** 20)}`), 413, 'file'],
    [{ town: 'Chicago, IL' }, 400, 'body'],
  ];
  for (const [form, ...expected] of cases) {
    const { status, body } = await user.post('/imports', form);
    assert.deepEqual([status, body.error.field], expected);
  }
  assert.deepEqual(await salesOf(user), []);
});

test('the import token can only import, until it is replaced or revoked', async () => {
  const user = await backend.signIn();
  const newImporter = async () =>
    apiClient(backend.url, (await user.ok('POST', '/imports/token')).token);
  const tryImport = async (client: ApiClient) =>
    (await client.post('/imports/preview', sheetForm('1 Elm St'))).status;
  assert.deepEqual(await user.ok('GET', '/imports/token'), { createdAt: null });

  const first = await newImporter();
  assert.deepEqual(await user.ok('GET', '/imports/token'), {
    createdAt: new Date(backend.clock.now()).toISOString(),
  });
  await send(first, '1 Elm St');
  assert.equal((await salesOf(user)).length, 1);
  const others = [
    first.get('/me'),
    first.get('/me/sales'),
    first.post('/sales', saleInput()),
    first.post('/imports/token'),
  ];
  assert.deepEqual(
    (await Promise.all(others)).map(({ status }) => status),
    [401, 401, 401, 401],
  );

  const second = await newImporter();
  assert.deepEqual([await tryImport(first), await tryImport(second)], [401, 200]);
  await user.ok('DELETE', '/imports/token');
  assert.deepEqual([await tryImport(second), await tryImport(backend.guest)], [401, 401]);
});
