import { button, locked, openTab, radio, sheet, signInByLink, tap, text } from './steps';
import { at, CHICAGO, expect, saleDay, test, TODAY, TOMORROW } from './support';

const near = (north: number, east = 0) => ({
  lat: CHICAGO.lat + north / 1000,
  lng: CHICAGO.lng + east / 1000,
});
const EMPTY = 'No sales match. Widen radius or date.';

test('acceptance 1: a fresh install shows the empty banner and no markers', async ({
  openPhone,
}) => {
  const phone = await openPhone({ location: 'unasked' });
  await expect(text(phone, EMPTY)).toBeVisible();
  await expect(phone.map).toBeVisible();
  await expect(phone.marker()).toHaveCount(0);
  await tap(phone, 'List');
  await expect(phone.page.getByRole('heading', { name: EMPTY })).toBeVisible();
});

test('acceptance 6: the keyword "crib" recolors sales that mention "Crib"', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Baby things', description: 'Oak Crib', ...near(8) });
  await seller.postSale({ title: 'Tools', ...near(-8) });
  await seller.postSale({ title: 'Cribs', ...near(0, 12) });
  await seller.postSale({ title: 'Lamps', ...near(0.5, 12) });
  const phone = await openPhone();
  await expect(phone.marker('Baby things, Garage sale, Blue marker')).toBeVisible();

  await tap(phone, 'Keyword colors');
  await phone.page.getByRole('textbox', { name: 'Keyword' }).fill('crib');
  await tap(phone, 'Add keyword', 'Color of crib: Orange');
  await radio(phone, 'Yellow').click();
  await tap(phone, 'Back');

  const recolored = phone.marker('Baby things, Garage sale, Yellow marker');
  await expect(recolored.locator('[style*="background-color"]')).toHaveCSS(
    'background-color',
    'rgb(255, 221, 51)',
  );
  await expect(phone.marker('Tools, Garage sale, Blue marker')).toBeVisible();
  await expect(phone.marker('2 sales, with a match for crib')).toBeVisible();

  await phone.restart();
  await expect(phone.marker('Baby things, Garage sale, Blue marker')).toBeVisible();
});

test('acceptance 7: a date three days ahead is locked for a free account', async ({
  backend,
  openPhone,
}) => {
  await (await backend.signIn()).postSale({ title: 'Tuesday sale', days: [saleDay('2027-06-15')] });
  const phone = await openPhone({ account: await backend.signIn() });
  await tap(phone, 'Day: Today');
  await radio(phone, locked('Tue, Jun 15')).click();
  await expect(sheet(phone, 'Search any day')).toBeVisible();
  await tap(phone, 'Close');
  await expect(radio(phone, 'Today')).toBeChecked();

  await radio(phone, locked('Tue, Jun 15')).click();
  await tap(phone, 'Subscribe');
  await expect(button(phone, 'Day: Tue, Jun 15')).toBeVisible();
  await expect(phone.marker('Tuesday sale')).toBeVisible();
});

test('a new user browses, signs in, stars six sales, optimizes, navigates and checks off', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  const places = [12, 2, 10, 4, 8, 6];
  for (const north of places) {
    await seller.postSale({ title: `Sale ${north}`, ...near(north) });
  }
  const phone = await openPhone();
  await tap(phone, 'List', 'Star Sale 12');
  await signInByLink(phone, backend, 'new@example.com');
  await expect(button(phone, 'Unstar Sale 12')).toBeVisible();
  await tap(phone, ...places.slice(1).map(north => `Star Sale ${north}`));

  await openTab(phone, 'Route');
  await tap(phone, 'Optimize');
  await expect(phone.marker('Stop 1: Sale 2,')).toBeVisible();
  await tap(phone, 'Navigate next');
  await phone.page.getByRole('dialog').getByText('Waze').click();
  await expect
    .poll(phone.opened)
    .toEqual([expect.stringContaining('https://waze.com/ul?ll=41.902')]);
  await button(phone, /^Check off/)
    .first()
    .click();
  await expect(text(phone, '1/6')).toBeVisible();
});

test('filters by keyword, day and radius', async ({ backend, openPhone }) => {
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Vinyl records', ...near(6) });
  await seller.postSale({ title: 'Bikes', ...near(-16) });
  await seller.postSale({ title: 'Sunday books', days: [saleDay(TOMORROW)], ...near(150) });
  const phone = await openPhone();
  await expect(phone.marker()).toHaveCount(2);

  await phone.page.getByRole('textbox', { name: 'Search by keyword' }).fill('VINYL ');
  await expect(phone.marker()).toHaveCount(1);
  await expect(phone.marker('Vinyl records, Garage sale, Orange marker')).toBeVisible();
  await tap(phone, 'Clear keyword', 'Radius: 25 mi');
  await expect(radio(phone, locked('Within 50 miles'))).toBeVisible();
  await radio(phone, 'Within 1 mile').click();
  await expect(phone.marker('Vinyl records, Garage sale, Blue marker')).toBeVisible();
  await expect(phone.marker()).toHaveCount(1);

  await tap(phone, 'Day: Today');
  await radio(phone, 'Tomorrow').click();
  await tap(phone, 'Try 25 miles');
  await expect(phone.marker('Sunday books')).toBeInViewport();
});

