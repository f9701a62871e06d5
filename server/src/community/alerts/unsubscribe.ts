import { timingSafeEqual } from 'node:crypto';
import formbody from '@fastify/formbody';
import { html, idSchema } from '@saturhaul/domain';
import { z } from 'zod';
import { keyedHash } from '../../auth/secrets';
import type { Routes } from '../../services';
import type { Settings } from '../../settings';
import { alertsText } from '../../website/text/alerts';
import { messagePage, sendPage } from '../../website/ui/page';
import { setAlertsByEmail } from './alerts';

const PATH = '/alerts/unsubscribe';
const { ask, done, broken } = alertsText.unsubscribe;

const linkSchema = z.object({ user: idSchema, key: z.hash('sha256', { enc: 'base64url' }) });

const keyFor = (settings: Settings, userId: string): string =>
  keyedHash(settings, 'unsubscribe', userId);

export const unsubscribeLink = (settings: Settings, userId: string): string =>
  `${settings.PUBLIC_URL}${PATH}?user=${userId}&key=${keyFor(settings, userId)}`;

const linkedUserId = (settings: Settings, query: unknown): string | null => {
  const link = linkSchema.safeParse(query).data;
  return link && timingSafeEqual(Buffer.from(link.key), Buffer.from(keyFor(settings, link.user)))
    ? link.user
    : null;
};

/** Mail scanners open links, so only a POST acts: the page's button or a mail app's (RFC 8058). */
export const unsubscribeRoutes: Routes = async (app, { services }) => {
  await app.register(formbody);

  app.route({
    method: ['GET', 'POST'],
    url: PATH,
    schema: { hide: true },
    handler: async (request, reply) => {
      const userId = linkedUserId(services.settings, request.query);
      if (!userId) {
        return sendPage(reply.status(404), messagePage(broken.title, broken.hint));
      }
      if (request.method === 'POST') {
        await setAlertsByEmail(services, userId, false);
        return sendPage(reply, messagePage(done.title, done.hint));
      }
      const form = html`<form method="post" class="stack">
        <button class="button">${ask.confirm}</button>
      </form>`;
      return sendPage(reply, messagePage(ask.title, ask.hint, form));
    },
  });
};
