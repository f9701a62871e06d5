import { MAX_LENGTH } from '@saturhaul/domain';
import { postEvent } from '../support/events';
import { button, locked, openTab, radio, tap } from './steps';
import { CHICAGO, expect, type Phone, test, TODAY, type World } from './support';

const MIN_TARGET_SIZE = 44;
const LONG_EMAIL = 'a.rather.long.address.without.any.spaces@subdomain.example.com';
const VARIANTS = [
  { colorScheme: 'light', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { colorScheme: 'dark', viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
] as const;

const createLongText = (length: number) =>
  'Multigenerational household liquidation '.repeat(length / 10).slice(0, length);

/** Creates an account with an event, a starred and warned sale and a draft, all with long text. */
const seedAccount = async (backend: World) => {
  const account = await backend.signInPremium(LONG_EMAIL);
  const text = {
    description: createLongText(MAX_LENGTH.description),
    address: createLongText(MAX_LENGTH.address),
  };
  const title = createLongText(MAX_LENGTH.title);
  const event = await postEvent(account, { ...text, name: title });
  const sale = await account.postSale({
    ...text,
    title,
    eventId: event.id,
    lat: CHICAGO.lat + 0.003,
    photoUrls: [await account.uploadPhoto(), await account.uploadPhoto()],
  });
  await account.postSale({ ...text, title: 'Draft', lat: null, lng: null });
  const note = createLongText(MAX_LENGTH.note);
  await account.ok('PUT', `/marks/${sale.id}`, { starred: true, note });
  const otherAccount = await backend.signIn();
  const warning = { text: createLongText(MAX_LENGTH.warning) };
  await otherAccount.ok('POST', `/sales/${sale.id}/warnings`, warning);
  const { shareToken } = await account.ok('POST', `/routes/${TODAY}/share`);
  return { account, event, sale, shareToken };
};

const findSmallTargets = ({ page }: Phone) =>
  page
    .locator(
      ':is(input, [role=button], [role=link], [role=radio], [role=switch], [role=tab]):visible',
    )
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TARGET_SIZE,
    );

for (const variant of VARIANTS) {
  const variantName = `${variant.colorScheme} ${variant.viewport.width}`;

  const checkScreen = (phone: Phone, screenName: string) =>
    test.step(screenName, async () => {
      await phone.screenshot(`${variantName} ${screenName}`);
      expect.soft(await findSmallTargets(phone), `small targets on ${screenName}`).toEqual([]);
      await expect.soft(phone.expectAccessible(), `axe on ${screenName}`).resolves.toBeUndefined();
    });

  test.describe(`${variantName} wide, with long text`, () => {
    test.slow();

    test("a guest's screens are accessible", async ({ backend, openPhone }) => {
      await seedAccount(backend);
      const phone = await openPhone(variant);
      await phone.marker().click();
      await checkScreen(phone, 'map');
      await tap(phone, 'Map layers');
      await checkScreen(phone, 'layer sheet');
      await radio(phone, locked('Satellite')).click();
      await checkScreen(phone, 'purchase sheet');
      await tap(phone, 'Close', 'Close', 'Close preview', 'List');
      await checkScreen(phone, 'list');
      await tap(phone, 'Day: Today');
      await checkScreen(phone, 'day sheet');
      await tap(phone, 'Close', 'Keyword colors');
      await checkScreen(phone, 'keywords');
      await tap(phone, 'Back');
      await openTab(phone, 'You');
      await checkScreen(phone, 'you');
      await tap(phone, 'Sign in');
      await checkScreen(phone, 'sign in');
    });

    test("a shopper's screens are accessible", async ({ backend, openPhone }) => {
      const { account, sale, shareToken } = await seedAccount(backend);
      const phone = await openPhone({ ...variant, account, link: `saturhaul://s/${sale.id}` });
      await expect(button(phone, 'Directions')).toBeVisible();
      await checkScreen(phone, 'sale detail');
      await tap(phone, 'Back');
      await openTab(phone, 'Route');
      await checkScreen(phone, 'route');
      await tap(phone, 'Driving Mode');
      await checkScreen(phone, 'driving mode');
      await phone.restart(`saturhaul://s/${shareToken}`);
      await expect(button(phone, 'Open my route')).toBeVisible();
      await checkScreen(phone, 'shared route');
      await tap(phone, 'Back');
      await openTab(phone, 'You');
      await tap(phone, 'Your Hunts');
      await openTab(phone, 'Viewed');
      await checkScreen(phone, 'hunts');
      await tap(phone, 'Back', 'Settings');
      await checkScreen(phone, 'settings');
    });

    test("a seller's screens are accessible", async ({ backend, openPhone }) => {
      const { account, event } = await seedAccount(backend);
      const phone = await openPhone({ ...variant, account, link: `saturhaul://e/${event.id}` });
      await expect(button(phone, 'Share')).toBeVisible();
      await checkScreen(phone, 'event');
      await tap(phone, 'Back');
      await openTab(phone, 'Events');
      await checkScreen(phone, 'events');
      await openTab(phone, 'You');
      await tap(phone, 'My Listings');
      await checkScreen(phone, 'my listings');
      await tap(phone, /^Edit: Multi/);
      await checkScreen(phone, 'sale form');
      await tap(phone, 'Back', /^Analytics: Multi/);
      await checkScreen(phone, 'analytics');
      await tap(phone, 'Back', 'Place pins');
      await checkScreen(phone, 'needs a pin');
    });
  });
}
