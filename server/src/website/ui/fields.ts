import { html, type Html, type HtmlValue } from '@saturhaul/domain';
import { text } from '../text';

/** What was typed into a form and what is wrong with it, by field name. */
export interface FormState {
  values: Record<string, string | undefined>;
  errors: Record<string, string | undefined>;
}

type Attributes = Record<string, string | number | boolean | undefined>;

interface Field extends Attributes {
  label: string;
  hint?: string;
}

const { fields: words } = text;

export const formError = ({ errors }: FormState): HtmlValue =>
  errors.form && html`<p class="notice error" role="alert">${errors.form}</p>`;

const attributes = (all: Attributes): HtmlValue =>
  Object.entries(all).map(([name, value]) =>
    value === true
      ? html` ${name}`
      : value !== false && value !== undefined && html` ${name}="${value}"`,
  );

const labelled = (
  { errors }: FormState,
  name: string,
  { label, hint, ...rest }: Field,
  control: (shared: HtmlValue) => Html,
): Html => {
  const note = errors[name] ?? hint;
  const state = {
    'aria-invalid': errors[name] && 'true',
    'aria-describedby': note && `${name}-note`,
  };
  return html`<div class="field">
    <label for="${name}">${label}</label>
    ${control(attributes({ id: name, name, ...state, ...rest }))}
    ${note &&
    html`<p id="${name}-note" class="small ${errors[name] ? 'error' : 'muted'}">${note}</p>`}
  </div>`;
};

export const input = (form: FormState, name: string, field: Field): Html =>
  labelled(form, name, { value: form.values[name], ...field }, shared => html`<input ${shared} />`);

export const textArea = (form: FormState, name: string, field: Field): Html => {
  const value = form.values[name];
  return labelled(form, name, field, shared => html`<textarea ${shared}>${value}</textarea>`);
};

export const select = (
  form: FormState,
  name: string,
  label: string,
  options: Record<string, string>,
): Html => {
  const items = Object.entries(options).map(
    ([value, shown]) =>
      html`<option ${attributes({ value, selected: value === form.values[name] })}>
        ${shown}
      </option>`,
  );
  return labelled(
    form,
    name,
    { label },
    shared =>
      html`<select ${shared}>
        ${items}
      </select>`,
  );
};

export const choice = (label: string, control: Attributes): Html =>
  html`<label class="choice"><input ${attributes(control)} />${label}</label>`;

export const radio = (form: FormState, name: string, value: string, label: string): Html =>
  choice(label, { type: 'radio', name, value, checked: (form.values[name] ?? '') === value });

export const hidden = (values: FormState['values']): HtmlValue =>
  Object.entries(values).map(
    ([name, value]) => value && html`<input type="hidden" name="${name}" value="${value}" />`,
  );

/** A date with its hours. The prefix tells one day's fields from another's. */
export const dayFields = (form: FormState, prefix = ''): Html =>
  html`<div class="fields">
    ${input(form, `${prefix}date`, { label: words.date, type: 'date', required: true })}
    ${input(form, `${prefix}start`, { label: words.start, type: 'time', required: true })}
    ${input(form, `${prefix}end`, { label: words.end, type: 'time', required: true })}
  </div>`;

export const visibilityField = (form: FormState): Html =>
  html`<fieldset class="field">
    <legend>${words.visibility}</legend>
    ${Object.entries(words.visibilities).map(([value, label]) =>
      radio(form, 'visibility', value, label),
    )}
  </fieldset>`;

export const eventField = (form: FormState): Html =>
  input(form, 'eventId', { label: words.event, hint: words.eventHint, inputmode: 'url' });
