import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import type { Device } from '../device/device';
import { backend } from '../services/backend.service';
import { clockSlice, type ClockState } from './clock/clock.slice';
import { createHuntsReducer, type HuntsState } from './hunts';
import { keywordsSlice, type KeywordsState } from './keywords/keywords.slice';
import { layersSlice, type LayersState } from './layers/layers.slice';
import { locationSlice, type LocationState } from './location/location.slice';
import { persisted } from './persisted';
import { phoneSlice, type PhoneState } from './phone/phone.slice';
import { createPlanReducer, type PlanState } from './plan';
import { paymentsSlice, type PaymentsState } from './premium/payments.slice';
import { purchaseSlice, type PurchaseState } from './premium/purchase.slice';
import { filtersSlice, type FiltersState } from './search/filters.slice';
import { keepNearest, resultsSlice, type ResultsState } from './search/results.slice';
import { createSellingReducer, type SellingState } from './selling';
import { sessionSlice, type SessionState } from './session/session.slice';
import { signInPromptSlice, type SignInPromptState } from './session/signInPrompt.slice';
import { createUnlistedReducer, type UnlistedState } from './unlisted';

export interface RootState {
  session: SessionState;
  clock: ClockState;
  payments: PaymentsState;
  layers: LayersState;
  location: LocationState;
  filters: FiltersState;
  results: ResultsState;
  keywords: KeywordsState;
  plan: PlanState;
  hunts: HuntsState;
  selling: SellingState;
  unlisted: UnlistedState;
  phone: PhoneState;
  purchase: PurchaseState;
  signInPrompt: SignInPromptState;
  backend: ReturnType<typeof backend.reducer>;
}

export const createRootReducer = (device: Device): Reducer<RootState> => {
  const { keychain, storage } = device;
  return combineReducers({
    // All that decides premium is in the keychain, so editing the plain store unlocks nothing.
    session: persisted('session', keychain, sessionSlice.reducer),
    clock: persisted('clock', keychain, clockSlice.reducer),
    payments: persisted('payments', keychain, paymentsSlice.reducer),

    layers: persisted('layers', storage, layersSlice.reducer),
    location: persisted('location', storage, locationSlice.reducer, { blacklist: ['status'] }),
    filters: persisted('filters', storage, filtersSlice.reducer, {
      whitelist: ['date', 'radiusMi'],
    }),
    results: persisted('results', storage, resultsSlice.reducer, { transforms: [keepNearest] }),
    keywords: persisted('keywords', storage, keywordsSlice.reducer),
    plan: createPlanReducer(device),
    hunts: createHuntsReducer(device),
    selling: createSellingReducer(device),
    unlisted: createUnlistedReducer(device),

    phone: phoneSlice.reducer,
    purchase: purchaseSlice.reducer,
    signInPrompt: signInPromptSlice.reducer,
    backend: backend.reducer,
  });
};
