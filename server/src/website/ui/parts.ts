import { html, thumbnailOf, type Html, type HtmlValue } from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';

const ICONS = {
  pin: 'M12 21s7-6.3 7-11.5a7 7 0 0 0-14 0C5 14.7 12 21 12 21Zm0-9a2.5 2.5 0 1 0 0-5 2.5 2.5 0 0 0 0 5Z',
  clock: 'M12 21a9 9 0 1 0 0-18 9 9 0 0 0 0 18Zm0-14v5l3 2',
  star: 'm12 3 2.8 5.8 6.2.9-4.5 4.4 1.1 6.3L12 17.4l-5.6 3 1.1-6.3L3 9.7l6.2-.9Z',
  route:
    'M7 19a2 2 0 1 0-4 0 2 2 0 0 0 4 0Zm0 0h9.5a3.5 3.5 0 0 0 0-7h-9a3.5 3.5 0 0 1 0-7H17m0 0a2 2 0 1 0 4 0 2 2 0 0 0-4 0Z',
  tag: 'M3.5 3.5h8l9 9-8 8-9-9Zm4.5 4.5h.01',
};

export type IconName = keyof typeof ICONS;

export const icon = (name: IconName): Html =>
  html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICONS[name]}" /></svg>`;

/** An item of a `rows` list. */
export const fact = (name: IconName, content: HtmlValue): Html =>
  html`<li class="fact">
    <span class="disc">${icon(name)}</span>
    <div>${content}</div>
  </li>`;

export const thumbnail = (photo: string | undefined): Html =>
  photo
    ? html`<img class="thumbnail" src="${thumbnailOf(photo)}" alt="" loading="lazy" />`
    : html`<span class="thumbnail">${icon('tag')}</span>`;

export const notice = (message: string | false | undefined): HtmlValue =>
  message && html`<p class="notice" role="status">${message}</p>`;

export const storeButtons = ({ APP_STORE_URL, PLAY_STORE_URL }: Settings): HtmlValue =>
  [
    [APP_STORE_URL, text.site.appStore],
    [PLAY_STORE_URL, text.site.playStore],
  ].map(([url, label]) => url && html`<a class="button outlined" href="${url}">${label}</a>`);
