import { foldText, type Place } from '@saturhaul/domain';
import type { Pin, Posting } from '../../types/posting.types';

const normalizeAddress = (address: string): string =>
  foldText(address)
    .replace(/[\s.,]+/g, ' ')
    .trim();

/** Returns `pin`, or null if `address` has since changed by more than case and punctuation. */
export const getValidPin = ({ pin, address }: Pick<Posting, 'pin' | 'address'>): Pin | null =>
  pin && normalizeAddress(pin.address) === normalizeAddress(address) ? pin : null;

/** A sale is pinned automatically only at its house. An area accepts any precision. */
export const canAutoPin = (place: Place, isArea: boolean): boolean =>
  isArea || place.precision === 'house';
