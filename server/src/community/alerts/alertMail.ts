import { html, matchesKeyword, relevantDay, type Sale, type User } from '@saturhaul/domain';
import type { Mail } from '../../mail/mailer';
import type { Services } from '../../services';
import { alertsText } from '../../website/text/alerts';
import type { AlertRow } from './matches';
import { unsubscribeLink } from './unsubscribe';

const MAX_LISTED_SALES = 50;
const words = alertsText.mail;

export const alertMail = (
  { settings, clock }: Services,
  user: Pick<User, 'id' | 'email'>,
  alerts: AlertRow[],
  sales: Sale[],
): Mail => {
  const keywords = [...new Set(alerts.map(({ keyword }) => keyword))].filter(keyword =>
    sales.some(sale => matchesKeyword(sale, keyword)),
  );
  const subject = words.subject(sales.length, keywords);
  const entries = sales.slice(0, MAX_LISTED_SALES).map(sale => ({
    title: sale.title,
    hours: words.hours(relevantDay(sale, undefined, clock.now())),
    address: sale.address,
    link: `${settings.PUBLIC_URL}/s/${sale.id}`,
  }));
  const more = sales.length > entries.length && words.more(sales.length - entries.length);
  const unsubscribe = unsubscribeLink(settings, user.id);

  const paragraphs = [
    ...entries.map(({ title, hours, address, link }) => [title, hours, address, link].join('\n')),
    more,
    `${words.reason}\n${words.unsubscribe}: ${unsubscribe}\n`,
  ];
  return {
    to: user.email,
    subject,
    headers: {
      'List-Unsubscribe': `<${unsubscribe}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: html`<div style="font: 16px/1.5 Roboto, Arial, sans-serif; color: #2a2a2a">
      <h1 style="font-size: 20px">${subject}</h1>
      ${entries.map(
        ({ title, hours, address, link }) => html`<p>
          <a href="${link}" style="color: #b45309; font-weight: 600">${title}</a><br />
          ${hours}<br />${address}
        </p>`,
      )}
      ${more && html`<p>${more}</p>`}
      <p style="color: #666; font-size: 13px">
        ${words.reason} <a href="${unsubscribe}" style="color: inherit">${words.unsubscribe}</a>
      </p>
    </div>`,
  };
};
