import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';
import { memoize } from './memoize';

// Instants are epoch milliseconds, dates are `yyyy-MM-dd`, and clock times are `HH:mm`.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toIso = (instant: number): string => new Date(instant).toISOString();

export const addDaysTo = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);

export const dateIn = (timeZone: string, instant: number): string =>
  lightFormat(new TZDate(instant, timeZone), 'yyyy-MM-dd');

export const clockTimeIn = (timeZone: string, instant: number): string =>
  lightFormat(new TZDate(instant, timeZone), 'HH:mm');

// Zone arithmetic is slow, above all on Hermes, and sales share a few dates and hours.
const MAX_CACHED_INSTANTS = 5000;

export const instantIn = memoize((timeZone: string, date: string, clockTime: string): number => {
  const [year, month, day] = date.split('-').map(Number);
  const [hour, minute] = clockTime.split(':').map(Number);
  return new TZDate(year, month - 1, day, hour, minute, timeZone).getTime();
}, MAX_CACHED_INSTANTS);
