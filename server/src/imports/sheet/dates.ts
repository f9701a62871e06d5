import { memoize, addDaysTo, DAY_MS, MAX_SALE_DAYS, toIso } from '@saturhaul/domain';
import * as chrono from 'chrono-node/en';
import { rowProblems } from './text';
import type { Token } from './scheduleTokens';
import { SheetProblem } from './SheetProblem';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const SPREADSHEET_DAY_ZERO = '1899-12-30';

const daysFrom = (first: string, last: string): number =>
  (Date.parse(last) - Date.parse(first)) / DAY_MS;

const firstOnOrAfter = (date: string, weekday: string): string => {
  const wanted = WEEKDAYS.indexOf(weekday.slice(0, 3).toLowerCase());
  return addDaysTo(date, (wanted - new Date(date).getUTCDay() + 7) % 7);
};

const readWith = (parser: chrono.Chrono, text: string, around: string): string | undefined => {
  const [found] = parser.parse(text, new Date(`${around}T12:00`));
  const part = (name: 'year' | 'month' | 'day'): number => found.start.get(name) ?? 0;
  return found?.text.trim() === text && found.start.isCertain('day')
    ? toIso(Date.UTC(part('year'), part('month') - 1, part('day'))).slice(0, 10)
    : undefined;
};

/** The month comes first, as in the US. Where the other order fits the form's date better, ask. */
const readDate = memoize((text: string, around: string): string => {
  if (/^\d{5}/.test(text)) {
    return addDaysTo(SPREADSHEET_DAY_ZERO, Number(text));
  }
  const date = readWith(chrono.casual, text.replace(/\.$/, ''), around);
  if (!date) {
    throw new SheetProblem(rowProblems.unreadableDate(text));
  }
  const fits = (reading: string): boolean => Math.abs(daysFrom(around, reading)) <= MAX_SALE_DAYS;
  const dayFirst = !fits(date) && /^\d\d?\W\d/.test(text) && readWith(chrono.GB, text, around);
  if (dayFirst && fits(dayFirst)) {
    throw new SheetProblem(rowProblems.ambiguousDate(text, [date, dayFirst]));
  }
  return date;
});

/** One more than a sale may have is enough for the row to be refused. */
const datesAfter = (first: string, last: string): string[] => {
  if (last < first) {
    throw new SheetProblem(rowProblems.backwardDays(first, last));
  }
  const length = Math.min(daysFrom(first, last), MAX_SALE_DAYS);
  return Array.from({ length }, (_, index) => addDaysTo(first, index + 1));
};

const withoutWeekdays = (tokens: Token[], around: string): string[] => {
  const dates = readDates(
    tokens.filter(
      ({ kind }, index) =>
        kind === 'date' ||
        (kind === 'to' && ![tokens[index - 1], tokens[index + 1]].every(isWeekday)),
    ),
    around,
  );
  const wrong = tokens.find(
    token => isWeekday(token) && !dates.some(date => firstOnOrAfter(date, token.text) === date),
  );
  if (wrong) {
    throw new SheetProblem(rowProblems.wrongWeekday(wrong.text, dates.join(', ')));
  }
  return dates;
};

const isWeekday = (token: Token | undefined): boolean => token?.kind === 'weekday';

/** The dates that a run such as "Fri-Sun" or "Sat 6/12" names. A weekday is the nearest one. */
export const readDates = (tokens: Token[], around: string): string[] => {
  if (tokens.some(isWeekday) && tokens.some(({ kind }) => kind === 'date')) {
    return withoutWeekdays(tokens, around);
  }
  const dates: string[] = [];
  tokens.forEach(({ kind, text }, index) => {
    if (kind === 'to') {
      return;
    }
    const rangeStart = tokens[index - 1]?.kind === 'to' ? dates.at(-1) : undefined;
    const date =
      kind === 'date'
        ? readDate(text, around)
        : firstOnOrAfter(rangeStart ?? addDaysTo(around, -3), text);
    dates.push(...(rangeStart ? datesAfter(rangeStart, date) : [date]));
  });
  return dates;
};
