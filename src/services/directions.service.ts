import type { Point } from '@saturhaul/domain';
import type { Device } from '../device/device';

// These links open the app where it is installed, and its website elsewhere.
const LINKS = {
  apple: (place: string) => `https://maps.apple.com/?daddr=${place}&dirflg=d`,
  google: (place: string) =>
    `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving&dir_action=navigate`,
  waze: (place: string) => `https://waze.com/ul?ll=${place}&navigate=yes`,
};

export type NavigationApp = keyof typeof LINKS;

export const NAVIGATION_APPS: Record<Device['platform'], NavigationApp[]> = {
  ios: ['apple', 'google', 'waze'],
  android: ['google', 'waze'],
};

export const directionsLink = (app: NavigationApp, { lat, lng }: Point): string =>
  LINKS[app]([lat, lng].map(degrees => Number(degrees.toFixed(6))).join(','));
