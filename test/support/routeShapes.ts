import { orderStops, pathMeters, type Point } from '@saturhaul/domain';
import { createHash } from 'node:crypto';

export interface RouteCase {
  name: string;
  start: Point;
  stops: Point[];
}

type Random = () => number;

const TOWN = { lat: 41.95, lng: -87.72 };

const near = (center: Point, reach: number, random: Random): Point => ({
  lat: center.lat + (random() * 2 - 1) * reach,
  lng: center.lng + (random() * 2 - 1) * reach * 1.35,
});
const inTown = (random: Random) => near(TOWN, 0.09, random);
const times = <T>(count: number, make: () => T) => Array.from({ length: count }, make);
const oneOf = <T>(items: T[], random: Random) => items[Math.floor(random() * items.length)];

const SHAPES: Record<string, (count: number, random: Random) => Omit<RouteCase, 'name'>> = {
  uniform: (count, random) => ({
    start: inTown(random),
    stops: times(count, () => inTown(random)),
  }),
  clusters: (count, random) => {
    const centers = times(3 + Math.floor(random() * 4), () => inTown(random));
    return {
      start: inTown(random),
      stops: times(count, () => near(oneOf(centers, random), 0.002, random)),
    };
  },
  highway: (count, random) => {
    const roadside = () => {
      const along = (random() * 2 - 1) * 0.15;
      return near({ lat: TOWN.lat + along, lng: TOWN.lng + along * 0.85 }, 0.0005, random);
    };
    return { start: roadside(), stops: times(count, roadside) };
  },
  grid: (count, random) => {
    const corners = Array.from({ length: 49 }, (_, corner) => ({
      lat: TOWN.lat + ((corner % 7) - 3) * 0.0018,
      lng: TOWN.lng + (Math.floor(corner / 7) - 3) * 0.002433,
    }));
    const start = oneOf(corners, random);
    const take = () => corners.splice(Math.floor(random() * corners.length), 1)[0];
    return { start, stops: times(count, take) };
  },
  duplicates: (count, random) => {
    const addresses = times(Math.ceil(count * 0.6), () => inTown(random));
    return { start: inTown(random), stops: times(count, () => oneOf(addresses, random)) };
  },
  farstart: (count, random) => ({
    start: near(TOWN, 1.2, random),
    stops: times(count, () => inTown(random)),
  }),
};

/** One route of each shape. The same seed gives the same routes. */
export const seededRoutes = (seed: number, stopCount: number): RouteCase[] =>
  Object.entries(SHAPES).map(([shape, make]) => {
    const name = `${shape}-${stopCount}-${seed}`;
    let draws = 0;
    const random = () =>
      createHash('sha256').update(`${name}:${draws++}`).digest().readUInt32BE() / 2 ** 32;
    return { name, ...make(stopCount, random) };
  });

export const optimizedMeters = ({ start, stops }: Omit<RouteCase, 'name'>): number =>
  pathMeters([start, ...orderStops(start, stops).map(index => stops[index])]);
