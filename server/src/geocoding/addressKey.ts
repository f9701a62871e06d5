import { foldText } from '@saturhaul/domain';

/** What two spellings of one address have in common, or null if it names no house. */
export const addressKey = (address: string): string | null =>
  foldText(address)
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim() || null;
