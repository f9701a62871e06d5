import type { SaleDay } from '@saturhaul/domain';
import { text } from '../text';

// A sale's dates and hours are already local to it, so they are read and shown as UTC.
const formatOf = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(text.site.locale, { ...options, timeZone: 'UTC' });

const dates = formatOf({ weekday: 'short', month: 'short', day: 'numeric' });
const wholeHours = formatOf({ hour: 'numeric' });
const minutes = formatOf({ timeStyle: 'short' });

const formatTime = (time: string): string =>
  (time.endsWith(':00') ? wholeHours : minutes).format(new Date(`2000-01-01T${time}Z`));

export const formatDate = (date: string): string => dates.format(new Date(date));

export const formatHours = ({ start, end }: SaleDay): string =>
  `${formatTime(start)} – ${formatTime(end)}`;

export const formatDay = (day: SaleDay): string => `${formatDate(day.date)} · ${formatHours(day)}`;

const datesWithYear = formatOf({ dateStyle: 'medium' });

/** From the first day to the last. */
export const formatSpan = (days: readonly SaleDay[]): string =>
  datesWithYear.formatRange(new Date(days[0].date), new Date(days[days.length - 1].date));
