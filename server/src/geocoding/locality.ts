import { findTowns, findRegionCode } from './gazetteer';
import { pastName, pastType } from './street';
import { directionOf, nameKey, streetTypeOf } from './words';

type Words = readonly string[];

export interface Parted {
  street: Words;
  town: Words;
  region: string;
}

const LONGEST_NAME_WORDS = 4;

const isTown = (words: Words, region = ''): boolean => findTowns(nameKey(words), region).length > 0;

const endsLikeStreet = (words: Words): boolean =>
  Boolean(streetTypeOf(words.at(-1)) ?? directionOf(words.at(-1)));

/** Where the longest run of last words that passes the test starts, or -1. */
const startOfEnding = (words: Words, earliest: number, test: (ending: Words) => unknown): number =>
  words.findIndex(
    (_, start) =>
      start >= Math.max(earliest, words.length - LONGEST_NAME_WORDS) && test(words.slice(start)),
  );

const splitRegion = (words: Words, earliest: number): [rest: Words, region: string] => {
  const start = startOfEnding(words, earliest, findRegionCode);
  return start < 0
    ? [words, '']
    : [words.slice(0, start), findRegionCode(words.slice(start)) ?? ''];
};

/** Parts "N Alder St Oak Park". Without a state, a town must be known and follow a street type. */
const splitTown = (words: Words, region: string): Parted => {
  const known = startOfEnding(
    words,
    region ? pastName(words) : pastType(words),
    ending => isTown(ending, region) && (region || ending.length > 1 || !endsLikeStreet(ending)),
  );
  const unknown = region ? pastType(words) : words.length;
  const start = known < 0 ? unknown : known;
  return { street: words.slice(0, start), town: words.slice(start), region };
};

const partWithoutCommas = (line: Words): Parted => {
  // Ct and NE end streets more often than they name states.
  const doubtful = endsLikeStreet(line);
  const parted = splitTown(...splitRegion(line, (doubtful ? pastType : pastName)(line) + 1));
  return doubtful && !isTown(parted.town, parted.region)
    ? { street: line, town: [], region: '' }
    : parted;
};

/** Finds the town and state in a street line and the comma-separated parts after it. */
export const partLocality = (line: Words, after: readonly Words[]): Parted => {
  const last = after.at(-1);
  if (!last) {
    return partWithoutCommas(line);
  }
  const [rest, region] = splitRegion(last, 0);
  const town = rest.length ? rest : after.at(-2);
  const parted = town ? { street: line, town, region } : splitTown(line, region);
  // Fort Washington and a lone New York are towns.
  const lacksTown = rest.length ? !isTown(rest, region) : parted.town.length === 0;
  return lacksTown && isTown(last) ? { street: line, town: last, region: '' } : parted;
};
