import { memoize, foldText } from '@saturhaul/domain';
import { AddressParser } from '@sroussey/parse-address';

const DIRECTIONS = new Map(
  Object.entries({
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
  }).flatMap(([long, short]) => [
    [long, short],
    [short, short],
  ]),
);

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth';

// The postal table is too eager for names: it would make one street of Brook and Brooks.
const SHORT_IN_NAMES = new Map([
  ...ORDINALS.split(' ').map((word, index) => [word, String(index + 1)] as const),
  ...Object.entries({
    avenue: 'ave',
    doctor: 'dr',
    fort: 'ft',
    heights: 'hts',
    highway: 'hwy',
    junior: 'jr',
    mount: 'mt',
    road: 'rd',
    route: 'rte',
    rt: 'rte',
    saint: 'st',
  }),
]);

const NO_STREET_TYPE = 'BL';
const postalTable = new AddressParser();

export const wordsOf = (text: string): string[] =>
  foldText(text)
    .replace(/'/g, '')
    .replace(/\b([a-z])\.([a-z])\b/g, '$1$2')
    .match(/[\p{L}\p{N}]+/gu) ?? [];

export const directionOf = (word = ''): string | undefined => DIRECTIONS.get(word);

const lookUpStreetType = memoize((word: string): string | undefined => {
  // The library looks words up in a plain object, and throws on "constructor".
  const parts = word in Object.prototype ? null : postalTable.normalizeAddress({ type: word });
  return parts?.type && parts.short_street_type !== NO_STREET_TYPE
    ? parts.type.toLowerCase()
    : undefined;
});

/** The postal abbreviation, where the word is one like Street or Av. */
export const streetTypeOf = (word = ''): string | undefined => lookUpStreetType(word);

/** One spelling for the name of a street or town. E Street and East Street stay two. */
export const nameKey = (words: readonly string[]): string =>
  words
    .map(
      word =>
        (words.length > 1 ? directionOf(word) : undefined) ??
        SHORT_IN_NAMES.get(word) ??
        word.replace(/^(\d+)(?:st|nd|rd|th)$/, '$1'),
    )
    .join('');
