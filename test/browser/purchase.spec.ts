import { MINUTE_MS } from '@saturhaul/domain';
import { expectLayers, subscribe, tapLockedSatellite } from './layerSteps';
import { button, locked, openSettings, radio, sheet, signInByLink, tap, text } from './steps';
import { expect, type Phone, test } from './support';

const expectOutcome = async (phone: Phone, title: string) => {
  await expect(text(phone, title)).toBeInViewport();
  await expectLayers(phone, 'day');
  await phone.screenshot(`purchase ${title.replace(/\W+/g, ' ')}`);
  await phone.expectAccessible();
};

test('a locked tap opens the offer, and a double tap buys once and turns the layer on', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const [phone, secondDevice] = [
    await openPhone({ account }),
    await openPhone({ account, platform: 'android' }),
  ];
  await tapLockedSatellite(phone);
  const offer = sheet(phone, 'See sales from the sky');
  await expect(offer).toContainText('$19.99 / year');
  await expect(offer).toContainText('renews by itself');
  await expect(offer.getByRole('listitem')).toHaveCount(9);
  await expect(offer.getByRole('listitem').first()).toContainText('Satellite');
  await expectOutcome(phone, 'Yearly plan');

  await tap(phone, 'Terms', 'Privacy');
  await expect.poll(phone.opened).toEqual([`${backend.url}/terms`, `${backend.url}/privacy`]);
  for (const url of await phone.opened()) {
    expect((await backend.guest.get(url)).status).toBe(200);
  }

  await button(phone, 'Subscribe').evaluate((subscribeButton: HTMLElement) => [
    subscribeButton.click(),
    subscribeButton.click(),
  ]);
  await expectLayers(phone, 'satellite');
  await expect(radio(phone, 'Satellite')).toBeChecked();
  expect((await phone.store.state()).purchases).toBe(1);

  await tap(secondDevice, 'Map layers');
  await expect(radio(secondDevice, locked('Satellite'))).toBeVisible();
  await secondDevice.returnToApp();
  await expect(radio(secondDevice, 'Satellite')).toBeVisible();
});

test('a guest signs in on the way, and the layer still turns on', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone();
  await tapLockedSatellite(phone);
  await tap(phone, 'Subscribe', 'Back');
  expect((await phone.store.state()).purchases).toBe(0);
  await tap(phone, 'Subscribe');
  await signInByLink(phone, backend, 'new@example.com');
  await expectLayers(phone, 'satellite');
});

test('a guest who turns out to be a subscriber is not charged', async ({ backend, openPhone }) => {
  const { user } = await subscribe(backend);
  const phone = await openPhone();
  await tapLockedSatellite(phone);
  await tap(phone, 'Subscribe');
  await signInByLink(phone, backend, user.email);
  await expectLayers(phone, 'satellite');
  expect((await phone.store.state()).purchases).toBe(0);
});

test('cancelled, declined, store unavailable and nothing to restore each have their state', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.signIn() });
  await phone.store.choose('storeUnavailable');
  await tapLockedSatellite(phone);
  await expect(text(phone, "The store isn't answering")).toBeVisible();
  await expect(button(phone, 'Subscribe')).toHaveCount(0);
  await phone.store.choose('paid');
  await tap(phone, 'Try again', 'Restore purchase');
  await expectOutcome(phone, 'Nothing to restore');

  for (const [outcome, title] of [
    ['cancelled', 'Cancelled'],
    ['declined', 'Payment declined'],
    ['storeUnavailable', "The store isn't answering"],
  ] as const) {
    await phone.store.choose(outcome);
    await tap(phone, 'Subscribe');
    await expectOutcome(phone, title);
  }
});

test('a purchase that awaits approval turns the layer on once it is approved', async ({
  backend,
  clock,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.signIn() });
  await phone.store.choose('awaitingApproval');
  await tapLockedSatellite(phone);
  await tap(phone, 'Subscribe');
  await expectOutcome(phone, 'Waiting for approval');

  await phone.restart();
  await expectLayers(phone, 'day');
  await phone.store.cause('approve', { notify: false });
  await clock.advance(MINUTE_MS);
  await expectLayers(phone, 'satellite');
});

test('a receipt that the server never got is kept across restarts and sent again', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const phone = await openPhone({ account });
  await phone.page.route('**/billing/receipt', route => route.abort());
  await tapLockedSatellite(phone);
  await tap(phone, 'Subscribe');
  await expectOutcome(phone, 'Paid, but not confirmed yet');
  await tap(phone, 'Confirm my purchase');

  // With the store out of reach too, only the kept receipt can grant premium.
  await phone.page.route('**/dev/store/**', route => route.abort());
  await phone.restart();
  await openSettings(phone);
  await expect(text(phone, 'Paid, but not confirmed yet')).toBeVisible();
  expect((await account.ok('GET', '/me')).premium).toBe(false);

  await phone.page.unroute('**/billing/receipt');
  await phone.restart();
  await expectLayers(phone, 'satellite');
  expect((await phone.store.state()).purchases).toBe(1);
});

test('restoring turns the layer on', async ({ backend, openPhone }) => {
  const account = await backend.signIn();
  const phone = await openPhone({ account });
  await tapLockedSatellite(phone);
  await phone.store.purchase(account.user.id);
  await tap(phone, 'Restore purchase');
  await expectLayers(phone, 'satellite');
});

test("another account's subscription grants nothing", async ({ backend, openPhone }) => {
  const owner = await subscribe(backend);
  const phone = await openPhone({
    account: await backend.signIn(),
    storeAccount: owner.user.email,
  });
  await tapLockedSatellite(phone);
  await tap(phone, 'Restore purchase');
  await expectOutcome(phone, 'This subscription belongs to another account');
});

test.describe('with a backend for another app', () => {
  test.use({ settings: { APPLE_BUNDLE_ID: 'com.example.other' } });

  test("the store's word alone grants nothing", async ({ backend, openPhone }) => {
    const phone = await openPhone({ account: await backend.signIn() });
    await tapLockedSatellite(phone);
    await tap(phone, 'Subscribe');
    await expectOutcome(phone, "We couldn't verify this purchase");
  });
});

test("on Android the sheet says that buying isn't available", async ({ backend, openPhone }) => {
  const { user } = await subscribe(backend);
  const phone = await openPhone({ platform: 'android' });
  await tapLockedSatellite(phone);
  await expectOutcome(phone, "Buying isn't available on this device");
  await tap(phone, 'Sign in');
  await signInByLink(phone, backend, user.email);
  await expectLayers(phone, 'satellite');
});

test('Settings restores, buys, shows the end date and links to the store', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.signIn() });
  await openSettings(phone);
  await tap(phone, 'Restore purchase');
  await expect(text(phone, 'Nothing to restore')).toBeVisible();
  await tap(phone, 'Close', 'Get Premium', 'Subscribe');
  await expect(text(phone, 'Paid through June 11, 2028')).toBeVisible();
  await phone.page.getByRole('link', { name: 'Manage in the store' }).click();
  await expect.poll(phone.opened).toEqual(['https://apps.apple.com/account/subscriptions']);
});
