import cookie from '@fastify/cookie';
import { DAY_MS } from '@saturhaul/domain';
import type { FastifyInstance } from 'fastify';
import { findSession } from '../auth/sessions';
import { forbidden } from '../errors';
import type { Services } from '../services';
import { text } from './text';

export const SESSION_COOKIE = 'saturhaul_session';

const COOKIE_DAYS = 30;

/** Only the website's own scope reads the cookie, so it is worth nothing to the API. */
export const addCookieSessions = async (
  app: FastifyInstance,
  services: Services,
): Promise<void> => {
  const { origin, protocol } = new URL(services.settings.PUBLIC_URL);
  await app.register(cookie, {
    parseOptions: {
      path: '/',
      httpOnly: true,
      sameSite: 'lax',
      secure: protocol === 'https:',
      maxAge: (COOKIE_DAYS * DAY_MS) / 1000,
    },
  });

  app.addHook('onRequest', async request => {
    const { method, headers, cookies } = request;
    const isOwnForm = headers['sec-fetch-site'] === 'same-origin' || headers.origin === origin;
    if (method === 'POST' && !isOwnForm) {
      throw forbidden(text.site.otherSite);
    }
    const token = cookies[SESSION_COOKIE];
    request.session ??= token ? await findSession(services, token) : null;
  });
};
