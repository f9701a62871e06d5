import { addDaysTo, MAX_SALE_DAYS, type SaleDay } from '@saturhaul/domain';
import { readDates } from './dates';
import { readHours } from './hours';
import { rowProblems } from './text';
import { isDay, scheduleTokens, type Token } from './scheduleTokens';
import { SheetProblem } from './SheetProblem';

/** The cells of a row that may tell when its sale is open. */
export interface ScheduleCells {
  when: string[];
  from: string[];
  until: string[];
  description: string;
}

/** Some days and their hours. Either may be left out. */
interface Clause {
  days: Token[];
  hours: Token[];
}

const TO: Token = { kind: 'to', text: '-' };
const MAX_TOKENS = MAX_SALE_DAYS * 6;
const MAX_SCHEDULE_LENGTH = MAX_SALE_DAYS * 60;
const NOTHING_SAID = /^(n\/?a|tb[ad]|all day|[-?])$/i;

const isTime = (token: Token | undefined): boolean => token?.kind === 'time';

/** Pairs each run of days with its hours, whether they are written after it or before. */
const clausesOf = (tokens: Token[]): Clause[] => {
  const clauses: Clause[] = [];
  let leading: keyof Clause | undefined;
  let previous: keyof Clause | undefined;
  tokens.forEach((token, index) => {
    if (!isDay(token) && !isTime(token)) {
      return;
    }
    const part = isDay(token) ? 'days' : 'hours';
    leading ??= part;
    if (part === leading && part !== previous) {
      clauses.push({ days: [], hours: [] });
    }
    const before = tokens[index - 1];
    // The dash in "Sat - 9am" only parts the two, but the word in "Sat until 3" has a meaning.
    const linked =
      before?.kind === 'to' && (part === previous || (isTime(token) && before.text !== TO.text));
    clauses[clauses.length - 1][part].push(...(linked ? [before, token] : [token]));
    previous = part;
  });
  return clauses;
};

const tokenizeCell = (cell: string): Token[] => {
  const tokens = NOTHING_SAID.test(cell) ? [] : scheduleTokens(cell);
  if (tokens.some(({ kind }) => kind === 'other')) {
    throw new SheetProblem(rowProblems.unreadableSchedule(cell));
  }
  return tokens;
};

const parseColumnClauses = ({ when, from, until }: ScheduleCells): Clause[] => {
  const scheduleText = [...when, ...from, ...until].join(' ');
  if (scheduleText.length > MAX_SCHEDULE_LENGTH) {
    throw new SheetProblem(rowProblems.unreadableSchedule(scheduleText));
  }
  const clauses = [...when, ...from].flatMap(cell => clausesOf(tokenizeCell(cell)));
  const ends = until.flatMap(tokenizeCell);
  const joined = (part: keyof Clause, end: Token[]): Token[] => [
    ...clauses.flatMap(clause => clause[part]),
    ...(end.length ? [TO, ...end] : []),
  ];
  return ends.length
    ? [{ days: joined('days', ends.filter(isDay)), hours: joined('hours', ends.filter(isTime)) }]
    : clauses;
};

const isPlainlyTime = (token: Token): boolean => isTime(token) && /:[03]0|m|noon/i.test(token.text);

const withoutLeadingNumbers = (run: Token[]): Token[] => {
  const firstDay = Math.max(0, run.findIndex(isDay));
  return run.slice(0, firstDay).some(isPlainlyTime) ? run : run.slice(firstDay);
};

/** In prose only what is plainly a schedule counts: not "sun hats", "sizes 8-10" or "1/2 off". */
const clausesInProse = (text: string): Clause[] => {
  const runs: Token[][] = [[]];
  for (const token of scheduleTokens(text)) {
    if (token.kind === 'other') {
      runs.push([]);
    } else {
      runs[runs.length - 1].push(token);
    }
  }
  return runs.map(withoutLeadingNumbers).flatMap(run =>
    clausesOf(run).flatMap(({ days, hours }) => {
      const range = hours[1]?.kind === 'to' ? hours.slice(0, 3) : [];
      const hasWeekday = days.some(({ kind }) => kind === 'weekday');
      const isPlain = range.length
        ? hasWeekday || range.some(isPlainlyTime)
        : hasWeekday && run[run.indexOf(days[days.length - 1]) + 1]?.kind === 'only';
      return isPlain ? [{ days, hours: range }] : [];
    }),
  );
};

const hasDays = ({ days }: Clause): boolean => days.length > 0;

/** A row's days: from its columns, else from its description, else from the form. */
export const readSchedule = (cells: ScheduleCells, form: SaleDay): SaleDay[] => {
  const inColumns = parseColumnClauses(cells);
  const complete = inColumns.some(hasDays) && inColumns.some(({ hours }) => hours.length);
  const clauses = complete ? inColumns : [...inColumns, ...clausesInProse(cells.description)];
  const dayTokens = clauses.flatMap(({ days }) => days);
  if (dayTokens.length > MAX_TOKENS) {
    throw new SheetProblem(
      rowProblems.unreadableSchedule(dayTokens.map(({ text }) => text).join(' ')),
    );
  }

  const read = clauses.map(({ days, hours }) => ({ dates: readDates(days, form.date), hours }));
  const naming = inColumns.some(hasDays) ? read.slice(0, inColumns.length) : read;
  const named = [...new Set(naming.flatMap(({ dates }) => dates))].sort();
  const lastDate = named.at(-1);
  // A date this early is usually a submission timestamp, or a leftover from last year's list.
  if (lastDate && lastDate < addDaysTo(form.date, -MAX_SALE_DAYS)) {
    throw new SheetProblem(rowProblems.earlyDate(lastDate, form.date));
  }
  const timed = read.filter(({ hours }) => hours.length);
  return (named.length ? named : [form.date]).map(date => {
    const clause =
      timed.find(({ dates }) => dates.includes(date)) ?? timed.find(({ dates }) => !dates.length);
    return { date, ...readHours(clause?.hours ?? [], form) };
  });
};
