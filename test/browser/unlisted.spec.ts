import { metersBetween, MINUTE_MS, snapToGrid } from '@saturhaul/domain';
import { STORAGE_KEYS } from '../../dev/phone/conditions';
import { shifted } from '../support/points';
import { CHICAGO, expect, type Phone, SYSTEM_SETTINGS_URL, test } from './support';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';
const DRIVEWAY = shifted(snapToGrid(CHICAGO), 100, 70);

const mode = ({ page }: Phone, name: string) =>
  page.getByRole('radiogroup', { name: 'Find Unlisted Sales' }).getByRole('radio', { name });

const openSettings = async ({ page }: Phone) => {
  await page.getByRole('tab', { name: 'You' }).click();
  await page.getByRole('button', { name: 'Settings' }).first().click();
};

const pingsFrom = ({ page }: Phone) => {
  const pings: unknown[] = [];
  page.on(
    'request',
    request => request.url().endsWith('/dwell') && pings.push(request.postDataJSON()),
  );
  return pings;
};

const readPersistedPings = ({ page }: Phone) =>
  page.evaluate(
    key => JSON.parse(JSON.parse(localStorage[key]).unsentPings),
    `${STORAGE_KEYS.storage}persist:unlisted`,
  );

const stayAndLeave = async (clock, phones: Phone[]) => {
  await Promise.all(phones.map(phone => phone.moveTo(DRIVEWAY)));
  await clock.advance(10 * MINUTE_MS, MINUTE_MS);
  await Promise.all(phones.map(phone => phone.moveTo(shifted(DRIVEWAY, 500))));
  await clock.advance(MINUTE_MS, 15_000);
};

const markerPoint = async (phone: Phone) => {
  const marker = phone.marker(/Unlisted sale/);
  const [lat, lng] = await Promise.all(
    ['lat', 'lng'].map(axis => marker.getAttribute(`data-${axis}`)),
  );
  return { lat: Number(lat), lng: Number(lng) };
};

/** The distinct background colors of the marker's elements. */
const getMarkerFills = (phone: Phone) =>
  phone
    .marker(/Unlisted sale/)
    .locator('div')
    .evaluateAll(elements => [
      ...new Set(elements.map(element => getComputedStyle(element).backgroundColor)),
    ]);

test('acceptance 10: three devices dwelling make a hollow marker, rounded unless premium', async ({
  backend,
  openPhone,
  clock,
}) => {
  test.slow();
  const phones: Phone[] = [];
  for (const signIn of [backend.signIn, backend.signIn, backend.signInPremium]) {
    const phone = await openPhone({ account: await signIn() });
    await openSettings(phone);
    await expect(mode(phone, 'Off')).toBeChecked();
    await mode(phone, 'While open').click();
    await expect(mode(phone, 'While open')).toBeChecked();
    phones.push(phone);
  }

  await stayAndLeave(clock, phones);
  await expect.poll(async () => (await backend.guest.search()).body.sales).toHaveLength(1);

  const [free, , premium] = phones;
  await free.restart();
  expect(await markerPoint(free)).toEqual(snapToGrid(DRIVEWAY));
  expect(await getMarkerFills(free)).toEqual([TRANSPARENT]);
  await expect(free.map.locator('[data-shape=circle]')).toHaveCount(1);
  await premium.restart();
  expect(metersBetween(await markerPoint(premium), DRIVEWAY)).toBeLessThan(2);
  await expect(premium.map.locator('[data-shape=circle]')).toHaveCount(0);
});

test('only Always notices a stop in the background, and it is sent on reconnect', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signIn();
  const phone = await openPhone({ account, backgroundLocation: 'unasked' });
  const pings = pingsFrom(phone);
  await openSettings(phone);

  for (const name of ['While open', 'Always']) {
    await mode(phone, name).click();
    await expect(mode(phone, name)).toBeChecked();
    await phone.set({ inForeground: false, online: name !== 'Always' });
    await stayAndLeave(clock, [phone]);
    await phone.set({ inForeground: true });
  }
  await expect.poll(() => readPersistedPings(phone)).toHaveLength(1);
  await phone.restart();
  await expect(phone.page.getByText('Offline – showing saved sales')).toBeVisible();
  expect(pings).toEqual([]);

  await phone.set({ online: true });
  await expect.poll(() => pings).toHaveLength(1);
  expect(Object.keys(pings[0]!)).toEqual(['lat', 'lng', 'startedAt', 'minutes']);
  await expect.poll(() => account.ok('GET', '/me')).toMatchObject({ unlistedMode: 'background' });
});

test('Off holds at once without a connection, and drops what was not sent', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signIn();
  await account.ok('PATCH', '/me', { unlistedMode: 'foreground' });
  const phone = await openPhone({ account });
  const pings = pingsFrom(phone);
  await phone.set({ online: false });
  await stayAndLeave(clock, [phone]);

  await openSettings(phone);
  await mode(phone, 'Off').click();
  await stayAndLeave(clock, [phone]);
  await phone.set({ online: true });

  await expect.poll(() => account.ok('GET', '/me')).toMatchObject({ unlistedMode: 'off' });
  await expect(mode(phone, 'Off')).toBeChecked();
  expect(pings).toEqual([]);
});

test('Always falls back to While open when the permission is denied or taken away', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  const phone = await openPhone({ account, backgroundLocation: 'denied' });
  const banner = phone.page.getByText('Running only while open');
  await openSettings(phone);

  await mode(phone, 'Always').click();
  await expect(phone.page.getByText("Background location isn't allowed")).toBeVisible();
  await expect(mode(phone, 'While open')).toBeChecked();
  await expect.poll(() => account.ok('GET', '/me')).toMatchObject({ unlistedMode: 'foreground' });
  await phone.expectAccessible();
  await phone.page.getByRole('button', { name: 'Open settings' }).click();
  await expect.poll(phone.opened).toEqual([SYSTEM_SETTINGS_URL]);

  await phone.set({ backgroundLocation: 'granted' });
  await mode(phone, 'Always').click();
  await expect(mode(phone, 'Always')).toBeChecked();
  await expect(banner).toBeHidden();

  await phone.set({ backgroundLocation: 'denied' });
  await phone.returnToApp();
  await expect(banner).toBeVisible();
  await expect(mode(phone, 'While open')).toBeChecked();
});

test('a guest is asked to sign in first', async ({ openPhone }) => {
  const phone = await openPhone();
  await openSettings(phone);
  await mode(phone, 'While open').click();
  await expect(phone.page.getByRole('textbox', { name: /mail/i })).toBeVisible();
  await phone.page.getByRole('button', { name: 'Back' }).click();
  await expect(mode(phone, 'Off')).toBeChecked();
});
