import assert from 'node:assert/strict';
import { after, describe, test, type TestContext } from 'node:test';
import { DAY_MS, toIso, userSchema } from '@saturhaul/domain';
import { base64url, SignJWT } from 'jose';
import { newTransaction, YEAR_MS } from '../store/appleMessages';
import { createLocalBilling } from '../store/localBilling';
import { startLocalStore } from '../store/localStore';
import { assertFree, assertPremiumUntil, assertRefused } from '../store/receiptChecks';
import { createSigningChain } from '../store/signingChain';
import { createStoreControls } from '../store/storeControls';
import { writeTemporaryFile } from '../store/temporaryFile';
import { startBackend, START, type Account } from '../support';

const store = await startLocalStore({ now: () => START, backendUrl: () => backend.url });
const backend = await startBackend({ settings: store.settings });
after(() => Promise.all([backend.close(), store.close()]));

const { chain } = store;
const year = (fields = {}) => newTransaction(START, fields);
const sendText = (account: Account, receipt: string) =>
  account.post('/billing/receipt', { store: 'apple', receipt });
const send = async (account: Account, transaction: object) =>
  sendText(account, await chain.sign(transaction));

const signInAtBackendWith = async (context: TestContext, settings: Record<string, string>) => {
  const other = await startBackend({
    settings: { ...store.settings, LOG_LEVEL: 'silent', ...settings },
  });
  context.after(other.close);
  return other.signIn();
};

test('a receipt grants premium until its end, however often its account sends it', async () => {
  const account = await backend.signIn();
  const transaction = year();
  assert.equal((await account.search({ radiusMi: 100 })).status, 402);

  for (const { body } of await Promise.all([1, 2, 3].map(() => send(account, transaction)))) {
    assert.deepEqual(userSchema.parse(body), {
      ...account.user,
      premium: true,
      premiumUntil: toIso(START + YEAR_MS),
    });
  }
  assert.equal((await account.search({ radiusMi: 100 })).status, 200);
});

test('a guest is asked to sign in, and the subscription stays unclaimed', async () => {
  const receipt = await chain.sign(year());
  const { status } = await backend.guest.post('/billing/receipt', { store: 'apple', receipt });
  assert.equal(status, 401);
  assert.equal((await sendText(await backend.signIn(), receipt)).status, 200);
});

describe('nothing is granted for', () => {
  const encode = (part: object) => base64url.encode(JSON.stringify(part));
  const receipts: Record<string, () => Promise<string> | string> = {
    'text that is no JWS': () => 'premium, please',
    'an edited payload': async () =>
      (await chain.sign(year())).replace(/\..*\./, `.${encode(year({ expiresDate: 4e12 }))}.`),
    'no signature': () => `${encode({ alg: 'none', x5c: chain.x5c })}.${encode(year())}.`,
    'a signature keyed with the public certificate': () =>
      new SignJWT({ ...year() })
        .setProtectedHeader({ alg: 'HS256', x5c: chain.x5c })
        .sign(Buffer.from(chain.x5c[0], 'base64')),
    'a foreign root': async () => (await createSigningChain()).sign(year()),
    "a foreign chain that ends in the store's root": async () => {
      const foreign = await createSigningChain();
      return foreign.sign(year(), foreign.x5c.with(2, chain.x5c[2]));
    },
    "a foreign leaf under the store's authority": async () => {
      const foreign = await createSigningChain();
      return foreign.sign(year(), chain.x5c.with(0, foreign.x5c[0]));
    },
    "the store's chain on a foreign key": async () =>
      (await createSigningChain()).sign(year(), chain.x5c),
    'a chain of two': () => chain.sign(year(), chain.x5c.slice(0, 2)),
    'unreadable certificates': () => chain.sign(year(), ['a', 'b', 'c']),
    'a foreign root that claims to be Xcode': async () =>
      (await createSigningChain()).sign(year({ environment: 'Xcode' })),
    'another app': () => chain.sign(year({ bundleId: 'com.example.other' })),
    'another product': () => chain.sign(year({ productId: 'com.saturhaul.tip' })),
    'a purchase without an end': () => chain.sign(year({ expiresDate: undefined })),
    'a sandbox purchase': () => chain.sign(year({ environment: 'Sandbox' })),
  };
  for (const [name, make] of Object.entries(receipts)) {
    test(name, async () => {
      const account = await backend.signIn();
      await assertRefused(sendText(account, await make()), 'receipt_invalid');
      await assertFree(account);
    });
  }

  const ended = { expired: { expiresDate: START }, refunded: { revocationDate: START } };
  for (const [name, fields] of Object.entries(ended)) {
    test(`a genuine receipt that is ${name}`, async () => {
      const account = await backend.signIn();
      await assertRefused(send(account, year(fields)), 'receipt_inactive');
      await assertFree(account);
    });
  }
});

