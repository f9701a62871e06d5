import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import {
  alertListSchema,
  DAY_MS,
  HOUR_MS,
  instantIn,
  MAX_KEYWORDS,
  MINUTE_MS,
  toIso,
} from '@saturhaul/domain';
import { createSales } from '@saturhaul/server';
import { startMailCatcher } from '../../dev/mail/catcher';
import { CHICAGO, saleDay, saleInput, startBackend, type Account } from '../support';

let smtp = await startMailCatcher();
const backend = await startBackend({ settings: { SMTP_URL: smtp.url } });
after(() => Promise.all([backend.close(), smtp.close()]));

let seller: Account;
let watcher: Account;
let saleDate: string;

const alertFor = (keyword: string, fields = {}) => ({
  keyword,
  radiusMi: 10,
  center: CHICAGO,
  ...fields,
});
const cribSale = (fields = {}) =>
  saleInput({ title: 'Oak CRIB', days: [saleDay(saleDate)], ...fields });
const post = (fields = {}, owner = seller) => owner.postSale(cribSale(fields));
const matches = async () =>
  alertListSchema.parse(await watcher.ok('GET', '/alerts')).matches.map(({ id }) => id);
const mails = () => smtp.messages.filter(({ to }) => to.includes(watcher.user.email));
const mailedIds = () =>
  mails().flatMap(({ links }) => links.flatMap(link => link.split('/s/').slice(1)));

/** As three processes would, all at once. */
const runJob = (laterMs = MINUTE_MS) => {
  backend.clock.advance(laterMs);
  return Promise.all([1, 2, 3].map(() => backend.services.jobs.run('mail-alerts')));
};

const whileSmtpIsDown = async (work: () => Promise<unknown>) => {
  await smtp.close();
  await work();
  smtp = await startMailCatcher(smtp.port);
};

beforeEach(async () => {
  // A week on, the earlier tests' sales have ended.
  backend.clock.advance(7 * DAY_MS);
  saleDate = toIso(backend.clock.now() + 2 * DAY_MS).slice(0, 10);
  await backend.db.deleteFrom('alerts').execute();
  [seller, watcher] = [await backend.signIn(), await backend.signInPremium()];
  await watcher.ok('POST', '/alerts', alertFor('crib'));
});

test('alerts need premium, and belong to one account', async () => {
  assert.equal((await backend.guest.get('/alerts')).status, 401);
  assert.equal((await seller.get('/alerts')).status, 402);
  assert.equal((await seller.post('/alerts', alertFor('crib'))).status, 402);

  const { alerts } = await watcher.ok('POST', '/alerts', alertFor(' Crib '));
  assert.deepEqual(alerts, [{ ...alertFor('crib'), place: null, id: alerts[0].id }]);
  await (await backend.signInPremium()).delete(`/alerts/${alerts[0].id}`);
  assert.deepEqual((await watcher.ok('GET', '/alerts')).alerts, alerts);
  assert.deepEqual((await watcher.ok('DELETE', `/alerts/${alerts[0].id}`)).alerts, []);
});

test('bad input and one alert too many are refused by field', async () => {
  for (const [field, value] of Object.entries({ keyword: ' ', radiusMi: 101, center: null })) {
    const { body } = await watcher.post('/alerts', alertFor('lamp', { [field]: value }));
    assert.equal(body.error.field, field);
  }
  const answers = await Promise.all(
    Array.from({ length: MAX_KEYWORDS }, (_, index) =>
      watcher.post('/alerts', alertFor(`${index}`)),
    ),
  );
  assert.deepEqual(
    answers.flatMap(({ body }) => body.error?.field ?? []),
    ['keyword'],
  );
});

test('a sale shows at once and is mailed once, however many alerts, edits and runs', async () => {
  await watcher.ok('POST', '/alerts', alertFor('oak'));
  const sale = await post({ title: 'Oak CRÍB <b>cheap</b>' });
  assert.deepEqual(await matches(), [sale.id]);

  await runJob();
  await seller.ok('PATCH', `/sales/${sale.id}`, { description: 'Now with a second crib' });
  await runJob();

  assert.deepEqual(mailedIds(), [sale.id]);
  const [{ subject, text, html }] = mails();
  assert.equal(subject, 'A new sale mentions "crib" or "oak"');
  assert.match(text, /8:00\sAM\s–\s4:00\sPM\n2900 W Augusta/);
  assert.match(html, /&lt;b&gt;cheap/);
});

