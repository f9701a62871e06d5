import { parseAddress, type Address } from './address';

export const houseKey = ({ number, prefix, name, type, suffix }: Address): string | null =>
  number && name ? [number, prefix, name, type, suffix].filter(Boolean).join(' ') : null;

/** The same for every spelling and unit of a house, or null if it names none. It has no town. */
export const addressKey = (address: string): string | null => houseKey(parseAddress(address));
