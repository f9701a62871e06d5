import { idParamsSchema, saleTapSchema } from '@saturhaul/domain';
import { viewerOf } from '../auth/access';
import { requireSale } from '../sales/read';
import type { Routes } from '../services';
import { countTap, visitorOf } from './count';

export const statsRoutes: Routes = async (app, { services }) => {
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
