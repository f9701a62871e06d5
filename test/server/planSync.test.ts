import assert from 'node:assert/strict';
import { after, afterEach, beforeEach, describe, it } from 'node:test';
import { setNote, setStarred } from '../../src/store/plan/marks.thunks';
import { optimizeRoute } from '../../src/store/plan/optimize.thunks';
import {
  selectMark,
  selectRefusedChanges,
  selectRemovedStops,
  selectRouteStops,
  selectWaitingCount,
} from '../../src/store/plan/plan.selectors';
import { addStops, checkOff, moveStop, unstarStop } from '../../src/store/plan/route.thunks';
import { offerClosed } from '../../src/store/premium/purchase.slice';
import { signedOut } from '../../src/store/session/session.slice';
import { type Account, CHICAGO, startBackend, TODAY } from '../support';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  type HeadlessPhone,
  type Interceptor,
  respondWithHtml,
  startHeadlessPhone,
} from '../support/headlessPhone';
import { shifted } from '../support/points';

const backend = await startBackend();
const seller = await backend.signIn();
const postSale = (title, metersNorth = 0) =>
  seller.postSale({ title, ...shifted(CHICAGO, metersNorth) });
const near = await postSale('Near', 1000);
const middle = await postSale('Middle', 2000);
const far = await postSale('Far', 3000);
after(backend.close);

let account: Account;
let phone: HeadlessPhone;
const startPhoneForEachTest = () => {
  beforeEach(async () => {
    account = await backend.signIn();
    phone = await startHeadlessPhone(backend, account.user.email);
  });
  afterEach(() => phone.kill());
};

const starSale = sale => phone.dispatch(setStarred(sale, TODAY, true));
const getStopTitles = () => phone.select(selectRouteStops, TODAY).map(stop => stop.sale.title);
const fetchRoute = () => account.ok('GET', `/routes/${TODAY}`);
const reconnectAndSync = () => {
  phone.setInterceptor(forwardRequest);
  phone.setOnline(true);
  return phone.sync();
};
const interceptPath = (path: string, interceptor: Interceptor) =>
  phone.setInterceptor((request, forward) =>
    request.url === path ? interceptor(request, forward) : forward(),
  );
const createSyncedRoute = async sales => {
  await phone.dispatch(addStops(TODAY, sales));
  await phone.sync();
  backend.clock.advance(1000);
};

describe('the outbox', () => {
  startPhoneForEachTest();

  it('sends offline changes in order', async () => {
    phone.setOnline(false);
    for (const sale of [far, near, middle]) {
      await starSale(sale);
    }
    await reconnectAndSync();
    assert.deepEqual((await fetchRoute()).stopIds, [far.id, near.id, middle.id]);
  });

  it('keeps a change when the app is killed right after it', async () => {
    phone.setOnline(false);
    await starSale(near);
    await phone.restart();
    assert.deepEqual(getStopTitles(), ['Near']);
    await reconnectAndSync();
    assert.deepEqual((await fetchRoute()).stopIds, [near.id]);
  });

  for (const [fault, interceptor] of Object.entries({
    'a dropped request': dropRequest,
    'a dropped response': dropResponse,
    'a 429': respondWithHtml(429),
    'a 503': respondWithHtml(503),
    "a captive portal's 200": respondWithHtml(200),
    "a proxy's 403": respondWithHtml(403),
  })) {
    it(`retries after ${fault}`, async () => {
      phone.setInterceptor(interceptor);
      await starSale(near);
      await phone.sync();
      assert.equal(phone.select(selectWaitingCount), 1);

      await reconnectAndSync();
      assert.equal(phone.select(selectWaitingCount), 0);
      assert.deepEqual((await fetchRoute()).stopIds, [near.id]);
    });
  }

  it('opens Sign in on a 401, and sends the change afterwards', async () => {
    await phone.sync();
    await phone.expireSession();
    await starSale(near);
    await phone.waitUntil(state => state.signInPrompt.open);
    await phone.signIn(account.user.email);
    await phone.sync();
    assert.deepEqual((await fetchRoute()).stopIds, [near.id]);
  });

  it('keeps a change made while GET /plan is in flight', async () => {
    await phone.sync();
    interceptPath('/plan', async (_, forward) => {
      const staleResponse = await forward();
      phone.setInterceptor(dropRequest);
      await starSale(near);
      return staleResponse;
    });
    await phone.sync();
    assert.deepEqual(getStopTitles(), ['Near']);
  });
});

