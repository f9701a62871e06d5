import type { FastifyInstance } from 'fastify';
import type { Clock } from './clock';
import { openDatabase } from './db/connect';
import { migrate } from './db/migrate';
import { features } from './features';
import { createApp, registerPlugins } from './http/app';
import { createJobs } from './jobs/jobs';
import { createMailer } from './mail/mailer';
import type { Services } from './services';
import type { Settings } from './settings';

export interface Server {
  app: FastifyInstance;
  services: Services;
  /** Starts the timed work and serves. Resolves to the address it listens on. */
  listen(): Promise<string>;
  /** Finishes the calls and jobs under way, then lets go of everything. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server, which does nothing until it listens. */
export const createServer = async (settings: Settings, clock: Clock): Promise<Server> => {
  const app = createApp(settings, clock);
  const db = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  const jobs = createJobs(settings.DATABASE_URL, db, app.log);
  const mailer = createMailer(settings);
  const services: Services = { settings, clock, db, mailer, jobs, log: app.log };

  const close = async (): Promise<void> => {
    // Otherwise a connection with a request in flight delays the exit by its whole idle timeout.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), jobs.stop()]);
    await db.destroy();
  };

  try {
    await migrate(db);
    await registerPlugins(app, services);
    for (const routes of features) {
      await app.register(routes, { services });
    }
  } catch (error) {
    await close();
    throw error;
  }

  const listen = async (): Promise<string> => {
    await jobs.start();
    return app.listen({ host: settings.HOST, port: settings.PORT });
  };
  return { app, services, listen, close };
};
