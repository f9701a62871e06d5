import { tap, text } from './steps';
import { expect, type Phone, test } from './support';

const SPONSOR_CARD = {
  sponsor: 'Example Storage',
  headline: 'Room for your finds',
  text: 'The first month is free.',
  url: 'https://example.com/storage',
};

const getAdCard = ({ page }: Phone) => page.getByRole('group', { name: 'Ad', exact: true });

test("the List shows a free user a sponsor card that opens the sponsor's URL", async ({
  backend,
  openPhone,
}) => {
  const seller = await backend.signIn();
  await Promise.all(Array.from({ length: 4 }, () => seller.postSale()));
  await backend.db
    .insertInto('sponsorCards')
    .values({ ...SPONSOR_CARD, createdAt: new Date() })
    .execute();
  const phone = await openPhone();

  await tap(phone, 'List');
  await expect(getAdCard(phone).getByText('Ad', { exact: true })).toBeVisible();
  await getAdCard(phone).getByRole('link', { name: SPONSOR_CARD.headline }).click();

  await expect.poll(phone.opened).toEqual([SPONSOR_CARD.url]);
});

test('subscribing through "Remove ads" removes the ad from Sale Detail', async ({
  backend,
  openPhone,
}) => {
  const sale = await (await backend.signIn()).postSale();
  const phone = await openPhone({
    account: await backend.signIn(),
    link: `${backend.url}/s/${sale.id}`,
  });
  await expect(getAdCard(phone)).toContainText('Saturhaul');

  await tap(phone, 'Remove ads', 'Subscribe');

  await expect(text(phone, 'Premium is on.')).toBeVisible();
  await expect(text(phone, 'Remove ads')).toHaveCount(0);
});
