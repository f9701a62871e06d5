import { openTab, radio, tap, text } from './steps';
import { CHICAGO, expect, type Phone, test } from './support';

const CRIB_ALERT = { keyword: 'crib', radiusMi: 10, center: CHICAGO };

const openAlerts = async (phone: Phone) => {
  await openTab(phone, 'You');
  await tap(phone, 'Your Hunts');
  await phone.page.getByRole('tab', { name: 'Alerts' }).click();
};

const getEmailSwitch = ({ page }: Phone) =>
  page.getByRole('switch', { name: 'E-mail me new matches' });

test('a free user subscribes, adds an alert and sees only the matching sale', async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Oak Crib' });
  await seller.postSale({ title: 'Lamps' });
  const phone = await openPhone({ account: await backend.signIn() });
  await openAlerts(phone);

  await tap(phone, 'See Premium', 'Subscribe', 'Add an alert');
  await phone.page.getByRole('textbox', { name: 'Keyword' }).fill('crib');
  await radio(phone, '10 mi').click();
  await tap(phone, 'Save alert');

  await expect(text(phone, 'Within 10 mi of where you added it')).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Oak Crib Today/ })).toBeVisible();
  await expect(phone.page.getByRole('button', { name: /Lamps Today/ })).toHaveCount(0);
  await phone.expectAccessible();
});

test('deleting an alert can be undone', async ({ backend, openPhone }) => {
  const account = await backend.signInPremium();
  await account.ok('POST', '/alerts', CRIB_ALERT);
  const phone = await openPhone({ account });
  await openAlerts(phone);

  await tap(phone, 'Delete the alert for crib');
  await expect(text(phone, 'No alerts yet')).toBeVisible();
  await tap(phone, 'Undo');

  await expect(text(phone, 'Within 10 mi of where you added it')).toBeVisible();
});

test("the e-mail switch re-enables mail after a mail's unsubscribe link disabled it", async ({
  backend,
  openPhone,
  page,
}) => {
  const account = await backend.signInPremium();
  await account.ok('POST', '/alerts', CRIB_ALERT);
  await (await backend.signIn()).postSale({ title: 'Oak Crib' });
  await backend.services.jobs.run('mail-alerts');
  const mail = await backend.mail.next(account.user.email);

  await page.goto(mail.links.find(link => link.includes('/unsubscribe'))!);
  await page.getByRole('main').getByRole('button').click();
  const phone = await openPhone({ account });
  await openAlerts(phone);
  await expect(getEmailSwitch(phone)).not.toBeChecked();
  await getEmailSwitch(phone).click();

  await expect(getEmailSwitch(phone)).toBeChecked();
  await expect.poll(async () => (await account.ok('GET', '/alerts')).byEmail).toBe(true);
});
