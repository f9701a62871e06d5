import type { Phone, World } from './support';

const exactly = (name: string | RegExp) => ({ name, exact: true });

export const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', exactly(name));
export const radio = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('radio', exactly(name));
export const sheet = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('dialog', exactly(name));
export const text = ({ page }: Phone, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });
export const locked = (label: string) => `${label}, locked, needs Premium`;

export const tap = async (phone: Phone, ...names: (string | RegExp)[]) => {
  for (const name of names) {
    await button(phone, name).click();
  }
};

export const openTab = ({ page }: Phone, name: string) =>
  page.getByRole('tab', exactly(name)).click();

export const openSettings = async (phone: Phone) => {
  await openTab(phone, 'You');
  await tap(phone, 'Settings');
};

/** On the Sign in screen, asks for the mail and gives its link and code. */
export const requestSignInMail = async (phone: Phone, backend: World, email: string) => {
  await phone.page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await tap(phone, 'Send sign-in link');
  const mail = await backend.mail.next(email);
  return {
    link: mail.links[0],
    code: /\b\d{3} ?\d{3}\b/.exec(mail.text.replace(mail.links[0], ''))![0],
  };
};

export const signInByLink = async (phone: Phone, backend: World, email: string) =>
  phone.openLink((await requestSignInMail(phone, backend, email)).link);
