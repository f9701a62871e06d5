import { simpleParser } from 'mailparser';
import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** Raw header lines by lower-case name. */
  headers: Record<string, string>;
  /** The web addresses in the text, in order. */
  links: string[];
}

export interface MailCatcher {
  /** The value for SMTP_URL. */
  url: string;
  port: number;
  /** Oldest first. */
  messages: CaughtMail[];
  /** The oldest mail to this address that no earlier call returned, waiting for it if need be. */
  next(to: string, timeoutMs?: number): Promise<CaughtMail>;
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** A real SMTP server on loopback that keeps what it receives in memory. */
export const startMailCatcher = async (wantedPort = 0): Promise<MailCatcher> => {
  const messages: CaughtMail[] = [];
  const returned = new WeakSet<CaughtMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address.toLowerCase());
      simpleParser(stream).then(({ from, subject = '', text = '', html, headerLines }) => {
        messages.push({
          to,
          from: from?.text ?? '',
          subject,
          text,
          html: html || '',
          headers: Object.fromEntries(headerLines.map(({ key, line }) => [key, line])),
          links: text.match(/https?:\/\/[^\s<>]+/g) ?? [],
        });
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  await once(smtp.listen(wantedPort, HOST), 'listening');
  // A sender that is killed mid-connection must not take the catcher down with it.
  smtp.on('error', () => {});
  const { port } = smtp.server.address() as AddressInfo;

  return {
    url: `smtp://${HOST}:${port}`,
    port,
    messages,
    async next(to, timeoutMs = 30_000) {
      const signal = AbortSignal.timeout(timeoutMs);
      for (;;) {
        const mail = messages.find(
          each => each.to.includes(to.toLowerCase()) && !returned.has(each),
        );
        if (mail) {
          returned.add(mail);
          return mail;
        }
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No mail reached ${to} within ${timeoutMs} ms.`);
        });
      }
    },
    close: () => new Promise(resolve => smtp.close(resolve)),
  };
};
