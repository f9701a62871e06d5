import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { assertRefused } from '../support';
import { populateAccount, sendRequest, startSampleBackend, WRITE_SAMPLES } from '../support/api';
import { purchaseReceipt } from '../support/api/inputs';
import { postEvent } from '../support/events';
import { findRows } from '../support/findRows';

const backend = await startSampleBackend();
const { db } = backend;
after(backend.close);

/** An account with a row in every table that references `users`. */
const createPopulatedFixture = async () => {
  const fixture = await backend.createFixture();
  const { account, seller, marker, ownSaleId, otherSaleId } = fixture;
  const userId = account.user.id;
  await populateAccount(fixture);
  await seller.ok('POST', '/blocks', { kind: 'sale', id: ownSaleId });

  const event = await postEvent(seller);
  const bannedSale = await account.postSale({ title: marker, eventId: event.id });
  await seller.ok('DELETE', `/events/${event.id}/sales/${bannedSale.id}`);

  await db.insertInto('identities').values({ issuer: 'issuer', subject: marker, userId }).execute();
  await db.insertInto('alertMails').values({ userId, saleId: otherSaleId }).execute();
  return fixture;
};

const listPhotoIds = async ownerId => {
  const photos = await db
    .selectFrom('photos')
    .select('name')
    .where('ownerId', '=', ownerId)
    .execute();
  return photos.map(({ name }) => basename(name, '.jpg'));
};

const findPhotoFiles = async photoIds =>
  (await readdir(backend.services.settings.PHOTO_DIR)).filter(file =>
    photoIds.some(id => file.includes(id)),
  );

test('control: the populated account has a row in every table that references users', async () => {
  const { account } = await createPopulatedFixture();
  const { rows: tables } = await sql`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
  `.execute(db);
  const userRows = await findRows(db, [account.user.id]);
  const emptyTables = tables.filter(
    ({ name }) => !userRows.some(row => row.startsWith(`${name} `)),
  );
  assert.deepEqual(emptyTables, []);
});

for (const route of ['DELETE /me', 'POST /account/delete']) {
  test(`${route} removes the user's id, address, texts and photos from all tables but subscriptions`, async () => {
    const { account, marker } = await createPopulatedFixture();
    const photoIds = await listPhotoIds(account.user.id);
    await sendRequest(account, route, {});
    const rows = await findRows(db, [account.user.id, marker, ...photoIds]);
    // The store's statements, which quote the account's id, are kept so that a refund stays known.
    assert.deepEqual(
      rows.map(row => row.split(' ')[0]),
      ['subscriptions'],
    );
  });
}

test('deleting an account deletes its attached and unattached photos and their thumbnails', async () => {
  const { account } = await backend.createFixture();
  await account.uploadPhoto();
  const photoIds = await listPhotoIds(account.user.id);
  assert.equal((await findPhotoFiles(photoIds)).length, 4);
  await account.ok('DELETE', '/me');
  assert.deepEqual(await findPhotoFiles(photoIds), []);
});

test('deleting an account ends its sessions on other devices', async () => {
  const account = await backend.signIn();
  const secondDevice = await backend.signIn(account.user.email);
  await account.ok('DELETE', '/me');
  assertRefused(await secondDevice.get('/me'), 401);
});

test('deleting an account frees its subscription for another account', async () => {
  const fixture = await backend.createFixture();
  const receipt = await purchaseReceipt(fixture);
  await fixture.account.ok('POST', '/billing/receipt', receipt);
  const newAccount = await backend.signIn();
  assertRefused(await newAccount.post('/billing/receipt', receipt), 409);
  await fixture.account.ok('DELETE', '/me');
  assert.equal((await newAccount.ok('POST', '/billing/receipt', receipt)).premium, true);
});

test("other users' routes report the deleted account's sale as removed", async () => {
  const { account, seller, ownSaleId, date } = await backend.createFixture();
  await seller.ok('PUT', `/routes/${date}`, { stopIds: [ownSaleId] });
  await account.ok('DELETE', '/me');
  assert.deepEqual((await seller.ok('GET', `/routes/${date}`)).removedStopIds, [ownSaleId]);
});

test("a member of the deleted account's event stays listed, with its photo", async () => {
  const { account, otherSaleId } = await backend.createFixture();
  await account.ok('DELETE', '/me');
  const { photoUrls } = await backend.guest.ok('GET', `/sales/${otherSaleId}`);
  assert.equal((await backend.guest.get(photoUrls[0])).status, 200);
});

test('writes that race with the deletion cause no 500 and leave no row', async () => {
  const fixture = await backend.createFixture();
  const { account } = fixture;
  // A sign-in belongs to no account, and a subscription's row outlives its account.
  const samples = WRITE_SAMPLES.filter(
    ({ route }) => !/^POST \/(auth|sign-in|billing)/.test(route),
  );
  const inputs = await Promise.all(samples.map(({ buildInput }) => buildInput(fixture)));

  const responses = await Promise.all([
    account.delete('/me'),
    ...samples.map(({ route }, index) => sendRequest(account, route, inputs[index])),
  ]);
  // PostgreSQL may abort the deletion to resolve a deadlock, which is a retryable 503.
  await account.delete('/me');

  assert.deepEqual(
    responses.filter(({ status }) => status === 500),
    [],
  );
  assert.deepEqual(await findRows(db, [account.user.id]), []);
});
