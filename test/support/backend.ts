import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createServer, parseSettings } from '@saturhaul/server';
import { startMailCatcher } from '../../dev/mail/catcher';
import { createAccountHelpers } from './accounts';
import { controlledClock } from './clock';
import { createTestDatabase } from './database';

/** A database, mail catcher and photo folder of its own, and the settings that name them. */
export const createSurroundings = async () => {
  const database = await createTestDatabase();
  const mail = await startMailCatcher();
  const photoDir = await mkdtemp(join(tmpdir(), 'saturhaul-photos-'));
  return {
    database,
    mail,
    env: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '4',
      SECRET_KEY: 'a key that only tests use',
      SMTP_URL: mail.url,
      MAIL_FROM: 'Saturhaul <hello@saturhaul.test>',
      PHOTO_DIR: photoDir,
      LOG_LEVEL: 'error',
    },
    close: () => Promise.all([database.drop(), mail.close(), rm(photoDir, { recursive: true })]),
  };
};

interface BackendOptions {
  /** Environment variables, over the test's own. */
  settings?: Record<string, string>;
  /** Where the clock starts. */
  now?: number | string;
}

/** The real backend on loopback. Timed work runs only when asked, by `services.jobs.run(name)`. */
export const startBackend = async ({ settings, now }: BackendOptions = {}) => {
  const surroundings = await createSurroundings();
  const clock = controlledClock(now);
  // The port is taken first, because PUBLIC_URL has to name it.
  const http = createHttpServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  const start = async () =>
    createServer(parseSettings({ ...surroundings.env, PUBLIC_URL: url, ...settings }), clock);
  const server = await start().catch(async error => {
    http.close();
    await surroundings.close();
    throw error;
  });
  const { app, services } = server;
  await app.ready();
  http.on('request', app.routing);

  return {
    url,
    app,
    services,
    db: services.db,
    clock,
    mail: surroundings.mail,
    ...createAccountHelpers(services, url),
    async close() {
      http.close().closeAllConnections();
      await server.close();
      await surroundings.close();
    },
  };
};

export type Backend = Awaited<ReturnType<typeof startBackend>>;
export type Account = Awaited<ReturnType<Backend['signIn']>>;
