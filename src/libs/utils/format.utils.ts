import { addDaysTo, METERS_PER_MILE, type Sale, type SaleDay } from '@saturhaul/domain';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../i18n';

/** "8 AM" or "8:30 AM". */
export const formatClockTime = (clockTime: string): string =>
  format(
    parseISO(`2000-01-01T${clockTime}`),
    i18n.t(clockTime.endsWith(':00') ? 'common.formats.hour' : 'common.formats.hourAndMinute'),
  );

export const formatHours = ({ start, end }: SaleDay): string =>
  i18n.t('common.hours', { start: formatClockTime(start), end: formatClockTime(end) });

/** "Sat, Jun 12". */
export const formatDate = (date: string): string =>
  format(parseISO(date), i18n.t('common.formats.day'));

/** "June 12, 2027", from a date or an ISO instant. */
export const formatFullDate = (date: string): string =>
  format(parseISO(date), i18n.t('common.formats.fullDate'));

/** "Today", "Tomorrow" or the date. */
export const formatDay = (date: string, today: string): string => {
  if (date === today) {
    return i18n.t('common.today');
  }
  return date === addDaysTo(today, 1) ? i18n.t('common.tomorrow') : formatDate(date);
};

export const formatMiles = (meters: number): string =>
  i18n.t('common.miles', { miles: (meters / METERS_PER_MILE).toFixed(1) });

export const formatKind = ({ kind, source }: Pick<Sale, 'kind' | 'source'>): string =>
  source === 'detected' ? i18n.t('common.unlistedSale') : i18n.t(`common.kinds.${kind}`);
