import { DAY_MS, MINUTE_MS } from '@saturhaul/domain';
import { DROPPED, expectLayers, subscribe, trafficSwitch, turnOnBoth } from './layerSteps';
import {
  button,
  locked,
  openSettings,
  openTab,
  radio,
  sheet,
  signInByLink,
  tap,
  text,
} from './steps';
import { expect, type Phone, test } from './support';

/** From each launch on, collects every layer and lock that reaches the page. */
const recordFrames = async ({ page }: Phone) => {
  await page.addInitScript(() => {
    const seen = (window.seenInFrames = new Set());
    new MutationObserver(() => {
      document
        .querySelectorAll<HTMLElement>('[data-base]')
        .forEach(({ dataset }) => seen.add(`${dataset.base} ${dataset.traffic}`));
      if (document.querySelector('[aria-label*="needs Premium"]')) {
        seen.add('lock');
      }
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  return () => page.evaluate(() => [...window.seenInFrames].sort());
};

test('all six combinations keep the camera and card and fetch nothing', async ({
  backend,
  openPhone,
}) => {
  await (await backend.signIn()).postSale({ title: 'Lamps' });
  const phone = await openPhone({ account: await subscribe(backend) });
  await phone.marker('Lamps').click();
  await phone.settle();
  const camera = await phone.camera();
  const requests: string[] = [];
  phone.page.on(
    'request',
    request => request.resourceType() === 'xhr' && requests.push(request.url()),
  );

  await tap(phone, 'Map layers');
  for (const traffic of [true, false]) {
    await trafficSwitch(phone).click();
    for (const style of ['Night', 'Day', 'Satellite']) {
      await radio(phone, style).click();
      await expectLayers(phone, style.toLowerCase(), traffic);
      await expect(phone.page.getByLabel('Traffic legend')).toHaveCount(Number(traffic));
    }
  }
  await tap(phone, 'Close');

  expect(await phone.camera()).toEqual(camera);
  await expect(button(phone, 'Star Lamps')).toBeInViewport();
  expect(requests).toEqual([]);
});

test('Settings has the default style with the lock, and Automatic follows the system', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ account: await backend.signIn(), colorScheme: 'dark' });
  await expectLayers(phone, 'night');
  // react-native-web's useColorScheme misses a change between a component's render and its effect.
  await phone.settle();
  await phone.page.emulateMedia({ colorScheme: 'light' });
  await expectLayers(phone, 'day');

  await openSettings(phone);
  await expect(radio(phone, 'Automatic')).toBeChecked();
  await radio(phone, 'Night').click();
  await radio(phone, locked('Satellite')).click();
  await expect(sheet(phone, 'See sales from the sky')).toBeVisible();
  await phone.restart();
  await expectLayers(phone, 'night');
});

test('from a cold start a subscriber sees no lock, and an expired one no locked layer', async ({
  backend,
  clock,
  openPhone,
}) => {
  const link = `saturhaul://s/${(await (await backend.signIn()).postSale()).id}`;
  const phone = await openPhone({ account: await subscribe(backend) });
  await turnOnBoth(phone);
  const frames = await recordFrames(phone);
  const launchAfter = async (days: number, meanwhile = async () => {}) => {
    await phone.settle();
    await phone.page.goto('/health');
    await meanwhile();
    clock.setServer(clock.now() + days * DAY_MS);
    await phone.setClock(clock.now());
    await phone.restart(link);
    await expect(button(phone, /See it from above/)).toBeAttached();
    await phone.settle();
  };

  await launchAfter(1);
  expect(await frames()).toEqual(['satellite true']);

  await launchAfter(370, () => phone.store.cause('renew', { notify: false }));
  expect(await frames()).toEqual(['satellite true']);

  await launchAfter(370);
  expect(await frames()).toEqual(['day false', 'lock']);
});

test('editing the persisted store unlocks nothing', async ({ backend, openPhone }) => {
  const subscriber = await openPhone({ account: await subscribe(backend) });
  await turnOnBoth(subscriber);
  await subscriber.settle();
  const stolen = await subscriber.page.evaluate(() =>
    Object.entries(localStorage).filter(([key]) => key.includes('persist:')),
  );

  const phone = await openPhone({ account: await backend.signIn() });
  await phone.set({ online: false });
  await phone.page.goto('/health');
  await phone.page.evaluate(
    entries =>
      entries.forEach(([key, value]) =>
        localStorage.setItem(key.replace('keychain:', 'storage:'), value),
      ),
    stolen,
  );
  const frames = await recordFrames(phone);
  await phone.restart();
  await expectLayers(phone, 'day');
  expect(await frames()).toEqual(['day false']);
});

test('offline, premium holds until its end, and setting the clock back does not revive it', async ({
  backend,
  clock,
  openPhone,
}) => {
  const account = await backend.signIn();
  const start = clock.now();
  await backend.setPremium(account.user.id, start + 30 * MINUTE_MS);
  const phone = await openPhone({ account });
  await turnOnBoth(phone);
  await phone.set({ online: false });
  await expect(text(phone, 'Traffic and satellite imagery need a connection.')).toBeVisible();
  await phone.restart();
  await expectLayers(phone, 'satellite', true);

  await clock.advance(31 * MINUTE_MS);
  await expectLayers(phone, 'day');
  await expect(text(phone, DROPPED)).toBeVisible();

  await phone.settle();
  await phone.setClock(start - DAY_MS);
  await phone.restart();
  await expectLayers(phone, 'day');
  await expect(text(phone, DROPPED)).toHaveCount(0, { timeout: 1 });
});

test("the server's time corrects a clock that runs years ahead", async ({
  backend,
  clock,
  openPhone,
}) => {
  await (await backend.signIn()).postSale();
  const phone = await openPhone({ account: await subscribe(backend) });
  await turnOnBoth(phone);
  await phone.set({ online: false });
  await phone.setClock(clock.now() + 900 * DAY_MS);
  await phone.returnToApp();
  await expectLayers(phone, 'day');

  await phone.set({ online: true });
  await expectLayers(phone, 'satellite', true);
  await expect(phone.marker()).toHaveCount(1);
});

for (const event of ['expire', 'refund'] as const) {
  test(`when the store says "${event}" the map drops, and a renewal brings the choice back`, async ({
    backend,
    openPhone,
  }) => {
    const phone = await openPhone({ account: await subscribe(backend), colorScheme: 'dark' });
    await turnOnBoth(phone);
    await phone.store.cause(event);
    await phone.returnToApp();
    await expectLayers(phone, 'night');
    await expect(text(phone, DROPPED)).toBeVisible();

    await phone.store.cause('renew', { notify: false });
    await phone.returnToApp();
    await expectLayers(phone, 'satellite', true);
  });
}

test('signing out and changing account drop the layers, and signing back in restores them', async ({
  backend,
  openPhone,
}) => {
  const account = await subscribe(backend);
  const phone = await openPhone({ account });
  await turnOnBoth(phone);
  await openSettings(phone);
  await tap(phone, 'Sign out');
  await sheet(phone, 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect(text(phone, DROPPED)).toBeVisible();
  await expect(radio(phone, 'Automatic')).toBeChecked();

  await tap(phone, 'Sign in');
  await signInByLink(phone, backend, account.user.email);
  await expect(radio(phone, 'Satellite')).toBeChecked();
  await tap(phone, 'Back');
  await openTab(phone, 'Map');

  await backend.guest.ok('POST', '/auth/email-link', { email: 'other@example.com' });
  await phone.openLink((await backend.mail.next('other@example.com')).links[0]);
  await tap(phone, 'Use this link');
  await expect(text(phone, DROPPED)).toBeVisible();
  await phone.settle();
  await expectLayers(phone, 'day');
});

test('"See it from above" carries the lock, then shows a close satellite view', async ({
  backend,
  openPhone,
}) => {
  const sale = await (await backend.signIn()).postSale();
  const phone = await openPhone({
    account: await backend.signIn(),
    link: `saturhaul://s/${sale.id}`,
  });
  await tap(phone, locked('See it from above'));
  await expect(sheet(phone, 'Check the parking first')).toBeVisible();
  await expectLayers(phone, 'day');

  await tap(phone, 'Subscribe');
  await expectLayers(phone, 'satellite');
  await expect.poll(async () => (await phone.camera()).latSpan).toBeLessThan(0.002);
  await tap(phone, 'Back');
  await expectLayers(phone, 'day');
});

test("the Route map's traffic button carries the lock, then toggles in one tap", async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const sale = await (await backend.signIn()).postSale({ lat: 41.91 });
  await account.ok('PUT', `/marks/${sale.id}`, { starred: true });
  const phone = await openPhone({ account });
  await openTab(phone, 'Route');
  await expect(trafficSwitch(phone)).toHaveAccessibleName(locked('Traffic'));
  await trafficSwitch(phone).click();
  await expect(sheet(phone, 'Steer around the jams')).toBeVisible();
  await tap(phone, 'Subscribe');
  await expectLayers(phone, 'day', true);
  await trafficSwitch(phone).click();
  await expectLayers(phone, 'day');
});
