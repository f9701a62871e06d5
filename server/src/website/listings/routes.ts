import { randomUUID } from 'node:crypto';
import { idParamsSchema, idSchema, saleChangeSchema, type OwnSale } from '@saturhaul/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { requireUser, SIGNED_IN } from '../../auth/access';
import { createSale } from '../../sales/create';
import { listOwnSales, requireOwnSale } from '../../sales/read';
import { deleteSale } from '../../sales/remove';
import { updateSale } from '../../sales/update';
import type { Routes } from '../../services';
import { refuseForm } from '../refuse';
import { text } from '../text';
import { sendPage } from '../ui/page';
import { checkListingForm } from './checkForm';
import { listingFormPage } from './formPage';
import { deleteSalePage, listPage, savedNotice } from './listPage';
import { readListingForm } from './readForm';
import { printableSign } from './sign';
import { emptyForm, formOf, applyDayIntent, type ListingForm } from './values';

const ONE_SALE = { schema: { params: idParamsSchema } };
const FIELDS = ['title', 'description', 'address', 'days', 'photoUrls', 'eventId'];

const listQuerySchema = z.object({
  page: z.coerce.number().int().positive().catch(1),
  saved: z.string().optional(),
  deleted: z.string().optional(),
});

export const listingRoutes: Routes = async (app, { services }) => {
  const { settings, clock } = services;

  const ownSale = (request: FastifyRequest & { params: { id: string } }): Promise<OwnSale> =>
    requireOwnSale(services, requireUser(request).id, request.params.id);

  const submit = async (
    request: FastifyRequest,
    reply: FastifyReply,
    before?: OwnSale,
  ): Promise<FastifyReply> => {
    const { id: userId } = requireUser(request);
    const form = await readListingForm(services, request);
    const showAgain = (change: Partial<ListingForm>) =>
      sendPage(reply, listingFormPage({ ...form, ...change }, before));

    const { intent = 'save' } = form.values;
    if (!intent.startsWith('save')) {
      return showAgain({ values: applyDayIntent(form.values) });
    }
    try {
      const sale = await checkListingForm(services, form, before);
      if ('errors' in sale) {
        reply.status(400);
        return showAgain(sale);
      }
      const saved = await (before
        ? updateSale(services, userId, before.id, saleChangeSchema.parse(sale))
        : createSale(services, userId, sale));
      return reply.redirect(`/listings?saved=${saved.id}`, 303);
    } catch (error) {
      return showAgain({ errors: refuseForm(reply, error, FIELDS) });
    }
  };

  app.get('/listings', { schema: { querystring: listQuerySchema } }, async (request, reply) => {
    const { page, saved, deleted } = request.query;
    const sales = await listOwnSales(services, requireUser(request).id);
    const savedSale = sales.find(({ id }) => id === saved);
    const news = savedSale ? savedNotice(savedSale, clock.now()) : deleted && text.listings.deleted;
    return sendPage(reply, listPage(sales, page, news));
  });

  // The form brings its own id, so that sending it twice makes one sale.
  app.get(
    '/listings/new',
    { schema: { ...SIGNED_IN, querystring: z.object({ event: idSchema.optional() }) } },
    ({ query }, reply) =>
      sendPage(reply, listingFormPage(emptyForm(settings, randomUUID(), query.event))),
  );
  app.post('/listings/new', (request, reply) => submit(request, reply));

  app.get('/listings/:id', ONE_SALE, async (request, reply) => {
    const sale = await ownSale(request);
    return sendPage(reply, listingFormPage(formOf(settings, sale), sale));
  });
  app.post('/listings/:id', ONE_SALE, async (request, reply) =>
    submit(request, reply, await ownSale(request)),
  );

  app.get('/listings/:id/sign', ONE_SALE, async (request, reply) => {
    const sign = await printableSign(settings, await ownSale(request));
    return reply.type('text/html; charset=utf-8').send(sign);
  });

  app.get('/listings/:id/delete', ONE_SALE, async (request, reply) =>
    sendPage(reply, deleteSalePage(await ownSale(request))),
  );
  app.post('/listings/:id/delete', ONE_SALE, async (request, reply) => {
    await deleteSale(services, requireUser(request).id, request.params.id);
    return reply.redirect('/listings?deleted=sale', 303);
  });
};
