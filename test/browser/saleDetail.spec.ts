import { button, locked, radio, sheet, tap, text } from './steps';
import { expect, test } from './support';

test('shows a sale, counts the view, and unlocks the rest of its photos', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signInPremium();
  const photoUrls = await Promise.all(Array.from({ length: 6 }, () => seller.uploadPhoto()));
  const sale = await seller.postSale({
    title: 'Big clear-out',
    photoUrls,
    streetPhotoUrl: photoUrls[1],
  });
  const phone = await openPhone({
    account: await backend.signIn(),
    link: `${backend.url}/s/${sale.id}`,
  });

  await expect(phone.page.getByRole('heading', { name: 'Big clear-out' })).toBeVisible();
  await expect(text(phone, 'Today · 8 AM – 4 PM')).toBeVisible();
  await expect(text(phone, sale.address)).toBeVisible();
  await expect(phone.page.getByRole('img', { name: /seen from the street/ })).toHaveAttribute(
    'src',
    photoUrls[1],
  );
  await expect
    .poll(async () => (await seller.ok('GET', `/sales/${sale.id}/stats`)).stats.at(-1).views)
    .toBe(1);

  await tap(phone, 'Share');
  await expect
    .poll(phone.shared)
    .toEqual([{ message: 'Big clear-out on Saturhaul', url: `${backend.url}/s/${sale.id}` }]);

  for (const position of ['2 / 6', '3 / 6', '4 / 6', '5 / 6']) {
    await tap(phone, 'Next photo');
    await expect(text(phone, position)).toBeVisible();
  }
  await tap(phone, locked('See 2 more photos'), 'Subscribe');
  await expect(phone.page.getByLabel('Photo 5 of 6')).toBeInViewport();
});

test('keeps a color and a note, and hides with undo', async ({ backend, openPhone }) => {
  const sale = await (await backend.signIn()).postSale({ title: 'Lamps' });
  const account = await backend.signIn();
  const link = `${backend.url}/s/${sale.id}`;
  const phone = await openPhone({ account, link });

  await radio(phone, locked('Mint')).click();
  await expect(sheet(phone, 'Mark sales in 16 colors')).toBeVisible();
  await tap(phone, 'Close');
  await radio(phone, 'Pink').click();
  await phone.page
    .getByRole('textbox', { name: 'Private note' })
    .fill('Ask about the <b>brass</b> one');
  await tap(phone, 'Back');
  await expect(phone.marker('Lamps, Garage sale, Pink marker')).toBeVisible();
  await expect
    .poll(async () => (await account.ok('GET', '/plan')).marks[sale.id])
    .toMatchObject({ color: 6, note: 'Ask about the <b>brass</b> one' });

  await phone.openLink(link);
  await tap(phone, 'Hide');
  await expect(button(phone, 'Show 1 hidden')).toBeAttached();
  await expect(phone.marker()).toHaveCount(0);
  await tap(phone, 'Undo');
  await expect(phone.marker('Lamps')).toBeVisible();

  await phone.openLink(link);
  await tap(phone, 'Hide', 'Show 1 hidden');
  await phone.marker('Lamps').click();
  await tap(phone, /Lamps Today/, 'Unhide', 'Back');
  await expect(button(phone, /hidden/)).toHaveCount(0);
});

test('says so when a linked sale is private or removed', async ({ backend, openPhone }) => {
  const seller = await backend.signIn();
  const [secret, removed] = [
    await seller.postSale({ visibility: 'private' }),
    await seller.postSale(),
  ];
  await seller.ok('DELETE', `/sales/${removed.id}`);
  const phone = await openPhone({ link: `saturhaul://s/${secret.id}` });
  await expect(text(phone, 'It may be private, or not released yet.')).toBeVisible();
  await phone.openLink(`saturhaul://s/${removed.id}`);
  await expect(text(phone, 'It was removed by the seller.')).toBeVisible();
  await tap(phone, 'Find other sales');
  await expect(phone.map).toBeVisible();
});
