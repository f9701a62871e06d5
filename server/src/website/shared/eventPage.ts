import { html, thumbnailOf, type EventPage, type Html, type Sale } from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';
import { createProjection, renderDrawing } from '../ui/drawing';
import { formatSpan } from '../ui/format';
import { openAppButton, type Page } from '../ui/page';
import { notice, storeButtons, thumbnail } from '../ui/parts';
import { whenAndWhere } from './salePage';

const { shared: words } = text;

const renderOutline = ({ areaPolygon, sales }: EventPage): Html => {
  const vertices = areaPolygon.map(([lat, lng]) => ({ lat, lng }));
  const project = createProjection(vertices);
  const points = vertices.map(project).map(({ x, y }) => `${x},${y}`);
  return renderDrawing(words.eventMap, [
    html`<polygon class="area" points="${points.join(' ')}" />`,
    sales.map(project).map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="6" />`),
  ]);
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
      ${event.areaPolygon.length > 0 && renderOutline(event)}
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
