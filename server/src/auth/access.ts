import { GUEST, type User, type Viewer } from '@saturhaul/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { premiumRequired, unauthorized } from '../errors';
import type { Services } from '../services';
import { findSession, type ActiveSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    session: ActiveSession | null;
  }
  interface FastifyContextConfig {
    /** The route takes bearer tokens other than a session's, and refuses callers itself. */
    checksOwnToken?: boolean;
  }
}

/** Part of a route's schema. Guests get a 401 before their body is read, and OpenAPI says so. */
export const SIGNED_IN = { security: [{ bearer: [] }] };

export const bearerToken = ({ headers }: FastifyRequest): string | undefined =>
  headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export const requireSession = ({ session }: FastifyRequest): ActiveSession => {
  if (!session) {
    throw unauthorized();
  }
  return session;
};

export const requireUser = (request: FastifyRequest): User => requireSession(request).user;

export const requirePremium = (request: FastifyRequest, message?: string): User => {
  const user = requireUser(request);
  if (!user.premium) {
    throw premiumRequired(message);
  }
  return user;
};

export const asViewer = ({ id, premium }: User): Viewer => ({ userId: id, premium });

export const viewerOf = ({ session }: FastifyRequest): Viewer =>
  session ? asViewer(session.user) : GUEST;

export const addBearerAuth = (app: FastifyInstance, services: Services): void => {
  app.decorateRequest('session', null);

  app.addHook('onRequest', async request => {
    const token = bearerToken(request);
    request.session = token ? await findSession(services, token) : null;
  });

  // A later hook, so that refused calls count against the rate limit too.
  app.addHook('preParsing', async request => {
    const { config, schema } = request.routeOptions;
    if (request.session || config.checksOwnToken) {
      return;
    }
    if (bearerToken(request)) {
      throw unauthorized('Your sign-in has ended. Sign in again.');
    }
    if (schema?.security) {
      throw unauthorized();
    }
  });
};
