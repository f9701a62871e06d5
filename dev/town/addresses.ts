import { METERS_PER_MILE, metersBetween, type Point } from '@saturhaul/domain';
import { HOME } from '../phone/conditions';
import { CHICAGO_TILES, type DataTile } from '../streets/chicago';
import { beside, DATA_ZOOM, EXTENT, isInTile, LINE, stepsAlong } from '../streets/features';
import { fromMercator, type XY } from '../streets/mercator';

export interface House extends Point {
  number: number;
  street: string;
  residential: boolean;
}

const STATE_AND_MADISON: Point = { lat: 41.8812, lng: -87.6285 };
const NUMBERS_PER_MILE = 800;
const NUMBER_STEP = 5;
const SETBACK_UNITS = 22;
const TOWN_RADIUS_METERS = 5500;

// Chicago counts from State and Madison, with even numbers on the north and west sides.
const numberAt = (street: string, house: Point, road: Point): number => {
  const runsNorth = /^[NS] /.test(street);
  const onAxis = { ...STATE_AND_MADISON, ...(runsNorth ? { lat: road.lat } : { lng: road.lng }) };
  const exact = (metersBetween(STATE_AND_MADISON, onAxis) / METERS_PER_MILE) * NUMBERS_PER_MILE;
  const even = runsNorth ? house.lng < road.lng : house.lat > road.lat;
  return NUMBER_STEP * (2 * Math.ceil(exact / (2 * NUMBER_STEP)) + (even ? 0 : 1));
};

const housesIn = (tile: DataTile): House[] => {
  const pointAt = ({ x, y }: XY): Point =>
    fromMercator({
      x: (tile.x + x / EXTENT) / 2 ** DATA_ZOOM,
      y: (tile.y + y / EXTENT) / 2 ** DATA_ZOOM,
    });
  return tile
    .features()
    .filter(({ layer, type }) => layer === 'road_label' && type === LINE)
    .filter(({ properties }) => /^[NSEW] .+ (St|Ave|Blvd|Pl|Rd)$/.test(String(properties.name)))
    .flatMap(({ properties, parts }) =>
      parts
        .flatMap(line => stepsAlong(line, 20))
        .filter(step => isInTile(step) && metersBetween(HOME, pointAt(step)) < TOWN_RADIUS_METERS)
        .flatMap(step =>
          [SETBACK_UNITS, -SETBACK_UNITS].map(setback => {
            const street = String(properties.name);
            const { lat, lng } = pointAt(beside(step, setback));
            const number = numberAt(street, { lat, lng }, pointAt(step));
            return { lat, lng, number, street, residential: properties.class === 'street' };
          }),
        ),
    );
};

export const addressOf = ({ number, street }: House): string => `${number} ${street}, Chicago, IL`;

/** Made-up houses along the real streets, one for each number that ends in 0 or 5. */
export const listHouses = (): House[] => [
  ...new Map(CHICAGO_TILES.flatMap(housesIn).map(house => [addressOf(house), house])).values(),
];

export const toCsvLines = (houses: House[]): string[] => [
  'number,street,city,region,postcode,lat,lon\n',
  ...houses.map(
    ({ number, street, lat, lng }) => `${number},${street},Chicago,IL,,${lat},${lng}\n`,
  ),
];
