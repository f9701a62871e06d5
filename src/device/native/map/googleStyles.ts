import type { MapLayers } from '@saturhaul/domain';
import type { MapStyleElement } from 'react-native-maps';

// Roads stay grey, so that traffic and the route are the only colors on them.
const day = {
  land: '#F3F1ED',
  outline: '#DEDAD3',
  park: '#DCE8D4',
  water: '#C3DCEB',
  street: '#FFFFFF',
  highway: '#E2DED7',
  label: '#555555',
  halo: '#FFFFFF',
};

const night: typeof day = {
  land: '#24262B',
  outline: '#33363D',
  park: '#22302A',
  water: '#141D29',
  street: '#41454E',
  highway: '#585D68',
  label: '#C4C7CE',
  halo: '#1A1B1F',
};

const paint = (featureType: string, elementType: string, color: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType: string, elementType: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

const styleOf = (colors: typeof day): MapStyleElement[] => [
  paint('all', 'geometry', colors.land),
  paint('all', 'geometry.stroke', colors.outline),
  paint('all', 'labels.text.fill', colors.label),
  paint('all', 'labels.text.stroke', colors.halo),
  paint('poi.park', 'geometry.fill', colors.park),
  paint('water', 'geometry.fill', colors.water),
  paint('road', 'geometry.fill', colors.street),
  paint('road.highway', 'geometry.fill', colors.highway),
  paint('transit.line', 'geometry', colors.outline),
  // Google's own pins would compete with the sales' markers.
  hide('poi', 'labels.icon'),
  hide('poi.business', 'labels'),
  hide('transit', 'labels'),
];

export const GOOGLE_STYLES: Record<MapLayers['base'], MapStyleElement[]> = {
  day: styleOf(day),
  night: styleOf(night),
  // Android keeps the last style when given none. An empty one clears it.
  satellite: [],
};
