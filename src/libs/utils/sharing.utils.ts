import { dayOn, pathMeters, type Sale } from '@saturhaul/domain';
import { i18n } from '../i18n';
import { formatHours, formatMiles } from './format.utils';

/** `sale` may have no hours on `date`, since a stop stays on its route when the sale's days change. */
export const formatStopHours = (sale: Sale, date: string): string => {
  const day = dayOn(sale, date);
  return day ? formatHours(day) : i18n.t('sharing.closed');
};

export const formatRouteSummary = (stops: readonly Sale[]): string =>
  i18n.t('sharing.summary', { count: stops.length, distance: formatMiles(pathMeters(stops)) });
