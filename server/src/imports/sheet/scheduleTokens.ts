export interface Token {
  kind: 'date' | 'weekday' | 'time' | 'to' | 'only' | 'other';
  text: string;
}

const MONTH_NAME = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const MONTH = String.raw`${MONTH_NAME}\b\.?`;
const MERIDIEM = String.raw` ?[ap]\.?m\b\.?|[ap]\b`;
const NOT_A_TIME = String.raw`(?![:.]\d|${MERIDIEM})`;
const DAY = String.raw`\d{1,2}(?:st|nd|rd|th)?\b${NOT_A_TIME}`;
const YEAR = String.raw`(?:,? 20\d\d\b)?`;
const TO = String.raw`-|\b(?:to|through|thru|until|till?)\b`;

const PATTERNS = {
  date: [
    String.raw`\d{4}[-/.]\d{1,2}[-/.]\d{1,2}`,
    String.raw`\d{1,2}/\d{1,2}(?:/\d{2,4})?`,
    String.raw`\d{1,2}\.\d{1,2}\.\d{2,4}`,
    String.raw`\d{1,2}-(?:\d{1,2}-\d{2,4}|${MONTH}(?:-\d{2,4})?)`,
    String.raw`${MONTH} ${DAY}${YEAR}`,
    String.raw`${DAY} (?:of )?${MONTH}(?! \d{1,2}\b${NOT_A_TIME}(?! ?-))${YEAR}`,
    String.raw`[45]\d{4}(?:\.0)?\b`,
  ].join('|'),
  weekday: String.raw`(?:sun|mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri|sat(?:ur)?)(?:day)?\b`,
  time: String.raw`(?:12 ?)?noon\b|(?:\d{1,2}(?:[:.]\d\d){0,2}|\d{3,4})(?:${MERIDIEM}|\b)`,
  to: TO,
  only: String.raw`only\b`,
  filler: String.raw`(?:and|from|on|at|open|hours|times?|starts?|the|daily|each day|rain or shine|no early birds|[ecmp][sd]t)\b`,
  other: String.raw`[\p{L}\p{N}]+|[|$%]`,
};

const TOKEN = new RegExp(
  Object.entries(PATTERNS)
    .map(([kind, pattern]) => `(?<${kind}>${pattern})`)
    .join('|'),
  'giu',
);
const KINDS: Token['kind'][] = ['date', 'weekday', 'time', 'to', 'only', 'other'];

// "June 11-12" and "June 11 & 12, 2027", but not the hours in "June 11, 8-2" or "11 June 8-2".
const DAYS_OF_ONE_MONTH = new RegExp(
  String.raw`(?<!(?:^| )\d\d?(?:st|nd|rd|th)? )\b(${MONTH} |\d{1,2}/)(${DAY}(?:(?: ?(?:${TO}) ?| ?(?:, and|[,&]|and) ?(?!\d+ ?(?:${TO})))${DAY}(?!/)){1,13})(${YEAR})`,
  'gi',
);
// "11-12 June", but not the hours in "8-2 June 12".
const DAYS_BEFORE_MONTH = new RegExp(
  String.raw`(?<![\d/:.-]|${MONTH} )(${DAY})(?= ?(?:${TO}|&|and) ?${DAY} (${MONTH})(?! ${DAY}(?! ?-)))`,
  'gi',
);
// "Jun-12" and "June12", but not the year in "12-Jun-27".
const MONTH_JOINED_TO_DAY = new RegExp(String.raw`(?<!\d-)\b(${MONTH_NAME})-?(?=\d)`, 'gi');

const spellOutDays = (_: string, month: string, days: string, year: string): string =>
  days.replace(/\d+(?:st|nd|rd|th)?/gi, day => `${month}${day}${year}`);

/** Parts text into the dates, weekdays and times that it mentions, and the words between them. */
export const scheduleTokens = (text: string): Token[] => {
  const plain = text
    .normalize('NFKC')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/(?<=\d)T(?=\d\d:)/g, ' ')
    .replace(/(?<=\d) (?:0?0:00(?::00)?|12:00(?::00)? AM)\b/g, '')
    .replace(MONTH_JOINED_TO_DAY, '$1 ')
    .replace(DAYS_BEFORE_MONTH, '$1 $2')
    .replace(DAYS_OF_ONE_MONTH, spellOutDays);
  return [...plain.matchAll(TOKEN)].flatMap(match => {
    const kind = KINDS.find(name => match.groups?.[name]);
    return kind ? [{ kind, text: match[0] }] : [];
  });
};

export const isDay = (token: Token | undefined): boolean =>
  token?.kind === 'date' || token?.kind === 'weekday';
