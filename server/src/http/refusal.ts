import type { ErrorBody } from '@saturhaul/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage';
import { ApiError } from '../errors';

const FOREIGN_KEY_VIOLATION = '23503';

/** What the caller is told about anything that was thrown. */
export const refusalFor = (error: unknown): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  const { statusCode = 500, code, message } = error as FastifyError;
  if (statusCode === 413) {
    return new ApiError(413, 'too_large', 'That is too much to send at once. Send less.');
  }
  if (statusCode >= 400 && statusCode < 500) {
    return new ApiError(statusCode, 'bad_request', message);
  }
  // A concurrent request deleted a row, such as the account, that this one had already read.
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(
      409,
      'conflict',
      "This can't be saved: what it belongs to was just deleted.",
    );
  }
  const refusal = isDatabaseOutage(error)
    ? new ApiError(503, 'unavailable', 'Saturhaul is briefly unavailable. Try again in a moment.')
    : new ApiError(500, 'internal', 'Something went wrong on our side. Try again in a moment.');
  return refusal.causedBy(error);
};

export const sendRefusal = (error: unknown, request: FastifyRequest, reply: FastifyReply): void => {
  const { statusCode, code, message, field, cause } = refusalFor(error);
  if (statusCode >= 500) {
    request.log.error({ err: cause ?? error }, 'a call failed');
  }
  const body: ErrorBody = { error: { code, message, field } };
  reply.status(statusCode).type('application/json').send(JSON.stringify(body));
};
