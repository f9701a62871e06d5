import {
  DataSet,
  englishDataset,
  englishRecommendedBlacklistMatcherTransformers,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
  remapCharactersTransformer,
  type EnglishProfaneWord,
} from 'obscenity';
import { invalid } from '../errors';

// The whole English list would refuse Hooker furniture, Moby Dick, pussy willows and Cummins
// engines. So only words with no innocent use are refused, and the rest is left to reports.
const LISTED_WORDS: EnglishProfaneWord[] = [
  'africoon',
  'blowjob',
  'buttplug',
  'chingchong',
  'cunt',
  'dildo',
  'gangbang',
  'handjob',
  'nigger',
  'whore',
];

// Narrower than the list's own patterns for these. `|` is a word's edge.
const OWN_PATTERNS = [
  'fuck',
  'f*ck',
  '|shit[s]|',
  '|shity|',
  'bullshit',
  '|shithead',
  '|shithole',
  '|asshole',
  '|bitch[e][s]|',
  'cocksucker',
  '|faggot[s]|',
  '|slut[s]|',
  '|porn[o]|',
];

const words = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !metadata || !LISTED_WORDS.includes(metadata.originalWord))
  .addPhrase(phrase =>
    OWN_PATTERNS.reduce((built, pattern) => built.addPattern(parseRawPattern(pattern)), phrase),
  );

const matcher = new RegExpMatcher({
  ...words.build(),
  ...englishRecommendedTransformers,
  blacklistMatcherTransformers: [
    // Read as leetspeak, this punctuation would hide the edge of the word beside it.
    remapCharactersTransformer({ ' ': '!(/|' }),
    ...englishRecommendedBlacklistMatcherTransformers,
  ],
});

/** What to tell the author of a text with an obscene word. */
export const obscenityProblem = (text: string): string | undefined => {
  const [match] = matcher.getAllMatches(text);
  return (
    match &&
    `Saturhaul is for all ages. Leave out "${text.slice(match.startIndex, match.endIndex + 1)}".`
  );
};

/** Throws a 400 that names the first field with an obscene word. */
export const refuseObscenity = (fields: Record<string, string>): void => {
  for (const [field, text] of Object.entries(fields)) {
    const problem = obscenityProblem(text);
    if (problem) {
      throw invalid(field, problem);
    }
  }
};
