import { html, thumbnailOf, type EventPage, type Html, type Sale } from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';
import { formatSpan } from '../ui/format';
import { openAppButton, type Page } from '../ui/page';
import { notice, storeButtons, thumbnail } from '../ui/parts';
import { whenAndWhere } from './salePage';

const { shared: words } = text;

const DRAWING = { width: 400, height: 260, filled: 0.85 };

/** The outline and its sales, north up. The website has no map tiles to put under them. */
const outlineDrawing = ({ areaPolygon, sales }: EventPage): Html => {
  const [[south, north], [west, east]] = [0, 1].map(axis => {
    const degrees = areaPolygon.map(corner => corner[axis]);
    return [Math.min(...degrees), Math.max(...degrees)];
  });
  const { width, height, filled } = DRAWING;
  const narrowing = Math.cos((south * Math.PI) / 180);
  const scale = filled * Math.min(width / ((east - west) * narrowing), height / (north - south));
  const x = (lng: number): string =>
    (width / 2 + (lng - (west + east) / 2) * narrowing * scale).toFixed(1);
  const y = (lat: number): string => (height / 2 - (lat - (south + north) / 2) * scale).toFixed(1);
  const corners = areaPolygon.map(([lat, lng]) => `${x(lng)},${y(lat)}`).join(' ');
  return html`<svg
    class="drawing"
    viewBox="0 0 ${width} ${height}"
    role="img"
    aria-label="${words.eventMap}"
  >
    <polygon class="area" points="${corners}" />
    ${sales.map(({ lat, lng }) => html`<circle cx="${x(lng)}" cy="${y(lat)}" r="6" />`)}
  </svg>`;
};

const member = ({ id, title, address, days, photoUrls }: Sale): Html =>
  html`<li>
    ${thumbnail(photoUrls[0])}
    <div>
      <a class="title" href="/s/${id}">${title}</a>
      <p class="small muted">${address}</p>
      <p class="small accent">${formatSpan(days)}</p>
    </div>
  </li>`;

const photoWall = (event: EventPage): Html => {
  const photos = event.photoWall.map(
    ({ url, saleId }, index) =>
      html`<a href="${saleId ? `/s/${saleId}` : url}"
        ><img src="${thumbnailOf(url)}" alt="${words.photo(index + 1, event.name)}" loading="lazy"
      /></a>`,
  );
  return html`<section>
    <h2>${words.photos}</h2>
    <div class="photo-grid">${photos}</div>
  </section>`;
};

export const eventPage = (settings: Settings, event: EventPage): Page => {
  const { id, name, days, address, description, sales, status } = event;
  return {
    title: name,
    preview: {
      description: [words.sales(event.saleCount), formatSpan(days), address].join(' · '),
      image: event.coverUrl ?? undefined,
    },
    body: html`
      ${notice(status === 'ended' && words.eventEnded)}
      <div class="tight">
        <span class="tag">${words.event}</span>
        <h1>${name}</h1>
      </div>
      <ul class="rows">
        ${whenAndWhere(event)}
      </ul>
      <div class="actions">
        ${status === 'live' &&
        html`<a class="button" href="/listings/new?event=${id}">${words.join}</a>`}
        ${openAppButton(`/e/${id}`)}
      </div>
      ${description && html`<p class="lines">${description}</p>`}
      ${event.areaPolygon.length > 0 && outlineDrawing(event)}
      <section>
        <h2>${words.sales(sales.length)}</h2>
        ${sales.length
          ? html`<ul class="rows linked">
              ${sales.map(member)}
            </ul>`
          : html`<p class="muted">${words.noSales}</p>`}
        ${notice(event.truncated && words.moreSales)}
      </section>
      ${event.photoWall.length > 0 && photoWall(event)}
      <div class="actions">${storeButtons(settings)}</div>
    `,
  };
};
