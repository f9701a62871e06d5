import { html, type User } from '@saturhaul/domain';
import { text } from '../text';
import { formError, hidden, input, type FormState } from '../ui/fields';
import { confirmPage, messagePage, openAppButton, type Page } from '../ui/page';

const { signIn, account } = text;

export const emailPage = (form: FormState): Page => ({
  title: signIn.title,
  width: 'narrow',
  body: html`
    <h1>${signIn.title}</h1>
    ${formError(form)}
    <p class="muted">${signIn.intro}</p>
    <form method="post" action="/sign-in">
      ${hidden({ next: form.values.next })}
      ${input(form, 'email', {
        label: signIn.email,
        type: 'email',
        autocomplete: 'email',
        required: true,
      })}
      <button class="button">${signIn.send}</button>
    </form>
  `,
});

export const codePage = (form: FormState): Page => {
  const { email = '', next = '' } = form.values;
  return {
    title: signIn.sentTitle,
    width: 'narrow',
    body: html`
      <h1>${signIn.sentTitle}</h1>
      ${formError(form)}
      <p class="muted">${signIn.sent(email)}</p>
      <form method="post" action="/sign-in/code">
        ${hidden({ email, next })}
        ${input(form, 'code', {
          label: signIn.code,
          inputmode: 'numeric',
          autocomplete: 'one-time-code',
          required: true,
        })}
        <button class="button">${signIn.title}</button>
      </form>
      <a class="button outlined" href="/sign-in?next=${encodeURIComponent(next)}"
        >${signIn.again}</a
      >
    `,
  };
};

/** Mail scanners open links, so the token is spent only by a button. */
export const renderLinkPage = (token: string, next?: string): Page => {
  const appPath = `/sign-in?token=${encodeURIComponent(token)}`;
  // `next` is set only if the link was requested on the website.
  const buttons = next
    ? html`<button class="button">${signIn.continueHere}</button> ${openAppButton(appPath)}`
    : html`${openAppButton(appPath, 'filled')}
        <button class="button outlined">${signIn.continueHere}</button>`;
  return messagePage(
    signIn.linkTitle,
    signIn.linkHint,
    html`<form class="tight" method="post" action="/sign-in/link">
      ${hidden({ token, next })} ${buttons}
    </form>`,
  );
};

export const accountPage = ({ email }: User): Page => ({
  title: account.title,
  width: 'narrow',
  body: html`
    <h1>${account.title}</h1>
    <p class="muted">${account.signedInAs(email)}</p>
    <form method="post" action="/sign-out">
      <button class="button outlined">${account.signOut}</button>
    </form>
    <a class="button danger" href="/account/delete">${account.delete}</a>
  `,
});

export const deleteAccountPage = confirmPage({
  title: account.deleteTitle,
  hint: account.deleteHint,
  confirm: account.confirm,
  keep: account.keep,
  back: '/account',
});
