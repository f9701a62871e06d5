import type { OwnSale } from '@saturhaul/domain';
import { addAddresses } from '../support/addresses';
import { openTab, tap } from './steps';
import type { Account, Phone, World } from './support';

export const KNOWN_ADDRESS = '2900 W Augusta Blvd, Chicago';
export const KNOWN_POINT = { lat: 41.8991, lng: -87.6995 };

/** Adds KNOWN_ADDRESS to the geocoder's table. */
export const seedKnownAddress = (backend: World) =>
  addAddresses(backend.db, [
    `2900,West Augusta Boulevard,Chicago,IL,60622,${KNOWN_POINT.lat},${KNOWN_POINT.lng}`,
  ]);

export const getTextbox = ({ page }: Phone, name: string) => page.getByRole('textbox', { name });

export const openSaleForm = (phone: Phone, option: 'List a sale' | 'Add an address') =>
  tap(phone, 'Add a sale or an address', option);

export const fillSaleForm = async (phone: Phone, title: string, address = KNOWN_ADDRESS) => {
  await getTextbox(phone, 'Title').fill(title);
  await getTextbox(phone, 'Address').fill(address);
};

export const openMyListings = async (phone: Phone) => {
  await openTab(phone, 'You');
  await tap(phone, 'My Listings');
};

export const fetchOwnSales = async (account: Account): Promise<OwnSale[]> =>
  (await account.ok('GET', '/me/sales')).sales;
