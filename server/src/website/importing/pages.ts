import { html, type Html } from '@saturhaul/domain';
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
      <p class="small ${TONES[outcome]}">${problem ?? words.placed}</p>
    </div>
  </li>`;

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
      ${notice(count ? words.reviewHint : words.nothingNew)}
      <p>${fields.visibility}: <strong>${fields.visibilities[visibility]}</strong></p>
      <form method="post" action="/import" enctype="multipart/form-data">
        ${hidden(values)}
        <button class="text-button" name="intent" value="change">${words.change}</button>
        <ul class="rows">
          ${rows.map(reviewedRow)}
        </ul>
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
