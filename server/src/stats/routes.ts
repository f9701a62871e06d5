import { idParamsSchema, listingStatSchema, saleTapSchema } from '@saturhaul/domain';
import { z } from 'zod';
import { requirePremium, requireUser, SIGNED_IN, viewerOf } from '../auth/access';
import { requireOwnSale, requireSale } from '../sales/read';
import type { Routes } from '../services';
import { countTap, forgetOldTaps, visitorOf } from './count';
import { readStats } from './read';

export const statsRoutes: Routes = async (app, { services }) => {
  services.jobs.schedule('forget-taps', '27 3 * * *', () => forgetOldTaps(services));

  app.get(
    '/sales/:id/stats',
    {
      schema: {
        ...SIGNED_IN,
        params: idParamsSchema,
        response: { 200: z.object({ stats: z.array(listingStatSchema) }) },
      },
    },
    async request => {
      const sale = await requireOwnSale(services, requireUser(request).id, request.params.id);
      requirePremium(request, 'Listing Analytics needs Premium.');
      return { stats: await readStats(services, sale) };
    },
  );

  app.post(
    '/sales/:id/taps',
    { schema: { params: idParamsSchema, body: saleTapSchema } },
    async (request, reply) => {
      const sale = await requireSale(services, viewerOf(request), request.params.id);
      await countTap(services, sale, request.body.kind, visitorOf(request));
      return reply.status(204).send();
    },
  );
};
