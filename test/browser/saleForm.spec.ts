import { MINUTE_MS } from '@saturhaul/domain';
import { addAddresses } from '../support/addresses';
import {
  fetchOwnSales,
  fillSaleForm,
  getTextbox,
  KNOWN_ADDRESS,
  KNOWN_POINT,
  openSaleForm,
  seedKnownAddress,
} from './sellingSteps';
import { button, radio, signInByLink, tap, text } from './steps';
import { at, expect, saleDay, test, TODAY, TOMORROW } from './support';

test.beforeEach(({ backend }) => seedKnownAddress(backend));

test('acceptance 2: the 17th photo is refused, and the sale appears on the map at once', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  const phone = await openPhone({ account: seller });
  await openSaleForm(phone, 'List a sale');
  await radio(phone, 'Garage sale').click();
  await fillSaleForm(phone, 'Tools and toys');

  await phone.choosePhotos(button(phone, 'Add photos'), 16);
  await expect(text(phone, 'Photos (16 of 16)')).toBeVisible();
  await phone.choosePhotos(button(phone, 'Add photos'), 1);
  await expect(text(phone, "The limit is 16 photos, so 1 wasn't added.")).toBeInViewport();
  await expect(button(phone, /^Photo \d+/)).toHaveCount(16);
  await phone.expectAccessible();
  await tap(phone, 'Save');

  await expect(phone.marker(/^Tools and toys, Garage sale/)).toBeVisible();
  expect(await fetchOwnSales(seller)).toMatchObject([
    { kind: 'garage', visibility: 'public', photoCount: 16, ...KNOWN_POINT },
  ]);
});

test('acceptance 3: an added address is hidden until 10:00 in its own time zone', async ({
  backend,
  clock,
  openPhone,
}) => {
  const position = { lat: 21.2855, lng: -157.8025 };
  await addAddresses(backend.db, [
    `3400,Harding Ave,Honolulu,HI,96816,${position.lat},${position.lng}`,
  ]);
  await clock.advanceTo(at('08:00', TODAY, 'Pacific/Honolulu'));
  const ownerPhone = await openPhone({ account: await backend.signIn(), position });
  await openSaleForm(ownerPhone, 'Add an address');
  await fillSaleForm(ownerPhone, 'Surfboards', '3400 Harding Ave, Honolulu');
  await tap(ownerPhone, /^Day 1: Date/);
  await ownerPhone.answerPrompt(TOMORROW);
  await expect(radio(ownerPhone, 'Only me')).toBeChecked();
  await radio(ownerPhone, 'Everyone, at 10 AM on sale day').click();
  await tap(ownerPhone, 'Save');
  await expect(text(ownerPhone, 'Others will see it at 10 AM on Sun, Jun 13.')).toBeVisible();
  await expect(ownerPhone.marker(/^Surfboards/)).toBeVisible();

  const releaseTime = at('10:00', TOMORROW, 'Pacific/Honolulu');
  await clock.advanceTo(releaseTime - 5 * MINUTE_MS);
  const shopperPhone = await openPhone({ account: await backend.signIn(), position });
  await expect(text(shopperPhone, 'No sales match. Widen radius or date.')).toBeVisible();
  await expect(shopperPhone.marker(/^Surfboards/)).toHaveCount(0);

  await clock.advanceTo(releaseTime);
  await shopperPhone.returnToApp();
  await expect(shopperPhone.marker(/^Surfboards/)).toBeVisible();
});

test('an unknown address requires a pin, which can be placed and dragged', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  const phone = await openPhone({ account: seller });
  await openSaleForm(phone, 'List a sale');
  await fillSaleForm(phone, 'Books', '12 Nowhere Lane, Chicago, IL 60622');

  await tap(phone, 'Save');
  await expect(text(phone, 'Place the pin before saving')).toBeInViewport();
  expect(await fetchOwnSales(seller)).toEqual([]);

  await phone.map.click({ position: { x: 120, y: 120 } });
  const pin = phone.marker('Your pin');
  const tappedLng = Number(await pin.getAttribute('data-lng'));
  await phone.settle();
  await phone.drag(pin, { x: 60, y: 0 });
  await tap(phone, 'Save');

  await expect(phone.marker(/^Books/)).toBeVisible();
  const [sale] = await fetchOwnSales(seller);
  expect(sale.lng).toBeGreaterThan(tappedLng);
});