test('a subscriber searches from another town', async ({ backend, openPhone }) => {
  await (await backend.signIn()).postSale({ title: 'Madison sale', lat: 43.075, lng: -89.385 });
  const phone = await openPhone({ account: await backend.signInPremium() });
  await tap(phone, 'Location: Near me');
  await phone.page.getByRole('textbox', { name: 'Postal code or town' }).fill('madison wi');
  await tap(phone, 'Show sales there');
  await expect(phone.marker('Madison sale')).toBeInViewport();
  await tap(phone, /^Location: Madison/, 'Use my location');
  await expect(text(phone, EMPTY)).toBeVisible();
});

test('with location denied it asks for a postal code, and remembers it', async ({
  backend,
  openPhone,
}) => {
  await (await backend.signIn()).postSale({ title: 'Wicker Park' });
  const phone = await openPhone({ location: 'denied' });
  const postalCode = phone.page.getByRole('textbox', { name: 'Postal code' });
  await postalCode.fill('00000');
  await tap(phone, 'Show sales there');
  await expect(text(phone, "We don't know that place")).toBeVisible();
  await postalCode.fill('60622');
  await tap(phone, 'Show sales there');
  await expect(phone.marker('Wicker Park')).toBeInViewport();

  await phone.restart();
  await expect(button(phone, /^Location: .*60622/)).toBeVisible();
  await phone.set({ location: 'granted' });
  await phone.returnToApp();
  await expect(button(phone, 'Location: Near me')).toBeVisible();
});

test('a cluster opens up, and two sales at one address are both reachable', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Upstairs', ...near(3) });
  await seller.postSale({ title: 'Downstairs', ...near(3) });
  await seller.postSale({ title: 'Down the block', ...near(4.5) });
  const phone = await openPhone({ account: await backend.signIn() });
  await phone.marker('3 sales').click();
  await expect(phone.marker('Down the block')).toBeVisible();
  await phone.marker('2 sales').click();

  await expect(text(phone, '1 of 2 here')).toBeVisible();
  await tap(phone, /^Star \w+stairs/, 'Next sale here', /^Star \w+stairs/, 'Close preview');
  await expect(phone.marker(/^Stop \d: \w+stairs/)).toHaveCount(2);
  await phone.marker(/^Stop 1/).click({ force: true });
  await expect(text(phone, '1 of 2 here')).toBeVisible();

  await tap(phone, 'Close preview', 'Recenter');
  await expect.poll(async () => (await phone.camera()).lngSpan).toBeGreaterThan(0.03);
});

test('offline after a restart it shows the saved sales, until they end', async ({
  backend,
  clock,
  openPhone,
}) => {
  await (
    await backend.signIn()
  ).postSale({ title: 'Saved sale', days: [saleDay(TODAY, '08:00', '09:00')] });
  const phone = await openPhone();
  await expect(phone.marker('Saved sale')).toBeVisible();
  await phone.set({ online: false });
  await phone.settle();
  await phone.restart();
  await expect(text(phone, 'Offline – showing saved sales.')).toBeVisible();
  await phone.marker('Saved sale').click();
  await tap(phone, /Saved sale Today/);
  await expect(text(phone, 'Tools, books and toys.')).toBeVisible();

  await tap(phone, 'Back');
  await clock.advanceTo(at('09:02'));
  await expect(phone.marker()).toHaveCount(0);
});

test('a failed search says so and can be tried again', async ({ backend, openPhone }) => {
  await (await backend.signIn()).postSale();
  const phone = await openPhone({
    beforeLaunch: ({ page }) => page.route('**/sales?*', route => route.fulfill({ status: 502 })),
  });
  await expect(text(phone, "Couldn't search")).toBeVisible();
  await phone.page.unrouteAll();
  await tap(phone, 'Try again');
  await expect(phone.marker()).toHaveCount(1);
});

test("a subscriber's keywords are kept, and merge across devices", async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signInPremium();
  await (await backend.signIn()).postSale({ title: 'Crib' });
  const [first, second] = [await openPhone({ account }), await openPhone({ account })];
  await second.set({ online: false });
  for (const [phone, keyword] of [
    [first, 'crib'],
    [second, 'vinyl'],
  ] as const) {
    await tap(phone, 'Keyword colors');
    await phone.page.getByRole('textbox', { name: 'Keyword' }).fill(keyword);
    await tap(phone, 'Add keyword');
  }
  const saved = async () =>
    (await account.ok('GET', '/keywords')).keywords.map(entry => entry.keyword);
  await expect.poll(saved).toEqual(['crib']);
  await second.set({ online: true });
  await expect.poll(saved).toEqual(['vinyl', 'crib']);
  await second.restart();
  await expect(second.marker('Crib, Garage sale, Orange marker')).toBeVisible();
});
