import { EMPTY_MARK } from '@saturhaul/domain';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setColor, setHidden, setNote, setStarred } from '../../src/store/plan/marks.thunks';
import { selectAccountPlan, selectRouteStops } from '../../src/store/plan/plan.selectors';
import { checkOff, reorderStops, undoCheckOff } from '../../src/store/plan/route.thunks';
import { startBackend, TODAY } from '../support';
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  type HeadlessPhone,
  type Interceptor,
  respondWithHtml,
  startHeadlessPhone,
} from '../support/headlessPhone';

const SEED = Number(process.env.SEED ?? 1);
const RUN_COUNT = Number(process.env.RUN_COUNT ?? 20);
const SALE_COUNT = 4;
const INITIAL_FIELDS = { starred: false, visited: false, note: '', color: null, hidden: false };

const backend = await startBackend();
const seller = await backend.signIn();
const sales = await Promise.all(Array.from({ length: SALE_COUNT }, () => seller.postSale()));
after(backend.close);

const EDIT_THUNKS = {
  starred: (sale, starred) => setStarred(sale, TODAY, starred),
  visited: (sale, visited) => (visited ? checkOff(TODAY, sale) : undoCheckOff(TODAY, sale.id)),
  note: (sale, note) => setNote(sale.id, note),
  color: (sale, color) => setColor(sale.id, color),
  hidden: (sale, hidden) => setHidden(sale.id, hidden),
};

const createEditArbitrary = (field, value: fc.Arbitrary<unknown>) =>
  fc.record({
    type: fc.constant('edit'),
    saleIndex: fc.nat(SALE_COUNT - 1),
    field: fc.constant(field),
    value,
  });

const actionArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: createEditArbitrary('starred', fc.constantFrom(true, true, true, false)),
  },
  { weight: 4, arbitrary: createEditArbitrary('visited', fc.boolean()) },
  { weight: 2, arbitrary: createEditArbitrary('note', fc.stringMatching(/^[a-z]{0,8}$/)) },
  { weight: 1, arbitrary: createEditArbitrary('color', fc.option(fc.nat(7))) },
  { weight: 1, arbitrary: createEditArbitrary('hidden', fc.boolean()) },
  { weight: 4, arbitrary: fc.constant({ type: 'sync' }) },
  { weight: 2, arbitrary: fc.constant({ type: 'reverseRoute' }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constant('setOnline'), value: fc.boolean() }) },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('restart', 'renewSession', 'deliverDelayed') }),
  },
);
const stepsArbitrary = fc.array(fc.record({ phoneIndex: fc.nat(1), action: actionArbitrary }), {
  minLength: 20,
  maxLength: 50,
});
const faultsArbitrary = fc.array(
  fc.constantFrom(
    'none',
    'none',
    'none',
    'dropRequest',
    'dropResponse',
    'duplicate',
    'delay',
    'unavailable',
  ),
  { minLength: 10, maxLength: 30 },
);

/** Applies `faultNames` to successive requests, in a cycle. */
const createFaultyNetwork = (faultNames: string[]) => {
  const delayedRequests: (() => Promise<unknown>)[] = [];
  const faults: Record<string, Interceptor> = {
    none: forwardRequest,
    dropRequest,
    dropResponse,
    unavailable: respondWithHtml(503),
    duplicate: (_, forward) => {
      delayedRequests.push(forward);
      return forward();
    },
    delay: (request, forward) => {
      delayedRequests.push(forward);
      return dropRequest(request);
    },
  };
  let requestCount = 0;
  const interceptor: Interceptor = (request, forward) =>
    faults[faultNames[requestCount++ % faultNames.length]](request, forward);

  /** Newest first, so that each request arrives after the ones that superseded it. */
  const deliverDelayed = async () => {
    for (const forward of delayedRequests.splice(0).reverse()) {
      await Promise.allSettled([forward()]);
    }
  };
  return { interceptor, deliverDelayed };
};