test('hidden, distant, ended, blocked and own sales are neither shown nor mailed', async () => {
  await watcher.ok('POST', '/alerts', alertFor('%'));
  const blocked = await post({}, await backend.signIn());
  await watcher.ok('POST', '/blocks', { kind: 'sale', id: blocked.id });
  await seller.ok('DELETE', `/sales/${(await post()).id}`);
  await post({ source: 'contributed' });
  await post({ lat: null, lng: null });
  await post({ lng: CHICAGO.lng - 0.2 });
  await post({ title: 'Tools' });
  await post({}, watcher);
  const near = await post({ lng: CHICAGO.lng - 0.19 });

  await runJob();
  assert.deepEqual(await matches(), [near.id]);
  await post({ title: 'A crib that is gone before the next run' });
  await runJob(4 * DAY_MS);
  assert.deepEqual(await matches(), []);
  assert.deepEqual(mailedIds(), [near.id]);
});

test("a release10am sale waits for 10:00 in the sale's own zone", async () => {
  const center = { lat: 34.05, lng: -118.25 };
  await watcher.ok('POST', '/alerts', alertFor('crib', { center }));
  const sale = await post({ ...center, source: 'contributed', visibility: 'release10am' });

  await runJob(instantIn('America/Los_Angeles', saleDate, '09:59') - backend.clock.now());
  assert.deepEqual([await matches(), mailedIds()], [[], []]);
  await runJob();
  assert.deepEqual([await matches(), mailedIds()], [[sale.id], [sale.id]]);
});

test('a sale is mailed when a later edit publishes it, pins it or adds the word', async () => {
  const edits = [
    [await post({ source: 'contributed' }), { visibility: 'public' }],
    [await post({ lat: null, lng: null }), CHICAGO],
    [await post({ title: 'Tools' }), { description: 'And a crib' }],
  ] as const;
  await runJob(HOUR_MS);
  for (const [{ id }, change] of edits) {
    await seller.ok('PATCH', `/sales/${id}`, change);
  }
  await runJob(HOUR_MS);

  assert.deepEqual(
    mails().map(({ subject }) => subject),
    ['3 new sales mention "crib"'],
  );
  assert.deepEqual(mailedIds().sort(), edits.map(([{ id }]) => id).sort());
});

test('sales from before an alert was made show in the app only', async () => {
  const sale = await post({ title: 'Lamps' });
  backend.clock.advance(1);
  await watcher.ok('POST', '/alerts', alertFor('lamp'));
  await runJob();
  assert.deepEqual([await matches(), mailedIds()], [[sale.id], []]);
});

test('a large import makes one mail, and the app says that its list is cut short', async () => {
  await createSales(backend.services, seller.user.id, Array(60).fill(cribSale()));
  await runJob();
  await runJob();

  assert.equal(mails().length, 1);
  assert.match(mails()[0].text, /And 10 more/);
  assert.equal((await watcher.ok('GET', '/alerts')).truncated, true);
});

test('mail waits out an SMTP outage, and leaves out a sale that was hidden meanwhile', async () => {
  const [kept, hidden] = [await post(), await post()];
  await whileSmtpIsDown(async () => {
    await runJob();
    await runJob(HOUR_MS);
    await seller.ok('PATCH', `/sales/${hidden.id}`, { visibility: 'private' });
  });
  await runJob(HOUR_MS);
  assert.deepEqual(mailedIds(), [kept.id]);

  await seller.ok('PATCH', `/sales/${hidden.id}`, { visibility: 'public' });
  await runJob();
  assert.deepEqual(mailedIds(), [kept.id, hidden.id]);
});

test('nothing is mailed once premium has ended, not even what was waiting', async () => {
  await post();
  await whileSmtpIsDown(runJob);
  await backend.setPremium(watcher.user.id, backend.clock.now());
  await post();
  await runJob(HOUR_MS);
  assert.deepEqual(mails(), []);
});

test('opening the unsubscribe link only asks; posting to it stops the mails', async () => {
  await post();
  await runJob();
  const [{ links, headers }] = mails();
  const link = links.at(-1)!;
  const byEmail = async () => (await watcher.ok('GET', '/alerts')).byEmail;
  const oneClick = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  assert.ok(headers['list-unsubscribe'].includes(`<${link}>`));

  assert.match((await backend.guest.get(link)).body, /Stop alert e-mails/);
  for (const wrong of [link.replace(watcher.user.id, seller.user.id), link.slice(0, -5)]) {
    assert.equal((await backend.guest.post(wrong, oneClick)).status, 404);
  }
  assert.equal(await byEmail(), true);

  await backend.guest.ok('POST', link, oneClick);
  await post();
  await runJob(HOUR_MS);
  assert.deepEqual([await byEmail(), mails().length, (await matches()).length], [false, 1, 2]);

  await watcher.ok('PATCH', '/alerts', { byEmail: true });
  const later = await post();
  await runJob();
  assert.deepEqual(mailedIds().slice(1), [later.id]);

  await watcher.ok('DELETE', '/me');
  await backend.guest.ok('POST', link, oneClick);
});
