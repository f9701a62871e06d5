import {
  html,
  MAX_LENGTH,
  MAX_SALE_DAYS,
  thumbnailOf,
  type Html,
  type OwnSale,
} from '@saturhaul/domain';
import { text } from '../text';
import {
  choice,
  dayFields,
  eventField,
  formError,
  hidden,
  input,
  radio,
  select,
  textArea,
  visibilityField,
} from '../ui/fields';
import type { Page } from '../ui/page';
import { daysIn, type ListingForm } from './values';

const { listingForm: words, site } = text;

// Enter presses a form's first button, which would otherwise add or remove a day.
const saveOnEnter = html`<button class="unseen" tabindex="-1" aria-hidden="true"></button>`;

/** Sends the form to be changed rather than saved, and comes back to the section. */
const changeButton = (intent: string, section: string, label: string): Html =>
  html`<button
    class="text-button"
    name="intent"
    value="${intent}"
    formaction="#${section}"
    formnovalidate
  >
    ${label}
  </button>`;

const otherSave = (intent: string, label: string, hint: string): Html =>
  html`<div class="tight">
    <button class="button outlined" name="intent" value="${intent}">${label}</button>
    <p class="small muted">${hint}</p>
  </div>`;

const pinSection = (form: ListingForm, isDraft: boolean): Html => {
  const { values, errors, suggestion } = form;
  const unplaced = isDraft || errors.address === words.unplaced;
  return html`<details class="card" ${(unplaced || values.lat || values.lng) && 'open'}>
    <summary>${words.pin}</summary>
    <div class="stack">
      <p class="small muted">${words.pinHint}</p>
      <button
        class="button outlined"
        type="button"
        hidden
        data-locate="${words.locating}"
        data-found="${words.located}"
        data-imprecise="${words.impreciseLocation}"
        data-failed="${words.notLocated}"
      >
        ${words.locate}
      </button>
      <div class="tight">
        <div class="fields">
          ${input(form, 'lat', { label: words.lat })} ${input(form, 'lng', { label: words.lng })}
        </div>
        <output class="small" name="located"></output>
      </div>
      ${suggestion &&
      otherSave('saveWithEarlierPin', words.useEarlierPin, words.earlierPin(suggestion))}
      ${unplaced && otherSave('saveDraft', words.draft, words.draftHint)}
    </div>
  </details>`;
};

const daysSection = (form: ListingForm): Html => {
  const days = daysIn(form.values).map(
    (_, index, all) => html`<div class="tight" role="group" aria-label="${words.day(index + 1)}">
      ${dayFields(form, `days.${index}.`)}
      ${all.length > 1 && changeButton(`removeDay.${index}`, 'days', words.removeDay(index + 1))}
    </div>`,
  );
  return html`<fieldset id="days">
    <legend>${words.days}</legend>
    ${days}
    ${form.errors.days &&
    html`<p class="small error" role="alert" tabindex="-1" autofocus>${form.errors.days}</p>`}
    ${days.length < MAX_SALE_DAYS && changeButton('addDay', 'days', words.addDay)}
  </fieldset>`;
};

const chosenPhotos = ({ photos, values }: ListingForm): Html => {
  const chosen = (name: string) => photos.find(photo => photo === values[name]);
  const marks = {
    values: { cover: chosen('cover') ?? photos[0], street: chosen('street') },
    errors: {},
  };
  const items = photos.map(
    (photo, index) => html`<div role="group" aria-label="${words.photo(index + 1)}">
      <img src="${thumbnailOf(photo)}" alt="" />
      ${hidden({ photo })} ${radio(marks, 'cover', photo, words.cover)}
      ${radio(marks, 'street', photo, words.street)}
      ${choice(words.remove, { type: 'checkbox', name: 'remove', value: photo })}
    </div>`,
  );
  return html`<div class="chosen-photos">${items}</div>
    ${radio(marks, 'street', '', words.noStreet)}`;
};

const photosSection = (form: ListingForm): Html =>
  html`<fieldset id="photos">
    <legend>${words.photos}</legend>
    ${form.photos.length > 0 && chosenPhotos(form)}
    ${input(form, 'photoUrls', {
      label: words.addPhotos,
      hint: words.photosHint(form.photos.length),
      type: 'file',
      accept: 'image/jpeg,image/png,image/webp',
      multiple: true,
      'data-presses': 'upload',
    })}
    ${changeButton('upload', 'photos', words.upload)}
  </fieldset>`;

export const listingFormPage = (form: ListingForm, before?: OwnSale): Page => {
  const title = before ? words.editTitle : words.newTitle;
  const choosesVisibility =
    before && (before.source === 'contributed' || before.visibility !== 'public');
  return {
    title,
    body: html`
      <h1>${title}</h1>
      ${formError(form)}
      <form
        method="post"
        action="/listings/${before?.id ?? 'new'}"
        enctype="multipart/form-data"
        data-unsaved="${form.unsaved ? 'yes' : 'no'}"
      >
        ${saveOnEnter} ${hidden({ id: form.values.id })}
        ${select(form, 'kind', words.kind, site.kinds)}
        ${input(form, 'title', { label: words.title, maxlength: MAX_LENGTH.title, required: true })}
        ${textArea(form, 'description', {
          label: words.description,
          hint: words.descriptionHint,
          rows: 5,
        })}
        ${input(form, 'address', {
          label: words.address,
          hint: words.addressHint,
          maxlength: MAX_LENGTH.address,
          required: true,
        })}
        ${pinSection(form, before?.status === 'draft')} ${daysSection(form)} ${photosSection(form)}
        ${eventField(form)} ${choosesVisibility && visibilityField(form)}
        <div class="actions submit-bar"><button class="button">${words.save}</button></div>
      </form>
    `,
  };
};
