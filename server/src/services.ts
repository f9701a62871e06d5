import type { FastifyBaseLogger } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Clock } from './clock';
import type { Database } from './db/tables';
import type { Jobs } from './jobs/jobs';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

export interface Services {
  settings: Settings;
  clock: Clock;
  db: Database;
  mailer: Mailer;
  jobs: Jobs;
  log: FastifyBaseLogger;
}

/** A feature's calls and timed work. */
export type Routes = FastifyPluginAsyncZod<{ services: Services }>;

/** Runs the work with services whose `db` is a transaction. Inside one already, it joins that one. */
export const inTransaction = <Result>(
  services: Services,
  work: (services: Services) => Promise<Result>,
): Promise<Result> =>
  services.db.isTransaction
    ? work(services)
    : services.db.transaction().execute(db => work({ ...services, db }));
