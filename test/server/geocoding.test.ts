import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { metersBetween, type Place } from '@saturhaul/domain';
import { loadAddresses } from '../../server/src/geocoding/loadAddresses';
import { CHICAGO, saleDay, startBackend, TOMORROW } from '../support';
import { addAddresses } from '../support/addresses';

const backend = await startBackend();
after(() => backend.close());

await addAddresses(backend.db, [
  '2140,North Alder Street,Chicago,Illinois,60647,41.921,-87.704',
  '2140,S Alder St,Chicago,IL,60623,41.851,-87.704',
  '2140,N Alder St,Portland,OR,97227,45.54,-122.67',
  '2300,N Alder St,Chicago,IL,60647,41.923,-87.704',
  '2207,N Birchmont Ave,Chicago,IL,60647,41.922,-87.71',
  '2207 1/2,N Birchmont Ave,Chicago,IL,60647,41.9221,-87.71',
  '418,Juniper Ct,,,60302,41.89,-87.79',
  '10,Washington St,Boston,MA,2108,42.358,-71.057',
  '10,Washington St,Boston,MA,02129,42.372,-71.062',
  '5,E St,Saint Louis,MO,63101,38.63,-90.19',
]);

const places = async (q: string, near = {}): Promise<Place[]> =>
  (await backend.guest.ok('GET', `/geocode?${new URLSearchParams({ q, ...near })}`)).places;

const best = async (q: string, near = {}) => {
  const [place] = await places(q, near);
  return [place?.precision, place?.lat];
};

test('postal codes and towns give their center and time zone', async () => {
  for (const q of ['60647', '60647-1234', 'Chicago, IL 60647']) {
    const [place] = await places(q);
    assert.deepEqual(
      [place.precision, place.label, place.timeZone],
      ['postcode', 'Chicago, IL 60647', 'America/Chicago'],
    );
    assert.ok(metersBetween(place, CHICAGO) < 5000);
  }
  for (const [q, label] of [
    ['st. louis mo', 'Saint Louis, MO'],
    ['OAK PARK, Illinois', 'Oak Park, IL'],
    ['New York', 'New York, NY'],
    ['Winston-Salem', 'Winston Salem, NC'],
    ['portland', 'Portland, OR'],
  ]) {
    const [place] = await places(q);
    assert.deepEqual([place.precision, place.label.replace('-', ' ')], ['town', label]);
  }
  assert.equal((await places('portland', { lat: 43.66, lng: -70.26 }))[0].label, 'Portland, ME');
});

test('an unknown place gives nothing, and a blank is refused', async () => {
  for (const q of [
    '00000',
    'Nowhereville, IL',
    '%',
    '1 constructor',
    `${'9'.repeat(150)} Alder, Ada`,
  ]) {
    assert.ok(
      (await places(q)).every(({ label }) => label.startsWith('Ada')),
      q,
    );
  }
  const { status, body } = await backend.guest.get('/geocode?q=+');
  assert.deepEqual([status, body.error.field], [400, 'q']);
});

test('a house is found whatever the case, punctuation, abbreviation or unit', async () => {
  for (const q of [
    '2140 N Alder St, Chicago, IL 60647',
    '2140 north alder street chicago illinois',
    '2140 N. ALDER ST., APT. 2B, CHICAGO',
    '2140 n alder st #3 60647',
    '2140 Alder, Logan Square, IL 60647',
    'St. Anne’s Hall, 2140 N Alder St (side door), Chicago IL, USA',
  ]) {
    assert.deepEqual(await best(q), ['house', 41.921], q);
  }
  assert.deepEqual(await best('2207½ N Birchmont Av, Chicago'), ['house', 41.9221]);
  assert.deepEqual(await best('418 Juniper, Oak Park, IL'), ['house', 41.89]);
  assert.deepEqual(await best('10 Washington St, Boston 02108'), ['house', 42.358]);
});

