import { foldText } from '@saturhaul/domain';
import { isDay, scheduleTokens } from './scheduleTokens';

// A column is never read if its header matches one of these, or none of ROLE_PATTERNS.
const CONTACT_HEADER =
  /\b(e ?mail|phone|telephone|cell|mobile|contact|mailing|billing|web|website|url|ip)\b/;
const METADATA_HEADER =
  /\b(time ?stamp|submitted|submission|created|updated|modified|registered|registration|completion|entry|added|received|sign(ed)? ?up|paid|payment|rain|first time|how many)\b/;

// The first matching pattern gives the role.
const ROLE_PATTERNS = [
  ['lat', /^(lat|latitude)$/],
  ['lng', /^(lng|lon|long|longitude)$/],
  ['coordinates', /^(gps|(gps )?coordinates|lat(itude)? (lng|lon|long|longitude))$/],
  ['unit', /^(apt|apartment|unit|suite|(address |line |address line )2)\b/],
  ['number', /^(house|street|address) (number|num|no|#)$/],
  ['address', /\b(address|addresses|addr)\b/],
  ['street', /^(sale )?(street|street name|location|where)$/],
  ['postcode', /^(zip|zipcode|(zip|postal|zip postal|postal zip) code|post ?code)$/],
  ['town', /\b(city|town)$|^(city|town) state\b/],
  ['region', /^(st|state( province| region)*)$/],
  [
    'description',
    /\b(description|desc|items?|selling|sell|details|goods|merchandise|highlights|featured|featuring|stuff|categories|for sale)\b/,
  ],
  ['notes', /^(notes?|comments?|info)$/],
  ['title', /^(name|title|headline|(sale|listing) (name|title))$/],
  ['kind', /^((sale )?(kind|type)|(kind|type) of sale)$/],
  ['until', /^(sale )?(end|ends|ending|close|closes|closing|until|to)( (date|day|time|at))?$/],
  ['from', /^(sale )?(start|starts|starting|open|opens|opening|from)( (date|day|time|at))?$/],
  ['when', /\b(dates?|days?|times?|hours|when|schedule)\b/],
] as const;

/** `day` is a column such as "Friday" or "Friday start", and `dayEnd` one such as "Friday end". */
export type Role = (typeof ROLE_PATTERNS)[number][0] | 'day' | 'dayEnd';

const MAX_HEADER_LENGTH = 300;

// Form builders export a column for each address part: "Address (City)", "Address - Zip".
const ADDRESS_PART_PREFIX =
  /^[\w ]*address[ _(:-]+(?=(city|state( \/ \w+)*|(zip|postal)( \/ \w+)?( code)?|country|(address )?line 2)\)?$)/i;
const DAY_QUESTION_PREFIX = /^((will|are) you (be )?)?(selling|participating|participate|sale)\b/i;
const DAY_END_SUFFIX = /\b(ends?|closes?)( time)?$/i;

export const normalizeHeader = (header: string): string =>
  foldText(header.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\([^()]*\)/g, '')
    .replace(/#|\d+/g, ' $&')
    .replace(/[^a-z0-9#]+/g, ' ')
    .trim();

/** The day in a header such as "Saturday hours", "Sat 6/12" or "Selling on Friday?". */
export const parseDayHeader = (header: string): string | undefined => {
  const tokens = scheduleTokens(
    header.slice(0, MAX_HEADER_LENGTH).replace(DAY_QUESTION_PREFIX, '').replace(DAY_END_SUFFIX, ''),
  );
  return isDay(tokens[0]) && tokens.every(({ kind }) => kind !== 'other')
    ? tokens.map(({ text }) => text).join(' ')
    : undefined;
};

export const getHeaderRole = (header: string): Role | undefined => {
  if (header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  if (parseDayHeader(header)) {
    return DAY_END_SUFFIX.test(header) ? 'dayEnd' : 'day';
  }
  if ([CONTACT_HEADER, METADATA_HEADER].some(pattern => pattern.test(normalizeHeader(header)))) {
    return undefined;
  }
  const name = normalizeHeader(header.replace(ADDRESS_PART_PREFIX, ''));
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
};

export const isAddressRole = (role: Role | undefined): boolean =>
  role === 'address' || role === 'street';
