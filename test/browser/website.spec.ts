import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { addAddresses } from '../support/addresses';
import { postEvent } from '../support/events';
import { sheet, sheetPath } from '../support/sheets';
import {
  expect,
  expectAccessible,
  photoFiles,
  saleDay,
  screenshot,
  test,
  TODAY,
  TOMORROW,
  type Account,
  type World,
} from './support';

const EMAIL = 'a.seller.with.a.rather.long.address@example.com';
const ADDRESS_POINT = '2140,N Alder St,Chicago,IL,60647,41.921,-87.704';
const UNKNOWN_ADDRESS = '9 Elm St, Chicago, IL';

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();
const clickLink = (page: Page, name: string) => page.getByRole('link', { name }).click();
const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });
const getGroup = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const expectHeading = (page: Page, name: string) =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
const fetchOwnSales = async (account: Account) => (await account.ok('GET', '/me/sales')).sales;

const signInWithCookie = async (page: Page, backend: World) => {
  const account = await backend.signIn(EMAIL);
  const cookie = { name: 'saturhaul_session', value: account.token, url: backend.url };
  await page.context().addCookies([cookie]);
  return account;
};

const requestSignInMail = async (page: Page, backend: World) => {
  await getField(page, 'E-mail address').fill(EMAIL);
  await clickButton(page, 'Send the link');
  return backend.mail.next(EMAIL);
};

const fillNewListing = async (page: Page, address: string) => {
  await page.goto('/listings/new');
  await getField(page, 'Title').fill('Crib and toys');
  await getField(page, 'Address').fill(address);
  await getField(page, 'Date').fill('2027-06-19');
};

/** Submits the listing form and returns the stored sale. */
const saveListing = async (page: Page, seller: Account, buttonName = 'Save') => {
  await clickButton(page, buttonName);
  await page.waitForURL(/saved=/);
  return seller.ok('GET', `/sales/${new URL(page.url()).searchParams.get('saved')}`);
};

const submitForReview = async (page: Page) => {
  await getField(page, 'Town').fill('Chicago, IL');
  await getField(page, 'Date').fill(TODAY);
  await clickButton(page, 'Review rows');
};

test.describe('account', () => {
  test('the mailed code signs in and returns to the requested page', async ({ page, backend }) => {
    await page.goto('/');
    await clickLink(page, 'List a sale for free');
    const [code] = (await requestSignInMail(page, backend)).text.match(/\b\d{3} ?\d{3}\b/) ?? [''];

    await getField(page, 'Code').fill(code.startsWith('1') ? '222222' : '111111');
    await clickButton(page, 'Sign in');
    await expect(getField(page, 'Code')).toHaveAccessibleDescription(/isn.t right/);

    await getField(page, 'Code').fill(code);
    await clickButton(page, 'Sign in');
    await expectHeading(page, 'List a sale');
  });

  test('the mailed link starts a session that lasts until sign-out', async ({ page, backend }) => {
    await page.goto('/account');
    await page.goto((await requestSignInMail(page, backend)).links[0]);
    await clickButton(page, 'Continue on the website');
    await expect(page.getByText(`Signed in as ${EMAIL}`)).toBeVisible();

    await clickButton(page, 'Sign out');
    await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
  });

  test('deleting the account removes its sessions and sales', async ({ page, backend }) => {
    await signInWithCookie(page, backend);
    const otherDevice = await backend.signIn(EMAIL);
    const sale = await otherDevice.postSale();

    await page.goto('/account');
    await clickLink(page, 'Delete account');
    await clickButton(page, 'Delete my account');

    await expect(page.getByRole('status')).toHaveText(/deleted/);
    expect((await otherDevice.get('/me')).status).toBe(401);
    expect((await backend.guest.get(`/sales/${sale.id}`)).status).toBe(404);
  });
});

