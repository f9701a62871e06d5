import {
  emailLinkRequestSchema,
  HOUR_MS,
  sessionRequestSchema,
  sessionSchema,
} from '@saturhaul/domain';
import { z } from 'zod';
import { invalid } from '../errors';
import { serviceInfo } from '../service/info';
import type { Routes } from '../services';
import { requireSession, SIGNED_IN } from './access';
import { forgetOldLinks, sendSignInLink } from './emailLinks';
import { idTokenVerifier } from './idTokens';
import { openSession } from './openSession';
import { forgetOldNonces, issueNonce, openProviderSession } from './providerSignIn';
import { endSession } from './sessions';

const perHour = (max: number) => ({ rateLimit: { max, timeWindow: HOUR_MS } });

export const authRoutes: Routes = async (app, { services }) => {
  const { provider } = serviceInfo(services.settings);
  const verifyIdToken = provider && idTokenVerifier(provider, services.clock);

  services.jobs.schedule('forget-sign-ins', '7 * * * *', () =>
    Promise.all([forgetOldLinks(services), forgetOldNonces(services)]),
  );

  app.post(
    '/auth/nonce',
    { config: perHour(3000), schema: { response: { 200: z.object({ nonce: z.string() }) } } },
    async () => ({ nonce: await issueNonce(services) }),
  );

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
      if (!('idToken' in body)) {
        return openSession(services, body);
      }
      if (!verifyIdToken) {
        throw invalid('idToken', 'This server has no identity provider. Sign in by e-mail.');
      }
      return openProviderSession(services, await verifyIdToken(body.idToken));
    },
  );

  app.delete('/auth/session', { schema: SIGNED_IN }, async (request, reply) => {
    await endSession(services, requireSession(request).id);
    return reply.status(204).send();
  });
};