test('an address that could be another house is never answered as a house', async () => {
  for (const q of [
    '2140 Alder St, Chicago, IL',
    '2140 W Alder St, Chicago, IL',
    '2140 N Alder Ave, Chicago, IL',
    '2140B N Alder St, Chicago, IL',
    '2140 1/2 N Alder St, Chicago, IL',
    '2140 N Alder St, Evanston, IL',
    '2140 N Alder St, Evanston, IL 60647',
    '2140 N Alder St, Portland, ME',
    '2140 N Alder St',
    '10 Washington St, Boston, MA',
    '5 East St, St Louis, MO',
  ]) {
    assert.ok(
      (await places(q)).every(({ precision }) => precision !== 'house'),
      q,
    );
  }
});

test('a position stands in for a missing town, and never overrules a typed one', async () => {
  assert.deepEqual(await best('2140 N Alder St', CHICAGO), ['house', 41.921]);
  assert.deepEqual(await best('2140 N Alder St, Portland OR', CHICAGO), ['house', 45.54]);
  assert.deepEqual(await places('2140 N Alder St', { lat: 43.66, lng: -70.26 }), []);
});

test('an unknown house falls back to its street, postal code or town', async () => {
  assert.deepEqual(await best('2280 N Alder St, Chicago, IL'), ['street', 41.923]);
  assert.equal((await best('1 Nowhere Ln, Chicago, IL 60647'))[0], 'postcode');
  assert.equal((await best('Palmer Square Park, Chicago, IL'))[0], 'town');
});

test("only a public sale's pin is suggested, also to the owner of a hidden one", async () => {
  const seller = await backend.signIn();
  const address = '77 W Quince St, Chicago, IL';
  await seller.postSale({ address, lat: 41.91, visibility: 'private' });
  await seller.postSale({
    address,
    lat: 41.92,
    visibility: 'release10am',
    days: [saleDay(TOMORROW)],
  });
  const own = await seller.ok('GET', `/geocode?q=${address}`);
  assert.equal(own.places[0].precision, 'town');

  const sale = await seller.postSale({ address, lat: 41.93 });
  assert.deepEqual(await best('77 west quince street apt 1, chicago'), ['earlierSale', 41.93]);
  assert.equal((await best('77 W Quince St, Denver, CO'))[0], 'town');

  await seller.delete(`/sales/${sale.id}`);
  assert.equal((await best(address))[0], 'town');
});

test('loading reports progress, skips unusable rows and replaces known houses', async () => {
  const lines = Array.from(
    { length: 6000 },
    (_, index) => `-87.6,41.8,${index + 1},Cañon Rd,,Chicago,IL,\r\n`,
  );
  const bytes = Buffer.from(
    `\ufeffLON,LAT,NUMBER,STREET,UNIT,CITY,REGION,POSTCODE\r\n${lines.join('')}${lines[5999]}` +
      ',,1,Gap Rd,,Chicago,IL,\r\n-87.6,41.8,,Gap Rd,,Chicago,IL,\r\n-87.6,41.8,1,Gap Rd,,,,\r\n',
  );
  const cut = bytes.indexOf('ñ') + 1;
  const steps: number[] = [];
  const file = Readable.from([bytes.subarray(0, cut), bytes.subarray(cut)], { objectMode: false });
  const result = await loadAddresses(backend.db, file, ({ loaded }) => steps.push(loaded));
  assert.deepEqual([result, steps], [{ loaded: 6001, skipped: 3 }, [5000, 6001]]);
  assert.deepEqual(await best('1 Canon Road, Chicago'), ['house', 41.8]);

  await addAddresses(backend.db, ['1,Cañon Rd,Chicago,IL,,41.81,-87.6']);
  assert.deepEqual(await best('1 Canon Road, Chicago'), ['house', 41.81]);
});

test('a file with other columns is refused by name', async () => {
  await assert.rejects(
    loadAddresses(backend.db, Readable.from('number,street,x,y\n1,Elm,2,3')),
    /city, region, postcode, lat, lon/,
  );
});
