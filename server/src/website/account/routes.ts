import { emailLinkRequestSchema, HOUR_MS, signInCodeSchema } from '@saturhaul/domain';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { deleteAccount } from '../../accounts/deleteAccount';
import { requireUser, SIGNED_IN } from '../../auth/access';
import { sendSignInLink } from '../../auth/emailLinks';
import { openSession } from '../../auth/openSession';
import { endSession } from '../../auth/sessions';
import { checkFields } from '../../http/checkFields';
import type { Routes } from '../../services';
import { SESSION_COOKIE } from '../session';
import { refuseForm } from '../refuse';
import { sendPage } from '../ui/page';
import { accountPage, codePage, deleteAccountPage, emailPage, renderLinkPage } from './pages';

const valuesSchema = z.record(z.string(), z.string().optional());
const codeSchema = emailLinkRequestSchema.extend({ code: signInCodeSchema });

const SIGN_IN_FORM = {
  config: { rateLimit: { max: 1000, timeWindow: HOUR_MS } },
  schema: { body: valuesSchema },
};

/** Where to go after signing in, which is never another site. */
const destination = (next = ''): string =>
  /^\/\w[\w/?=&-]{0,200}$/.test(next) ? next : '/listings';

export const accountRoutes: Routes = async (app, { services }) => {
  const enter = async (
    reply: FastifyReply,
    proof: Parameters<typeof openSession>[1],
    next?: string,
  ): Promise<FastifyReply> => {
    const { token } = await openSession(services, proof);
    return reply.setCookie(SESSION_COOKIE, token).redirect(destination(next), 303);
  };

  app.get(
    '/sign-in',
    { schema: { querystring: valuesSchema } },
    ({ query: { token, next }, session }, reply) => {
      if (token) {
        return sendPage(reply, renderLinkPage(token, next));
      }
      return session
        ? reply.redirect(destination(next), 303)
        : sendPage(reply, emailPage({ values: { next }, errors: {} }));
    },
  );

  app.post('/sign-in', SIGN_IN_FORM, async ({ body: values }, reply) => {
    try {
      const { email } = checkFields(emailLinkRequestSchema, values);
      await sendSignInLink(services, email, { next: destination(values.next) });
      return sendPage(reply, codePage({ values, errors: {} }));
    } catch (error) {
      return sendPage(reply, emailPage({ values, errors: refuseForm(reply, error, ['email']) }));
    }
  });

  app.post('/sign-in/code', SIGN_IN_FORM, async ({ body: values }, reply) => {
    try {
      return await enter(reply, checkFields(codeSchema, values), values.next);
    } catch (error) {
      return sendPage(reply, codePage({ values, errors: refuseForm(reply, error, ['code']) }));
    }
  });

  app.post('/sign-in/link', SIGN_IN_FORM, async ({ body: values }, reply) => {
    try {
      return await enter(reply, { token: values.token ?? '' }, values.next);
    } catch (error) {
      return sendPage(reply, emailPage({ values, errors: refuseForm(reply, error, []) }));
    }
  });

  app.post('/sign-out', async ({ session }, reply) => {
    if (session) {
      await endSession(services, session.id);
    }
    return reply.clearCookie(SESSION_COOKIE).redirect('/', 303);
  });

  app.get('/account', (request, reply) => sendPage(reply, accountPage(requireUser(request))));

  app.get('/account/delete', { schema: SIGNED_IN }, (_, reply) =>
    sendPage(reply, deleteAccountPage),
  );

  app.post('/account/delete', async (request, reply) => {
    await deleteAccount(services, requireUser(request).id);
    return reply.clearCookie(SESSION_COOKIE).redirect('/?deleted=account', 303);
  });
};
