import { pathMeters } from '@saturhaul/domain';
import {
  buildSalesAt,
  createRoute,
  expectStopOrder,
  fetchRoute,
  getPointAt,
  getStopRow,
  openRouteTab,
} from './routeSteps';
import { button, locked, openTab, radio, sheet, signInByLink, tap, text } from './steps';
import { CHICAGO, expect, saleDay, test, TOMORROW } from './support';

test('acceptance 4: Optimize with 11 stops on a free account opens the purchase sheet', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1));
  const routeBefore = await fetchRoute(account);
  const phone = await openRouteTab(openPhone, { account });

  await tap(phone, locked('Optimize'));

  await expect(
    phone.page.getByRole('dialog').getByRole('button', { name: /^Subscribe/ }),
  ).toBeVisible();
  await tap(phone, 'Close');
  await expectStopOrder(phone, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1);
  expect(await fetchRoute(account)).toEqual(routeBefore);
});

test('acceptance 5: Optimize shortens a premium route of 6 stops, and Undo restores it', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signInPremium();
  const { sales } = await createRoute(backend, account, buildSalesAt(6, 1, 5, 2, 4, 3));
  const phone = await openRouteTab(openPhone, { account });

  await tap(phone, 'Optimize');

  await expect(text(phone, 'Optimized. About 1.9 mi shorter.')).toBeVisible();
  await expectStopOrder(phone, 1, 2, 3, 4, 5, 6);
  const { stopIds, optimizedAt } = await fetchRoute(account);
  const optimizedSales = stopIds.map(id => sales.find(sale => sale.id === id));
  expect(pathMeters([CHICAGO, ...optimizedSales])).toBeLessThan(pathMeters([CHICAGO, ...sales]));
  expect(optimizedAt).not.toBeNull();

  await tap(phone, 'Undo');
  await expectStopOrder(phone, 6, 1, 5, 2, 4, 3);
  await expect
    .poll(() => fetchRoute(account))
    .toMatchObject({ stopIds: sales.map(sale => sale.id), optimizedAt: null });
});

test('a stop is reordered by dragging or from its options', async ({ backend, openPhone }) => {
  const account = await backend.signIn();
  const { sales } = await createRoute(backend, account, buildSalesAt(1, 2, 3));
  const phone = await openRouteTab(openPhone, { account, viewport: { width: 430, height: 932 } });
  await expectStopOrder(phone, 1, 2, 3);
  await phone.expectAccessible();

  const firstRow = getStopRow(phone, 'Sale 1');
  await phone.drag(firstRow, { x: 0, y: (await firstRow.boundingBox())!.height * 1.1 }, 1000);
  await expectStopOrder(phone, 2, 1, 3);

  await tap(phone, 'Options for Sale 3', 'Move up');
  await expectStopOrder(phone, 2, 3, 1);
  await expect(phone.marker('Stop 3: Sale 1,')).toBeVisible();
  await expect
    .poll(() => fetchRoute(account))
    .toMatchObject({ stopIds: [sales[1].id, sales[2].id, sales[0].id] });
});

test('Navigate next opens the first unvisited stop in the remembered app', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, [
    { title: 'Books', lat: 41.91 },
    { title: 'Tools', lat: 41.92 },
  ]);
  const phone = await openRouteTab(openPhone, { account });

  await tap(phone, 'Navigate next');
  await radio(phone, 'Waze').click();
  await tap(phone, 'Check off Books');
  await expect(text(phone, '1/2')).toBeVisible();
  await phone.restart();
  await openTab(phone, 'Route');
  await tap(phone, 'Navigate next');

  await expect
    .poll(phone.opened)
    .toEqual([
      'https://waze.com/ul?ll=41.91,-87.7&navigate=yes',
      'https://waze.com/ul?ll=41.92,-87.7&navigate=yes',
    ]);
  await expect(sheet(phone, 'Navigation app')).toBeHidden();
});

