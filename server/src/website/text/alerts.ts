import type { SaleDay } from '@saturhaul/domain';
import { site } from './site';

const either = new Intl.ListFormat(site.locale, { type: 'disjunction' });

// A sale's day is already in its own zone, so it is read and written as UTC.
const dayAndTime = new Intl.DateTimeFormat(site.locale, {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'UTC',
});

export const alertsText = {
  mail: {
    subject: (count: number, keywords: string[]): string =>
      `${count === 1 ? 'A new sale mentions' : `${count} new sales mention`} ` +
      either.format(keywords.map(keyword => `"${keyword}"`)),
    hours: ({ date, start, end }: SaleDay): string =>
      dayAndTime.formatRange(new Date(`${date}T${start}Z`), new Date(`${date}T${end}Z`)),
    more: (count: number): string => `And ${count} more. Search for your keyword in the app.`,
    reason: 'You get this e-mail because of your keyword alerts in Saturhaul.',
    unsubscribe: 'Unsubscribe',
  },
  unsubscribe: {
    ask: {
      title: 'Stop alert e-mails?',
      hint: 'Your alerts will still show matching sales in the app.',
      confirm: 'Unsubscribe',
    },
    done: {
      title: "You're unsubscribed",
      hint: 'To get these e-mails again, turn them on in the app, under Your Hunts and then Alerts.',
    },
    broken: {
      title: "This link doesn't work",
      hint: 'Open the whole link from the e-mail, or turn the e-mails off in the app, under Your Hunts and then Alerts.',
    },
  },
};
