import { dwellPingSchema, HOUR_MS } from '@saturhaul/domain';
import { requireSession, SIGNED_IN } from '../auth/access';
import type { Routes } from '../services';
import { recordPing, sweepPings } from './pings';

export const unlistedRoutes: Routes = async (app, { services }) => {
  // Every time zone's midnight falls on a quarter hour.
  services.jobs.schedule('sweep-dwell-pings', '*/15 * * * *', () => sweepPings(services));

  app.post(
    '/dwell',
    {
      config: { rateLimit: { max: 600, timeWindow: HOUR_MS } },
      schema: { ...SIGNED_IN, body: dwellPingSchema },
    },
    async (request, reply) => {
      await recordPing(services, requireSession(request).id, request.body);
      // The answer is the same whatever came of the ping, so it tells nothing of other people's.
      return reply.status(204).send();
    },
  );
};
