import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@saturhaul/domain';
import { YEAR_MS } from '../store/appleMessages';
import { startPlayMock } from '../store/playMock';
import { assertFree, assertPremiumUntil, assertRefused } from '../store/receiptChecks';
import { startBackend, type Account } from '../support';

const now = () => backend.clock.now();
const play = await startPlayMock(now);
const settings = { ...play.settings, LOG_LEVEL: 'silent' };
const backend = await startBackend({ settings });
after(() => Promise.all([backend.close(), play.close()]));
afterEach(() =>
  Object.assign(play.faults, { signIn: undefined, lookUp: undefined, acknowledge: undefined }),
);

const send = (account: Account, { token }: { token: string }) =>
  account.post('/billing/receipt', { store: 'google', receipt: token });

const subscriber = async (fields = {}) => {
  const account = await backend.signIn();
  const purchase = play.sell(fields);
  await send(account, purchase);
  return { account, purchase };
};

const recheckAfter = (ms: number) => {
  backend.clock.advance(ms);
  return backend.services.jobs.run('recheck-google');
};

test('a purchase grants premium and is acknowledged once, on one access token', async () => {
  const { account, purchase } = await subscriber();
  assert.equal((await send(account, purchase)).body.premium, true);

  await assertPremiumUntil(account, purchase.expiresAt);
  assert.equal(purchase.acknowledged, true);
  assert.deepEqual(play.calls, { signIn: 1, lookUp: 2, acknowledge: 1 });
});

for (const state of ['IN_GRACE_PERIOD', 'CANCELED']) {
  test(`${state} grants premium until its end`, async () => {
    const { account, purchase } = await subscriber({ state, expiresAt: now() + DAY_MS });
    await assertPremiumUntil(account, purchase.expiresAt);

    backend.clock.advance(DAY_MS);
    await assertRefused(send(account, purchase), 'receipt_inactive');
  });
}

for (const state of ['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED']) {
  test(`${state} grants nothing and is not acknowledged`, async () => {
    const { account, purchase } = await subscriber({ state });
    await assertRefused(send(account, purchase), 'receipt_inactive');
    await assertFree(account);
    assert.equal(purchase.acknowledged, false);
  });
}

test('made-up tokens, other products and test purchases grant nothing', async () => {
  const account = await backend.signIn();
  const madeUp = ['made-up', '..', 'a/../../b?c', '\ud800', 'x'.repeat(30_000)];
  for (const purchase of [
    ...madeUp.map(token => ({ token })),
    play.sell({ productId: 'com.saturhaul.tip' }),
    play.sell({ testPurchase: {} }),
  ]) {
    await assertRefused(send(account, purchase), 'receipt_invalid');
  }
  await assertRefused(
    send(account, play.sell({ expiresAt: now() - 61 * DAY_MS })),
    'receipt_inactive',
  );
  await assertFree(account);
});

test('a purchase belongs to one account, until that is deleted', async () => {
  const accounts = await Promise.all([1, 2, 3].map(() => backend.signIn()));
  const purchase = play.sell();
  const answers = await Promise.all(accounts.map(account => send(account, purchase)));
  const statuses = answers.map(({ status }) => status);
  assert.deepEqual(statuses.toSorted(), [200, 409, 409]);

  await accounts[statuses.indexOf(200)].ok('DELETE', '/me');
  assert.equal((await send(accounts[statuses.indexOf(409)], purchase)).status, 200);
});

test('a purchase that names an account belongs to it', async () => {
  const buyer = await backend.signIn();
  const purchase = play.sell({ accountId: buyer.user.id });
  await assertRefused(send(await backend.signIn(), purchase), 'receipt_other_account');
  await assertPremiumUntil(buyer, purchase.expiresAt);
});

test('a purchase retires the one it replaces, but not while it is unpaid', async () => {
  const { account, purchase: old } = await subscriber();
  const other = await backend.signIn();
  const replacement = play.sell({
    state: 'PENDING',
    linkedPurchaseToken: old.token,
    accountId: other.user.id,
  });
  await send(other, replacement);
  await assertPremiumUntil(account, old.expiresAt);

  replacement.state = 'ACTIVE';
  await recheckAfter(HOUR_MS);
  await assertPremiumUntil(other, replacement.expiresAt);
  assert.equal(replacement.acknowledged, true);
  await assertRefused(send(account, old), 'receipt_inactive');
  await assertFree(account);
});