test.describe('listings', () => {
  test('a new listing keeps its input through a validation error', async ({ page, backend }) => {
    await addAddresses(backend.db, [ADDRESS_POINT]);
    const seller = await signInWithCookie(page, backend);
    const secondDayEnd = getGroup(page, 'Day 2').getByLabel('Closes');

    await fillNewListing(page, '2140 north alder street, chicago');
    await page.getByLabel('Description').fill('Oak crib\nBoard games');
    await getField(page, 'Add photos').setInputFiles(await photoFiles(3));
    await getGroup(page, 'Photo 1').getByLabel('Remove').check();
    await getGroup(page, 'Photo 2').getByLabel('Street view').check();
    await getGroup(page, 'Photo 3').getByLabel('Cover').check();
    const streetPhotoUrl = await getGroup(page, 'Photo 2').getByLabel('Cover').inputValue();
    const coverUrl = await getGroup(page, 'Photo 3').getByLabel('Cover').inputValue();
    await clickButton(page, 'Add a day');
    await secondDayEnd.fill('07:00');
    await secondDayEnd.press('Enter');
    await expect(secondDayEnd).toHaveAccessibleDescription('End after the start.');
    await secondDayEnd.fill('12:00');

    expect(await saveListing(page, seller)).toMatchObject({
      description: 'Oak crib\nBoard games',
      lat: 41.921,
      visibility: 'public',
      days: [saleDay('2027-06-19', '08:00', '14:00'), saleDay('2027-06-20', '08:00', '12:00')],
      photoUrls: [coverUrl, streetPhotoUrl],
      streetPhotoUrl,
    });
    await expect(page.getByRole('status')).toHaveText(/everyone else from Fri, Jun 18/);
  });

  test('a non-image and a 17th photo are rejected by file name', async ({ page, backend }) => {
    await signInWithCookie(page, backend);
    const textFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };

    await page.goto('/listings/new');
    await getField(page, 'Add photos').setInputFiles([textFile, ...(await photoFiles(17))]);

    await expect(getField(page, 'Add photos')).toHaveAccessibleDescription(
      /notes.jpg.*isn.t a picture.*photo-17.jpg.*holds 16/,
    );
    await expect(page.getByLabel('Cover')).toHaveCount(16);
  });

  test('editing the title changes no other field', async ({ page, backend }) => {
    const seller = await signInWithCookie(page, backend);
    const photoUrls = [await seller.uploadPhoto(), await seller.uploadPhoto()];
    const sale = await seller.postSale({ photoUrls, streetPhotoUrl: photoUrls[1] });

    await page.goto('/listings');
    await clickLink(page, 'Edit');
    await getField(page, 'Title').fill('Everything must go');

    expect(await saveListing(page, seller)).toEqual({ ...sale, title: 'Everything must go' });
  });

  test("the printed sign's QR code opens the sale page", async ({ page, context, backend }) => {
    const seller = await signInWithCookie(page, backend);
    const sale = await seller.postSale({ title: 'Everything must go' });

    await page.goto('/listings');
    await clickLink(page, 'Print sign');
    await expect(page.getByRole('button', { name: 'Print' })).toBeVisible();
    await page.emulateMedia({ media: 'print' });
    const { data, info } = await sharp(await screenshot(page, 'website-sign'))
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true });
    await page.emulateMedia({ media: 'screen' });
    await context.clearCookies();
    await page.goto(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? '');

    await expectHeading(page, 'Everything must go');
    await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
      'href',
      `saturhaul://s/${sale.id}`,
    );
  });

  test('a sale is deleted after confirmation', async ({ page, backend }) => {
    const seller = await signInWithCookie(page, backend);
    await seller.postSale({ photoUrls: [await seller.uploadPhoto()] });

    await page.goto('/listings');
    await clickLink(page, 'Delete');
    await clickButton(page, 'Delete the sale');

    await expectHeading(page, 'No listings yet');
    expect(await fetchOwnSales(seller)).toEqual([]);
  });
});

test.describe('an address that cannot be geocoded', () => {
  test("is saved as a draft, which later takes the browser's location", async ({
    page,
    context,
    backend,
  }) => {
    const seller = await signInWithCookie(page, backend);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 41.93, longitude: -87.71 });

    await fillNewListing(page, UNKNOWN_ADDRESS);
    await clickButton(page, 'Save');
    await expect(getField(page, 'Address')).toHaveAccessibleDescription(/couldn’t place/);
    const draft = await saveListing(page, seller, 'Save as a draft');
    expect(draft).toMatchObject({ status: 'draft', lat: null });

    await clickLink(page, 'Edit');
    await clickButton(page, 'Use my location');
    await expect(getField(page, 'Latitude')).toHaveValue('41.930000');
    expect(await saveListing(page, seller)).toMatchObject({
      status: 'live',
      lat: 41.93,
      lng: -87.71,
    });
  });

  test('takes typed coordinates if the location is imprecise', async ({
    page,
    context,
    backend,
  }) => {
    const seller = await signInWithCookie(page, backend);
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 41.93, longitude: -87.71, accuracy: 5000 });

    await fillNewListing(page, UNKNOWN_ADDRESS);
    await clickButton(page, 'Save');
    await clickButton(page, 'Use my location');
    await expect(page.getByRole('status')).toHaveText(/rough area/);
    await expect(getField(page, 'Latitude')).toBeEmpty();
    await getField(page, 'Latitude').fill('41.94');
    await getField(page, 'Longitude').fill('-87.72');

    expect(await saveListing(page, seller)).toMatchObject({ lat: 41.94, lng: -87.72 });
  });

  test("takes an earlier sale's pin after confirmation", async ({ page, backend }) => {
    const seller = await signInWithCookie(page, backend);
    const pin = { lat: 41.94, lng: -87.72 };
    await seller.postSale({ address: UNKNOWN_ADDRESS, ...pin });

    await fillNewListing(page, '9 elm street chicago');
    await clickButton(page, 'Save');

    expect(await saveListing(page, seller, 'Save with that pin')).toMatchObject(pin);
  });
});

