import { metersBetween, MINUTE_MS } from '@saturhaul/domain';
import { buildSalesAt, createRoute, getPointAt, openRouteTab } from './routeSteps';
import { button, tap, text } from './steps';
import { expect, test } from './support';

test('acceptance 8: the screen stays awake in Driving Mode, and only there', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(1));
  const phone = await openRouteTab(openPhone, { account });
  expect(await phone.isKeptAwake()).toBe(false);

  await tap(phone, 'Driving Mode');
  await expect.poll(phone.isKeptAwake).toBe(true);
  await clock.advance(5 * MINUTE_MS, MINUTE_MS);
  expect(await phone.isKeptAwake()).toBe(true);

  await tap(phone, 'Exit Driving Mode');
  await expect.poll(phone.isKeptAwake).toBe(false);
});

test('the driving map follows the position, and resumes after a pan', async ({
  backend,
  openPhone,
  clock,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(10));
  const phone = await openRouteTab(openPhone, { account });
  await tap(phone, 'Driving Mode');
  const position = getPointAt(6);
  const getCameraOffset = async () => metersBetween(await phone.camera(), position);

  await phone.moveTo(position);
  await expect.poll(getCameraOffset).toBeLessThan(10);
  await expect(text(phone, 'Stop 1 of 1 · about 0.5 mi')).toBeVisible();

  await phone.drag(phone.map, { x: 120, y: 0 });
  await expect(button(phone, 'Recenter map')).toBeVisible();
  await expect.poll(getCameraOffset).toBeGreaterThan(100);
  await clock.advance(10_000);
  await expect.poll(getCameraOffset).toBeLessThan(10);
});

test('Check off in Driving Mode advances one stop, even on a double tap', async ({
  backend,
  openPhone,
}) => {
  const account = await backend.signIn();
  await createRoute(backend, account, buildSalesAt(1, 2));
  const phone = await openRouteTab(openPhone, { account });
  await tap(phone, 'Driving Mode');
  await phone.expectAccessible();

  await button(phone, 'Check off').dblclick();
  await expect(text(phone, 'Stop 2 of 2')).toBeVisible();

  await tap(phone, 'Check off', 'Back to route');
  await expect(text(phone, '2/2')).toBeVisible();
});