test("the leaving time sets the arrivals and hours warnings of tomorrow's route", async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(1));
  await createRoute(
    backend,
    account,
    [
      { title: 'Books', ...getPointAt(7), days: [saleDay(TOMORROW, '08:00', '10:00')] },
      { title: 'Tools', ...getPointAt(14), days: [saleDay(TOMORROW, '09:00', '15:00')] },
    ],
    TOMORROW,
  );
  const phone = await openRouteTab(openPhone, { account });
  const [books, tools] = [getStopRow(phone, 'Books'), getStopRow(phone, 'Tools')];

  await openTab(phone, 'Tomorrow');
  await expect(books).toContainText('About 8 AM');
  await expect(tools).toContainText(/About 8:18 AM.*Not open yet/);

  await tap(phone, 'Leave 7:57 AM, change leaving time');
  await phone.answerPrompt('10:30');
  await expect(books).toContainText(/About 10:33 AM.*Closed by the time/);
  await expect(tools).not.toContainText('Not open yet');
});

test('a deleted sale leaves the route as "removed by seller."', async ({ backend, openPhone }) => {
  const account = await backend.signIn();
  const { seller, sales } = await createRoute(backend, account, buildSalesAt(1, 2));
  const phone = await openRouteTab(openPhone, { account });
  await expectStopOrder(phone, 1, 2);

  await seller.ok('DELETE', `/sales/${sales[0].id}`);
  await phone.returnToApp();

  await expect(text(phone, 'Sale 1: removed by seller.')).toBeVisible();
  await expectStopOrder(phone, 2);
  await tap(phone, 'Dismiss');
  await expect(text(phone, 'removed by seller.')).toBeHidden();
});

test('the Route tab has guest, error and empty states', async ({ backend, openPhone }) => {
  const phone = await openRouteTab(openPhone, {});
  await expect(text(phone, 'Plan your sale day')).toBeVisible();

  await phone.page.route('**/plan', route => route.abort());
  await tap(phone, 'Sign in');
  await signInByLink(phone, backend, 'shopper@example.com');
  await expect(text(phone, "Couldn't load your route")).toBeVisible();
  await expect(button(phone, 'Try again')).toBeVisible();

  await phone.page.unroute('**/plan');
  await phone.returnToApp();
  await expect(text(phone, 'No stops yet')).toBeVisible();
  await phone.expectAccessible();
});

test('acceptance 11: an offline check-off syncs to a second device', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const { sales } = await createRoute(backend, account, buildSalesAt(1, 2));
  const phone = await openRouteTab(openPhone, { account });
  const tablet = await openRouteTab(openPhone, { account });
  await expect(text(phone, '0/2')).toBeVisible();
  await expect(text(tablet, '0/2')).toBeVisible();

  await phone.set({ online: false });
  await tap(phone, 'Check off Sale 1');
  await expect(text(phone, '1 change is saved on this phone')).toBeVisible();
  expect(await fetchRoute(account)).toMatchObject({ visitedStopIds: [] });

  await phone.set({ online: true });
  await expect.poll(() => fetchRoute(account)).toMatchObject({ visitedStopIds: [sales[0].id] });
  await tablet.returnToApp();
  await expect(text(tablet, '1/2')).toBeVisible();
  await expect(button(tablet, 'Undo check-off of Sale 1')).toBeVisible();
});

test('sales, the route and notes are readable after an offline restart', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const { sales } = await createRoute(backend, account, buildSalesAt(1, 2));
  await account.ok('PUT', `/marks/${sales[1].id}`, { note: 'Ask about the lamp' });
  const phone = await openPhone({ account });
  await expect(phone.marker('Stop 2: Sale 2,')).toBeVisible();
  await openTab(phone, 'Route');
  await phone.set({ online: false });
  await tap(phone, 'Check off Sale 1');
  await expect(text(phone, '1/2')).toBeVisible();

  await phone.restart();

  await expect(text(phone, 'Offline – showing saved sales.')).toBeVisible();
  await openTab(phone, 'Route');
  await expect(text(phone, '1/2')).toBeVisible();
  await getStopRow(phone, 'Sale 2').click();
  await expect(phone.page.getByRole('textbox', { name: /note/i })).toHaveValue(
    'Ask about the lamp',
  );
});

test('distances follow the position while the Route tab is open', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(16));
  const phone = await openRouteTab(openPhone, { account });
  await expect(getStopRow(phone, 'Sale 16')).toContainText('2.0 mi');

  await phone.moveTo(getPointAt(12));

  await expect(getStopRow(phone, 'Sale 16')).toContainText('0.5 mi');
});
