import { foldText } from '@saturhaul/domain';
import { namesOneDay } from './scheduleTokens';

// The first pattern that matches a header names its column. No other column is ever read.
const ROLE_PATTERNS = [
  [
    undefined,
    /\b(e ?mail|phone|telephone|cell|mobile|contact|mailing|billing|web|website|url|ip)\b/,
  ],
  [
    undefined,
    /\b(time ?stamp|submitted|submission|created|updated|registered|registration|completion|paid|payment|rain)\b/,
  ],
  ['lat', /^(lat|latitude)$/],
  ['lng', /^(lng|lon|long|longitude)$/],
  ['unit', /^(apt|apartment|unit|suite|address (line )?2)\b/],
  ['number', /^(house|street|address) (number|num|no|#)$/],
  ['address', /\b(address|addresses|addr)\b/],
  ['street', /^(sale )?(street|street name|location|where)$/],
  ['postcode', /^(zip|zipcode|zip code|postal code|post ?code)$/],
  ['town', /\b(city|town)$|^(city|town) state\b/],
  ['region', /^(state|st)$/],
  [
    'description',
    /\b(description|desc|items?|selling|sell|details|goods|merchandise|highlights|categories|for sale)\b/,
  ],
  ['title', /^(name|title|headline|(sale|listing) (name|title))$/],
  ['kind', /^((sale )?(kind|type)|(kind|type) of sale)$/],
  ['until', /^(sale )?(end|ends|ending|close|closes|closing|until|to)( (date|day|time|at))?$/],
  ['from', /^(sale )?(start|starts|starting|open|opens|opening|from)( (date|day|time|at))?$/],
  ['when', /\b(dates?|days?|times?|hours|when|schedule)\b/],
] as const;

export type Role = NonNullable<(typeof ROLE_PATTERNS)[number][0]> | 'day';

const LONGEST_HEADER = 300;

export const roleOf = (header: string): Role | undefined => {
  if (header.length > LONGEST_HEADER) {
    return undefined;
  }
  const words = foldText(header.normalize('NFKC').replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\([^()]*\)/g, '')
    .replace(/#/g, ' #')
    .replace(/[^a-z0-9#]+/g, ' ')
    .trim();
  return namesOneDay(header)
    ? 'day'
    : ROLE_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
};

export const isAddressRole = (role: Role | undefined): boolean =>
  role === 'address' || role === 'street';