describe('a rejected change', () => {
  startPhoneForEachTest();

  const queueNoteOnDeletedSale = async () => {
    const sale = await postSale('Deleted');
    phone.setOnline(false);
    await phone.dispatch(setNote(sale.id, 'Ask about the lamp'));
    await seller.ok('DELETE', `/sales/${sale.id}`);
    return sale;
  };

  it('is reported', async () => {
    await queueNoteOnDeletedSale();
    await reconnectAndSync();
    assert.equal(
      phone.getNotice()?.text,
      "Your note wasn't saved. This sale is no longer available.",
    );
    assert.equal(phone.select(selectRefusedChanges).length, 1);
  });

  it('keeps the typed text', async () => {
    const sale = await queueNoteOnDeletedSale();
    await reconnectAndSync();
    assert.equal(phone.select(selectMark, sale.id).note, 'Ask about the lamp');
  });

  it('does not block later changes', async () => {
    await queueNoteOnDeletedSale();
    await starSale(near);
    await reconnectAndSync();
    assert.deepEqual((await fetchRoute()).stopIds, [near.id]);
  });
});

describe('two accounts on one phone', () => {
  startPhoneForEachTest();

  const queueChangesAndSwitchAccount = async () => {
    phone.setOnline(false);
    await starSale(near);
    await phone.dispatch(setNote(near.id, 'Private'));
    phone.dispatch(signedOut());
    const secondAccount = await backend.signIn();
    await phone.signIn(secondAccount.user.email);
    return secondAccount;
  };

  it("hides the first account's route and notes from the second", async () => {
    await queueChangesAndSwitchAccount();
    assert.deepEqual(getStopTitles(), []);
    assert.equal(phone.select(selectMark, near.id).note, '');
  });

  it("does not send the first account's outbox as the second", async () => {
    const secondAccount = await queueChangesAndSwitchAccount();
    await reconnectAndSync();
    assert.deepEqual(await secondAccount.ok('GET', '/plan'), { marks: {}, routes: {}, sales: [] });
  });

  it('sends the outbox when the first account signs in again', async () => {
    await queueChangesAndSwitchAccount();
    await phone.signIn(account.user.email);
    await reconnectAndSync();
    assert.equal((await account.ok('GET', '/plan')).marks[near.id].note, 'Private');
  });

  it('stops sending when the account changes during a request', async () => {
    const secondAccount = await backend.signIn();
    phone.setOnline(false);
    await starSale(near);
    await starSale(far);
    interceptPath(`/marks/${near.id}`, async (_, forward) => {
      const response = await forward();
      await phone.signIn(secondAccount.user.email);
      return response;
    });
    phone.setOnline(true);
    await phone.sync();
    assert.deepEqual((await fetchRoute()).stopIds, [near.id]);
    assert.deepEqual((await secondAccount.ok('GET', '/plan')).routes, {});
  });

  it('erases synced notes from storage when the account changes', async () => {
    await phone.dispatch(setNote(near.id, 'Private'));
    await phone.sync();
    assert.match(`${await phone.device.storage.getItem('persist:plans')}`, /Private/);
    await phone.signIn('second@example.com');
    assert.doesNotMatch(`${await phone.device.storage.getItem('persist:plans')}`, /Private/);
  });
});

