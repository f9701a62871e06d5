import {
  eventChangeSchema,
  eventListSchema,
  eventPageSchema,
  eventSchema,
  eventSearchSchema,
  idParamsSchema,
  idSchema,
  newEventSchema,
} from '@saturhaul/domain';
import { requireUser, SIGNED_IN, viewerOf } from '../auth/access';
import { UNCHECKED_ANSWER } from '../http/validation';
import type { Routes } from '../services';
import { listOwnEvents, requireEventPage, searchEvents } from './read';
import { removeMember } from './removeMember';
import { deleteEvent, saveEvent, updateEvent } from './write';

export const eventsRoutes: Routes = async (app, { services }) => {
  app.get(
    '/events',
    { schema: { querystring: eventSearchSchema, response: { 200: eventListSchema } } },
    async request => ({ events: await searchEvents(services, viewerOf(request), request.query) }),
  );

  app.get(
    '/me/events',
    { schema: { ...SIGNED_IN, response: { 200: eventListSchema } } },
    async request => ({ events: await listOwnEvents(services, requireUser(request).id) }),
  );

  app.get(
    '/events/:id',
    { ...UNCHECKED_ANSWER, schema: { params: idParamsSchema, response: { 200: eventPageSchema } } },
    request => requireEventPage(services, viewerOf(request), request.params.id),
  );

  app.post(
    '/events',
    { schema: { ...SIGNED_IN, body: newEventSchema, response: { 200: eventSchema } } },
    request => saveEvent(services, requireUser(request).id, request.body),
  );

  app.patch(
    '/events/:id',
    {
      schema: {
        ...SIGNED_IN,
        params: idParamsSchema,
        body: eventChangeSchema,
        response: { 200: eventSchema },
      },
    },
    request => updateEvent(services, requireUser(request).id, request.params.id, request.body),
  );

  app.delete(
    '/events/:id',
    { schema: { ...SIGNED_IN, params: idParamsSchema } },
    async (request, reply) => {
      await deleteEvent(services, requireUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/events/:id/sales/:saleId',
    { schema: { ...SIGNED_IN, params: idParamsSchema.extend({ saleId: idSchema }) } },
    async (request, reply) => {
      const { id, saleId } = request.params;
      await removeMember(services, requireUser(request).id, id, saleId);
      return reply.status(204).send();
    },
  );
};