test('a replaced purchase is refused even if it was never seen before', async () => {
  const old = play.sell();
  await subscriber({ linkedPurchaseToken: old.token });
  await assertRefused(send(await backend.signIn(), old), 'receipt_inactive');
});

test('a renewal, a hold, a recovery and a refund reach the account without the phone', async () => {
  const { account, purchase } = await subscriber({ expiresAt: now() + HOUR_MS });
  purchase.expiresAt += YEAR_MS;
  await recheckAfter(HOUR_MS);
  await assertPremiumUntil(account, purchase.expiresAt);

  purchase.state = 'ON_HOLD';
  await recheckAfter(6 * HOUR_MS);
  await assertFree(account);

  purchase.state = 'ACTIVE';
  await recheckAfter(HOUR_MS);
  await assertPremiumUntil(account, purchase.expiresAt);

  Object.assign(purchase, { state: 'EXPIRED', expiresAt: now() });
  await recheckAfter(6 * HOUR_MS);
  await assertFree(account);
});

test('several processes share the checks, and make none before it is due', async () => {
  await subscriber();
  const lookUpsBy = async (runs: number, laterMs: number) => {
    const before = play.calls.lookUp;
    backend.clock.advance(laterMs);
    await Promise.all(Array.from({ length: runs }, () => recheckAfter(0)));
    return play.calls.lookUp - before;
  };
  const alone = await lookUpsBy(1, 6 * HOUR_MS);

  assert.ok(alone > 0);
  assert.equal(await lookUpsBy(3, 6 * HOUR_MS), alone);
  assert.equal(await lookUpsBy(1, 0), 0);
});

test('a failed acknowledgement costs the buyer nothing, and is made later', async () => {
  play.faults.acknowledge = 503;
  const { account, purchase } = await subscriber();
  await assertPremiumUntil(account, purchase.expiresAt);
  assert.equal(purchase.acknowledged, false);

  play.faults.acknowledge = undefined;
  await recheckAfter(HOUR_MS);
  assert.equal(purchase.acknowledged, true);
});

test('while Google fails, subscribers keep premium and new receipts can be sent again', async () => {
  const { account, purchase } = await subscriber();
  const newcomer = await backend.signIn();
  const waiting = play.sell();
  for (const fault of [
    { lookUp: 500 },
    { lookUp: 429 },
    { lookUp: 403 },
    { lookUp: undefined, signIn: 400 },
  ]) {
    Object.assign(play.faults, fault);
    await recheckAfter(6 * HOUR_MS);
    await assertRefused(send(newcomer, waiting), 'store_unavailable');
  }
  await assertPremiumUntil(account, purchase.expiresAt);
  await assertFree(newcomer);

  play.faults.signIn = undefined;
  assert.equal((await send(newcomer, waiting)).status, 200);
});

test('an access token that Google withdraws is replaced', async () => {
  const { account, purchase } = await subscriber();
  play.revokeAccessTokens();
  await assertRefused(send(account, purchase), 'store_unavailable');
  assert.equal((await send(account, purchase)).status, 200);
});

for (const [name, value, status] of [
  ['PREMIUM_PRODUCT_ID', '', 503],
  ['GOOGLE_SERVICE_ACCOUNT', '', 503],
  ['GOOGLE_PACKAGE_NAME', '', 503],
  ['GOOGLE_PACKAGE_NAME', 'com.saturhaul.typo', 503],
  ['ACCEPT_TEST_PURCHASES', 'true', 200],
] as const) {
  test(`with ${name} set to "${value}", a tester's purchase is answered ${status}`, async context => {
    const other = await startBackend({ settings: { ...settings, [name]: value }, now: now() });
    context.after(other.close);
    const answer = await send(await other.signIn(), play.sell({ testPurchase: {} }));
    assert.equal(answer.status, status);
  });
}

test("Google being out of reach is the store's fault, not the receipt's", async context => {
  const stopped = await startPlayMock(now);
  const other = await startBackend({ settings: { ...settings, ...stopped.settings } });
  context.after(other.close);
  await stopped.close();
  await assertRefused(send(await other.signIn(), stopped.sell()), 'store_unavailable');
});
