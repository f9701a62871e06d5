import type { Point } from '@saturhaul/domain';
import type { LatLng, Region } from 'react-native-maps';
import type { MapRegion } from '../../map';

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude,
});

/** Apple's map throws on a region that is larger than the globe. */
export const toNativeRegion = (region: MapRegion): Region => ({
  ...toLatLng(region),
  latitudeDelta: Math.min(region.latSpan, 179),
  longitudeDelta: Math.min(region.lngSpan, 359),
});

export const toMapRegion = (region: Region): MapRegion => ({
  ...toPoint(region),
  latSpan: region.latitudeDelta,
  lngSpan: region.longitudeDelta,
});