const getStopIds = (phone: HeadlessPhone) =>
  phone.select(selectRouteStops, TODAY).map(stop => stop.sale.id);

/** Runs the steps, and returns what a single device without faults would hold after them. */
const runSteps = async (steps, phones: HeadlessPhone[], network, email) => {
  const expectedFields = sales.map(() => ({ ...INITIAL_FIELDS }));
  const unstarredIds = new Set<string>();
  let lastOrder: string[] = [];

  const handlers = {
    edit: (phone, { saleIndex, field, value }) => {
      // The app offers a check-off only for a stop on the displayed route.
      if (field === 'visited' && !getStopIds(phone).includes(sales[saleIndex].id)) {
        return;
      }
      expectedFields[saleIndex][field] = value;
      if (field === 'starred' && !value) {
        unstarredIds.add(sales[saleIndex].id);
      }
      return phone.dispatch(EDIT_THUNKS[field](sales[saleIndex], value));
    },
    reverseRoute: phone => {
      lastOrder = getStopIds(phone).reverse();
      return phone.dispatch(reorderStops(TODAY, lastOrder));
    },
    renewSession: async phone => {
      await phone.expireSession();
      await phone.sync();
      await phone.signIn(email);
    },
    setOnline: (phone, { value }) => phone.setOnline(value),
    sync: phone => phone.sync(),
    restart: phone => phone.restart(),
    deliverDelayed: network.deliverDelayed,
  };
  for (const { phoneIndex, action } of steps) {
    backend.clock.advance(10);
    await handlers[action.type](phones[phoneIndex], action);
  }
  // A stop that is starred again goes last, so only the others keep their relative order.
  return { expectedFields, expectedOrder: lastOrder.filter(id => !unstarredIds.has(id)) };
};

const assertPhoneMatchesServer = (phone: HeadlessPhone, serverPlan) => {
  const { marks, routes, outbox, refused } = phone.select(selectAccountPlan);
  assert.deepEqual(
    { marks, routes, outbox, refused },
    { marks: serverPlan.marks, routes: serverPlan.routes, outbox: [], refused: [] },
  );
};

const getSaleFields = (saleId, serverPlan, serverRoute) => {
  const { note, color, hidden } = serverPlan.marks[saleId] ?? EMPTY_MARK;
  const starred = serverRoute.stopIds.includes(saleId);
  const stops = serverPlan.routes[TODAY]?.stops ?? [];
  const visited = stops.some(stop => stop.saleId === saleId && stop.visitedAt !== null);
  return { starred, visited, note, color, hidden };
};

test('two devices converge and lose no change when requests are dropped, repeated or late', async () => {
  const property = fc.asyncProperty(stepsArbitrary, faultsArbitrary, async (steps, faultNames) => {
    const account = await backend.signIn();
    const { email } = account.user;
    const phones = [
      await startHeadlessPhone(backend, email),
      await startHeadlessPhone(backend, email),
    ];
    const syncPhones = () => Promise.all(phones.map(phone => phone.sync()));
    try {
      const network = createFaultyNetwork(faultNames);
      phones.forEach(phone => phone.setInterceptor(network.interceptor));
      const { expectedFields, expectedOrder } = await runSteps(steps, phones, network, email);

      for (const phone of phones) {
        phone.setInterceptor(forwardRequest);
        phone.setOnline(true);
      }
      await syncPhones();
      await network.deliverDelayed();
      await syncPhones();

      const serverPlan = await account.ok('GET', '/plan');
      const serverRoute = await account.ok('GET', `/routes/${TODAY}`);
      phones.forEach(phone => assertPhoneMatchesServer(phone, serverPlan));
      assert.deepEqual(
        sales.map(sale => getSaleFields(sale.id, serverPlan, serverRoute)),
        expectedFields,
      );
      assert.deepEqual(
        serverRoute.stopIds.filter(id => expectedOrder.includes(id)),
        expectedOrder,
      );
    } finally {
      phones.forEach(phone => phone.kill());
    }
  });
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });
});
