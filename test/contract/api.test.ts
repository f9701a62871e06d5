import * as domain from '@saturhaul/domain';
import axios, { type AxiosResponse } from 'axios';
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { z } from 'zod';
import { createMemoryServer } from '../memory/server';
import { CHICAGO, saleDay, saleInput, START, startBackend, TODAY } from '../support';

const SERVERS = {
  'the real backend': async () => {
    const backend = await startBackend();
    return {
      http: { baseURL: backend.url, proxy: false as const },
      linkToken: async email =>
        new URL((await backend.mail.next(email)).links[0]).searchParams.get('token'),
      makePremium: user => backend.setPremium(user.id),
      close: backend.close,
    };
  },
  'the in-memory server': async () => {
    const { adapter, accounts } = createMemoryServer(() => START);
    return {
      http: { adapter },
      linkToken: async email => accounts.mailTo(email).token,
      makePremium: user => accounts.setPremium(user.email, START + domain.DAY_MS),
      close: () => {},
    };
  },
};

/** The body of a success, which has the schema's fields and no others. */
const shaped = <Body>(schema: z.ZodType<Body>, { status, data }: AxiosResponse) => {
  assert.ok(status < 300, `${status}: ${JSON.stringify(data)}`);
  assert.deepEqual(data, schema.parse(data));
  return data as Body;
};

const refusal = ({ status, data }: AxiosResponse) => {
  const { code, field } = domain.errorBodySchema.parse(data).error;
  return [status, code, field].filter(Boolean).join(' ');
};

for (const [name, start] of Object.entries(SERVERS)) {
  describe(name, () => {
    let server;
    let guest;
    const client = (headers = {}) =>
      axios.create({ ...server.http, headers, validateStatus: () => true });
    let accounts = 0;

    const signIn = async () => {
      const email = `shopper${++accounts}@example.com`;
      shaped(z.unknown(), await guest.post('/auth/email-link', { email }));
      const answer = await guest.post('/auth/session', { token: await server.linkToken(email) });
      const { token, user } = shaped(domain.sessionSchema, answer);
      return Object.assign(client({ Authorization: `Bearer ${token}` }), { user });
    };
    const postSale = async (seller, fields = {}) =>
      shaped(domain.ownSaleSchema, await seller.post('/sales', saleInput(fields)));

    before(async () => {
      server = await start();
      guest = client();
    });
    after(() => server.close());

    it('tells a guest about the service, the time and the zone', async () => {
      const answer = await guest.get('/service');
      assert.equal(shaped(domain.serviceInfoSchema, answer).provider, null);
      assert.equal(answer.headers[domain.SERVER_TIME_HEADER], String(START));
      assert.deepEqual((await guest.get('/time-zone', { params: CHICAGO })).data, {
        timeZone: 'America/Chicago',
      });
    });

    it('signs in by link and out again', async () => {
      assert.equal(refusal(await guest.get('/me')), '401 unauthorized');
      const shopper = await signIn();
      assert.deepEqual(shaped(domain.userSchema, await shopper.get('/me')), shopper.user);
      await shopper.delete('/auth/session');
      assert.equal(refusal(await shopper.get('/sales', { params: CHICAGO })), '401 unauthorized');
    });

    it('creates, edits and deletes a sale for its owner alone', async () => {
      const [seller, stranger] = [await signIn(), await signIn()];
      const path = `/sales/${(await postSale(seller)).id}`;
      assert.equal(
        refusal(await seller.post('/sales', saleInput({ title: '' }))),
        '400 invalid_input title',
      );
      assert.equal(refusal(await stranger.patch(path, { title: 'Mine' })), '403 forbidden');
      const edited = shaped(domain.ownSaleSchema, await seller.patch(path, { title: 'Edited' }));
      assert.deepEqual((await seller.get('/me/sales')).data, { sales: [edited] });
      assert.equal(shaped(domain.saleSchema, await guest.get(path)).title, 'Edited');
      shaped(z.unknown(), await guest.post(`${path}/taps`, { kind: 'view' }));
      await seller.delete(path);
      assert.equal((await guest.get(path)).status, 404);
    });

    it('searches visible sales, nearest first, within the free limits', async () => {
      const seller = await signIn();
      await postSale(seller, { title: 'Far banjo', lat: 42 });
      await postSale(seller, { title: 'Near Banjo' });
      await postSale(seller, { title: 'Private banjo', source: 'contributed' });
      await postSale(seller, { title: 'Later banjo', days: [saleDay('2027-06-19')] });
      const search = (as, params = {}) =>
        as.get('/sales', { params: { ...CHICAGO, q: 'BANJO', ...params } });
      const titles = answer =>
        shaped(domain.searchResultSchema, answer).sales.map(sale => sale.title);

      assert.deepEqual(titles(await search(guest)), ['Near Banjo', 'Far banjo']);
      assert.equal(refusal(await search(guest, { radiusMi: 26 })), '402 premium_required');
      assert.equal(refusal(await search(guest, { date: '2027-06-19' })), '402 premium_required');
      const subscriber = await signIn();
      await server.makePremium(subscriber.user);
      assert.deepEqual(titles(await search(subscriber, { date: '2027-06-19' })), ['Later banjo']);
    });

    it('keeps marks and a route, and optimizes it', async () => {
      const [seller, shopper] = [await signIn(), await signIn()];
      const [near, far] = [
        await postSale(seller, { lat: 41.91 }),
        await postSale(seller, { lat: 41.95 }),
      ];
      assert.equal(
        refusal(await guest.put(`/marks/${far.id}`, { starred: true })),
        '401 unauthorized',
      );
      assert.ok(
        shaped(domain.userSaleMarkSchema, await shopper.put(`/marks/${far.id}`, { starred: true }))
          .starred,
      );
      await shopper.put(`/routes/${TODAY}`, { stopIds: [far.id, near.id] });
      assert.deepEqual(shaped(domain.routeSchema, await shopper.get(`/routes/${TODAY}`)).stopIds, [
        far.id,
        near.id,
      ]);

      const optimized = shaped(
        domain.routeSchema,
        await shopper.post('/routes/optimize', { date: TODAY, start: CHICAGO }),
      );
      assert.deepEqual(optimized.stopIds, [near.id, far.id]);
      assert.equal(shaped(domain.planSnapshotSchema, await shopper.get('/plan')).sales.length, 2);
    });

    it('saves keywords for subscribers', async () => {
      const shopper = await signIn();
      const list = { keywords: [{ keyword: 'crib', color: 5 }] };
      assert.equal(refusal(await shopper.put('/keywords', list)), '402 premium_required');
      await server.makePremium(shopper.user);
      await shopper.put('/keywords', list);
      assert.deepEqual(shaped(domain.keywordListSchema, await shopper.get('/keywords')), list);
    });
  });
}
