import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { writeTemporaryFile } from '../store/temporaryFile';
import { startBackend, START, type Account } from '../support';

const backend = await startBackend();
after(backend.close);

const { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, PHOTO_DIR } =
  backend.services.settings;
const env = {
  ...process.env,
  DATABASE_URL,
  PUBLIC_URL,
  SECRET_KEY,
  SMTP_URL,
  MAIL_FROM,
  PHOTO_DIR,
};

const admin = async (...args: string[]) =>
  (await promisify(execFile)('npm', ['run', '--silent', 'admin', '--', ...args], { env })).stdout;

const warn = async (account: Account, { id }: { id: string }, text: string) => {
  backend.clock.advance(1);
  return (await account.ok('POST', `/sales/${id}/warnings`, { text })).warnings[0];
};
const report = (account: Account, kind: string, { id }: { id: string }, reason: string) =>
  account.ok('POST', '/reports', { kind, id, reason });
const headings = (list: string) => list.match(/^(Flagged|Reported) .*/gm) ?? [];

const CARD = {
  sponsor: 'Example Storage',
  headline: 'Room for your finds',
  text: 'A free month.',
  url: 'https://example.com/',
};
const options = (values: object) =>
  Object.entries(values).flatMap(([name, value]) => [`--${name}`, value]);

test('flagged and reported posts are listed inertly, then cleared or removed', async () => {
  const [seller, ...shoppers] = await Promise.all([0, 1, 2, 3].map(() => backend.signIn()));
  const [flagged, twoWarners] = [await seller.postSale(), await seller.postSale()];
  await Promise.all(shoppers.map(shopper => warn(shopper, flagged, 'Nobody home')));
  const rude = await warn(shoppers[0], twoWarners, 'The seller is a crook');
  const fair = await warn(shoppers[0], twoWarners, 'No parking');
  await warn(shoppers[1], twoWarners, 'Loose dog');
  const photo = await seller.uploadPhoto();
  const reported = await seller.postSale({
    title: '\x1b[2J\x9b31m\u202eWatches\x07',
    description: 'Cheap\r\nFlagged sale made-up',
    photoUrls: [photo],
  });
  await report(shoppers[0], 'sale', reported, 'other');
  await Promise.all(shoppers.slice(0, 2).map(shopper => report(shopper, 'sale', reported, 'spam')));
  await Promise.all([rude, fair].map(warning => report(seller, 'warning', warning, 'offensive')));

  const list = await admin('list');
  assert.deepEqual(headings(list), [
    `Flagged sale ${flagged.id}`,
    `Reported sale ${reported.id}`,
    `Reported warning ${rude.id}`,
    `Reported warning ${fair.id}`,
  ]);
  assert.match(list, /Reports +2 spam\n/);
  assert.doesNotMatch(list.replaceAll('\n', ''), /[\p{C}@]/u);

  await Promise.all([admin('clear', flagged.id), admin('remove', reported.id)]);
  await Promise.all([admin('clear', fair.id), admin('remove', rude.id)]);
  await warn(shoppers[0], flagged, 'Still nobody');
  assert.equal(await admin('list'), 'Nothing to review.\n');
  for (const [path, status] of [
    [`/sales/${flagged.id}`, 200],
    [`/sales/${reported.id}`, 404],
    [photo, 404],
  ] as const) {
    assert.equal((await backend.guest.get(path)).status, status);
  }
  const { warnings } = await backend.guest.ok('GET', `/sales/${twoWarners.id}/feedback`);
  assert.deepEqual(warnings.slice(1), [fair]);

  await Promise.all(shoppers.map(shopper => warn(shopper, flagged, 'Still nobody')));
  assert.deepEqual(headings(await admin('list')), [`Flagged sale ${flagged.id}`]);
});

test('sponsor cards reach everyone but subscribers, until they are ended or run out', async () => {
  const ads = async (client = backend.guest) => (await client.ok('GET', '/ads')).ads;
  await admin('add-sponsor', ...options(CARD));
  await admin('add-sponsor', ...options({ ...CARD, 'last-day': '2098-12-31' }));

  const [open, dated] = await ads(await backend.signIn());
  assert.deepEqual(open, { ...CARD, id: open.id });
  assert.deepEqual(await ads(await backend.signInPremium()), []);
  assert.match(await admin('sponsors'), new RegExp(`${dated.id}, through 2098-12-31`));

  await admin('end-sponsor', open.id);
  backend.clock.set('2098-12-31T23:59:59Z');
  assert.deepEqual(await ads(), [dated]);
  backend.clock.advance(1000);
  assert.deepEqual(await ads(), []);
  backend.clock.set(START);
});

test('loaded addresses are found, and progress is shown', async context => {
  const file = await writeTemporaryFile(
    'number,street,city,region,postcode,lat,lon\n12,Elm St,Chicago,IL,60622,41.9,-87.7\n,,,,,,x\n',
  );
  context.after(file.remove);

  assert.match(await admin('load-addresses', file.path), /\(100%\)\nDone: 1 loaded, 1 skipped/);
  const { places } = await backend.guest.ok('GET', '/geocode?q=12 Elm Street, Chicago, IL');
  assert.equal(places[0].precision, 'house');
});

test('a mistake is named, and the command fails', async () => {
  const mistakes: [string[], RegExp][] = [
    [['lst'], /no command lst. Use one of list/],
    [['remove'], /Check the id. It is missing/],
    [['remove', randomUUID()], /No sale or warning has the id/],
    [['add-sponsor', ...options({ ...CARD, url: 'tel:5551234' })], /Check the url.*https/],
  ];
  await Promise.all(
    mistakes.map(([args, stderr]) => assert.rejects(admin(...args), { code: 1, stderr })),
  );
});
