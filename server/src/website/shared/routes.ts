import { GUEST, hasPin, idParamsSchema, idSchema } from '@saturhaul/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { viewerOf } from '../../auth/access';
import { notFound } from '../../errors';
import { requireEventPage } from '../../events/read';
import { loadSales, requireSale } from '../../sales/read';
import type { Routes } from '../../services';
import { readSharedRoute } from '../../sharing/read';
import { countTap, visitorOf } from '../../stats/count';
import { text } from '../text';
import { sendPage } from '../ui/page';
import { eventPage } from './eventPage';
import { renderRoutePage } from './routePage';
import { salePage } from './salePage';

const LINK = { schema: { params: z.object({ token: z.string() }) } };

/** Messengers fetch a link to preview it, which is no shopper's visit. */
const isPerson = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && !/bot\b|facebookexternalhit|whatsapp/i.test(headers['user-agent'] ?? '');

export const sharedRoutes: Routes = async (app, { services }) => {
  app.get('/s/:token', LINK, async (request, reply) => {
    const { token } = request.params;
    const id = idSchema.safeParse(token).data;
    // A sale's token is its UUID. Any other token is a route's.
    if (!id) {
      const route = await readSharedRoute(services, viewerOf(request), token);
      return sendPage(reply, renderRoutePage(services.settings, route, token));
    }
    const sale = await requireSale(services, viewerOf(request), id);
    if (isPerson(request)) {
      await countTap(services, sale, 'view', visitorOf(request));
    }
    const isOwn = sale.ownerId === request.session?.user.id;
    const isHidden = isOwn && !(await loadSales(services, GUEST, [id])).has(id);
    return sendPage(reply, salePage(services.settings, sale, { isOwn, isHidden }));
  });

  app.get('/directions/:id', { schema: { params: idParamsSchema } }, async (request, reply) => {
    const sale = await requireSale(services, viewerOf(request), request.params.id);
    if (isPerson(request)) {
      await countTap(services, sale, 'directions', visitorOf(request));
    }
    return reply.redirect(
      hasPin(sale)
        ? `https://www.google.com/maps/dir/?api=1&destination=${sale.lat},${sale.lng}`
        : `/s/${sale.id}`,
    );
  });

  app.get('/e/:token', LINK, async (request, reply) => {
    const id = idSchema.safeParse(request.params.token).data;
    if (!id) {
      throw notFound(text.shared.brokenLink);
    }
    const event = await requireEventPage(services, viewerOf(request), id);
    return sendPage(reply, eventPage(services.settings, event));
  });
};
