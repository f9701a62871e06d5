import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { addDaysTo, dateIn } from '@saturhaul/domain';
import type { MailCatcher } from '../../dev/mail/catcher';
import { apiClient } from './client';

/** A date that free searches in Chicago reach by the machine's clock, also if midnight passes. */
export const realTomorrow = () => addDaysTo(dateIn('America/Chicago', Date.now()), 1);

const buildSpawnOptions = (env: Record<string, string>) => ({
  cwd: new URL('../..', import.meta.url),
  env: {
    ...process.env,
    HOST: '127.0.0.1',
    PORT: '0',
    PUBLIC_URL: 'https://saturhaul.test',
    ...env,
    // The default level logs the port.
    LOG_LEVEL: undefined,
  },
});

/** Resolves once `child` listens. `log` collects the lines of its stdout and stderr. */
const waitUntilListening = async (
  child: ChildProcessWithoutNullStreams,
  sendSignal: (signal: NodeJS.Signals) => void,
) => {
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
      sendSignal(signal);
      return (await exited)[0];
    },
  };
};

/** Runs the server's entry point as a direct child process on loopback. */
export const startServerProcess = (env: Record<string, string>) => {
  const args = ['--import', 'tsx', 'server/src/main.ts'];
  const child = spawn(process.execPath, args, buildSpawnOptions(env));
  return waitUntilListening(child, signal => child.kill(signal));
};

/** Runs `npm run server` in its own process group, because npm's shell forwards no signal. */
export const startNpmServer = (env: Record<string, string>) => {
  const child = spawn('npm', ['run', 'server'], { ...buildSpawnOptions(env), detached: true });
  return waitUntilListening(child, signal => process.kill(-child.pid!, signal));
};

/** Signs in as a person would, and gives the mail's token and the session. */
export const signInByMail = async (url: string, mail: MailCatcher, email: string) => {
  const guest = apiClient(url);
  await guest.ok('POST', '/auth/email-link', { email });
  const linkToken = new URL((await mail.next(email)).links[0]).searchParams.get('token');
  const { token, user } = await guest.ok('POST', '/auth/session', { token: linkToken });
  return { ...apiClient(url, token), token, user, linkToken };
};
