import {
  FREE_LIMITS,
  GUEST,
  METERS_PER_MILE,
  metersBetween,
  type Place,
  type Point,
} from '@saturhaul/domain';
import { sql } from 'kysely';
import { STORED_SALE, viewSales, visibleTo } from '../sales/read';
import { timeZoneAt } from '../sales/timeZone';
import type { Services } from '../services';
import { parseAddress, type Address } from './address';
import { houseKey } from './addressKey';
import { findPostcode, findTowns, townsAround } from './gazetteer';
import { findHouses, hasLocality, isSameLocality, onStreet } from './houses';

type Source = (services: Services, address: Address, near?: Point) => Place[] | Promise<Place[]>;

const MAX_PLACES = 8;
const MAX_CANDIDATES = 200;
const NEARBY_MI = FREE_LIMITS.radiusMi;

const place = (precision: Place['precision'], label: string, { lat, lng }: Point): Place => ({
  label,
  precision,
  lat,
  lng,
  timeZone: timeZoneAt({ lat, lng }),
});

const isNearby = (point: Point, near?: Point): boolean =>
  near !== undefined && metersBetween(point, near) <= NEARBY_MI * METERS_PER_MILE;

const houses: Source = async ({ db }, address, near) => {
  const guessesTown = near && !hasLocality(address);
  const readings = guessesTown
    ? townsAround(near, NEARBY_MI).map(town => ({ ...address, town }))
    : [address];
  const found = (await findHouses(db, readings))
    .flat()
    .filter(house => !guessesTown || isNearby(house, near));
  const precision = found.length === 1 ? 'house' : 'street';
  return found
    .slice(0, MAX_PLACES)
    .map(house => place(precision, `${house.number.toUpperCase()} ${house.streetLabel}`, house));
};

const earlierSale: Source = async (services, address, near) => {
  const stored = await services.db
    .selectFrom('sales')
    .select(STORED_SALE)
    .where('addressKey', '=', houseKey(address))
    .where(visibleTo(GUEST, services.clock.now()))
    .orderBy('createdAt', 'desc')
    .limit(MAX_CANDIDATES)
    .execute();
  const sale = viewSales(services, GUEST, stored).find(candidate =>
    hasLocality(address)
      ? isSameLocality(address, parseAddress(candidate.address))
      : isNearby(candidate, near),
  );
  return sale ? [place('earlierSale', sale.address, sale)] : [];
};

/** The street, at the known house whose number is closest. */
const street: Source = async ({ db }, address) => {
  const by = address.postcode ? 'postcode' : 'town';
  const neighbors = await db
    .selectFrom('addressPoints')
    .selectAll()
    .where(by, '=', address[by] || null)
    .where('name', '=', address.name)
    .orderBy(sql`abs(substring(number from '^[0-9]+')::numeric - ${parseInt(address.number, 10)})`)
    .limit(MAX_CANDIDATES)
    .execute();
  const [nearest] = onStreet(
    address,
    neighbors.filter(house => isSameLocality(address, house)),
  );
  return nearest ? [place('street', nearest.streetLabel, nearest)] : [];
};

const postcodeCenter: Source = (_, { postcode }) => {
  const area = findPostcode(postcode);
  return area ? [place('postcode', `${area.townName}, ${area.region} ${postcode}`, area)] : [];
};

const townCenters: Source = (_, { town, region }, near) =>
  [...findTowns(town, region)]
    .sort((a, b) => Number(isNearby(b, near)) - Number(isNearby(a, near)))
    .slice(0, MAX_PLACES)
    .map(area => place('town', `${area.townName}, ${area.region}`, area));

/** The most precise places that the text could mean. `near` stands in for a town that it lacks. */
export const geocode = async (services: Services, text: string, near?: Point): Promise<Place[]> => {
  const address = parseAddress(text);
  const precise = houseKey(address) ? [houses, earlierSale, street] : [];
  for (const source of [...precise, postcodeCenter, townCenters]) {
    const places = await source(services, address, near);
    if (places.length) {
      return places;
    }
  }
  return [];
};
