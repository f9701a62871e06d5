import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { apiClient } from '../support/client';
import { fetchOwnSales, getTextbox, openMyListings } from './sellingSteps';
import { button, locked, openSettings, tap, text } from './steps';
import { expect, test, TODAY } from './support';

const decodeQrCode = async (page: Page) => {
  const { data, info } = await sharp(await page.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
};

const createImportForm = (rows: string) => {
  const form = new FormData();
  form.append('town', 'Chicago, IL');
  form.append('date', TODAY);
  form.append('pasted', rows);
  return form;
};

test("acceptance 12: the sign's QR code opens the sale's page, also after an edit", async ({
  backend,
  openPhone,
  page,
}) => {
  const seller = await backend.signIn();
  const sale = await seller.postSale({ title: 'Tools' });
  const phone = await openPhone({ account: seller });
  await openMyListings(phone);

  await tap(phone, 'Print sign: Tools', 'Print');
  const scannedUrl = await decodeQrCode(await phone.viewPrintout());

  expect(scannedUrl).toBe(`${backend.url}/s/${sale.id}`);
  await seller.ok('PATCH', `/sales/${sale.id}`, { title: 'Tools and bikes' });
  await page.goto(scannedUrl!);
  await expect(page.getByRole('heading', { name: 'Tools and bikes' })).toBeVisible();
});

test('a seller edits, shares and deletes a listing', async ({ backend, openPhone }) => {
  const seller = await backend.signIn();
  const photoUrls = await Promise.all(Array.from({ length: 3 }, () => seller.uploadPhoto()));
  const sale = await seller.postSale({ title: 'Tools', photoUrls });
  const phone = await openPhone({ account: seller });
  await openMyListings(phone);
  await expect(text(phone, 'All shoppers nearby can see it now.')).toBeVisible();
  await phone.expectAccessible();

  await test.step('edit', async () => {
    await tap(phone, 'Edit: Tools');
    await getTextbox(phone, 'Title').fill('Bikes');
    await tap(phone, 'Photo 3');
    await phone.page.getByRole('switch', { name: 'View from the street' }).click();
    await tap(phone, 'Make it the cover', 'Photo 2', 'Remove photo', 'Save');
    await expect(button(phone, 'Edit: Bikes')).toBeVisible();
    expect(await fetchOwnSales(seller)).toMatchObject([
      { title: 'Bikes', photoUrls: [photoUrls[2], photoUrls[1]], streetPhotoUrl: photoUrls[2] },
    ]);
  });

  await test.step('share', async () => {
    await tap(phone, 'Share: Bikes');
    await expect
      .poll(phone.shared)
      .toEqual([{ message: 'Bikes on Saturhaul', url: `${backend.url}/s/${sale.id}` }]);
  });

  await test.step('delete', async () => {
    await tap(phone, 'Delete: Bikes', 'Delete');
    await expect(text(phone, 'Nothing listed yet')).toBeVisible();
    expect(await fetchOwnSales(seller)).toEqual([]);
  });
});

test('buying premium unlocks analytics, with the counts from before', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  const shopper = await backend.signIn();
  const sale = await seller.postSale({ title: 'Tools' });
  await backend.guest.ok('POST', `/sales/${sale.id}/taps`, { kind: 'view' });
  await shopper.ok('POST', `/sales/${sale.id}/taps`, { kind: 'view' });
  await shopper.ok('POST', `/sales/${sale.id}/taps`, { kind: 'directions' });
  await shopper.ok('PUT', `/marks/${sale.id}`, { starred: true });
  const phone = await openPhone({ account: seller });
  await openMyListings(phone);

  await tap(phone, locked('Analytics: Tools'), 'Subscribe');

  await expect(text(phone, '2 views · 1 star · 1 direction tap')).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /^Bar chart/ }).locator('rect')).toBeVisible();
  await phone.expectAccessible();
});

test('a contributor imports with a token, revokes it and pins the drafts', async ({
  backend,
  openPhone,
}) => {
  const contributor = await backend.signIn();
  const phone = await openPhone({ account: contributor });
  await openSettings(phone);
  await tap(phone, 'Import a spreadsheet', 'Create a token', 'Send it with the link');
  await expect.poll(phone.shared).toHaveLength(1);
  const [{ message: token }] = await phone.shared();
  const importClient = apiClient(backend.url, token);
  const importForm = createImportForm('Address\n1 Nowhere Lane\n2 Nowhere Lane');
  await importClient.ok('POST', '/imports', importForm);
  await phone.expectAccessible();

  await test.step('revoke the token', async () => {
    await tap(phone, 'Revoke the token', 'Revoke');
    await expect(button(phone, 'Create a token')).toBeVisible();
    expect((await importClient.post('/imports', importForm)).status).toBe(401);
  });

  await test.step('skip one draft and pin the other', async () => {
    await tap(phone, '4. Place missing pins');
    await expect(text(phone, '2 to go')).toBeVisible();
    await tap(phone, 'Skip');
    await expect(text(phone, '1 to go')).toBeVisible();
    await phone.settle();
    await phone.map.click();
    await tap(phone, 'Save pin');
    await expect(text(phone, 'You skipped 1 address')).toBeVisible();
    const sales = await fetchOwnSales(contributor);
    expect(sales.map(sale => sale.status).sort()).toEqual(['draft', 'live']);
  });
});
