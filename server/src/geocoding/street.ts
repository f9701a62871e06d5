import { directionOf, nameKey, streetTypeOf } from './words';

/** "N Alder St" as keys to compare. A part that the street lacks is empty. */
export interface Street {
  prefix: string;
  name: string;
  type: string;
  suffix: string;
}

// After a direction these make it the name, as in North Ave. Others are the name, as in W Lake.
const PLAIN_TYPES = ['st', 'ave', 'rd', 'blvd', 'dr', 'ln', 'ct', 'pl', 'way', 'cir', 'ter'];

/** The index just past the first word of the street's name. */
export const pastName = (words: readonly string[]): number =>
  words.length > 1 &&
  directionOf(words[0]) &&
  !(PLAIN_TYPES.includes(streetTypeOf(words[1]) ?? '') && !words.slice(2).some(streetTypeOf))
    ? 2
    : 1;

/** The index just past the first word that could end the street, or the end. */
export const pastType = (words: readonly string[]): number => {
  const start = pastName(words);
  return words.findIndex((word, index) => index >= start && streetTypeOf(word)) + 1 || words.length;
};

export const parseStreet = (words: readonly string[]): Street => {
  const rest = [...words];
  const takeLast = (read: (word?: string) => string | undefined): string => {
    const part = rest.length > 1 ? read(rest.at(-1)) : undefined;
    if (part) {
      rest.pop();
    }
    return part ?? '';
  };
  const prefix = (pastName(words) === 2 && directionOf(rest.shift())) || '';
  const suffix = takeLast(directionOf);
  const type = takeLast(streetTypeOf);
  return { prefix, name: nameKey(rest), type, suffix };
};
