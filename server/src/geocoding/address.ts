import { partLocality } from './locality';
import { parseStreet, type Street } from './street';
import { nameKey, wordsOf } from './words';

export interface Locality {
  town: string;
  region: string;
  postcode: string;
}

/** Keys to compare, not text to show. A part that the address lacks is empty. */
export interface Address extends Street, Locality {
  number: string;
  unit: string;
}

const COUNTRY = /\b(?:u\.?s\.?a?|united states(?: of america)?)[ .,]*$/;
const POSTCODE = /\b(\d{5})(?:[- ]?\d{4})?[ .,]*$/;
const REMARK = /\([^()]*\)/g;
const UNIT = new RegExp(
  [
    /(?:\b(?:apartment|apt|unit|suite|ste|building|bldg|floor|fl|room|rm|lot|space|spc|trailer|trlr)(?![a-z])[ .#]*|# ?)(?!\d{5})([a-z]?-?\d[\w-]*|[a-z]\b)/,
    /\b(\d+)(?:st|nd|rd|th) (?:floor|fl)\b/,
    /\b(rear|basement|bsmt|upstairs|downstairs)\b/,
    /(?<=\w\w (?:st|street|ave|avenue|blvd|dr|drive|ln|lane|ct|court|pl|place)\.?,? )(\d{1,3}-?[a-z])\b/,
  ]
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);
// The first alternative is a grid number, as in Wisconsin (N64W23760) and Illinois (2S540).
const HOUSE_NUMBER =
  /^ ?([nsew]?\d+[nsew]\d+|\d+(?:-\d+(?![\d/]))?(?:-?[a-z])?(?:[ -]\d\/\d)?)(?= |$)/;

const evenOut = (text: string): string =>
  text
    .replace(/[¼½¾]/g, ' $&')
    .normalize('NFKC')
    .replace(/⁄/g, '/')
    .replace(/\p{Pd}/gu, '-')
    .replace(/[\n;]| - /g, ',')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();

/** "12-B", "12 b" and "12B" are one number. "12" and "12 1/2" are two others. */
export const parseHouseNumber = (text: string): string =>
  evenOut(text)
    .replace(/[ -](?=[a-z])/, '')
    .replace(/-(?=\d\/)/, ' ');

/** Reads a US address, town or postal code, whatever its case, punctuation and abbreviations. */
export const parseAddress = (text: string): Address => {
  const whole = evenOut(text);
  const plain = whole.replace(REMARK, ',').replace(COUNTRY, '');
  const parts = plain
    .replace(POSTCODE, '')
    .replace(UNIT, ',')
    .replace(/^(\d+) ?[,.]/, '$1 ')
    .split(',')
    .filter(part => wordsOf(part).length);
  // A church or a school may be named before its address.
  const lineAt = parts.findIndex(part => HOUSE_NUMBER.test(part));
  const [, number = '', line = ''] = parts[lineAt]?.split(HOUSE_NUMBER) ?? [];
  const { street, town, region } = partLocality(
    wordsOf(line),
    parts.slice(lineAt + 1).map(wordsOf),
  );
  return {
    number: parseHouseNumber(number),
    unit: [...whole.matchAll(UNIT)].flatMap(match => wordsOf(match.slice(1).join(''))).join(''),
    ...parseStreet(street),
    town: nameKey(town),
    region,
    postcode: POSTCODE.exec(plain)?.[1] ?? '',
  };
};