test("a refund in the phone's own receipt is recorded, and the older receipt is then refused", async () => {
  const account = await backend.signIn();
  const bought = year();
  await send(account, bought);

  const refunded = { ...bought, revocationDate: START, signedDate: START + 1 };
  await assertRefused(send(account, refunded), 'receipt_inactive');
  await assertRefused(send(account, bought), 'receipt_inactive');
  await assertFree(account);
});

test("last year's receipt of a running subscription is fine, and shortens nothing", async () => {
  const account = await backend.signIn();
  const lastYear = newTransaction(START - YEAR_MS);
  await send(account, year({ originalTransactionId: lastYear.transactionId }));

  assert.equal((await send(account, lastYear)).status, 200);
  assert.equal((await send(account, { ...lastYear, signedDate: START + 1 })).status, 200);
  await assertPremiumUntil(account, START + YEAR_MS);
});

test('with two subscriptions, premium lasts as long as the longer one that stands', async () => {
  const account = await backend.signIn();
  const longer = year();
  await Promise.all([send(account, longer), send(account, year({ expiresDate: START + DAY_MS }))]);
  await assertPremiumUntil(account, START + YEAR_MS);

  await send(account, { ...longer, revocationDate: START });
  await assertPremiumUntil(account, START + DAY_MS);
});

describe('one subscription belongs to one account', () => {
  const twoAccounts = () => Promise.all([backend.signIn(), backend.signIn()]);

  test('also when eight send it at once', async () => {
    const accounts = await Promise.all(Array.from({ length: 8 }, () => backend.signIn()));
    const receipt = await chain.sign(year());
    const answers = await Promise.all(accounts.map(account => sendText(account, receipt)));
    const users = await Promise.all(accounts.map(account => account.ok('GET', '/me')));

    assert.equal(users.filter(user => user.premium).length, 1);
    assert.deepEqual(
      answers.map(({ status }) => status),
      users.map(user => (user.premium ? 200 : 409)),
    );
  });

  test('the one that the receipt names, even when another sends it first', async () => {
    const [buyer, other] = await twoAccounts();
    const transaction = year({ appAccountToken: buyer.user.id.toUpperCase() });

    await assertRefused(send(other, transaction), 'receipt_other_account');
    await assertFree(other);
    assert.equal((await send(buyer, transaction)).status, 200);
  });

  test('until that account is deleted', async () => {
    const [buyer, heir] = await twoAccounts();
    const transaction = year({ appAccountToken: buyer.user.id });
    await send(buyer, transaction);
    await buyer.ok('DELETE', '/me');

    await send(heir, transaction);
    await assertPremiumUntil(heir, START + YEAR_MS);
    await assertRefused(send(await backend.signIn(), transaction), 'receipt_other_account');
  });

  test('even when the deletion races with its own receipt', async () => {
    for (let round = 0; round < 10; round++) {
      const [buyer, heir] = await twoAccounts();
      const receipt = await chain.sign(year({ appAccountToken: buyer.user.id }));
      await sendText(buyer, receipt);

      const [sent] = await Promise.all([sendText(buyer, receipt), buyer.ok('DELETE', '/me')]);
      assert.ok(sent.status < 500);
      assert.equal((await sendText(heir, receipt)).status, 200);
    }
  });

  test("and deleting it doesn't undo a refund", async () => {
    const [buyer, heir] = await twoAccounts();
    const transaction = year();
    await send(buyer, { ...transaction, revocationDate: START });
    await buyer.ok('DELETE', '/me');

    await assertRefused(send(heir, transaction), 'receipt_inactive');
  });

  test('and passes to another that pays for it after it has run out, but not before', async () => {
    for (const [expiresDate, secondHolds] of [
      [START - DAY_MS, true],
      [START + DAY_MS, false],
    ] as const) {
      const [first, second] = await twoAccounts();
      const old = newTransaction(expiresDate - YEAR_MS, { appAccountToken: first.user.id });
      await send(first, old);
      const { originalTransactionId } = old;

      const answer = await send(
        second,
        year({ originalTransactionId, appAccountToken: second.user.id }),
      );
      assert.equal(answer.status, secondHolds ? 200 : 409);
      assert.equal((await send(first, old)).status, secondHolds ? 409 : 200);
      await assertFree(secondHolds ? first : second);
    }
  });
});

