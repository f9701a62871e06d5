import { MINUTE_MS } from '@saturhaul/domain';
import { postSalesInLine, putCheckOff, putRoute } from '../support/saleDay';
import { locked, openTab, tap, text } from './steps';
import { CHICAGO, expect, type Phone, test } from './support';

const openHunts = async (phone: Phone) => {
  await openTab(phone, 'You');
  await tap(phone, 'Your Hunts');
};

const getTodayRow = ({ page }: Phone) => page.getByRole('group').filter({ hasText: 'Today' });

test('acceptance 9: checking off 2 of 4 stops shows 2/4 and logs them in Your Hunts', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signInPremium();
  const sales = await postSalesInLine(await backend.signIn(), [{}, {}, {}, {}]);
  await putRoute(account, sales);
  const phone = await openPhone({ account, location: 'denied' });
  await openTab(phone, 'Route');
  await tap(phone, 'Check off Sale 1');
  await expect(text(phone, '1/4')).toBeVisible();
  await clock.advance(20 * MINUTE_MS);
  await tap(phone, 'Check off Sale 2');
  await expect(text(phone, '2/4')).toBeVisible();

  await openHunts(phone);
  await expect(getTodayRow(phone)).toContainText('2 sales');
  await expect(getTodayRow(phone)).toContainText(/About 0\.6 mi · 2\d min/);
  await openTab(phone, 'Visited');
  await expect(text(phone, /^Sale \d$/)).toHaveText(['Sale 2', 'Sale 1']);
});

test('a free account has totals, with the heatmap and history locked', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signIn();
  await putCheckOff(account, await account.postSale(), clock.now());
  const phone = await openPhone({ account });
  await openHunts(phone);
  await expect(getTodayRow(phone)).toContainText('1 sale');
  await expect(text(phone, 'Premium draws a heatmap')).toBeVisible();

  await openTab(phone, locked('Visited'));
  await tap(phone, 'See Premium');
  await expect(phone.page.getByRole('dialog')).toContainText('Restore');
});

test('the heatmap merges visits at one point', async ({ backend, openPhone, clock }) => {
  const account = await backend.signInPremium();
  for (const sale of await postSalesInLine(await backend.signIn(), [CHICAGO, CHICAGO, {}])) {
    await putCheckOff(account, sale, clock.now());
  }
  const phone = await openPhone({ account });
  await openHunts(phone);
  await expect(phone.marker('2 visits').locator('svg circle')).toBeVisible();
  await expect(phone.marker('1 visit').locator('svg circle')).toBeVisible();
  await phone.expectAccessible();
});

test('Unhide removes a sale from Hidden offline and syncs on reconnect', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signInPremium();
  const [sale] = await postSalesInLine(await backend.signIn(), [{}]);
  await account.ok('PUT', `/marks/${sale.id}`, { hidden: true });
  const phone = await openPhone({ account });
  await openHunts(phone);
  await openTab(phone, 'Hidden');
  await expect(text(phone, 'Sale 1')).toBeVisible();
  await phone.expectAccessible();

  await phone.set({ online: false });
  await tap(phone, 'Unhide Sale 1');
  await expect(text(phone, 'Nothing hidden')).toBeVisible();
  await phone.set({ online: true });
  await expect.poll(() => account.ok('GET', '/history/hidden')).toMatchObject({ entries: [] });
});
