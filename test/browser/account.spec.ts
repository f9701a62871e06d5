import { button, openSettings, openTab, requestSignInMail, tap, text } from './steps';
import { expect, test } from './support';

const sessionCount = async backend =>
  (await backend.db.selectFrom('sessions').selectAll().execute()).length;

test('signs in with the typed code, and signing out offline ends the session later', async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone();
  await openSettings(phone);
  await tap(phone, 'Sign in', 'Send sign-in link');
  await expect(text(phone, 'Enter an e-mail address like name@example.com.')).toBeVisible();

  const { code } = await requestSignInMail(phone, backend, 'typed@example.com');
  const codeField = phone.page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.fill(code.startsWith('1') ? '222222' : '111111');
  await tap(phone, 'Continue');
  await expect(phone.page.getByRole('alert')).toContainText('code');
  await codeField.fill(code);
  await tap(phone, 'Continue');
  await expect(button(phone, 'Sign out')).toBeVisible();
  expect(await sessionCount(backend)).toBe(1);

  const keysHoldingToken = await phone.page.evaluate(() => {
    const token = JSON.parse(JSON.parse(localStorage['keychain:persist:session']).token);
    return Object.keys(localStorage).filter(key => localStorage[key].includes(token));
  });
  expect(keysHoldingToken).toEqual(['keychain:persist:session']);

  await phone.set({ online: false });
  await tap(phone, 'Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(phone, 'Sign in')).toBeVisible();
  await phone.set({ online: true });
  await expect.poll(() => sessionCount(backend)).toBe(0);
});

test("a spent link says so, and another's link asks before switching accounts", async ({
  backend,
  openPhone,
}) => {
  const phone = await openPhone({ link: `${backend.url}/sign-in?token=spent` });
  await expect(phone.page.getByRole('alert')).toContainText('link');
  await phone.openLink((await requestSignInMail(phone, backend, 'first@example.com')).link);
  await openTab(phone, 'You');

  await backend.guest.ok('POST', '/auth/email-link', { email: 'second@example.com' });
  await phone.openLink((await backend.mail.next('second@example.com')).links[0]);
  await expect(text(phone, "You're signed in as first@example.com")).toBeVisible();
  await tap(phone, 'Use this link');
  await expect(text(phone, 'second@example.com')).toBeVisible();
});

test('signs in through the identity provider', async ({ openPhone }) => {
  const phone = await openPhone();
  await openTab(phone, 'You');
  await tap(phone, 'Sign in', /^Continue with /);
  await phone.answerPrompt('provided@example.com');
  await expect(text(phone, 'provided@example.com')).toBeVisible();
});

test.describe('without a provider', () => {
  test.use({ settings: { OIDC_ISSUER: '', OIDC_CLIENT_ID: '', OIDC_NAME: '' } });

  test('its button is left out', async ({ openPhone }) => {
    const phone = await openPhone();
    await openTab(phone, 'You');
    await Promise.all([phone.page.waitForResponse('**/service'), tap(phone, 'Sign in')]);
    await phone.settle();
    await expect(button(phone, 'Send sign-in link')).toBeVisible();
    await expect(button(phone, /^Continue with /)).toHaveCount(0);
  });
});

test('deleting the account removes its sales from the map and the server', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const sale = await account.postSale();
  const phone = await openPhone({ account });
  await expect(phone.marker()).toHaveCount(1);
  await openSettings(phone);
  await tap(phone, 'Delete account', 'Delete for good');
  await expect(text(phone, 'Your account is deleted.')).toBeVisible();

  expect((await account.get('/me')).status).toBe(401);
  expect((await backend.guest.get(`/sales/${sale.id}`)).status).toBe(404);
  await tap(phone, 'Back');
  await openTab(phone, 'Map');
  await expect(text(phone, 'No sales match.')).toBeVisible();
  await expect(phone.marker()).toHaveCount(0);
});
