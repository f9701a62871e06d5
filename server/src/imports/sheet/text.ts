import { MAX_LENGTH } from '@saturhaul/domain';

const QUOTED_LENGTH = 60;

const quoted = (text: string): string =>
  `“${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}”`;

const SAVE_AGAIN = 'Save it as “CSV UTF-8” or .xlsx, or paste its rows.';

export const fileProblems = {
  missing: 'Choose a file or paste rows.',
  twoSources: 'Choose a file or paste rows, not both.',
  tooLarge: 'The file is over 5 MB. Split it, and import each part.',
  tooManyRows: 'The file has over 5,000 rows. Split it, and import each part.',
  notText: `The file is neither UTF-8 text nor an .xlsx workbook. ${SAVE_AGAIN}`,
  notWorkbook: `The file is not a readable .xlsx workbook. ${SAVE_AGAIN}`,
  unpacksTooLarge:
    'The workbook unpacks to over 40 MB. Copy its sales to a new one, or paste them.',
  tooManyCells: 'The workbook spans too many cells. Copy its sales to a new one, or paste them.',
  tooManySheets: 'The workbook has over 100 sheets. Copy its sales to a new one, or paste them.',
  tooMuchText: 'The workbook holds over 5 MB of text. Split it, and import each part.',
  longLine: (line: number): string => `Line ${line} has over 50,000 characters. Shorten it.`,
  empty: 'The file has no rows to import.',
  noAddresses: 'No addresses were found. Head their column “Address”.',
  severalSheets: (names: string[]): string =>
    `Several sheets hold addresses: ${names.map(quoted).join(', ')}. Paste them one at a time.`,
  severalAddressColumns: (names: string[]): string =>
    `Either ${names.map(quoted).join(' or ')} could be the address. Head one “Sale address”.`,
  strayQuote: (line: number): string =>
    `Line ${line} has a quotation mark (") that isn’t closed at the end of its cell. Remove it.`,
};

export const rowProblems = {
  noAddress: 'The address is missing.',
  extraCells: 'The row has more cells than the header. Put quotes around text that has commas.',
  unreadableDate: (text: string): string =>
    `${quoted(text)} is not a real date. Write it like 6/12/2027.`,
  dateForHours: (text: string): string =>
    `${quoted(text)} is a date, not hours. Spreadsheets turn 8-2 into one, so write 8am-2pm.`,
  earlyDate: (date: string, formDate: string): string =>
    `The date ${date} is weeks before ${formDate}, the one you gave. Correct either, or remove the column if it isn’t the sale’s date.`,
  ambiguousDate: (text: string, readings: string[]): string =>
    `The date ${quoted(text)} could be ${readings.join(' or ')}. Write it one of those ways.`,
  wrongWeekday: (weekday: string, date: string): string =>
    `The date ${quoted(date)} doesn’t fall on ${quoted(weekday)}. Correct one of them.`,
  backwardDays: (first: string, last: string): string =>
    `The dates run backward, from ${first} to ${last}.`,
  unreadableSchedule: (text: string): string =>
    `${quoted(text)} can’t be read as dates or hours. Write them like “6/12/2027 9am-3pm”.`,
  backwardHours: (start: string, end: string): string =>
    `The hours ${start} to ${end} don’t end after they start.`,
  unreadablePin: (lat: string, lng: string): string =>
    `Latitude ${quoted(lat)} and longitude ${quoted(
      lng,
    )} are not a point. Write them like 41.9251 and -87.7042.`,
  inField: (field: string, message: string): string => `Check the ${field}. ${message}`,
  distantPin: 'Needs a pin: its latitude and longitude are far from its town.',
  needsPin: 'Needs a pin: the address couldn’t be placed.',
  repeat: (line: number): string => `Repeats line ${line}. The duplicate is left out.`,
  alreadyImported: 'Already imported. To change it, edit it in your listings.',
};

export const untitledSale = (address: string): string => {
  const title = `Sale at ${address.split(/,| \(/)[0]}`;
  return address && title.length <= MAX_LENGTH.title ? title : 'Sale';
};
