import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS } from '@saturhaul/domain';
import {
  APP_ID,
  newTransaction,
  signNotification,
  YEAR_MS,
  type Notice,
  type Transaction,
} from '../store/appleMessages';
import { startLocalStore } from '../store/localStore';
import { assertFree, assertPremiumUntil, assertRefused } from '../store/receiptChecks';
import { createSigningChain } from '../store/signingChain';
import { startBackend, START, type Account } from '../support';

const now = () => backend.clock.now();
const store = await startLocalStore({ now, backendUrl: () => backend.url });
const backend = await startBackend({ settings: store.settings });
after(() => Promise.all([backend.close(), store.close()]));

const GRACE_END = START + YEAR_MS + 16 * DAY_MS;
const GRACE = { subtype: 'GRACE_PERIOD', gracePeriodExpiresDate: GRACE_END };

let account: Account;
let first: Transaction;

const send = async (transaction: Transaction, sender = account) =>
  sender.post('/billing/receipt', { store: 'apple', receipt: await store.chain.sign(transaction) });

beforeEach(async () => {
  backend.clock.set(START);
  account = await backend.signIn();
  first = newTransaction(START);
  await send(first);
});

const deliver = (signedPayload: string) =>
  backend.guest.post('/billing/apple/notifications', { signedPayload });

/** Signs a notification a moment after the last one. */
const write = (notificationType: string, transaction: Transaction, notice?: Partial<Notice>) => {
  backend.clock.advance(1);
  const signed = { ...transaction, signedDate: now() };
  return signNotification(store.chain, { notificationType, ...notice }, signed);
};

const notify = async (...what: Parameters<typeof write>) =>
  assert.equal((await deliver(await write(...what))).status, 200);

const nextYear = () => newTransaction(now(), { originalTransactionId: first.transactionId });
const refunded = (transaction: Transaction) => ({ ...transaction, revocationDate: now() });

test('premium ends by itself, and a renewal brings it back without the phone', async () => {
  backend.clock.advance(YEAR_MS);
  await assertFree(account);

  await notify('DID_RENEW', nextYear());
  await assertPremiumUntil(account, START + 2 * YEAR_MS);
});

test('turning renewal off keeps the paid year, and an extension lengthens it', async () => {
  await notify('DID_CHANGE_RENEWAL_STATUS', first, { subtype: 'AUTO_RENEW_DISABLED' });
  await assertPremiumUntil(account, first.expiresDate);

  await notify('RENEWAL_EXTENDED', { ...first, expiresDate: first.expiresDate + DAY_MS });
  await send(first);
  await assertPremiumUntil(account, first.expiresDate + DAY_MS);
});

test("grace holds, also against the phone's newer receipt, which knows nothing of it", async () => {
  backend.clock.advance(YEAR_MS);
  await notify('DID_FAIL_TO_RENEW', first, GRACE);
  backend.clock.advance(DAY_MS);

  assert.equal((await send({ ...first, signedDate: now() })).status, 200);
  await assertPremiumUntil(account, GRACE_END);

  backend.clock.set(GRACE_END);
  await assertFree(account);
  const recovered = nextYear();
  await notify('DID_RENEW', recovered, { subtype: 'BILLING_RECOVERY' });
  await assertPremiumUntil(account, recovered.expiresDate);
});

for (const ending of ['GRACE_PERIOD_EXPIRED', 'EXPIRED', 'REFUND']) {
  test(`${ending} ends grace, and a repeat of the grace notice doesn't revive it`, async () => {
    backend.clock.advance(YEAR_MS);
    const grace = await write('DID_FAIL_TO_RENEW', first, GRACE);
    await deliver(grace);

    await notify(ending, ending === 'REFUND' ? refunded(first) : first, {
      gracePeriodExpiresDate: GRACE_END,
    });
    await deliver(grace);
    await assertFree(account);
  });
}

test('after a refund no earlier receipt grants anything, until the refund is reversed', async () => {
  const restoredCopy = { ...first, transactionId: 'restored on a second phone' };
  const refund = await write('REFUND', refunded(first));
  await deliver(refund);
  await assertRefused(send(first), 'receipt_inactive');
  await assertRefused(send(restoredCopy), 'receipt_inactive');
  await assertFree(account);

  await notify('REFUND_REVERSED', first);
  await deliver(refund);
  await assertPremiumUntil(account, first.expiresDate);
});