test('invalid input shows an error at its field', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSaleForm(phone, 'List a sale');
  await tap(phone, /^Day 1: Ends/);
  await phone.answerPrompt('07:00');
  await phone.choosePhotos(button(phone, 'Add photos'), {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(text(phone, "1 file isn't a picture we can use.")).toBeInViewport();

  await tap(phone, 'Save');

  await expect(text(phone, 'Enter a title.')).toBeInViewport();
  await expect(text(phone, 'Enter an address.')).toBeVisible();
  await expect(text(phone, 'End after the start.')).toBeVisible();
});

test("a guest's form survives a restart and sign-in", async ({ backend, openPhone }) => {
  const phone = await openPhone();
  await openSaleForm(phone, 'List a sale');
  await fillSaleForm(phone, 'Moving out');
  await tap(phone, /^Day 1: Date/);
  await phone.answerPrompt('2027-06-19');
  await tap(phone, 'Add a day');
  await phone.choosePhotos(button(phone, 'Add photos'), 2);
  await expect(text(phone, 'Photos (2 of 16)')).toBeVisible();
  await phone.settle();

  await phone.restart();
  await openSaleForm(phone, 'List a sale');
  await expect(getTextbox(phone, 'Title')).toHaveValue('Moving out');
  await tap(phone, 'Save');
  await signInByLink(phone, backend, 'seller@example.com');

  await expect(text(phone, 'Free shoppers will see it from Fri, Jun 18.')).toBeVisible();
  await expect(phone.marker(/^Moving out/)).toBeVisible();
  expect(await fetchOwnSales(await backend.signIn('seller@example.com'))).toMatchObject([
    {
      address: KNOWN_ADDRESS,
      days: [saleDay('2027-06-19', '08:00', '14:00'), saleDay('2027-06-20', '08:00', '14:00')],
      photoCount: 2,
    },
  ]);
});

test('a retry after a failed upload sends only the missing photo', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  const phone = await openPhone({ account: seller });
  await openSaleForm(phone, 'List a sale');
  await fillSaleForm(phone, 'Lamps');
  await phone.choosePhotos(button(phone, 'Add photos'), 3);
  await expect(text(phone, 'Photos (3 of 16)')).toBeVisible();
  await phone.page.route('/photos', route => route.abort(), { times: 1 });

  await tap(phone, 'Save');
  await expect(button(phone, /Not sent$/)).toHaveCount(1);
  await tap(phone, 'Save');

  await expect(phone.marker(/^Lamps/)).toBeVisible();
  expect(await fetchOwnSales(seller)).toMatchObject([{ photoCount: 3 }]);
  expect(await backend.db.selectFrom('photos').select('name').execute()).toHaveLength(3);
});

test('saving again after a lost response creates one sale', async ({ backend, openPhone }) => {
  const seller = await backend.signIn();
  const phone = await openPhone({ account: seller });
  await openSaleForm(phone, 'List a sale');
  await fillSaleForm(phone, 'Records');
  await phone.page.route(
    '/sales',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await tap(phone, 'Save');
  await expect(text(phone, 'Not saved yet, but your form is kept.')).toBeVisible();
  expect(await fetchOwnSales(seller)).toHaveLength(1);
  await getTextbox(phone, 'Title').fill('Records and tapes');
  await tap(phone, 'Save');

  await expect(phone.marker(/^Records and tapes/)).toBeVisible();
  expect(await fetchOwnSales(seller)).toMatchObject([{ title: 'Records and tapes' }]);
});
