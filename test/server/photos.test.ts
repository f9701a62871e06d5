import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, MAX_PHOTO_BYTES, thumbnailOf } from '@saturhaul/domain';
import sharp from 'sharp';
import { assertRefused, photoForm, picture, saleInput, startBackend } from '../support';

const backend = await startBackend();
const { guest } = backend;
const seller = await backend.signIn();
after(backend.close);

const metadataOf = async url => sharp(await guest.ok('GET', url)).metadata();
const isServed = async url => {
  const [photo, thumbnail] = await Promise.all([guest.get(url), guest.get(thumbnailOf(url))]);
  assert.equal(photo.status, thumbnail.status);
  return photo.status === 200;
};
const sweep = () => backend.services.jobs.run('sweep-photos');

test('an upload becomes an upright 1600 px JPEG without metadata, with a thumbnail', async () => {
  const sideways = await picture(3200, 2400)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 54/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const url = await seller.uploadPhoto(sideways);

  const { format, width, height, exif, orientation } = await metadataOf(url);
  assert.deepEqual([format, width, height], ['jpeg', 1200, 1600]);
  assert.deepEqual([exif, orientation], [undefined, undefined]);
  assert.equal((await metadataOf(thumbnailOf(url))).height, 480);

  const { headers } = await guest.get(url);
  assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');
  assert.match(headers.get('cache-control'), /immutable/);
});

test('a small PNG or WebP becomes a JPEG of its own size', async () => {
  for (const source of [picture().png(), picture().webp()]) {
    const { format, width } = await metadataOf(await seller.uploadPhoto(await source.toBuffer()));
    assert.deepEqual([format, width], ['jpeg', 64]);
  }
});

test('what is no usable picture, or too large, gets a clear refusal', async () => {
  const jpeg = await picture(800, 600).toBuffer();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'plain text', svg, jpeg.subarray(0, jpeg.length / 2)]) {
    const answer = await seller.post('/photos', photoForm(Buffer.from(bytes)));
    assertRefused(answer, 400, { code: 'unusable_photo', field: 'photo' });
  }
  const huge = photoForm(Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]));
  assertRefused(await seller.post('/photos', huge), 413, { code: 'too_large', field: 'photo' });
  for (const body of [photoForm(jpeg, 'file'), new FormData(), { photo: 'x' }, undefined]) {
    assertRefused(await seller.post('/photos', body), 400, { field: 'photo' });
  }
  assertRefused(await guest.post('/photos', photoForm(jpeg)), 401);
});

test('a sale takes 16 photos and no 17th, and free shoppers get four', async () => {
  const all = await Promise.all(Array.from({ length: 17 }, () => seller.uploadPhoto()));
  const photoUrls = all.slice(0, 16);
  const path = `/sales/${(await seller.postSale({ photoUrls })).id}`;
  assertRefused(await seller.patch(path, { photoUrls: all }), 400, { field: 'photoUrls' });
  assertRefused(await seller.post('/sales', saleInput({ photoUrls: all })), 400);

  const subscriber = await backend.signInPremium();
  assert.deepEqual((await subscriber.ok('GET', path)).photoUrls, photoUrls);
  assert.deepEqual((await seller.ok('GET', path)).photoUrls, photoUrls);
  assert.deepEqual((await guest.ok('GET', path)).photoUrls, all.slice(0, 4));
  assert.deepEqual((await guest.search()).body.sales[0].photoUrls, all.slice(0, 4));
});

test("only one's own uploads can be attached", async () => {
  const others = await (await backend.signIn()).uploadPhoto();
  for (const url of [others, thumbnailOf(await seller.uploadPhoto()), '../secret', 'a\0.jpg']) {
    const answer = await seller.post('/sales', saleInput({ photoUrls: [url] }));
    assertRefused(answer, 400, { code: 'unknown_photo', field: 'photoUrls' });
  }
});

test('a photo goes when the last sale that shows it lets go', async () => {
  const [shared, single, dropped] = await Promise.all([1, 2, 3].map(() => seller.uploadPhoto()));
  const first = await seller.postSale({ photoUrls: [shared, single] });
  const second = await seller.postSale({ photoUrls: [shared, dropped] });

  await seller.ok('DELETE', `/sales/${first.id}`);
  assert.equal(await isServed(single), false);
  await seller.ok('PATCH', `/sales/${second.id}`, { photoUrls: [shared] });
  await sweep();
  assert.equal(await isServed(dropped), false);
  assert.ok(await isServed(shared));
});

test('an upload that no form saved is kept for a week', async () => {
  const [unused, used] = [await seller.uploadPhoto(), await seller.uploadPhoto()];
  await seller.postSale({ photoUrls: [used] });
  backend.clock.advance(7 * DAY_MS - 1);
  await sweep();
  assert.ok(await isServed(unused));
  backend.clock.advance(1);
  await sweep();
  assert.deepEqual([await isServed(unused), await isServed(used)], [false, true]);
});
