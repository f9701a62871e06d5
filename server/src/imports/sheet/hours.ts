import type { SaleDay } from '@saturhaul/domain';
import { rowProblems } from './text';
import type { Token } from './scheduleTokens';
import { SheetProblem } from './SheetProblem';

export type Hours = Pick<SaleDay, 'start' | 'end'>;

interface ClockReading {
  minutes: number;
  /** It says which half of the day it means. */
  certain: boolean;
}

const HALF_DAY = 12 * 60;
const EARLIEST_OPENING = 6 * 60;

const readClock = (text: string): ClockReading => {
  const [, hourText = '', minuteText = '0', half] =
    /^(\d{1,2}?)[:.]?(\d\d)?(?::\d\d)?(?: ?([ap])\D*)?$/.exec(
      text.toLowerCase().replace(/.*noon/, '12pm'),
    ) ?? [];
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (!hourText || hour > (half ? 12 : 23) || minute > 59) {
    throw new SheetProblem(rowProblems.unreadableSchedule(text));
  }
  const on24Hours = !half && (hour >= 12 || hourText.startsWith('0'));
  const hourOfDay = on24Hours ? hour : (hour % 12) + (half === 'p' ? 12 : 0);
  return { minutes: hourOfDay * 60 + minute, certain: on24Hours || Boolean(half) };
};

const clockTime = (minutes: number): string =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

/** "8-2" opens in the morning, "1-5" in the afternoon, and "6-8pm" in the evening. */
const opening = (start: ClockReading, end?: ClockReading): number => {
  const sharesEvening = end?.certain && start.minutes + HALF_DAY < end.minutes;
  const afternoon = !start.certain && (start.minutes < EARLIEST_OPENING || sharesEvening);
  return start.minutes + (afternoon ? HALF_DAY : 0);
};

/** Reads "9am-3pm", "9" or "until 3". The end that isn't given comes from the usual hours. */
export const readHours = (tokens: Token[], usual: Hours): Hours => {
  const shape = tokens.map(({ kind }) => kind).join(' ');
  if (!['', 'time', 'time to', 'to time', 'time to time'].includes(shape)) {
    throw new SheetProblem(
      rowProblems.unreadableSchedule(tokens.map(({ text }) => text).join(' ')),
    );
  }
  const endText = shape.endsWith('to time') ? tokens[tokens.length - 1].text : undefined;
  const end = readClock(endText ?? usual.end);
  const opens = shape.startsWith('time')
    ? opening(readClock(tokens[0].text), /p/i.test(endText ?? '') ? end : undefined)
    : readClock(usual.start).minutes;
  const closes = end.minutes + (endText && !end.certain && end.minutes <= opens ? HALF_DAY : 0);
  if (closes <= opens) {
    throw new SheetProblem(rowProblems.backwardHours(clockTime(opens), clockTime(closes)));
  }
  return { start: clockTime(opens), end: clockTime(closes) };
};
