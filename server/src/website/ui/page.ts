import { html, type Html } from '@saturhaul/domain';
import type { FastifyReply } from 'fastify';
import { text } from '../text';

export interface Page {
  title: string;
  body: Html;
  width?: 'narrow' | 'wide';
  /** What a messenger shows of a link to the page. */
  preview?: { description: string; image?: string };
  /** Search engines may list the page. They are kept from homes' addresses and from forms. */
  indexed?: boolean;
}

const { site } = text;

const topBar = (signedIn: boolean): Html => html`
  <header class="top-bar">
    <nav aria-label="${site.mainMenu}">
      <a class="brand" href="/" aria-label="${site.name}">
        <img src="/site/images/logo.svg" alt="" width="32" height="32" /><span>${site.name}</span>
      </a>
      ${signedIn
        ? html`<a href="/listings">${site.listings}</a> <a href="/account">${site.account}</a>`
        : html`<a href="/sign-in">${site.signIn}</a>`}
    </nav>
  </header>
`;

const footer = html`
  <footer class="footer">
    <nav aria-label="${site.aboutMenu}">
      <a href="/import">${site.import}</a>
      <a href="/terms">${site.terms}</a>
      <a href="/privacy">${site.privacy}</a>
    </nav>
  </footer>
`;

const head = ({ title, preview = { description: site.summary }, indexed }: Page): Html => html`
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>${site.pageTitle(title)}</title>
  <meta name="description" content="${preview.description}" />
  <meta property="og:type" content="website" />
  <meta property="og:site_name" content="${site.name}" />
  <meta property="og:title" content="${title}" />
  <meta property="og:description" content="${preview.description}" />
  ${preview.image &&
  html`<meta property="og:image" content="${preview.image}" />
    <meta name="twitter:card" content="summary_large_image" />`}
  ${!indexed && html`<meta name="robots" content="noindex" />`}
  <link rel="icon" href="/site/images/logo.svg" />
  <link rel="stylesheet" href="/site/site.css" />
  <link rel="stylesheet" href="/site/forms.css" />
  <script type="module" src="/site/site.js"></script>
`;

/** Answers with a whole page, under the status that the reply already has. */
export const sendPage = (reply: FastifyReply, page: Page): FastifyReply =>
  reply.type('text/html; charset=utf-8').send(
    html`<!DOCTYPE html>
      <html lang="${site.locale}">
        <head>
          ${head(page)}
        </head>
        <body>
          ${topBar(Boolean(reply.request.session))}
          <main class="${page.width}">${page.body}</main>
          ${footer}
        </body>
      </html>`.markup,
  );

/** A page that says one thing, such as that a link has ended, and what to do next. */
export const messagePage = (title: string, hint: string, actions?: Html): Page => ({
  title,
  width: 'narrow',
  body: html`
    <div class="stack centered">
      <img src="/site/images/logo.svg" alt="" width="72" height="72" />
      <h1>${title}</h1>
      <p class="muted">${hint}</p>
    </div>
    ${actions}
  `,
});

/** Opens one of the website's paths, such as `/s/<token>`, in the installed app. */
export const openAppButton = (path: string, variant: 'filled' | 'outlined' = 'outlined'): Html =>
  html`<a class="button ${variant}" href="saturhaul:/${path}">${site.openApp}</a>`;

/** Asks before something is deleted. Confirming posts to the page's own address. */
export const confirmPage = (
  ask: Record<'title' | 'hint' | 'confirm' | 'keep' | 'back', string>,
): Page =>
  messagePage(
    ask.title,
    ask.hint,
    html`<form class="tight" method="post">
      <button class="button danger">${ask.confirm}</button>
      <a class="button outlined" href="${ask.back}">${ask.keep}</a>
    </form>`,
  );
