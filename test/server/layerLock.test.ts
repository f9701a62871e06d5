import { DAY_MS, hasPremiumLayer, MINUTE_MS, toIso } from '@saturhaul/domain';
import axios from 'axios';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { createAppStore } from '../../src/store/createAppStore';
import { selectLayers } from '../../src/store/layers/layers.slice';
import { chooseStyle, chooseTraffic } from '../../src/store/layers/layers.thunks';
import { offerClosed, offerOpened } from '../../src/store/premium/purchase.slice';
import { runStoreTask } from '../../src/store/premium/purchase.thunks';
import { signedIn, signedOut } from '../../src/store/session/session.slice';
import { createMemoryDevice } from '../memory/device';
import { startLocalStore } from '../store/localStore';
import { START, startBackend } from '../support';

const localStore = await startLocalStore({
  now: () => backend.clock.now(),
  backendUrl: () => backend.url,
});
const backend = await startBackend({ settings: localStore.settings });
after(() => Promise.all([backend.close(), localStore.close()]));

const step = <Value>(kind: string, weight: number, ...values: Value[]) => ({
  weight,
  arbitrary: fc.constantFrom(...(values.length ? values : [null])).map(value => ({ kind, value })),
});

const steps = fc.array(
  fc.oneof(
    step('style', 3, 'satellite', 'satellite', 'satellite', 'night', 'automatic'),
    step('traffic', 2, true, true, false),
    step('pay', 4, 'purchase', 'purchase', 'restore'),
    step('storeEvent', 3, 'expire', 'refund', 'renew'),
    step('online', 4, false, true),
    step('phoneClock', 3, -400, -2, 0, 400),
    step('wait', 3, 1, 200, 366),
    step('restart', 2),
    step('editStorage', 1),
    step('account', 2, 'first', 'first', 'second', null),
  ),
  { minLength: 12, maxLength: 24 },
);

/** The app's real store on a phone that talks to the real backend and the local app store. */
const openPhone = async (name: string) => {
  const billing = localStore.account(name);
  let skew = 0;
  let callsInFlight = 0;
  let userId: string | null = null;
  // Known from the wire and the clocks, never from the app's state.
  const grantedUntil = new Map<string, number>();
  let seen = { time: 0, skew };
  const faults: string[] = [];

  const phone = createMemoryDevice(
    async config => {
      callsInFlight++;
      try {
        const response = await axios.getAdapter('http')({
          ...config,
          baseURL: backend.url,
          proxy: false,
        });
        if (config.url === '/me' || config.url === '/billing/receipt') {
          noteAnswer(JSON.parse(response.data));
        }
        return response;
      } finally {
        seen = { time: backend.clock.now(), skew };
        callsInFlight--;
      }
    },
    { billing, now: () => backend.clock.now() + skew },
  );
  const noteAnswer = user =>
    grantedUntil.set(user.id, user.premium ? Date.parse(user.premiumUntil) : 0);

  let app = createAppStore(phone.device);
  const drawn = () => selectLayers(app.store.getState(), 'day');
  const checkFrame = () => {
    if (hasPremiumLayer(drawn()) && !(userId && grantedUntil.get(userId)! > seen.time)) {
      faults.push(JSON.stringify({ drawn: drawn(), userId, seen }));
    }
  };
  const settle = async () => {
    for (let quietTurns = 0; quietTurns < 3; quietTurns = callsInFlight ? 0 : quietTurns + 1) {
      await setImmediate();
      checkFrame();
    }
  };
  const lookAtClock = () => {
    seen.time = Math.max(seen.time, backend.clock.now() + skew - seen.skew);
  };
  const restart = async (whileClosed = async () => {}) => {
    await app.services.flush();
    app.stop();
    await whileClosed();
    app = createAppStore(phone.device);
    await app.start();
    checkFrame();
  };

  const actions = {
    style: style => {
      app.store.dispatch(offerClosed());
      void app.store.dispatch(chooseStyle(style));
    },
    traffic: on => {
      app.store.dispatch(offerClosed());
      void app.store.dispatch(chooseTraffic(on));
    },
    pay: async task => {
      const { session, purchase } = app.store.getState();
      if (session.token) {
        app.store.dispatch(offerOpened(purchase.feature ?? 'bundle'));
        await app.store.dispatch(runStoreTask(task));
      }
    },
    storeEvent: async event =>
      (await billing.state()).possibleEvents.includes(event) && billing.cause(event),
    online: phone.setOnline,
    phoneClock: days => (skew = days * DAY_MS),
    wait: days => backend.clock.advance(days * DAY_MS),
    restart: () => restart(),
    editStorage: () =>
      restart(async () => {
        const forged = {
          session: {
            token: 'forged',
            user: { id: userId, premium: true, premiumUntil: toIso(START + 9e4 * DAY_MS) },
          },
          clock: { latest: 0, offset: -9e3 * DAY_MS },
          layers: {
            choice: { scheme: 'day', satellite: true, traffic: true },
            premiumWasDrawn: true,
          },
        };
        for (const [key, slice] of Object.entries(forged)) {
          const fields = Object.entries(slice).map(([field, value]) => [
            field,
            JSON.stringify(value),
          ]);
          await phone.device.storage.setItem(
            `persist:${key}`,
            JSON.stringify(Object.fromEntries(fields)),
          );
        }
      }),
    account: async who => {
      const session = who && (await backend.signIn(`${who}.${name}@example.com`));
      userId = session?.user.id ?? null;
      if (session) {
        noteAnswer(session.user);
      }
      app.store.dispatch(
        session ? signedIn({ token: session.token, user: session.user }) : signedOut(),
      );
    },
  };

  await app.start();
  return {
    stop: () => app.stop(),
    async take({ kind, value }) {
      backend.clock.advance(MINUTE_MS);
      await actions[kind](value);
      await settle();
      backend.clock.advance(MINUTE_MS);
      phone.returnToApp();
      lookAtClock();
      await settle();
      assert.deepEqual(faults, []);

      const { layers, session } = app.store.getState();
      if (phone.isOnline() && session.token) {
        const { premiumUntil } = await backend.db
          .selectFrom('users')
          .select('premiumUntil')
          .where('id', '=', userId!)
          .executeTakeFirstOrThrow();
        const premium = Number(premiumUntil) > backend.clock.now();
        assert.equal(drawn().base === 'satellite', premium && layers.choice.satellite);
        assert.equal(drawn().traffic, premium && layers.choice.traffic);
      }
      const wanted = layers.choice.satellite || layers.choice.traffic;
      return (
        wanted &&
        `${phone.isOnline() ? 'online' : 'offline'}, ${
          hasPremiumLayer(drawn()) ? 'drawn' : 'locked'
        }`
      );
    },
  };
};

it('draws no locked layer without entitlement, and every chosen one with it', async () => {
  const situations = new Set();
  let phones = 0;
  await fc.assert(
    fc.asyncProperty(steps, async sequence => {
      backend.clock.set(START);
      const phone = await openPhone(`phone${++phones}`);
      try {
        for (const next of [{ kind: 'account', value: 'first' }, ...sequence]) {
          situations.add(await phone.take(next));
        }
      } finally {
        phone.stop();
      }
    }),
    { seed: 20270612, numRuns: 30, endOnFailure: true },
  );
  assert.deepEqual([...situations].filter(Boolean).sort(), [
    'offline, drawn',
    'offline, locked',
    'online, drawn',
    'online, locked',
  ]);
});
