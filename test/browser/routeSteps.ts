import { shifted } from '../support/points';
import { openTab } from './steps';
import { type Account, CHICAGO, expect, type Phone, TODAY, type World } from './support';

const BLOCK_METERS = 200;

export const getPointAt = (blocksNorth: number) => shifted(CHICAGO, blocksNorth * BLOCK_METERS);

/** Posts a sale for each entry of `saleFields`, and puts them on the shopper's route in order. */
export const createRoute = async (
  backend: World,
  shopper: Account,
  saleFields: object[],
  date = TODAY,
) => {
  const seller = await backend.signIn();
  const sales = await Promise.all(saleFields.map(fields => seller.postSale(fields)));
  await shopper.ok('PUT', `/routes/${date}`, { stopIds: sales.map(sale => sale.id) });
  return { seller, sales };
};

/** Fields for sales titled `Sale N`, each N blocks north of the phone. */
export const buildSalesAt = (...blocksNorth: number[]) =>
  blocksNorth.map(blocks => ({ title: `Sale ${blocks}`, ...getPointAt(blocks) }));

export const openRouteTab = async (openPhone, options): Promise<Phone> => {
  const phone = await openPhone(options);
  await openTab(phone, 'Route');
  return phone;
};

export const getStopRow = ({ page }: Phone, title: string) =>
  page.getByRole('button', { name: new RegExp(`^\\d+ ${title}\\b`) });

/** Checks the list's order against the blocks given to `buildSalesAt`. */
export const expectStopOrder = (phone: Phone, ...blocksNorth: number[]) =>
  expect(getStopRow(phone, 'Sale').getByText(/^Sale \d+$/)).toHaveText(
    blocksNorth.map(blocks => `Sale ${blocks}`),
  );

export const fetchRoute = (account: Account) => account.ok('GET', `/routes/${TODAY}`);