test.describe('import', () => {
  test('pasted rows are imported into an event with the token', async ({ page, backend }) => {
    await addAddresses(backend.db, [ADDRESS_POINT]);
    const organizer = await backend.signIn();
    const eventUrl = `${backend.url}/e/${(await postEvent(organizer)).id}`;
    const { token } = await organizer.ok('POST', '/imports/token');

    await page.goto('/import');
    await getField(page, 'Import token').fill('revoked');
    await getField(page, 'Or paste rows').fill(sheet('street-only.csv').toString());
    await submitForReview(page);
    await expect(getField(page, 'Import token')).toHaveAccessibleDescription(/current import/);
    await getField(page, 'Import token').fill(token);
    await clickButton(page, 'Review rows');
    await expect(page.getByRole('region', { name: 'Need a pin' })).toContainText('Palmer Square');

    await clickButton(page, 'Change the list or its settings');
    await getField(page, 'Everyone, at once').check();
    await page.getByLabel('Community event').fill(eventUrl);
    await clickButton(page, 'Review rows');
    await clickButton(page, 'Import 4 sales');
    await expect(page.getByText('3 sales couldn’t be placed')).toBeVisible();

    await page.goto(eventUrl);
    await expectHeading(page, '1 sale');
    await clickLink(page, 'Sale at 2140 N Alder St');
    await expect(page.getByText('Crib, toys, women’s coats')).toBeVisible();
  });

  test('uploading a file again creates no duplicates', async ({ page, backend }) => {
    const organizer = await signInWithCookie(page, backend);

    await page.goto('/import');
    await getField(page, 'File').setInputFiles(sheetPath('with-pins.csv'));
    await submitForReview(page);
    await expect(page.getByRole('region', { name: 'Refused' })).toContainText('6/31/2027');
    await clickButton(page, 'Import 3 sales');

    await clickLink(page, 'Import another list');
    await getField(page, 'File').setInputFiles(sheetPath('with-pins.csv'));
    await submitForReview(page);

    await expect(page.getByRole('status')).toHaveText(/nothing new/);
    expect(await fetchOwnSales(organizer)).toHaveLength(3);
  });
});

const DISPLAYS = [
  { width: 320, colorScheme: 'light' },
  { width: 1200, colorScheme: 'dark' },
] as const;

for (const { width, colorScheme } of DISPLAYS) {
  test(`every page passes axe and fits ${width} px, ${colorScheme}`, async ({ page, backend }) => {
    test.slow();
    await page.setViewportSize({ width, height: 700 });
    await page.emulateMedia({ colorScheme });
    const checkPage = async (name: string, path?: string) => {
      await (path ? page.goto(path) : page.waitForLoadState());
      await expectAccessible(page);
      const image = await screenshot(page, `website-${width}-${colorScheme}-${name}`);
      expect((await sharp(image).metadata()).width, `width of ${name}`).toBe(width);
    };

    await checkPage('landing', '/');
    await checkPage('privacy', '/privacy');
    await checkPage('not-found', '/e/none');
    await checkPage('import', '/import');
    await checkPage('link', '/sign-in?token=abc');
    await checkPage('sign-in', '/sign-in');
    await requestSignInMail(page, backend);
    await expectHeading(page, 'Check your e-mail');
    await checkPage('code');

    const seller = await signInWithCookie(page, backend);
    await checkPage('no-listings', '/listings');
    const event = await postEvent(seller, { description: 'Forty households, rain or shine.' });
    const photoUrls = await Promise.all(
      (await photoFiles(4)).map(({ buffer }) => seller.uploadPhoto(buffer)),
    );
    const sale = await seller.postSale({
      title: 'W'.repeat(80),
      description: `Oak crib\n${'w'.repeat(200)}`,
      photoUrls,
      eventId: event.id,
      days: [saleDay(), saleDay(TOMORROW, '09:30')],
    });
    await seller.postSale({ eventId: event.id, lat: 41.903, lng: -87.69 });
    const draft = await seller.postSale({ lat: null, lng: null, source: 'contributed', photoUrls });
    await checkPage('listings', `/listings?saved=${draft.id}`);
    await checkPage('form', `/listings/${draft.id}`);
    await checkPage('sign', `/listings/${draft.id}/sign`);
    await checkPage('sale', `/s/${sale.id}`);
    await checkPage('event', `/e/${event.id}`);
    await checkPage('account', '/account');
    await checkPage('delete', `/listings/${sale.id}/delete`);

    await page.goto('/import');
    await getField(page, 'Or paste rows').fill(`${sheet('with-pins.csv')}9 Elm St\n9 Elm St`);
    await submitForReview(page);
    await expectHeading(page, 'Review the rows');
    await checkPage('review');
  });
}
