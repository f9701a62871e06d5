import { locked, radio, tap } from './steps';
import { expect, type Phone, type World } from './support';

export const DROPPED = 'Premium layers are off for now. Your choice is saved.';

export const trafficSwitch = ({ page }: Phone) => page.getByRole('switch', { name: 'Traffic' });

/** Reads the map in sight, also behind a sheet. */
export const expectLayers = async ({ page }: Phone, base: string, traffic = false) => {
  const map = page.locator('[data-base]:visible').last();
  await expect(map).toHaveAttribute('data-base', base);
  await expect(map).toHaveAttribute('data-traffic', String(traffic));
};

export const tapLockedSatellite = async (phone: Phone) => {
  await tap(phone, 'Map layers');
  await radio(phone, locked('Satellite')).click();
};

export const turnOnBoth = async (phone: Phone) => {
  await tap(phone, 'Map layers');
  await radio(phone, 'Satellite').click();
  await trafficSwitch(phone).click();
  await tap(phone, 'Close');
  await expectLayers(phone, 'satellite', true);
};

/** An account that bought premium at the local store, under its e-mail address. */
export const subscribe = async (backend: World) => {
  const account = await backend.signIn();
  const { receipt } = await backend.store.account(account.user.email).purchase(account.user.id);
  await account.ok('POST', '/billing/receipt', receipt);
  return account;
};
