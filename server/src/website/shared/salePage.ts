import {
  hasPin,
  html,
  thumbnailOf,
  type HtmlValue,
  type OwnSale,
  type Sale,
} from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';
import { formatDay, formatSpan } from '../ui/format';
import { openAppButton, type Page } from '../ui/page';
import { fact, notice, storeButtons } from '../ui/parts';

const { shared: words, site } = text;

const photos = ({ title, photoUrls, photoCount }: Sale | OwnSale): HtmlValue => {
  const [cover, ...rest] = photoUrls;
  const others = rest.map(
    (photo, index) =>
      html`<a href="${photo}"
        ><img src="${thumbnailOf(photo)}" alt="${words.photo(index + 2, title)}"
      /></a>`,
  );
  const locked = photoCount - photoUrls.length;
  return (
    cover &&
    html`<div class="tight">
      <a href="${cover}"><img class="cover" src="${cover}" alt="${words.photo(1, title)}" /></a>
      <div class="photo-grid">${others}</div>
      ${locked > 0 && html`<p class="small muted">${words.lockedPhotos(locked)}</p>`}
    </div>`
  );
};

/** The rows that a sale's page and an event's share. */
export const whenAndWhere = ({ days, address }: Pick<Sale, 'days' | 'address'>): HtmlValue => [
  fact(
    'clock',
    days.map(day => html`<p>${formatDay(day)}</p>`),
  ),
  fact('pin', address),
];

export const salePage = (
  settings: Settings,
  sale: Sale | OwnSale,
  { isOwn, isHidden }: { isOwn: boolean; isHidden: boolean },
): Page => {
  const { id, title, kind, days, address, description, photoUrls, ratingSum, ratingCount } = sale;
  return {
    title,
    width: photoUrls.length ? 'wide' : undefined,
    preview: {
      description: [site.kinds[kind], formatSpan(days), address].join(' · '),
      image: photoUrls[0],
    },
    body: html`
      ${notice(sale.status === 'ended' && words.ended)} ${notice(isHidden && words.onlyYou)}
      ${notice(sale.approximate && words.approximate)}
      <div class="split">
        ${photos(sale)}
        <div class="stack">
          <div class="tight">
            <span class="tag">${site.kinds[kind]}</span>
            <h1>${title}</h1>
          </div>
          <ul class="rows">
            ${whenAndWhere(sale)}
            ${ratingCount > 0 &&
            fact('star', words.rating((ratingSum / ratingCount).toFixed(1), ratingCount))}
          </ul>
          <div class="actions">
            ${hasPin(sale) &&
            html`<a class="button" rel="nofollow" href="/directions/${id}">${words.directions}</a>`}
            ${openAppButton(`/s/${id}`)}
            ${isOwn && html`<a class="button outlined" href="/listings/${id}">${words.edit}</a>`}
          </div>
          <p class="lines">${description}</p>
          <div class="actions">${storeButtons(settings)}</div>
        </div>
      </div>
    `,
  };
};