describe('settings', () => {
  for (const name of Object.keys(store.settings)) {
    test(`without ${name}, the store is unavailable and grants nothing`, async context => {
      const account = await signInAtBackendWith(context, { [name]: '' });
      const signedPayload = await chain.sign({ notificationType: 'TEST', signedDate: START });

      await assertRefused(send(account, year()), 'store_unavailable');
      await assertRefused(
        account.post('/billing/apple/notifications', { signedPayload }),
        'store_unavailable',
      );
      await assertFree(account);
    });
  }

  test('the root may be DER, as Apple publishes it', async context => {
    const file = await writeTemporaryFile(new Uint8Array(chain.root.rawData));
    context.after(file.remove);
    const account = await signInAtBackendWith(context, { APPLE_ROOT_CERT: file.path });
    assert.equal((await send(account, year())).status, 200);
  });

  test('a root that is no certificate stops the start, and is named', async context => {
    const file = await writeTemporaryFile('<html>Not found</html>');
    context.after(file.remove);
    await assert.rejects(
      startBackend({ settings: { APPLE_ROOT_CERT: file.path } }),
      /APPLE_ROOT_CERT/,
    );
  });

  test('ACCEPT_TEST_PURCHASES adds the sandbox, which keeps its own ids', async context => {
    const account = await signInAtBackendWith(context, { ACCEPT_TEST_PURCHASES: 'true' });
    await assertRefused(send(account, year({ environment: 'Xcode' })), 'receipt_invalid');
    const sandbox = year({ environment: 'Sandbox' });
    assert.equal((await send(account, sandbox)).status, 200);

    await send(account, { ...sandbox, environment: 'Production' });
    await send(account, { ...sandbox, revocationDate: START });
    await assertPremiumUntil(account, START + YEAR_MS);
  });
});

test("the local store's whole life cycle passes the real check", async () => {
  const account = await backend.signIn();
  const billing = createLocalBilling(store.url, 'shopper');
  const controls = createStoreControls(store.url, 'shopper');
  const sendLatest = async () => account.post('/billing/receipt', (await billing.status()).receipt);
  assert.deepEqual(await billing.restore(), { outcome: 'nothingToRestore' });

  for (const outcome of [
    'cancelled',
    'declined',
    'storeUnavailable',
    'awaitingApproval',
  ] as const) {
    await controls.choose(outcome);
    assert.deepEqual(await billing.purchase(account.user.id), { outcome });
    assert.equal((await billing.status()).receipt, null);
  }
  await controls.cause('approve');
  await assertPremiumUntil(account, START + YEAR_MS);

  await controls.cause('renew', { notify: false });
  await assertPremiumUntil(account, START + YEAR_MS);
  await sendLatest();
  await assertPremiumUntil(account, START + 2 * YEAR_MS);

  await controls.choose('paid');
  for (const ending of ['expire', 'refund'] as const) {
    await controls.cause(ending);
    await assertFree(account);
    await billing.purchase(account.user.id);
    await sendLatest();
    await assertPremiumUntil(account, START + YEAR_MS);
  }
  assert.equal((await controls.state()).purchases, 6);
});
