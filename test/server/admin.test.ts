import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { promisify } from 'node:util';
import { parseCommand } from '../../server/src/admin/commandLine';
import { createPrinter } from '../../server/src/admin/terminal';
import { writeTemporaryFile } from '../store/temporaryFile';
import { startBackend, START, type Account } from '../support';

const backend = await startBackend();
after(backend.close);

const SPONSOR_CARD = {
  sponsor: 'Example Storage',
  headline: 'Room for your finds',
  text: 'A free month.',
  url: 'https://example.com/',
};

/** Runs a command in this process and returns its output. */
const runAdmin = async (commandName: string, ...args: string[]) => {
  const output: string[] = [];
  await parseCommand(commandName, args)(
    backend.services,
    createPrinter(text => output.push(text)),
  );
  return output.join('\n');
};

/** Returns the `list` entry whose heading names `postId`, or undefined. */
const getListEntry = async (postId: string) => {
  const entries = (await runAdmin('list')).split('\n\n');
  return entries.find(entry => entry.split('\n')[0].endsWith(postId));
};

const createSale = async (fields = {}) => (await backend.signIn()).postSale(fields);

const postWarning = async (author: Account, saleId: string, text = 'Nobody home') => {
  backend.clock.advance(1);
  return (await author.ok('POST', `/sales/${saleId}/warnings`, { text })).warnings[0];
};

const postWarningsFromNewAccounts = async (saleId: string, accountCount: number) => {
  for (let index = 0; index < accountCount; index++) {
    await postWarning(await backend.signIn(), saleId);
  }
};

const reportPost = async (kind: string, id: string) =>
  (await backend.signIn()).ok('POST', '/reports', { kind, id, reason: 'spam' });

const createReportedWarning = async () => {
  const warning = await postWarning(await backend.signIn(), (await createSale()).id);
  await reportPost('warning', warning.id);
  return warning;
};

const getWarningIds = async (saleId: string) =>
  (await backend.guest.ok('GET', `/sales/${saleId}/feedback`)).warnings.map(({ id }) => id);

const formatOptions = (values: object) =>
  Object.entries(values).flatMap(([name, value]) => [`--${name}`, value]);

const addSponsorCard = async (options = {}) => {
  const output = await runAdmin('add-sponsor', ...formatOptions({ ...SPONSOR_CARD, ...options }));
  return /^Added card (.+)\.$/.exec(output)![1];
};

const findAd = async (cardId: string, client = backend.guest) =>
  (await client.ok('GET', '/ads')).ads.find(({ id }) => id === cardId);

test('warnings from three accounts flag a sale, and three from two accounts do not', async () => {
  const sale = await createSale();
  const repeatAuthor = await backend.signIn();
  await postWarning(repeatAuthor, sale.id, 'No parking');
  await postWarning(repeatAuthor, sale.id, 'Loose dog');
  await postWarningsFromNewAccounts(sale.id, 1);
  assert.equal(await getListEntry(sale.id), undefined);

  await postWarningsFromNewAccounts(sale.id, 1);
  assert.match(await getListEntry(sale.id), /^Flagged sale/);
});

test('clear unflags a sale until three accounts add new warnings', async () => {
  const sale = await createSale();
  await postWarningsFromNewAccounts(sale.id, 3);

  await runAdmin('clear', sale.id);
  await postWarningsFromNewAccounts(sale.id, 2);
  assert.equal(await getListEntry(sale.id), undefined);

  await postWarningsFromNewAccounts(sale.id, 1);
  assert.match(await getListEntry(sale.id), /^Flagged sale/);
});

test("list counts only each account's latest report of a sale", async () => {
  const sale = await createSale();
  const repeatReporter = await backend.signIn();
  for (const reason of ['other', 'spam']) {
    await repeatReporter.ok('POST', '/reports', { kind: 'sale', id: sale.id, reason });
  }
  await reportPost('sale', sale.id);

  assert.match(await getListEntry(sale.id), /Reports +2 spam$/);
});

