import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { dateIn, DAY_MS } from '@saturhaul/domain';
import { TOWN_TIME_ZONE } from '../../dev/phone/conditions';
import { clearTown, settleTown } from '../../dev/town/town';
import { saleDay, startBackend, type Backend } from '../support';

const searchSaleIds = async (backend: Backend) =>
  (await backend.guest.search()).body.sales.map(sale => sale.id);

describe('a database with the sample town', () => {
  let backend: Backend;
  before(async () => {
    backend = await startBackend();
    await settleTown(backend.services);
  });
  after(() => backend.close());

  test('has sales that are open today', async () => {
    assert.ok((await searchSaleIds(backend)).length >= 100);
  });

  test('has the same sales open after a start on a later day', async () => {
    const expectedIds = await searchSaleIds(backend);
    backend.clock.advance(30 * DAY_MS);
    await settleTown(backend.services);
    assert.deepEqual(await searchSaleIds(backend), expectedIds);
  });

  test("keeps only users' own sales when the town is cleared", async () => {
    const days = [saleDay(dateIn(TOWN_TIME_ZONE, backend.clock.now()))];
    const ownSale = await (await backend.signIn()).postSale({ days });
    await clearTown(backend.services);
    assert.deepEqual(await searchSaleIds(backend), [ownSale.id]);
  });
});

test('the sample town is not loaded into a database that holds other data', async context => {
  const backend = await startBackend();
  context.after(() => backend.close());
  const ownSale = await (await backend.signIn()).postSale();
  await settleTown(backend.services);
  assert.deepEqual(await searchSaleIds(backend), [ownSale.id]);
});
