import { dateSchema, linkedRouteSchema, sharedRouteSchema } from '@saturhaul/domain';
import { z } from 'zod';
import { requireUser, SIGNED_IN, viewerOf } from '../auth/access';
import type { Routes } from '../services';
import { createRouteLink, revokeRouteLink } from './links';
import { readSharedRoute } from './read';

const dateParamsSchema = z.object({ date: dateSchema });

export const sharingRoutes: Routes = async (app, { services }) => {
  app.post(
    '/routes/:date/share',
    { schema: { ...SIGNED_IN, params: dateParamsSchema, response: { 200: linkedRouteSchema } } },
    request => createRouteLink(services, requireUser(request), request.params.date),
  );

  app.delete(
    '/routes/:date/share',
    { schema: { ...SIGNED_IN, params: dateParamsSchema } },
    async (request, reply) => {
      await revokeRouteLink(services, requireUser(request).id, request.params.date);
      return reply.status(204).send();
    },
  );

  app.get(
    '/shared-routes/:token',
    { schema: { params: z.object({ token: z.string() }), response: { 200: sharedRouteSchema } } },
    request => readSharedRoute(services, viewerOf(request), request.params.token),
  );
};