test('list prints no control characters or line breaks from user input', async () => {
  const sale = await createSale({
    title: '\x1b[2J\x9b31m\u202eWatches\x07',
    description: 'Cheap\r\nFlagged sale made-up',
  });
  await reportPost('sale', sale.id);

  const entry = await getListEntry(sale.id);
  assert.doesNotMatch(entry, /^Flagged/m);
  assert.doesNotMatch(entry.replaceAll('\n', ''), /\p{C}/u);
});

test('remove deletes a sale and its photos', async () => {
  const seller = await backend.signIn();
  const photoUrl = await seller.uploadPhoto();
  const sale = await seller.postSale({ photoUrls: [photoUrl] });
  await reportPost('sale', sale.id);

  await runAdmin('remove', sale.id);

  assert.equal(await getListEntry(sale.id), undefined);
  assert.equal((await backend.guest.get(`/sales/${sale.id}`)).status, 404);
  assert.equal((await backend.guest.get(photoUrl)).status, 404);
});

test('clear fails for a sale that is already removed', async () => {
  const sale = await createSale();
  await runAdmin('remove', sale.id);

  await assert.rejects(runAdmin('clear', sale.id), /already removed/);
});

test('clear keeps a reported warning and deletes its reports', async () => {
  const warning = await createReportedWarning();
  assert.match(await getListEntry(warning.id), /^Reported warning/);

  await runAdmin('clear', warning.id);

  assert.equal(await getListEntry(warning.id), undefined);
  assert.deepEqual(await getWarningIds(warning.saleId), [warning.id]);
});

test('remove deletes a warning', async () => {
  const warning = await createReportedWarning();

  await runAdmin('remove', warning.id);

  assert.deepEqual(await getWarningIds(warning.saleId), []);
});

test('a sponsor card is served to free users and not to subscribers', async () => {
  const cardId = await addSponsorCard();

  assert.deepEqual(await findAd(cardId, await backend.signIn()), { ...SPONSOR_CARD, id: cardId });
  assert.equal(await findAd(cardId, await backend.signInPremium()), undefined);
});

test('end-sponsor stops serving a card', async () => {
  const cardId = await addSponsorCard();

  await runAdmin('end-sponsor', cardId);

  assert.equal(await findAd(cardId), undefined);
});

test('a sponsor card expires when its last day ends in UTC', async context => {
  context.after(() => backend.clock.set(START));
  const cardId = await addSponsorCard({ 'last-day': '2098-12-31' });
  assert.match(await runAdmin('sponsors'), new RegExp(`${cardId}, through 2098-12-31`));

  backend.clock.set('2098-12-31T23:59:59Z');
  assert.ok(await findAd(cardId));
  backend.clock.advance(1000);
  assert.equal(await findAd(cardId), undefined);
});

test('load-addresses makes a house geocodable and prints its progress', async context => {
  const file = await writeTemporaryFile(
    'number,street,city,region,postcode,lat,lon\n12,Elm St,Chicago,IL,60622,41.9,-87.7\n,,,,,,x\n',
  );
  context.after(file.remove);

  assert.match(await runAdmin('load-addresses', file.path), /\(100%\)\nDone: 1 loaded, 1 skipped/);
  const { places } = await backend.guest.ok('GET', '/geocode?q=12 Elm Street, Chicago, IL');
  assert.equal(places[0].precision, 'house');
});

test('an error names the invalid command or argument', async () => {
  await assert.rejects(runAdmin('lst'), /Unknown command "lst". Use one of list/);
  await assert.rejects(runAdmin('remove'), /Check the id. It is missing/);
  await assert.rejects(addSponsorCard({ sponsor: ' ' }), /Check the sponsor.*blank/);
  await assert.rejects(addSponsorCard({ url: 'tel:5551234' }), /Check the url.*https/);
});

test('npm run admin queries the configured database and exits with 1 on an error', async () => {
  const { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, PHOTO_DIR } =
    backend.services.settings;
  const settings = { DATABASE_URL, PUBLIC_URL, SECRET_KEY, SMTP_URL, MAIL_FROM, PHOTO_DIR };
  const args = ['run', '--silent', 'admin', '--', 'remove', randomUUID()];

  await assert.rejects(promisify(execFile)('npm', args, { env: { ...process.env, ...settings } }), {
    code: 1,
    stderr: /No sale or warning has the id/,
  });
});