test('a fresh purchase after a refund grants premium, whatever is repeated', async () => {
  await notify('REFUND', refunded(first));
  backend.clock.advance(DAY_MS);
  const fresh = nextYear();
  assert.equal((await send(fresh)).status, 200);

  await notify('REFUND', refunded(first));
  await assertPremiumUntil(account, fresh.expiresDate);
});

test("a refund of last year doesn't end this year", async () => {
  backend.clock.advance(YEAR_MS);
  await notify('DID_RENEW', nextYear());
  await notify('REFUND', refunded(first));
  await assertPremiumUntil(account, START + 2 * YEAR_MS);
});

test('notifications that come backwards, twice and all at once leave the newest standing', async () => {
  const history = [await write('SUBSCRIBED', first)];
  backend.clock.advance(YEAR_MS);
  history.push(await write('DID_FAIL_TO_RENEW', first, GRACE), await write('EXPIRED', first));
  const second = nextYear();
  history.push(
    await write('SUBSCRIBED', second, { subtype: 'RESUBSCRIBE' }),
    await write('REFUND', refunded(second)),
    await write('REFUND_REVERSED', second),
  );

  for (const notification of history.toReversed()) {
    await deliver(notification);
    await assertPremiumUntil(account, second.expiresDate);
  }
  const repeats = await Promise.all(history.map(deliver));
  assert.ok(repeats.every(({ status }) => status === 200));
  await assertPremiumUntil(account, second.expiresDate);
});

test('a refund that comes before any receipt is remembered', async () => {
  const unseen = newTransaction(START);
  await notify('REFUND', refunded(unseen));
  await assertRefused(send(unseen, await backend.signIn()), 'receipt_inactive');
});

test('a renewal that comes before any receipt waits for its account', async () => {
  const latecomer = await backend.signIn();
  const unseen = newTransaction(START - YEAR_MS);
  await notify('DID_RENEW', newTransaction(START, { originalTransactionId: unseen.transactionId }));

  await send(unseen, latecomer);
  await assertPremiumUntil(latecomer, START + YEAR_MS);
});

test('a purchase reaches the account that it names though the phone never reports it', async () => {
  const buyer = await backend.signIn();
  await notify('SUBSCRIBED', newTransaction(START, { appAccountToken: buyer.user.id }));
  await assertPremiumUntil(buyer, START + YEAR_MS);
});

test('a forged notification, or a forged part of one, changes nothing', async () => {
  const foreign = await createSigningChain();
  const refund = { ...refunded(first), signedDate: START + 1 };
  const wrap = (parts: object) =>
    store.chain.sign({
      notificationType: 'DID_FAIL_TO_RENEW',
      signedDate: START + 1,
      data: { bundleId: APP_ID, environment: 'Production', ...parts },
    });

  for (const forged of [
    await signNotification(foreign, { notificationType: 'REFUND' }, refund),
    await wrap({ signedTransactionInfo: await foreign.sign(refund) }),
    await wrap({
      signedTransactionInfo: await store.chain.sign(first),
      signedRenewalInfo: await foreign.sign({ signedDate: START, gracePeriodExpiresDate: 4e12 }),
    }),
    await store.chain.sign(refund),
  ]) {
    await assertRefused(deliver(forged), 'receipt_invalid');
  }
  await assertPremiumUntil(account, first.expiresDate);
});

test("genuine notifications about something else are taken, so that Apple doesn't repeat them", async () => {
  await notify('REFUND', { ...refunded(first), bundleId: 'com.example.other' });
  await notify('REFUND', { ...refunded(first), productId: 'com.saturhaul.tip' });
  await notify('REFUND', { ...refunded(first), environment: 'Sandbox' });
  const app = { bundleId: APP_ID, environment: 'Production' };
  for (const content of [
    { notificationType: 'TEST', data: app },
    { notificationType: 'RENEWAL_EXTENSION', summary: app },
  ]) {
    const answer = await deliver(await store.chain.sign({ ...content, signedDate: START }));
    assert.equal(answer.status, 200);
  }
  await assertPremiumUntil(account, first.expiresDate);
});
