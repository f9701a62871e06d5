import { Html, html } from '@saturhaul/domain';
import { i18n } from '../../libs/i18n';
import { palettes } from '../../libs/theme/palette';
import { formatDate } from '../../libs/utils/format.utils';
import { formatRouteSummary, formatStopHours } from '../../libs/utils/sharing.utils';
import type { RouteStop } from '../../store/plan';

const { text, muted, outline, accent, accentText } = palettes.light;

/** Longer routes use dense rows, so that 25 stops fit on one US Letter page. */
const DENSE_LAYOUT_THRESHOLD = 14;

// Part of the margin is body padding, which applies even where a web view ignores `@page`.
const STYLE = new Html(`
  @page { size: letter; margin: 0.3in; }
  body { margin: 0; padding: 0.15in 0.25in 0; color: ${text}; font: 10pt/11.5pt Roboto, Helvetica, Arial, sans-serif; }
  header { display: flex; align-items: baseline; gap: 10pt; padding-bottom: 5pt; border-bottom: 2pt solid ${accent}; }
  h1 { margin: 0; font-size: 17pt; line-height: 20pt; }
  header p { flex: 1; margin: 0; color: ${muted}; }
  header b { color: ${accentText}; font-size: 12pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  tr { break-inside: avoid; border-bottom: 0.5pt solid ${outline}; }
  th { padding: 4pt 0; color: ${muted}; font-size: 8pt; text-align: left; text-transform: uppercase; }
  td { padding: 7pt 8pt 7pt 0; font-size: 12pt; line-height: 15pt; overflow-wrap: break-word; }
  .dense td { padding-top: 1.5pt; padding-bottom: 1.5pt; font-size: 10pt; line-height: 11.5pt; }
  th.number, th.done { width: 32pt; }
  th.hours { width: 128pt; }
  .dense th.hours { width: 108pt; }
  tbody td.number { font-size: 14pt; font-weight: bold; }
  .checkbox { width: 12pt; height: 12pt; margin-left: 5pt; border: 1pt solid; border-radius: 3pt; text-align: center; }
`);

const renderStopRow = ({ sale, number, visited }: RouteStop, date: string): Html => html`
  <tr>
    <td class="number">${number}</td>
    <td><b>${sale.address}</b><br />${sale.title}</td>
    <td>${formatStopHours(sale, date)}</td>
    <td><div class="checkbox">${visited && '✓'}</div></td>
  </tr>
`;

/** Returns the argument of `device.print`. Notes are private and are never printed. */
export const renderRoutePrintout = (
  date: string,
  stops: readonly RouteStop[],
): { name: string; html: string } => {
  const name = i18n.t('sharing.printout.title', { date: formatDate(date) });
  const headings = (['number', 'sale', 'hours', 'done'] as const).map(
    column => html`<th class="${column}">${i18n.t(`sharing.printout.${column}`)}</th>`,
  );
  const page = html`<!DOCTYPE html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        <header>
          <h1>${name}</h1>
          <p>${formatRouteSummary(stops.map(stop => stop.sale))}</p>
          <b>${i18n.t('common.appName')}</b>
        </header>
        <table class="${stops.length > DENSE_LAYOUT_THRESHOLD && 'dense'}">
          <thead>
            <tr>
              ${headings}
            </tr>
          </thead>
          <tbody>
            ${stops.map(stop => renderStopRow(stop, date))}
          </tbody>
        </table>
      </body>
    </html>`;
  return { name, html: page.markup };
};
