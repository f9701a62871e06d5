import type { FastifyReply } from 'fastify';
import type { ApiError } from '../errors';
import { refusalFor } from '../http/refusal';
import type { FormState } from './ui/fields';

/** Gives the reply the status for what was thrown, and logs it if the fault is ours. */
export const refuse = (reply: FastifyReply, error: unknown): ApiError => {
  const refusal = refusalFor(error);
  if (refusal.statusCode >= 500) {
    reply.log.error({ err: refusal.cause ?? error }, 'a page failed');
  }
  reply.status(refusal.statusCode);
  return refusal;
};

/** The form's errors after a refusal: beside its field if that is one of these, or else above. */
export const refuseForm = (
  reply: FastifyReply,
  error: unknown,
  fields: readonly string[],
): FormState['errors'] => {
  const { field = '', message } = refuse(reply, error);
  return { [fields.includes(field) ? field : 'form']: message };
};
