import type { FastifyBaseLogger } from 'fastify';
import PgBoss from 'pg-boss';
import { lockUntilCommit } from '../db/lock';
import type { Database } from '../db/tables';

type Work = () => Promise<unknown>;

export interface Jobs {
  /** Has one of the server's processes do the work at each time that the cron line names, in UTC. */
  schedule(name: string, cron: string, work: Work): void;
  /** Does the named work now, in this process. */
  run(name: string): Promise<void>;
}

interface JobRunner extends Jobs {
  start(): Promise<void>;
  stop(): Promise<void>;
}

const POLLING_INTERVAL_SECONDS = 10;

export const createJobs = (url: string, db: Database, log: FastifyBaseLogger): JobRunner => {
  const scheduled = new Map<string, { cron: string; work: Work }>();
  const boss = new PgBoss({ connectionString: url, max: 1 });
  boss.on('error', err => log.warn({ err }, 'the job queue failed'));

  const run = async (name: string): Promise<void> => {
    const job = scheduled.get(name);
    if (!job) {
      throw new Error(`No job is named ${name}.`);
    }
    await job.work();
  };

  return {
    schedule: (name, cron, work) => {
      scheduled.set(name, { cron, work });
    },
    run,
    start: () =>
      db.transaction().execute(async transaction => {
        // Processes that create the same queues at the same time deadlock.
        await lockUntilCommit(transaction, 'jobs');
        await boss.start();
        for (const [name, { cron }] of scheduled) {
          await boss.createQueue(name, { name, policy: 'short' });
          await boss.schedule(name, cron);
          await boss.work(name, { pollingIntervalSeconds: POLLING_INTERVAL_SECONDS }, () =>
            // The next scheduled run is the retry.
            run(name).catch(err => log.error({ err, job: name }, 'a job failed')),
          );
        }
      }),
    stop: () => boss.stop(),
  };
};
