import { button, openSettings, openTab, radio, sheet, signInByLink, tap, text } from './steps';
import { type Account, expect, type Phone, test, type World } from './support';

const createSale = async (backend: World) => {
  const seller = await backend.signIn();
  const sale = await seller.postSale({ title: 'Lamps' });
  return { seller, sale, link: `${backend.url}/s/${sale.id}` };
};

const postWarning = (author: Account, saleId: string, warningText: string) =>
  author.ok('POST', `/sales/${saleId}/warnings`, { text: warningText });

const getWarningInput = ({ page }: Phone) =>
  page.getByRole('textbox', { name: 'What should they know?' });

const getRatingAverage = ({ page }: Phone, average: string) =>
  page.getByRole('img', { name: `Rated ${average} out of 5`, exact: true });

test('a guest signs in to rate, and the average includes the rating', async ({
  backend,
  openPhone,
}) => {
  const { sale, link } = await createSale(backend);
  await (await backend.signIn()).ok('POST', `/sales/${sale.id}/rating`, { stars: 5 });
  const phone = await openPhone({ link });

  await tap(phone, 'Rate');
  await signInByLink(phone, backend, 'rater@example.com');
  await radio(phone, '4 stars').click();
  await phone.expectAccessible();
  await tap(phone, 'Save rating');

  await expect(getRatingAverage(phone, '4.5')).toBeVisible();
  await expect(text(phone, '2 ratings')).toBeVisible();
});

test("a new rating replaces the user's previous rating", async ({ backend, openPhone }) => {
  const { sale, link } = await createSale(backend);
  const account = await backend.signIn();
  await account.ok('POST', `/sales/${sale.id}/rating`, { stars: 5 });
  const phone = await openPhone({ account, link });

  await tap(phone, 'Your rating: 5');
  await radio(phone, '2 stars').click();
  await tap(phone, 'Save rating');

  await expect(getRatingAverage(phone, '2.0')).toBeVisible();
  await expect(text(phone, '1 rating')).toBeVisible();
});

test('a draft warning survives a dismissal, a network error and an expired session', async ({
  backend,
  openPhone,
}) => {
  const { link } = await createSale(backend);
  const account = await backend.signIn();
  const phone = await openPhone({ account, link });
  await tap(phone, 'Warn');
  await getWarningInput(phone).pressSequentially('No <b>parking</b>');

  await tap(phone, 'Close');
  await expect(sheet(phone, 'Discard your warning?')).toBeVisible();
  await tap(phone, 'Cancel');

  await phone.set({ online: false });
  await tap(phone, 'Post warning');
  await expect(phone.page.getByRole('alert')).toContainText("Can't reach Saturhaul");
  await phone.set({ online: true });

  await backend.db.deleteFrom('sessions').where('userId', '=', account.user.id).execute();
  await tap(phone, 'Post warning');
  await signInByLink(phone, backend, account.user.email);

  await expect(text(phone, 'You, just now')).toBeVisible();
  await expect(text(phone, 'No <b>parking</b>')).toBeVisible();
});

test('an author deletes their own warning', async ({ backend, openPhone }) => {
  const { sale, link } = await createSale(backend);
  const account = await backend.signIn();
  await postWarning(account, sale.id, 'Closed early');
  const phone = await openPhone({ account, link });

  await tap(phone, 'Delete your warning', 'Delete');

  await expect(text(phone, 'Closed early')).toHaveCount(0);
});

test('a guest sees the three newest warnings, then expands the list', async ({
  backend,
  openPhone,
}) => {
  const { sale, link } = await createSale(backend);
  for (const warningText of ['Loose dog', 'No parking', 'Cash only', 'Closed early']) {
    await postWarning(await backend.signIn(), sale.id, warningText);
  }
  const phone = await openPhone({ link, colorScheme: 'dark' });
  await expect(text(phone, /^A shopper, /)).toHaveCount(3);
  await expect(text(phone, 'Loose dog')).toHaveCount(0);

  await tap(phone, 'Show all 4 warnings');

  await expect(text(phone, 'Loose dog')).toBeVisible();
  await phone.expectAccessible();
});

test('a seller can report a warning on their sale, but cannot rate the sale', async ({
  backend,
  openPhone,
}) => {
  const { seller, sale, link } = await createSale(backend);
  const { warnings } = await postWarning(await backend.signIn(), sale.id, 'Nobody is home');
  const phone = await openPhone({ account: seller, link });

  await tap(phone, 'Report warning or block author', 'Report this warning');
  await radio(phone, "It's untrue or misleading").click();
  await tap(phone, 'Send report');

  await expect(text(phone, 'Reported. Thank you.')).toBeVisible();
  expect(await backend.db.selectFrom('reports').selectAll().execute()).toMatchObject([
    { warningId: warnings[0].id, reason: 'untrue' },
  ]);
  await expect(button(phone, 'Rate')).toHaveCount(0);
});

test("blocking a warning's author hides only that author's warnings", async ({
  backend,
  openPhone,
}) => {
  const { sale, link } = await createSale(backend);
  await postWarning(await backend.signIn(), sale.id, 'No parking');
  await postWarning(await backend.signIn(), sale.id, 'Visit my shop instead');
  const phone = await openPhone({ account: await backend.signIn(), link });

  await button(phone, 'Report warning or block author').first().click();
  await tap(phone, 'Block its author', 'Block');

  await expect(text(phone, 'Visit my shop instead')).toHaveCount(0);
  await expect(text(phone, 'No parking')).toBeVisible();
});

test('blocking a seller removes their sale from the map and the list', async ({
  backend,
  openPhone,
}) => {
  await createSale(backend);
  const phone = await openPhone({ account: await backend.signIn() });
  await phone.marker('Lamps').click();

  await tap(phone, /Lamps Today/, 'Report sale or block seller', 'Block this seller', 'Block');

  await expect(button(phone, 'Map layers')).toBeVisible();
  await expect(phone.marker('Lamps')).toHaveCount(0);
  await tap(phone, 'List');
  await expect(phone.page.getByRole('heading', { name: '0 sales' })).toBeVisible();
});

test('unblocking a seller in Settings restores their sale on the map', async ({
  backend,
  openPhone,
}) => {
  const { sale } = await createSale(backend);
  const account = await backend.signIn();
  await account.ok('POST', '/blocks', { kind: 'sale', id: sale.id });
  const phone = await openPhone({ account });
  await openSettings(phone);

  await tap(phone, 'Blocked people', 'Unblock the author of Lamps');

  await expect(text(phone, 'Nobody is blocked')).toBeVisible();
  await tap(phone, 'Back', 'Back');
  await openTab(phone, 'Map');
  await expect(phone.marker('Lamps')).toBeVisible();
});
