import { html } from '@saturhaul/domain';
import type { Settings } from '../../settings';
import { text } from '../text';
import type { LegalText } from '../text/legal';
import { openAppButton, type Page } from '../ui/page';
import { icon, notice, storeButtons } from '../ui/parts';

const { landing, contact, site } = text;

const STOPS = [
  [70, 240],
  [160, 150],
  [250, 195],
  [340, 60],
];
const OTHER_SALES = [
  [70, 90],
  [205, 60],
  [340, 240],
  [300, 150],
  [25, 150],
];

const routeDrawing = html`
  <svg class="drawing" viewBox="0 0 410 300" aria-hidden="true">
    <path
      class="streets"
      d="M70 0v300M160 0v300M250 0v300M340 0v300M-99 60h608M-99 150h608M-99 240h608"
    />
    <path class="route" d="M70 240v-90h90v90h90V60h90" />
    ${OTHER_SALES.map(([x, y]) => html`<circle cx="${x}" cy="${y}" r="8" />`)}
    ${STOPS.map(
      ([x, y], index) =>
        html`<circle cx="${x}" cy="${y}" r="18" /><text x="${x}" y="${y}">${index + 1}</text>`,
    )}
  </svg>
`;

const features = (['pin', 'route', 'tag'] as const).map(name => {
  const [heading, about] = landing.features[name];
  return html`<section class="card">
    <span class="disc">${icon(name)}</span>
    <h2>${heading}</h2>
    <p class="muted">${about}</p>
  </section>`;
});

export const landingPage = (settings: Settings, news?: string): Page => ({
  title: landing.title,
  width: 'wide',
  indexed: true,
  body: html`
    ${notice(news)}
    <div class="split hero">
      <div class="stack">
        <h1>${landing.title}</h1>
        <p class="muted">${site.summary}</p>
        <div class="actions">
          <a class="button" href="/listings/new">${landing.list}</a>
          ${openAppButton('/')} ${storeButtons(settings)}
        </div>
      </div>
      ${routeDrawing}
    </div>
    <div class="columns">${features}</div>
  `,
});

export const legalPage = ({ title, sections }: LegalText, contactEmail: string): Page => ({
  title,
  indexed: true,
  body: html`
    <h1>${title}</h1>
    ${sections.map(
      ([heading, ...paragraphs]) => html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map(paragraph => html`<p>${paragraph}</p>`)}
      </section>`,
    )}
    <section>
      <h2>${contact.heading}</h2>
      <p>${contact.intro} <a href="mailto:${contactEmail}">${contactEmail}</a>.</p>
    </section>
  `,
});
