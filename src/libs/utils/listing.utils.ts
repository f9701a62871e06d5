import type { Audience, SaleDay } from '@saturhaul/domain';
import { i18n } from '../i18n';
import { formatDate, formatHours } from './format.utils';

/** "Fri, Jun 11 – Sun, Jun 13", or a single date. `days` must be sorted and not empty. */
export const formatDateRange = (days: readonly { date: string }[]): string => {
  const first = formatDate(days[0].date);
  const last = formatDate(days[days.length - 1].date);
  return days.length > 1 ? i18n.t('selling.dateRange', { first, last }) : first;
};

/** The date range, or the date and hours if `days` has one element. */
export const formatSchedule = (days: readonly SaleDay[]): string =>
  days.length > 1
    ? formatDateRange(days)
    : i18n.t('selling.oneDay', { date: formatDate(days[0].date), hours: formatHours(days[0]) });

export const formatAudience = (audience: Audience): string =>
  i18n.t(`selling.audience.${audience.type}`, {
    date: 'date' in audience ? formatDate(audience.date) : '',
  });
