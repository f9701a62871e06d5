import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertAllSucceeded, SAMPLES, sendSamples, startSampleBackend } from '../support/api';

const backend = await startSampleBackend();
after(backend.close);

test('test/support/api/samples.ts has a request for every route', () => {
  const sampledRoutes = new Set(SAMPLES.map(({ route }) => route));
  assert.deepEqual([...sampledRoutes].sort(), [...backend.routeTable.keys()].sort());
});

test("the samples set every query and body field of their route's schema", async () => {
  const fixture = await backend.createFixture();
  const unsampledFields = new Set(
    [...backend.routeTable].flatMap(([route, { querystring, body }]) =>
      Object.keys({ ...querystring?.shape, ...body?.shape }).map(field => `${route} ${field}`),
    ),
  );
  for (const { route, buildInput } of SAMPLES) {
    const { query, json, form } = await buildInput(fixture);
    for (const field of Object.keys({ ...query, ...json, ...form })) {
      unsampledFields.delete(`${route} ${field}`);
    }
  }
  assert.deepEqual([...unsampledFields], []);
});

test("every sample succeeds for the fixture's account", async () => {
  const fixture = await backend.createFixture();
  assertAllSucceeded(await sendSamples(SAMPLES, fixture, fixture.account.user.email));
});
