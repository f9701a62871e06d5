import type { Point } from '@saturhaul/domain';
import type { Address } from './address';

export interface AddressPoint extends Omit<Address, 'unit'>, Point {
  /** All after the house number, as the operator's file spells it. */
  streetLabel: string;
}

export interface GeocodingTables {
  addressPoints: AddressPoint;
}
