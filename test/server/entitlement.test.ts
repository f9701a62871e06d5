import { DAY_MS } from '@saturhaul/domain';
import axios from 'axios';
import assert from 'node:assert/strict';
import { after, it, type TestContext } from 'node:test';
import { createAppStore } from '../../src/store/createAppStore';
import { chooseStyle } from '../../src/store/layers/layers.thunks';
import { selectIsAwaitingApproval } from '../../src/store/premium/payments.slice';
import { offerClosed, offerOpened } from '../../src/store/premium/purchase.slice';
import { runStoreTask } from '../../src/store/premium/purchase.thunks';
import { refreshEntitlement } from '../../src/store/premium/entitlement.thunks';
import { selectIsPremium, signedIn } from '../../src/store/session/session.slice';
import { createMemoryDevice } from '../memory/device';
import { startLocalStore } from '../store/localStore';
import { startBackend } from '../support';

const localStore = await startLocalStore({
  now: () => backend.clock.now(),
  backendUrl: () => backend.url,
});
const backend = await startBackend({ settings: localStore.settings });
after(() => Promise.all([backend.close(), localStore.close()]));

/** Starts the app's Redux store for a new signed-in account, with the purchase sheet open. */
const startApp = async (context: TestContext) => {
  const { token, user } = await backend.signIn();
  const billing = localStore.account(user.email);
  const phone = createMemoryDevice(
    config => axios.getAdapter('http')({ ...config, baseURL: backend.url, proxy: false }),
    { billing, now: () => backend.clock.now() },
  );
  const app = createAppStore(phone.device);
  context.after(() => app.stop());
  await app.start();
  const { dispatch, getState } = app.store;
  dispatch(signedIn({ token, user }));
  await dispatch(refreshEntitlement());
  dispatch(offerOpened('satellite'));
  return { ...phone, ...app.services, userId: user.id, billing, dispatch, getState };
};

it('starts no purchase when the sheet is closed before the store is called', async context => {
  const app = await startApp(context);

  const purchase = app.dispatch(runStoreTask('purchase'));
  app.dispatch(offerClosed());
  await purchase;

  assert.equal((await app.billing.state()).purchases, 0);
});

it('revokes premium for a refund that only the receipt reports', async context => {
  const app = await startApp(context);
  await app.dispatch(runStoreTask('purchase'));
  assert.equal(selectIsPremium(app.getState()), true);

  await app.billing.cause('refund', { notify: false });
  await app.dispatch(refreshEntitlement());

  assert.equal(selectIsPremium(app.getState()), false);
});

it('reports a stored receipt that the server rejects on retry', async context => {
  const app = await startApp(context);
  const otherAccount = await backend.signIn();
  app.setOnline(false);
  await app.billing.purchase(otherAccount.user.id);
  await app.dispatch(runStoreTask('restore'));
  assert.equal(app.getState().purchase.outcome, 'unconfirmed');

  app.setOnline(true);
  await app.dispatch(refreshEntitlement());

  assert.equal(app.getState().purchase.outcome, 'otherAccount');
});

it('stops waiting for an approval after 24 hours', async context => {
  const app = await startApp(context);
  await app.billing.choose('awaitingApproval');
  await app.dispatch(runStoreTask('purchase'));
  assert.equal(selectIsAwaitingApproval(app.getState()), true);

  backend.clock.advance(DAY_MS + 1);
  app.returnToApp();

  assert.equal(selectIsAwaitingApproval(app.getState()), false);
});

it('shows no notice when premium was renewed while the app was suspended', async context => {
  const app = await startApp(context);
  await backend.setPremium(app.userId, backend.clock.now() + DAY_MS);
  await app.dispatch(refreshEntitlement());
  await app.dispatch(chooseStyle('satellite'));
  const onNotice = context.mock.fn();
  app.notices.subscribe(onNotice);

  backend.clock.advance(2 * DAY_MS);
  await backend.setPremium(app.userId, backend.clock.now() + DAY_MS);
  app.returnToApp();
  await app.until(selectIsPremium);

  assert.equal(onNotice.mock.callCount(), 0);
});
