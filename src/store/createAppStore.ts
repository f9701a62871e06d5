import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';
import { type Persistor, persistStore } from 'redux-persist';
import type { Device } from '../device/device';
import { backend } from '../services/backend.service';
import { createHttp } from '../services/http.service';
import { createNoticeBoard } from '../services/notice.service';
import type { Unsubscribe } from '../types/listener.types';
import type { AppDispatch, RootState, Services } from '../types/store.types';
import { correctClock, runClock } from './clock/clock.thunks';
import { listenForHunts } from './hunts';
import { listenForKeywords } from './keywords/keywords.listeners';
import { listenForLayers } from './layers/layers.listeners';
import { listenForLocation } from './location/location.listeners';
import { appStarted } from './phone/phone.slice';
import { followPhone } from './phone/phone.thunks';
import { listenForPlan } from './plan';
import { awaitDueRenewal } from './premium/entitlement.thunks';
import { listenForPremium } from './premium/premium.listeners';
import { createRootReducer } from './rootReducer';
import { listenForSession } from './session/session.listeners';
import { tokenEnded } from './session/session.slice';
import { refreshUser, requireSignIn } from './session/session.thunks';
import { listenForUnlisted } from './unlisted';

export interface AppStore {
  store: Store<RootState> & { dispatch: AppDispatch };
  services: Services;
  /** Reads what is stored and starts the background work. Resolves when screens may be drawn. */
  start(): Promise<void>;
  /** Ends timers and subscriptions for good, and aborts the listeners' signals. */
  stop(): void;
}

const LISTENERS = [
  listenForSession,
  listenForPremium,
  listenForLayers,
  listenForLocation,
  listenForKeywords,
  listenForPlan,
  listenForHunts,
  listenForUnlisted,
];

const until = <State>(
  source: Pick<Store<State>, 'getState' | 'subscribe'>,
  test: (state: State) => boolean,
): Promise<void> =>
  new Promise(resolve => {
    const check = (): void => {
      if (test(source.getState())) {
        unsubscribe();
        resolve();
      }
    };
    const unsubscribe = source.subscribe(check);
    check();
  });

export const createAppStore = (device: Device): AppStore => {
  let persistor: Persistor | undefined;
  let subscriptions: Unsubscribe[] = [];
  let stopped = false;

  const services: Services = {
    device,
    notices: createNoticeBoard(),
    flush: async () => persistor?.flush(),
    until: test => until(store, test),
    http: createHttp(device, {
      token: () => store.getState().session.token,
      signIn: () => store.dispatch(requireSignIn()),
      onTokenRefused: token => store.dispatch(tokenEnded(token)),
      onPremiumRefused: () => store.dispatch(refreshUser()),
      onServerTime: instant => store.dispatch(correctClock(instant)),
    }),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({ extra: services });
  const store: AppStore['store'] = configureStore({
    reducer: createRootReducer(device),
    middleware: defaults =>
      // Both checks walk thousands of sales on every action.
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(backend.middleware),
  });

  return {
    store,
    services,
    start: async () => {
      persistor = persistStore(store);
      await until(persistor, ({ bootstrapped }) => bootstrapped);
      if (!stopped) {
        LISTENERS.forEach(register => register(listeners.startListening));
        subscriptions = [store.dispatch(runClock()), store.dispatch(followPhone())];
        store.dispatch(appStarted());
        await store.dispatch(awaitDueRenewal());
      }
    },
    stop: () => {
      stopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      listeners.clearListeners();
      persistor?.pause();
      store.dispatch(backend.util.resetApiState());
    },
  };
};
