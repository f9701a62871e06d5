import { postEvent } from '../support/events';
import { fetchOwnSales, fillSaleForm, getTextbox, seedKnownAddress } from './sellingSteps';
import { button, openTab, tap, text } from './steps';
import { expect, test } from './support';

test('an organizer creates, edits and deletes an event', async ({ backend, openPhone }) => {
  const organizer = await backend.signIn();
  const fetchOwnEvents = async () => (await organizer.ok('GET', '/me/events')).events;
  const phone = await openPhone({ account: organizer });
  await openTab(phone, 'Events');

  await test.step('create', async () => {
    await tap(phone, 'Organize an event');
    await getTextbox(phone, 'Name').fill('Block sale');
    await getTextbox(phone, 'Where').fill('60622');
    await tap(phone, 'Save');
    await expect(phone.page.getByRole('heading', { name: 'Block sale' })).toBeVisible();
  });

  await test.step('edit', async () => {
    await tap(phone, 'Edit Event');
    await getTextbox(phone, 'Description').fill('Park once and walk.');
    await tap(phone, 'Save');
    await expect(button(phone, 'Join with a sale')).toBeVisible();
    await expect(text(phone, 'Park once and walk.')).toBeVisible();
    expect(await fetchOwnEvents()).toMatchObject([
      { name: 'Block sale', description: 'Park once and walk.' },
    ]);
  });

  await test.step('delete', async () => {
    await tap(phone, 'Delete event', 'Delete');
    await expect(text(phone, 'No events nearby')).toBeVisible();
    expect(await fetchOwnEvents()).toEqual([]);
  });
});

test('a guest browses and shares a nearby event', async ({ backend, openPhone }) => {
  const event = await postEvent(await backend.signIn(), { name: 'Block sale' });
  const seller = await backend.signIn();
  const photoUrls = [await seller.uploadPhoto()];
  await seller.postSale({ title: 'Lamps', eventId: event.id, photoUrls });
  await seller.postSale({ title: 'Books', eventId: event.id, lat: 41.904, lng: -87.694 });
  await seller.postSale({ title: 'Private', eventId: event.id, visibility: 'private' });
  const phone = await openPhone();

  await openTab(phone, 'Events');
  await tap(phone, /Block sale.*2 sales/);
  await expect(phone.marker()).toHaveCount(2);
  await expect(phone.map.locator('[data-shape=area]')).toBeVisible();
  await phone.expectAccessible();

  await tap(phone, 'Share');
  await expect
    .poll(phone.shared)
    .toEqual([{ message: 'Block sale on Saturhaul', url: `${backend.url}/e/${event.id}` }]);

  await openTab(phone, 'Photos (1)');
  await tap(phone, 'Photo of Lamps', 'See this sale');
  await expect(button(phone, 'Directions')).toBeVisible();
  await expect(phone.page.getByRole('heading', { name: 'Lamps' })).toBeVisible();
});

test('a seller joins with an existing sale and with a new one', async ({ backend, openPhone }) => {
  await seedKnownAddress(backend);
  const event = await postEvent(await backend.signIn());
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Lamps', lat: 41.904 });
  const phone = await openPhone({ account: seller, link: `${backend.url}/e/${event.id}` });

  await tap(phone, 'Join with a sale', 'Lamps');
  await expect(text(phone, 'Sales (1)')).toBeVisible();

  await tap(phone, 'Join with a sale', 'List a new sale');
  await fillSaleForm(phone, 'Books');
  await tap(phone, 'Save');
  await expect(phone.marker(/^Books/)).toBeVisible();

  expect(await fetchOwnSales(seller)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Lamps', eventId: event.id }),
      expect.objectContaining({ title: 'Books', eventId: event.id, days: event.days }),
    ]),
  );
});

test('an organizer removes a member, whose sale stays listed', async ({ backend, openPhone }) => {
  const organizer = await backend.signIn();
  const event = await postEvent(organizer);
  const seller = await backend.signIn();
  await seller.postSale({ title: 'Lamps', eventId: event.id });
  const phone = await openPhone({ account: organizer, link: `${backend.url}/e/${event.id}` });

  await tap(phone, 'Remove Lamps from the event', 'Remove');

  await expect(text(phone, 'Sales (0)')).toBeVisible();
  expect(await fetchOwnSales(seller)).toMatchObject([{ status: 'live', eventId: null }]);
});
