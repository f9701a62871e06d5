import type { Point } from '@saturhaul/domain';
import { find } from 'geo-tz';

/** The IANA zone at a point, at sea too. */
export const timeZoneAt = ({ lat, lng }: Point): string => find(lat, lng)[0];
