import { html } from '@saturhaul/domain';
import type { Mail } from '../mail/mailer';

interface SignInDetails {
  link: string;
  code: string;
  minutes: number;
}

const PAGE_STYLE = 'font: 16px/1.5 Roboto, Arial, sans-serif; color: #2a2a2a; max-width: 440px';
const BUTTON_STYLE =
  'display: inline-block; padding: 14px 32px; border-radius: 26px; background: #2a2a2a; ' +
  'color: #fff; font-weight: 600; text-decoration: none';

export const signInMail = (to: string, { link, code, minutes }: SignInDetails): Mail => {
  const terms = `Either works once, for ${minutes} minutes. If you didn't ask to sign in, ignore this e-mail.`;
  return {
    to,
    subject: 'Sign in to Saturhaul',
    text: `Your Saturhaul code is ${code}\n\nType it, or open this link to sign in:\n${link}\n\n${terms}\n`,
    html: html`<div style="${PAGE_STYLE}">
      <p>Your Saturhaul code is</p>
      <p style="font-size: 32px; font-weight: 700; letter-spacing: 4px; margin: 0">${code}</p>
      <p>Type it, or sign in with one tap:</p>
      <p><a href="${link}" style="${BUTTON_STYLE}">Sign in to Saturhaul</a></p>
      <p style="color: #666; font-size: 13px">${terms}</p>
    </div>`,
  };
};
