import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createDetectedSale } from '@saturhaul/server';
import { assertRefused, saleDay, saleInput, startBackend } from '../support';

const backend = await startBackend();
const { guest } = backend;
const seller = await backend.signIn();
const neighbor = await backend.signIn();
after(backend.close);

const postWithStreetPhoto = async fields => {
  const photoUrls = [await seller.uploadPhoto(), await seller.uploadPhoto()];
  return seller.postSale({ photoUrls, streetPhotoUrl: photoUrls[1], ...fields });
};
const streetView = ({ id }, client = guest) =>
  client.get(`/sales/${id}/streetview`, { accept: 'application/json, */*' });

test('the marked photo is the street view, until it is taken away', async () => {
  const sale = await postWithStreetPhoto({ address: '1 Oak St' });
  assert.deepEqual((await streetView(sale)).body, { url: sale.streetPhotoUrl });
  const image = await fetch(`${backend.url}/sales/${sale.id}/streetview`);
  assert.equal((await image.blob()).type, 'image/jpeg');

  await seller.ok('PATCH', `/sales/${sale.id}`, { photoUrls: sale.photoUrls.toReversed() });
  assert.equal((await streetView(sale)).status, 200);
  await seller.ok('PATCH', `/sales/${sale.id}`, { photoUrls: [sale.photoUrls[0]] });
  assertRefused(await streetView(sale), 404);
});

test('an earlier public sale at the same house lends its view', async () => {
  const earlier = await postWithStreetPhoto({
    address: '2 North Elm Street, Chicago',
    days: [saleDay('2026-05-02')],
  });
  const viewAt = async fields => streetView(await neighbor.postSale(fields));
  assert.equal((await viewAt({ address: '2 n. elm st' })).body.url, earlier.streetPhotoUrl);
  assertRefused(await viewAt({ address: '4 N Elm St' }), 404);
  assertRefused(await viewAt({ address: '2 N Elm St', lat: 42.1 }), 404);

  const id = await createDetectedSale(backend.services, saleInput({ address: earlier.address }));
  assertRefused(await streetView({ id }), 404);
});

test("a hidden sale's view reaches only its owner", async () => {
  for (const visibility of ['private', 'release10am']) {
    const hidden = await postWithStreetPhoto({ address: '3 Ash St', visibility });
    assert.equal((await streetView(hidden, seller)).status, 200);
    assertRefused(await streetView(hidden), 404);
    assertRefused(await streetView(await neighbor.postSale({ address: '3 Ash St' })), 404);
  }
});
