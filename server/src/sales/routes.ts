import {
  idParamsSchema,
  newSaleSchema,
  ownSaleSchema,
  saleChangeSchema,
  saleSchema,
  saleSearchSchema,
  searchResultSchema,
} from '@saturhaul/domain';
import { z } from 'zod';
import { requireUser, SIGNED_IN, viewerOf } from '../auth/access';
import { notFound } from '../errors';
import { UNCHECKED_ANSWER } from '../http/validation';
import type { Routes } from '../services';
import { createSale } from './create';
import { listOwnSales, requireSale } from './read';
import { deleteSale } from './remove';
import { searchSales } from './search';
import { findStreetView } from './streetView';
import { updateSale } from './update';

export const salesRoutes: Routes = async (app, { services }) => {
  app.get(
    '/sales',
    {
      ...UNCHECKED_ANSWER,
      schema: { querystring: saleSearchSchema, response: { 200: searchResultSchema } },
    },
    request => searchSales(services, viewerOf(request), request.query),
  );

  app.get(
    '/me/sales',
    {
      ...UNCHECKED_ANSWER,
      schema: { ...SIGNED_IN, response: { 200: z.object({ sales: z.array(ownSaleSchema) }) } },
    },
    async request => ({ sales: await listOwnSales(services, requireUser(request).id) }),
  );

  app.get(
    '/sales/:id',
    { schema: { params: idParamsSchema, response: { 200: z.union([ownSaleSchema, saleSchema]) } } },
    request => requireSale(services, viewerOf(request), request.params.id),
  );

  app.get(
    '/sales/:id/streetview',
    {
      schema: {
        params: idParamsSchema,
        description: 'Redirects to the photo, or gives `{url}` when JSON is asked for first.',
      },
    },
    async (request, reply) => {
      const url = await findStreetView(services, viewerOf(request), request.params.id);
      if (!url) {
        throw notFound('Nobody has added a view from the street yet.');
      }
      return request.headers.accept?.startsWith('application/json') ? { url } : reply.redirect(url);
    },
  );

  app.post(
    '/sales',
    { schema: { ...SIGNED_IN, body: newSaleSchema, response: { 200: ownSaleSchema } } },
    request => createSale(services, requireUser(request).id, request.body),
  );

  app.patch(
    '/sales/:id',
    {
      schema: {
        ...SIGNED_IN,
        params: idParamsSchema,
        body: saleChangeSchema,
        response: { 200: ownSaleSchema },
      },
    },
    request => updateSale(services, requireUser(request).id, request.params.id, request.body),
  );

  app.delete(
    '/sales/:id',
    { schema: { ...SIGNED_IN, params: idParamsSchema } },
    async (request, reply) => {
      await deleteSale(services, requireUser(request).id, request.params.id);
      return reply.status(204).send();
    },
  );
};
