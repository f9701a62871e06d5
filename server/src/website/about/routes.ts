import { z } from 'zod';
import { serviceInfo } from '../../service/info';
import type { Routes } from '../../services';
import { text } from '../text';
import { sendPage } from '../ui/page';
import { landingPage, legalPage } from './pages';

export const aboutRoutes: Routes = async (app, { services: { settings } }) => {
  const { contactEmail } = serviceInfo(settings);

  app.get(
    '/',
    { schema: { querystring: z.object({ deleted: z.string().optional() }) } },
    ({ query }, reply) =>
      sendPage(reply, landingPage(settings, query.deleted && text.landing.accountDeleted)),
  );
  app.get('/terms', (_, reply) => sendPage(reply, legalPage(text.terms, contactEmail)));
  app.get('/privacy', (_, reply) => sendPage(reply, legalPage(text.privacy, contactEmail)));
};
