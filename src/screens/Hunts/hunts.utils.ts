import { i18n } from '../../libs/i18n';
import { formatDay, formatFullDate } from '../../libs/utils/format.utils';

/** "45 min" or "2.5 hr". */
export const formatDuration = (minutes: number): string =>
  minutes < 60
    ? i18n.t('hunts.minutes', { minutes })
    : i18n.t('hunts.hours', { hours: (minutes / 60).toFixed(1) });

/** Includes the year when `date` and `today` are in different years. */
export const formatPastDate = (date: string, today: string): string =>
  date.startsWith(today.slice(0, 4)) ? formatDay(date, today) : formatFullDate(date);
