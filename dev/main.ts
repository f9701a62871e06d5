import { createDatabase, systemClock } from '@saturhaul/server';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { isDatabaseOutage } from '../server/src/db/outage';
import { panelRoutes, resubscribeLogins } from './panelRoutes';
import { fromRoot } from './paths';
import { startStack, type Stack } from './stack';
import { clearTown, settleTown } from './town/town';
import { watchWeb } from './webBuild';

const DEFAULT_PORT = 5173;
const CLOSE_WITHIN_MS = 3000;
const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/saturhaul_dev';
const PHOTO_DIR = process.env.PHOTO_DIR || fromRoot('data/photos');

const fail = (message: string): never => {
  console.error(message);
  process.exit(1);
};

let stack: Stack | undefined;
let closing: Promise<void> | undefined;
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, async () => {
    // A town that is still loading would hold up the database's closing.
    await (closing ??= Promise.race([stack?.close(), setTimeout(CLOSE_WITHIN_MS)]));
    process.exit();
  });
}

try {
  const { empty } = parseArgs({ options: { empty: { type: 'boolean' } } }).values;
  await createDatabase(DATABASE_URL).catch(error =>
    fail(
      isDatabaseOutage(error)
        ? "Saturhaul can't reach PostgreSQL. Start it, or set DATABASE_URL to its address."
        : `Saturhaul can't use the PostgreSQL at DATABASE_URL: ${error.message}`,
    ),
  );

  console.log('Starting Saturhaul. The first run builds the app and takes a little longer.');
  const currentBuild = watchWeb();
  const startOn = (port: number): Promise<Stack> =>
    startStack({
      port,
      clock: systemClock,
      dataDir: fromRoot('data'),
      env: { DATABASE_URL, PHOTO_DIR },
      runsTimedWork: true,
      toolRoutes: panelRoutes(currentBuild),
    });
  const prepare = async (): Promise<string> => {
    stack = await startOn(Number(process.env.PORT || DEFAULT_PORT)).catch<Stack>(error =>
      error.code === 'EADDRINUSE' && !process.env.PORT ? startOn(0) : Promise.reject(error),
    );
    if (empty) {
      await clearTown(stack.services);
    } else if (!(await settleTown(stack.services))) {
      console.log('The sample town is left out, since the database already holds other data.');
    }
    await resubscribeLogins(stack);
    return stack.url;
  };

  const [url] = await Promise.all([prepare(), currentBuild()]);
  console.log(`Open ${url}/dev/`);
} catch (error) {
  await closing;
  await stack?.close();
  fail(`Saturhaul can't start. ${(error as Error).message}`);
}
