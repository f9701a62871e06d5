import type { Html } from '@saturhaul/domain';
import { createTransport } from 'nodemailer';
import { ApiError } from '../errors';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: Html;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves once the SMTP server has taken the mail. Otherwise rejects with a 503. */
  send(mail: Mail): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export const createMailer = ({ SMTP_URL, MAIL_FROM }: Settings): Mailer => {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    send: async mail => {
      try {
        await transport.sendMail({ ...mail, from: MAIL_FROM, html: mail.html?.markup });
      } catch (error) {
        const message = "We couldn't send the e-mail. Check the address and try again in a minute.";
        throw new ApiError(503, 'mail_unavailable', message).causedBy(error);
      }
    },
  };
};
