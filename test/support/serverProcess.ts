import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { addDaysTo, dateIn } from '@saturhaul/domain';
import type { MailCatcher } from '../../dev/mail/catcher';
import { apiClient } from './client';

/** A date that free searches in Chicago reach by the machine's clock, also if midnight passes. */
export const realTomorrow = () => addDaysTo(dateIn('America/Chicago', Date.now()), 1);

/** What `npm run server` runs, as a process of its own on loopback. `log` gathers all it prints. */
export const startServerProcess = async (env: Record<string, string>) => {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    cwd: new URL('../..', import.meta.url),
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://saturhaul.test',
      ...env,
      LOG_LEVEL: 'info',
    },
  });
  const exited = once(child, 'close');
  const log: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        log.push(line);
        const address = line.match(/Server listening at ([^"]+)/)?.[1];
        if (address) {
          resolve(address);
        }
      });
    }
    exited.then(() => reject(new Error(log.join('\n'))), reject);
  });

  return {
    url,
    log,
    guest: apiClient(url),
    /** Resolves to the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exited)[0];
    },
  };
};

/** Signs in as a person would, and gives the mail's token and the session. */
export const signInByMail = async (url: string, mail: MailCatcher, email: string) => {
  const guest = apiClient(url);
  await guest.ok('POST', '/auth/email-link', { email });
  const linkToken = new URL((await mail.next(email)).links[0]).searchParams.get('token');
  const { token, user } = await guest.ok('POST', '/auth/session', { token: linkToken });
  return { ...apiClient(url, token), token, user, linkToken };
};