describe('route actions', () => {
  startPhoneForEachTest();

  it('undoes a check-off', async () => {
    await createSyncedRoute([near]);
    await phone.dispatch(checkOff(TODAY, near));
    await phone.getNotice()!.action!.run();
    await phone.sync();
    assert.deepEqual((await fetchRoute()).visitedStopIds, []);
  });

  it('restores a removed stop to its index on Undo', async () => {
    await createSyncedRoute([near, middle, far]);
    await phone.dispatch(unstarStop(TODAY, middle));
    await phone.sync();
    await phone.getNotice()!.action!.run();
    await phone.sync();
    assert.deepEqual(getStopTitles(), ['Near', 'Middle', 'Far']);
  });

  it('keeps the title of a stop that the seller deleted', async () => {
    const sale = await postSale('Deleted');
    await createSyncedRoute([sale]);
    await seller.ok('DELETE', `/sales/${sale.id}`);
    await phone.sync();
    assert.deepEqual(phone.select(selectRemovedStops, TODAY), [
      { saleId: sale.id, title: 'Deleted' },
    ]);
  });
});

describe('optimizeRoute', () => {
  startPhoneForEachTest();

  const FAILURE_TEXT = "Couldn't optimize; order unchanged.";
  const runOptimize = ({ canPrompt = true } = {}) =>
    phone.dispatch(optimizeRoute(TODAY, () => canPrompt));

  /** An 11-stop route on an account whose premium has ended on the server but not yet in the app. */
  const createRouteWithStalePremium = async () => {
    await backend.setPremium(account.user.id);
    await phone.signIn(account.user.email);
    await createSyncedRoute(await Promise.all(Array.from({ length: 11 }, () => postSale('Sale'))));
    await backend.setPremium(account.user.id, null);
  };

  it('includes stops that are still in the outbox', async () => {
    phone.setInterceptor(dropRequest);
    await phone.dispatch(addStops(TODAY, [far, near, middle]));
    await phone.sync();
    phone.setInterceptor(forwardRequest);
    await runOptimize();
    assert.deepEqual(getStopTitles(), ['Near', 'Middle', 'Far']);
  });

  it('reports an order that is already the shortest', async () => {
    await createSyncedRoute([near, far]);
    await runOptimize();
    assert.equal(phone.getNotice()?.text, 'This order is already the shortest.');
  });

  it('keeps the order when offline', async () => {
    await createSyncedRoute([far, near]);
    phone.setOnline(false);
    await runOptimize();
    assert.equal(phone.getNotice()?.text, FAILURE_TEXT);
    assert.deepEqual(getStopTitles(), ['Far', 'Near']);
  });

  it('restores the order on the server after a dropped response', async () => {
    await createSyncedRoute([far, near]);
    interceptPath('/routes/optimize', dropResponse);
    await runOptimize();
    await phone.sync();
    assert.equal(phone.getNotice()?.text, FAILURE_TEXT);
    assert.deepEqual((await fetchRoute()).stopIds, [far.id, near.id]);
  });

  it('keeps the order when a timed-out request reaches the server late', async () => {
    await createSyncedRoute([far, near]);
    let deliverRequest;
    interceptPath('/routes/optimize', (request, forward) => {
      deliverRequest = forward;
      phone.setOnline(false);
      return dropRequest(request);
    });
    await runOptimize();
    backend.clock.advance(1000);
    await reconnectAndSync();
    await deliverRequest();
    assert.deepEqual((await fetchRoute()).stopIds, [far.id, near.id]);
  });

  it('keeps a reorder made during a request that then fails', async () => {
    await createSyncedRoute([far, near, middle]);
    interceptPath('/routes/optimize', async request => {
      await phone.dispatch(moveStop(TODAY, middle.id, 0));
      return dropRequest(request);
    });
    await runOptimize();
    assert.deepEqual(getStopTitles(), ['Middle', 'Far', 'Near']);
  });

  it('opens the purchase sheet after a 402', async () => {
    await createRouteWithStalePremium();
    const optimizing = runOptimize();
    await phone.waitUntil(state => state.purchase.feature !== null);
    assert.equal(
      phone.select(state => state.purchase.feature),
      'optimize',
    );
    phone.dispatch(offerClosed());
    await optimizing;
  });

  it('only reports the failure after a 402 when canPrompt is false', async () => {
    await createRouteWithStalePremium();
    await runOptimize({ canPrompt: false });
    assert.equal(phone.getNotice()?.text, FAILURE_TEXT);
  });
});
