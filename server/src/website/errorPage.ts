import { html } from '@saturhaul/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { refuse } from './refuse';
import { text } from './text';
import { messagePage, sendPage } from './ui/page';

const { site } = text;

export const sendErrorPage = (
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const { statusCode, message } = refuse(reply, error);
  if (statusCode === 401 && request.method !== 'POST') {
    return reply.redirect(`/sign-in?${new URLSearchParams({ next: request.url })}`, 303);
  }
  const page =
    statusCode === 401
      ? messagePage(
          site.signedOut,
          site.signedOutHint,
          html`<a class="button" href="/sign-in" target="_blank">${site.signIn}</a>`,
        )
      : messagePage(
          statusCode === 404 ? site.notFound : site.failed,
          message,
          html`<a class="button" href="/">${site.home}</a>`,
        );
  return sendPage(reply.status(statusCode), page);
};
