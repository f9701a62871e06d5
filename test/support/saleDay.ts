import { type Sale, toIso } from '@saturhaul/domain';
import { CHICAGO, type ApiClient } from './client';
import { TODAY } from './clock';
import { shifted } from './points';

export const STOP_SPACING_METERS = 1000;

/** Posts one sale per element of `overrides`, on a line running north from `CHICAGO`. */
export const postSalesInLine = (seller: ApiClient, overrides: object[]) =>
  Promise.all(
    overrides.map(
      (fields, index) =>
        seller.postSale({
          title: `Sale ${index + 1}`,
          address: `${index + 1}00 N Kedzie Ave, Chicago, IL 60622`,
          ...shifted(CHICAGO, (index + 1) * STOP_SPACING_METERS),
          ...fields,
        }) as Promise<Sale>,
    ),
  );

export const putRoute = (shopper: ApiClient, sales: { id: string }[], date = TODAY) =>
  shopper.ok('PUT', `/routes/${date}`, { stopIds: sales.map(sale => sale.id) });

export const putCheckOff = (
  shopper: ApiClient,
  sale: { id: string },
  visitedAt: number,
  date = TODAY,
) => shopper.ok('PUT', `/marks/${sale.id}`, { visitedAt: toIso(visitedAt), date });

/** Puts `sales` on today's route and returns the response of `POST /routes/:date/share`. */
export const shareRoute = async (shopper: ApiClient, sales: { id: string }[]) => {
  await putRoute(shopper, sales);
  return shopper.ok('POST', `/routes/${TODAY}/share`);
};
