import { html, type Html, type HtmlValue } from '../rules/html';
import { addDaysTo } from '../rules/time';
import type { Sale, SaleDay } from '../shapes/sale';
import { fitText, LINE_HEIGHT, type TextBox } from './fitText';

export interface SignWords {
  /** The kind of sale, such as "Garage sale". */
  headline: string;
  /** Beside the code, such as "Scan for photos and directions". */
  invitation: string;
  /** Stands for the days that don't fit, such as "Scan for more days". */
  moreDays: string;
  formatDate(date: string): string;
  formatHours(day: SaleDay): string;
}

export interface Sign {
  sale: Pick<Sale, 'title' | 'address' | 'days'>;
  words: SignWords;
  /** A `data:` address of the QR code for the sale's link. The sign leaves its quiet zone. */
  qrPicture: string;
  /** Shown above the sign on a screen, and never printed. */
  controls?: HtmlValue;
}

type Slot = TextBox & { left: number; top: number };

const MOST_DAY_LINES = 3;

// Hundredths of an inch, inside the margins of a US Letter page.
const HEADLINE: Slot = { left: 0, top: 0, width: 750, height: 325, largestSize: 190 };
const DAYS: Slot = { left: 0, top: 350, width: 750, height: 125, largestSize: 64 };
const STREET: Slot = { left: 0, top: 480, width: 750, height: 135, largestSize: 96 };
const INVITATION: Slot = { left: 360, top: 650, width: 390, height: 145, largestSize: 44 };
const TITLE: Slot = { left: 360, top: 810, width: 390, height: 100, largestSize: 28 };
const TOWN: Slot = { left: 360, top: 915, width: 390, height: 45, largestSize: 20 };

/** Days in a row with the same hours share a line. */
const dayLines = (days: readonly SaleDay[], words: SignWords): string[] => {
  const runs: (SaleDay & { lastDate: string })[] = [];
  for (const day of days) {
    const run = runs[runs.length - 1];
    if (
      run?.start === day.start &&
      run.end === day.end &&
      addDaysTo(run.lastDate, 1) === day.date
    ) {
      run.lastDate = day.date;
    } else {
      runs.push({ ...day, lastDate: day.date });
    }
  }
  const lines = runs.map(run => [
    [...new Set([run.date, run.lastDate])].map(date => words.formatDate(date)).join(' – '),
    words.formatHours(run),
  ]);
  if (lines.length === 1) {
    return lines[0];
  }
  const joined = lines.map(parts => parts.join(' · '));
  return joined.length > MOST_DAY_LINES
    ? [...joined.slice(0, MOST_DAY_LINES - 1), words.moreDays]
    : joined;
};

const centered = (paragraphs: readonly string[], slot: Slot): Html => {
  const { size, lines } = fitText(paragraphs, slot);
  const x = slot.left + slot.width / 2;
  const baseline = (index: number): number =>
    slot.top +
    slot.height / 2 +
    (index - (lines.length - 1) / 2) * size * LINE_HEIGHT +
    size * 0.35;
  const spans = lines.map(
    (line, index) => html`<text x="${x}" y="${Math.round(baseline(index))}">${line}</text> `,
  );
  return html`<g font-size="${size.toFixed(1)}">${spans}</g>`;
};

/**
 * A yard sign as one US Letter page. It is a drawing that scales to the paper's width, because
 * browsers and the two phone systems each lay a page out at a different number of pixels.
 */
export const signPage = ({ sale, words, qrPicture, controls }: Sign): string => {
  const [street, ...town] = sale.address.split(',');
  return html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${sale.title}, ${sale.address}</title>
        <style>
          @page {
            size: letter;
            margin: 0.4in;
          }
          body {
            margin: 0;
            background: #fff;
            font-family: Helvetica, Arial, Roboto, sans-serif;
          }
          main svg {
            display: block;
            width: 100%;
            font-weight: 700;
            text-anchor: middle;
          }
          @media screen {
            body {
              max-width: 7.7in;
              margin: auto;
              padding: 4%;
            }
          }
          @media print {
            header {
              display: none;
            }
          }
        </style>
      </head>
      <body>
        ${controls && html`<header>${controls}</header>`}
        <main>
          <svg viewBox="0 0 750 960">
            <g role="heading" aria-level="1">
              ${centered([words.headline.toUpperCase()], HEADLINE)}
            </g>
            <rect y="325" width="750" height="12" rx="6" fill="#E4760F" />
            ${centered(dayLines(sale.days, words), DAYS)} ${centered([street], STREET)}
            <image href="${qrPicture}" x="10" y="650" width="310" height="310" />
            ${centered([words.invitation], INVITATION)} ${centered([sale.title], TITLE)}
            ${centered([town.join(',')], TOWN)}
          </svg>
        </main>
      </body>
    </html>`.markup;
};
