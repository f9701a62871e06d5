import type { Fix } from '@saturhaul/domain';

interface Position {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number | string;
}

export const toFix = ({ coords, timestamp }: Position): Fix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyMeters: coords.accuracy,
  at: new Date(timestamp).getTime(),
});
