import {
  dayOn,
  html,
  METERS_PER_MILE,
  pathMeters,
  type Html,
  type Sale,
  type SharedRoute,
} from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';
import { createProjection, renderDrawing } from '../ui/drawing';
import { formatDate, formatHours } from '../ui/format';
import { messagePage, openAppButton, type Page } from '../ui/page';
import { notice, storeButtons, thumbnail } from '../ui/parts';

const { sharedRoute: strings } = text;

const renderRouteDrawing = (stops: Sale[]): Html => {
  const positions = stops.map(createProjection(stops));
  const markers = positions.map(
    ({ x, y }, index) =>
      html`<circle cx="${x}" cy="${y}" r="14" /><text x="${x}" y="${y}">${index + 1}</text>`,
  );
  const points = positions.map(({ x, y }) => `${x},${y}`).join(' ');
  return renderDrawing(
    strings.drawing,
    html`<polyline class="route" points="${points}" />${markers}`,
  );
};

const renderStop = (sale: Sale, stopNumber: number, date: string): Html => {
  const day = dayOn(sale, date);
  const directionsLabel = strings.formatDirectionsLabel(sale.title);
  return html`<li>
    <span class="disc">${stopNumber}</span>
    <div>
      <a class="title" href="/s/${sale.id}">${sale.title}</a>
      <p class="small muted">${sale.address}</p>
      <p class="small muted">${day ? formatHours(day) : strings.closed}</p>
      <div class="links">
        <a rel="nofollow" href="/directions/${sale.id}" aria-label="${directionsLabel}">
          ${text.shared.directions}
        </a>
      </div>
    </div>
    ${sale.photoUrls.length > 0 && thumbnail(sale.photoUrls[0])}
  </li>`;
};

export const renderRoutePage = (
  settings: Settings,
  { date, stops }: SharedRoute,
  token: string,
): Page => {
  if (stops.length === 0) {
    return messagePage(strings.empty, strings.emptyHint);
  }
  const title = strings.formatTitle(formatDate(date));
  const miles = (pathMeters(stops) / METERS_PER_MILE).toFixed(1);
  const summary = strings.formatSummary(stops.length, miles);
  return {
    title,
    preview: { description: summary, image: stops.flatMap(sale => sale.photoUrls)[0] },
    body: html`
      ${notice(stops.every(sale => sale.status === 'ended') && strings.ended)}
      <div class="tight">
        <span class="tag">${strings.tag}</span>
        <h1>${title}</h1>
        <p class="muted">${summary}</p>
      </div>
      ${stops.length > 1 && renderRouteDrawing(stops)}
      <div class="tight">
        <div class="actions">${openAppButton(`/s/${token}`)}</div>
        <p class="small muted centered">${strings.copyHint}</p>
      </div>
      <ol class="rows">
        ${stops.map((sale, index) => renderStop(sale, index + 1, date))}
      </ol>
      <div class="actions">${storeButtons(settings)}</div>
    `,
  };
};
