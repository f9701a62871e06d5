import type { KeywordColor } from '../shapes/keyword';
import type { Sale } from '../shapes/sale';
import { MAX_KEYWORDS } from './limits';

type SaleText = Pick<Sale, 'title' | 'description'>;

/** Evens out letter case, accents and apostrophes. */
export const foldText = (text: string): string =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'")
    .replace(/ς/g, 'σ');

/** What a folded keyword is looked for in. No match spans the title and the description. */
export const searchableText = ({ title, description }: SaleText): string =>
  foldText(`${title}\n${description}`);

export const matchesKeyword = (sale: SaleText, keyword: string): boolean =>
  searchableText(sale).includes(foldText(keyword));

/** Makes a function that finds the first of the keywords that a sale mentions. */
export const keywordMatcher = (
  keywords: readonly KeywordColor[],
): ((sale: SaleText) => KeywordColor | undefined) => {
  if (keywords.length === 0) {
    return () => undefined;
  }
  const folded = keywords.map(({ keyword }) => foldText(keyword));
  return sale => {
    const text = searchableText(sale);
    return keywords.find((_, index) => text.includes(folded[index]));
  };
};

export const findKeyword = (
  list: readonly KeywordColor[],
  keyword: string,
): KeywordColor | undefined => list.find(entry => foldText(entry.keyword) === foldText(keyword));

/** Joins what this device and another did to the list that both started from, in this one's order. */
export const mergeKeywords = (
  base: readonly KeywordColor[],
  mine: readonly KeywordColor[],
  theirs: readonly KeywordColor[],
): KeywordColor[] => {
  const kept = mine.flatMap(entry => {
    const untouched = findKeyword(base, entry.keyword)?.color === entry.color;
    return untouched ? findKeyword(theirs, entry.keyword) ?? [] : entry;
  });
  const added = theirs.filter(
    ({ keyword }) => !findKeyword(base, keyword) && !findKeyword(mine, keyword),
  );
  return [...kept, ...added].slice(0, MAX_KEYWORDS);
};
