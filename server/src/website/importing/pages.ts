import { html, type Html, type HtmlValue } from '@saturhaul/domain';
import type { Sharing } from '../../imports/form';
import { becomesSale, OUTCOMES, type ReviewedRow } from '../../imports/review';
import { untitledSale } from '../../imports/sheet/text';
import { text } from '../text';
import {
  dayFields,
  eventField,
  formError,
  hidden,
  input,
  textArea,
  visibilityField,
  type FormState,
} from '../ui/fields';
import { formatHours, formatSpan } from '../ui/format';
import { messagePage, type Page } from '../ui/page';
import { notice } from '../ui/parts';

const { importing: words, fields, site } = text;

const TONES = { placed: 'muted', draft: 'accent', duplicate: 'muted', refused: 'error' };

// Rows that need attention come first, because a list can have thousands.
const SECTION_ORDER = ['refused', 'draft', 'duplicate', 'placed'] as const;

const countOf = (rows: ReviewedRow[], outcome: ReviewedRow['outcome']): number =>
  rows.filter(row => row.outcome === outcome).length;

const tokenField = (form: FormState): Html =>
  html`<div>
    ${input(form, 'token', {
      label: words.token,
      hint: words.tokenHint,
      autocomplete: 'off',
      autocapitalize: 'none',
      spellcheck: 'false',
      required: true,
    })}
    <div class="links"><a href="/sign-in?next=/import">${words.signIn}</a></div>
  </div>`;

export const importPage = (form: FormState, signedIn: boolean): Page => ({
  title: words.title,
  body: html`
    <h1>${words.title}</h1>
    ${formError(form)}
    <p class="muted">${words.intro}</p>
    <form
      method="post"
      action="/import"
      enctype="multipart/form-data"
      data-unsaved="${form.values.pasted ? 'yes' : 'no'}"
    >
      ${!signedIn && tokenField(form)}
      <fieldset>
        <legend>${words.sheet}</legend>
        ${input(form, 'file', {
          label: words.file,
          hint: words.fileHint,
          type: 'file',
          accept: '.csv,.tsv,.txt,.xlsx',
        })}
        ${textArea(form, 'pasted', {
          label: words.pasted,
          hint: words.pastedHint,
          rows: 6,
          wrap: 'off',
        })}
      </fieldset>
      <fieldset>
        <legend>${words.defaults}</legend>
        ${input(form, 'town', { label: words.town, hint: words.townHint, required: true })}
        ${dayFields(form)}
      </fieldset>
      <fieldset>
        <legend>${words.sharing}</legend>
        ${visibilityField(form)} ${eventField(form)}
      </fieldset>
      <div class="actions submit-bar"><button class="button">${words.review}</button></div>
    </form>
  `,
});

const reviewedRow = ({
  line,
  address,
  title,
  description,
  days,
  outcome,
  problem,
}: ReviewedRow): Html =>
  html`<li>
    <span class="disc small"><span class="unseen">${words.line}</span>${line}</span>
    <div>
      <p class="title">${address}</p>
      ${title !== untitledSale(address) && html`<p class="small">${title}</p>`}
      <p class="small muted lines">${description}</p>
      ${days.map(day => html`<p class="small">${formatSpan([day])} · ${formatHours(day)}</p>`)}
      <p class="small ${TONES[outcome]}">${problem}</p>
    </div>
  </li>`;

const renderOutcomeSection = (rows: ReviewedRow[], outcome: ReviewedRow['outcome']): HtmlValue => {
  const sectionRows = rows.filter(row => row.outcome === outcome);
  return (
    sectionRows.length > 0 &&
    html`<section aria-labelledby="${outcome}">
      <h2 id="${outcome}">${words.outcomes[outcome]}</h2>
      <p class="small muted">${words.outcomeHints[outcome]}</p>
      <ul class="rows">
        ${sectionRows.map(reviewedRow)}
      </ul>
    </section>`
  );
};

/** The page carries the rows and the form itself, so that the server keeps nothing in between. */
export const reviewPage = (
  rows: ReviewedRow[],
  values: FormState['values'],
  { visibility }: Sharing,
): Page => {
  const count = rows.filter(becomesSale).length;
  const figures = OUTCOMES.map(
    outcome =>
      html`<div>
        <dt class="small muted">${words.outcomes[outcome]}</dt>
        <dd class="accent">${countOf(rows, outcome)}</dd>
      </div>`,
  );
  return {
    title: words.reviewTitle,
    body: html`
      <h1>${words.reviewTitle}</h1>
      <dl class="figures">${figures}</dl>
      ${notice(count === 0 && words.nothingNew)}
      <form method="post" action="/import" enctype="multipart/form-data">
        ${hidden(values)}
        <div>
          <p>${fields.visibility}: <strong>${fields.visibilities[visibility]}</strong></p>
          <button class="text-button" name="intent" value="change">${words.change}</button>
        </div>
        ${SECTION_ORDER.map(outcome => renderOutcomeSection(rows, outcome))}
        ${count > 0 &&
        html`<div class="actions submit-bar">
          <button class="button" name="intent" value="import">${words.confirm(count)}</button>
        </div>`}
      </form>
    `,
  };
};

export const importedPage = (rows: ReviewedRow[], signedIn: boolean): Page => {
  const drafts = countOf(rows, 'draft');
  const count = rows.filter(becomesSale).length;
  return messagePage(
    count ? words.doneTitle(count) : words.doneBefore,
    drafts ? words.doneWithDrafts(drafts) : words.done,
    html`<div class="tight">
      ${signedIn && html`<a class="button" href="/listings">${site.listings}</a>`}
      <a class="button outlined" href="/import">${words.another}</a>
    </div>`,
  );
};
