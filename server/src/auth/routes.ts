import {
  emailLinkRequestSchema,
  HOUR_MS,
  sessionRequestSchema,
  sessionSchema,
} from '@saturhaul/domain';
import { invalid } from '../errors';
import type { Routes } from '../services';
import { requireSession, SIGNED_IN } from './access';
import { forgetOldLinks, sendSignInLink } from './emailLinks';
import { openSession } from './openSession';
import { endSession } from './sessions';

const perHour = (max: number) => ({ rateLimit: { max, timeWindow: HOUR_MS } });

export const authRoutes: Routes = async (app, { services }) => {
  services.jobs.schedule('forget-sign-ins', '7 * * * *', () => forgetOldLinks(services));

  app.post(
    '/auth/email-link',
    { config: perHour(1000), schema: { body: emailLinkRequestSchema } },
    async (request, reply) => {
      await sendSignInLink(services, request.body.email);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/session',
    {
      config: perHour(3000),
      schema: { body: sessionRequestSchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => {
      if ('idToken' in body) {
        throw invalid('idToken', 'This server has no identity provider. Sign in by e-mail.');
      }
      return openSession(services, body);
    },
  );

  app.delete('/auth/session', { schema: SIGNED_IN }, async (request, reply) => {
    await endSession(services, requireSession(request).id);
    return reply.status(204).send();
  });
};
