import { addDaysTo, dateIn, hasPin, html, type Html, type OwnSale } from '@saturhaul/domain';
import { text } from '../text';
import { formatDate, formatSpan } from '../ui/format';
import { confirmPage, messagePage, type Page } from '../ui/page';
import { notice, thumbnail } from '../ui/parts';

const { listings: words } = text;

const PAGE_SIZE = 50;

/** Tells the seller when free shoppers, who search today and tomorrow, will find the sale. */
export const savedNotice = (sale: OwnSale, now: number): string => {
  const from = addDaysTo(sale.days[0].date, -1);
  if (!hasPin(sale)) {
    return words.savedDraft;
  }
  return sale.visibility === 'public' && from > dateIn(sale.timeZone, now)
    ? words.savedPublic(formatDate(from))
    : words.saved;
};

const row = ({ id, title, address, days, photoUrls, status, visibility }: OwnSale): Html => {
  const action = (path: string, label: string): Html =>
    html`<a href="/listings/${id}${path}" aria-label="${words.actionOn(label, title)}"
      >${label}</a
    >`;
  return html`<li>
    ${thumbnail(photoUrls[0])}
    <div>
      <a class="title" href="/s/${id}">${title}</a>
      <p class="small muted">${address}</p>
      <p class="small muted">
        ${formatSpan(days)} ·
        <span class="${status === 'draft' && 'tag'}"
          >${words.states[status === 'live' ? visibility : status]}</span
        >
      </p>
      <div class="links">
        ${action('', words.edit)} ${action('/sign', words.sign)} ${action('/delete', words.delete)}
      </div>
    </div>
  </li>`;
};

const addButtons = html`<div class="actions">
  <a class="button" href="/listings/new">${words.add}</a>
  <a class="button outlined" href="/import">${words.import}</a>
</div>`;

export const listPage = (sales: OwnSale[], page: number, news?: string): Page => {
  if (sales.length === 0) {
    const empty = messagePage(words.emptyTitle, words.emptyHint, addButtons);
    return { ...empty, body: html`${notice(news)} ${empty.body}` };
  }
  return {
    title: words.title,
    body: html`
      <h1>${words.title}</h1>
      ${notice(news)} ${addButtons}
      <ul class="rows">
        ${sales.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(row)}
      </ul>
      <div class="links">
        ${page > 1 && html`<a href="?page=${page - 1}">${words.newer}</a>`}
        ${page * PAGE_SIZE < sales.length && html`<a href="?page=${page + 1}">${words.older}</a>`}
      </div>
    `,
  };
};

export const deleteSalePage = ({ title }: OwnSale): Page =>
  confirmPage({
    title: words.deleteTitle(title),
    hint: words.deleteHint,
    confirm: words.confirmDelete,
    keep: words.keep,
    back: '/listings',
  });
