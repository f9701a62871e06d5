import type { Feature, FeatureCollection } from 'geojson';

// A rough sketch of what lies beyond the street data, for when the map is zoomed far out.

// prettier-ignore
const LAKE_MICHIGAN = [
  [-87.583, 41.803], [-87.583, 41.9], [-87.625, 41.9677], [-87.641, 41.9677], [-87.65, 41.98],
  [-87.657, 42.005], [-87.669, 42.035], [-87.672, 42.06], [-87.72, 42.11], [-87.79, 42.19],
  [-87.83, 42.3], [-87.8, 42.46], [-87.81, 42.62], [-87.76, 42.78], [-87.89, 43.03],
  [-87.89, 43.33], [-87.7, 43.7], [-87.65, 44.1], [-87.51, 44.22], [-87.43, 44.6],
  [-86.98, 45.27], [-86.25, 45.94], [-85.5, 46.09], [-84.75, 45.82], [-85.1, 45.55],
  [-85.38, 45.25], [-85.62, 45.18], [-86.07, 44.88], [-86.25, 44.65], [-86.27, 44.36],
  [-86.51, 44.05], [-86.43, 43.82], [-86.54, 43.62], [-86.25, 43.05], [-86.21, 42.7],
  [-86.29, 42.39], [-86.5, 42.1], [-86.62, 41.89], [-86.9, 41.73], [-87.12, 41.65],
  [-87.3, 41.62], [-87.42, 41.65], [-87.52, 41.71], [-87.54, 41.755], [-87.575, 41.785],
  [-87.583, 41.803],
];

const TOWNS: [name: string, lng: number, lat: number][] = [
  ['Chicago', -87.66, 41.88],
  ['Milwaukee', -87.95, 43.04],
  ['Indianapolis', -86.16, 39.77],
  ['Detroit', -83.05, 42.33],
  ['Madison', -89.4, 43.07],
  ['Grand Rapids', -85.67, 42.96],
  ['Rockford', -89.09, 42.27],
  ['South Bend', -86.25, 41.68],
  ['Aurora', -88.32, 41.76],
  ['Joliet', -88.08, 41.53],
  ['Naperville', -88.15, 41.77],
  ['Elgin', -88.28, 42.04],
  ['Waukegan', -87.87, 42.36],
  ['Gary', -87.35, 41.59],
  ['Evanston', -87.7, 42.05],
  ['Schaumburg', -88.08, 42.03],
  ['Des Plaines', -87.89, 42.04],
  ['Elmhurst', -87.94, 41.9],
  ['Oak Lawn', -87.75, 41.72],
  ['Orland Park', -87.85, 41.63],
];

export const SURROUNDINGS: FeatureCollection = {
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: {},
      geometry: { type: 'Polygon', coordinates: [LAKE_MICHIGAN] },
    },
    ...TOWNS.map(
      ([name, ...coordinates], rank): Feature => ({
        type: 'Feature',
        properties: { name, rank },
        geometry: { type: 'Point', coordinates },
      }),
    ),
  ],
};
