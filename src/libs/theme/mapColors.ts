import { MARKER_COLOR_NAMES, type MarkerColorName } from '@saturhaul/domain';

const WHITE = '#FFFFFF';
const INK = '#1A1A1A';

/** What is drawn on a map ignores the theme. A light and a dark ring set it off from any ground. */
export const mapColors = {
  lightRing: WHITE,
  darkRing: INK,
  cluster: '#2A2A2A',
  visited: '#6B6B6B',
  route: '#6D28D9',
  /** A hunt's track has no casing, so it is lighter than `route` to show on the night map. */
  track: '#8B5CF6',
  areaStroke: '#E4760F',
  areaFill: 'rgba(228, 118, 15, 0.18)',
  traffic: ['#2FB457', '#F5B324', '#E5392F', '#8F1D1A'],
  /** Heatmap intensity levels, ascending. */
  heat: ['#F59E0B', '#F97316', '#DC2626', '#BE123C'],
} as const;

export interface Swatch {
  fill: string;
  /** For an icon or a number on the fill. */
  ink: string;
}

const swatches: Record<MarkerColorName, Swatch> = {
  green: { fill: '#15803D', ink: WHITE },
  blue: { fill: '#2563EB', ink: WHITE },
  purple: { fill: '#A21CAF', ink: WHITE },
  brown: { fill: '#85532B', ink: WHITE },
  teal: { fill: '#14B8A6', ink: INK },
  orange: { fill: '#FB8C1E', ink: INK },
  pink: { fill: '#F776B8', ink: INK },
  yellow: { fill: '#FFDD33', ink: INK },
  red: { fill: '#DC2626', ink: WHITE },
  lime: { fill: '#94D82D', ink: INK },
  sky: { fill: '#6CCBFA', ink: INK },
  navy: { fill: '#1B2F7A', ink: WHITE },
  lavender: { fill: '#C4B0FB', ink: INK },
  maroon: { fill: '#861638', ink: WHITE },
  mint: { fill: '#A7F3D0', ink: INK },
  slate: { fill: '#526378', ink: WHITE },
};

export const swatchOf = (color: number): Swatch => swatches[MARKER_COLOR_NAMES[color]];

/** The grounds of the layer sheet's drawn tiles. */
export const tileColors = {
  day: { land: '#EFECE6', road: WHITE, park: '#C5E3B4', water: '#A9D3F0', roof: '#DDD8CE' },
  night: { land: '#23272F', road: '#4A515E', park: '#24402F', water: '#142A40', roof: '#30353F' },
  satellite: {
    land: '#59683F',
    road: '#A3A099',
    park: '#2F4D27',
    water: '#1D4556',
    roof: '#B58F73',
  },
} as const;
