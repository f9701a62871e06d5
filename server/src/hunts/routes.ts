import {
  dateSchema,
  heatmapSchema,
  HISTORY_LISTS,
  historyPageSchema,
  huntListSchema,
  huntSegmentSchema,
  idParamsSchema,
  numberFromText,
} from '@saturhaul/domain';
import { z } from 'zod';
import { requirePremium, requireUser, SIGNED_IN } from '../auth/access';
import type { Routes } from '../services';
import { readHistory } from './history';
import { listHunts, readHeatmap } from './read';
import { saveSegment } from './segments';

export const huntsRoutes: Routes = async (app, { services }) => {
  app.get(
    '/hunts',
    { schema: { ...SIGNED_IN, response: { 200: huntListSchema } } },
    async request => ({ hunts: await listHunts(services, requireUser(request)) }),
  );

  app.put(
    '/hunts/:date/segments/:id',
    {
      schema: {
        ...SIGNED_IN,
        params: idParamsSchema.extend({ date: dateSchema }),
        body: huntSegmentSchema,
      },
    },
    async (request, reply) => {
      const userId = requireUser(request).id;
      await saveSegment(services, { ...request.params, userId }, request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/hunts/heatmap',
    { schema: { ...SIGNED_IN, response: { 200: heatmapSchema } } },
    request => readHeatmap(services, requirePremium(request, 'The heatmap needs Premium.')),
  );

  app.get(
    '/history/:list',
    {
      schema: {
        ...SIGNED_IN,
        params: z.object({ list: z.enum(HISTORY_LISTS) }),
        querystring: z.object({ offset: numberFromText(z.int().nonnegative()).default(0) }),
        response: { 200: historyPageSchema },
      },
    },
    request => {
      const user = requirePremium(request, 'History needs Premium.');
      return readHistory(services, user, request.params.list, request.query.offset);
    },
  );
};
