import { foldText, metersBetween, type Place, type Point } from '@saturhaul/domain';
import type { Pin, Posting } from '../../types/posting.types';

export interface PinSuggestion {
  source: 'previousPin' | 'earlierSale';
  point: Point;
}

const SAME_TOWN_METERS = 20_000;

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

/**
 * Returns a pin for the user to confirm. `previousPin` was placed before the address changed, and is
 * suggested unless `place`, the geocoded new address, is in another town.
 */
export const getPinSuggestion = (
  previousPin: Point | null,
  place: Place | undefined,
): PinSuggestion | null => {
  if (place?.precision === 'earlierSale') {
    return { source: 'earlierSale', point: place };
  }
  if (previousPin && (!place || metersBetween(previousPin, place) <= SAME_TOWN_METERS)) {
    return { source: 'previousPin', point: previousPin };
  }
  return null;
};
