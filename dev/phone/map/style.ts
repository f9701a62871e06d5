import type { MapLayers } from '@saturhaul/domain';
import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  StyleSpecification,
  SymbolLayerSpecification,
} from 'maplibre-gl';
import labelFont from '../../../assets/fonts/Roboto-Medium.ttf';
import { mapColors } from '../../../src/libs/theme/mapColors';
import { DATA_ZOOM, FARTHEST_ZOOM } from '../../streets/features';
import { AERIAL_SOURCE } from './aerial/source';
import { PALETTES, type Palette } from './palettes';
import { SURROUNDINGS } from './surroundings';

const { origin } = window.location;
const ROUND = { 'line-cap': 'round', 'line-join': 'round' } as const;

const oneOf = (key: string, ...values: string[]): Expression => [
  'in',
  ['get', key],
  ['literal', values],
];
const shaped = (type: string): Expression => ['==', ['geometry-type'], type];

const AVENUES = oneOf('class', 'primary', 'secondary');

/** Takes pairs of zoom and size. */
const growing = (...stops: number[]): Expression => [
  'interpolate',
  ['exponential', 1.5],
  ['zoom'],
  ...stops,
];

const from = (layer: string): { source: string; 'source-layer': string } => ({
  source: 'streets',
  'source-layer': layer,
});

// Under the aerial picture these turn transparent: hiding them would make MapLibre reload its tiles.
const landLayers = (palette: Palette, opacity: number): Layer[] => {
  const area = (id: keyof Palette, layer: string, filter = shaped('Polygon')): Layer => ({
    id,
    type: 'fill',
    ...from(layer),
    filter,
    paint: { 'fill-color': palette[id], 'fill-opacity': opacity },
  });
  const line = (id: string, color: string, filter: Expression, width: Expression): Layer => ({
    id,
    type: 'line',
    ...from(id === 'runway' ? 'aeroway' : 'road'),
    filter: ['all', shaped('LineString'), filter],
    layout: ROUND,
    paint: { 'line-color': color, 'line-width': width, 'line-opacity': opacity },
  });
  const streets = oneOf('class', 'street', 'street_limited', 'link');
  const highways = oneOf('class', 'motorway', 'trunk');

  return [
    area('campus', 'landuse', oneOf('class', 'school', 'hospital', 'sand')),
    area('park', 'landuse', oneOf('class', 'park', 'cemetery', 'wood', 'grass')),
    area('pitch', 'landuse', oneOf('class', 'pitch')),
    area('water', 'water'),
    area('building', 'building'),
    line('runway', palette.rail, oneOf('type', 'runway'), growing(11, 2, 18, 90)),
    line('rail', palette.rail, oneOf('class', 'major_rail'), growing(12, 0.7, 18, 4)),
    line('lane', palette.street, oneOf('class', 'service'), growing(13, 0, 18, 10)),
    line('casing', palette.casing, AVENUES, growing(9, 1, 13, 6, 18, 46)),
    line('street', palette.street, streets, growing(11, 0.4, 14, 3.4, 18, 26)),
    line('collector', palette.street, oneOf('class', 'tertiary'), growing(10, 0.5, 14, 5, 18, 34)),
    line('avenue', palette.avenue, AVENUES, growing(9, 0.5, 13, 4.2, 18, 42)),
    line('ramp', palette.highway, oneOf('class', 'motorway_link'), growing(12, 0.8, 18, 20)),
    line('highway', palette.highway, highways, growing(7, 0.7, 13, 4.4, 18, 46)),
  ];
};

const labelLayers = (palette: Palette): Layer[] => {
  const label = (
    color: string,
    layer: Omit<SymbolLayerSpecification, 'type'>,
    layout: SymbolLayerSpecification['layout'],
  ): Layer => ({
    ...layer,
    type: 'symbol',
    layout: { 'text-field': ['get', 'name'], 'text-font': ['Labels'], ...layout },
    paint: { 'text-color': color, 'text-halo-color': palette.halo, 'text-halo-width': 1.4 },
  });
  const roadNames = (id: string, roads: Expression): Layer =>
    label(
      palette.label,
      { id, ...from('road_label'), minzoom: 11.5, filter: ['all', shaped('LineString'), roads] },
      { 'symbol-placement': 'line', 'symbol-spacing': 320, 'text-size': growing(12, 10, 17, 13) },
    );
  const parks = oneOf('type', 'Park', 'Golf Course', 'Cemetery', 'Nature Reserve');

  return [
    roadNames('street-names', ['!', AVENUES]),
    roadNames('avenue-names', AVENUES),
    label(
      palette.parkLabel,
      { id: 'park-names', ...from('poi_label'), minzoom: 13.5, filter: parks },
      { 'text-size': 11.5, 'text-max-width': 7 },
    ),
    label(
      palette.place,
      { id: 'neighborhoods', ...from('place_label'), minzoom: 10.5, maxzoom: 15.5 },
      {
        'symbol-sort-key': ['get', 'localrank'],
        'text-size': growing(10, 9.5, 14, 12),
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-max-width': 7,
        'text-padding': 18,
      },
    ),
    label(
      palette.place,
      { id: 'towns', source: 'surroundings', maxzoom: 10.5, filter: shaped('Point') },
      {
        'symbol-sort-key': ['get', 'rank'],
        'text-size': ['match', ['get', 'rank'], 0, 17, 12],
        'text-padding': 8,
      },
    ),
  ];
};

const visibleIf = (shown: boolean): { visibility: 'visible' | 'none' } => ({
  visibility: shown ? 'visible' : 'none',
});

const tileSource = (set: string): StyleSpecification['sources'][string] => ({
  type: 'vector',
  tiles: [`${origin}/dev/tiles/${set}/{z}/{x}/{y}`],
  minzoom: FARTHEST_ZOOM,
  maxzoom: DATA_ZOOM,
});

/** Every combination has the same sources and layers, so a switch only repaints. */
export const styleFor = ({ base, traffic }: MapLayers): StyleSpecification => {
  const palette = PALETTES[base];
  const [free, slow, heavy, stopped] = mapColors.traffic;
  return {
    version: 8,
    'font-faces': { Labels: origin + labelFont },
    transition: { duration: 0 },
    sources: {
      streets: tileSource('streets'),
      traffic: tileSource('traffic'),
      aerial: AERIAL_SOURCE,
      surroundings: { type: 'geojson', data: SURROUNDINGS, maxzoom: 10 },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      {
        id: 'aerial',
        type: 'raster',
        source: 'aerial',
        layout: visibleIf(base === 'satellite'),
        paint: { 'raster-fade-duration': 0 },
      },
      {
        id: 'lake',
        type: 'fill',
        source: 'surroundings',
        filter: shaped('Polygon'),
        paint: { 'fill-color': palette.water },
      },
      ...landLayers(palette, base === 'satellite' ? 0 : 1),
      {
        id: 'traffic',
        type: 'line',
        source: 'traffic',
        'source-layer': 'traffic',
        layout: { ...ROUND, ...visibleIf(traffic), 'line-sort-key': ['get', 'level'] },
        paint: {
          'line-color': ['match', ['get', 'level'], 0, free, 1, slow, 2, heavy, stopped],
          'line-width': growing(9, 1.2, 13, 2.6, 18, 9),
        },
      },
      ...labelLayers(palette),
    ],
  };
};
