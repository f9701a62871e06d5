import { MAX_ROUTE_STOPS } from '@saturhaul/domain';
import { postSalesInLine, putRoute, shareRoute } from '../support/saleDay';
import { openTab, sheet, signInByLink, tap, text } from './steps';
import { type Account, expect, expectAccessible, saleDay, test, TODAY } from './support';

const fetchRoute = (account: Account) => account.ok('GET', `/routes/${TODAY}`);
const getIds = (sales: { id: string }[]) => sales.map(sale => sale.id);

test('a full route prints on one page with numbers, addresses and hours, and no note', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const title = 'Huge multi-family moving sale with tools, bikes, kitchenware and vintage quilts';
  const overrides = Array(MAX_ROUTE_STOPS).fill({ title });
  overrides[1] = { title: '<b>Toys</b> & more', days: [saleDay(TODAY, '09:30', '14:00')] };
  const sales = await postSalesInLine(await backend.signIn(), overrides);
  await putRoute(account, sales);
  await account.ok('PUT', `/marks/${sales[1].id}`, { note: 'Offer half' });
  const phone = await openPhone({ account });
  await openTab(phone, 'Route');
  await tap(phone, 'Print');

  const printout = await phone.viewPrintout();
  const rows = printout.locator('tbody tr');
  await expect(rows).toHaveCount(MAX_ROUTE_STOPS);
  await expect(rows.nth(1).getByRole('cell')).toHaveText(
    ['2', '200 N Kedzie Ave, Chicago, IL 60622 <b>Toys</b> & more', '9:30 AM – 2 PM', ''],
    { useInnerText: true },
  );
  const pdf = await printout.pdf({ preferCSSPageSize: true });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test('the sharer is told how many stops are omitted before the link is shared', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const privateSale = { source: 'contributed', visibility: 'private' };
  await putRoute(account, await postSalesInLine(account, [{}, privateSale]));
  const phone = await openPhone({ account });
  await openTab(phone, 'Route');
  await tap(phone, 'Share link');
  await expect(sheet(phone, '1 stop is left out')).toBeVisible();
  expect(await phone.shared()).toEqual([]);

  await tap(phone, 'Share anyway');
  const { shareToken } = await fetchRoute(account);
  await expect.poll(phone.shared).toMatchObject([{ url: `${backend.url}/s/${shareToken}` }]);
});

test('a revoked link says that it has ended', async ({ backend, openPhone }) => {
  const account = await backend.signIn();
  const { shareToken } = await shareRoute(account, await postSalesInLine(account, [{}]));
  const phone = await openPhone({ account });
  await openTab(phone, 'Route');
  await tap(phone, 'Stop sharing');
  await sheet(phone, 'Stop sharing this route?')
    .getByRole('button', { name: 'Stop sharing' })
    .click();
  await expect(text(phone, 'Anyone with the link')).toBeHidden();

  await phone.openLink(`${backend.url}/s/${shareToken}`);
  await expect(text(phone, 'This link has ended')).toBeVisible();
});

test('the web page lists the stops and links to the app', async ({ backend, page }) => {
  const sharer = await backend.signIn();
  const { shareToken } = await shareRoute(sharer, await postSalesInLine(sharer, [{}, {}]));
  await page.goto(`/s/${shareToken}`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Route for Sat, Jun 12');
  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([
    /1\s+Sale 1\s+100 N Kedzie Ave.*\s+8\sAM – 4\sPM/,
    /2\s+Sale 2\s+200 N Kedzie Ave.*\s+8\sAM – 4\sPM/,
  ]);
  await expect(page.getByRole('link', { name: 'Open in the app' })).toHaveAttribute(
    'href',
    `saturhaul://s/${shareToken}`,
  );
  await expectAccessible(page);
});

test("a guest signs in to copy a route, which is appended to the account's own stops", async ({
  backend,
  openPhone,
}) => {
  const sharer = await backend.signIn();
  const [first, second, third] = await postSalesInLine(sharer, [{}, {}, {}]);
  const { shareToken } = await shareRoute(sharer, [first, second, third]);
  const recipient = await backend.signIn('recipient@example.com');
  await putRoute(recipient, [second]);

  const phone = await openPhone({ link: `saturhaul://s/${shareToken}` });
  await expect(text(phone, '3 stops · about 1.2 mi')).toBeVisible();
  await phone.expectAccessible();
  await tap(phone, 'Copy to my route');
  await signInByLink(phone, backend, 'recipient@example.com');

  await expect(text(phone, '0/3')).toBeVisible();
  await expect
    .poll(() => fetchRoute(recipient))
    .toMatchObject({ stopIds: getIds([second, first, third]) });
});

test('copying adds only the stops that fit within the limit', async ({ backend, openPhone }) => {
  const sharer = await backend.signIn();
  const sales = await postSalesInLine(sharer, Array(MAX_ROUTE_STOPS + 1).fill({}));
  const { shareToken } = await shareRoute(sharer, sales.slice(-3));
  const account = await backend.signIn();
  await putRoute(account, sales.slice(0, -3));

  const phone = await openPhone({ account, link: `${backend.url}/s/${shareToken}` });
  await tap(phone, 'Copy the first 2 new stops');
  await expect
    .poll(() => fetchRoute(account))
    .toMatchObject({ stopIds: getIds(sales.slice(0, MAX_ROUTE_STOPS)) });
});
