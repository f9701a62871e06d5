import escapeHtml from 'escape-html';

/** Markup that is safe to place in a page. Construct it directly only from the project's own text. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

const render = (value: HtmlValue): string => {
  if (value instanceof Html) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(render).join('');
  }
  return value === false ? '' : escapeHtml(String(value ?? ''));
};

/** A template tag that escapes every value, so that users' text stays text in pages and PDFs. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Html(strings.reduce((markup, next, index) => markup + render(values[index - 1]) + next));
