import type { MapLayers } from '@saturhaul/domain';

const day = {
  land: '#F2F0EA',
  park: '#CBE7C1',
  pitch: '#BADFB0',
  campus: '#EDE6D6',
  building: '#E6E2D9',
  water: '#A6D2F0',
  rail: '#D5D2CC',
  casing: '#E0DCD3',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  highway: '#C9D1DD',
  label: '#5F6673',
  place: '#566078',
  parkLabel: '#3B7544',
  halo: '#FFFFFF',
};
export type Palette = typeof day;

const night: Palette = {
  land: '#1D2433',
  park: '#1C3835',
  pitch: '#21443D',
  campus: '#242B3B',
  building: '#272F41',
  water: '#0E192E',
  rail: '#2E3648',
  casing: '#1A202E',
  street: '#303B50',
  avenue: '#43516B',
  highway: '#5B6A87',
  label: '#A9B4C8',
  place: '#D2B48A',
  parkLabel: '#7FB79A',
  halo: '#161C29',
};

export const PALETTES: Record<MapLayers['base'], Palette> = {
  day,
  night,
  satellite: {
    ...night,
    land: '#4D5540',
    water: '#1F3F4A',
    label: '#FFFFFF',
    place: '#FFFFFF',
    parkLabel: '#DDF5D0',
    halo: '#14170F',
  },
};
